import {
  advance,
  boxAround,
  clamp,
  cross,
  directionTo,
  distance,
  doorKindOf,
  type DoorLeaf,
  doorLeaves,
  type DoorSwing,
  doorSwing,
  leftOf,
  minus,
  rayDistanceMm,
  type Segment,
  times,
} from '@planner/plan/geometry';
import { otherSide, spaceAt } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { JOINERY, STEEL } from './finishes';
import { type MeshBuilder, METRES_PER_MM } from './MeshBuilder';
import type { SceneContext, OpeningVoid } from './sceneContext';

const THICKNESS_MM = 40;
/** A side wall further off than this matters neither to a leaf nor to the trim behind it. */
const NEAR_MM = 60;
const GAP_MM = 6;
const SMALLEST_MM = 50;
/** How far from the door's wall, and from its jamb, a line must run to be clear of them whatever the rounding. */
const CLEAR_MM = 5;
/** How far apart the two panels of a folded pair stand at the wall. */
const FOLD_MM = 170;
/** A sliding leaf hangs clear of the frame round the opening. */
const SLIDING = { offWallMm: 24, trackMm: 45 };
const GARAGE = { sectionMm: 500, jointMm: 14, trackMm: 50, aboveHeadMm: 90 };

/** A door leaf that stands open. The line is its face towards the opening, from the hinge. */
export interface Leaf extends Segment {
  readonly widthMm: number;
  readonly thicknessMm: number;
  /** From its face back to a side wall. Infinity if none is near. */
  readonly spareMm: number;
  readonly bottomMm: number;
  readonly topMm: number;
  /** The unit directions from the hinge along the leaf, and across the opening. */
  readonly open: Point;
  readonly shut: Point;
}

/**
 * Open at a right angle as on the plan, and wholly behind its jamb. Beside a wall it is as thin as it must be to fit
 * there, and it stops short of a wall that it would swing into.
 */
function leafOf(context: SceneContext, { opening, topMm, wallMm }: OpeningVoid, hung: DoorLeaf): Leaf {
  const { hinge: jamb, shut, open } = hung;
  const halfMm = hung.widthMm / 2;
  const middle = advance(jamb, shut, halfMm);
  const edges = context.masonry().edgesIn(boxAround([advance(jamb, open, hung.widthMm), middle], NEAR_MM));
  // A line that starts in a pier beside the jamb is not stopped by the face that it comes out of.
  const reachMm = (from: Point, direction: Point): number =>
    edges
      .filter((edge) => cross(minus(edge.to, edge.from), direction) > 0)
      .reduce((mm, edge) => Math.min(mm, rayDistanceMm(from, direction, edge)), Infinity);

  // Negative where a side wall overlaps the opening, and the leaf then lies on that wall.
  const back = times(shut, -1);
  const spareMm =
    Math.max(reachMm(advance(middle, open, CLEAR_MM), back), reachMm(advance(middle, open, halfMm), back)) - halfMm;
  const from = advance(jamb, shut, Math.max(0, -spareMm));
  const thicknessMm = clamp(spareMm, 0, THICKNESS_MM);
  const roomAt = (offFaceMm: number): number =>
    reachMm(advance(advance(from, shut, offFaceMm), open, CLEAR_MM), open) + CLEAR_MM;
  const roomMm = Math.min(roomAt(CLEAR_MM), roomAt(CLEAR_MM - thicknessMm));
  const widthMm = Math.min(hung.widthMm, roomMm) - GAP_MM;
  return {
    from,
    to: advance(from, open, widthMm),
    widthMm,
    thicknessMm,
    spareMm,
    bottomMm: opening.sillMm + GAP_MM,
    topMm: Math.min(topMm, wallMm) - GAP_MM,
    open,
    shut,
  };
}

/** The second panel of a folded pair, from the tip of the first back to the wall. */
function foldedBack(leaf: Leaf): Leaf[] {
  if (leaf.spareMm < FOLD_MM + THICKNESS_MM) return [];
  const from = advance(leaf.from, leaf.shut, -FOLD_MM);
  const to = advance(leaf.to, leaf.shut, -THICKNESS_MM);
  const open = directionTo(from, to);
  const shut = times(leftOf(open), -Math.sign(cross(leaf.open, leaf.shut)));
  return [{ ...leaf, from, to, open, shut, widthMm: distance(from, to) }];
}

/** Slid back along the wall, as far as there is wall to hang on. With none, it is taken to be in a pocket. */
function slidingLeaf(context: SceneContext, { frame, opening, topMm, wallMm }: OpeningVoid): Leaf {
  const { hinge: jamb, shut, open: outwards } = doorSwing(frame, opening);
  const back = times(shut, -1);
  const reachAt = (offMm: number): number => context.masonry().reachMm(advance(jamb, outwards, offMm), back);
  const offMm = SLIDING.offWallMm + THICKNESS_MM;
  const widthMm = Math.min(opening.widthMm, reachAt(-CLEAR_MM), reachAt(offMm)) - GAP_MM;
  const to = advance(jamb, outwards, offMm);
  return {
    from: advance(to, back, widthMm),
    to,
    widthMm,
    thicknessMm: THICKNESS_MM,
    spareMm: Infinity,
    bottomMm: opening.sillMm + GAP_MM,
    topMm: Math.min(topMm, wallMm) - GAP_MM,
    open: shut,
    shut: outwards,
  };
}

