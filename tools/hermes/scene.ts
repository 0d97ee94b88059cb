import type { Mesh } from 'three';
import { sampleHouseFloors } from '@planner/plan/sample';
import { storeysOf } from '@planner/plan/storeys';
import { HomeScene } from '@/scene/HomeScene';
import { SHELL } from '@/scene/layers';
import { say } from './say';

const { scene, look } = new HomeScene(storeysOf({ floors: sampleHouseFloors(), ceilingHeightMm: 2_500 }));
for (const { name, geometry } of scene.children as Mesh[]) {
  geometry.computeBoundingBox();
  say(`scene ${name}`, [geometry.getIndex()?.count, geometry.boundingBox]);
}
const eye = { x: 1_500, y: 1_500, heightMm: 1_600 };
say('scene sight', look([...SHELL, 'furniture'], eye, { x: 0.8, y: 0.48, heightMm: -0.36 })?.distanceMm);
