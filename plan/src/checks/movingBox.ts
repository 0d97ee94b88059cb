// A rectangle among edges. Each edge is tested on three separating axes: the box's two and the edge's normal.
import {
  boxAround,
  directionAt,
  directionTo,
  distanceToSegment,
  leftOf,
  plus,
  type Segment,
  toRadians,
} from '../geometry';
import type { Point } from '../model';
import { allowedMove, type EdgeIndex, type Contact } from '../walking';

/** The box's centre, and the way that its length points. */
export interface BoxPose extends Point {
  readonly headingDeg: number;
}

export interface MovingBox {
  readonly isClear: (pose: BoxPose, marginMm: number) => boolean;
  /** The nearest pose at the same heading that has a margin all round, if it is no further off than `withinMm`. */
  readonly cleared: (pose: BoxPose, marginMm: number, withinMm: number) => BoxPose | undefined;
  /** Whether it slides and turns evenly from one pose to the other without touching anything. */
  readonly canMove: (from: BoxPose, to: BoxPose) => boolean;
}

/** An edge, with air on the side of its unit normal. */
interface Edge extends Segment {
  readonly normal: Point;
}

const CELL_MM = 500;
const LONGEST_MOVE_MM = 400;
const STILL = { x: 0, y: 0 };
const PUSHES = 3;
const MOST_HALVINGS = 6;

export const poseBetween = (a: BoxPose, b: BoxPose, share: number): BoxPose => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
  headingDeg: a.headingDeg + (b.headingDeg - a.headingDeg) * share,
});

