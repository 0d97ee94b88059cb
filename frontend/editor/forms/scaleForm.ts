import { boxAround } from '@planner/plan/geometry';
import { type Face, faceWithKey, keyOfFace, layoutOf } from '@planner/plan/layout';
import { isRefusal, type Refusal } from '@planner/plan/model';
import { longestFace, scaleDraft } from '@planner/plan/photoDraft';
import { facesShape } from '../overlay';
import { floorIn, NO_ENTRY, type ScaleSelection } from '../state';
import type { Editor } from '../store';
import type { Form } from './form';

const PROMPT = 'Enter the real length of a highlighted wall.';

function setScale(editor: Editor, face: Face, lengthMm: number): Refusal | undefined {
  const { design, units } = editor.getState();
  const scaled = scaleDraft(design, face, lengthMm, units);
  if (isRefusal(scaled)) return scaled;
  const { floors } = scaled.design;
  // What was adjusted stays on show until the user has read it.
  const report = { floors, message: ['The scale is set.', ...scaled.adjustments].join(' ') };
  const selection = { kind: 'scale', face: keyOfFace(layoutOf(floors[0]), scaled.face), report } as const;
  const refusal = editor.editDesign(scaled.design, {
    entry: NO_ENTRY,
    selection: scaled.adjustments.length > 0 ? selection : null,
  });
  if (refusal) return refusal;
  editor.zoomToFit(false);
  return undefined;
}

export function scaleForm(editor: Editor, { face: key, report }: ScaleSelection): Form | undefined {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const face = faceWithKey(layout, key) ?? longestFace(layout);
  if (!face) return undefined;
  const isReporting = report?.floors === state.design.floors;
  return {
    title: 'Scale',
    caution: { message: isReporting ? report.message : PROMPT },
    fields: [
      {
        key: 'scale',
        label: face.space ? 'Real length, inside' : 'Real length',
        quantity: 'length',
        // A guess is not offered, so that it cannot be confirmed by accident.
        value: state.design.draft?.scaleSet ? face.lengthMm : undefined,
      },
    ],
    shortcut:
      state.entry.fieldKey || isReporting
        ? undefined
        : { label: 'Enter length', run: () => editor.setEntry({ fieldKey: 'scale' }) },
    submit: { label: 'Set', run: ([lengthMm]) => setScale(editor, face, lengthMm) },
    face,
    overlay: {
      shapes: [facesShape([face])],
      anchors: [face.from, face.to],
    },
    // Until the keypad needs the room, every wall stays in view, since any of them may be picked.
    extent: boxAround([face.from, face.to, ...(state.entry.fieldKey ? [] : layout.outsides.flat())]),
  };
}