function leavesIn(context: SceneContext, cut: OpeningVoid): Leaf[] {
  const kind = doorKindOf(cut.opening);
  if (kind === 'sliding') return [slidingLeaf(context, cut)];
  const leaves = doorLeaves(cut).map((hung) => leafOf(context, cut, hung));
  return kind === 'folding' ? [...leaves, ...leaves.flatMap(foldedBack)] : leaves;
}

export const leavesOf = (context: SceneContext): Leaf[] =>
  context.voids
    .flatMap((cut) => leavesIn(context, cut))
    .filter(({ widthMm, bottomMm, topMm }) => Math.min(widthMm, topMm - bottomMm) >= SMALLEST_MM);

/** A sliding door's track, or a garage door, which lies open on its tracks under the ceiling. */
export function addDoorGear(context: SceneContext, cut: OpeningVoid): void {
  const { trim } = context.meshes;
  const { frame, opening, topMm, wallMm } = cut;
  const kind = doorKindOf(opening);
  if ((kind !== 'sliding' && kind !== 'garage') || topMm > wallMm) return;
  const { swing = 'right', widthMm } = opening;
  const middleOf = ({ hinge, shut, open }: DoorSwing): Point =>
    advance(advance(hinge, shut, widthMm / 2), open, NEAR_MM);
  const isIndoors = kind === 'sliding' || spaceAt(context.layout, middleOf(doorSwing(frame, opening)));
  const hung = doorSwing(frame, { ...opening, swing: isIndoors ? swing : otherSide(swing) });
  /** Between two distances across the opening from the hinge, and two out from the wall. */
  const addBlock = ([fromMm, toMm]: number[], [nearMm, farMm]: number[], bottomMm: number, heightMm: number): void => {
    const at = (acrossMm: number, outMm: number): Point =>
      advance(advance(hung.hinge, hung.shut, acrossMm), hung.open, outMm);
    const corners = [at(fromMm, nearMm), at(toMm, nearMm), at(toMm, farMm), at(fromMm, farMm)];
    trim.block(
      cross(hung.shut, hung.open) > 0 ? corners : corners.reverse(),
      bottomMm,
      Math.min(wallMm - 1, bottomMm + heightMm),
    );
  };

  trim.paint(STEEL);
  if (kind === 'sliding') {
    const behindMm = Math.max(0, slidingLeaf(context, cut).widthMm);
    return addBlock([-behindMm, widthMm], [0, SLIDING.offWallMm + THICKNESS_MM + GAP_MM], topMm, SLIDING.trackMm);
  }
  const depthMm = Math.min(opening.heightMm, context.masonry().reachMm(middleOf(hung), hung.open));
  const bottomMm = Math.max(topMm, Math.min(topMm + GARAGE.aboveHeadMm, wallMm - 2 * GARAGE.trackMm));
  for (const acrossMm of [-GARAGE.trackMm, widthMm]) {
    addBlock([acrossMm, acrossMm + GARAGE.trackMm], [0, depthMm], bottomMm, GARAGE.trackMm);
    addBlock([acrossMm, acrossMm + GARAGE.trackMm], [0, GARAGE.trackMm], opening.sillMm, bottomMm - opening.sillMm);
  }
  trim.paint(JOINERY, 0.92);
  for (let outMm = 0; outMm < depthMm - GARAGE.jointMm; outMm += GARAGE.sectionMm) {
    addBlock(
      [0, widthMm],
      [outMm + GARAGE.jointMm, Math.min(depthMm, outMm + GARAGE.sectionMm)],
      bottomMm + GAP_MM,
      THICKNESS_MM,
    );
  }
}

/** The shader draws the panels and the handle, so that nothing of them stands out into the opening. */
function addFace(mesh: MeshBuilder, leaf: Leaf, hinge: Point, tip: Point, normal: Point): void {
  const { bottomMm, topMm } = leaf;
  const widthM = leaf.widthMm * METRES_PER_MM;
  const heightM = (topMm - bottomMm) * METRES_PER_MM;
  mesh.facing(normal.x, normal.y, 0);
  const hingeFoot = mesh.vertex(hinge.x, hinge.y, bottomMm, 0, 0, widthM, heightM);
  const hingeTop = mesh.vertex(hinge.x, hinge.y, topMm, 0, heightM, widthM, heightM);
  const tipFoot = mesh.vertex(tip.x, tip.y, bottomMm, widthM, 0, widthM, heightM);
  const tipTop = mesh.vertex(tip.x, tip.y, topMm, widthM, heightM, widthM, heightM);
  if (cross(leaf.open, normal) < 0) mesh.quad(tipFoot, hingeFoot, hingeTop, tipTop);
  else mesh.quad(hingeFoot, tipFoot, tipTop, hingeTop);
}

export function addLeaf({ meshes: { leaves } }: SceneContext, leaf: Leaf): void {
  const { from, to, open, shut, thicknessMm, bottomMm, topMm } = leaf;
  const back = times(shut, -1);
  const backFrom = advance(from, back, thicknessMm);
  const backTo = advance(to, back, thicknessMm);
  leaves.paint(JOINERY, 0.99);
  addFace(leaves, leaf, from, to, shut);
  addFace(leaves, leaf, backFrom, backTo, back);
  const outline = cross(open, shut) < 0 ? [from, to, backTo, backFrom] : [backFrom, backTo, to, from];
  leaves.upright(outline[1], outline[2], bottomMm, topMm);
  leaves.level(outline, topMm, 1);
}
