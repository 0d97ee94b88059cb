import { boxAround, edgesOf, midpoint, type Ring, type WallFrame, outlineOfBox } from '@planner/plan/geometry';
import { intersect, type Layout, memoize, reversed, ringsOf, spaceAt, subtract, unite } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { besideLine, faceBetween, facetsAlong, levelPlane, PROBE_MM } from './facets';
import { CEILING, finishOf, FLOOR_COLOURS, FLOORING, type Flooring } from './finishes';
import { footprintOf, heightsOf, OVERRUN_MM } from './heights';
import { METRES_PER_MM } from './MeshBuilder';
import type { SceneContext } from './sceneContext';
import { addLevel, addPatch, bandsOf, type Patch, patchesOf } from './triangulate';
import { FAR_MM, loneWallFace, outdoorStyle, wallFacesOfRing } from './wallFaces';
import { addPanels, addWallPolygon } from './walls';

export const TERRACE_MM = 1_200;

/** Boards and tiles run along the longest wall, in every room alike, so that they carry on through doorways. */
const grainOf = memoize(({ frames }: Layout) => {
  let longest: Pick<WallFrame, 'along' | 'lengthMm'> = { along: { x: 1, y: 0 }, lengthMm: 0 };
  for (const frame of frames.values()) if (frame.lengthMm > longest.lengthMm) longest = frame;
  return longest.along;
});

export function addFloorPatch({ layout, meshes, placement }: SceneContext, patch: Patch, flooring: Flooring): void {
  const { origin } = placement;
  const grain = grainOf(layout);
  meshes.floors.facing(0, 0, 1);
  meshes.floors.paint(FLOOR_COLOURS[flooring]);
  addPatch(meshes.floors, patch, 1, ({ x, y }) => {
    const eastM = (x - origin.x) * METRES_PER_MM;
    const southM = (y - origin.y) * METRES_PER_MM;
    const alongM = eastM * grain.x + southM * grain.y;
    return meshes.floors.vertex(x, y, 0, alongM, southM * grain.x - eastM * grain.y, FLOORING[flooring]);
  });
}

const isAllBoards = memoize((layout: Layout) =>
  layout.spaces.every((space) => finishOf(layout, space).flooring === 'boards'),
);

/** A threshold is laid as the rooms on both sides are, if they agree. */
export function flooringBetween({ layout }: SceneContext, sides: readonly Point[]): Flooring {
  if (isAllBoards(layout)) return 'boards';
  const [one, other] = sides.map((point) => finishOf(layout, spaceAt(layout, point)).flooring);
  return one === other && one !== 'paving' ? one : 'boards';
}

function addFloor(context: SceneContext, rings: readonly Ring[], flooring: Flooring): void {
  const { holesInFloor } = context;
  for (const patch of patchesOf(holesInFloor.length > 0 ? subtract(rings, holesInFloor) : rings)) {
    addFloorPatch(context, patch, flooring);
  }
}

/** The sides of the wells, from the ceiling below up to this floor, and the underside of any wall that overhangs one. */
function addWellLinings({ stack, placement, holesInFloor, layout, meshes }: SceneContext): void {
  const below = stack.storeys[placement.storeyIndex - 1];
  const climbMm = below.ceilingMm + below.slabMm;
  for (const { from: to, to: from } of holesInFloor.flatMap(edgesOf)) {
    const inside = besideLine({ from, to }, 10 * PROBE_MM);
    const finish = finishOf(below.layout, spaceAt(below.layout, midpoint(inside.from, inside.to)));
    const face = loneWallFace(
      { from, to },
      { finish: { ...finish, tiledWalls: false }, floorMm: -FAR_MM, ceilingMm: -below.slabMm / 2 },
    );
    addPanels(meshes.walls, face, [{ fromMm: 0, toMm: face.lengthMm, bottomMm: -below.slabMm, topMm: 0 }]);
    for (const { plane, ...stretch } of facetsAlong(heightsOf(below).ceilings, besideLine(face, -PROBE_MM))) {
      const corners = faceBetween(face, stretch, plane, levelPlane(below.ceilingMm));
      addWallPolygon(
        meshes.walls,
        face,
        corners.map(({ x, y }) => ({ x, y: y - climbMm })),
      );
    }
  }
  meshes.ceilings.paint(CEILING);
  addLevel(meshes.ceilings, bandsOf(intersect(holesInFloor, layout.solids)), -OVERRUN_MM, -1);
}

/** The structure between this floor and the one below: its rim, and its underside where it juts out. */
function addSlab(context: SceneContext, carried: readonly Ring[], slabMm: number): void {
  const { meshes, storey } = context;
  const slab = unite([...carried, ...footprintOf(storey)]);
  for (const face of slab.flatMap((ring) => wallFacesOfRing(ring, outdoorStyle(context), () => []))) {
    addPanels(meshes.walls, face, [{ fromMm: 0, toMm: face.lengthMm, bottomMm: -slabMm, topMm: 0 }]);
  }
  meshes.ceilings.paint(CEILING);
  addLevel(meshes.ceilings, bandsOf(subtract(slab, carried)), -slabMm, -1);
}

/**
 * Each room's floor, and what lies round the rooms: a terrace on the ground, and higher up the flat roof of the storey
 * below. Until a room is closed, that is the floor.
 */
export function addFloors(context: SceneContext): void {
  const { layout, stack, placement, holesInFloor } = context;
  const { storeyIndex } = placement;
  for (const space of layout.spaces) addFloor(context, ringsOf(space).map(reversed), finishOf(layout, space).flooring);
  const flooring = layout.spaces.length > 0 ? 'paving' : 'boards';
  if (storeyIndex <= stack.groundIndex && (storeyIndex === stack.groundIndex || layout.spaces.length === 0)) {
    const terrace = outlineOfBox(boxAround(outlineOfBox(stack.extent), TERRACE_MM));
    addFloor(context, [terrace, ...layout.outsides.map(reversed)], flooring);
  }
  if (storeyIndex === 0) return;
  const below = stack.storeys[storeyIndex - 1];
  const carried = footprintOf(below);
  if (storeyIndex !== stack.groundIndex) addFloor(context, subtract(carried, layout.outsides), flooring);
  addSlab(context, carried, below.slabMm);
  if (holesInFloor.length > 0) addWellLinings(context);
}
