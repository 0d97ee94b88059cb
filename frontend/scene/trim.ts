import { advance, boxAround, cross, dot, indexByBox, leftOf, minus, pointOnWall } from '@planner/plan/geometry';
import { PARALLEL_SINE } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { gapsBeside, type WallSurface, mitredOff, offWallFace } from './wallFaces';
import { JOINERY, OUTDOORS } from './finishes';
import type { Leaf } from './doors';
import type { MeshBuilder } from './MeshBuilder';
import { type Hole, holesIn, type Panel, panelsAround } from './panels';
import type { SceneContext, OpeningVoid } from './sceneContext';

// All trim lies beside an opening and never in it, so that the opening keeps the size that was measured.
const SKIRTING = { heightMm: 90, proudMm: 12 };
const CASING = { widthMm: 70, setBackMm: 5, proudMm: 20 };
const SILL = { thicknessMm: 32, proudMm: 48, hornMm: 90 };

/** The stretches of a face that come down to the floor, round these gaps. */
export function footingsOf({ lengthMm }: WallSurface, gaps: readonly Panel[]): Panel[] {
  const whole = { fromMm: 0, toMm: lengthMm, bottomMm: 0, topMm: SKIRTING.heightMm };
  return gaps.length === 0 ? [whole] : panelsAround(whole, gaps).filter(({ bottomMm }) => bottomMm === 0);
}

/** The part of a face that a door leaf covers, and how far off it the leaf's face is. */
export interface CoveredStretch extends Panel {
  readonly offMm: number;
}

/** Finds where door leaves lie so close to a face that its trim could come through them. */
export function coversOn(leaves: readonly Leaf[]): (face: WallSurface) => CoveredStretch[] {
  const close = leaves.filter(({ spareMm }) => spareMm <= SILL.proudMm);
  if (close.length === 0) return () => [];
  const near = indexByBox(close, ({ from, to }) => boxAround([from, to], SILL.proudMm));
  return ({ from, to, along }) =>
    near(boxAround([from, to])).flatMap(({ bottomMm, topMm, ...leaf }) => {
      const ends = [minus(leaf.from, from), minus(leaf.to, from)];
      const offMm = Math.max(...ends.map((end) => Math.abs(dot(end, leftOf(along)))));
      const [fromMm, toMm] = ends.map((end) => dot(end, along)).sort((a, b) => a - b);
      // It is taken a little large, so that no stub of trim is left under it or between its hinge and the corner.
      const cover = { fromMm: fromMm - 1, toMm: toMm + 1, bottomMm: bottomMm - SKIRTING.heightMm, topMm, offMm };
      return offMm <= SILL.proudMm ? [cover] : [];
    });
}

const isParallel = ({ along }: WallSurface, { frame }: OpeningVoid): boolean =>
  Math.abs(cross(along, frame.along)) <= PARALLEL_SINE;

/** Where a face slants into another wall, trim that stands so far proud of it may reach an opening in that wall. */
function gapsAtFront(context: SceneContext, face: WallSurface, proudMm: number): Panel[] {
  const { start, end, holes, lengthMm } = face;
  if (!start.isAcute && !end.isAcute && holes.every(({ cut }) => isParallel(face, cut))) return [];
  return [0.25, 0.5, 0.75, 1].flatMap((share) => {
    const [from, to] = [0, lengthMm].map((mm) => offWallFace(face, mm, proudMm * share));
    return holesIn(context, { from, to });
  });
}

export function addSkirting(
  context: SceneContext,
  face: WallSurface,
  footings: readonly Panel[],
  covers: readonly CoveredStretch[],
): void {
  if (face.finish === OUTDOORS || face.finish.tiledWalls) return;
  const { trim } = context.meshes;
  const gaps = [
    ...covers.filter(({ offMm }) => offMm < SKIRTING.proudMm + 1),
    ...gapsAtFront(context, face, SKIRTING.proudMm),
    ...gapsBeside(face, context.holesInFloor, SKIRTING.proudMm),
  ];
  const boards = gaps.length > 0 ? footingsOf(face, [...face.holes, ...gaps]) : footings;
  trim.paint(JOINERY);
  for (const { fromMm, toMm, topMm } of boards) {
    const start = mitredOff(face, fromMm, SKIRTING.proudMm);
    const end = mitredOff(face, toMm, SKIRTING.proudMm);
    const startOnWall = offWallFace(face, fromMm, 0);
    const endOnWall = offWallFace(face, toMm, 0);
    trim.upright(start, end, 0, topMm);
    trim.level([start, end, endOnWall, startOnWall], topMm, 1);
    if (fromMm > 0) trim.upright(startOnWall, start, 0, topMm);
    if (toMm < face.lengthMm) trim.upright(end, endOnWall, 0, topMm);
  }
}

