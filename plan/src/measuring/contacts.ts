// Which walls touch which. Each answer is worked out when it is first needed, so an edit pays only for what it reaches.
import { boxBetween, distance, dot, mmAlong, mmLeftOf, type WallFrame } from '../geometry';
import { ACROSS_SINE, framesNear, JOIN_MM, type Layout, memoize } from '../layout';
import type { Opening, Point } from '../model';

export const sineBetween = (a: WallFrame, b: WallFrame): number =>
  Math.abs(a.along.x * b.along.y - a.along.y * b.along.x);
export const isAcross = ({ along: a }: WallFrame, { along: b }: WallFrame): boolean =>
  Math.abs(a.x * b.y - a.y * b.x) > ACROSS_SINE;

/** How far along a wall's line it is met by the line of a wall across it. */
export const crossingMm = (frame: WallFrame, other: WallFrame): number =>
  -mmLeftOf(other, frame.from) / dot(frame.along, other.left);

export const endsAt = (frame: WallFrame, point: Point): boolean =>
  distance(frame.from, point) <= JOIN_MM || distance(frame.to, point) <= JOIN_MM;

/** Keeps an answer for each part of a whole, such as each wall of a layout. */
export function memoizeIn<Whole extends object, Part extends object, Answer>(
  work: (whole: Whole, part: Part) => Answer,
): (whole: Whole, part: Part) => Answer {
  const answersIn = new WeakMap<Whole, Map<Part, Answer>>();
  return (whole, part) => {
    let answers = answersIn.get(whole);
    if (!answers) answersIn.set(whole, (answers = new Map<Part, Answer>()));
    let answer = answers.get(part);
    if (answer === undefined) answers.set(part, (answer = work(whole, part)));
    return answer;
  };
}

/** Whether a wall's end at this point joins the other wall, on its line or anywhere in its body. */
export function joins(end: Point, owner: WallFrame, other: WallFrame): boolean {
  const { from, left } = other;
  const leftMm = (end.x - from.x) * left.x + (end.y - from.y) * left.y;
  if (leftMm > other.leftMm + JOIN_MM || leftMm < -other.rightMm - JOIN_MM) return false;
  const alongMm = mmAlong(other, end);
  if (alongMm >= -JOIN_MM && alongMm <= other.lengthMm + JOIN_MM) return true;
  // At a butt joint the end's line passes the other wall's end by up to its own thickness.
  const overrunMm = JOIN_MM + (isAcross(owner, other) ? Math.max(owner.leftMm, owner.rightMm) : 0);
  return alongMm >= -overrunMm && alongMm <= other.lengthMm + overrunMm;
}

/** A hole narrower than this is drawn solid. */
export const SOLID_GAP_MM = 380;

/** The walls that come within a solid gap of this one. Moving it can affect no others. */
export const neighboursOf = memoizeIn((layout: Layout, frame: WallFrame): readonly WallFrame[] =>
  framesNear(layout)(boxBetween(frame.from, frame.to, frame.wall.thicknessMm + SOLID_GAP_MM)).filter(
    (other) => other !== frame,
  ),
);

/** The walls that end on this one, or that it ends on. Walls that only cross are not joined. */
export const contactsOf = memoizeIn((layout: Layout, frame: WallFrame): readonly WallFrame[] =>
  neighboursOf(layout, frame).filter(
    (other) =>
      joins(frame.from, frame, other) ||
      joins(frame.to, frame, other) ||
      joins(other.from, other, frame) ||
      joins(other.to, other, frame),
  ),
);

/** Those of its contacts that stand across it. */
export const crossWallsOf = memoizeIn((layout: Layout, frame: WallFrame): readonly WallFrame[] =>
  contactsOf(layout, frame).filter((other) => isAcross(frame, other)),
);

