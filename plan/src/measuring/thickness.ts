// A new thickness changes no room's size: an outside wall grows outward, and any other moves the rooms beyond it.
import { bodyOutline, boxAround, dot, faceLineMm, mmLeftOf, pointOnWall, times, type WallFrame } from '../geometry';
import {
  facesAlong,
  facesOnSide,
  intersect,
  JOIN_MM,
  type Layout,
  layoutOf,
  otherSide,
  reversed,
  ringsOf,
  ROUNDING_MM,
  sidesIndoors,
  type Space,
  spaceAfter,
  spacesNear,
} from '../layout';
import {
  type Floor,
  isRefusal,
  type Measurement,
  newId,
  type Outcome,
  refuse,
  type Side,
  type Units,
  type WallBody,
} from '../model';
import type { Preset } from './lines';
import { NO_SUCH_WALL, openingRefusal, thicknessRefusal } from './rules';
import { inTurn, type Solution, unsolved } from './solution';
import { solve } from './solve';
import { splitByMarks } from './split';
import { layoutAfterSplit } from './stored';
import { lostRoomRefusal, noRoomFor, roomCalled, wallsSkippedMessage } from './wording';

/** Whether the wall has rooms on one side only. */
export const isOutsideWall = (layout: Layout, frame: WallFrame): boolean =>
  Boolean(frame.wall.body) && sidesIndoors(layout, frame).length === 1;

function growing({ wall }: WallFrame, thicknessMm: number, keep: Side | 'centre'): Preset {
  const growthMm = thicknessMm - wall.thicknessMm;
  return { growthMm, shiftMm: { left: -growthMm / 2, centre: 0, right: growthMm / 2 }[keep] };
}

function withThicknesses({ measurements = [] }: Floor, frames: readonly WallFrame[], mm: number): Measurement[] {
  const ids = new Set(frames.map(({ wall }) => wall.id));
  return [
    ...measurements.filter((each) => each.kind !== 'thickness' || !ids.has(each.wallId)),
    ...[...ids].map((wallId): Measurement => ({ id: newId(), kind: 'thickness', wallId, mm })),
  ];
}

function growOutward(layout: Layout, frames: readonly WallFrame[], mm: number, units: Units): Outcome<Solution> {
  const presets = new Map(frames.map((frame) => [frame, growing(frame, mm, sidesIndoors(layout, frame)[0])]));
  const measurements = withThicknesses(layout.floor, frames, mm);
  const solution = solve({ layout, measurements, fresh: [], presets, keepsSize: () => true }, units);
  if (isRefusal(solution)) return solution;
  const after = layoutOf(solution.floor);
  const shrunk = layout.spaces.find(
    (space) => (spaceAfter(layout, after, space)?.areaMm2 ?? 0) < space.areaMm2 - 4 * Math.sqrt(space.areaMm2),
  );
  return shrunk ? refuse(`A wall that thick would come through into ${roomCalled(layout, shrunk, units)}.`) : solution;
}

/** The other walls that show on the same faces of rooms as one side of this wall. */
function flushWith(layout: Layout, frame: WallFrame, side: Side): Set<WallFrame> {
  const shown = facesOnSide(layout, frame.wall.id, side).flatMap(({ space, walls }) => (space ? walls : []));
  return new Set(shown.flatMap(({ wallId }) => layout.frames.get(wallId) ?? []).filter((other) => other !== frame));
}

/** The rooms beyond move away, so a wall that carries on their face goes with them, or thickens too if it must. */
function growBetweenRooms(layout: Layout, frame: WallFrame, mm: number, keep: Side, units: Units): Outcome<Solution> {
  const own = growing(frame, mm, keep);
  const presets = new Map([[frame, own]]);
  const kept = flushWith(layout, frame, keep);
  for (const other of flushWith(layout, frame, otherSide(keep))) {
    const shiftMm = Math.sign(dot(other.left, frame.left)) * own.shiftMm;
    presets.set(other, kept.has(other) ? { growthMm: own.growthMm, shiftMm } : { growthMm: 0, shiftMm: 2 * shiftMm });
  }
  const thickened = [...presets].flatMap(([other, { growthMm }]) =>
    other.wall.thicknessMm + growthMm === mm && (growthMm || other === frame) ? other : [],
  );
  const changedIds = new Set([...presets].flatMap(([{ wall }, { growthMm }]) => (growthMm ? wall.id : [])));
  const measurements = withThicknesses(layout.floor, thickened, mm).filter(
    (each) => each.kind !== 'thickness' || each.mm === mm || !changedIds.has(each.wallId),
  );
  const keepsSize = ({ outline }: Space): boolean =>
    outline.every((corner) => mmLeftOf(frame, corner) >= frame.leftMm - JOIN_MM) ||
    outline.every((corner) => mmLeftOf(frame, corner) <= JOIN_MM - frame.rightMm);
  const focus = {
    at: pointOnWall(frame, frame.lengthMm / 2, faceLineMm(frame, otherSide(keep), JOIN_MM)),
    inward: times(frame.left, keep === 'left' ? 1 : -1),
  };
  return solve({ layout, measurements, fresh: [], presets, keepsSize, focus }, units);
}

