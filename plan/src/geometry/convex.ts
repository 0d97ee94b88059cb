import type { DoorLeaf } from './doors';
import { advance, directionAt, directionTo, dot, leftOf, times } from './point';
import { edgesOf, type Ring } from './ring';

/** Items are placed in whole millimetres, so two that stand flush can overlap by this much. */
const TOUCHING_MM = 2;
const SWEEP_STEPS_DEG = [0, 15, 30, 45, 60, 75, 90];

/** Both rings are convex and clockwise. They are apart if some edge has the whole of the other ring outside it. */
export function overlap(a: Ring, b: Ring): boolean {
  const separates = (ring: Ring, other: Ring): boolean =>
    edgesOf(ring).some(({ from, to }) => {
      const outward = leftOf(directionTo(from, to));
      return other.every((point) => dot(point, outward) >= dot(from, outward) - TOUCHING_MM);
    });
  return !separates(a, b) && !separates(b, a);
}

/** The floor that a leaf passes over, clockwise. */
export function sweepOf({ hinge, shut, open, widthMm }: DoorLeaf): Ring {
  const [first, last] = dot(open, times(leftOf(shut), -1)) > 0 ? [shut, open] : [open, shut];
  const tips = SWEEP_STEPS_DEG.map(directionAt).map(({ x, y }) =>
    advance(advance(hinge, first, x * widthMm), last, y * widthMm),
  );
  return [hinge, ...tips];
}
