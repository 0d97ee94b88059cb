import type { LabelBox, LabelView, TakePlace } from './labelTypes';

type Placing<Label extends LabelBox> = (take: TakePlace<Label>) => Label | undefined;

interface Tried<Label> {
  readonly inputs: readonly unknown[];
  readonly places: readonly Label[];
  readonly areAll: boolean;
}

/**
 * Remembers the places that the label of each face or room has tried. After an edit that changes none of the inputs that
 * they were worked out from, the label only has to try them again.
 */
export function rememberingPlaces<Label extends LabelBox>(): (
  subject: object,
  inputs: readonly unknown[],
  take: TakePlace<Label>,
  placing: Placing<Label>,
) => Label | undefined {
  const known = new WeakMap<object, Tried<Label>>();
  return (subject, inputs, take, placing) => {
    const tried = known.get(subject);
    if (tried?.inputs.length === inputs.length && tried.inputs.every((input, i) => input === inputs[i])) {
      const again = tried.places.find(take);
      if (again || tried.areAll) return again;
    }
    const places: Label[] = [];
    const label = placing((place) => places.push(place) > 0 && take(place));
    known.set(subject, { inputs, places, areAll: !label });
    return label;
  };
}

export const inputsOf = ({ camera, frame, units, mostLabels }: LabelView): unknown[] => [
  camera.pxPerMm,
  camera.xPx,
  camera.yPx,
  frame.minX,
  frame.minY,
  frame.maxX,
  frame.maxY,
  units,
  mostLabels,
];
