import { advance, distance, dot } from '@planner/plan/geometry';
import {
  areParallel,
  type Bar,
  barBetween,
  crosswise,
  groupsOf,
  holds,
  middleOf,
  passageThrough,
  pointOn,
  pxLeftOf,
  reversed,
  stretchOf,
  thicknessAt,
  touch,
  TOUCH_PX,
} from './bar';
import type { Linework } from './linework';
import type { GrayImage } from '../grayImage';
import { betweenSidelights, isDouble, linesAcross, marksBesides, type DoorArc, swingIn } from './symbols';

/** A break in a wall, and what is drawn in it. */
export interface Gap extends Bar {
  readonly swing?: DoorArc;
  readonly lines: number;
}

/** A bar's end that faces open floor. The bar runs towards it. */
export interface BarEnd {
  readonly bar: Bar;
  readonly owner: Bar;
  /** It stands clear of other walls, as a jamb does, and is not merely the outside of a corner. */
  readonly isTip: boolean;
  /** It is the tip of a length of wall, and not of a stub or a step. */
  readonly isJamb: boolean;
}

/** The way from an end straight on to the next wall. */
export interface GapCandidate {
  readonly gap: Gap;
  readonly end: BarEnd;
  readonly target: Bar;
  /** The end that it lands on, if that faces it. */
  readonly landing?: BarEnd;
}

export const partitionThicknessPx = (bars: readonly Bar[], planPx: number): number =>
  Math.min(
    planPx / 65,
    thicknessAt(
      bars.filter((bar) => bar.lengthPx > planPx / 6),
      0.1,
    ),
  );

export function endsOf(bars: readonly Bar[]): BarEnd[] {
  return bars.flatMap((owner) => {
    const others = bars.filter((bar) => bar !== owner && touch(bar, owner, 4));
    const isTaken = (bar: Bar, alongPx: number, leftPx: number): boolean =>
      others.some((other) => holds(other, pointOn(bar, bar.lengthPx + alongPx, leftPx)));
    // A pier between two windows may be shorter than it is thick.
    const ways = owner.lengthPx < 3 * owner.thicknessPx ? [owner, crosswise(owner)] : [owner];
    return ways
      .flatMap((bar) => [bar, reversed(bar)])
      .filter((bar) => !isTaken(bar, TOUCH_PX, 0))
      .map((bar) => {
        const isClearAt = (backPx: number): boolean =>
          backPx < bar.lengthPx && [1, -1].every((side) => !isTaken(bar, -backPx, side * (bar.thicknessPx / 2 + 3)));
        const isTip = isClearAt(2);
        return {
          bar,
          owner,
          isTip,
          isJamb: isTip && isClearAt(0.6 * bar.thicknessPx) && isClearAt(1.2 * bar.thicknessPx),
        };
      });
  });
}

/** A door may also be hung from the side of a wall's tip, as at the end of a corridor. */
function sidesOfTip({ bar, owner, isJamb }: BarEnd): BarEnd[] {
  if (!isJamb || bar.lengthPx < 3 * bar.thicknessPx) return [];
  const across = crosswise(stretchOf(bar, bar.lengthPx - bar.thicknessPx, bar.lengthPx));
  return [across, reversed(across)].map((side) => ({ bar: side, owner, isTip: false, isJamb: false }));
}

/** A loose piece belongs to a wall only if it stands squarely in that wall's line. Letters and arrows don't. */
function isPierOf(wall: Bar, piece: Bar): boolean {
  const way = areParallel(wall, piece, 0.15) ? piece : crosswise(piece);
  const offsetPx = Math.abs(pxLeftOf(wall, way.from));
  return (
    areParallel(wall, way, 0.15) && offsetPx + (wall.thicknessPx - way.thicknessPx) / 2 < 0.25 * wall.thicknessPx + 1
  );
}

/** The open ends of the walls found so far, and the gaps that have been closed between them. */
export class GapFinder {
  readonly gaps: Gap[] = [];
  /** The marks that are not walls. */
  readonly fine: GrayImage;
  readonly partitionPx: number;
  private readonly open: Set<BarEnd>;
  /** Each bar that is not yet known to be wall, with those that it touches. */
  private readonly loose = new Map<Bar, Bar[]>();
  private readonly bars: Bar[] = [];
  private readonly seen = new Map<BarEnd, GapCandidate>();

  constructor(
    bars: readonly Bar[],
    readonly ink: Linework,
  ) {
    this.partitionPx = partitionThicknessPx(bars, ink.planPx);
    for (const group of groupsOf(bars, TOUCH_PX)) {
      const isWall = group.some((bar) => bar.lengthPx > Math.max(ink.planPx / 12, 2.5 * bar.thicknessPx));
      const isLettering = group.every(
        (bar) => bar.thicknessPx < 0.75 * this.partitionPx && bar.lengthPx < ink.planPx / 8,
      );
      if (isLettering) continue;
      this.bars.push(...group);
      if (!isWall) for (const bar of group) this.loose.set(bar, group);
    }
    const ends = endsOf(this.bars);
    this.open = new Set([...ends, ...ends.flatMap(sidesOfTip)]);
    this.fine = marksBesides(ink.marks, this.solids());
  }

  solids(): Bar[] {
    return this.bars.filter((bar) => !this.loose.has(bar));
  }

