import { advance, directionTo } from '@planner/plan/geometry';
import { type HeightFacet, facetsLess, isLevel, levelPlane, stepsUpFrom } from './facets';
import { CEILING, SLATE } from './finishes';
import type { SceneContext } from './sceneContext';
import { addOnPlane, patchesOf } from './triangulate';

/** The upright faces where a ceiling steps up to a higher one, or to the head of an opening: a dormer's cheeks, say. */
function addSteps({ meshes, voids, storey }: SceneContext, ceilings: readonly HeightFacet[]): void {
  const lowered = ceilings.filter(({ plane }) => !isLevel(plane) || plane.heightMm < storey.ceilingMm);
  if (lowered.length === 0) return;
  const heads = voids.map(({ outline, topMm }) => ({ rings: [outline], plane: levelPlane(topMm) }));
  const neighbours = [...ceilings, ...heads];
  for (const { edge, face } of lowered.flatMap((facet) => stepsUpFrom(facet, neighbours))) {
    const along = directionTo(edge.from, edge.to);
    meshes.ceilings.polygon(face.map(({ x, y }) => ({ ...advance(edge.from, along, x), heightMm: y })));
  }
}

/** Ceilings face down, so from above the rooms lie open. A slope on the top floor is also a roof, seen from outdoors. */
export function addCeilings(context: SceneContext): void {
  const { meshes, storey, holesInCeiling } = context;
  const ceilings = facetsLess(context.ceilings, holesInCeiling);
  meshes.ceilings.paint(CEILING);
  meshes.roofs.paint(SLATE);
  for (const { rings, plane } of ceilings) {
    for (const patch of patchesOf(rings)) {
      addOnPlane(meshes.ceilings, patch, plane, -1);
      if (storey.isTop && !isLevel(plane)) addOnPlane(meshes.roofs, patch, plane, 1);
    }
  }
  addSteps(context, ceilings);
}
