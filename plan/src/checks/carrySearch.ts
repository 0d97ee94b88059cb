// Two best-first searches, one from each end, over cells of position and heading. A cell holds the first pose to reach
// it. Each move is pushed clear of the walls, which leads it into doorways and round corners, and is then verified.
import TinyQueue from 'tinyqueue';
import { advance, clamp, directionAt, distance, nearestOnSegment } from '../geometry';
import type { Point } from '../model';
import { type BoxPose, type MovingBox, poseBetween } from './movingBox';

interface CarriedPose extends BoxPose {
  /** It had no room here for the usual margin. */
  readonly isTight: boolean;
}

/** Either a verified path, or the pose that got furthest from the start. */
export type SearchResult = { readonly path: readonly BoxPose[] } | { readonly furthest?: BoxPose };

interface SearchNode extends CarriedPose {
  readonly cost: number;
  readonly toGoMm: number;
  readonly previous?: SearchNode;
  /** From the previous pose, up to and with this one. */
  readonly way: readonly CarriedPose[];
}

interface SearchTree {
  readonly cells: Map<number, SearchNode>;
  readonly queue: TinyQueue<SearchNode>;
  readonly toGoMm: (point: Point) => number;
  furthest?: SearchNode;
}

const ROOMY = { cellMm: 320, turnDeg: 15 };
const TIGHT = { cellMm: 80, turnDeg: 3.75 };
const ROOMY_MARGIN_MM = 20;
const MARGINS_MM = [ROOMY_MARGIN_MM, 8, 3];
const LEAST_MARGIN_MM = 0.5;
const MOST_BENDS = 2;
const POSES_PER_SLICE = 20;
/** Weighs the way still to go against the way so far. Over 1, it finds a path sooner, though not the shortest. */
const GREED = 3;

function cellOf({ x, y, headingDeg }: BoxPose, isTight: boolean): number {
  const { cellMm, turnDeg } = isTight ? TIGHT : ROOMY;
  const turns = 180 / turnDeg;
  const turn = ((Math.round(headingDeg / turnDeg) % turns) + turns) % turns;
  return ((Math.round(x / cellMm) * 2 ** 20 + Math.round(y / cellMm)) * 128 + turn) * 2 + Number(isTight);
}

/** About how far it is from a point to the end of a guide line, by way of that line. */
function distancesAlong(guide: readonly Point[]): (point: Point) => number {
  const legs = guide.slice(1).map((to, i) => ({ from: guide[i], to }));
  const afterMm = legs.map((_, i) => legs.slice(i + 1).reduce((mm, { from, to }) => mm + distance(from, to), 0));
  return (point) => {
    let [offMm, toGoMm] = [Infinity, 0];
    legs.forEach((leg, i) => {
      const foot = nearestOnSegment(point, leg);
      const mm = distance(point, foot);
      if (mm < offMm) [offMm, toGoMm] = [mm, 2 * mm + distance(foot, leg.to) + afterMm[i]];
    });
    return toGoMm;
  };
}

/** The nearest free pose, with the widest margin that there is room for. */
function settledAt(box: MovingBox, pose: BoxPose, withinMm: number): CarriedPose | undefined {
  if (box.isClear(pose, ROOMY_MARGIN_MM)) return { ...pose, isTight: false };
  const touching = box.cleared(pose, LEAST_MARGIN_MM, withinMm);
  if (!touching) return undefined;
  for (const marginMm of MARGINS_MM) {
    const eased = box.cleared(touching, marginMm, 4 * ROOMY_MARGIN_MM);
    if (eased) return { ...eased, isTight: marginMm < ROOMY_MARGIN_MM };
  }
  return { ...touching, isTight: true };
}

/** The poses that lead on to one, ending with it. A straight move that clips a corner is bent round it. */
function wayBetween(box: MovingBox, from: BoxPose, to: CarriedPose, bends = MOST_BENDS): CarriedPose[] | undefined {
  if (box.canMove(from, to)) return [to];
  const middle = bends > 0 ? settledAt(box, poseBetween(from, to, 0.5), TIGHT.cellMm) : undefined;
  const first = middle && wayBetween(box, from, middle, bends - 1);
  const second = first && wayBetween(box, middle, to, bends - 1);
  return second && [...first, ...second];
}

