import { advance, cross, doorSwing, leftOf, pointOnWall, type Ring, times } from '@planner/plan/geometry';
import { PARALLEL_SINE } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import { type Facade, mitredOff, offFacade } from './facades';
import { JOINERY, OUTDOORS } from './finishes';
import { rgb } from './MeshBuilder';
import { type Hole, holesIn, type Panel, panelsAround } from './panels';
import type { Site, Void } from './site';

// All trim lies beside an opening and never in it, so that the opening keeps the size that was measured.
const SKIRTING = { heightMm: 90, proudMm: 12 };
const CASING = { widthMm: 70, setBackMm: 5, proudMm: 20 };
const SILL = { thicknessMm: 32, proudMm: 48, hornMm: 90 };
const LEAF = { thicknessMm: 40, stileMm: 105, railSunkMm: 3, recessMm: 11, gapMm: 6 };
const GLAZING_BAR_MM = 36;
const PANE_MM = 750;
const HANDLE = rgb('#4A4F57');

/** A rectangle on the plan, clockwise: so far along a line from a point, and so far to its left. */
function strip(from: Point, along: Point, fromMm: number, toMm: number, nearMm: number, farMm: number): Ring {
  const at = (alongMm: number, leftMm: number): Point => advance(advance(from, along, alongMm), leftOf(along), leftMm);
  const [rightMm, leftMm] = nearMm < farMm ? [nearMm, farMm] : [farMm, nearMm];
  return [at(fromMm, leftMm), at(toMm, leftMm), at(toMm, rightMm), at(fromMm, rightMm)];
}

/** The stretches of a facade that come down to the floor. */
export const footingsOf = ({ lengthMm, holes }: Facade): Panel[] =>
  panelsAround({ fromMm: 0, toMm: lengthMm, bottomMm: 0, topMm: SKIRTING.heightMm }, holes).filter(
    ({ bottomMm }) => bottomMm === 0,
  );

export function addSkirting({ meshes: { trim } }: Site, facade: Facade, footings: readonly Panel[]): void {
  if (facade.finish === OUTDOORS || facade.finish.tiledWalls) return;
  trim.paint(JOINERY);
  for (const { fromMm, toMm, topMm } of footings) {
    const start = mitredOff(facade, fromMm, SKIRTING.proudMm);
    const end = mitredOff(facade, toMm, SKIRTING.proudMm);
    const startOnWall = offFacade(facade, fromMm, 0);
    const endOnWall = offFacade(facade, toMm, 0);
    trim.upright(start, end, 0, topMm);
    trim.level([start, end, endOnWall, startOnWall], topMm, 1);
    if (fromMm > 0) trim.upright(startOnWall, start, 0, topMm);
    if (toMm < facade.lengthMm) trim.upright(end, endOnWall, 0, topMm);
  }
}

const bareEnds = (board: Panel, atMm: number, boards: readonly Panel[]): Panel[] =>
  panelsAround(
    board,
    boards
      .filter((other) => other !== board && (other.fromMm === atMm || other.toMm === atMm))
      .map(({ bottomMm, topMm }) => ({ ...board, bottomMm, topMm })),
  );

/** The frame round an opening on one face of its wall, with a sill board under one that is off the floor. */
export function addCasing({ meshes: { trim }, ceilingHeightMm }: Site, facade: Facade, hole: Hole): void {
  const { fromMm, toMm, bottomMm, topMm, cut } = hole;
  const isBareGap = cut.opening.type === 'doorway' && topMm > ceilingHeightMm;
  if (isBareGap || Math.abs(cross(facade.along, cut.frame.along)) > PARALLEL_SINE) return;
  const margins = facade.holes.map((each) => ({
    fromMm: each.fromMm - CASING.setBackMm,
    toMm: each.toMm + CASING.setBackMm,
    bottomMm: each.bottomMm,
    topMm: each.topMm + CASING.setBackMm,
  }));
  const addBoards = (sidewaysMm: number, lowMm: number, highMm: number, proudMm: number): void => {
    const whole = {
      fromMm: Math.max(0, fromMm - sidewaysMm),
      toMm: Math.min(facade.lengthMm, toMm + sidewaysMm),
      bottomMm: Math.max(0, lowMm),
      topMm: Math.min(ceilingHeightMm - 1, highMm),
    };
    const boards = panelsAround(whole, margins);
    for (const board of boards) {
      const outline = strip(facade.from, facade.along, board.fromMm, board.toMm, 0, proudMm);
      trim.upright(outline[0], outline[1], board.bottomMm, board.topMm);
      trim.level(outline, board.topMm, 1);
      trim.level(outline, board.bottomMm, -1);
      // An end that butts on the next board is left out, or its edge would glint through the joint.
      for (const end of bareEnds(board, board.toMm, boards))
        trim.upright(outline[1], outline[2], end.bottomMm, end.topMm);
      for (const end of bareEnds(board, board.fromMm, boards))
        trim.upright(outline[3], outline[0], end.bottomMm, end.topMm);
    }
  };
  trim.paint(JOINERY);
  addBoards(CASING.widthMm, bottomMm, topMm + CASING.widthMm, CASING.proudMm);
  addBoards(SILL.hornMm, bottomMm - SILL.thicknessMm, bottomMm, SILL.proudMm);
}

