import { memoize } from '@planner/plan/layout';
import type { Storey } from '@planner/plan/storeys';
import { type HomeObstacles, homeObstaclesOf, type Walker } from '@planner/plan/walking';
import { HomeScene, type SceneView } from '@/scene/HomeScene';

/** All that a visit derives from one state of its design. */
export interface World {
  /** From the lowest up. */
  readonly storeys: readonly Storey[];
  readonly home: HomeScene;
  /** Orbit does not need these, so they are worked out when first asked for. */
  readonly obstaclesFor: (walker: Walker) => HomeObstacles;
}

/** Takes over the scene of the world before it if only furniture has changed, and otherwise frees that scene. */
export function worldOf(storeys: readonly Storey[], before?: World): World {
  const kept = before?.home.refurnish(storeys) ? before.home : undefined;
  if (!kept) before?.home.dispose();
  return {
    storeys,
    home: kept ?? new HomeScene(storeys, { lazily: true }),
    obstaclesFor: memoize((walker: Walker) => homeObstaclesOf(storeys, walker)),
  };
}

/** The ground floor stands in for one that has been deleted. */
export const storeyIn = ({ storeys, home }: World, floorId: string): Storey =>
  storeys.find(({ floor }) => floor.id === floorId) ?? storeys[home.groundIndex];

/** A point this far under a floor still belongs to it, as the floor's own surface must, whatever the rounding. */
const UNDER_FLOOR_MM = 10;

export const storeyAtHeight = ({ storeys }: World, heightMm: number): Storey =>
  storeys.filter(({ elevationMm }) => elevationMm <= heightMm + UNDER_FLOOR_MM).at(-1) ?? storeys[0];

/** What is drawn from above a storey: it and all below. */
export function viewOnto({ storeys }: World, storey: Storey): SceneView {
  const focus = storeys.indexOf(storey);
  return { lowest: 0, highest: focus, focus, footMm: storey.elevationMm, showsRoofs: false };
}

/** What is drawn for a walker. The lawn is only a backdrop, and would not hide a basement from someone outdoors. */
export function viewWithin({ storeys, home }: World, storey: Storey, footMm: number, isOutdoors: boolean): SceneView {
  const focus = storeys.indexOf(storey);
  const lowest = isOutdoors ? Math.min(focus, home.groundIndex) : 0;
  return { lowest, highest: storeys.length - 1, focus, footMm, showsRoofs: true };
}
