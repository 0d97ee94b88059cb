import { deriveLayout } from '@planner/plan/layout';
import type { Floor } from '@planner/plan/model';
import type { Point3 } from '@planner/plan/walking';
import { buildHomeScene, type HomeScene, SHELL } from '@/scene/homeScene';

type Triple = [x: number, y: number, heightMm: number];

interface Question {
  floor: Floor;
  ceilingHeightMm: number;
  rays: { from: Triple; towards: Triple }[];
}

const spotOf = ([x, y, heightMm]: Triple): Point3 => ({ x, y, heightMm });

export const sceneOf = ({ floor, ceilingHeightMm }: Question): HomeScene =>
  buildHomeScene(deriveLayout(floor), ceilingHeightMm);

export function sight(question: Question): object {
  const { scene, look } = sceneOf(question);
  return {
    hitsMm: question.rays.map(({ from, towards }) => look(SHELL, spotOf(from), spotOf(towards))?.distanceMm ?? null),
    drawCalls: scene.children.filter(({ visible }) => visible).length,
  };
}
