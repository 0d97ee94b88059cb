// The ways of meeting the measurements, in the order of the rules.
import { boxAround, boxesTouch, cross, distanceToSegment, dot, minus, mmLeftOf } from '../geometry';
import { type Layout, ROUNDING_MM, type Space } from '../layout';
import { type Measurement, WALL_THICKNESS_MM } from '../model';
import { contactsOf, isAcross, sineBetween } from './contacts';
import { cornersOfFace } from './corners';
import { isOblique, MOST_TILT } from './leeway';
import { AS_GOOD_AS_EXACT_MM } from './leverage';
import { wholeSpaceOf, facesOfSpace } from './enclosures';
import { errorMmOf, HOLDS_WITHIN_MM, locate, type Located, measurementsOfWall } from './located';
import { type Joint, STEP_MM, tiltOf } from './pieces';
import { shiftLines, type ShiftOptions, type Unmet } from './shift';
import { measurementOn } from './stored';
import { type Freedoms, missMm, type Problem, System } from './System';
import { tiltLines } from './tilt';

/** Walls are not turned to bring a length less than this much nearer. */
const LEAST_GAIN_MM = 1;

interface ShiftedSystem {
  readonly system: System;
  readonly unmet: Unmet;
}

function attempt(problem: Problem, freedoms: Freedoms, options?: ShiftOptions): ShiftedSystem {
  const system = new System(problem, freedoms);
  return { system, unmet: shiftLines(system, options) };
}

const isHiddenFromRooms = ({ junction, shownOn }: Joint): boolean => Boolean(junction) && !shownOn;

/** Rooms move whole for a new thickness, however little that is. */
const leastStepMm = ({ keepsSize }: Problem): number => (keepsSize ? 2 : STEP_MM - 0.5);

/** A junction that is more than 30° from square. */
const SLANTED_SINE = 0.87;

/** A step at a slanted junction also slides the two pieces past each other, and a length over both would mean nothing. */
function wouldTear(
  { layout, measurements }: Problem,
  dropped: Freedoms['dropped'],
  { a, at, junction }: Joint,
): boolean {
  if (!junction || sineBetween(a.frame, junction) >= SLANTED_SINE) return false;
  return measurementsOfWall(measurements, a.frame.wall.id).some(
    (each) =>
      each.kind === 'length' &&
      !dropped?.has(each) &&
      locate(layout, each)?.corners.every(
        (corner) => dot(minus(at, corner.at), corner.inward) > junction.wall.thicknessMm,
      ),
  );
}

/** The attempt with a step wherever a wall that was free to part has parted by enough. */
function withSteps(
  problem: Problem,
  dropped: Freedoms['dropped'],
  mayStep: (joint: Joint) => boolean,
): ShiftedSystem | undefined {
  const { unmet } = attempt(problem, {
    dropped,
    isParted: (joint) => mayStep(joint) && !wouldTear(problem, dropped, joint),
  });
  const steps = new Set(
    unmet.parted.filter((equation) => missMm(equation) >= leastStepMm(problem)).map(({ joint }) => joint),
  );
  return steps.size > 0 ? attempt(problem, { dropped, steps }) : undefined;
}

const roomsOf = (measurements: readonly Located[]): Space[] => [
  ...new Set(measurements.flatMap(({ corners }) => corners.flatMap(({ face }) => wholeSpaceOf(face) ?? []))),
];

/** Two walls that only happen to meet a joint from either side may slide apart later, and show a step in it. */
const staysCovered = (layout: Layout, { a, junction, through, at }: Joint): boolean =>
  junction !== undefined &&
  (through !== undefined ||
    contactsOf(layout, a.frame).every(
      (other) =>
        other === junction ||
        !isAcross(a.frame, other) ||
        distanceToSegment(at, other) > WALL_THICKNESS_MM.max ||
        Math.abs(mmLeftOf(other, at) - Math.sign(dot(other.along, junction.along)) * mmLeftOf(junction, at)) <=
          ROUNDING_MM,
    ));

