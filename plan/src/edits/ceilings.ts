import { cross, dot, faceLineMm, mmLeftOf, pointOnWall, sharedMm, stretchOf, type WallFrame } from '../geometry';
import { cutsOf, labelPoint, layoutOf, PARALLEL_SINE, type Space, updateRoom } from '../layout';
import {
  CEILING_HEIGHT_MM,
  type Design,
  type Floor,
  isRefusal,
  isWithin,
  newId,
  type Outcome,
  type Range,
  type Refusal,
  refuse,
  type Side,
  SLAB_MM,
  type Slope,
  SLOPE_REACH_MM,
  type Units,
  WALL_LENGTH_MM,
} from '../model';
import { ceilingOverOpening, fullHeightOf, spacesUnder, type Storey, storeyAlone, storeysOf } from '../storeys';
import { formatLength } from '../units';
import { withPart } from './parts';
import { climbOf, riseRefusal } from './stairs';

const USUAL_KNEE_WALL_MM = 1_000;

function rangeRefusal(mm: number, range: Range, what: string, units: Units): Refusal | undefined {
  const [min, max] = [range.min, range.max].map((limit) => formatLength(limit, units));
  return isWithin(mm, range) ? undefined : refuse(`${what} must be between ${min} and ${max}.`);
}

/** The ceiling that a slope rises to: the lowest among the rooms that it is in. */
const heightOverSlope = (storey: Storey, slope: Pick<Slope, 'wallId' | 'side'>): number =>
  Math.min(storey.ceilingMm, ...spacesUnder(storey, slope).map((space) => fullHeightOf(storey, space)));

/** What stands against a change of heights on one floor. What was at fault before does not, unless it gets worse. */
function heightsRefusal(before: Storey, after: Storey, units: Units): Refusal | undefined {
  const show = (mm: number): string => formatLength(mm, units);
  const cutsBefore = new Map(cutsOf(before.layout).map((cut) => [cut.opening, cut]));
  for (const cut of cutsOf(after.layout)) {
    const { type, sillMm, heightMm } = cut.opening;
    const ceilingMm = ceilingOverOpening(after, cut);
    if (ceilingMm < sillMm + heightMm && ceilingMm < ceilingOverOpening(before, cutsBefore.get(cut.opening) ?? cut)) {
      return refuse(
        `A ${type} reaches ${show(sillMm + heightMm)}, above that ceiling, which would be ${show(ceilingMm)} there. ` +
          `Lower the ${type} first.`,
      );
    }
  }
  for (const slope of after.floor.slopes ?? []) {
    const ceilingMm = heightOverSlope(after, slope);
    const isAsBefore = before.floor.slopes?.includes(slope) && ceilingMm >= heightOverSlope(before, slope);
    if (slope.lowMm >= ceilingMm && !isAsBefore) {
      return refuse(`A knee wall of ${show(slope.lowMm)} leaves no slope up to a ceiling of ${show(ceilingMm)}.`);
    }
  }
  const steeper = climbOf(after) > climbOf(before) ? (after.floor.stairs ?? []) : [];
  return steeper.map((stair) => riseRefusal(stair, climbOf(after), units)).find(isRefusal);
}

function checkedDesign(before: Design, after: Design, units: Units): Outcome<Design> {
  const storeys = storeysOf(before);
  const refusals = storeysOf(after).map((storey, i) =>
    storey === storeys[i] ? undefined : heightsRefusal(storeys[i], storey, units),
  );
  return refusals.find(isRefusal) ?? after;
}

const checkedFloor = (storey: Storey, floor: Floor, units: Units): Outcome<Floor> =>
  heightsRefusal(storey, storeyAlone(floor, storey.ceilingMm), units) ?? floor;

/** For every floor that has no height of its own. */
export const setCeilingHeight = (design: Design, ceilingHeightMm: number, units: Units): Outcome<Design> =>
  checkedDesign(design, { ...design, ceilingHeightMm }, units);

