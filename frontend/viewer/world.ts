import type { Box } from '@planner/plan/geometry';
import type { Layout } from '@planner/plan/layout';
import { extentOf, type Marks, marksOf, type Obstacles, obstaclesOf } from '@planner/plan/walking';
import { buildHomeScene, type HomeScene } from '@/scene/home';
import type { Subject } from './orbit';
import type { Viewport } from './view';

/** All that a tour derives from one state of its floor. */
export interface World extends Subject {
  readonly layout: Layout;
  readonly extent: Box;
  readonly home: HomeScene;
  /** Orbit needs neither of these, so each is worked out when it is first asked for. */
  readonly obstacles: () => Obstacles;
  readonly marks: () => Marks;
}

export function worldOf(layout: Layout, ceilingHeightMm: number, viewport: Viewport): World {
  let obstacles: Obstacles | undefined;
  let marks: Marks | undefined;
  return {
    layout,
    ceilingHeightMm,
    viewport,
    extent: extentOf(layout),
    home: buildHomeScene(layout, ceilingHeightMm),
    obstacles: () => (obstacles ??= obstaclesOf(layout)),
    marks: () => (marks ??= marksOf(layout, ceilingHeightMm)),
  };
}