/** Lets each stretch of wall round these rooms tilt and thicken by itself. */
function stretchesRound(layout: Layout, rooms: readonly Space[]): (joint: Joint) => boolean {
  const boxes = rooms.map(({ outline }) => boxAround(outline, WALL_THICKNESS_MM.max));
  return (joint) => boxes.some((box) => boxesTouch(box, boxAround([joint.at]))) && staysCovered(layout, joint);
}

const unmetOf = ({ unmet }: ShiftedSystem): Located[] => unmet.measured.map(({ equation }) => equation.located);

/** For a disagreement that no shifting can lessen. */
const unshifted: typeof attempt = (problem, freedoms) => ({
  system: new System(problem, freedoms),
  unmet: { measured: [], parted: [], worstMm: 0 },
});

/** Tilts an attempt's whole lines, and failing that their stretches. Those that only share a disagreement go to `shared`. */
function* tilted(base: ShiftedSystem, make: typeof attempt, shared: Map<System, number>): Generator<System> {
  const { problem, freedoms, measured } = base.system;
  const inStretches = (): ShiftedSystem => {
    const missed = measured.filter((each) => missMm(each) > AS_GOOD_AS_EXACT_MM).map(({ located }) => located);
    const rooms = roomsOf([...problem.fresh, ...unmetOf(base), ...missed]);
    return make(problem, { ...freedoms, isParted: stretchesRound(problem.layout, rooms) });
  };
  const restMm = problem.presets ? Infinity : Math.max(...problem.fresh.map((each) => errorMmOf(problem.layout, each)));
  const usefulMm = restMm <= AS_GOOD_AS_EXACT_MM ? Math.max(ROUNDING_MM, restMm - LEAST_GAIN_MM) : undefined;
  for (const next of [() => base, inStretches]) {
    const { system, unmet } = next();
    const mm = unmet.broken ? Infinity : tiltLines(system, { usefulMm });
    if (usefulMm && mm > usefulMm) yield new System(problem, freedoms);
    else if (mm <= AS_GOOD_AS_EXACT_MM) yield system;
    else if (mm <= HOLDS_WITHIN_MM) shared.set(system, mm + (system === base.system ? 0 : HOLDS_WITHIN_MM));
  }
}

/** The search for lines that hold every measurement but the dropped ones. */
export class Search {
  constructor(
    private readonly problem: Problem,
    private readonly dropped: ReadonlySet<Measurement>,
    /** The newest measurement disagrees a little with others of its own room. */
    private readonly needsTilt: boolean,
  ) {}

  private readonly trial = once(() =>
    attempt(this.problem, { dropped: this.dropped }, { givesUpAtMm: leastStepMm(this.problem) }),
  );

  /** What shifting alone does, with no new step. */
  readonly plain = once(() =>
    this.trial().unmet.hasGivenUp ? attempt(this.problem, { dropped: this.dropped }) : this.trial(),
  );

  /** What it does with any steps that help. */
  readonly stepped = once((): ShiftedSystem => {
    const { worstMm, broken } = this.trial().unmet;
    const mayStep = worstMm >= leastStepMm(this.problem) || broken;
    return (mayStep && withSteps(this.problem, this.dropped, isHiddenFromRooms)) || this.plain();
  });

  /** The best first. Each is worked out only when the one before has been turned down. */
  *candidates(): Generator<System> {
    const { problem, dropped } = this;
    const shared = new Map<System, number>();
    if (this.needsTilt) yield* tilted(unshifted(problem, { dropped }), unshifted, shared);
    if (shared.size === 0) {
      yield* tilted(this.stepped(), attempt, shared);
      if (this.plain() !== this.stepped()) yield* tilted(this.plain(), attempt, shared);
    }
    for (const [system] of [...shared].sort(([, a], [, b]) => a - b)) yield system;

    // Where walls meet untidily, any tilt can alter a corner.
    if (this.trial().unmet.worstMm <= 3 * HOLDS_WITHIN_MM) {
      const { system, unmet } = attempt(problem, { dropped });
      if (unmet.worstMm > ROUNDING_MM && !unmet.broken && tiltLines(system, { onlyShifts: true }) <= HOLDS_WITHIN_MM)
        yield system;
    }

    // Last, a step that shows in a room behind the wall, as long as that room is no party to the disagreement.
    const first = this.stepped();
    const parties = roomsOf([...problem.fresh, ...unmetOf(first)]);
    const mayShow = ({ junction, shownOn }: Joint): boolean =>
      Boolean(junction) &&
      (!shownOn ||
        (!parties.some((room) => room === wholeSpaceOf(shownOn)) && !measurementOn(problem.layout, shownOn)));
    const shown = first.unmet.worstMm >= STEP_MM && withSteps(problem, dropped, mayShow);
    if (shown && !shown.unmet.broken && tiltLines(shown.system) <= HOLDS_WITHIN_MM) yield shown.system;
  }
}

