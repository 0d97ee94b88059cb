import { clamp, mmAlong, type WallFrame } from '../geometry';
import { facesOfWall, facesOnSide, type Layout, layoutOf } from '../layout';
import {
  DEFAULT_OPENING_SIZES,
  type Design,
  type DoorKind,
  type Floor,
  isRefusal,
  newId,
  type Opening,
  OPENING_CLEARANCE_MM,
  OPENING_SIZE_MM,
  type OpeningType,
  type Outcome,
  type Refusal,
  refuse,
  type Side,
  type Units,
  type WallEnd,
} from '../model';
import { openingRefusal } from '../measuring';
import { ceilingOverOpening, storeyAlone } from '../storeys';
import { formatLength } from '../units';
import { withoutPart, withPart } from './parts';

/** What an opening's limits and messages depend on besides its floor. */
export type OpeningContext = Pick<Design, 'ceilingHeightMm' | 'units'>;

/** A new opening shrinks to suit a short wall, but not below this. */
const NARROWEST_NEW_MM = 400;
/** An opening whose head is lower than this is a hatch, and would make no door. */
const LOWEST_DOOR_MM = 1_500;
const NO_WALL = refuse('That wall is no longer there.');

const headMm = (opening: Opening): number => opening.sillMm + opening.heightMm;

function ceilingOver(floor: Floor, opening: Opening, { ceilingHeightMm }: OpeningContext): number {
  const storey = storeyAlone(floor, ceilingHeightMm);
  const frame = storey.layout.frames.get(opening.wallId);
  return frame ? ceilingOverOpening(storey, { frame, opening }) : storey.ceilingMm;
}

/** An opening that reached above the ceiling already is refused only if it would reach further. */
function ceilingRefusal(
  floor: Floor,
  opening: Opening,
  was: Opening | undefined,
  setting: OpeningContext,
): Refusal | undefined {
  const ceilingMm = ceilingOver(floor, opening, setting);
  const allowedMm = was ? Math.max(0, headMm(was) - ceilingOver(floor, was, setting)) : 0;
  if (headMm(opening) - ceilingMm <= allowedMm) return undefined;
  const [top, ceiling] = [headMm(opening), ceilingMm].map((mm) => formatLength(mm, setting.units));
  const isSloped = ceilingMm < ceilingOver({ ...floor, slopes: [] }, opening, setting);
  return refuse(
    `The top of this ${opening.type} would be at ${top}, above the ${isSloped ? 'sloped ' : ''}ceiling at ${ceiling}.`,
  );
}

/**
 * Adds an opening or changes one. A stored plan may already break a rule, so only what changes is checked: a door that
 * overlaps another can still be flipped, or given a new height.
 */
export function putOpening(floor: Floor, opening: Opening, setting: OpeningContext): Outcome<Floor> {
  const was = floor.openings.find(({ id }) => id === opening.id);
  const isInPlace = was?.offsetMm === opening.offsetMm && was.widthMm === opening.widthMm;
  const fault = openingRefusal(floor, opening, setting.units);
  const isOldFault =
    isInPlace && fault?.refused === openingRefusal(floor, { ...was, type: opening.type }, setting.units)?.refused;
  const refusal = (isOldFault ? undefined : fault) ?? ceilingRefusal(floor, opening, was, setting);
  return refusal ?? { ...floor, openings: withPart(floor.openings, opening) };
}

export const removeOpening = (floor: Floor, id: string): Floor => ({
  ...floor,
  openings: withoutPart(floor.openings, id),
});

/** The inside corners on either hand of an opening, on one side of its wall, as distances along the wall. */
export function cornersBeside(layout: Layout, opening: Opening, side: Side): [startMm: number, endMm: number] {
  const frame = layout.frames.get(opening.wallId);
  if (!frame) return [0, 0];
  const middleMm = opening.offsetMm + opening.widthMm / 2;
  const stretch = facesOnSide(layout, opening.wallId, side)
    .map((face) => [mmAlong(frame, face.from), mmAlong(frame, face.to)].sort((a, b) => a - b))
    .find(([startMm, endMm]) => startMm <= middleMm && middleMm <= endMm) ?? [0, frame.lengthMm];
  return [Math.round(stretch[0]), Math.round(stretch[1])];
}

