// Puts each wall's ends back on the lines that they joined, and its openings back in it.
import {
  advance,
  directionTo,
  distance,
  distanceToSegment,
  dot,
  faceLineMm,
  frameOf,
  headingDeg,
  leftOf,
  meetingPoint,
  minus,
  mmAlong,
  pointOnWall,
  rounded,
  toRadians,
  turnDeg,
  type WallFrame,
} from '../geometry';
import { facesOfWall, JOIN_MM, type Layout, PARALLEL_SINE, ROUNDING_MM } from '../layout';
import { type Floor, newId, type Opening, OPENING_CLEARANCE_MM, type Point, type Wall, WALL_LENGTH_MM } from '../model';
import { alongside, contactsOf, isAcross, joins, memoizeIn } from './contacts';
import { isOblique } from './leeway';
import type { WallLine, Lines, LineSurface } from './lines';
import { type Hemmed, offsetsIn, type Run } from './openingPlaces';
import { isStep, piecesOf, pieceAt, STEP_MM } from './pieces';
import { type Tip, tipBeyond, tipsOf } from './tips';
import { directionOf, pointOf, type Intersection, vertexOfTip } from './quantities';
import { SHORTEST_MM } from './split';
import type { System } from './System';

/** A wall while its ends are being settled. */
interface WallDraft {
  readonly run: Run;
  readonly openings: readonly Hemmed[];
  readonly line?: WallLine;
  readonly along: Point;
  readonly isPlaced: boolean;
  from: Point;
  to: Point;
}

export interface Rebuilt {
  readonly floor: Floor;
  /** What has become of each wall that changed. It may be several walls now, or none. */
  readonly changed: ReadonlyMap<WallFrame, readonly Wall[]>;
}

/** Rounding would kink a face of several walls a little more at every solve, so their ends are put back on that face. */
function straightened(lines: Lines, { frame }: Run, vertex: Intersection): Intersection {
  const { piece, line } = vertex.along.member;
  // A wall along an axis that only shifts is rounded alike from end to end.
  const isAlongAxis = Math.abs(frame.along.x * frame.along.y) < PARALLEL_SINE;
  if (!piece || !line?.hasMoved || (isAlongAxis && line.tilt === 0 && line.growthMm === 0)) return vertex;
  const atMm = mmAlong(frame, vertex.rest);
  for (const { from, to, walls } of facesOfWall(lines.layout, frame.wall.id)) {
    const [fromMm, toMm] = [mmAlong(frame, from) - atMm, mmAlong(frame, to) - atMm];
    if (walls.length < 2 || fromMm * toMm > 0) continue;
    const way = directionTo(from, to);
    const onFace = pointOnWall(frame, atMm, faceLineMm(frame, toMm > fromMm ? 'left' : 'right'));
    const offMm = dot(minus(from, onFace), leftOf(way));
    if (Math.abs(offMm) > ROUNDING_MM) continue;
    return { ...vertex, along: lines.surfaceOn(piece, advance(vertex.rest, leftOf(way), offMm), way) };
  }
  return vertex;
}

// What a wall's end is tied to does not change as the lines move, so a drag finds it once for all its frames.

const seamAt = memoizeIn((lines: Lines, tip: Tip) => {
  const beyond = tipBeyond(lines.layout, tip);
  if (!beyond) return null;
  const steps = alongside(tip.frame, beyond.frame);
  return { beyond, steps, own: vertexOfTip(lines, tip), other: vertexOfTip(lines, beyond) };
});

const surfacesAcross = memoizeIn((lines: Lines, { frame, at, across }: Tip): readonly LineSurface[] => {
  const nearMm = frame.wall.thicknessMm + JOIN_MM;
  return across
    .filter((other) => !isAcross(other, across[0]))
    .flatMap((other) =>
      piecesOf(lines.layout, other).filter(
        ({ fromMm, toMm }) => fromMm - nearMm <= mmAlong(other, at) && mmAlong(other, at) <= toMm + nearMm,
      ),
    )
    .map((piece) => lines.surfaceOn(piece, at));
});

/** The walls that end on this one, short of its end. */
const surfacesBehind = memoizeIn((lines: Lines, tip: Tip): readonly LineSurface[] => {
  const { layout } = lines;
  const { frame, at, outward, across } = tip;
  return (seamAt(lines, tip) ? [] : contactsOf(layout, frame)).flatMap((other) => {
    const lands =
      isAcross(frame, other) &&
      !across.includes(other) &&
      [other.from, other.to].some((end) => joins(end, other, frame));
    const point = lands && meetingPoint(frame.from, frame.along, other.from, other.along);
    return point && dot(minus(point, at), outward) < JOIN_MM
      ? lines.surfaceOn(pieceAt(layout, other, point), point)
      : [];
  });
});