/** `solids` have air to the left of every edge. This runs for each pose of a search, so it keeps to plain numbers. */
export function movingBoxOf(solids: EdgeIndex, lengthMm: number, widthMm: number): MovingBox {
  const halfLength = lengthMm / 2;
  const halfWidth = widthMm / 2;
  const cornerMm = Math.hypot(halfLength, halfWidth);
  const rangeMm = cornerMm + CELL_MM + LONGEST_MOVE_MM;
  const cells = new Map<number, Edge[]>();

  function edgesNear({ x, y }: Point): Edge[] {
    const cell = { x: Math.round(x / CELL_MM) * CELL_MM, y: Math.round(y / CELL_MM) * CELL_MM };
    const key = (cell.x / CELL_MM) * 2 ** 16 + cell.y / CELL_MM;
    let edges = cells.get(key);
    if (!edges) {
      edges = solids
        .edgesIn(boxAround([cell], rangeMm))
        .filter((edge) => distanceToSegment(cell, edge) <= rangeMm)
        .map((edge) => ({ ...edge, normal: leftOf(directionTo(edge.from, edge.to)) }));
      cells.set(key, edges);
    }
    return edges;
  }

  /** For each edge nearer than `nearMm`, the axis along which it is furthest from the box or least far into it. */
  function limitsAt(pose: BoxPose, marginMm: number, nearMm: number): Contact[] {
    const { x: cos, y: sin } = directionAt(pose.headingDeg);
    const limits: Contact[] = [];
    const edges = edgesNear(pose);
    for (let i = 0; i < edges.length; i++) {
      const { from, to, normal } = edges[i];
      const ax = from.x - pose.x;
      const ay = from.y - pose.y;
      const bx = to.x - pose.x;
      const by = to.y - pose.y;
      const av = ay * cos - ax * sin;
      const bv = by * cos - bx * sin;
      const right = (av < bv ? av : bv) - halfWidth;
      const left = -(av > bv ? av : bv) - halfWidth;
      if (right > nearMm || left > nearMm) continue;
      const au = ax * cos + ay * sin;
      const bu = bx * cos + by * sin;
      const ahead = (au < bu ? au : bu) - halfLength;
      const behind = -(au > bu ? au : bu) - halfLength;
      if (ahead > nearMm || behind > nearMm) continue;
      const reach =
        halfLength * Math.abs(normal.x * cos + normal.y * sin) + halfWidth * Math.abs(normal.y * cos - normal.x * sin);
      const outMm = -(ax * normal.x + ay * normal.y);
      // The far face of a wall is not in the way while the near one is.
      if (outMm - reach > nearMm || -outMm - reach > 0) continue;
      const gapMm = Math.max(right, left, ahead, behind, outMm - reach);
      const towards =
        gapMm === outMm - reach
          ? { x: -normal.x, y: -normal.y }
          : gapMm === right || gapMm === left
            ? { x: gapMm === right ? -sin : sin, y: gapMm === right ? cos : -cos }
            : { x: gapMm === ahead ? cos : -cos, y: gapMm === ahead ? sin : -sin };
      const same = limits.findIndex((known) => known.towards.x * towards.x + known.towards.y * towards.y > 1 - 1e-9);
      if (same < 0 || gapMm - marginMm < limits[same].freeMm)
        limits[same < 0 ? limits.length : same] = { towards, freeMm: gapMm - marginMm };
    }
    return limits;
  }

  const isClear = (pose: BoxPose, marginMm: number): boolean =>
    limitsAt(pose, marginMm, marginMm).every(({ freeMm }) => freeMm > -0.01);

  function cleared(start: BoxPose, marginMm: number, withinMm: number): BoxPose | undefined {
    let pose = start;
    for (let push = 0; push <= PUSHES; push++) {
      if (push > 0 && isClear(pose, marginMm)) return pose;
      const move = allowedMove(STILL, limitsAt(pose, marginMm, marginMm + withinMm));
      if (move === STILL) return pose;
      if (!move) return undefined;
      pose = { ...plus(pose, move), headingDeg: pose.headingDeg };
      if (Math.hypot(pose.x - start.x, pose.y - start.y) > withinMm) return undefined;
    }
    return undefined;
  }

  /** The edges that no one axis parts from the box at both ends, by more than its corners can bow out in between. */
  function inDoubt(edges: readonly Edge[], start: BoxPose, end: BoxPose): Edge[] {
    const turnRad = Math.abs(toRadians(end.headingDeg - start.headingDeg));
    const moveMm = Math.hypot(end.x - start.x, end.y - start.y);
    const { x: cos0, y: sin0 } = directionAt(start.headingDeg);
    const { x: cos1, y: sin1 } = directionAt(end.headingDeg);
    const bowMm = ((cornerMm + moveMm) * turnRad * turnRad + 2 * moveMm * turnRad) / 8;
    const clearLength = halfLength + bowMm;
    const clearWidth = halfWidth + bowMm;
    return edges.filter(({ from, to, normal }) => {
      const ax0 = from.x - start.x;
      const ay0 = from.y - start.y;
      const ax1 = from.x - end.x;
      const ay1 = from.y - end.y;
      const out0 = ax0 * normal.x + ay0 * normal.y;
      const out1 = ax1 * normal.x + ay1 * normal.y;
      if (
        out0 > 0 === out1 > 0 &&
        Math.abs(out0) >
          bowMm +
            halfLength * Math.abs(normal.x * cos0 + normal.y * sin0) +
            halfWidth * Math.abs(normal.y * cos0 - normal.x * sin0) &&
        Math.abs(out1) >
          bowMm +
            halfLength * Math.abs(normal.x * cos1 + normal.y * sin1) +
            halfWidth * Math.abs(normal.y * cos1 - normal.x * sin1)
      ) {
        return false;
      }
      const dx = to.x - from.x;
      const dy = to.y - from.y;
      const v0 = ay0 * cos0 - ax0 * sin0;
      const v1 = ay1 * cos1 - ax1 * sin1;
      const v2 = v0 + dy * cos0 - dx * sin0;
      const v3 = v1 + dy * cos1 - dx * sin1;
      if (Math.min(v0, v1, v2, v3) > clearWidth || Math.max(v0, v1, v2, v3) < -clearWidth) return false;
      const u0 = ax0 * cos0 + ay0 * sin0;
      const u1 = ax1 * cos1 + ay1 * sin1;
      const u2 = u0 + dx * cos0 + dy * sin0;
      const u3 = u1 + dx * cos1 + dy * sin1;
      return Math.min(u0, u1, u2, u3) <= clearLength && Math.max(u0, u1, u2, u3) >= -clearLength;
    });
  }

  function sweepsClear(edges: readonly Edge[], from: BoxPose, to: BoxPose, halvings: number): boolean {
    const doubtful = inDoubt(edges, from, to);
    if (doubtful.length === 0) return true;
    const middle = poseBetween(from, to, 0.5);
    if (halvings === MOST_HALVINGS || inDoubt(doubtful, middle, middle).length > 0) return false;
    return sweepsClear(doubtful, from, middle, halvings + 1) && sweepsClear(doubtful, middle, to, halvings + 1);
  }

  function canMove(from: BoxPose, to: BoxPose): boolean {
    if (Math.hypot(to.x - from.x, to.y - from.y) <= LONGEST_MOVE_MM) return sweepsClear(edgesNear(from), from, to, 0);
    const middle = poseBetween(from, to, 0.5);
    return canMove(from, middle) && canMove(middle, to);
  }

  return { isClear, cleared, canMove };
}
