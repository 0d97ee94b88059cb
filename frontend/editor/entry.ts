import { isRefusal } from '@planner/plan/model';
import { formOf } from './forms';
import { type Field, type Form, readField } from './forms/form';
import { type KeypadEntry, NO_ENTRY } from './state';
import type { Editor } from './store';

const LONGEST_ENTRY_CHARS = 40;
const EIGHTHS = '⅛¼⅜½⅝¾⅞';

function rewrite(editor: Editor, change: (text: string) => string): void {
  const { fieldKey, texts } = editor.getState().entry;
  if (!fieldKey) return;
  editor.setEntry({ texts: { ...texts, [fieldKey]: change(texts[fieldKey] ?? '').slice(0, LONGEST_ENTRY_CHARS) } });
}

/** The first key replaces the value on show, and also a value that has just been refused. */
export function typeText(editor: Editor, typed: string): void {
  const isAfresh = Boolean(editor.getState().entry.problem);
  rewrite(editor, (text) => (isAfresh ? '' : text) + typed);
}

export const erase = (editor: Editor): void => rewrite(editor, (text) => text.replace(/ ?(mm|cm|\S) ?$| +$/, ''));

/** For a wall that is longer than the tape. With nothing typed, it adds to nothing and so does nothing. */
export const addTerm = (editor: Editor): void => rewrite(editor, (text) => (/(^|\+)$/.test(text) ? text : `${text}+`));

/** Adds so many eighths of an inch to the fraction at the end, so that ¼ then ⅛ gives ⅜. */
export function addEighths(editor: Editor, count: number): void {
  rewrite(editor, (text) => {
    const had = text === '' ? 0 : EIGHTHS.indexOf(text.slice(-1)) + 1;
    return (had > 0 ? text.slice(0, -1) : text) + (EIGHTHS[had + count - 1] ?? EIGHTHS[count - 1]);
  });
}

/** The unit goes to each part of a sum that has none. Nothing can follow it, so it also does the enter key's work. */
export function finishWithUnit(editor: Editor, unit: string): void {
  const { fieldKey, texts } = editor.getState().entry;
  if (!fieldKey || !texts[fieldKey]) return;
  const withUnit = (term: string): string => (/[\d.,⅛-⅞¼-¾]$/.test(term) ? term + unit : term);
  rewrite(editor, (text) =>
    text
      .replace(/ ?(mm|cm|m|")$/, '')
      .split('+')
      .map(withUnit)
      .join('+'),
  );
  enter(editor);
}

function fieldInUse(editor: Editor): { form: Form; field: Field } | undefined {
  const form = formOf(editor);
  const field = form?.fields.find(({ key }) => key === editor.getState().entry.fieldKey);
  return form && field && { form, field };
}

/** Writes a field that stands for a stored value. One that is blank or unchanged writes nothing. */
function applyField(editor: Editor, field: Field): boolean {
  const state = editor.getState();
  const value = state.entry.texts[field.key]?.trim() ? readField(field, state) : undefined;
  const isNew = value !== undefined && (value !== field.value || field.appliesUnchanged);
  const refusal = isRefusal(value) ? value : isNew ? field.apply?.(value) : undefined;
  editor.setEntry(refusal ? { problem: refusal.refused } : { texts: {} });
  return !refusal;
}

function submit(editor: Editor, form: Form): void {
  const values: number[] = [];
  for (const field of form.fields) {
    const value = readField(field, editor.getState());
    if (isRefusal(value)) return editor.setEntry({ fieldKey: field.key, problem: value.refused });
    values.push(value);
  }
  const refusal = form.submit?.run(values);
  if (refusal) editor.setEntry({ problem: refusal.refused });
}

/** The field that the enter key goes on to, in a form that gathers several values before it acts. */
export function fieldAfter(form: Form, { fieldKey, texts }: KeypadEntry): Field | undefined {
  if (!form.submit) return undefined;
  const later = form.fields.slice(form.fields.findIndex(({ key }) => key === fieldKey) + 1);
  return later.find(({ key }) => !texts[key]);
}

export function enter(editor: Editor): void {
  const inUse = fieldInUse(editor);
  if (!inUse) return;
  const { form, field } = inUse;
  if (!form.submit) {
    if (!applyField(editor, field)) return;
    // The form is built again, since the one in hand describes the floor before the edit.
    const onEnter = form.onEnter && formOf(editor)?.onEnter;
    return onEnter ? onEnter() : editor.setEntry(NO_ENTRY);
  }
  const next = fieldAfter(form, editor.getState().entry);
  if (!next) return submit(editor, form);
  const value = readField(field, editor.getState());
  editor.setEntry(isRefusal(value) ? { problem: value.refused } : { fieldKey: next.key });
}

/**
 * Uses what was typed before attention moves elsewhere. Answers false, and shows why, if that is refused. Leaving
 * again with the reason on show gives the value up.
 */
export function leaveField(editor: Editor): boolean {
  const inUse = fieldInUse(editor);
  if (!inUse || inUse.form.submit) return true;
  if (!editor.getState().entry.problem) return applyField(editor, inUse.field);
  editor.setEntry({ texts: {} });
  return true;
}

export function chooseField(editor: Editor, fieldKey: string): void {
  if (fieldKey !== editor.getState().entry.fieldKey && leaveField(editor)) editor.setEntry({ fieldKey });
}

export function finishPanel(editor: Editor): void {
  if (leaveField(editor)) editor.closePanel();
}
