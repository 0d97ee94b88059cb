import { boxAround, distance, distanceToSegment, nearest, type Segment } from '@planner/plan/geometry';
import { type Face, faceWithKey, keyOfFace, layoutOf, measuredFaces } from '@planner/plan/layout';
import { isRefusal, type Outcome, type Point, type Refusal, refuse } from '@planner/plan/model';
import {
  confirmScale,
  describePrintedScale,
  isScaleRead,
  longestFace,
  type Scaled,
  scaleDoubt,
  scaleDraft,
  scaleDraftBetween,
  scalePreview,
  withScalePoint,
} from '@planner/plan/photoDraft';
import { facesShape } from '../overlay';
import { type EditorState, floorIn, NO_ENTRY, type ScaleSelection } from '../state';
import type { Editor } from '../store';
import { type Field, type Form, optionsOf, valuesSoFar } from './form';

const MODES = [
  ['wall', 'A wall'],
  ['points', 'Two points'],
] as const;

const PICK_REACH_PX = 44;
const SNAP_REACH_PX = 18;

function pickToScaleBy(editor: Editor, { points }: ScaleSelection, point: Point): void {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const { pxPerMm } = editor.viewport.getState().camera;
  if (points) {
    return editor.updateSelection({
      kind: 'scale',
      points: withScalePoint(layout, points, point, SNAP_REACH_PX / pxPerMm),
    });
  }
  const face = nearest(measuredFaces(layout), (each) => distanceToSegment(point, each), PICK_REACH_PX / pxPerMm);
  if (face) editor.select({ kind: 'scale', face: keyOfFace(layout, face) }, state.entry.fieldKey);
}

function applyScale(editor: Editor, scaled: Outcome<Pick<Scaled, 'design' | 'adjustments'>>): Refusal | undefined {
  if (isRefusal(scaled)) return scaled;
  const { design, adjustments } = scaled;
  // What was adjusted stays on show until the user has read it.
  const report = { floors: design.floors, message: ['The scale is set.', ...adjustments].join(' ') };
  const refusal = editor.editDesign(design, {
    entry: NO_ENTRY,
    selection: adjustments.length > 0 ? { kind: 'scale', report } : null,
  });
  if (!refusal) editor.zoomToFit(false);
  return refusal;
}

/** Thin, since it usually runs through the very size that is being copied. */
const POINTS_LINE_PX = 1.5;

function promptFor({ design: { draft, source } }: EditorState, { points }: ScaleSelection): string {
  if (points)
    return points.length < 2 ? 'Tap both ends of a length that you know.' : 'Enter the real length between them.';
  const prompt = 'Enter the real length of a highlighted wall.';
  if (source !== 'photo' || draft?.scaleSet) return prompt;
  const found = describePrintedScale(draft?.printedScale);
  return `${found} ${isScaleRead(draft) ? `Confirm, or ${prompt.toLowerCase()}` : prompt}`;
}

export function scaleForm(editor: Editor, selection: ScaleSelection): Form {
  const state = editor.getState();
  const { design, units, entry } = state;
  const { points, report, doubtedMm } = selection;
  const layout = layoutOf(floorIn(state));
  const face: Face | undefined = points
    ? undefined
    : ((selection.face && faceWithKey(layout, selection.face)) ?? longestFace(layout));
  const line: Segment | undefined = points?.length === 2 ? { from: points[0], to: points[1] } : face;
  const drawnMm = face?.lengthMm ?? (line && Math.round(distance(line.from, line.to)));
  const isUnconfirmed = isScaleRead(design.draft) && !design.draft?.scaleSet;

  const field: Field = {
    key: 'scale',
    label: face?.space ? 'Real length, inside' : 'Real length',
    quantity: 'length',
    // A guess is not offered, so that it cannot be confirmed by accident.
    value: design.draft?.scaleSet || isUnconfirmed ? drawnMm : undefined,
  };
  const [realMm] = valuesSoFar([field], state) ?? [];
  const doubt = drawnMm && realMm ? scaleDoubt(design, drawnMm, realMm, units) : undefined;
  const isQuestioned = doubt !== undefined && doubtedMm === realMm;

  const confirm = (): Refusal | undefined => applyScale(editor, { design: confirmScale(design), adjustments: [] });
  function submit(lengthMm: number): Refusal | undefined {
    if (!line) return refuse(points ? 'Tap two points first.' : 'Draw a wall first, or scale by two points.');
    if (!entry.texts.scale?.trim()) return confirm();
    const scaled = face ? scaleDraft(design, face, lengthMm, units) : scaleDraftBetween(design, line, lengthMm, units);
    if (isRefusal(scaled) || !doubt || isQuestioned) return applyScale(editor, scaled);
    return void editor.updateSelection({ ...selection, doubtedMm: lengthMm });
  }

  const isReporting = report?.floors === design.floors;
  const shortcut = isUnconfirmed
    ? { label: 'Confirm', run: () => editor.showRefusal(confirm()) }
    : { label: 'Enter length', run: () => editor.setEntry({ fieldKey: 'scale' }) };
  return {
    title: 'Scale',
    modes: optionsOf('Scale by', MODES, points ? 'points' : 'wall', (mode) =>
      editor.select({ kind: 'scale', points: mode === 'points' ? [] : undefined }),
    ),
    caution: isQuestioned
      ? { message: doubt, remedy: { label: 'Yes, use it', run: () => editor.showRefusal(submit(realMm)) } }
      : { message: isReporting ? report.message : promptFor(state, selection), isCalm: isUnconfirmed },
    fields: [field],
    note: drawnMm && realMm ? scalePreview(design, realMm / drawnMm, units) : undefined,
    shortcut: entry.fieldKey || isReporting || !line ? undefined : shortcut,
    submit: { label: 'Set', run: ([lengthMm]) => submit(lengthMm) },
    onTap: (point) => pickToScaleBy(editor, selection, point),
    face,
    overlay: {
      shapes: line && [face ? facesShape([face]) : { ...facesShape([line]), strokePx: POINTS_LINE_PX }],
      anchors: points ?? (face && [face.from, face.to]),
    },
    // Until the keypad needs the room, every wall stays in view, since any of them may be picked.
    extent:
      line && (entry.fieldKey || face)
        ? boxAround([line.from, line.to, ...(entry.fieldKey ? [] : layout.outsides.flat())])
        : undefined,
  };
}
