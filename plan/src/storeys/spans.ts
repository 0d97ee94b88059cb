import { advance, dot, leftOf, minus, type Ring, type Stretch } from '../geometry';
import { intersect } from '../layout';
import type { Point } from '../model';

/** An endless line with a unit direction. */
export interface Axis {
  readonly from: Point;
  readonly along: Point;
}

/** The clockwise rectangle beside a stretch of a line, between two distances to its left. */
export function stripBeside({ from, along }: Axis, { fromMm, toMm }: Stretch, nearMm: number, farMm: number): Ring {
  const at = (alongMm: number, leftMm: number): Point => advance(advance(from, along, alongMm), leftOf(along), leftMm);
  return [at(fromMm, farMm), at(toMm, farMm), at(toMm, nearMm), at(fromMm, nearMm)];
}

export function extentAlong({ from, along }: Axis, ring: Ring): Stretch {
  const mms = ring.map((point) => dot(minus(point, from), along));
  return { fromMm: Math.min(...mms), toMm: Math.max(...mms) };
}

/** The stretches of a line beside which nothing of these rings lies in the strip. */
export function stretchesClearOf(axis: Axis, strip: Ring, rings: readonly Ring[], shortestMm: number): Stretch[] {
  const whole = extentAlong(axis, strip);
  const taken = intersect([strip], rings)
    .map((ring) => extentAlong(axis, ring))
    .sort((a, b) => a.fromMm - b.fromMm);
  const clear: Stretch[] = [];
  let fromMm = whole.fromMm;
  for (const stretch of [...taken, { fromMm: whole.toMm, toMm: whole.toMm }]) {
    if (stretch.fromMm - fromMm >= shortestMm) clear.push({ fromMm, toMm: stretch.fromMm });
    fromMm = Math.max(fromMm, stretch.toMm);
  }
  return clear;
}