function movesFrom({ x, y, headingDeg, isTight }: CarriedPose): BoxPose[] {
  const { cellMm, turnDeg } = isTight ? TIGHT : ROOMY;
  const slid = [0, 90, 180, 270].map((degrees) => ({
    ...advance({ x, y }, directionAt(headingDeg + degrees), 1.1 * cellMm),
    headingDeg,
  }));
  return [...slid, { x, y, headingDeg: headingDeg + turnDeg }, { x, y, headingDeg: headingDeg - turnDeg }];
}

function chainTo(node: SearchNode): CarriedPose[] {
  const nodes: SearchNode[] = [];
  for (let at: SearchNode | undefined = node; at; at = at.previous) nodes.push(at);
  return nodes.reverse().flatMap(({ way }) => way);
}

/** Both trees' poses as one path, if the box can pass between them. Half a turn leaves a box as it was. */
function joined(box: MovingBox, first: SearchNode, second: SearchNode): CarriedPose[] | undefined {
  const byDeg = 180 * Math.round((first.headingDeg - second.headingDeg) / 180);
  const turned = (pose: CarriedPose): CarriedPose => ({ ...pose, headingDeg: pose.headingDeg + byDeg });
  const [meeting, ...rest] = chainTo(second).map(turned).reverse();
  const way = wayBetween(box, first, meeting);
  return way && [...chainTo(first), ...way, ...rest];
}

export interface SearchTask {
  readonly box: MovingBox;
  /** From the start to the end, as a small circle would go. */
  readonly guide: readonly Point[];
  /** Free poses at each end. */
  readonly starts: readonly BoxPose[];
  readonly ends: readonly BoxPose[];
}

/** Yields every few poses, with the share of the way that the two searches have covered. */
export function* searchCarry({ box, guide, starts, ends }: SearchTask): Generator<number, SearchResult> {
  const trees = [guide, [...guide].reverse()].map((line): SearchTree => ({
    cells: new Map(),
    queue: new TinyQueue<SearchNode>([], (a, b) => a.cost + GREED * a.toGoMm - b.cost - GREED * b.toGoMm),
    toGoMm: distancesAlong(line),
  }));

  let path: CarriedPose[] | undefined;

  /** False if the pose can't be got to. */
  function add(side: number, pose: CarriedPose | undefined, previous?: SearchNode): boolean {
    if (!pose) return false;
    const tree = trees[side];
    const cell = cellOf(pose, pose.isTight);
    if (tree.cells.has(cell)) return true;
    const way = previous ? wayBetween(box, previous, pose) : [pose];
    if (!way) return false;
    const cost = previous ? previous.cost + (pose.isTight ? TIGHT : ROOMY).cellMm / 2 : 0;
    const node = { ...pose, cost, toGoMm: tree.toGoMm(pose), previous, way };
    tree.cells.set(cell, node);
    tree.queue.push(node);
    if (node.toGoMm < (tree.furthest?.toGoMm ?? Infinity)) tree.furthest = node;
    const other = trees[1 - side].cells.get(cell);
    path ??= other && (side === 0 ? joined(box, node, other) : joined(box, other, node));
    return true;
  }

  function expand(side: number, node: SearchNode): void {
    for (const move of movesFrom(node)) {
      if (!node.isTight && trees[side].cells.has(cellOf(move, false))) continue;
      if (add(side, settledAt(box, move, 1.5 * ROOMY.cellMm), node) || node.isTight) continue;
      // A whole step may be too much where a smaller one would lead into a tight place.
      const small = settledAt(box, poseBetween(node, move, TIGHT.turnDeg / ROOMY.turnDeg), ROOMY.cellMm);
      add(side, small && { ...small, isTight: true }, node);
    }
  }

  [starts, ends].forEach((poses, side) => poses.forEach((pose) => add(side, settledAt(box, pose, TIGHT.cellMm))));
  const wholeMm = trees[0].toGoMm(guide[0]) || 1;
  for (let done = 0; !path && trees.every(({ queue }) => queue.length > 0); done++) {
    expand(done % 2, trees[done % 2].queue.pop()!);
    if (done % POSES_PER_SLICE === 0) {
      yield clamp(2 - trees.reduce((mm, { furthest }) => mm + furthest!.toGoMm, 0) / wholeMm, 0, 1);
    }
  }
  return path ? { path } : { furthest: trees[0].furthest };
}