export function setThickness(
  floor: Floor,
  { wallId, mm, keep }: { readonly wallId: string; readonly mm: number; readonly keep: Side },
  units: Units,
): Outcome<Solution> {
  const layout = layoutOf(floor);
  const frame = layout.frames.get(wallId);
  if (!frame) return NO_SUCH_WALL;
  const refusal = thicknessRefusal(mm, units);
  if (refusal) return refusal;
  if (isOutsideWall(layout, frame)) return growOutward(layout, [frame], mm, units);
  if (frame.wall.body && sidesIndoors(layout, frame).length > 0)
    return growBetweenRooms(layout, frame, mm, keep, units);
  // A wall that bounds no room keeps its line.
  const line = frame.leftMm === frame.rightMm ? 'centre' : frame.leftMm === 0 ? 'left' : 'right';
  const presets = new Map([[frame, growing(frame, mm, line)]]);
  return solve({ layout, measurements: withThicknesses(floor, [frame], mm), fresh: [], presets }, units);
}

/** Whether an outside wall can be this thick without reaching a room that stands close behind it. */
function hasSpaceBehind(layout: Layout, frame: WallFrame, thicknessMm: number): boolean {
  const outside = otherSide(sidesIndoors(layout, frame)[0]);
  const growthMm = thicknessMm - frame.wall.thicknessMm;
  const reach = {
    ...frame,
    [outside === 'left' ? 'leftMm' : 'rightMm']: Math.abs(faceLineMm(frame, outside)) + growthMm,
  };
  const body = bodyOutline(reach, JOIN_MM, frame.lengthMm - JOIN_MM, -2 * ROUNDING_MM);
  return spacesNear(layout)(boxAround(body)).every(
    (space) => intersect([body], ringsOf(space).map(reversed)).length === 0,
  );
}

/** Tries them all at once, and if that spoils a room, each half in turn. */
function growThoseThatCan(floor: Floor, wallIds: readonly string[], mm: number, units: Units): Solution {
  const layout = layoutOf(floor);
  const frames = wallIds.flatMap((id) => layout.frames.get(id) ?? []).filter((frame) => isOutsideWall(layout, frame));
  const all = growOutward(layout, frames, mm, units);
  if (!isRefusal(all) && all.gaveWay.length === 0) return all;
  if (wallIds.length <= 1) return unsolved(floor);
  const half = wallIds.length >> 1;
  const first = growThoseThatCan(floor, wallIds.slice(0, half), mm, units);
  return inTurn(first, growThoseThatCan(first.floor, wallIds.slice(half), mm, units));
}

/**
 * Sets every outside wall at once, but for any that would then spoil a room, which are named. A wall that is
 * outside for only part of its length is split there.
 */
export function setOutsideThickness(floor: Floor, mm: number, units: Units): Outcome<Solution> {
  const refusal = thicknessRefusal(mm, units);
  if (refusal) return refusal;
  const whole = layoutOf(floor);
  const shared = [...whole.frames.values()].filter(
    (frame) => frame.wall.body && frame.wall.thicknessMm !== mm && sidesIndoors(whole, frame).length === 2,
  );
  const split = splitByMarks(whole, shared, (frame) => {
    const faces = facesAlong(whole, frame);
    const outdoors = faces.filter(({ face }) => !face.space);
    return faces
      .filter((shown) => outdoors.some(({ side }) => side === shown.side))
      .map((shown) => ({ ...shown, isMarked: outdoors.includes(shown) }));
  });
  const layout = layoutAfterSplit(whole, split) ?? whole;
  const outside = [...layout.frames.values()].filter((frame) => isOutsideWall(layout, frame));
  const ids = outside.filter((frame) => hasSpaceBehind(layout, frame, mm)).map(({ wall }) => wall.id);
  const solution = growThoseThatCan(layout.floor, ids, mm, units);
  const after = layoutOf(solution.floor);
  const skipped = outside
    .flatMap(({ wall }) => after.frames.get(wall.id) ?? [])
    .filter(({ wall }) => wall.thicknessMm !== mm);
  return skipped.length > 0 ? { ...solution, leftUndone: wallsSkippedMessage(after, skipped, mm, units) } : solution;
}

/** Puts the thickness on another side of the line. The rooms beside it change, unless they are measured: then they move. */
export function setWallBody(floor: Floor, wallId: string, body: WallBody, units: Units): Outcome<Solution> {
  const frame = layoutOf(floor).frames.get(wallId);
  if (!frame) return NO_SUCH_WALL;
  const walls = layoutOf(floor).floor.walls.map((wall) => (wall.id === wallId ? { ...wall, body } : wall));
  const layout = layoutOf({ ...floor, walls });
  if (layout.spaces.length < layoutOf(floor).spaces.length) return lostRoomRefusal(layout, undefined, units);
  const presets = new Map([[layout.frames.get(wallId) ?? frame, { growthMm: 0, shiftMm: 0 }]]);
  const solution = solve({ layout, measurements: floor.measurements ?? [], fresh: [], presets }, units);
  if (isRefusal(solution)) return solution;
  const buried = floor.openings.find(
    (old, i) => openingRefusal(solution.floor, solution.floor.openings[i], units) && !openingRefusal(floor, old, units),
  );
  return buried ? noRoomFor(layoutOf(floor), buried, units) : solution;
}
