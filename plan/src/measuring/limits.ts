// What must stay apart for the floor to stay valid.
import { bodyOutline, meetingPoint, midpoint, mmAlong, pointOnWall, type WallFrame } from '../geometry';
import { type Face, isIndoors, JOIN_MM, type Layout, spaceAt } from '../layout';
import type { Opening } from '../model';
import {
  type Alongside,
  contactsOf,
  crossWallsOf,
  isAcross,
  isLevelWith,
  memoizeIn,
  parallelsOf,
  SOLID_GAP_MM,
} from './contacts';
import { cornersOfFace } from './corners';
import { wholeSpaceOf, isOutline } from './enclosures';
import type { Lines } from './lines';
import { pieceAt } from './pieces';
import { type Tip, tipsOf } from './tips';
import { gapTo, type LineFunction, spanAlong, vertexOf, vertexOfTip } from './quantities';
import { SHORTEST_MM } from './split';

export interface SpanLimit {
  readonly quantity: LineFunction;
  /** Below this it is kept as it was, if whatever lies beyond it can be pushed along instead. */
  readonly crampedMm: number;
  /** Below this the floor is not valid. */
  readonly leastMm: number;
  /** What a refusal names. */
  readonly obstacle: Face | Opening | WallFrame;
  /** Two faces can only meet while one is in front of the other. */
  readonly applies?: () => boolean;
}

/** An unmeasured length gives up to this share of itself. A sketch is seldom further out, so beyond that it is pushed. */
const GIVING_SHARE = 1 / 3;
const NARROWEST_ROOM_MM = SOLID_GAP_MM + 2;
const SHORTEST_FACE_MM = 5;

const crampedAtMm = (restMm: number, leastMm: number): number =>
  Math.min(restMm, Math.max(leastMm + 100, restMm * (1 - GIVING_SHARE)));

/** A face can lose at least this much before its limit is met. */
export const slackMmOf = ({ lengthMm }: Face): number => lengthMm - crampedAtMm(lengthMm, NARROWEST_ROOM_MM) - 1;

/** A stored plan may break a limit already. It may then stay as it is. */
export function limitOn(
  quantity: LineFunction,
  leastMm: number,
  obstacle: SpanLimit['obstacle'],
  applies?: () => boolean,
): SpanLimit {
  const { restMm } = quantity;
  return { quantity, crampedMm: crampedAtMm(restMm, leastMm), leastMm: Math.min(restMm, leastMm), obstacle, applies };
}

export function lengthOfFace(lines: Lines, face: Face): LineFunction {
  const { from, to } = cornersOfFace(lines.layout, face);
  return spanAlong(vertexOf(lines, from), vertexOf(lines, to), from.inward);
}

export const faceLimit = (lines: Lines, face: Face): SpanLimit =>
  limitOn(
    lengthOfFace(lines, face),
    wholeSpaceOf(face)?.outline.length === 4 && isOutline(face) ? NARROWEST_ROOM_MM : SHORTEST_FACE_MM,
    face,
  );

/** The span from a junction on a wall to that wall's end, where it runs on into one with another face. */
export interface Landing {
  /** The junction pushes the end along, sooner than slide off on to the other face. */
  readonly limit: SpanLimit;
  /** The end is within the junction. */
  readonly isLevel: boolean;
}

export function landingsBefore(lines: Lines, tip: Tip): Landing[] {
  const { layout } = lines;
  const { frame, outward } = tip;
  return contactsOf(layout, frame).flatMap((other) => {
    const point =
      other !== tip.across[0] &&
      isAcross(frame, other) &&
      meetingPoint(frame.from, frame.along, other.from, other.along);
    if (!point) return [];
    const [along, across] = [frame, other].map((each) => lines.surfaceOn(pieceAt(layout, each, point), point));
    const quantity = spanAlong({ along, across, rest: point }, vertexOfTip(lines, tip), outward);
    const limit = { ...limitOn(quantity, other.wall.thicknessMm, frame), leastMm: -Infinity };
    return { limit, isLevel: isLevelWith(other, tip.at) };
  });
}

/** A wall that another carries on from needs no limit: if it shrinks away, that one takes its place. */
export function wallLimits(lines: Lines, frame: WallFrame): SpanLimit[] {
  const { start, end } = tipsOf(lines.layout, frame);
  if (start.next ?? end.next) return [];
  const quantity = spanAlong(vertexOfTip(lines, start), vertexOfTip(lines, end), frame.along);
  const crampedMm = Math.min(quantity.restMm, SHORTEST_MM);
  return [{ quantity, crampedMm, leastMm: frame.wall.body ? 0 : crampedMm - 1, obstacle: frame }];
}

/** A void between two walls that is drawn solid, such as a duct. It must neither close nor open into a room. */
export interface Void {
  readonly width: LineFunction;
  readonly limits: readonly SpanLimit[];
}

/** The length of a gap between two walls, less the walls that close its ends. */
function clearLengthMm(layout: Layout, frame: WallFrame, { other, alongMm, sharedMm }: Alongside): number {
  const ends = crossWallsOf(layout, frame).filter((end) => contactsOf(layout, other).includes(end));
  const facesMm = ends.flatMap((end) => bodyOutline(end).map((corner) => mmAlong(frame, corner) - alongMm));
  const reachMm = (way: number): number =>
    Math.min(sharedMm / 2, ...facesMm.map((mm) => way * mm).filter((mm) => mm > sharedMm / 4));
  return reachMm(1) + reachMm(-1);
}

const gapsBeside = memoizeIn((layout: Layout, frame: WallFrame) =>
  parallelsOf(layout, frame).flatMap((beside) => {
    const { other, alongMm, sharedMm, gapMm, leftStepMm } = beside;
    if (sharedMm < SOLID_GAP_MM || gapMm <= JOIN_MM || gapMm >= SOLID_GAP_MM) return [];
    // One that is also too short to stand in stays solid however wide it gets.
    if (clearLengthMm(layout, frame, beside) < SOLID_GAP_MM) return [];
    // The hollow of a chimney breast stays solid at any depth.
    if (other.wall.id < frame.wall.id || frame.wall.isPier || other.wall.isPier) return [];
    const [faceMm, hand] = leftStepMm > 0 ? [frame.leftMm, 1] : [-frame.rightMm, -1];
    const [near, far] = [faceMm, faceMm + hand * gapMm].map((mm) => pointOnWall(frame, alongMm, mm));
    const middle = midpoint(near, far);
    return !spaceAt(layout, middle) && isIndoors(layout, middle) ? { other, near, far, hand, gapMm } : [];
  }),
);

export function voidsBeside(lines: Lines, frame: WallFrame): Void[] {
  const { layout } = lines;
  return gapsBeside(layout, frame).map(({ other, near, far, hand, gapMm }) => {
    const surface = lines.surfaceOn(pieceAt(layout, frame, near), near);
    const along = lines.surfaceOn(pieceAt(layout, other, far), far);
    const vertex = {
      along,
      across: { member: {}, through: far, normal: frame.along, presetMm: 0, perGrowth: 0 },
      rest: far,
    };
    const width = gapTo(surface, vertex, hand);
    const widest = {
      quantity: gapTo(surface, vertex, -hand),
      crampedMm: -gapMm,
      leastMm: -Math.max(gapMm, SOLID_GAP_MM - 5),
      obstacle: frame,
    };
    return { width, limits: [limitOn(width, -frame.wall.thicknessMm, frame), widest] };
  });
}
