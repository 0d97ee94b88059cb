import { diameterOf, type Finding, type FloorCheck, guideMmFor, WHEELCHAIR_GUIDES_MM } from '@planner/plan/checks';
import { circlesPath, pathPoint, type Shape } from '@planner/plan/drawing';
import type { Dimension } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { highlightShape, type Overlay } from '../overlay';

export const routeShape = (path: readonly Point[], stroke: Shape['stroke'] = 'blue'): Shape => ({
  path: path.length > 1 ? `M${path.map(pathPoint).join('L')}` : '',
  stroke,
  strokePx: 2.5,
  dashed: true,
});

export const asInSentence = (dimension: Dimension): Dimension => ({ ...dimension, isSmall: true });

export const findingOverlay = ({ outlines, dimension, path = [], at }: Finding): Overlay => ({
  shapes: [highlightShape(outlines, 'caution'), routeShape(path)],
  measures: dimension ? [asInSentence(dimension)] : [],
  cautions: outlines.length === 0 && !dimension ? [at] : [],
});

/** Each room's route with its narrowest place, and its turning circle. Amber falls short of the guides. */
export function accessOverlay({ obstacles, rooms }: FloorCheck): Overlay {
  const routes = rooms.flatMap(({ route }) => route ?? []);
  const circles = rooms.flatMap(({ circle }) => circle ?? []);
  const isShort = (route: (typeof routes)[number]): boolean => route.widthMm < guideMmFor(obstacles, route);
  const pinches = new Map(routes.map(({ pinch }) => [JSON.stringify(pinch), pinch]));
  return {
    shapes: [
      ...circles.map((circle): Shape => {
        const ink = Math.round(2 * circle.radiusMm) < WHEELCHAIR_GUIDES_MM.circle ? 'caution' : 'blue';
        return {
          path: circlesPath([circle], circle.radiusMm),
          fill: ink,
          fillOpacity: 0.12,
          stroke: ink,
          strokePx: 1.5,
        };
      }),
      ...routes.filter(isShort).map(({ path }) => routeShape(path, 'caution')),
      ...routes.filter((route) => !isShort(route)).map(({ path }) => routeShape(path)),
    ],
    measures: [...[...pinches.values()].sort((a, b) => a.lengthMm - b.lengthMm), ...circles.map(diameterOf)].map(
      asInSentence,
    ),
  };
}
