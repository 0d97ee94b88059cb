// The walls that the moved lines make, before their ends are rounded.
import { advance, distanceToSegment, dot, meetingPoint, minus, type WallFrame } from '../geometry';
import { type Layout, ROUNDING_MM } from '../layout';
import { type Point, WALL_LENGTH_MM } from '../model';
import { alongside, contactsOf } from './contacts';
import type { WallLine, Lines } from './lines';
import { endOf, straightened, twinOf } from './movedEnds';
import { type Hemmed } from './openingPlaces';
import { type Run } from './runs';
import { STEP_MM } from './pieces';
import { type Tip, tipsOf } from './tips';
import { directionOf, pointOf } from './quantities';
import { SHORTEST_MM } from './split';
import type { System } from './System';

/** A wall while its ends are being settled. */
export interface WallDraft {
  readonly run: Run;
  readonly openings: readonly Hemmed[];
  readonly line?: WallLine;
  readonly along: Point;
  readonly isPlaced: boolean;
  from: Point;
  to: Point;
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

/** What each of these walls becomes: several walls, one or none. Ends that are `placed` go there. */
export function draftsOf(
  system: System,
  placed: ReadonlyMap<Tip, Point>,
  frames: Iterable<WallFrame> = system.walls,
): Map<WallFrame, WallDraft[]> {
  const { lines } = system;
  const drafts = new Map<WallFrame, WallDraft[]>();
  for (const frame of frames)
    drafts.set(
      frame,
      rejoined(system.partsOf(frame).map(({ run, openings }) => draftOf(lines, run, openings, placed))),
    );
  for (const draft of [...drafts.values()].flat()) {
    const lengthMm = lengthOf(draft);
    const hasShrunk = lengthMm < draft.run.toMm - draft.run.fromMm - 0.01 || draft.line?.hasMoved;
    const isOnAxis = draft.along.x * draft.along.y === 0;
    if (hasShrunk && !draft.isPlaced && lengthMm < WALL_LENGTH_MM.min + (isOnAxis ? 0 : 1))
      mendShort(lines, draft, drafts);
  }
  return drafts;
}