/** Everything along a wall that an opening may come up against. */
function obstaclesMm(floor: Floor, frame: WallFrame, opening: Opening): number[] {
  return [
    ...facesOfWall(layoutOf(floor), opening.wallId).flatMap((face) => [
      mmAlong(frame, face.from),
      mmAlong(frame, face.to),
    ]),
    ...floor.openings
      .filter((other) => other.wallId === opening.wallId && other.id !== opening.id)
      .flatMap((other) => [other.offsetMm, other.offsetMm + other.widthMm]),
  ];
}

/** The opening at the nearest place along its wall where it is allowed, no further than `reachMm` from where it is. */
export function slidToFit(floor: Floor, opening: Opening, units: Units, reachMm = Infinity): Outcome<Opening> {
  const frame = layoutOf(floor).frames.get(opening.wallId);
  if (!frame) return NO_WALL;
  const lastMm = Math.floor(frame.lengthMm) - OPENING_CLEARANCE_MM - opening.widthMm;
  const withinWall = (mm: number): number => clamp(mm, OPENING_CLEARANCE_MM, lastMm);
  const wantedMm = withinWall(Math.round(opening.offsetMm));
  const fitting = obstaclesMm(floor, frame, opening)
    .flatMap((mm) => [Math.ceil(mm), Math.floor(mm) - opening.widthMm])
    .map(withinWall)
    .concat(wantedMm)
    .filter((mm) => Math.abs(mm - wantedMm) <= reachMm)
    .sort((a, b) => Math.abs(a - wantedMm) - Math.abs(b - wantedMm))
    .map((offsetMm) => ({ ...opening, offsetMm }))
    .find((candidate) => !openingRefusal(floor, candidate, units));
  return fitting ?? openingRefusal(floor, { ...opening, offsetMm: wantedMm }, units) ?? opening;
}

export type OpeningHeights = Pick<Opening, 'heightMm' | 'sillMm'>;

/** A low ceiling cuts them short, unless too little would be left. */
function usualHeights(type: OpeningType, ceilingMm: number): OpeningHeights {
  const { heightMm, sillMm } = DEFAULT_OPENING_SIZES[type];
  const leastMm = type === 'window' ? NARROWEST_NEW_MM : LOWEST_DOOR_MM;
  return { sillMm, heightMm: ceilingMm - sillMm < leastMm ? heightMm : Math.min(heightMm, ceilingMm - sillMm) };
}

export interface OpeningPlace {
  readonly wallId: string;
  readonly middleMm: number;
  readonly swing: Side;
}

/** Out from its middle, each edge goes to the next corner or opening, or by bisection as near to it as is allowed. */
function widened(floor: Floor, frame: WallFrame, opening: Opening, mostMm: number, units: Units): Opening {
  const middleMm = Math.round(opening.offsetMm + opening.widthMm / 2);
  const stopsMm = obstaclesMm(floor, frame, opening).map(Math.round);
  const seed = { ...opening, offsetMm: middleMm - OPENING_SIZE_MM.min / 2, widthMm: OPENING_SIZE_MM.min };
  return [-1, 1].reduce((start, way) => {
    const edgeMm = start.offsetMm + (way > 0 ? start.widthMm : 0);
    const grown = (byMm: number): Opening => ({
      ...start,
      offsetMm: start.offsetMm - (way > 0 ? 0 : byMm),
      widthMm: start.widthMm + byMm,
    });
    const freeMm = stopsMm.map((mm) => (mm - edgeMm) * way).filter((mm) => mm >= 0);
    let [fitsMm, failsMm] = [0, Math.min(mostMm - start.widthMm, ...freeMm) + 1];
    while (failsMm - fitsMm > 1) {
      const byMm = (fitsMm + failsMm) >> 1;
      if (openingRefusal(floor, grown(byMm), units)) failsMm = byMm;
      else fitsMm = byMm;
    }
    return grown(fitsMm);
  }, seed);
}

