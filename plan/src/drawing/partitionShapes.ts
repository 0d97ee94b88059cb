import { cutsOf, type Layout, lineOfDivider, solidsWithout, subtract, wallOutlinesOf } from '../layout';
import { linesPath, ringsPath, type Shape } from './shapes';

/** Low walls are drawn hollow, over the solid walls. */
export function lowWallsShape(layout: Layout): Shape {
  if (layout.floor.walls.every(({ heightMm }) => heightMm === undefined)) return { path: '' };
  const frames = [...layout.frames.values()];
  const low = frames.filter(({ wall }) => wall.heightMm !== undefined);
  const solids = subtract(
    wallOutlinesOf(low),
    wallOutlinesOf(frames.filter(({ wall }) => wall.heightMm === undefined)),
  );
  return { path: ringsPath(solidsWithout({ solids }, cutsOf(layout))), fill: 'card', stroke: 'masonry', strokePx: 1.5 };
}

export const dividersShape = ({ floor }: Layout): Shape => ({
  path: linesPath((floor.dividers ?? []).map(lineOfDivider)),
  stroke: 'softInk',
  strokePx: 1.5,
  dashed: true,
});
