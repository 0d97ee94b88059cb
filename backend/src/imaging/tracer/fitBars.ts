import { leftOf } from '@planner/plan/geometry';
import { type Bar, barBetween, crosswise, eachPixel, isSquare, paint, pointOn, squaredUp, stretchOf } from './bar';
import { runPx, straightEdgesOf } from './edges';
import type { WallMask } from './wallMasks';
import { blankLike, quantile, shareSetAlong } from '../grayImage';

const THICKEST_SHARE = 0.3;
const MOST_BARS = 600;
/** A wall that thins by no more than this has a rough edge, and not a step. */
const RAGGED_PX = 3;

/** The thicknesses that the mask has behind a face, each with a place along the face where it has it. */
function thicknessesBehind(face: Bar, { mask, thinnestPx }: WallMask, limitPx: number): { atPx: number; px: number }[] {
  const insetPx = thinnestPx / 2;
  const samples: { atPx: number; px: number }[] = [];
  for (let atPx = 1; atPx < face.lengthPx; atPx += Math.max(1, face.lengthPx / 60)) {
    const px = insetPx + runPx(mask, pointOn(face, atPx, insetPx), leftOf(face.along), limitPx);
    if (px >= 0.8 * thinnestPx && px < limitPx) samples.push({ atPx, px });
  }
  samples.sort((a, b) => a.px - b.px);
  const alike: (typeof samples)[] = [];
  for (const sample of samples) {
    const last = alike.at(-1);
    if (last && sample.px < 1.15 * last[0].px + 2) last.push(sample);
    else alike.push([sample]);
  }
  return alike.filter((group) => group.length >= 3).map((group) => group[group.length >> 1]);
}

/** The longest bar of this thickness that lies on the mask behind a face. It runs on through junctions. */
function barBehind(face: Bar, atPx: number, thicknessPx: number, { mask, style }: WallMask): Bar {
  const line = barBetween(pointOn(face, 0, thicknessPx / 2), pointOn(face, 1, thicknessPx / 2), thicknessPx);
  const halfPx = thicknessPx / 2 - 0.5;
  const needed = style === 'sketched' ? 0.5 : Math.max(0.8, 1 - RAGGED_PX / thicknessPx);
  const samples = Math.max(10, Math.ceil(thicknessPx));
  const isOnMask = (px: number): boolean =>
    shareSetAlong(mask, { from: pointOn(line, px, halfPx), to: pointOn(line, px, -halfPx) }, samples) >= needed;
  let [fromPx, toPx] = [atPx, atPx];
  while (isOnMask(fromPx - 1)) fromPx--;
  while (isOnMask(toPx + 1)) toPx++;
  const bar = stretchOf(line, fromPx - 0.5, toPx + 0.5);
  return bar.lengthPx < thicknessPx ? crosswise(bar) : bar;
}

function candidatesOn(walls: WallMask, planPx: number): Bar[] {
  const { mask, thinnestPx, style } = walls;
  const tolerancePx = style === 'sketched' ? 0.6 * thinnestPx : Math.max(2, 0.25 * thinnestPx);
  return straightEdgesOf(mask, tolerancePx, Math.max(4, 0.7 * thinnestPx))
    .map(({ from, to }) => squaredUp(barBetween(from, to, 0), style === 'sketched' ? 1 : 1.6))
    .filter((face) => isSquare(face) || face.lengthPx > Math.max(2.5 * thinnestPx, planPx / 70))
    .flatMap((face) =>
      thicknessesBehind(face, walls, THICKEST_SHARE * planPx).map(({ atPx, px }) => barBehind(face, atPx, px, walls)),
    )
    .filter((bar) => bar.thicknessPx >= 0.8 * thinnestPx);
}

/** A few bars that together cover the mask: again and again, the one that covers most of what is left. */
export function coveringBars(walls: WallMask, planPx: number): Bar[] {
  const { mask, thinnestPx, style } = walls;
  const covered = blankLike(mask);
  const gainOf = (bar: Bar): number => {
    const stepPx = Math.max(1, bar.thicknessPx / 12);
    let count = 0;
    eachPixel(mask, bar, 0, stepPx, (i) => (count += mask.data[i] & ~covered.data[i]));
    return count * stepPx ** 2 * (isSquare(bar) ? 1 : 0.9);
  };
  const queue = candidatesOn(walls, planPx).map((bar) => ({ bar, gain: gainOf(bar) }));
  const chosen: Bar[] = [];
  queue.sort((a, b) => a.gain - b.gain);
  for (let next = queue.pop(); next && chosen.length < MOST_BARS; next = queue.pop()) {
    const { bar } = next;
    const gain = gainOf(bar);
    const newShare = isSquare(bar) && style !== 'sketched' ? 0.04 : 0.2;
    if (gain < 0.5 * thinnestPx ** 2 || gain < newShare * Math.min(bar.lengthPx, planPx / 4) * bar.thicknessPx)
      continue;
    // Gains only ever fall, so one that still leads the queue is the best.
    if (gain >= (queue.at(-1)?.gain ?? 0)) {
      chosen.push(bar);
      paint(covered, bar, style === 'sketched' ? thinnestPx / 2 : 1.5);
    } else {
      queue.splice(
        queue.findIndex((other) => other.gain >= gain),
        0,
        { bar, gain },
      );
    }
  }
  if (style !== 'sketched') return chosen;
  // A pen's width says nothing of the wall's.
  const penPx = quantile(
    chosen.map((bar) => bar.thicknessPx),
    0.25,
  );
  return chosen.map((bar) => ({ ...bar, thicknessPx: penPx }));
}