/** The end that carries straight on from this one, unless the two have parted in a step. */
function twinOf(lines: Lines, tip: Tip): Tip | undefined {
  const seam = seamAt(lines, tip);
  if (!seam) return undefined;
  const { beyond, steps, own, other } = seam;
  const movedMm = dot(minus(minus(pointOf(other), beyond.at), minus(pointOf(own), tip.at)), tip.frame.left);
  return isStep(steps.leftStepMm + movedMm, steps.rightStepMm + movedMm) ? undefined : beyond;
}

/** The walls across an end may have parted. It must then reach the furthest, and any that has slid off it from behind. */
function endOf(lines: Lines, tip: Tip, vertex: Intersection): Point {
  // Two ends that meet must go to the same place.
  if (twinOf(lines, tip)) return pointOf(vertex);
  const across = surfacesAcross(lines, tip);
  return [...(across.length > 0 ? across : [vertex.across]), ...surfacesBehind(lines, tip)]
    .map((guide) => pointOf({ ...vertex, across: guide }))
    .reduce((best, point) => (dot(minus(point, best), tip.outward) > 0.01 ? point : best));
}

function draftOf(lines: Lines, run: Run, openings: readonly Hemmed[], placed: ReadonlyMap<Tip, Point>): WallDraft {
  const tips = tipsOf(lines.layout, run.frame);
  const [start, end] = [straightened(lines, run, run.start), straightened(lines, run, run.end)];
  return {
    run,
    openings,
    line: start.along.member.line,
    along: directionOf(run.start.along),
    isPlaced: placed.has(tips.start),
    from: placed.get(tips.start) ?? (run.fromMm === 0 ? endOf(lines, tips.start, start) : pointOf(start)),
    to: placed.get(tips.end) ?? (run.toMm === run.frame.lengthMm ? endOf(lines, tips.end, end) : pointOf(end)),
  };
}

/** Stretches that were free to part, and have not, stay one wall. */
function rejoined(drafts: readonly WallDraft[]): WallDraft[] {
  const growthOf = ({ line }: WallDraft): number => Math.round(line?.growthMm ?? 0);
  const joined = [drafts[0]];
  for (const next of drafts.slice(1)) {
    const last = joined[joined.length - 1];
    const whole = { from: last.from, to: next.to };
    const bendMm = Math.max(distanceToSegment(last.to, whole), distanceToSegment(next.from, whole));
    if (bendMm > 0.5 || growthOf(last) !== growthOf(next)) joined.push(next);
    else {
      const run = {
        ...last.run,
        toMm: next.run.toMm,
        end: next.run.end,
        spareMm: { ...last.run.spareMm, end: next.run.spareMm.end },
      };
      joined[joined.length - 1] = {
        ...last,
        run,
        line: last.line?.tilt ? last.line : next.line,
        to: next.to,
        openings: [...last.openings, ...next.openings],
      };
    }
  }
  return joined;
}

const lengthOf = ({ from, to, along }: WallDraft): number => dot(minus(to, from), along);

/** The walls that ended on one that is gone now end on its heir's line. */
function endOnHeir(
  layout: Layout,
  gone: WallFrame,
  heir: WallDraft,
  drafts: ReadonlyMap<WallFrame, WallDraft[]>,
): void {
  for (const other of contactsOf(layout, gone)) {
    const { start, end } = tipsOf(layout, other);
    for (const [tip, draft, key] of [
      [start, drafts.get(other)?.at(0), 'from'],
      [end, drafts.get(other)?.at(-1), 'to'],
    ] as const) {
      if (draft && tip.across[0] === gone)
        draft[key] = meetingPoint(draft[key], draft.along, heir.from, heir.along) ?? draft[key];
    }
  }
}

function stepMm(frame: WallFrame, twin: Tip | undefined): number {
  if (!twin) return Infinity;
  const { leftStepMm, rightStepMm } = alongside(frame, twin.frame);
  return Math.max(Math.abs(leftStepMm), Math.abs(rightStepMm));
}

/** A wall that has shrunk too far gives its place to the one that carries on from it, or else reaches into its junctions. */
function mendShort(lines: Lines, draft: WallDraft, drafts: Map<WallFrame, WallDraft[]>): void {
  const { frame } = draft.run;
  const lengthMm = lengthOf(draft);
  const { start, end } = tipsOf(lines.layout, frame);
  const [before, after] = [twinOf(lines, start), twinOf(lines, end)];
  // The joint with the heir disappears, so it had better be the one that shows least.
  const twin = before && stepMm(frame, before) <= stepMm(frame, after) + ROUNDING_MM ? before : after;
  const heirs = twin && drafts.get(twin.frame);
  const isLeading = twin && twin.at === twin.frame.from;
  const heir = isLeading ? heirs?.[0] : heirs?.at(-1);
  if (
    heir &&
    draft.openings.length === 0 &&
    (lengthMm < STEP_MM ||
      (heir.run.frame.wall.thicknessMm === frame.wall.thicknessMm &&
        heir.run.frame.wall.heightMm === frame.wall.heightMm))
  ) {
    const key = isLeading ? 'from' : 'to';
    heir[key] = advance(
      heir[key],
      heir.along,
      dot(minus(twin === before ? draft.to : draft.from, heir[key]), heir.along),
    );
    drafts.set(
      frame,
      (drafts.get(frame) ?? []).filter((each) => each !== draft),
    );
    endOnHeir(lines.layout, frame, heir, drafts);
    return;
  }
  const lackMm = SHORTEST_MM - lengthMm;
  const startShare = before ? 1 : after ? 0 : 0.5;
  draft.from = advance(draft.from, draft.along, -lackMm * startShare);
  draft.to = advance(draft.to, draft.along, lackMm * (1 - startShare));
}

