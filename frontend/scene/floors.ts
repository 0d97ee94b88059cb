import type { WallFrame } from '@planner/plan/geometry';
import { type Layout, memoize } from '@planner/plan/layout';
import { CEILING, FLOOR_COLOURS, FLOORING, type Flooring } from './finishes';
import { addLevel, addPatch, bandsOf, type Patch, patchOf } from './triangulate';
import { METRES_PER_MM } from './MeshBuilder';
import type { SceneContext } from './sceneContext';

export const TERRACE_MM = 1_200;
/** With more free-standing walls than this, the terrace is filled the quick way. */
const MOST_SEAMLESS_HOLES = 100;

/** Boards and tiles run along the longest wall, in every room alike, so that they carry on through doorways. */
const grainOf = memoize(({ frames }: Layout) => {
  let longest: Pick<WallFrame, 'along' | 'lengthMm'> = { along: { x: 1, y: 0 }, lengthMm: 0 };
  for (const frame of frames.values()) if (frame.lengthMm > longest.lengthMm) longest = frame;
  return longest.along;
});

function addFloorPatch({ layout, meshes, origin }: SceneContext, patch: Patch, flooring: Flooring): void {
  const grain = grainOf(layout);
  meshes.floors.paint(FLOOR_COLOURS[flooring]);
  addPatch(meshes.floors, patch, 1, ({ x, y }) => {
    const eastM = (x - origin.x) * METRES_PER_MM;
    const southM = (y - origin.y) * METRES_PER_MM;
    const alongM = eastM * grain.x + southM * grain.y;
    return meshes.floors.patternedVertex(x, y, 0, alongM, southM * grain.x - eastM * grain.y, FLOORING[flooring]);
  });
}

/** The floor that runs through an opening. */
export const addThreshold = (context: SceneContext, patch: Patch): void => addFloorPatch(context, patch, 'boards');

/** Each room's floor and ceiling, and a terrace round them all. Until a room is closed, the terrace is its floor. */
export function addFloorsAndCeilings(context: SceneContext): void {
  const { layout, meshes, extent, ceilingHeightMm } = context;
  meshes.ceilings.paint(CEILING);
  for (const space of layout.spaces) {
    const patch = patchOf(space.outline, space.islands);
    addFloorPatch(context, patch, context.finishOf(space).flooring);
    addLevel(meshes.ceilings, patch, ceilingHeightMm, -1);
  }
  const terrace = [
    { x: extent.minX - TERRACE_MM, y: extent.minY - TERRACE_MM },
    { x: extent.maxX + TERRACE_MM, y: extent.minY - TERRACE_MM },
    { x: extent.maxX + TERRACE_MM, y: extent.maxY + TERRACE_MM },
    { x: extent.minX - TERRACE_MM, y: extent.maxY + TERRACE_MM },
  ];
  const { outsides } = layout;
  const patch = outsides.length > MOST_SEAMLESS_HOLES ? bandsOf([terrace, ...outsides]) : patchOf(terrace, outsides);
  addFloorPatch(context, patch, layout.spaces.length > 0 ? 'paving' : 'boards');
}
