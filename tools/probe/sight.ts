import { deriveLayout } from '@planner/plan/layout';
import type { Point3 } from '@planner/plan/walking';
import { HomeScene } from '@/scene/HomeScene';
import { SHELL } from '@/scene/layers';
import { type HomeQuestion, storeysIn } from './question';

type Triple = [x: number, y: number, heightMm: number];

interface SightQuestion extends HomeQuestion {
  rays: { from: Triple; towards: Triple }[];
}

const spotOf = ([x, y, heightMm]: Triple): Point3 => ({ x, y, heightMm });

/** The layouts are derived anew, so that a repeat finds none in the cache. */
export const sceneOf = (question: HomeQuestion): HomeScene =>
  new HomeScene(storeysIn(question).map((storey) => Object.assign({}, storey, { layout: deriveLayout(storey.floor) })));

export function sight(question: SightQuestion): object {
  const { scene, look } = sceneOf(question);
  return {
    hitsMm: question.rays.map(({ from, towards }) => look(SHELL, spotOf(from), spotOf(towards))?.distanceMm ?? null),
    drawCalls: scene.children.filter(({ visible }) => visible).length,
  };
}
