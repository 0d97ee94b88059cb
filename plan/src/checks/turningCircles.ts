import {
  advance,
  boxAround,
  boxesTouch,
  type Dimension,
  directionAt,
  distanceToSegment,
  edgesOf,
  type Segment,
} from '../geometry';
import { reversed, ringsOf, type Space, subtract } from '../layout';
import type { Point } from '../model';
import type { Obstacles } from '../walking';
import { type Circle, clearanceMeshOf } from './clearanceMesh';
import { isOnFreeFloor } from './routes';

const CANDIDATES = 6;
const FIRST_STEP_MM = 64;
const NO_GAIN_MM = 2;
const LAST_STEP_MM = 0.5;
const DIRECTIONS = Array.from({ length: 24 }, (_, i) => directionAt(i * 15));

/** The mesh's circles touch only its points. This moves one to where it is largest among the edges themselves. */
function fittedAmong(edges: readonly Segment[], rough: Circle): Circle {
  // Once a circle is too small to win, its other edges are not measured.
  const circleAt = (centre: Point, among = edges, toBeatMm = 0): Circle => ({
    x: centre.x,
    y: centre.y,
    radiusMm: among.reduce(
      (mm, edge) => (mm > toBeatMm ? Math.min(mm, distanceToSegment(centre, edge)) : mm),
      Infinity,
    ),
  });
  let best = circleAt(rough);
  for (let stepMm = Math.min(FIRST_STEP_MM / 2, best.radiusMm); stepMm >= LAST_STEP_MM;) {
    const from = best;
    const touching = edges.filter((edge) => distanceToSegment(from, edge) <= from.radiusMm + 2 * stepMm);
    for (const direction of DIRECTIONS) {
      const moved = circleAt(advance(from, direction, stepMm), touching, best.radiusMm);
      if (moved.radiusMm > best.radiusMm + 0.01) best = moved;
    }
    if (best === from) stepMm /= 2;
  }
  return best;
}

/** The largest free circle in a room, if there is any free floor. */
export function turningCircleIn({ contents }: Obstacles, space: Space): Circle | undefined {
  const box = boxAround(space.outline);
  const near = contents.filter((ring) => boxesTouch(box, boxAround(ring)));
  const floor = ringsOf(space).map(reversed);
  const free = near.length > 0 ? subtract(floor, near) : floor;
  const mesh = clearanceMeshOf(free);
  const circles = Array.from({ length: mesh.triangleCount }, (_, t) => mesh.circleOf(t))
    .filter(({ radiusMm }) => Number.isFinite(radiusMm))
    .sort((a, b) => b.radiusMm - a.radiusMm);
  const apart: Circle[] = [];
  for (const circle of circles) {
    if (apart.length === CANDIDATES || circle.radiusMm < (apart[0]?.radiusMm ?? 0) - FIRST_STEP_MM) break;
    const isNew = apart.every(({ x, y }) => Math.hypot(x - circle.x, y - circle.y) > 2 * FIRST_STEP_MM);
    if (isNew && isOnFreeFloor(free, circle)) apart.push(circle);
  }
  const edges = free.flatMap(edgesOf);
  return apart.reduce<Circle | undefined>((best, rough) => {
    // Fitting only shrinks a circle, so one that is hardly larger than the best so far is not tried.
    const fitted = best && rough.radiusMm <= best.radiusMm + NO_GAIN_MM ? best : fittedAmong(edges, rough);
    return best && best.radiusMm >= fitted.radiusMm ? best : fitted;
  }, undefined);
}

export const diameterOf = ({ x, y, radiusMm }: Circle): Dimension => ({
  from: { x: x - radiusMm, y },
  to: { x: x + radiusMm, y },
  lengthMm: Math.round(2 * radiusMm),
});
