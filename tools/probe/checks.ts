import { carryIn, type Entrance, freeFloorOf, routesFrom, turningCircleIn } from '@planner/plan/checks';
import { type Obstacles, homeObstaclesOf } from '@planner/plan/walking';
import { type HomeQuestion, type Pair, pointOf, storeysIn } from './question';

type WayQuestion = HomeQuestion & { from: Pair; to: Pair };

const obstaclesIn = (question: HomeQuestion): Obstacles =>
  homeObstaclesOf(storeysIn(question)).onFloor(question.floor.id);
const entranceAt = (from: Pair): Entrance => ({ kind: 'chosen', point: pointOf(from) });

export function route(question: WayQuestion): object {
  const { layout, rings } = obstaclesIn(question);
  const entrance = entranceAt(question.from);
  return {
    widthMm: routesFrom(freeFloorOf(layout, rings, entrance), entrance.point).to(pointOf(question.to))?.widthMm ?? 0,
  };
}

export function turning(question: HomeQuestion): object {
  const obstacles = obstaclesIn(question);
  const circles = obstacles.layout.spaces.map((space) => turningCircleIn(obstacles, space));
  return { diametersMm: circles.map((circle) => Math.round(2 * (circle?.radiusMm ?? 0))) };
}

export function carry(question: WayQuestion & { sizeMm: [width: number, depth: number, height: number] }): object {
  const [widthMm, depthMm, heightMm] = question.sizeMm;
  const search = carryIn(storeysIn(question)[0], entranceAt(question.from), pointOf(question.to), {
    widthMm,
    depthMm,
    heightMm,
  });
  let step = search.next();
  while (!step.done) step = search.next();
  const { verdict } = step.value;
  return { fits: verdict === 'undecided' ? null : verdict === 'fits', verdict };
}
