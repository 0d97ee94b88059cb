// Where a typed number becomes a measurement, and the walls are solved to hold it.
import { directionTo, distance, dot, mmAlong, type Segment, stretchOf, times } from '../geometry';
import { type Face, type FaceEnd, facesOnSide, JOIN_MM, type Layout, layoutOf, settled } from '../layout';
import {
  type Floor,
  isRefusal,
  type Measurement,
  newId,
  type Outcome,
  type Point,
  refuse,
  type Side,
  type Units,
  WALL_LENGTH_MM,
  type WallEnd,
} from '../model';
import { formatLength } from '../units';
import { cornerNear, cornerOpposite, cornersOfFace, type FaceCorner, isJutting } from './corners';
import { withExposedWallsThickened } from './exposedWalls';
import { likelyEnd } from './likelyEnd';
import { HOLDS_WITHIN_MM, isBetweenFaces, locate, type Located } from './located';
import { STEP_MM } from './pieces';
import { lengthRefusal, NO_SUCH_WALL, openingRefusal } from './rules';
import { inTurn, type Solution, unsolved } from './solution';
import { solve } from './solve';
import { distanceBetween, hasEnds, locatedNear, spans } from './stored';
import { setThickness } from './thickness';

/** A number as it is typed, with what it was taken between. */
export type Reading =
  /** Along a face, or between any two corners on one side of a wall. */
  | { readonly kind: 'length'; readonly face: Segment; readonly mm: number; readonly moving?: FaceEnd }
  /** Square between two faces, of which `to` moves. A `size` is a room's width or depth. */
  | { readonly kind: 'distance' | 'size'; readonly from: Face; readonly to: Face; readonly mm: number }
  | { readonly kind: 'diagonal'; readonly from: Point; readonly to: Point; readonly mm: number }
  | { readonly kind: 'angle'; readonly corner: Point; readonly degrees: number }
  /** Between rooms, the face on the `keep` side stays where it is. */
  | { readonly kind: 'thickness'; readonly wallId: string; readonly mm: number; readonly keep: Side }
  /** From the corner on that side of the opening's wall, toward that end of the wall. */
  | {
      readonly kind: 'opening';
      readonly openingId: string;
      readonly side: Side;
      readonly end: WallEnd;
      readonly mm: number;
    };

type ReadingOf<Kind> = Extract<Reading, { kind: Kind }>;
type SolvedReading = Exclude<Reading, ReadingOf<'thickness' | 'opening'>>;

interface Typed {
  readonly measurement: Measurement;
  readonly still?: FaceCorner;
  readonly moving?: FaceCorner;
}

/** Sharper than this, two walls lie inside each other. */
export const SHARPEST_CORNER_DEG = 5;
const LONGEST_SPAN_MM = 10 * WALL_LENGTH_MM.max;
const SHORTEST_SPAN_MM = JOIN_MM + 5;

function typedLength(layout: Layout, { face, mm, moving }: ReadingOf<'length'>, units: Units): Outcome<Typed> {
  const way = directionTo(face.from, face.to);
  const [from, to] = [
    cornerNear(layout, face.from, JOIN_MM, way),
    cornerNear(layout, face.to, JOIN_MM, times(way, -1)),
  ];
  if (!from || !to) return NO_SUCH_WALL;
  // A step in a face can be shorter than any wall.
  const isStep = distance(from.at, to.at) < WALL_LENGTH_MM.min && mm >= SHORTEST_SPAN_MM && mm < WALL_LENGTH_MM.min;
  const end = moving ?? likelyEnd(layout, { ...from.face, from: from.at, to: to.at });
  const measurement: Measurement = { id: newId(), kind: 'length', from: from.key, to: to.key, mm };
  return (
    (!isStep && lengthRefusal(mm, units)) || {
      measurement,
      ...(end === 'to' ? { still: from, moving: to } : { still: to, moving: from }),
    }
  );
}

