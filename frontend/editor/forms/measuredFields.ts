import { type Face, keyOfFace, layoutOf } from '@planner/plan/layout';
import { measurementOn, release, type Solution } from '@planner/plan/measuring';
import type { FaceKey, Measurement } from '@planner/plan/model';
import { floorIn } from '../state';
import type { Editor } from '../store';
import type { Field } from './form';

/** For a field whose figure is kept. Typing the figure that a sketch happens to have still makes it a measurement. */
export function keptAs(
  editor: Editor,
  measurement: Measurement | undefined,
): Pick<Field, 'appliesUnchanged' | 'release'> {
  if (!measurement) return { appliesUnchanged: true };
  return {
    release: () => {
      const refusal = editor.editFloor(release(floorIn(editor.getState()), measurement.id));
      if (refusal) editor.showRefusal(refusal);
      else editor.ports.notify('Released. It may now change to suit other measurements.');
    },
  };
}

export function lengthField(editor: Editor, face: Face, label: string, apply: Field['apply']): Field {
  const typed = measurementOn(layoutOf(floorIn(editor.getState())), face);
  return {
    key: 'length',
    label,
    quantity: 'length',
    value: typed?.mm ?? face.lengthMm,
    apply,
    ...keptAs(editor, typed),
  };
}

/** Names a face as a solve has left it, since that may have divided its wall. */
export function keyAfter(solution: Solution, face: Face, wallId?: string): FaceKey {
  return keyOfFace(layoutOf(solution.floor), solution.faceAfter(face) ?? face, wallId);
}
