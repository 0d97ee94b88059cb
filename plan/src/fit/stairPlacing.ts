import {
  climbOf,
  newStair,
  restyled,
  riseRefusal,
  specOf,
  type StairShape,
  styleOf,
  turnedTo,
  withSpec,
} from '../edits';
import {
  advance,
  boxAround,
  centreOfBox,
  type Dimension,
  directionAt,
  directionTo,
  distance,
  distanceToRing,
  edgesOf,
  headingDeg,
  leftOf,
  minus,
  plus,
  rounded,
  type Segment,
} from '../geometry';
import { labelPoint, type Layout, layoutOf, roomOf, type Space, spaceAt } from '../layout';
import { type PlacedItem, type Point, SIDES, type Stair } from '../model';
import { footprintOf, staircaseOf, type Storey } from '../storeys';
import { clashOf } from './clashes';
import { snappedFlush } from './flush';
import { gapsOf, resizedInPlace, turnedInPlace } from './gaps';
import { footholdAt } from './stairFaults';

const ROOMS_SEARCHED = 6;
/** How far the top of a new stair may stand from the corner that it climbs toward. */
const SETBACKS_MM = [0, 900, 1800];

/** From a stair's own position to the middle of the box round it, and the box's size. */
function extentOf(stair: Stair): { offset: Point; widthMm: number; depthMm: number } {
  const box = boxAround(footprintOf({ ...stair, x: 0, y: 0, rotationDeg: 0 }).flat());
  const { x, y } = centreOfBox(box);
  const offset = advance(
    advance({ x: 0, y: 0 }, directionAt(stair.rotationDeg), x),
    directionAt(stair.rotationDeg + 90),
    y,
  );
  return { offset, widthMm: box.maxX - box.minX, depthMm: box.maxY - box.minY };
}

/** A stair is moved, turned and resized as the block that it would fit in, by the rules for furniture. */
export function blockOf(stair: Stair): PlacedItem {
  const { offset, ...size } = extentOf(stair);
  return {
    id: stair.id,
    catalogId: 'block',
    ...plus(stair, offset),
    rotationDeg: stair.rotationDeg,
    ...size,
    heightMm: 2_000,
  };
}

/** The stair, put where its block has gone. */
export function stairIn(stair: Stair, block: PlacedItem): Stair {
  const turned = { ...stair, rotationDeg: block.rotationDeg };
  return { ...turned, ...rounded(minus(block, extentOf(turned).offset)) };
}

/** Only walls and other stairs count, as furniture can stand under a stair or in its turn. */
const surroundingsOf = ({ floor }: Storey, { id }: Stair): Layout =>
  layoutOf({ ...floor, items: [], stairs: floor.stairs?.filter((other) => other.id !== id) });

export const stairGapsOf = (storey: Storey, stair: Stair): Dimension[] =>
  gapsOf(surroundingsOf(storey, stair), blockOf(stair));

/** Over the stair below if it is near that, and otherwise flush against the walls that it is near. */
export function stairSnapped(storey: Storey, stair: Stair, radiusMm: number): Stair {
  const below = storey.wells
    .map(({ staircase }) => staircase.stair)
    .find((other) => other.rotationDeg === stair.rotationDeg && distance(other, stair) <= radiusMm);
  if (below) return { ...stair, x: below.x, y: below.y };
  const block = blockOf(stair);
  const snapped = snappedFlush(surroundingsOf(storey, stair), block, radiusMm);
  return snapped === block ? stair : stairIn(stair, snapped);
}

/** A stair of a new shape or size that still stands against what it stood against. */
export function stairReshapedInPlace(storey: Storey, was: Stair, stair: Stair): Stair {
  const { widthMm, depthMm } = extentOf(stair);
  return stairIn(stair, resizedInPlace(surroundingsOf(storey, was), blockOf(was), { widthMm, depthMm }));
}

export const stairTurnedInPlace = (storey: Storey, stair: Stair, degrees: number): Stair =>
  stairIn(stair, turnedInPlace(surroundingsOf(storey, stair), blockOf(stair), degrees));

/** Flush along a face, climbing either way, and turning into the room. */
function placesAlong(stair: Stair, { from, to }: Segment): Stair[] {
  const intoRoom = leftOf(directionTo(from, to));
  const { depthMm } = extentOf(stair);
  if (distance(from, to) < depthMm) return [];
  return SIDES.flatMap((hand) => {
    const [bottom, top] = hand === 'left' ? [from, to] : [to, from];
    const handed = withSpec(stair, restyled(specOf(stair), { hand }), 'metric') as Stair;
    const { rotationDeg } = turnedTo(blockOf(stair), headingDeg(minus(top, bottom)) + 90);
    return SETBACKS_MM.map((mm) => {
      const foot = advance(advance(top, directionTo(top, bottom), depthMm + mm), intoRoom, stair.widthMm / 2);
      return { ...handed, ...rounded(foot), rotationDeg };
    });
  });
}

/** A new stair: over the one below if it fits there, or else along a wall of the hall or of a room near a point. */
export function stairInFreeSpot(storey: Storey, shape: StairShape, near: Point): Stair {
  const { layout, wells } = storey;
  const awayMm = (room: Space): number =>
    /hall|landing|stair/i.test(roomOf(layout, room)?.name ?? '') ? -1 : distanceToRing(near, room.outline);
  const rooms = [...layout.spaces].sort((a, b) => awayMm(a) - awayMm(b)).slice(0, ROOMS_SEARCHED);
  const stair = newStair(shape, climbOf(storey), near);

  const stacked = wells.map(({ staircase: { stair: below } }) => {
    const { hand } = styleOf(specOf(below));
    const { x, y, rotationDeg, widthMm } = below;
    const isAlike = styleOf(specOf(below)).shape === shape && !riseRefusal(below, climbOf(storey), 'metric');
    const { pieces } = isAlike ? below : (withSpec(stair, restyled(specOf(stair), { hand }), 'metric') as Stair);
    return { ...stair, x, y, rotationDeg, widthMm, pieces };
  });
  const hasRoom = (place: Stair): boolean => {
    const { entry, exit } = staircaseOf(place, 0);
    const footholds = [exit, { from: entry.to, to: entry.from }].flatMap(footholdAt);
    const room = spaceAt(layout, blockOf(place));
    const isInRoom = room !== undefined && footholds.every((corner) => spaceAt(layout, corner) === room);
    return isInRoom && !storey.staircases.some((other) => distance(other.stair, place) < place.widthMm);
  };
  const bare = surroundingsOf(storey, stair);
  for (const places of [
    stacked,
    ...rooms.map(({ outline }) => edgesOf(outline).flatMap((face) => placesAlong(stair, face))),
  ]) {
    const fitting = places.filter((place) => hasRoom(place) && clashOf(bare, blockOf(place)) !== 'wall');
    const best = fitting.find((place) => !clashOf(layout, blockOf(place))) ?? fitting.at(0);
    if (best) return best;
  }
  return stairIn(stair, { ...blockOf(stair), ...(rooms.length > 0 ? labelPoint(rooms[0]) : near) });
}
