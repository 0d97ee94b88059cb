import {
  advance,
  directionTo,
  leftOf,
  midpoint,
  openingOutline,
  type Ring,
  type Segment,
} from '@planner/plan/geometry';
import { ROUNDING_MM, spaceAt } from '@planner/plan/layout';
import { partWhereNegative, planeHeightAt } from '@planner/plan/storeys';
import { type HeightFacet, facetsLess, isLevel, stepsUpFrom } from './facets';
import { JOINERY, WALL_TOP } from './finishes';
import { OVERRUN_MM } from './heights';
import { type MeshBuilder, METRES_PER_MM } from './MeshBuilder';
import { insertInOrder, type Panel, panelsAround } from './panels';
import type { SceneContext } from './sceneContext';
import { addOnPlane, bandsOf } from './triangulate';
import {
  loneWallFace,
  offWallFace,
  outdoorStyle,
  roomStyle,
  topsBehind,
  type WallSurface,
  type WallStyle,
} from './wallFaces';

/** How far from a corner its shade is taken to start where the corner is not an inside one, so that none shows. */
const UNSHADED_M = 3;

/** The heights at which other panels' edges meet one side of a panel, and last its top. */
function stopsUpSide(panels: readonly Panel[], { bottomMm, topMm }: Panel, alongMm: number): number[] {
  const stopsMm = [topMm];
  for (let i = 0; i < panels.length; i++) {
    const other = panels[i];
    if (other.fromMm !== alongMm && other.toMm !== alongMm) continue;
    if (other.bottomMm > bottomMm && other.bottomMm < topMm) insertInOrder(stopsMm, other.bottomMm);
    if (other.topMm > bottomMm && other.topMm < topMm) insertInOrder(stopsMm, other.topMm);
  }
  return stopsMm;
}

type AddVertex = (alongMm: number, heightMm: number, ceilingMm?: number) => number;

/** Sets a mesh up for a face, and gives the function that adds a vertex on it. */
function beginFace(mesh: MeshBuilder, face: WallSurface): AddVertex {
  const { from, along, lit, lengthMm, start, end, finish } = face;
  const startM = UNSHADED_M * (1 - start.depth) ** 3;
  const endM = UNSHADED_M * (1 - end.depth) ** 3;
  const floorM = face.floorMm * METRES_PER_MM;
  mesh.facing(lit.y, -lit.x, 0);
  mesh.paint(finish.wall, 1, finish.tiledWalls);
  return (alongMm, heightMm, ceilingMm = face.ceilingMm) =>
    mesh.vertex(
      from.x + along.x * alongMm,
      from.y + along.y * alongMm,
      heightMm,
      startM + alongMm * METRES_PER_MM,
      endM + (lengthMm - alongMm) * METRES_PER_MM,
      floorM,
      ceilingMm * METRES_PER_MM,
    );
}

/** Each side of a panel has a vertex wherever a neighbour's edge meets it, or the seam between them would sparkle. */
export function addPanels(mesh: MeshBuilder, face: WallSurface, panels: readonly Panel[]): void {
  const vertexAt = beginFace(mesh, face);
  for (const panel of panels) {
    let atStart = vertexAt(panel.fromMm, panel.bottomMm);
    let atEnd = vertexAt(panel.toMm, panel.bottomMm);
    if (panels.length === 1) {
      return mesh.quad(atEnd, atStart, vertexAt(panel.fromMm, panel.topMm), vertexAt(panel.toMm, panel.topMm));
    }
    for (const heightMm of stopsUpSide(panels, panel, panel.fromMm)) {
      mesh.triangle(atEnd, atStart, (atStart = vertexAt(panel.fromMm, heightMm)));
    }
    for (const heightMm of stopsUpSide(panels, panel, panel.toMm)) {
      mesh.triangle(atEnd, atStart, (atEnd = vertexAt(panel.toMm, heightMm)));
    }
  }
}

