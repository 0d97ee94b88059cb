import {
  advance,
  boxAround,
  clamp,
  cross,
  type DoorLeaf,
  doorLeaves,
  minus,
  rayDistanceMm,
  type Segment,
  times,
} from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { JOINERY } from './finishes';
import { type MeshBuilder, METRES_PER_MM } from './MeshBuilder';
import type { SceneContext, Void } from './sceneContext';

const THICKNESS_MM = 40;
/** A side wall further off than this matters neither to a leaf nor to the trim behind it. */
const NEAR_MM = 60;
const GAP_MM = 6;
const SMALLEST_MM = 50;
/** How far from the door's wall, and from its jamb, a line must run to be clear of them whatever the rounding. */
const CLEAR_MM = 5;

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
function leafOf(context: SceneContext, { opening, topMm }: Void, hung: DoorLeaf): Leaf {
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
    topMm: topMm - GAP_MM,
    open,
    shut,
  };
}

export const leavesOf = (context: SceneContext): Leaf[] =>
  context.voids
    .flatMap((cut) => doorLeaves(cut).map((hung) => leafOf(context, cut, hung)))
    .filter(({ widthMm, bottomMm, topMm }) => Math.min(widthMm, topMm - bottomMm) >= SMALLEST_MM);

/** The shader draws the panels and the handle, so that nothing of them stands out into the opening. */
function addFace(mesh: MeshBuilder, leaf: Leaf, hinge: Point, tip: Point, normal: Point): void {
  const { bottomMm, topMm } = leaf;
  const widthM = leaf.widthMm * METRES_PER_MM;
  const heightM = (topMm - bottomMm) * METRES_PER_MM;
  mesh.facing(normal.x, normal.y, 0);
  const hingeFoot = mesh.patternedVertex(hinge.x, hinge.y, bottomMm, 0, 0, widthM, heightM);
  const hingeTop = mesh.patternedVertex(hinge.x, hinge.y, topMm, 0, heightM, widthM, heightM);
  const tipFoot = mesh.patternedVertex(tip.x, tip.y, bottomMm, widthM, 0, widthM, heightM);
  const tipTop = mesh.patternedVertex(tip.x, tip.y, topMm, widthM, heightM, widthM, heightM);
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
