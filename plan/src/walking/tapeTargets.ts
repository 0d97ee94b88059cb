import { itemName, itemNoun, itemFootprint, liesUnderfoot } from '../catalogue';
import {
  boxAround,
  cross,
  directionTo,
  distance,
  dot,
  edgesOf,
  indexByBox,
  leftOf,
  ringContains,
  type Segment,
} from '../geometry';
import { type Cut, cutsOf, memoize } from '../layout';
import { OPENING_NAMES, type PlacedItem, type Point } from '../model';
import { ceilingHeightAt, type Storey, undersideOf } from '../storeys';
import { atHeight, DOWN, type Point3, UP } from './point3';

/** The sine of the slightest bend in a wall that counts as a corner. */
const LEAST_BEND = 0.1;

/** What an end of the tape is on. */
export interface TapedThing {
  readonly kind: 'wall' | 'floor' | 'ceiling' | 'opening' | 'item';
  readonly name: string;
  /** The name in the middle of a sentence. */
  readonly noun: string;
  readonly id?: string;
}

/** A flat side of a thing, to measure square from. */
export interface TapedSide {
  readonly normal: Point3;
  /** Where an upright side begins and ends on the plan, if that is known. */
  readonly extent?: Segment;
}

/** An upright or level edge that the tape hooks on, with the two sides that meet there. One may be out of sight. */
export interface TapeEdge {
  readonly from: Point3;
  readonly to: Point3;
  readonly thing: TapedThing;
  readonly sides: readonly TapedSide[];
}

export const WALL: TapedThing = { kind: 'wall', name: 'Wall', noun: 'wall' };
export const FLOOR: TapedThing = { kind: 'floor', name: 'Floor', noun: 'floor' };
export const CEILING: TapedThing = { kind: 'ceiling', name: 'Ceiling', noun: 'ceiling' };

export const thingOfItem = (item: PlacedItem): TapedThing => ({
  kind: 'item',
  name: itemName(item),
  noun: itemNoun(item),
  id: item.id,
});

const normalOf = ({ from, to }: Segment): Point3 => atHeight(leftOf(directionTo(from, to)), 0);
export const sideAlong = (extent: Segment): TapedSide => ({ normal: normalOf(extent), extent });

const upright = (at: Point, bottomMm: number, topMm: number): Pick<TapeEdge, 'from' | 'to'> => ({
  from: atHeight(at, bottomMm),
  to: atHeight(at, topMm),
});

const level = ({ from, to }: Segment, heightMm: number): Pick<TapeEdge, 'from' | 'to'> => ({
  from: atHeight(from, heightMm),
  to: atHeight(to, heightMm),
});

/** Whether a tap could catch anything that lies within a radius of a point of the plan. */
export type InReach = (middle: Point, radiusMm: number) => boolean;

const cutsNear = memoize((cuts: readonly Cut[]) => indexByBox(cuts, ({ outline }) => boxAround(outline)));

function wallCornersOf(storey: Storey, isInReach: InReach): TapeEdge[] {
  const { layout, elevationMm: floorMm } = storey;
  const edges: TapeEdge[] = [];
  for (const ring of layout.solids) {
    ring.forEach((corner, i) => {
      if (!isInReach(corner, 0)) return;
      const a = normalOf({ from: ring.at(i - 1)!, to: corner });
      const b = normalOf({ from: corner, to: ring[(i + 1) % ring.length] });
      if (Math.abs(cross(a, b)) <= LEAST_BEND && dot(a, b) > 0) return;
      if (cutsNear(cutsOf(layout))(boxAround([corner])).some(({ outline }) => ringContains(outline, corner))) return;
      const topMm = ceilingHeightAt(storey, { x: corner.x + a.x + b.x, y: corner.y + a.y + b.y });
      edges.push({ ...upright(corner, floorMm, floorMm + topMm), thing: WALL, sides: [{ normal: a }, { normal: b }] });
    });
  }
  return edges;
}

function openingEdgesOf({ elevationMm: floorMm, ceilingMm }: Storey, { opening, outline }: Cut): TapeEdge[] {
  const name = OPENING_NAMES[opening.type];
  const thing: TapedThing = { kind: 'opening', name, noun: name.toLowerCase(), id: opening.id };
  const sillMm = floorMm + opening.sillMm;
  const headMm = floorMm + Math.min(ceilingMm, opening.sillMm + opening.heightMm);
  return edgesOf(outline).flatMap((face, i) => {
    if (i % 2 === 1) return [];
    const wall = { normal: normalOf(face) };
    const inward = (from: Point, to: Point): TapedSide => ({ normal: atHeight(directionTo(from, to), 0) });
    return [
      { ...upright(face.from, sillMm, headMm), thing, sides: [inward(face.from, face.to), wall] },
      { ...upright(face.to, sillMm, headMm), thing, sides: [inward(face.to, face.from), wall] },
      { ...level(face, headMm), thing, sides: [{ normal: DOWN }, wall] },
      { ...level(face, sillMm), thing, sides: [{ normal: UP }, wall] },
    ];
  });
}

/** Only the corners. Where a model does not fill its size, as above a sofa's seat, a level edge would hang in the air. */
function itemEdgesOf(storey: Storey, item: PlacedItem): TapeEdge[] {
  const bottomMm = storey.elevationMm + undersideOf(storey, item);
  const sides = edgesOf(itemFootprint(item)).map(sideAlong);
  return sides.map((side, i) => ({
    ...upright(side.extent!.from, bottomMm, bottomMm + item.heightMm),
    thing: thingOfItem(item),
    sides: liesUnderfoot(item) ? [] : [sides.at(i - 1)!, side],
  }));
}

/** Heights are above the lowest floor. */
export const tapeEdgesOf = (storey: Storey, isInReach: InReach): TapeEdge[] => [
  ...wallCornersOf(storey, isInReach),
  ...cutsOf(storey.layout)
    .filter(({ outline }) => isInReach(outline[0], distance(outline[0], outline[2])))
    .flatMap((cut) => openingEdgesOf(storey, cut)),
  ...storey.floor.items
    .filter((item) => isInReach(item, (item.widthMm + item.depthMm) / 2))
    .flatMap((item) => itemEdgesOf(storey, item)),
];