/** A panelled leaf, open at a right angle as on the plan. It stops short of a wall that it would swing into. */
export function addDoorLeaf(site: Site, { frame, opening, topMm }: Void): void {
  const { leaves } = site.meshes;
  const { hinge: jamb, shut, open } = doorSwing(frame, opening);
  // Against a side wall it stands out as far as the skirting, or its panels would sink into the plaster.
  const midLeaf = advance(advance(jamb, open, opening.widthMm / 2), shut, CASING.proudMm);
  const sideWallMm = site.masonry().reachMm(midLeaf, times(shut, -1)) - CASING.proudMm;
  const hinge = advance(jamb, shut, Math.max(0, SKIRTING.proudMm + 3 - sideWallMm));
  const roomMm = site.masonry().reachMm(advance(advance(hinge, shut, 5), open, 5), open);
  const widthMm = Math.min(opening.widthMm, roomMm) - LEAF.gapMm;
  const lowMm = opening.sillMm + LEAF.gapMm;
  const highMm = topMm - LEAF.gapMm;
  const stileMm = Math.min(LEAF.stileMm, widthMm / 4, (highMm - lowMm) / 8);
  if (stileMm < LEAF.recessMm) return;

  const behind = cross(open, shut) > 0 ? 1 : -1;
  const addPiece = (fromMm: number, toMm: number, bottom: number, top: number, sunkMm = 0): void =>
    leaves.block(strip(hinge, open, fromMm, toMm, behind * sunkMm, behind * (LEAF.thicknessMm - sunkMm)), bottom, top);
  const lockMm = lowMm + (highMm - lowMm) * 0.48;
  const innerMm = widthMm - stileMm;
  leaves.paint(JOINERY, 0.99);
  addPiece(0, stileMm, lowMm, highMm);
  addPiece(innerMm, widthMm, lowMm, highMm);
  addPiece(stileMm, innerMm, lowMm, lowMm + stileMm * 1.8, LEAF.railSunkMm);
  addPiece(stileMm, innerMm, lockMm - stileMm * 0.7, lockMm + stileMm * 0.7, LEAF.railSunkMm);
  addPiece(stileMm, innerMm, highMm - stileMm, highMm, LEAF.railSunkMm);
  leaves.paint(JOINERY, 0.95);
  addPiece(stileMm, innerMm, lowMm + stileMm, highMm - stileMm, LEAF.recessMm);
  leaves.paint(HANDLE);
  addPiece(widthMm - stileMm * 1.6, widthMm - stileMm * 0.45, lockMm - 9, lockMm + 9, -28);
}

export const paneCount = (widthMm: number): number => Math.max(1, Math.round(widthMm / PANE_MM));

/** Glass halfway through the wall, parted by glazing bars. A door that overlaps the window takes its share away. */
export function addGlazing(site: Site, { frame, opening, topMm }: Void): void {
  const { glass, trim } = site.meshes;
  const { widthMm, sillMm } = opening;
  const from = pointOnWall(frame, opening.offsetMm, (frame.leftMm - frame.rightMm) / 2);
  const at = (mm: number): Point => advance(from, frame.along, mm);
  const doors = holesIn(site, { from, to: at(widthMm) }).filter(({ cut }) => cut.opening.type !== 'window');
  const piecesOf = (fromMm: number, toMm: number): Panel[] =>
    panelsAround({ fromMm, toMm, bottomMm: sillMm, topMm: Math.min(topMm, site.ceilingHeightMm) }, doors);

  for (const pane of piecesOf(0, widthMm)) {
    glass.upright(at(pane.fromMm), at(pane.toMm), pane.bottomMm, pane.topMm);
    glass.upright(at(pane.toMm), at(pane.fromMm), pane.bottomMm, pane.topMm);
  }
  const panes = paneCount(widthMm);
  const halfMm = GLAZING_BAR_MM / 2;
  trim.paint(JOINERY);
  for (let i = 1; i < panes; i++) {
    for (const bar of piecesOf((widthMm * i) / panes - halfMm, (widthMm * i) / panes + halfMm)) {
      trim.block(strip(from, frame.along, bar.fromMm, bar.toMm, -halfMm, halfMm), bar.bottomMm, bar.topMm);
    }
  }
}
