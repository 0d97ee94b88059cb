import {
  homeObstaclesOf,
  nearestFreePoint,
  type Position,
  positionOn,
  stepWalker,
  WALKERS,
} from '@planner/plan/walking';
import { type HomeQuestion, type Pair, pointOf, storeysIn } from './question';

interface WalkQuestion extends HomeQuestion {
  level?: number;
  walker?: keyof typeof WALKERS;
  from: Pair;
  moves: { stick: Pair; seconds: number; fps: number }[];
}

export function walk(question: WalkQuestion): object {
  const storeys = storeysIn(question);
  const home = homeObstaclesOf(storeys, WALKERS[question.walker ?? 'foot']);
  const start = storeys.find(({ floor }) => floor.level === question.level) ?? storeys[0];
  let at: Position = positionOn(start, nearestFreePoint(home.onFloor(start.floor.id), pointOf(question.from)));
  for (const { stick, seconds, fps } of question.moves) {
    for (let frame = 0; frame < seconds * fps; frame++) {
      at = stepWalker(home, at, pointOf(stick), Math.min(1 / fps, seconds - frame / fps));
    }
  }
  const { level } = home.onFloor(at.floorId).storey.floor;
  return { x: at.x, y: at.y, level, eyeMm: at.footMm + home.walker.eyeMm };
}