function once<T>(work: () => T): () => T {
  let answer: T | undefined;
  return () => (answer ??= work());
}

/** How a single new length stands with the other lengths of its own room, which is where most disagreements are. */
export interface OwnRoom {
  readonly needsTilt: boolean;
  /** Those that no tilt within the rules could hold beside it. */
  readonly hopeless: readonly Located[];
}

export function checkOwnRoom(problem: Problem): OwnRoom {
  const { layout, fresh, measurements } = problem;
  const [room, ...others] = roomsOf(fresh);
  if (!room || others.length > 0 || fresh.length > 1 || fresh[0].measurement.kind !== 'length')
    return { needsTilt: false, hopeless: [] };
  const faces = facesOfSpace(layout, room);
  const system = new System(problem, { isParted: isHiddenFromRooms });
  for (const { wallId } of faces.flatMap(({ walls }) => walls)) {
    for (const each of measurementsOfWall(measurements, wallId)) {
      if (locate(layout, each)?.corners.every(({ face }) => wholeSpaceOf(face) === room)) system.addMeasurement(each);
    }
  }
  const { measured } = shiftLines(system, { staysLocal: true });
  const [{ inward }] = fresh[0].corners;
  const corners = faces.map((face) => cornersOfFace(layout, face).from);
  const turnsFreely =
    corners.some(({ frame }) => isOblique(layout, frame)) ||
    system.measured.some(
      ({ located: { measurement } }) => measurement.kind === 'angle' || measurement.kind === 'diagonal',
    );
  const leewayMm = corners.reduce(
    (mm, corner) =>
      mm +
      HOLDS_WITHIN_MM +
      corner.face.lengthMm * Math.abs(cross(corner.inward, inward)) * (MOST_TILT + Math.abs(tiltOf(corner.frame))),
    0,
  );
  const older = measured.filter(({ equation }) => equation.located !== fresh[0]);
  return {
    needsTilt: older.some(({ mm }) => mm > 2) && errorMmOf(layout, fresh[0]) < STEP_MM,
    hopeless: turnsFreely ? [] : older.filter(({ mm }) => mm > leewayMm).map(({ equation }) => equation.located),
  };
}

/** The older measurements that stand in the newest one's way, in whichever order of preference makes them fewest. */
export function inTheWay({ system: { problem, freedoms }, unmet }: ShiftedSystem): Located[] {
  const worstOf = ({ measured }: Unmet): Located[] => {
    const older = measured.filter(({ equation }) => equation.located !== problem.fresh.at(-1));
    const mostMm = Math.max(...older.map(({ mm }) => mm));
    return older.filter(({ mm }) => mm > mostMm / 2).map(({ equation }) => equation.located);
  };
  const nearest = worstOf(unmet);
  const oldest = nearest.length > 1 ? worstOf(attempt(problem, freedoms, { prefersNewer: true }).unmet) : nearest;
  return oldest.length > 0 && oldest.length < nearest.length ? oldest : nearest;
}

/** The lines that hold even those that gave way, if the room that they share with the newest can go that far out of square. */
export function holdingBoth(problem: Problem, given: readonly Located[]): System | undefined {
  const rooms = roomsOf(problem.fresh).filter((room) => roomsOf(given).includes(room));
  if (rooms.length === 0) return undefined;
  const system = new System(problem, { isParted: stretchesRound(problem.layout, rooms) });
  return tiltLines(system, { freedRooms: rooms }) <= HOLDS_WITHIN_MM ? system : undefined;
}