const bareEnds = (board: Panel, atMm: number, boards: readonly Panel[]): Panel[] =>
  panelsAround(
    board,
    boards
      .filter((other) => other !== board && (other.fromMm === atMm || other.toMm === atMm))
      .map(({ bottomMm, topMm }) => ({ ...board, bottomMm, topMm })),
  );

function addBoards(trim: MeshBuilder, face: WallSurface, boards: readonly Panel[], proudMm: number): void {
  for (const board of boards) {
    const { fromMm, toMm, bottomMm, topMm } = board;
    const outline = [
      offWallFace(face, fromMm, proudMm),
      offWallFace(face, toMm, proudMm),
      offWallFace(face, toMm, 0),
      offWallFace(face, fromMm, 0),
    ];
    trim.upright(outline[0], outline[1], bottomMm, topMm);
    trim.level(outline, topMm, 1);
    if (bottomMm > 0) trim.level(outline, bottomMm, -1);
    // An end that butts on the next board is left out, or its edge would glint through the joint.
    for (const end of bareEnds(board, toMm, boards)) trim.upright(outline[1], outline[2], end.bottomMm, end.topMm);
    for (const end of bareEnds(board, fromMm, boards)) trim.upright(outline[3], outline[0], end.bottomMm, end.topMm);
  }
}

/** The frame round an opening on one face of its wall, with a sill board under one that is off the floor. */
export function addCasing(
  context: SceneContext,
  face: WallSurface,
  hole: Hole,
  covers: readonly CoveredStretch[],
): void {
  const { ceilingMm } = context.storey;
  const { trim } = context.meshes;
  const { fromMm, toMm, bottomMm, topMm, cut } = hole;
  const { along, lengthMm } = face;
  const isBareGap = topMm > ceilingMm && (cut.opening.type === 'doorway' || cut.wallMm < ceilingMm);
  if (isBareGap || !isParallel(face, cut)) return;
  const reachMm = SILL.hornMm + CASING.setBackMm;
  const proudMm = bottomMm > 0 ? SILL.proudMm : CASING.proudMm;
  const gaps = [
    ...face.holes,
    ...covers.filter(({ offMm }) => offMm < proudMm + 1),
    ...gapsAtFront(context, face, proudMm),
  ];
  const inReach = gaps.filter((each) => each.fromMm < toMm + reachMm && each.toMm > fromMm - reachMm);

  const draw = (): void => {
    const margins = inReach.map((each) => ({
      fromMm: each.fromMm - CASING.setBackMm,
      toMm: each.toMm + CASING.setBackMm,
      bottomMm: each.bottomMm,
      topMm: each.topMm + CASING.setBackMm,
    }));
    const boardsOf = (sidewaysMm: number, lowMm: number, highMm: number): Panel[] =>
      panelsAround(
        {
          fromMm: Math.max(0, fromMm - sidewaysMm),
          toMm: Math.min(lengthMm, toMm + sidewaysMm),
          bottomMm: Math.max(0, lowMm),
          topMm: Math.min(cut.wallMm - 1, highMm),
        },
        margins,
      );
    trim.paint(JOINERY);
    addBoards(trim, face, boardsOf(CASING.widthMm, bottomMm, topMm + CASING.widthMm), CASING.proudMm);
    addBoards(trim, face, boardsOf(SILL.hornMm, bottomMm - SILL.thicknessMm, bottomMm), SILL.proudMm);
  };

  const isWhole = inReach.length === 1 && fromMm >= SILL.hornMm && toMm <= lengthMm - SILL.hornMm;
  if (!isWhole) return draw();
  // Frames whose far ends agree to a sixteenth of a millimetre are the same frame.
  const steps = (toMm - fromMm) * 16;
  const key = `${Math.round(along.x * steps)} ${Math.round(along.y * steps)} ${bottomMm} ${topMm} ${cut.wallMm}`;
  trim.stamp(key, offWallFace(face, fromMm, 0), draw);
}

/** One clear pane halfway through the wall. A door that overlaps the window takes its share away. */
export function addGlass(context: SceneContext, { frame, opening, topMm, wallMm }: OpeningVoid): void {
  const { glass } = context.meshes;
  const { widthMm, sillMm } = opening;
  const from = pointOnWall(frame, opening.offsetMm, (frame.leftMm - frame.rightMm) / 2);
  const at = (mm: number): Point => advance(from, frame.along, mm);
  const doors = holesIn(context, { from, to: at(widthMm) }).filter(({ cut }) => cut.opening.type !== 'window');
  const whole = { fromMm: 0, toMm: widthMm, bottomMm: sillMm, topMm: Math.min(topMm, wallMm) };
  for (const pane of panelsAround(whole, doors)) {
    glass.upright(at(pane.fromMm), at(pane.toMm), pane.bottomMm, pane.topMm);
    glass.upright(at(pane.toMm), at(pane.fromMm), pane.bottomMm, pane.topMm);
  }
}
