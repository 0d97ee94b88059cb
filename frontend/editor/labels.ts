import { shallow } from 'zustand/shallow';
import {
  frameOfSize,
  type LabelBox,
  type Labels,
  labelsOf,
  type LabelView,
  outlineOfLabel,
  type Tone,
  toPixels,
} from '@planner/plan/drawing';
import { distanceToRing, nearest } from '@planner/plan/geometry';
import { type Face, layoutOf, memoize } from '@planner/plan/layout';
import { measurementOn } from '@planner/plan/measuring';
import type { Point } from '@planner/plan/model';
import type { Form } from './forms/form';
import { floorIn, storeyIn, wallChangesIn } from './state';
import type { Editor } from './store';
import { OVERSCAN_PX } from './viewport';

export function labelView(editor: Editor): LabelView {
  const { drawn, widthPx, heightPx } = editor.viewport.getState();
  return { camera: drawn, frame: frameOfSize(widthPx, heightPx, -OVERSCAN_PX), units: editor.getState().units };
}

function layOutLabels(editor: Editor, form: Form | undefined): Labels {
  const state = editor.getState();
  const tones = new Map<Face, Tone>(form?.face ? [[form.face, 'selected']] : []);
  const layout = layoutOf(floorIn(state));
  // A measured face may shift by a hair, but goes on showing what was typed.
  for (const face of state.changed) if (!tones.has(face) && !measurementOn(layout, face)) tones.set(face, 'changed');
  const hidesPlain = ['item', 'stair', 'opening', 'check', 'carry'].includes(state.selection?.kind ?? '');
  const labels = labelsOf(floorIn(state), labelView(editor), {
    tones,
    storey: storeyIn(state),
    removedWalls: wallChangesIn(state)?.removed,
    measures: form?.overlay.measures,
    openMeasurementId: form?.measurementId,
    hidesPlain: form && hidesPlain,
    showsOverall: state.design.draft?.scaleSet !== false,
  });
  // While the scale is set, labels would cover the sizes that are printed on the photo.
  return form && state.selection?.kind === 'scale' ? { ...labels, lengths: [], rooms: [] } : labels;
}

/** Enough for an undo, or the closing of a panel, to find the labels from before. */
const LABELS_KEPT = 4;
const recentLabels = memoize((_: Editor): { readonly inputs: readonly unknown[]; readonly labels: Labels }[] => []);

/** The labels that are on the canvas while this form is open. A tap or a key that changes none finds the same ones. */
export function visibleLabels(editor: Editor, form: Form | undefined): Labels {
  const { design, floorId, units, changed, selection, originalFloors } = editor.getState();
  const { drawn, widthPx, heightPx } = editor.viewport.getState();
  const inputs = [
    ...design.floors,
    ...[design.ceilingHeightMm, design.draft, floorId, units, changed, originalFloors],
    ...[drawn.pxPerMm, drawn.xPx, drawn.yPx, widthPx, heightPx],
    ...[form && selection?.kind, form?.face, form?.measurementId, JSON.stringify(form?.overlay.measures)],
    // Labels point to its faces, and an old floor may have been derived again since.
    layoutOf(floorIn(editor.getState())),
  ];
  const recent = recentLabels(editor);
  const place = recent.findIndex((known) => shallow(known.inputs, inputs));
  recent.unshift(place < 0 ? { inputs, labels: layOutLabels(editor, form) } : recent.splice(place, 1)[0]);
  recent.splice(LABELS_KEPT);
  return recent[0].labels;
}

export function labelNear<T extends LabelBox>(
  editor: Editor,
  labels: readonly T[],
  point: Point,
  reachPx: number,
): T | undefined {
  const pixel = toPixels(editor.viewport.getState().drawn, point);
  return nearest(labels, (label) => distanceToRing(pixel, outlineOfLabel(label)), reachPx);
}