function typedOf(layout: Layout, reading: SolvedReading, units: Units): Outcome<Typed> {
  if (reading.kind === 'length') return typedLength(layout, reading, units);
  if (reading.kind === 'angle') {
    const corner = cornerNear(layout, reading.corner);
    const degrees = Math.min(reading.degrees, 360 - reading.degrees);
    if (!corner || !cornerOpposite(layout, corner)) return refuse('There is no corner between two walls there.');
    return degrees >= SHARPEST_CORNER_DEG
      ? { measurement: { id: newId(), kind: 'angle', corner: corner.key, degrees } }
      : refuse(`A corner must be between ${SHARPEST_CORNER_DEG}° and ${360 - SHARPEST_CORNER_DEG}°.`);
  }
  const { kind, mm } = reading;
  if (!(mm >= SHORTEST_SPAN_MM && mm <= LONGEST_SPAN_MM)) {
    return refuse(
      `A distance must be between ${formatLength(SHORTEST_SPAN_MM, units)} and ${formatLength(LONGEST_SPAN_MM, units)}.`,
    );
  }
  if (reading.kind === 'diagonal') {
    const [from, to] = [cornerNear(layout, reading.from), cornerNear(layout, reading.to)];
    if (!from || !to || distance(from.at, to.at) <= JOIN_MM) return refuse('A diagonal runs between two corners.');
    return { measurement: { id: newId(), kind, from: from.key, to: to.key, mm }, still: from, moving: to };
  }
  if (!distanceBetween(reading.from, reading.to)) return refuse('Those two walls do not face each other.');
  const [from, to] = [reading.from, reading.to].map((face) =>
    cornerNear(layout, face.from, JOIN_MM, directionTo(face.from, face.to)),
  );
  if (!from || !to) return NO_SUCH_WALL;
  // `still` and `moving` name the same two corners, but from the faces that adjoin these.
  return {
    measurement: { id: newId(), kind, from: from.key, to: to.key, mm },
    still: cornerOpposite(layout, from),
    moving: cornerOpposite(layout, to),
  };
}

/** Whether the newer of two measurements is of the same thing as the older. */
function replaces(newer: Located, older: Located): boolean {
  const [a, b] = newer.corners;
  const [kind, oldKind] = [newer.measurement.kind, older.measurement.kind];
  if (kind === 'angle' || oldKind === 'angle') return kind === oldKind && distance(a.at, older.corners[0].at) <= 1;
  if (older.corners.length < 2) return false;
  if (!isBetweenFaces(newer.measurement)) {
    const ends = { from: a.at, to: b.at };
    return isBetweenFaces(older.measurement)
      ? kind === 'length' && oldKind === 'size' && spans(older, ends)
      : hasEnds(older, ends);
  }
  return isBetweenFaces(older.measurement) && older.corners.every(({ face }) => face === a.face || face === b.face);
}

/** A chimney breast has one depth, so a clearly new length on one of its two equal sides replaces the other side's too. */
function isOtherSideOfBreast({ corners, measurement }: Located, older: Located): boolean {
  if (measurement.kind !== 'length' || older.measurement.kind !== 'length') return false;
  const wasEqual = Math.abs(distance(corners[0].at, corners[1].at) - older.measurement.mm) <= HOLDS_WITHIN_MM;
  const shareFront = (a: FaceCorner, b: FaceCorner): boolean =>
    Boolean(a.face.space) && a.met !== undefined && a.met.frame === b.met?.frame && isJutting(a) && isJutting(b);
  return (
    wasEqual &&
    Math.abs(measurement.mm - older.measurement.mm) >= STEP_MM &&
    corners.some((corner) => corner.frame.wall.isPier && older.corners.some((other) => shareFront(corner, other)))
  );
}