/** The walls that continue these in a straight line. */
export function runThrough(layout: Layout, seeds: readonly WallFrame[]): Set<WallFrame> {
  const run = new Set(seeds);
  for (const frame of run) {
    for (const other of contactsOf(layout, frame)) if (!isAcross(other, seeds[0])) run.add(other);
  }
  return run;
}

/** How another wall, which runs the same way, lies beside this one. */
export interface Alongside {
  readonly other: WallFrame;
  /** The middle of the stretch that they share, or of the gap between their ends. */
  readonly alongMm: number;
  /** Negative for a gap between their ends. */
  readonly sharedMm: number;
  /** Between their bodies. Negative where they overlap. */
  readonly gapMm: number;
  /** How far the other's faces lie to the left of this one's. */
  readonly leftStepMm: number;
  readonly rightStepMm: number;
}

export function alongside(frame: WallFrame, other: WallFrame): Alongside {
  const startMm = mmAlong(frame, other.from);
  const endMm = mmAlong(frame, other.to);
  const fromMm = Math.max(0, Math.min(startMm, endMm));
  const toMm = Math.min(frame.lengthMm, Math.max(startMm, endMm));
  const alongMm = (fromMm + toMm) / 2;
  const startLeftMm = mmLeftOf(frame, other.from);
  const lineMm = startLeftMm + ((mmLeftOf(frame, other.to) - startLeftMm) * (alongMm - startMm)) / (endMm - startMm);
  const leftMm = lineMm + (endMm > startMm ? other.leftMm : other.rightMm);
  const rightMm = leftMm - other.wall.thicknessMm;
  return {
    other,
    alongMm,
    sharedMm: toMm - fromMm,
    gapMm: Math.max(rightMm - frame.leftMm, -frame.rightMm - leftMm),
    leftStepMm: leftMm - frame.leftMm,
    rightStepMm: rightMm + frame.rightMm,
  };
}

/** Whether a point lies between a wall's two faces, were they to run on without end. */
export const isLevelWith = (frame: WallFrame, point: Point): boolean =>
  Math.abs(mmLeftOf(frame, point) - (frame.leftMm - frame.rightMm) / 2) <= frame.wall.thicknessMm / 2 + JOIN_MM;

/** Whether a wall across the end of this one fills the gap from there to the other's end. */
const isBridged = (layout: Layout, frame: WallFrame, other: WallFrame): boolean =>
  crossWallsOf(layout, frame).some((third) =>
    [frame, other].every(({ from, to }) => isLevelWith(third, from) || isLevelWith(third, to)),
  );

/** Those of its neighbours that run the same way. */
export const parallelsOf = memoizeIn((layout: Layout, frame: WallFrame): readonly Alongside[] =>
  neighboursOf(layout, frame)
    .filter((other) => !isAcross(frame, other))
    .map((other) => alongside(frame, other)),
);

/** The walls whose bodies touch this one's and run on from it, or lie against it. */
export const continuationsOf = memoizeIn((layout: Layout, frame: WallFrame): readonly Alongside[] =>
  parallelsOf(layout, frame).filter((beside) => {
    const { other } = beside;
    // Always asked the same way round, so that both walls get the same answer.
    const { sharedMm, gapMm } = frame.wall.id < other.wall.id ? beside : alongside(other, frame);
    return (
      gapMm <= JOIN_MM && (sharedMm >= -JOIN_MM || isBridged(layout, frame, other) || isBridged(layout, other, frame))
    );
  }),
);

const openingsByWall = memoize((openings: readonly Opening[]) => {
  const byWall = new Map<string, Opening[]>();
  for (const opening of openings) if (!byWall.get(opening.wallId)?.push(opening)) byWall.set(opening.wallId, [opening]);
  for (const inWall of byWall.values()) inWall.sort((a, b) => a.offsetMm - b.offsetMm);
  return byWall;
});

/** In order from the wall's start. */
export const openingsIn = ({ floor }: Layout, { wall }: WallFrame): readonly Opening[] =>
  openingsByWall(floor.openings).get(wall.id) ?? [];