/** A floor that is given the design's ceiling height follows the design's from then on. */
export function setFloorHeights(
  design: Design,
  floorId: string,
  { ceilingMm, slabMm }: Pick<Storey, 'ceilingMm' | 'slabMm'>,
  units: Units,
): Outcome<Design> {
  const was = storeysOf(design).find(({ floor }) => floor.id === floorId);
  if (!was || (was.ceilingMm === ceilingMm && was.slabMm === slabMm)) return design;
  const ceilingHeightMm = ceilingMm === design.ceilingHeightMm ? undefined : ceilingMm;
  return (
    rangeRefusal(ceilingMm, CEILING_HEIGHT_MM, 'The height of a ceiling', units) ??
    rangeRefusal(slabMm, SLAB_MM, 'The thickness of a floor', units) ??
    checkedDesign(
      design,
      { ...design, floors: withPart(design.floors, { ...was.floor, ceilingHeightMm, slabMm }) },
      units,
    )
  );
}

export function setRoomCeiling(storey: Storey, space: Space, heightMm: number, units: Units): Outcome<Floor> {
  if (heightMm > storey.ceilingMm) {
    const most = formatLength(storey.ceilingMm, units);
    return refuse(`A room can be no higher than its floor's ceiling, ${most}. Raise that first, under Floors.`);
  }
  const ceilingHeightMm = heightMm === storey.ceilingMm ? undefined : heightMm;
  const floor =
    rangeRefusal(heightMm, { ...CEILING_HEIGHT_MM, max: storey.ceilingMm }, 'The height of this ceiling', units) ??
    updateRoom(storey.floor, labelPoint(space), { ceilingHeightMm });
  return isRefusal(floor) ? floor : checkedFloor(storey, floor, units);
}

export const slopeOn = ({ slopes }: Floor, wallId: string, side: Side): Slope | undefined =>
  slopes?.find((slope) => slope.wallId === wallId && slope.side === side);

/** Like the floor's last slope, as the two sides of a roof are alike. The first rises at 45° from a low knee wall. */
export function newSlope(storey: Storey, wallId: string, side: Side): Slope {
  const lowMm = USUAL_KNEE_WALL_MM;
  const usual = { lowMm, reachMm: heightOverSlope(storey, { wallId, side }) - lowMm };
  return { ...(storey.floor.slopes?.at(-1) ?? usual), id: newId(), wallId, side };
}

/** Adds a slope or changes one. */
export const putSlope = (storey: Storey, slope: Slope, units: Units): Outcome<Floor> =>
  rangeRefusal(slope.reachMm, SLOPE_REACH_MM, 'The reach of a slope', units) ??
  checkedFloor(storey, { ...storey.floor, slopes: withPart(storey.floor.slopes ?? [], slope) }, units);

export const removeSlope = (floor: Floor, id: string): Floor => ({
  ...floor,
  slopes: floor.slopes?.filter((slope) => slope.id !== id),
});

/** Whether a wall now stands along a stretch of where another stood. */
function takesOver(old: WallFrame, frame: WallFrame): boolean {
  const middle = pointOnWall(frame, frame.lengthMm / 2, faceLineMm(frame, 'left', -frame.wall.thicknessMm / 2));
  return (
    Math.abs(cross(old.along, frame.along)) <= PARALLEL_SINE &&
    Math.abs(mmLeftOf(old, middle)) <= old.wall.thicknessMm &&
    sharedMm(stretchOf(old, frame), { fromMm: 0, toMm: old.lengthMm }) >= WALL_LENGTH_MM.min
  );
}

/** After an edit of the walls: a slope goes with a wall that is deleted, and passes to those that one is split or joined into. */
export function withSlopesCarried(before: Floor, after: Floor): Floor {
  if (!after.slopes?.length || after.walls === before.walls) return after;
  const [old, layout] = [layoutOf(before).frames, layoutOf(after)];
  const slopes = after.slopes.filter(({ wallId }) => layout.frames.has(wallId));
  for (const slope of after.slopes) {
    const host = old.get(slope.wallId);
    const isGone = !layout.frames.has(slope.wallId);
    for (const [wallId, frame] of layout.frames) {
      if (!host || (old.has(wallId) && !isGone) || !takesOver(host, frame)) continue;
      const side = (slope.side === 'left') === dot(host.along, frame.along) > 0 ? 'left' : 'right';
      if (!slopeOn({ ...after, slopes }, wallId, side)) slopes.push({ ...slope, id: newId(), wallId, side });
    }
  }
  const isSame = slopes.length === after.slopes.length && slopes.every((slope, i) => slope === after.slopes?.[i]);
  return isSame ? after : { ...after, slopes };
}
