import { catalogItem } from '../catalogue';
import {
  type Dimension,
  directionTo,
  distance,
  edgesOf,
  headingDeg,
  distanceToSegment,
  itemOutline,
  nearest,
  type Ring,
} from '../geometry';
import { cutsOf, reversed, ringsOf, solidsWithout, spaceAt } from '../layout';
import type { PlacedItem, Point } from '../model';
import { fullHeightOf, type Storey } from '../storeys';
import { indexEdges, lowCeilingsOf, ON_FOOT, treadsUnder } from '../walking';
import { searchCarry, type SearchResult } from './carrySearch';
import { type Entrance, freeFloorOf } from './entrance';
import { type BoxPose, type MovingBox, movingBoxOf } from './movingBox';
import { isOnFreeFloor, type Route, routesFrom } from './routes';

export type CarriedSize = Pick<PlacedItem, 'widthMm' | 'depthMm' | 'heightMm'>;

/** One way to hold a box: what it covers on the plan, and how high it stands. */
export interface Stance {
  readonly name: 'upright' | 'flat' | 'on its back' | 'on its side' | 'on end';
  readonly lengthMm: number;
  readonly widthMm: number;
  readonly heightMm: number;
}

export type CarryAnswer =
  /** `tightTurn` is set where a turn leaves less room than the narrowest gap does. */
  | {
      readonly verdict: 'fits';
      readonly stance: Stance;
      readonly path: readonly BoxPose[];
      readonly pinch: Dimension;
      readonly tightTurn?: BoxPose;
    }
  | { readonly verdict: 'tooWide'; readonly stance: Stance; readonly pinch: Dimension }
  | { readonly verdict: 'sticks'; readonly stance: Stance; readonly at: BoxPose }
  /** However it is held, it has no door that it passes under, or no place to stand at one end. */
  | { readonly verdict: 'noWay' }
  | { readonly verdict: 'undecided' };

const MATTRESS_MM = 250;
const HEADING_STEP_DEG = 15;
/** Each stance has this many slices to itself before the next joins in, so that an easy upright way is the one found. */
const HEAD_START = 15;
const MOST_SLICES = 20_000;
/** A turn is called the tightest place if a box that is larger by this much sticks there. */
const TIGHT_TURN_MM = 80;

/** A bed goes in as its mattress. */
export const carriedSizeOf = ({ catalogId, widthMm, depthMm, heightMm }: PlacedItem): CarriedSize => ({
  widthMm,
  depthMm,
  heightMm: catalogItem(catalogId)?.category === 'beds' ? Math.min(heightMm, MATTRESS_MM) : heightMm,
});

function stancesOf({ widthMm, depthMm, heightMm }: CarriedSize): Stance[] {
  const stance = (name: Stance['name'], upMm: number, a: number, b: number): Stance => ({
    name: name !== 'upright' && name !== 'flat' && upMm > Math.max(a, b) ? 'on end' : name,
    lengthMm: Math.max(a, b),
    widthMm: Math.min(a, b),
    heightMm: upMm,
  });
  const tipped = [stance('on its back', depthMm, widthMm, heightMm), stance('on its side', widthMm, depthMm, heightMm)];
  return [
    stance(3 * heightMm < Math.min(widthMm, depthMm) ? 'flat' : 'upright', heightMm, widthMm, depthMm),
    ...tipped.sort((a, b) => a.heightMm - b.heightMm),
  ].filter((each, i, all) => all.findIndex((other) => other.heightMm === each.heightMm) === i);
}

/** What a box of some height cannot pass, but for the walls. Furniture is taken to be moved aside. */
const lowPlacesOf = (storey: Storey, heightMm: number): Ring[] => [
  ...storey.layout.spaces.flatMap((space) =>
    fullHeightOf(storey, space) < heightMm ? ringsOf(space).map(reversed) : [],
  ),
  ...lowCeilingsOf(storey, heightMm, 0),
  ...storey.staircases.flatMap((each) => treadsUnder(each, heightMm).map(({ outline }) => outline)),
  ...storey.wells.flatMap(({ outline }) => outline),
];

/** The box at every heading, as near to a point as it can stand. The nearest come first. */
function posesAbout(free: readonly Ring[], { lengthMm, widthMm }: Stance, point: Point): BoxPose[] {
  const solids = indexEdges(free.map(reversed));
  const box = movingBoxOf(solids, lengthMm, widthMm);
  const wall = nearest(free.flatMap(edgesOf), (edge) => distanceToSegment(point, edge));
  if (!wall) return [];
  const isFree = isOnFreeFloor(free, point);
  const firstDeg = headingDeg(directionTo(wall.from, wall.to));
  return Array.from({ length: 180 / HEADING_STEP_DEG }, (_, i) => firstDeg + i * HEADING_STEP_DEG)
    .flatMap(
      (degrees) =>
        box.cleared({ x: point.x, y: point.y, headingDeg: degrees }, 1, Math.hypot(lengthMm, widthMm) / 2) ?? [],
    )
    .filter((pose) => isOnFreeFloor(free, pose))
    .filter((pose) => !isFree || solids.reachMm(point, directionTo(point, pose)) >= distance(point, pose))
    .sort((a, b) => distance(a, point) - distance(b, point));
}

