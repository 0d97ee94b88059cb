import { clamp, cross, directionTo, distance, type Segment } from '@planner/plan/geometry';
import { stripBeside } from '@planner/plan/storeys';
import { HANDRAIL, JOINERY } from './finishes';
import type { MeshBuilder } from './MeshBuilder';

/** A straight stretch of railing. All of it stands to the left of the line, so that it narrows nothing. */
export interface Railing extends Segment {
  /** The height of the nosings, or of the floor, at each end. */
  readonly fromMm: number;
  readonly toMm: number;
  /** How far below that the board reaches that carries it. */
  readonly stringMm: number;
  /** The ceiling that it ends in. */
  readonly limitMm: number;
  /** Between two flights that touch, there is room only for a thin screen. */
  readonly isSlim: boolean;
}

const RAIL = { heightMm: 900, depthMm: 50, widthMm: 56 };
const BALUSTER = { widthMm: 26, spacingMm: 115 };
const NEWEL = { widthMm: 76, aboveRailMm: 110 };
const KERB_MM = 40;
const STRAIGHT_SINE = 0.1;
const SLIM_MM = 10;
/** Keeps it off the face of a stair or a well, which it would flicker against. */
const CLEAR_MM = 2;

/** A board along a railing, between two heights above its line. */
function addBoard(mesh: MeshBuilder, railing: Railing, widthMm: number, lowMm: number, highMm: number): void {
  const { from, to, fromMm, toMm } = railing;
  const axis = { from, along: directionTo(from, to) };
  const outline = stripBeside(axis, { fromMm: 0, toMm: distance(from, to) }, CLEAR_MM, CLEAR_MM + widthMm);
  const [bottom, top] = [lowMm, highMm].map((mm) =>
    outline.map((corner, i) => ({ ...corner, heightMm: Math.max(0, mm + (i === 0 || i === 3 ? fromMm : toMm)) })),
  );
  outline.forEach((_, i) => mesh.polygon([bottom[(i + 1) % 4], bottom[i], top[i], top[(i + 1) % 4]]));
  mesh.polygon([...top].reverse());
  mesh.polygon(bottom);
}

function addPost(
  mesh: MeshBuilder,
  { from, to }: Railing,
  alongMm: number,
  acrossMm: number[],
  widthMm: number,
  bottomMm: number,
  topMm: number,
): void {
  const stretch = { fromMm: alongMm - widthMm / 2, toMm: alongMm + widthMm / 2 };
  if (topMm > bottomMm)
    mesh.block(stripBeside({ from, along: directionTo(from, to) }, stretch, acrossMm[0], acrossMm[1]), bottomMm, topMm);
}

/** The sine of the turn from one railing into the next, positive round an outside corner. Undefined if they don't meet. */
function turnBetween(before: Railing, after: Railing): number | undefined {
  if (before === after || distance(before.to, after.from) >= 1) return undefined;
  return cross(directionTo(before.from, before.to), directionTo(after.from, after.to));
}

/** Where along a railing its newels stand. One at an end is set in from it, and one at an outside corner fills that. */
function newelsAlong(railings: readonly Railing[], i: number): number[] {
  const railing = railings[i];
  const lengthMm = distance(railing.from, railing.to);
  const halfMm = NEWEL.widthMm / 2 - CLEAR_MM;
  const first = turnBetween(railings.at(i - 1)!, railing) === undefined ? [halfMm] : [];
  const turn = turnBetween(railing, railings[(i + 1) % railings.length]) ?? -1;
  return Math.abs(turn) < STRAIGHT_SINE ? first : [...first, lengthMm + Math.sign(turn) * halfMm];
}

/** Railings in order along one side, with a newel wherever they begin, end or turn. */
export function addRailings(mesh: MeshBuilder, railings: readonly Railing[]): void {
  railings.forEach((railing, i) => {
    const { from, to, fromMm, toMm, stringMm, limitMm, isSlim } = railing;
    const lengthMm = distance(from, to);
    const lineAt = (alongMm: number): number => fromMm + ((toMm - fromMm) * alongMm) / lengthMm;
    const lowestMm = Math.min(fromMm, toMm);
    const widthMm = isSlim ? SLIM_MM : RAIL.widthMm;
    const underRailMm = RAIL.heightMm - RAIL.depthMm;

    mesh.paint(HANDRAIL);
    if (lowestMm + underRailMm < limitMm) addBoard(mesh, railing, widthMm, underRailMm, RAIL.heightMm);
    mesh.paint(JOINERY, 0.97);
    if (lowestMm - stringMm < limitMm) addBoard(mesh, railing, widthMm, -stringMm, KERB_MM);

    const count = Math.max(1, Math.round(lengthMm / BALUSTER.spacingMm));
    const insetMm = CLEAR_MM + (isSlim ? 1 : (RAIL.widthMm - BALUSTER.widthMm) / 2);
    for (let k = 0; k < count; k++) {
      const alongMm = ((k + 0.5) * lengthMm) / count;
      const topMm = Math.min(limitMm, lineAt(alongMm) + underRailMm + RAIL.depthMm / 2);
      addPost(
        mesh,
        railing,
        alongMm,
        [insetMm, widthMm + 2 * CLEAR_MM - insetMm],
        BALUSTER.widthMm,
        lineAt(alongMm),
        topMm,
      );
    }

    for (const alongMm of newelsAlong(railings, i)) {
      const footMm = lineAt(clamp(alongMm, 0, lengthMm));
      const topMm = Math.min(limitMm, footMm + RAIL.heightMm + NEWEL.aboveRailMm);
      const across = [CLEAR_MM / 2, isSlim ? SLIM_MM + 2 * CLEAR_MM : NEWEL.widthMm];
      addPost(mesh, railing, alongMm, across, NEWEL.widthMm, Math.max(0, footMm - stringMm - 2 * KERB_MM), topMm);
    }
  });
}
