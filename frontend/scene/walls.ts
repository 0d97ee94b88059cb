import { solidsWithout } from '@planner/plan/layout';
import type { WallFace } from './wallFaces';
import { WALL_TOP } from './finishes';
import { addLevel, bandsOf } from './triangulate';
import { type MeshBuilder, METRES_PER_MM } from './MeshBuilder';
import { insertInOrder, type Panel, panelsAround } from './panels';
import { OVERRUN_MM, type SceneContext } from './sceneContext';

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

/**
 * Panels side by side on one face. Each side of a panel has a vertex wherever a neighbour's edge meets it, or the
 * seam between them would sparkle.
 */
export function addPanels(mesh: MeshBuilder, face: WallFace, panels: readonly Panel[]): void {
  const { from, along, lit, lengthMm, start, end, finish } = face;
  const startM = UNSHADED_M * (1 - start.depth) ** 3;
  const endM = UNSHADED_M * (1 - end.depth) ** 3;
  const vertexAt = (alongMm: number, heightMm: number): number =>
    mesh.patternedVertex(
      from.x + along.x * alongMm,
      from.y + along.y * alongMm,
      heightMm,
      startM + alongMm * METRES_PER_MM,
      endM + (lengthMm - alongMm) * METRES_PER_MM,
      finish.tiledWalls ? 1 : 0,
    );

  mesh.facing(lit.y, -lit.x, 0);
  mesh.paint(finish.wall);
  for (const panel of panels) {
    let atStart = vertexAt(panel.fromMm, panel.bottomMm);
    let atEnd = vertexAt(panel.toMm, panel.bottomMm);
    for (const heightMm of stopsUpSide(panels, panel, panel.fromMm)) {
      mesh.triangle(atEnd, atStart, (atStart = vertexAt(panel.fromMm, heightMm)));
    }
    for (const heightMm of stopsUpSide(panels, panel, panel.toMm)) {
      mesh.triangle(atEnd, atStart, (atEnd = vertexAt(panel.toMm, heightMm)));
    }
  }
}

export function addWallFace({ meshes, ceilingHeightMm }: SceneContext, face: WallFace): void {
  const whole = { fromMm: 0, toMm: face.lengthMm, bottomMm: -OVERRUN_MM, topMm: ceilingHeightMm + OVERRUN_MM };
  addPanels(meshes.walls, face, panelsAround(whole, face.holes));
}

export function addWallTops({ layout, voids, ceilingHeightMm, meshes }: SceneContext): void {
  const fullHeight = voids.filter(({ topMm }) => topMm > ceilingHeightMm);
  meshes.wallTops.paint(WALL_TOP);
  addLevel(meshes.wallTops, bandsOf(solidsWithout(layout, fullHeight)), ceilingHeightMm + OVERRUN_MM, 1);
}
