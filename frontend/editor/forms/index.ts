import { carryForm } from '../checks/carryForm';
import { checkForm } from '../checks/checkForm';
import type { Selection } from '../state';
import type { Editor } from '../store';
import { dividerForm } from './dividerForm';
import type { Form } from './form';
import { itemForm } from './itemForm';
import { measureRoomForm, nextRoomForm } from './measureRoomForm';
import { newRoomForm } from './newRoomForm';
import { noteForm } from './noteForm';
import { openingForm } from './openingForm';
import { penForm } from './penForm';
import { roomForm } from './roomForm';
import { scaleForm } from './scaleForm';
import { slopeForm } from './slopeForm';
import { spanForm } from './spanForm';
import { stairForm } from './stairForm';
import { wallForm } from './wallForm';

type FormBuilder<Selected> = (editor: Editor, selection: Selected) => Form | undefined;

/** The panel for each kind of selection. */
const FORMS: { readonly [Selected in Selection as Selected['kind']]: FormBuilder<Selected> } = {
  carry: carryForm,
  check: checkForm,
  divider: (editor, { id }) => dividerForm(editor, id),
  item: (editor, { id }) => itemForm(editor, id),
  measureRoom: measureRoomForm,
  newRoom: newRoomForm,
  nextRoom: nextRoomForm,
  note: (editor, { id }) => noteForm(editor, id),
  opening: openingForm,
  pen: (editor, { mode }) => {
    const { pen } = editor.getState();
    return pen ? penForm(editor, pen, mode) : undefined;
  },
  room: roomForm,
  scale: scaleForm,
  slope: slopeForm,
  span: spanForm,
  stair: (editor, { id }) => stairForm(editor, id),
  wall: wallForm,
};

/** Undefined when nothing is selected, or what was selected has gone. */
export function formOf(editor: Editor): Form | undefined {
  const { selection } = editor.getState();
  return selection ? (FORMS[selection.kind] as FormBuilder<Selection>)(editor, selection) : undefined;
}