/** Leaves out each pose that the box can do without. */
function shortened(box: MovingBox, path: readonly BoxPose[]): BoxPose[] {
  const kept = [path[0]];
  for (let i = 1; i < path.length; i++) {
    if (i === path.length - 1 || !box.canMove(kept[kept.length - 1], path[i + 1])) kept.push(path[i]);
  }
  return kept;
}

function answerFrom(result: SearchResult, box: MovingBox, stance: Stance, { pinch }: Route): CarryAnswer {
  if (!('path' in result))
    return result.furthest ? { verdict: 'sticks', stance, at: result.furthest } : { verdict: 'noWay' };
  return { verdict: 'fits', stance, path: shortened(box, result.path), pinch };
}

function* tryStance(storey: Storey, entrance: Entrance, to: Point, stance: Stance): Generator<number, CarryAnswer> {
  const { layout } = storey;
  if (stance.heightMm > storey.ceilingMm) return { verdict: 'noWay' };
  const passages = cutsOf(layout).filter(
    ({ opening }) =>
      opening.type !== 'window' && opening.sillMm <= ON_FOOT.highestSillMm && opening.heightMm >= stance.heightMm,
  );
  const lowPlaces = lowPlacesOf(storey, stance.heightMm);
  const porchMm = Math.hypot(stance.lengthMm, stance.widthMm) + 500;
  const free = freeFloorOf(layout, [...solidsWithout(layout, passages), ...lowPlaces], entrance, porchMm);
  const starts = posesAbout(free, stance, entrance.point);
  // It has arrived only when the door can be shut behind it.
  const shut = spaceAt(layout, to) ? freeFloorOf(layout, [...layout.solids, ...lowPlaces], entrance, porchMm) : free;
  const ends = posesAbout(shut, stance, to);
  yield 0;
  const route = starts[0] && ends[0] && routesFrom(free, starts[0]).to(ends[0], { countsEnds: false });
  if (!route) return { verdict: 'noWay' };
  if (route.widthMm < stance.widthMm) return { verdict: 'tooWide', stance, pinch: route.pinch };
  const box = movingBoxOf(indexEdges(free.map(reversed)), stance.lengthMm, stance.widthMm);
  return answerFrom(yield* searchCarry({ box, guide: route.path, starts, ends }), box, stance, route);
}

function* withTightTurn(
  storey: Storey,
  entrance: Entrance,
  to: Point,
  found: Extract<CarryAnswer, { verdict: 'fits' }>,
): Generator<number, CarryAnswer> {
  const { stance, pinch } = found;
  if (pinch.lengthMm - stance.widthMm <= 1.25 * TIGHT_TURN_MM) return found;
  const larger = { ...stance, lengthMm: stance.lengthMm + TIGHT_TURN_MM, widthMm: stance.widthMm + TIGHT_TURN_MM };
  const search = tryStance(storey, entrance, to, larger);
  for (let slice = 0; slice < MOST_SLICES; slice++) {
    const step = search.next();
    if (step.done) return step.value.verdict === 'sticks' ? { ...found, tightTurn: step.value.at } : found;
    yield 1;
  }
  return found;
}

/** The failure that came nearest to fitting tells most. */
const missOf = (answer: CarryAnswer): number =>
  answer.verdict === 'sticks' ? 0 : answer.verdict === 'tooWide' ? answer.stance.widthMm - answer.pinch.lengthMm : 1e9;

/**
 * Whether a box can be slid and turned from an entrance to a point, held each way in turn. It yields the share done
 * after each short slice of work, so that a screen can stay live and drop it.
 */
export function* carryIn(
  storey: Storey,
  entrance: Entrance,
  to: Point,
  size: CarriedSize,
): Generator<number, CarryAnswer> {
  const waiting = stancesOf(size).map((stance) => tryStance(storey, entrance, to, stance));
  const running: typeof waiting = [];
  const failures: CarryAnswer[] = [];
  let share = 0;
  for (let slice = 0; slice < MOST_SLICES; slice++) {
    if (running.length === 0 || slice % HEAD_START === 0) running.push(...waiting.splice(0, 1));
    const search = running.shift();
    if (!search) return nearest(failures, missOf)!;
    const step = search.next();
    if (!step.done) running.push(search);
    else if (step.value.verdict === 'fits') return yield* withTightTurn(storey, entrance, to, step.value);
    else failures.push(step.value);
    yield (share = Math.max(share, step.done ? 0 : step.value));
  }
  return { verdict: 'undecided' };
}

export const outlineOfCarried = ({ lengthMm, widthMm }: Stance, { x, y, headingDeg: rotationDeg }: BoxPose): Ring =>
  itemOutline({ x, y, rotationDeg, widthMm: lengthMm, depthMm: widthMm });