/** The heading that a wall was drawn with, if it now has another. */
function drawnDegOf(layout: Layout, { run: { frame }, line }: WallDraft, now: WallFrame): number | undefined {
  if (!line?.tilt || isOblique(layout, frame)) return frame.wall.drawnDeg;
  const offMm = (degrees: number, { along, lengthMm }: WallFrame): number =>
    Math.abs(toRadians(turnDeg(degrees, headingDeg(along)))) * lengthMm;
  const [axisDeg, ownDeg] = [90, 1e-4].map(
    (step) => Number((Math.round(headingDeg(frame.along) / step) * step).toFixed(4)) + 0,
  );
  const drawnDeg = frame.wall.drawnDeg ?? (offMm(axisDeg, frame) <= ROUNDING_MM ? axisDeg : ownDeg);
  return offMm(drawnDeg, now) < 0.5 ? undefined : drawnDeg;
}

function wallOf(lines: Lines, draft: WallDraft, id: string, biasMm: number): Wall {
  const { frame } = draft.run;
  const [from, to] = [draft.from, draft.to].map(({ x, y }) => rounded({ x: x + biasMm, y: y + biasMm }));
  const typedMm = lines.presets.get(frame)?.growthMm ?? 0;
  const thicknessMm = frame.wall.thicknessMm + typedMm + Math.round(draft.line?.growthMm ?? 0);
  const isSame = distance(from, frame.from) + distance(to, frame.to) === 0 && thicknessMm === frame.wall.thicknessMm;
  if (isSame) return frame.wall;
  const { drawnDeg: _, drawnThicknessMm = frame.wall.thicknessMm, ...rest } = frame.wall;
  const wall = { ...rest, id, x1: from.x, y1: from.y, x2: to.x, y2: to.y, thicknessMm };
  // A wall that was dragged by its corner has been drawn afresh.
  const drawnDeg = draft.isPlaced ? undefined : drawnDegOf(lines.layout, draft, frameOf(wall));
  return {
    ...wall,
    ...(drawnDeg !== undefined && { drawnDeg }),
    ...(typedMm === 0 && drawnThicknessMm !== thicknessMm && { drawnThicknessMm }),
  };
}

/** Lengthens a wall within its junctions, by as much as its openings lack. */
function withRoomFor(wall: Wall, { start, end }: Run['spareMm'], edgeMm: number): Wall {
  const frame = frameOf(wall);
  const lackMm = Math.ceil(edgeMm + OPENING_CLEARANCE_MM - frame.lengthMm);
  if (lackMm <= 0 || lackMm > start + end + 2 * ROUNDING_MM) return wall;
  const backMm = Math.floor(Math.min(start, lackMm / 2 + Math.max(0, lackMm / 2 - end)));
  const roundingMm = frame.along.x * frame.along.y === 0 ? 0 : ROUNDING_MM;
  const [from, to] = [-backMm, frame.lengthMm + lackMm - backMm + roundingMm].map((mm) =>
    rounded(pointOnWall(frame, mm)),
  );
  return { ...wall, x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

/**
 * The floor with its walls where the lines now are. Ends that are `placed` go there instead. Nothing is derived.
 * `biasMm`, under half a millimetre, is added to each coordinate before it is rounded.
 */
export function rebuild(
  { lines, runs, problem }: System,
  placed: ReadonlyMap<Tip, Point> = new Map(),
  biasMm = 0,
): Rebuilt {
  const { floor } = problem.layout;
  const drafts = new Map<WallFrame, WallDraft[]>();
  for (const [frame, parts] of runs)
    drafts.set(frame, rejoined(parts.map(({ run, openings }) => draftOf(lines, run, openings, placed))));
  for (const draft of [...drafts.values()].flat()) {
    const lengthMm = lengthOf(draft);
    const hasShrunk = lengthMm < draft.run.toMm - draft.run.fromMm - 0.01 || draft.line?.hasMoved;
    const isOnAxis = draft.along.x * draft.along.y === 0;
    if (hasShrunk && !draft.isPlaced && lengthMm < WALL_LENGTH_MM.min + (isOnAxis ? 0 : 1))
      mendShort(lines, draft, drafts);
  }

  const changed = new Map<WallFrame, Wall[]>();
  const openings = new Map<Opening, Opening>();
  for (const [frame, parts] of drafts) {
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
