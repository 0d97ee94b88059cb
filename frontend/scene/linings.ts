import {
  boxAround,
  edgesOf,
  midpoint,
  openingOutline,
  type Ring,
  type Segment,
  type Stretch,
} from '@planner/plan/geometry';
import { ROUNDING_MM, subtract } from '@planner/plan/layout';
import { besideLine, PROBE_MM, stretchesWithin } from './facets';
import { CEILING, type Finish, JOINERY } from './finishes';
import { addFloorPatch, flooringBetween } from './floors';
import { type Hole, holesIn } from './panels';
import type { SceneContext, OpeningVoid } from './sceneContext';
import { addLevel, bandsOf, type Patch, patchOfQuad } from './triangulate';
import { loneWallFace, type WallSurface } from './wallFaces';
import { addWallFace } from './walls';

const REVEAL: Finish = { flooring: 'boards', wall: JOINERY };

function addReveal(
  context: SceneContext,
  cut: OpeningVoid,
  line: Segment,
  holes: readonly Hole[],
  stretch?: Stretch,
): void {
  const face = loneWallFace(line, { finish: REVEAL, floorMm: 0, ceilingMm: context.storey.ceilingMm }, holes);
  const { fromMm, toMm } = stretch ?? { fromMm: 0, toMm: face.lengthMm };
  addWallFace(context, face, { fromMm, toMm, bottomMm: cut.bottomMm, topMm: cut.topMm });
}

/** The masonry that an opening exposes at its sides: its jambs, and any wall that runs on behind it. */
function addReveals(context: SceneContext, cut: OpeningVoid): void {
  for (const { from: to, to: from } of edgesOf(cut.outline)) {
    const behind = besideLine({ from, to }, -PROBE_MM);
    const stretches = stretchesWithin(context.masonry(), behind);
    if (stretches.length === 0) continue;
    // Where two openings share a jamb, the earlier one draws it.
    const holes = [
      ...holesIn(context, behind).filter((hole) => hole.cut !== cut),
      ...holesIn(context, { from, to }).filter((hole) => hole.cut.order < cut.order),
    ];
    for (const stretch of stretches) addReveal(context, cut, { from, to }, holes, stretch);
  }
}

/** An opening's head and sill, less what its neighbours have taken of them or have drawn already. */
function addHeadAndSill(context: SceneContext, cut: OpeningVoid, neighbours: readonly OpeningVoid[]): void {
  const { meshes, storey } = context;
  const outlineOf = ({ frame, opening }: OpeningVoid): Ring => openingOutline(frame, opening, ROUNDING_MM);
  const whole = outlineOf(cut);
  const less = (takes: (other: OpeningVoid) => boolean): Patch => {
    const taken = neighbours.filter(takes);
    return taken.length > 0 ? bandsOf(subtract([whole], taken.map(outlineOf))) : patchOfQuad(whole);
  };
  const head = less(
    ({ bottomMm, topMm, order }) =>
      bottomMm <= cut.topMm && (topMm > cut.topMm || (topMm === cut.topMm && order < cut.order)),
  );
  const sill = less(
    ({ bottomMm, topMm, order }) =>
      topMm >= cut.bottomMm && (bottomMm < cut.bottomMm || (bottomMm === cut.bottomMm && order < cut.order)),
  );

  meshes.ceilings.paint(CEILING);
  // A gap in a low wall is under the rooms' own ceiling, or under the sky.
  if (cut.topMm < cut.wallMm || cut.wallMm === storey.ceilingMm)
    addLevel(meshes.ceilings, head, Math.min(cut.topMm, cut.wallMm), -1);
  meshes.wallTops.paint(JOINERY);
  if (cut.bottomMm > 0) return addLevel(meshes.wallTops, sill, cut.bottomMm, 1);
  const [a, b, c, d] = openingOutline(cut.frame, cut.opening, 10 * PROBE_MM);
  addFloorPatch(context, sill, flooringBetween(context, [midpoint(a, b), midpoint(c, d)]));
}

/** For each opening, how many faces it shows on at its whole width, with wall to spare on both sides. */
function countClearFaces({ voids }: SceneContext, faces: readonly WallSurface[]): Uint8Array {
  const counts = new Uint8Array(voids.length);
  for (const { holes, lengthMm } of faces) {
    for (const { fromMm, toMm, cut } of holes) {
      const isWhole = Math.abs(toMm - fromMm - cut.opening.widthMm) < ROUNDING_MM;
      if (isWhole && fromMm > PROBE_MM && toMm < lengthMm - PROBE_MM) counts[cut.order]++;
    }
  }
  return counts;
}

/** The inside of every opening. Most pass cleanly through one wall and touch no other opening, and need no search. */
export function addLinings(context: SceneContext, faces: readonly WallSurface[]): void {
  const clearFaces = countClearFaces(context, faces);
  for (const cut of context.voids) {
    const { outline } = cut;
    const neighbours = context.voidsNear(boxAround(outline)).filter((other) => other !== cut);
    if (neighbours.length === 0 && clearFaces[cut.order] === 2) {
      addReveal(context, cut, { from: outline[2], to: outline[1] }, []);
      addReveal(context, cut, { from: outline[0], to: outline[3] }, []);
    } else {
      addReveals(context, cut);
    }
    addHeadAndSill(context, cut, neighbours);
  }
}
