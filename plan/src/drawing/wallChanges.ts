import { distance, edgesOf, type Ring, type Segment } from '../geometry';
import { cutsOf, grow, type Layout, layoutOf, memoize, reversed, solidsWithout, unite } from '../layout';
import { emptyFloor, type Floor, type Point } from '../model';
import { linesPath, ringsPath, type Shape } from './shapes';

/** What a builder would take down and put up to get from one floor to another. */
export interface WallChanges {
  readonly removed: readonly Ring[];
  readonly added: readonly Ring[];
}

/** A face that has moved by less than this was measured again, not rebuilt. */
const LEAST_CHANGE_MM = 32;
const HATCH_SPACING_MM = 110;
/** A vast plan is hatched more sparsely, so that it still draws quickly. */
const MOST_HATCH_LINES = 10_000;
const NOT_BUILT = emptyFloor();

/** The outlines of a floor's walls, less their openings, each under its own path. */
const outlinesOf = memoize(
  (layout: Layout) => new Map(solidsWithout(layout, cutsOf(layout)).map((ring) => [ringsPath([ring]), ring])),
);

const onlyIn = (outlines: ReadonlyMap<string, Ring>, others: ReadonlyMap<string, Ring>): Ring[] =>
  [...outlines].flatMap(([path, ring]) => (others.has(path) ? [] : [ring]));

/** A reversed outline takes its area away. So one that both floors have would cancel itself, and is left out. */
function difference(outlines: readonly Ring[], taken: readonly Ring[]): Ring[] {
  const rings = unite([...outlines, ...taken.map(reversed)]);
  return grow(grow(rings, -LEAST_CHANGE_MM / 2), LEAST_CHANGE_MM / 2);
}

/** The floor of the original that this one is compared with. It is empty for a storey that is new. */
export const counterpartOf = (floor: Floor, originalFloors: readonly Floor[]): Floor =>
  originalFloors.find(({ id }) => id === floor.id) ??
  originalFloors.find(({ level }) => level === floor.level) ??
  NOT_BUILT;

/** By what the walls cover, not by their ids, so a wall that is split or drawn again in its place is no change. */
export const wallChanges = (before: Floor, after: Floor): WallChanges => changesTo(after)(before);

const changesTo = memoize((after: Floor) =>
  memoize((before: Floor): WallChanges => {
    const [was, is] = [before, after].map((floor) => outlinesOf(layoutOf(floor)));
    const [gone, come] = [onlyIn(was, is), onlyIn(is, was)];
    return { removed: difference(gone, come), added: difference(come, gone) };
  }),
);

/** The parts inside the rings of the diagonals on which x + y is a multiple of the spacing. */
function hatchLines(rings: readonly Ring[], spacing: number): Segment[] {
  const crossings = new Map<number, Point[]>();
  for (const { from, to } of rings.flatMap(edgesOf)) {
    const [start, end] = [from, to].map(({ x, y }) => (x + y) / spacing);
    for (let line = Math.ceil(Math.min(start, end)); line < Math.max(start, end); line++) {
      const share = (line - start) / (end - start);
      if (!crossings.has(line)) crossings.set(line, []);
      crossings.get(line)!.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    }
  }
  return [...crossings.values()].flatMap((points) =>
    points.sort((a, b) => a.x - b.x).flatMap((to, index) => (index % 2 ? [{ from: points[index - 1], to }] : [])),
  );
}

/** Removed walls dashed and new ones hatched, to draw over the floor's picture. `spacing` is in the rings' unit. */
export function wallChangeShapes({ removed, added }: WallChanges, spacing = HATCH_SPACING_MM): Shape[] {
  const perimeter = added.flatMap(edgesOf).reduce((sum, { from, to }) => sum + distance(from, to), 0);
  const shapes: Shape[] = [
    { path: ringsPath(removed), stroke: 'bad', strokePx: 1.5, dashed: true },
    { path: ringsPath(added), fill: 'card', stroke: 'masonry', strokePx: 1.5 },
    { path: linesPath(hatchLines(added, Math.max(spacing, perimeter / MOST_HATCH_LINES))), stroke: 'masonry' },
  ];
  return shapes.filter(({ path }) => path !== '');
}

export const KEY_SAMPLE_PX = { width: 28, height: 8 };

/** A short wall of one kind for a key, in pixels, with its top left corner at the point. */
export function keySampleShapes(kind: keyof WallChanges, { x, y }: Point): Shape[] {
  const [right, bottom] = [x + KEY_SAMPLE_PX.width, y + KEY_SAMPLE_PX.height];
  const ring = [
    { x, y },
    { x: right, y },
    { x: right, y: bottom },
    { x, y: bottom },
  ];
  return wallChangeShapes({ removed: [], added: [], [kind]: [ring] }, 5);
}

export const CHANGE_KEY = [
  { kind: 'removed', label: 'Removed' },
  { kind: 'added', label: 'New' },
] as const;