/** A convex part of a face, in the form that `faceBetween` gives. */
export function addWallPolygon(mesh: MeshBuilder, face: WallSurface, corners: Ring): void {
  const vertexAt = beginFace(mesh, face);
  mesh.fan(corners.map(({ x, y }) => vertexAt(x, y)));
}

/** A part of a face, less its holes and all that is above the top of its wall. */
export function addWallFace(context: SceneContext, face: WallSurface, part?: Panel): void {
  const { walls } = context.meshes;
  const topMm = context.storey.ceilingMm + OVERRUN_MM;
  const whole = part ?? { fromMm: 0, toMm: face.lengthMm, bottomMm: -OVERRUN_MM, topMm };
  const tops = topsBehind(context, face);
  if (!tops) return addPanels(walls, face, panelsAround(whole, face.holes));
  for (const { plane, ...stretch } of tops) {
    const under = {
      ...whole,
      fromMm: Math.max(whole.fromMm, stretch.fromMm),
      toMm: Math.min(whole.toMm, stretch.toMm),
    };
    if (isLevel(plane)) {
      addPanels(walls, face, panelsAround({ ...under, topMm: Math.min(whole.topMm, plane.heightMm) }, face.holes));
      continue;
    }
    const vertexAt = beginFace(walls, face);
    const slopeAt = (mm: number): number => planeHeightAt(plane, offWallFace(face, mm, 0)) + OVERRUN_MM;
    const ceilingAt = (mm: number): number => (face.ceilingMm > topMm ? face.ceilingMm : slopeAt(mm));
    for (const { fromMm, toMm, bottomMm, topMm: highMm } of panelsAround(under, face.holes)) {
      const corners = [
        { x: toMm, y: bottomMm },
        { x: fromMm, y: bottomMm },
        { x: fromMm, y: highMm },
        { x: toMm, y: highMm },
      ];
      walls.fan(
        partWhereNegative(corners, ({ x, y }) => y - slopeAt(x)).map(({ x, y }) => vertexAt(x, y, ceilingAt(x))),
      );
    }
  }
}

/** How far past the end of a line to look for the room that it belongs to. */
const ROOM_SEARCH_MM = 30;

/** The look of the room in front of a line, or else of one just past either end. */
function styleBefore(context: SceneContext, { from, to }: Segment): WallStyle {
  const along = directionTo(from, to);
  const space = [midpoint(from, to), advance(from, along, -ROOM_SEARCH_MM), advance(to, along, ROOM_SEARCH_MM)]
    .map((point) => spaceAt(context.layout, advance(point, leftOf(along), ROOM_SEARCH_MM)))
    .find(Boolean);
  return space ? roomStyle(context, space) : outdoorStyle(context);
}

/** The side of a wall that shows above a lower one. */
function addSteps(context: SceneContext, top: HeightFacet, tops: readonly HeightFacet[]): void {
  for (const { edge, face: corners } of stepsUpFrom(top, tops)) {
    const facingBack = { from: edge.to, to: edge.from };
    const face = loneWallFace(facingBack, styleBefore(context, facingBack));
    addWallPolygon(context.meshes.walls, face, corners.map(({ x, y }) => ({ x: face.lengthMm - x, y })).reverse());
  }
}

/** Walls that reach the ceiling are dark on top, as on the plan. A low wall has a painted cap. */
export function addWallTops(context: SceneContext): void {
  const { voids, storey, meshes, wallTops, layout } = context;
  const gaps = voids
    .filter(({ topMm }) => topMm > storey.ceilingMm)
    .map(({ frame, opening }) => openingOutline(frame, opening, ROUNDING_MM));
  const tops = facetsLess(wallTops, gaps);
  const lowHeightsMm = new Set(layout.floor.walls.map(({ heightMm }) => heightMm));
  for (const top of tops) {
    meshes.wallTops.paint(isLevel(top.plane) && lowHeightsMm.has(top.plane.heightMm) ? JOINERY : WALL_TOP);
    addOnPlane(meshes.wallTops, bandsOf(top.rings), top.plane, 1);
    if (!isLevel(top.plane) || top.plane.heightMm <= storey.ceilingMm) addSteps(context, top, tops);
  }
}
