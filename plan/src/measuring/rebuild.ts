// Puts each wall's ends back on the lines that they joined, and its openings back in it.
import { distance, frameOf, headingDeg, pointOnWall, rounded, toRadians, turnDeg, type WallFrame } from '../geometry';
import { type Layout, ROUNDING_MM } from '../layout';
import { type Floor, newId, type Opening, OPENING_CLEARANCE_MM, type Point, type Wall } from '../model';
import { isOblique } from './leeway';
import type { Lines } from './lines';
import { HOLDS_WITHIN_MM } from './located';
import { offsetsIn } from './openingPlaces';
import { type Run } from './runs';
import { type Tip } from './tips';
import type { System } from './System';
import { draftsOf, type WallDraft } from './wallDrafts';

export interface Rebuilt {
  readonly floor: Floor;
  /** What has become of each wall that changed. It may be several walls now, or none. */
  readonly changed: ReadonlyMap<WallFrame, readonly Wall[]>;
}

/** The heading that a wall was drawn with, if it now has another. */
function drawnDegOf(layout: Layout, { run: { frame }, line }: WallDraft, now: Wall): number | undefined {
  if (!line?.tilt || isOblique(layout, frame)) return frame.wall.drawnDeg;
  const offMm = (degrees: number, { along, lengthMm }: WallFrame): number =>
    Math.abs(toRadians(turnDeg(degrees, headingDeg(along)))) * lengthMm;
  const [axisDeg, ownDeg] = [90, 1e-4].map(
    (step) => Number((Math.round(headingDeg(frame.along) / step) * step).toFixed(4)) + 0,
  );
  const drawnDeg = frame.wall.drawnDeg ?? (offMm(axisDeg, frame) <= ROUNDING_MM ? axisDeg : ownDeg);
  return offMm(drawnDeg, frameOf(now)) < 0.5 ? undefined : drawnDeg;
}

function wallOf(lines: Lines, draft: WallDraft, id: string, biasMm: number): Wall {
  const { frame } = draft.run;
  const from = rounded({ x: draft.from.x + biasMm, y: draft.from.y + biasMm });
  const to = rounded({ x: draft.to.x + biasMm, y: draft.to.y + biasMm });
  const typedMm = lines.presets.get(frame)?.growthMm ?? 0;
  const thicknessMm = frame.wall.thicknessMm + typedMm + Math.round(draft.line?.growthMm ?? 0);
  const isSame = distance(from, frame.from) + distance(to, frame.to) === 0 && thicknessMm === frame.wall.thicknessMm;
  if (isSame) return frame.wall;
  const wall = { ...frame.wall, id, x1: from.x, y1: from.y, x2: to.x, y2: to.y, thicknessMm };
  // A wall that was dragged by its corner has been drawn afresh.
  const drawnDeg = draft.isPlaced ? undefined : drawnDegOf(lines.layout, draft, wall);
  if (drawnDeg === undefined) delete wall.drawnDeg;
  else wall.drawnDeg = drawnDeg;
  const { drawnThicknessMm = frame.wall.thicknessMm } = frame.wall;
  if (typedMm !== 0 || drawnThicknessMm === thicknessMm) delete wall.drawnThicknessMm;
  else wall.drawnThicknessMm = drawnThicknessMm;
  return wall;
}

/** Lengthens a wall within its junctions, by as much as its openings lack. */
function withRoomFor(wall: Wall, { start, end }: Run['spareMm'], edgeMm: number): Wall {
  const frame = frameOf(wall);
  const lackMm = Math.ceil(edgeMm + OPENING_CLEARANCE_MM - frame.lengthMm);
  if (lackMm <= 0 || lackMm > start + end + HOLDS_WITHIN_MM) return wall;
  const backMm = Math.floor(Math.min(start, lackMm / 2 + Math.max(0, lackMm / 2 - end)));
  const roundingMm = frame.along.x * frame.along.y === 0 ? 0 : ROUNDING_MM;
  const [from, to] = [-backMm, frame.lengthMm + lackMm - backMm + roundingMm].map((mm) =>
    rounded(pointOnWall(frame, mm)),
  );
  return { ...wall, x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

/** Those of some walls that the lines have changed, as they now are. Their openings are not asked. */
export function movedWalls(
  system: System,
  frames: Iterable<WallFrame>,
  placed: ReadonlyMap<Tip, Point> = new Map(),
): Wall[] {
  const moved: Wall[] = [];
  draftsOf(system, placed, frames).forEach((parts, { wall }) => {
    moved.push(...parts.map((draft) => wallOf(system.lines, draft, wall.id, 0)).filter((now) => now !== wall));
  });
  return moved;
}

/**
 * The floor with its walls where the lines now are. Ends that are `placed` go there instead. Nothing is derived.
 * `biasMm`, under half a millimetre, is added to each coordinate before it is rounded.
 */
export function rebuild(system: System, placed: ReadonlyMap<Tip, Point> = new Map(), biasMm = 0): Rebuilt {
  const { lines } = system;
  const { floor } = lines.layout;
  const changed = new Map<WallFrame, Wall[]>();
  const openings = new Map<Opening, Opening>();
  for (const [frame, parts] of draftsOf(system, placed)) {
    const walls = parts.map((draft, i) => {
      const bare = wallOf(lines, draft, i === 0 ? frame.wall.id : newId(), biasMm);
      const offsets = offsetsIn(frame, frameOf(bare), draft.openings);
      const edgeMm = Math.max(0, ...draft.openings.map(({ opening }, j) => offsets[j] + opening.widthMm));
      const wall = withRoomFor(bare, draft.run.spareMm, edgeMm);
      draft.openings.forEach(({ opening }, j) => {
        if (offsets[j] !== opening.offsetMm || i > 0)
          openings.set(opening, { ...opening, wallId: wall.id, offsetMm: offsets[j] });
      });
      return wall;
    });
    if (walls.length !== 1 || walls[0] !== frame.wall) changed.set(frame, walls);
  }

  const wallsById = new Map([...changed].map(([{ wall }, walls]) => [wall.id, walls]));
  const walls: Wall[] = [];
  for (const wall of floor.walls) {
    const now = wallsById.get(wall.id);
    if (now) walls.push(...now);
    else walls.push(wall);
  }
  const slopes = floor.slopes?.flatMap(
    (slope) =>
      wallsById.get(slope.wallId)?.map(({ id }, i) => (i === 0 ? slope : { ...slope, id: newId(), wallId: id })) ??
      slope,
  );
  return {
    changed,
    floor: {
      ...floor,
      walls: changed.size > 0 ? walls : floor.walls,
      openings: openings.size > 0 ? floor.openings.map((opening) => openings.get(opening) ?? opening) : floor.openings,
      ...(slopes && { slopes }),
    },
  };
}