function solveReadings(floor: Floor, readings: readonly SolvedReading[], units: Units): Outcome<Solution> {
  const layout = layoutOf(floor);
  let fresh: Located[] = [];
  let newest: Typed | undefined;
  const replaced = new Set<Measurement>();
  for (const reading of readings) {
    const typed = typedOf(layout, reading, units);
    if (isRefusal(typed)) return typed;
    const located = locate(layout, typed.measurement);
    if (!located) return NO_SUCH_WALL;
    const near = locatedNear(
      layout,
      located.corners.flatMap(({ face, met }) => [
        face.from,
        face.to,
        ...(met?.frame.wall.isPier ? [met.frame.from, met.frame.to] : []),
      ]),
    );
    for (const older of near)
      if (replaces(located, older) || isOtherSideOfBreast(located, older)) replaced.add(older.measurement);
    fresh = [...fresh.filter((older) => !replaces(located, older)), located];
    newest = typed;
  }
  const measurements = [
    ...(floor.measurements ?? []).filter((measurement) => !replaced.has(measurement)),
    ...fresh.map(({ measurement }) => measurement),
  ];
  // With several readings and no end chosen, the oldest walls stay and the newest give.
  const ends =
    readings.length === 1 || readings.some((reading) => 'moving' in reading)
      ? { still: newest?.still, moving: newest?.moving }
      : {};
  const solution = solve({ layout, measurements, fresh, ...ends }, units);
  return isRefusal(solution) ? solution : withExposedWallsThickened(layout, solution, units);
}

/** Only the opening moves. It has one measurement, so typing from the other corner replaces it. */
function placeOpening(
  floor: Floor,
  { openingId, side, end, mm }: ReadingOf<'opening'>,
  units: Units,
): Outcome<Solution> {
  const layout = layoutOf(floor);
  const old = floor.openings.find(({ id }) => id === openingId);
  const frame = old && layout.frames.get(old.wallId);
  if (!frame) return NO_SUCH_WALL;
  const middleMm = old.offsetMm + old.widthMm / 2;
  const faces = facesOnSide(layout, old.wallId, frame.wall.body ? side : 'left');
  const face = faces.find((each) => middleMm <= stretchOf(frame, each).toMm) ?? faces.at(-1);
  if (!face) return refuse(`That side of the ${old.type} has no corner to measure from.`);
  const { from, to } = cornersOfFace(layout, face);
  const corner = dot(from.inward, frame.along) > 0 === (end === 'start') ? from : to;
  const cornerMm = mmAlong(frame, corner.at);
  const opening = { ...old, offsetMm: Math.round(end === 'start' ? cornerMm + mm : cornerMm - mm - old.widthMm) };
  if (mm < 0 || mm + old.widthMm > face.lengthMm) {
    return refuse(
      `The ${old.type} can be at most ${formatLength(Math.max(0, face.lengthMm - old.widthMm), units)} from that corner.`,
    );
  }
  const refusal = opening.offsetMm !== old.offsetMm && openingRefusal(floor, opening, units);
  if (refusal) return refusal;
  const others = (floor.measurements ?? []).filter((each) => each.kind !== 'opening' || each.openingId !== openingId);
  const placed: Floor = {
    ...floor,
    openings: floor.openings.map((each) => (each === old ? opening : each)),
    measurements: [...others, { id: newId(), kind: 'opening', openingId, corner: corner.key, mm }],
  };
  return unsolved(settled(placed, floor));
}

const isSolved = (reading: Reading): reading is SolvedReading =>
  reading.kind !== 'thickness' && reading.kind !== 'opening';

/**
 * Keeps the readings as measurements, and moves the walls to hold them with all the older ones. The last is the newest.
 * Thicknesses and openings are named by id and not by place, so they are applied after the rest.
 */
export function measure(floor: Floor, readings: readonly Reading[], units: Units): Outcome<Solution> {
  const solved = readings.filter(isSolved);
  let solution = solved.length > 0 ? solveReadings(floor, solved, units) : undefined;
  for (const reading of readings) {
    if (isRefusal(solution)) return solution;
    if (isSolved(reading)) continue;
    const before = solution?.floor ?? floor;
    const next =
      reading.kind === 'opening' ? placeOpening(before, reading, units) : setThickness(before, reading, units);
    solution = solution && !isRefusal(next) ? inTurn(solution, next) : next;
  }
  return solution ?? unsolved(floor);
}
