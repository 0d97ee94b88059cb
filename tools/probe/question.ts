import { DEFAULT_CEILING_HEIGHT_MM, type Floor, type Point } from '@planner/plan/model';
import { type Storey, storeysOf } from '@planner/plan/storeys';

export type Pair = [x: number, y: number];

/** One floor, or a whole home. */
export type HomeQuestion = { ceilingHeightMm?: number; floor: Floor; floors?: Floor[] };

export const pointOf = ([x, y]: Pair): Point => ({ x, y });

export const storeysIn = ({
  floor,
  floors = [floor],
  ceilingHeightMm = DEFAULT_CEILING_HEIGHT_MM,
}: HomeQuestion): Storey[] => storeysOf({ floors, ceilingHeightMm });
