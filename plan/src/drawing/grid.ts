import type { Box, Segment } from '../geometry';
import type { Units } from '../model';
import { MM_PER_FOOT } from '../units';
import { linesPath, type Shape } from './shapes';

const FINEST_GRID_PX = 14;

/** The small squares and the large, from the closest zoom to the farthest. */
const SPACINGS_MM: Record<Units, readonly (readonly [number, number])[]> = {
  metric: [
    [100, 1000],
    [250, 1000],
    [500, 1000],
    [1000, 5000],
    [5000, 25_000],
    [25_000, 100_000],
  ],
  imperial: [
    [0.25, 1],
    [1, 5],
    [5, 25],
    [25, 100],
  ].map(([small, large]) => [small * MM_PER_FOOT, large * MM_PER_FOOT]),
};

function linesEvery(spacingMm: number, { minX, minY, maxX, maxY }: Box): Segment[] {
  const lines: Segment[] = [];
  for (let x = Math.ceil(minX / spacingMm) * spacingMm; x < maxX; x += spacingMm) {
    lines.push({ from: { x, y: minY }, to: { x, y: maxY } });
  }
  for (let y = Math.ceil(minY / spacingMm) * spacingMm; y < maxY; y += spacingMm) {
    lines.push({ from: { x: minX, y }, to: { x: maxX, y } });
  }
  return lines;
}

export function gridShapes(seen: Box, pxPerMm: number, units: Units): Shape[] {
  const spacings = SPACINGS_MM[units].find(([smallMm]) => smallMm * pxPerMm >= FINEST_GRID_PX);
  if (!spacings) return [];
  return [
    { path: linesPath(linesEvery(spacings[0], seen)), stroke: 'gridLine', strokePx: 0.6 },
    { path: linesPath(linesEvery(spacings[1], seen)), stroke: 'gridLine', strokePx: 1.3 },
  ];
}
