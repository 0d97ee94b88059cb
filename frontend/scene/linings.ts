import {
  advance,
  boxAround,
  directionTo,
  distance,
  edgesOf,
  leftOf,
  openingOutline,
  rayDistanceMm,
  type Ring,
  type Segment,
  type Stretch,
} from '@planner/plan/geometry';
import { ROUNDING_MM, subtract } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { type WallFace, FLAT } from './wallFaces';
import { CEILING, type Finish, JOINERY } from './finishes';
import { addThreshold } from './floors';
import { addLevel, bandsOf, type Patch, patchOfQuad } from './triangulate';
import { type Hole, holesIn, panelsAround } from './panels';
import type { SceneContext, Void } from './sceneContext';
import { addPanels } from './walls';

const BEHIND_MM = ROUNDING_MM + 0.5;
const REVEAL: Finish = { flooring: 'boards', wall: JOINERY };

/** The stretches of a line that lie in masonry. */
function buriedStretches(context: SceneContext, { from, to }: Segment): Stretch[] {
  const along = directionTo(from, to);
  const lengthMm = distance(from, to);
  const crossingsMm = context
    .masonry()
    .edgesIn(boxAround([from, to]))
    .map((edge) => rayDistanceMm(from, along, edge))
    .filter((mm) => mm > BEHIND_MM && mm < lengthMm - BEHIND_MM)
    .sort((a, b) => a - b);
  return [...crossingsMm, lengthMm]
    .map((toMm, i) => ({ fromMm: i ? crossingsMm[i - 1] : 0, toMm }))
    .filter(({ fromMm, toMm }) => context.masonry().covers(advance(from, along, (fromMm + toMm) / 2)));
}

function addReveal(
  context: SceneContext,
  cut: Void,
  from: Point,
  to: Point,
  holes: readonly Hole[],
  stretch?: Stretch,
): void {
  const along = directionTo(from, to);
  const lengthMm = distance(from, to);
  const reveal = { from, to, along, lit: along, lengthMm, start: FLAT, end: FLAT, holes, finish: REVEAL };
  const { fromMm, toMm } = stretch ?? { fromMm: 0, toMm: lengthMm };
  addPanels(
    context.meshes.walls,
    reveal,
    panelsAround({ fromMm, toMm, bottomMm: cut.bottomMm, topMm: cut.topMm }, holes),
  );
}

/** The masonry that an opening lays bare at its sides: its jambs, and any wall that runs on behind it. */
function addReveals(context: SceneContext, cut: Void): void {
  for (const { from: to, to: from } of edgesOf(cut.outline)) {
    const inwards = leftOf(directionTo(from, to));
    const behind = { from: advance(from, inwards, -BEHIND_MM), to: advance(to, inwards, -BEHIND_MM) };
    const stretches = buriedStretches(context, behind);
    if (stretches.length === 0) continue;
    // Where two openings share a jamb, the earlier one draws it.
    const holes = [
      ...holesIn(context, behind).filter((hole) => hole.cut !== cut),
      ...holesIn(context, { from, to }).filter((hole) => hole.cut.order < cut.order),
    ];
    for (const stretch of stretches) addReveal(context, cut, from, to, holes, stretch);
  }
}

/** An opening's head and sill, less what its neighbours have taken of them or have drawn already. */
function addHeadAndSill(context: SceneContext, cut: Void, neighbours: readonly Void[]): void {
  const { meshes, ceilingHeightMm } = context;
  const outlineOf = ({ frame, opening }: Void): Ring => openingOutline(frame, opening, ROUNDING_MM);
  const whole = outlineOf(cut);
  const less = (takes: (other: Void) => boolean): Patch => {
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
  addLevel(meshes.ceilings, head, Math.min(cut.topMm, ceilingHeightMm), -1);
  meshes.wallTops.paint(JOINERY);
  if (cut.bottomMm > 0) addLevel(meshes.wallTops, sill, cut.bottomMm, 1);
  else addThreshold(context, sill);
}

/** For each opening, how many faces it shows on at its whole width, with wall to spare on both sides. */
function countClearFaces({ voids }: SceneContext, faces: readonly WallFace[]): Uint8Array {
  const counts = new Uint8Array(voids.length);
  for (const { holes, lengthMm } of faces) {
    for (const { fromMm, toMm, cut } of holes) {
      const isWhole = Math.abs(toMm - fromMm - cut.opening.widthMm) < ROUNDING_MM;
      if (isWhole && fromMm > BEHIND_MM && toMm < lengthMm - BEHIND_MM) counts[cut.order]++;
    }
  }
  return counts;
}

/** The inside of every opening. Most go straight from air to air and touch no other, which leaves nothing to look up. */
export function addLinings(context: SceneContext, faces: readonly WallFace[]): void {
  const clearFaces = countClearFaces(context, faces);
  for (const cut of context.voids) {
    const { outline } = cut;
    const neighbours = context.voidsNear(boxAround(outline)).filter((other) => other !== cut);
    if (neighbours.length === 0 && clearFaces[cut.order] === 2) {
      addReveal(context, cut, outline[2], outline[1], []);
      addReveal(context, cut, outline[0], outline[3], []);
    } else {
      addReveals(context, cut);
    }
    addHeadAndSill(context, cut, neighbours);
  }
}
