import {
  advance,
  boxAround,
  directionTo,
  doorKindOf,
  faceLineMm,
  leftOf,
  midpoint,
  outlineOfBox,
  pointOnWall,
  type Ring,
  ringContains,
  type Segment,
} from '../geometry';
import { boundsOf, type Cut, cutsOf, type Layout, roomOf, type Space, spaceAt, subtract, unite } from '../layout';
import { type Point, SIDES } from '../model';
import { type Storey, stripBeside } from '../storeys';
import { groundStoreyOf } from '../walking';

/** Where the ways through a floor start. */
export interface Entrance {
  readonly kind: 'frontDoor' | 'stairs' | 'chosen';
  readonly point: Point;
  /** The front door's threshold on the outside face, with the outdoors to its left. */
  readonly threshold?: Segment;
}

const BESIDE_MM = 100;
const OFF_STAIR_MM = 400;
const PORCH_MM = 2_000;

/** The rooms to the left and right of an opening. The outdoors is undefined. */
export const roomsBeside = (layout: Layout, { frame, opening }: Cut): (Space | undefined)[] =>
  SIDES.map((side) =>
    spaceAt(layout, pointOnWall(frame, opening.offsetMm + opening.widthMm / 2, faceLineMm(frame, side, BESIDE_MM))),
  );

function thresholdOf(layout: Layout, cut: Cut): { threshold: Segment; rank: number }[] {
  const { frame, opening } = cut;
  const [left, right] = roomsBeside(layout, cut);
  const room = left ?? right;
  if (opening.type === 'window' || !room || (left && right)) return [];
  const ends = [0, opening.widthMm].map((mm) =>
    pointOnWall(frame, opening.offsetMm + mm, faceLineMm(frame, left ? 'right' : 'left')),
  );
  const [from, to] = left ? ends.reverse() : ends;
  const isHall = /hall|entr|porch|lobby|foyer|vestibule|corridor/i.test(roomOf(layout, room)?.name ?? '');
  const isPlain = doorKindOf(opening) === 'hinged';
  return [
    { threshold: { from, to }, rank: 4 * Number(opening.doorKind !== 'garage') + 2 * Number(isHall) + Number(isPlain) },
  ];
}

const beyond = ({ from, to }: Segment, mm: number): Point =>
  advance(midpoint(from, to), leftOf(directionTo(from, to)), mm);

/** Of the doors to the outdoors, one into a hall comes first, then a plain one, and a garage door last. */
function frontDoorOf({ layout }: Storey): Entrance | undefined {
  const doors = cutsOf(layout).flatMap((cut) => thresholdOf(layout, cut));
  const threshold = doors.sort((a, b) => b.rank - a.rank).at(0)?.threshold;
  return threshold && { kind: 'frontDoor', point: beyond(threshold, PORCH_MM / 2), threshold };
}

/** The front door, or on another floor the stair that leads to it from there. */
export function entranceOf(storeys: readonly Storey[], storey: Storey): Entrance | undefined {
  const ground = groundStoreyOf(storeys);
  const point =
    storey.elevationMm > ground.elevationMm
      ? storey.wells[0] && beyond(storey.wells[0].staircase.exit, OFF_STAIR_MM)
      : storey !== ground && storey.staircases[0] && beyond(storey.staircases[0].entry, -OFF_STAIR_MM);
  return point ? { kind: 'stairs', point } : frontDoorOf(storey);
}

function porchBefore({ from, to }: Segment, sizeMm: number): Ring {
  const along = directionTo(from, to);
  return stripBeside({ from: midpoint(from, to), along }, { fromMm: -sizeMm, toMm: sizeMm }, -1, sizeMm);
}

/**
 * The floor that is left among some solids, as clockwise rings with holes. It is indoors, with a porch before a front
 * door. Where the entrance is in no closed room, it is all that is drawn.
 */
export function freeFloorOf(layout: Layout, solids: readonly Ring[], entrance: Entrance, porchMm = PORCH_MM): Ring[] {
  if (entrance.threshold)
    return subtract(unite([...layout.outsides, porchBefore(entrance.threshold, porchMm)]), solids);
  if (layout.outsides.some((ring) => ringContains(ring, entrance.point))) return subtract(layout.outsides, solids);
  const { minX, minY, maxX, maxY } = boundsOf(layout) ?? boxAround([entrance.point]);
  const around = boxAround([{ x: minX, y: minY }, { x: maxX, y: maxY }, entrance.point], porchMm);
  return subtract([outlineOfBox(around)], solids);
}
