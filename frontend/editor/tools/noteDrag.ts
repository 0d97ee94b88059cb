import { type Callout, outlineOfLabel, toPlan } from '@planner/plan/drawing';
import { putNote } from '@planner/plan/edits';
import { distance, minus, nearest, plus } from '@planner/plan/geometry';
import type { Note, Point } from '@planner/plan/model';
import { formOf } from '../forms';
import { labelNear, visibleLabels } from '../labels';
import { highlightShape } from '../overlay';
import { floorIn } from '../state';
import type { Editor } from '../store';
import { mmIn, type Selectable, SNAP_PX } from './tool';

const calloutsIn = (editor: Editor): readonly Callout[] => visibleLabels(editor, formOf(editor)).callouts ?? [];

/** By its text or its pin. */
function noteNear(editor: Editor, point: Point, reachMm: number): Note | undefined {
  const { notes = [] } = floorIn(editor.getState());
  if (notes.length === 0) return undefined;
  const callout = labelNear(editor, calloutsIn(editor), point, reachMm / mmIn(editor, 1));
  return (
    notes.find(({ id }) => id === callout?.noteId) ??
    nearest(notes, (note) => distance(note, point), Math.max(reachMm, mmIn(editor, SNAP_PX)))
  );
}

export const selectableNotes: Selectable = {
  pick(editor, point, reachMm) {
    const note = noteNear(editor, point, reachMm);
    return note && { kind: 'note', id: note.id };
  },
  drag(editor, start) {
    const note = noteNear(editor, start, 0);
    if (!note) return undefined;
    const { drawn } = editor.viewport.getState();
    const outlines = calloutsIn(editor)
      .filter(({ noteId }) => noteId === note.id)
      .map((callout) => outlineOfLabel(callout).map((pixel) => toPlan(drawn, pixel)));
    const moved = (from: Point, finger: Point): Point => plus(from, minus(finger, start));
    return {
      preview: (point) => ({
        shapes: [highlightShape(outlines.map((outline) => outline.map((corner) => moved(corner, point))))],
        handles: [moved(note, point)],
      }),
      drop(point) {
        editor.showRefusal(editor.editFloor(putNote(floorIn(editor.getState()), { ...note, ...moved(note, point) })));
      },
    };
  },
};
