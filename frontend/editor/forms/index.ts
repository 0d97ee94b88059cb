import type { Editor } from '../state';
import type { Form } from './form';
import { itemForm } from './itemForm';
import { newRoomForm } from './newRoomForm';
import { openingForm } from './openingForm';
import { penForm } from './penForm';
import { scaleForm } from './scaleForm';
import { wallForm } from './wallForm';

/** Undefined when nothing is in selection, or what was in selection has gone. */
export function formOf(editor: Editor): Form | undefined {
  const { selection, pen } = editor.getState();
  switch (selection?.kind) {
    case 'wall':
      return wallForm(editor, selection);
    case 'opening':
      return openingForm(editor, selection);
    case 'item':
      return itemForm(editor, selection.id);
    case 'newRoom':
      return newRoomForm(editor, selection);
    case 'scale':
      return scaleForm(editor, selection);
    case 'pen':
      return pen ? penForm(editor, pen, selection.mode) : undefined;
    default:
      return undefined;
  }
}
