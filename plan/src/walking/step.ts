import {
  directionTo,
  distance,
  dot,
  leftOf,
  magnitude,
  minus,
  nearestOnSegment,
  plus,
  ringContains,
  type Segment,
  times,
} from '../geometry';
import type { Point } from '../model';
import { rampHeightAt } from '../storeys';
import type { HomeObstacles } from './homeObstacles';
import { allowedMove, type Contact } from './slide';
import type { Barriers, Obstacles } from './obstacles';
import { type Position, positionOn } from './position';
import type { Stairway } from './stairways';

export const WALK_SPEED_MM_PER_S = 1_400;

/** A frame is walked in strides no longer than this, so that the path round a jamb is the same at any frame rate. */
const STRIDE_MM = 6;
const STILL_MM = 1e-6;

export interface WalkStep extends Position {
  /** Whether something held the walker back or turned it aside. */
  readonly touching: boolean;
}

/** What the walker stands on. */
type Footing = { readonly floor: Obstacles } | { readonly stairway: Stairway; readonly index: number };

export function footingOf({ stairways, onFloor }: HomeObstacles, { floorId, tread }: Position): Footing {
  const stairway =
    tread &&
    stairways.find(
      ({ staircase, below }) => staircase.stair.id === tread.stairId && below.storey.floor.id === tread.floorId,
    );
  return stairway?.barriers[tread!.index] ? { stairway, index: tread!.index } : { floor: onFloor(floorId) };
}

export const barriersOf = (footing: Footing): Barriers =>
  'floor' in footing ? footing.floor : footing.stairway.barriers[footing.index];

export function positionAt(footing: Footing, point: Point): Position {
  if ('floor' in footing) return positionOn(footing.floor.storey, point);
  const { stairway, index } = footing;
  const [{ storey: below }, { storey: above }] = [stairway.below, stairway.above];
  const { staircase } = stairway;
  const footMm = below.elevationMm + rampHeightAt(staircase, staircase.treads[index], point);
  return {
    ...positionOn(footMm - below.elevationMm < above.elevationMm - footMm ? below : above, point),
    footMm,
    tread: { floorId: below.floor.id, stairId: staircase.stair.id, index },
  };
}

/** Upstairs lies to the left of a riser. */
const isPast = ({ from, to }: Segment, point: Point): boolean => dot(minus(point, from), leftOf(minus(to, from))) > 0;

/** The footing after a stride to a point. A stair's sides hold the walker, so it changes only across a riser. */
function footingAfter({ stairways }: HomeObstacles, footing: Footing, point: Point): Footing {
  if ('floor' in footing) {
    for (const stairway of stairways) {
      const { treads } = stairway.staircase;
      const index = stairway.below === footing.floor ? 0 : stairway.above === footing.floor ? treads.length - 1 : -1;
      if (index >= 0 && ringContains(treads[index].outline, point)) return { stairway, index };
    }
    return footing;
  }
  const { stairway, index } = footing;
  const { treads } = stairway.staircase;
  const next = isPast(treads[index].back, point) ? index + 1 : isPast(treads[index].front, point) ? index : index - 1;
  if (next === index) return footing;
  return next in treads ? { stairway, index: next } : { floor: next < 0 ? stairway.below : stairway.above };
}

function limitsAt(barriers: Barriers, point: Point, radiusMm: number): Contact[] {
  const limits: Contact[] = [];
  for (const edge of barriers.edgesNear(point)) {
    const nearest = nearestOnSegment(point, edge);
    const freeMm = distance(point, nearest) - radiusMm;
    if (freeMm < STRIDE_MM) limits.push({ towards: directionTo(point, nearest), freeMm: Math.max(0, freeMm) });
  }
  return limits;
}

/** Walks for a while with the stick, which is in plan axes, held still. A stick longer than 1 counts as 1. */
export function stepWalker(home: HomeObstacles, from: Position, stick: Point, seconds: number): WalkStep {
  const move = times(stick, (WALK_SPEED_MM_PER_S * seconds) / Math.max(1, magnitude(stick)));
  const strides = Math.ceil(magnitude(move) / STRIDE_MM);
  const stride = times(move, 1 / strides);
  let footing = footingOf(home, from);
  let point: Point = from;
  let touching = false;
  for (let done = 0; done < strides; done++) {
    const allowed = allowedMove(stride, limitsAt(barriersOf(footing), point, home.walker.widthMm / 2));
    touching ||= allowed !== stride;
    if (!allowed || (touching && magnitude(allowed) < STILL_MM)) break;
    const reached = plus(point, allowed);
    const next = footingAfter(home, footing, reached);
    // A wall of the other floor can stand right across a stair, where its edges would not be met in time.
    if (next !== footing && barriersOf(next).covers(reached)) return { ...positionAt(footing, point), touching: true };
    point = reached;
    footing = next;
  }
  return { ...positionAt(footing, point), touching };
}
