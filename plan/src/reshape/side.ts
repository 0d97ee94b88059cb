import { mmLeftOf, type WallFrame } from '../geometry';
import { JOIN_MM, type Layout } from '../layout';
import { contactsOf, isAcross } from './contacts';

/** A bay or a chimney breast that stands out no further than this belongs to the side that it interrupts. */
const DEEPEST_FEATURE_MM = 900;

/** The walls that continue these in a straight line. */
export function runThrough(layout: Layout, seeds: readonly WallFrame[]): Set<WallFrame> {
  const run = new Set(seeds);
  for (const frame of run) {
    for (const other of contactsOf(layout, frame)) if (!isAcross(other, seeds[0])) run.add(other);
  }
  return run;
}

/**
 * The walls that move as one: a straight run, and whatever hangs on that run alone and may be carried, such as a
 * chimney breast, or a bay with the wall beyond it.
 */
export function sideThrough(
  layout: Layout,
  seeds: readonly WallFrame[],
  mayCarry: (frame: WallFrame, isShallow: boolean) => boolean,
): Set<WallFrame> {
  const [line] = seeds;
  const depthMm = ({ from, to }: WallFrame): number =>
    Math.max(Math.abs(mmLeftOf(line, from)), Math.abs(mmLeftOf(line, to)));
  const side = runThrough(layout, seeds);

  const featureFrom = (first: WallFrame): WallFrame[] => {
    const feature = new Set([first]);
    const beyond: WallFrame[] = [];
    for (const frame of feature) {
      if (!mayCarry(frame, depthMm(frame) <= DEEPEST_FEATURE_MM)) return [];
      for (const other of contactsOf(layout, frame)) {
        if (side.has(other)) continue;
        if (!isAcross(other, line) && depthMm(other) <= JOIN_MM) beyond.push(other);
        else feature.add(other);
      }
    }
    return [...feature, ...runThrough(layout, beyond)];
  };

  for (const frame of side) {
    if (isAcross(frame, line) || depthMm(frame) > DEEPEST_FEATURE_MM) continue;
    for (const other of contactsOf(layout, frame)) {
      if (!side.has(other)) for (const part of featureFrom(other)) side.add(part);
    }
  }
  return side;
}
