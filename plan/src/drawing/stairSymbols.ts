import { advance, directionTo, distance, leftOf, midpoint } from '../geometry';
import type { Point } from '../model';
import type { Staircase, Well } from '../storeys';
import { linesPath, pathPoint, ringsPath, type Shape } from './shapes';

const ARROW_HEAD_MM = 130;
/** The arrow starts and ends this far inside the stair, or half a tread if that is less. */
const ARROW_INSET_MM = 110;

const inset = (end: Point, next: Point): Point =>
  distance(end, next) < 2 * ARROW_INSET_MM ? midpoint(end, next) : advance(end, directionTo(end, next), ARROW_INSET_MM);

function arrowPath(line: readonly Point[]): string {
  const [beforeEnd, end] = line.slice(-2);
  const [tip, ahead] = [inset(end, beforeEnd), directionTo(beforeEnd, end)];
  const barb = (side: number): Point =>
    advance(advance(tip, ahead, -ARROW_HEAD_MM), leftOf(ahead), side * 0.7 * ARROW_HEAD_MM);
  const shaft = [inset(line[0], line[1]), ...line.slice(1, -1), tip];
  return [shaft, [barb(1), tip, barb(-1)]].map((points) => `M${points.map(pathPoint).join('L')}`).join('');
}

export const stairArrowPath = ({ walkingLine }: Staircase): string => arrowPath(walkingLine);

/** The treads, and an arrow that points upstairs. */
export function stairShapes(staircases: readonly Staircase[]): Shape[] {
  const treads = staircases.flatMap((staircase) => staircase.treads);
  return [
    { path: ringsPath(treads.map(({ outline }) => outline)), fill: 'card', stroke: 'disabledInk' },
    { path: ringsPath(staircases.flatMap(({ outline }) => outline)), stroke: 'softInk' },
    { path: staircases.map(stairArrowPath).join(''), stroke: 'softInk', strokePx: 1.5 },
  ];
}

/** The stretch of a stair's walking line that shows in its well, from the top down. */
function wayDown({ staircase: { walkingLine }, treads: [{ front }] }: Well): Point[] {
  const start = midpoint(front.from, front.to);
  const awayMm = walkingLine.map((point) => distance(point, start));
  return walkingLine.slice(awayMm.indexOf(Math.min(...awayMm))).reverse();
}

/** Each hole with the treads that show in it, and an arrow that points downstairs. */
export function wellShapes(wells: readonly Well[]): Shape[] {
  const treads = wells.flatMap((well) => well.treads);
  return [
    { path: ringsPath(treads.map(({ outline }) => outline)), fill: 'line', stroke: 'disabledInk' },
    { path: wells.map((well) => arrowPath(wayDown(well))).join(''), stroke: 'softInk', strokePx: 1.25, dashed: true },
  ];
}

export const railsShape = (wells: readonly Well[]): Shape => ({
  path: linesPath(wells.flatMap(({ rails }) => rails)),
  stroke: 'softInk',
  strokePx: 2.5,
});