  openEnds(): BarEnd[] {
    return [...this.open].filter(({ owner }) => !this.loose.has(owner));
  }

  isOpen(end: BarEnd): boolean {
    return this.open.has(end);
  }

  gapAt(bar: Bar): Gap {
    const { marks, planPx } = this.ink;
    const mayBeDoor = bar.lengthPx > planPx / 60 && bar.lengthPx < planPx / 3;
    return { ...bar, lines: linesAcross(marks, bar), swing: mayBeDoor ? swingIn(this.fine, bar) : undefined };
  }

  replace(gap: Gap, others: readonly Gap[]): void {
    this.gaps.splice(this.gaps.indexOf(gap), 1, ...others);
  }

  close(gaps: readonly Gap[], ends: readonly (BarEnd | undefined)[]): void {
    this.gaps.push(...gaps);
    for (const end of ends) if (end) this.open.delete(end);
  }

  /** Shortest first. Of two ends that face each other the thinner leads, so that the wall it makes juts into no room. */
  candidates(): GapCandidate[] {
    return this.openEnds()
      .flatMap((end) => this.candidateFrom(end) ?? [])
      .sort((a, b) => a.gap.lengthPx + a.gap.thicknessPx - b.gap.lengthPx - b.gap.thicknessPx);
  }

  /** Closes every wanted candidate, also those that come into being as others are closed. */
  closeWhere(isWanted: (candidate: GapCandidate) => boolean): void {
    const before = this.gaps.length;
    for (const { end } of this.candidates().filter(isWanted)) {
      const candidate = this.open.has(end) ? this.candidateFrom(end) : undefined;
      if (!candidate || !isWanted(candidate)) continue;
      this.close([candidate.gap], [end, candidate.landing]);
      for (const bar of this.loose.get(candidate.target) ?? []) this.loose.delete(bar);
    }
    if (this.gaps.length > before) this.closeWhere(isWanted);
  }

  /** Whether a post stands off to one side of a gap, as those of a bay window do. */
  hasPostBeside(gap: Bar): boolean {
    const beside = { ...stretchOf(gap, 0.1 * gap.lengthPx, 0.9 * gap.lengthPx), thicknessPx: gap.lengthPx };
    return [...this.loose.keys()].some(
      (post) => post.thicknessPx > 0.6 * gap.thicknessPx && holds(beside, middleOf(post)),
    );
  }

  /** Whether a gap crosses no wall, and does not merely run along the face of one. */
  isClear(gap: Bar, besidePx: number): boolean {
    const within = [0.25, 0.5, 0.75].map((share) => pointOn(gap, share * gap.lengthPx));
    return [...this.solids(), ...this.gaps].every((other) => {
      if (areParallel(gap, other, 0.3) && within.every((point) => holds(other, point, gap.thicknessPx / 2 + besidePx)))
        return false;
      const passage = passageThrough(other, gap.from, gap.along);
      return !passage || passage[1] < gap.thicknessPx || passage[0] > gap.lengthPx - gap.thicknessPx;
    });
  }

  /** Whether its arc is that of a door which has been found already. */
  isClaimed({ swing }: Gap): boolean {
    return this.gaps.some(
      (other) => swing && other.swing && distance(swing.middle, other.swing.middle) < 0.45 * swing.leafPx,
    );
  }

  /** A gap in the line of a wall may hold a door and windows side by side. */
  private gapInLine(bar: Bar): Gap {
    const gap = this.gapAt(bar);
    if (gap.lines >= 2) return gap;
    const between = betweenSidelights(this.ink.marks, bar, this.ink.planPx / 55);
    const swing = between && this.gapAt(between).swing;
    return swing && (swing.hasArc || isDouble(swing)) ? { ...bar, lines: 2, swing } : gap;
  }

  private candidateFrom(end: BarEnd): GapCandidate | undefined {
    const { bar } = end;
    let target: Bar | undefined;
    let reachPx = 0.8 * this.ink.planPx;
    const origins = [-0.3, 0, 0.3].map((share) => pointOn(bar, bar.lengthPx, share * bar.thicknessPx));
    for (const other of [...this.bars, ...this.gaps]) {
      if (other === end.owner || (this.loose.has(other) && !isPierOf(bar, other))) continue;
      for (const origin of origins) {
        const passage = passageThrough(other, origin, bar.along);
        if (passage && passage[1] > TOUCH_PX && passage[0] < reachPx) [target, reachPx] = [other, passage[0]];
      }
    }
    if (!target || reachPx < 1) return undefined;
    const known = this.seen.get(end);
    const to = advance(bar.to, bar.along, reachPx);
    const gap = known?.target === target ? known.gap : this.gapInLine(barBetween(bar.to, to, bar.thicknessPx));
    const landing = [...this.open].find(
      ({ bar: other }) =>
        dot(other.along, bar.along) < -0.95 &&
        distance(other.to, to) < Math.max(bar.thicknessPx, other.thicknessPx) / 2 + TOUCH_PX &&
        other.thicknessPx < 4 * bar.thicknessPx,
    );
    // An arc fits a door across the corridor as well as the one that it was drawn for.
    const candidate = { gap: this.isClaimed(gap) ? { ...gap, swing: undefined } : gap, end, target, landing };
    this.seen.set(end, candidate);
    return candidate;
  }
}
