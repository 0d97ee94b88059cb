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
  directionTo,
  distance,
  distanceToRing,
  edgesOf,
  headingDeg,
  leftOf,
  minus,
  nearest,
  openingOutline,
  ringContains,
  rounded,
  type Segment,
  overlap,
} from '../geometry';
import { cutsOf, labelPoint, roomOf, type Space, spaceAt } from '../layout';
import { type Point, type Side, SIDES, type Stair } from '../model';
import { footprintOf, staircaseOf, type Storey } from '../storeys';
import { clashOf } from './clashes';
import { footholdAt, isUnderWall } from './stairFaults';
import { blockOf, stairIn, stairReshapedInPlace } from './stairPlacing';

const ROOMS_SEARCHED = 6;
/** How far the top of a new stair may stand from the corner that it climbs toward. */
const SETBACKS_MM = [0, 900, 1800, 2250, 2700];
/** A stair keeps this far from a door. */
const DOOR_APPROACH_MM = 450;
/** More than any distance within a room, so that a place that is in nothing's way always wins. */
const IN_THE_WAY_MM = 1e6;

const withHand = (stair: Stair, hand: Side): Stair =>
  withSpec(stair, restyled(specOf(stair), { hand }), 'metric') as Stair;

/** A straight stair that is given a turn takes the hand that moves its foot least: away from the wall beside it. */
export function stairTurningIntoRoom(storey: Storey, was: Stair, stair: Stair): Stair {
  const places = SIDES.map((hand) => stairReshapedInPlace(storey, was, withHand(stair, hand)));
  return nearest(places, (place) => distance(place, was)) ?? places[0];
}

/** Flush along a face, climbing either way, and turning into the room. */
function placesAlong(stair: Stair, { from, to }: Segment): Stair[] {
  const intoRoom = leftOf(directionTo(from, to));
  const block = blockOf(stair);
  if (distance(from, to) < block.depthMm) return [];
  return SIDES.flatMap((hand) => {
    const [bottom, top] = hand === 'left' ? [from, to] : [to, from];
    const handed = withHand(stair, hand);
    const { rotationDeg } = turnedTo(block, headingDeg(minus(top, bottom)) + 90);
    return SETBACKS_MM.map((mm) => {
      const foot = advance(advance(top, directionTo(top, bottom), block.depthMm + mm), intoRoom, stair.widthMm / 2);
      return { ...handed, ...rounded(foot), rotationDeg };
    });
  });
}

/** Over each stair of the floor below, and just like it if it is of the same shape. */
function placesOverWells(storey: Storey, stair: Stair): Stair[] {
  return storey.wells.map(({ staircase: { stair: below } }) => {
    const { shape, hand } = styleOf(specOf(below));
    const isAlike = shape === styleOf(specOf(stair)).shape && !riseRefusal(below, climbOf(storey), 'metric');
    return { ...below, id: stair.id, pieces: (isAlike ? below : withHand(stair, hand)).pieces };
  });
}

/** Whether it is clear of the walls and the other stairs, with floor to step on at both ends. */
function hasRoom({ layout, staircases }: Storey, stair: Stair): boolean {
  const { entry, exit, pieceOutlines } = staircaseOf(stair, 0);
  const footholds = [exit, { from: entry.to, to: entry.from }].flatMap(footholdAt);
  const block = blockOf(stair);
  const room = spaceAt(layout, block);
  const others = staircases.flatMap((other) => other.pieceOutlines);
  return (
    room !== undefined &&
    footholds.every((corner) => spaceAt(layout, corner) === room) &&
    clashOf(layout, block) !== 'wall' &&
    !pieceOutlines.some((piece) => others.some((other) => overlap(piece, other)))
  );
}

/** A new stair: over the one below if it fits there, or else along a wall of the hall or of a room near a point. */
export function stairInFreeSpot(storey: Storey, shape: StairShape, near: Point, above?: Storey): Stair {
  const { layout } = storey;
  const stair = newStair(shape, climbOf(storey), near);
  const stacked = placesOverWells(storey, stair).find((place) => hasRoom(storey, place));
  if (stacked) return stacked;

  const doors = cutsOf(layout).filter(({ opening }) => opening.type !== 'window');
  const approaches = doors.map(({ frame, opening }) => openingOutline(frame, opening, DOOR_APPROACH_MM));
  const frontDoors = approaches.filter((approach) =>
    approach.some((corner) => !layout.outsides.some((ring) => ringContains(ring, corner))),
  );
  // Its foot is best near the front door.
  const costMm = (place: Stair): number => {
    const blocksDoor = footprintOf(place).some((piece) => approaches.some((approach) => overlap(piece, approach)));
    const doorMm = Math.min(IN_THE_WAY_MM / 2, ...frontDoors.map((door) => distanceToRing(place, door)));
    const isBlocked = blocksDoor || (above && isUnderWall(staircaseOf(place, 0), above));
    return doorMm + (isBlocked ? 2 * IN_THE_WAY_MM : 0) + (clashOf(layout, blockOf(place)) ? IN_THE_WAY_MM : 0);
  };
  const awayMm = (room: Space): number =>
    /hall|landing|stair/i.test(roomOf(layout, room)?.name ?? '') ? -1 : distanceToRing(near, room.outline);
  const rooms = [...layout.spaces].sort((a, b) => awayMm(a) - awayMm(b)).slice(0, ROOMS_SEARCHED);
  for (const { outline } of rooms) {
    const places = edgesOf(outline).flatMap((face) => placesAlong(stair, face));
    const best = nearest(
      places.filter((place) => hasRoom(storey, place)),
      costMm,
    );
    if (best) return best;
  }
  return stairIn(stair, { ...blockOf(stair), ...(rooms.length > 0 ? labelPoint(rooms[0]) : near) });
}
