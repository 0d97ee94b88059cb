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
import { type Face, layoutOf } from '@planner/plan/layout';
import { measurementOn } from '@planner/plan/measuring';
import type { Point } from '@planner/plan/model';
import type { Form } from './forms/form';
import { floorIn, storeyIn } from './state';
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
    measures: form?.overlay.measures,
    openMeasurementId: form?.measurementId,
    hidesPlain: form && hidesPlain,
    showsOverall: state.design.draft?.scaleSet !== false,
  });
  // While the scale is set, labels would cover the sizes that are printed on the photo.
  return form && state.selection?.kind === 'scale' ? { ...labels, lengths: [], rooms: [] } : labels;
}

const latest = new WeakMap<Editor, { readonly inputs: readonly unknown[]; readonly labels: Labels }>();

/** The labels that are on the canvas while this form is open. A tap or a key that changes none finds the same ones. */
export function visibleLabels(editor: Editor, form: Form | undefined): Labels {
  const { design, floorId, units, changed, selection } = editor.getState();
  const { drawn, widthPx, heightPx } = editor.viewport.getState();
  const inputs = [
    ...[design.floors, design.ceilingHeightMm, design.draft, floorId, units, changed, drawn, widthPx, heightPx],
    ...[form && selection?.kind, form?.face, form?.measurementId, JSON.stringify(form?.overlay.measures)],
  ];
  const known = latest.get(editor);
  if (known && shallow(known.inputs, inputs)) return known.labels;
  const labels = layOutLabels(editor, form);
  latest.set(editor, { inputs, labels });
  return labels;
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
