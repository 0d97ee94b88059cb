import {
  bodyOutline,
  boxAround,
  type BoxSearch,
  cross,
  edgesOf,
  frameOf,
  mmAlong,
  mmLeftOf,
  openingOutline,
  type WallFrame,
} from '../geometry';
import { framesNear, type Layout, layoutOf, PARALLEL_SINE, ROUNDING_MM } from '../layout';
import {
  firstOf,
  type Floor,
  isWithin,
  MAX_COORDINATE_MM,
  type Opening,
  OPENING_CLEARANCE_MM,
  OPENING_SIZE_MM,
  type Refusal,
  refuse,
  type Units,
  type Wall,
  WALL_LENGTH_MM,
  WALL_THICKNESS_MM,
} from '../model';
import { formatLength, formatSmallLength } from '../units';
import { openingsIn } from './contacts';

export const NO_SUCH_WALL = refuse('That wall is no longer there.');

export function lengthRefusal(lengthMm: number, units: Units): Refusal | undefined {
  if (isWithin(lengthMm, WALL_LENGTH_MM)) return undefined;
  const { min, max } = WALL_LENGTH_MM;
  return refuse(`A wall must be between ${formatSmallLength(min, units)} and ${formatLength(max, units)} long.`);
}

export function thicknessRefusal(thicknessMm: number, units: Units): Refusal | undefined {
  if (isWithin(thicknessMm, WALL_THICKNESS_MM)) return undefined;
  const { min, max } = WALL_THICKNESS_MM;
  return refuse(`A wall must be between ${formatSmallLength(min, units)} and ${formatSmallLength(max, units)} thick.`);
}

export function wallRefusal(wall: Wall, units: Units): Refusal | undefined {
  const isTooFar = [wall.x1, wall.y1, wall.x2, wall.y2].some((mm) => Math.abs(mm) > MAX_COORDINATE_MM);
  return (
    thicknessRefusal(wall.thicknessMm, units) ??
    lengthRefusal(frameOf(wall).lengthMm, units) ??
    (isTooFar ? refuse(`A plan must stay within ${MAX_COORDINATE_MM / 1e6} km of its starting point.`) : undefined)
  );
}

/** The limit that every stored opening keeps to. */
export function fitRefusal(frame: WallFrame, { type, offsetMm, widthMm }: Opening, units: Units): Refusal | undefined {
  const fits = offsetMm >= OPENING_CLEARANCE_MM && offsetMm + widthMm <= frame.lengthMm - OPENING_CLEARANCE_MM;
  if (fits) return undefined;
  const clearance = formatSmallLength(OPENING_CLEARANCE_MM, units);
  return refuse(
    `The ${formatSmallLength(widthMm, units)} ${type} must fit within its wall, with ${clearance} clear at each end.`,
  );
}

/** The stretch of a wall's line where another wall's body meets or crosses its body. */
function junctionOn(host: WallFrame, other: WallFrame): number[] {
  const faces = [host.leftMm + ROUNDING_MM, -host.rightMm - ROUNDING_MM];
  return edgesOf(bodyOutline(other)).flatMap(({ from, to }) => {
    const [fromOffMm, toOffMm] = [mmLeftOf(host, from), mmLeftOf(host, to)];
    const shares = faces
      .map((faceMm) => (faceMm - fromOffMm) / (toOffMm - fromOffMm))
      .filter((share) => share >= 0 && share <= 1);
    if (fromOffMm <= faces[0] && fromOffMm >= faces[1]) shares.push(0);
    return shares.map((share) => mmAlong(host, from) + share * (mmAlong(host, to) - mmAlong(host, from)));
  });
}

function junctionRefusal(
  frame: WallFrame,
  opening: Opening,
  near: readonly WallFrame[],
  overrunMm: number,
): Refusal | undefined {
  const isCrossed = near.some((other) => {
    if (Math.abs(cross(other.along, frame.along)) <= PARALLEL_SINE) return false;
    const stretch = junctionOn(frame, other);
    const sharedMm =
      Math.min(Math.max(...stretch), opening.offsetMm + opening.widthMm) -
      Math.max(Math.min(...stretch), opening.offsetMm);
    return sharedMm > overrunMm + 2 * ROUNDING_MM;
  });
  return isCrossed ? refuse(`The ${opening.type} would cross the place where another wall joins.`) : undefined;
}

function overlaps(frame: WallFrame, opening: Opening, otherFrame: WallFrame, other: Opening): boolean {
  const outline = openingOutline(otherFrame, other);
  const shares = (values: number[], fromMm: number, toMm: number): boolean =>
    Math.min(Math.max(...values), toMm) - Math.max(Math.min(...values), fromMm) > 0.5;
  return (
    shares([other.sillMm, other.sillMm + other.heightMm], opening.sillMm, opening.sillMm + opening.heightMm) &&
    shares(
      outline.map((point) => mmAlong(frame, point)),
      opening.offsetMm,
      opening.offsetMm + opening.widthMm,
    ) &&
    shares(
      outline.map((point) => mmLeftOf(frame, point)),
      -frame.rightMm,
      frame.leftMm,
    )
  );
}

/** Why an opening cannot stand where it is, if it can't. It need not be on the floor yet. */
export function openingRefusal(floor: Floor, opening: Opening, units: Units, overrunMm = 0): Refusal | undefined {
  const layout = layoutOf(floor);
  return openingRefusalAmong(layout, framesNear(layout), opening, units, overrunMm);
}

/** As `openingRefusal`, asking only the walls that `search` finds. */
export function openingRefusalAmong(
  layout: Layout,
  search: BoxSearch<WallFrame>,
  opening: Opening,
  units: Units,
  overrunMm: number,
): Refusal | undefined {
  const frame = layout.frames.get(opening.wallId);
  if (!frame) return refuse(`A ${opening.type} needs a wall.`);
  if (frame.wall.heightMm) return refuse(`A low wall cannot hold a ${opening.type}. Leave a gap in it instead.`);
  if (Math.min(opening.widthMm, opening.heightMm) < OPENING_SIZE_MM.min) {
    return refuse(`A ${opening.type} must be at least ${formatSmallLength(OPENING_SIZE_MM.min, units)} wide and high.`);
  }
  const near = search(boxAround(openingOutline(frame, opening)));
  const overlapped = firstOf(near, (host) =>
    openingsIn(layout, host).find((other) => other.id !== opening.id && overlaps(frame, opening, host, other)),
  );
  return (
    fitRefusal(frame, opening, units) ??
    (overlapped && refuse(`The ${opening.type} would overlap a ${overlapped.type}.`)) ??
    junctionRefusal(frame, opening, near, overrunMm)
  );
}