/** An opening about a point on a wall, of the usual size or else the widest that fits. A door is hung on the side of the nearer corner. */
export function newOpening(
  floor: Floor,
  type: OpeningType,
  place: OpeningPlace,
  setting: OpeningContext,
): Outcome<Opening> {
  const { wallId, middleMm, swing } = place;
  const layout = layoutOf(floor);
  const frame = layout.frames.get(wallId);
  if (!frame) return NO_WALL;
  const { widthMm: usualMm } = DEFAULT_OPENING_SIZES[type];
  const centred = { id: newId(), wallId, type, offsetMm: middleMm - usualMm / 2, ...DEFAULT_OPENING_SIZES[type] };
  const spot = { ...centred, ...usualHeights(type, ceilingOver(floor, centred, setting)) };
  const [startMm, endMm] = cornersBeside(layout, spot, swing);
  const hinge = middleMm - startMm <= endMm - middleMm ? 'start' : 'end';
  const sized = (widthMm: number, atMm = middleMm): Outcome<Opening> =>
    slidToFit(floor, { ...spot, widthMm, offsetMm: atMm - widthMm / 2, hinge, swing }, setting.units, widthMm / 2);
  const usual = sized(usualMm);
  if (!isRefusal(usual)) return usual;
  const atTap = sized(NARROWEST_NEW_MM);
  // The wall round a slanted corner reaches further than its face does, so a tap near one moves toward the middle.
  const narrowest = isRefusal(atTap)
    ? sized(NARROWEST_NEW_MM, clamp((startMm + endMm) / 2, middleMm - usualMm / 2, middleMm + usualMm / 2))
    : atTap;
  return isRefusal(narrowest) ? narrowest : widened(floor, frame, narrowest, usualMm, setting.units);
}

/** Keeps the distance to the corner at `keep`, or the nearer one, where it can, and otherwise shifts by no more than it has grown. */
export function setOpeningWidth(
  floor: Floor,
  opening: Opening,
  widthMm: number,
  side: Side,
  setting: OpeningContext,
  keep?: WallEnd,
): Outcome<Floor> {
  const [startMm, endMm] = cornersBeside(layoutOf(floor), opening, side);
  const growthMm = widthMm - opening.widthMm;
  const keepsStart = keep ? keep === 'start' : opening.offsetMm - startMm <= endMm - opening.offsetMm - opening.widthMm;
  const resized = { ...opening, widthMm, offsetMm: opening.offsetMm - (keepsStart ? 0 : growthMm) };
  const fitted = slidToFit(floor, resized, setting.units, Math.max(0, growthMm));
  return isRefusal(fitted) ? fitted : putOpening(floor, fitted, setting);
}

/** To or from a window the head stays and the sill moves, unless `former` gives the heights that it last had as one. */
export function setOpeningType(
  floor: Floor,
  opening: Opening,
  type: OpeningType,
  setting: OpeningContext,
  former?: OpeningHeights,
): Outcome<Floor> {
  if ((type === 'window') === (opening.type === 'window')) return putOpening(floor, { ...opening, type }, setting);
  const usual = usualHeights(type, ceilingOver(floor, opening, setting));
  const heights = headMm(opening) < LOWEST_DOOR_MM ? usual : { ...usual, heightMm: headMm(opening) - usual.sillMm };
  return putOpening(floor, { ...opening, type, ...(former ?? heights) }, setting);
}

const USUAL_DOOR_WIDTHS_MM: Partial<Record<DoorKind, number>> = { double: 1_400, garage: 2_400 };

/** A door that still has the width that it was put in with takes the usual one of its kind, if that fits. */
export function setDoorKind(floor: Floor, door: Opening, doorKind: DoorKind, setting: OpeningContext): Outcome<Floor> {
  const changed = { ...door, doorKind };
  const widthMm = door.widthMm === DEFAULT_OPENING_SIZES.door.widthMm && USUAL_DOOR_WIDTHS_MM[doorKind];
  const wider = widthMm && setOpeningWidth(floor, changed, widthMm, door.swing ?? 'right', setting);
  return wider && !isRefusal(wider) ? wider : putOpening(floor, changed, setting);
}
