import type { Point3 } from '@planner/plan/walking';
import { HomeScene } from '@/scene/HomeScene';
import { SHELL } from '@/scene/layers';
import { type HomeQuestion, storeysIn } from './question';

type Triple = [x: number, y: number, heightMm: number];

interface SightQuestion extends HomeQuestion {
  rays: { from: Triple; towards: Triple }[];
}

const spotOf = ([x, y, heightMm]: Triple): Point3 => ({ x, y, heightMm });

/** From copies of the floors, so that a repeat finds nothing derived already. */
export function sceneOf({ floor, floors = [floor], ceilingHeightMm }: HomeQuestion): HomeScene {
  const copies = floors.map((each) => ({ ...each, walls: each.walls.map((wall) => ({ ...wall })) }));
  return new HomeScene(storeysIn({ floor, floors: copies, ceilingHeightMm }));
}

export function sight(question: SightQuestion): object {
  const { scene, look } = sceneOf(question);
  return {
    hitsMm: question.rays.map(({ from, towards }) => look(SHELL, spotOf(from), spotOf(towards))?.distanceMm ?? null),
    drawCalls: scene.children.filter(({ visible }) => visible).length,
  };
}
