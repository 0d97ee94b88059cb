import { storeysOf } from '@planner/plan/storeys';
import { HomeScene } from '@/scene/HomeScene';

export const storeysFor = (...floors) => storeysOf({ floors, ceilingHeightMm: 2500 });
export const sceneOfFloors = (...floors) => new HomeScene(storeysFor(...floors));
