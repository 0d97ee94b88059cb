import type { WallFrame } from '../geometry';
import type { Opening } from '../model';
import type { Placement } from './doorSymbols';

const isSameBody = (a: WallFrame, b: WallFrame): boolean =>
  a.wall === b.wall && a.leftMm === b.leftMm && a.rightMm === b.rightMm;

/** Keeps an answer for each opening through every edit that leaves it, and the masonry that it cuts, alone. */
export function memoizePlaced<Placed extends Placement, Value>(
  work: (placed: Placed) => Value,
): (placed: Placed) => Value {
  const answers = new WeakMap<Opening, { frame: WallFrame; value: Value }>();
  return (placed) => {
    const { frame, opening } = placed;
    let known = answers.get(opening);
    if (!known || !isSameBody(known.frame, frame)) answers.set(opening, (known = { frame, value: work(placed) }));
    return known.value;
  };
}
