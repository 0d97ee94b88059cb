import { DOWN, LEFT, RIGHT, UP } from '@planner/plan/edits';
import { dot, nearest } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { chooseField, enter, erase, typeText } from './entry';
import { formOf } from './forms';
import type { Form } from './forms/form';
import { startTyping } from './pen';
import { type EditorState, readOnlyReason } from './state';
import type { Editor } from './store';
import type { CanvasGestures } from './CanvasGestures';

/** A key of a hardware keyboard, named as a browser names it. */
export interface KeyPress {
  readonly key: string;
  /** Ctrl, or ⌘. */
  readonly command?: boolean;
  readonly shift?: boolean;
}

const ARROW_KEYS: Record<string, Point> = { ArrowUp: UP, ArrowDown: DOWN, ArrowLeft: LEFT, ArrowRight: RIGHT };

const hasTyped = ({ entry }: Pick<EditorState, 'entry'>): boolean => Object.values(entry.texts).some(Boolean);

/** Each press backs out of one thing: a stroke, then typed text, then the panel and the run. */
function escape(editor: Editor, gestures: CanvasGestures): void {
  const { entry } = editor.getState();
  if (gestures.cancelStroke()) return;
  if (hasTyped({ entry })) editor.setEntry({ texts: {} });
  else editor.cancel();
}

/** Among slanted arrows a key changes only its own axis. */
function steer({ arrows = [] }: Form, wanted: Point): void {
  const lit = arrows.find(({ chosen }) => chosen)?.direction ?? wanted;
  nearest(arrows, ({ direction }) => -3 * dot(direction, wanted) - dot(direction, lit))?.choose();
}

function inField(editor: Editor, form: Form, { key, shift }: KeyPress): boolean {
  const index = form.fields.findIndex((field) => field.key === editor.getState().entry.fieldKey);
  const tabbedTo = form.fields[index + (shift ? -1 : 1)];
  // Some laser meters end a reading with Tab.
  if (key === 'Enter' || (key === 'Tab' && form.onEnter && hasTyped(editor.getState()))) enter(editor);
  else if (key === 'Backspace' || key === 'Delete') erase(editor);
  else if (key === 'Tab' && tabbedTo) chooseField(editor, tabbedTo.key);
  else if (key in ARROW_KEYS && form.arrows) steer(form, ARROW_KEYS[key]);
  else if ([...key].length === 1) typeText(editor, key);
  else return false;
  return true;
}

/** Answers whether the key was the Editor's to use. */
export function pressKey(editor: Editor, gestures: CanvasGestures, press: KeyPress): boolean {
  const state = editor.getState();
  const { key, command, shift } = press;
  if (state.sheet || readOnlyReason(state)) return false;
  if (command) {
    const letter = key.toLowerCase();
    if (letter !== 'z' && letter !== 'y') return false;
    if (letter === 'y' || shift) editor.redo();
    else editor.undo();
    return true;
  }
  if (key === 'Escape') {
    escape(editor, gestures);
    return true;
  }

  const open = formOf(editor);
  const isTyping = Boolean(open && state.entry.fieldKey);
  if (open?.remove && (key === 'Delete' ? !hasTyped(state) : key === 'Backspace' && !isTyping)) {
    open.remove();
    return true;
  }
  const isDigit = /^[\d.,]$/.test(key);
  if (open?.primary && !isTyping && (key === 'Enter' || (isDigit && open.fields.length === 0))) {
    open.primary.run();
    if (!isDigit) return true;
  }
  if (open?.fields[0] && !isTyping && isDigit) chooseField(editor, open.fields[0].key);
  if (!open && state.tool === 'wall' && (isDigit || key in ARROW_KEYS)) startTyping(editor);
  const form = formOf(editor);
  return form && editor.getState().entry.fieldKey ? inField(editor, form, press) : false;
}
