// The walls that a wall will become: one for each stretch between the joints at which it may part.
import { distance, mmLeftOf, type Stretch, type WallFrame } from '../geometry';
import { JOIN_MM } from '../layout';
import type { Point, WallEnd } from '../model';
import type { Lines } from './lines';
import { innerJointsOf, type Joint, pieceAt } from './pieces';
import { type Intersection, vertexOfTip } from './quantities';
import { type Tip, tipsOf } from './tips';

/** A stretch of a wall that moves as one, and so stays one wall. */
export interface Run extends Stretch {
  readonly frame: WallFrame;
  readonly start: Intersection;
  readonly end: Intersection;
  /** How much further each end could reach into its junction and still make the same corner. */
  readonly spareMm: Readonly<Record<WallEnd, number>>;
}

const spareMmAt = ({ at, across: [guide] }: Tip): number =>
  guide?.wall.body === 'centre' ? Math.max(0, JOIN_MM - 2 - Math.abs(mmLeftOf(guide, at))) : 0;

/** A point at a joint, on its first piece. */
export function vertexAtJoint(lines: Lines, { a, at, junction }: Joint, point: Point): Intersection {
  const along = lines.surfaceOn(a, point);
  if (junction) return { along, across: lines.surfaceOn(pieceAt(lines.layout, junction, at), point), rest: point };
  const { start, end } = tipsOf(lines.layout, a.frame);
  const tip = distance(start.at, at) < distance(end.at, at) ? start : end;
  return { along, across: lines.surfaceAcross(tip, point), rest: point };
}

export function runsOf(lines: Lines, frame: WallFrame): Run[] {
  const tips = tipsOf(lines.layout, frame);
  const runs: Run[] = [];
  let fromMm = 0;
  let start = vertexOfTip(lines, tips.start);
  const addRun = (toMm: number, end: Intersection, spareMm: number): number =>
    runs.push({
      frame,
      fromMm,
      toMm,
      start,
      end,
      spareMm: { start: fromMm === 0 ? spareMmAt(tips.start) : 0, end: spareMm },
    });
  for (const joint of innerJointsOf(lines.layout, frame)) {
    if (lines.isRigid(joint)) continue;
    const end = vertexAtJoint(lines, joint, joint.at);
    addRun(joint.a.toMm, end, 0);
    fromMm = joint.b.fromMm;
    start = { ...end, along: lines.surfaceOn(joint.b, joint.at) };
  }
  addRun(frame.lengthMm, vertexOfTip(lines, tips.end), spareMmAt(tips.end));
  return runs;
}
