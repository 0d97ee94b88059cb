import { boxAround, cross, dot, minus, nearest, type Segment } from '../../geometry';
import { ALONGSIDE_SINE, facesOfWall, framesNear, type Layout } from '../../layout';
import type { Reading } from '../../measuring';
import { type Point, WALL_THICKNESS_MM } from '../../model';
import { headingOf, tapesOf } from './legs';
import type { Leg } from './types';

/** Crossing a slanted wall, or mitring one, moves a corner along by up to this. */
const CORNER_SLIP_MM = 15;

/** The corners at a tape's two ends, on one side of the wall that it ran along. A partition may stand between them. */
function cornersAt(layout: Layout, tape: Segment): Segment | undefined {
  const way = headingOf(tape);
  const frames = framesNear(layout)(boxAround([tape.from, tape.to], WALL_THICKNESS_MM.min)).filter(
    ({ along }) => Math.abs(cross(along, way)) <= ALONGSIDE_SINE,
  );
  const asideMm = (corner: Point): number => Math.abs(cross(way, minus(corner, tape.from)));
  const spans = [1, -1].flatMap((sign) => {
    const faces = frames
      .flatMap(({ wall }) => facesOfWall(layout, wall.id).map((face) => ({ face, wall })))
      .filter(({ face }) => sign * dot(headingOf(face), way) > 0);
    const cornerAt = (end: Point, key: 'from' | 'to'): Point | undefined =>
      nearest(
        faces.flatMap(({ face, wall }) => {
          const isThere = Math.abs(dot(minus(face[key], end), way)) <= CORNER_SLIP_MM;
          // A partition that is centred on its line has its faces half a thickness from the tape.
          return isThere && asideMm(face[key]) <= wall.thicknessMm / 2 + CORNER_SLIP_MM ? face[key] : [];
        }),
        asideMm,
      );
    const [from, to] =
      sign > 0
        ? [cornerAt(tape.from, 'from'), cornerAt(tape.to, 'to')]
        : [cornerAt(tape.from, 'to'), cornerAt(tape.to, 'from')];
    return from && to ? { from, to } : [];
  });
  return nearest(spans, ({ from, to }) => asideMm(from) + asideMm(to));
}

/** All that was typed for a run and can be found on the floor, oldest first. */
export function readingsOf(layout: Layout, legs: readonly Leg[]): Reading[] {
  const spans = tapesOf(legs).map((tape, i) => {
    // Until a new wall starts from it, a leg along an old wall could be on either of its faces.
    const isPlaced = legs.slice(Math.max(0, i - 1), i + 2).some(({ isShared }) => !isShared);
    return isPlaced ? cornersAt(layout, tape) : undefined;
  });
  return legs.flatMap(({ typed }, i): Reading[] => {
    const [before, span] = [i > 0 ? spans[i - 1] : undefined, spans[i]];
    if (!typed || !span) return [];
    const length: Reading = { kind: 'length', face: span, mm: Math.round(typed.lengthMm), moving: 'to' };
    if (!before) return [length];
    if (typed.diagonalMm) return [{ kind: 'diagonal', from: before.from, to: span.to, mm: typed.diagonalMm }, length];
    const isCorner = typed.cornerDeg !== undefined && typed.cornerDeg !== 180;
    return isCorner ? [{ kind: 'angle', corner: span.from, degrees: typed.cornerDeg }, length] : [length];
  });
}
