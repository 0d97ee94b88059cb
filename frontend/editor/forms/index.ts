import type { Editor } from '../state';
import type { Form } from './form';
import { itemForm } from './itemForm';
import { newRoomForm } from './newRoomForm';
import { openingForm } from './openingForm';
import { penForm } from './penForm';
import { scaleForm } from './scaleForm';
import { wallForm } from './wallForm';

/** Undefined when nothing is in focus, or what was in focus has gone. */
export function formOf(editor: Editor): Form | undefined {
  const { focus, pen } = editor.getState();
  switch (focus?.kind) {
    case 'wall':
      return wallForm(editor, focus);
    case 'opening':
      return openingForm(editor, focus);
    case 'item':
      return itemForm(editor, focus.id);
    case 'newRoom':
      return newRoomForm(editor, focus);
    case 'scale':
      return scaleForm(editor, focus);
    case 'pen':
      return pen ? penForm(editor, pen, focus.mode) : undefined;
    default:
      return undefined;
  }
}
