import type { Box } from '@planner/plan/geometry';
import type { Layout } from '@planner/plan/layout';
import { storeysOf } from '@planner/plan/storeys';
import { extentOf, type TapeTargets, tapeTargetsOf, type HomeObstacles, homeObstaclesOf } from '@planner/plan/walking';
import { buildHomeScene, type HomeScene } from '@/scene/homeScene';
import type { OrbitTarget } from './orbit';
import type { ScreenSize } from './camera';

/** All that a session derives from one state of its floor. */
export interface World extends OrbitTarget {
  readonly layout: Layout;
  readonly extent: Box;
  readonly home: HomeScene;
  /** Orbit needs neither of these, so each is worked out when it is first asked for. */
  readonly obstacles: () => HomeObstacles;
  readonly marks: () => TapeTargets;
}

export function worldOf(layout: Layout, ceilingHeightMm: number, viewport: ScreenSize): World {
  let obstacles: HomeObstacles | undefined;
  let marks: TapeTargets | undefined;
  return {
    layout,
    ceilingHeightMm,
    viewport,
    extent: extentOf(layout),
    home: buildHomeScene(layout, ceilingHeightMm),
    obstacles: () => (obstacles ??= homeObstaclesOf(storeysOf({ floors: [layout.floor], ceilingHeightMm }))),
    marks: () => (marks ??= tapeTargetsOf(layout, ceilingHeightMm)),
  };
}
