import { itemFootprint } from '@planner/plan/catalogue';
import { circlesPath, linesPath, ringsPath, type Shape } from '@planner/plan/drawing';
import { clashingItems, stairFaultsOf } from '@planner/plan/fit';
import {
  advance,
  bodyOutline,
  type Dimension,
  leftOf,
  type Ring,
  type Segment,
  type WallFrame,
} from '@planner/plan/geometry';
import { type Layout, layoutOf, looseEnds } from '@planner/plan/layout';
import { describeMeasurement } from '@planner/plan/measuring';
import type { Floor, Measurement, Point, Units } from '@planner/plan/model';
import { type Building, footprintOf, storeyOf } from '@planner/plan/storeys';

/** What is drawn over the plan: a selection, or what a drag or a typed value would do. */
export interface Overlay {
  readonly shapes?: readonly Shape[];
  readonly guides?: readonly Segment[];
  readonly measures?: readonly Dimension[];
  /** Filled dots: the ends that move. */
  readonly handles?: readonly Point[];
  /** Hollow dots: the ends that stay. */
  readonly anchors?: readonly Point[];
  /** Amber rings round something to check. */
  readonly cautions?: readonly Point[];
  readonly arrow?: { readonly from: Point; readonly direction: Point };
  /** Words that follow the finger, and the pixel that they keep clear of. */
  readonly readout?: string;
  readonly finger?: Point;
  /** The measurements that letting go would release, in words. */
  readonly releases?: string;
  /** Names what has been snapped to. The phone ticks when it changes. */
  readonly snappedTo?: string;
}

const FACE_PX = 6;
const HANDLE_PX = 7;
const CAUTION_PX = 12;
const ARROW_PX = 44;
const ARROW_HEAD_PX = 7;

export const wallsShape = (frames: readonly WallFrame[], isRefused = false): Shape => ({
  path: ringsPath(frames.map((frame) => bodyOutline(frame))),
  fill: isRefused ? 'bad' : 'blue',
  stroke: isRefused ? 'bad' : 'blue',
});

export const facesShape = (faces: readonly Segment[]): Shape => ({
  path: linesPath(faces),
  stroke: 'blue',
  strokePx: FACE_PX,
});

export const highlightShape = (rings: readonly Ring[], ink: 'blue' | 'caution' = 'blue'): Shape => ({
  path: ringsPath(rings),
  fill: ink,
  fillOpacity: 0.2,
  stroke: ink,
  strokePx: 2,
});

/** Items that do not fit, stairs with a fault, and on request the ends that keep an outline from closing. */
export function warningsOf(building: Building, floor: Floor, showsLooseEnds: boolean): Overlay {
  const layout = layoutOf(floor);
  const faults = stairFaultsOf(building, floor);
  const stairs = (floor.stairs ?? []).filter(({ id }) => faults.has(id)).flatMap(footprintOf);
  return {
    shapes: [highlightShape([...clashingItems(storeyOf(building, floor)).map(itemFootprint), ...stairs], 'caution')],
    cautions: showsLooseEnds ? looseEnds(layout) : [],
  };
}

function arrowLines({ from, direction }: NonNullable<Overlay['arrow']>, pxPerMm: number): Segment[] {
  const tip = advance(from, direction, ARROW_PX / pxPerMm);
  const barb = (side: number): Segment => ({
    from: advance(
      advance(tip, direction, -ARROW_HEAD_PX / pxPerMm),
      leftOf(direction),
      (side * ARROW_HEAD_PX) / pxPerMm,
    ),
    to: tip,
  });
  return [{ from, to: tip }, barb(1), barb(-1)];
}

export function shapesOfOverlay(overlay: Overlay, pxPerMm: number): Shape[] {
  const { shapes = [], guides = [], handles = [], anchors = [], cautions = [], arrow } = overlay;
  const all: Shape[] = [
    { path: linesPath(guides), stroke: 'caution', strokePx: 1.25, dashed: true },
    ...shapes,
    { path: arrow ? linesPath(arrowLines(arrow, pxPerMm)) : '', stroke: 'blue', strokePx: 2.5 },
    {
      path: circlesPath(cautions, CAUTION_PX / pxPerMm),
      fill: 'caution',
      fillOpacity: 0.25,
      stroke: 'caution',
      strokePx: 2.5,
    },
    { path: circlesPath(anchors, HANDLE_PX / pxPerMm), fill: 'card', stroke: 'blue', strokePx: 2.5 },
    { path: circlesPath(handles, (HANDLE_PX + 1) / pxPerMm), fill: 'blueFill', stroke: 'white', strokePx: 2 },
  ];
  return all.filter(({ path }) => path !== '');
}

export function releasesText(layout: Layout, released: readonly Measurement[], units: Units): string | undefined {
  if (released.length === 0) return undefined;
  const more = released.length > 1 ? ` and ${released.length - 1} more` : '';
  return `Releases ${describeMeasurement(layout, released[0], units)}${more}`;
}
