import { cross, dot, frameOf, leftOf, times } from '@planner/plan/geometry';
import { type Layout, PARALLEL_SINE, spaceAt } from '@planner/plan/layout';
import {
  DEFAULT_OPENING_SIZES,
  newId,
  type Opening,
  OPENING_CLEARANCE_MM,
  type OpeningType,
  type Wall,
} from '@planner/plan/model';
import { openingRefusal } from '@planner/plan/measuring';
import { areParallel, type Bar, holds, middleOf, passageThrough, pointOn, pxAlong, spanOn, touch } from './bar';
import type { Gap } from './GapFinder';

/** A narrower break is a flaw in the print, and is left as wall. */
const NARROWEST_MM = 300;
const WIDEST_DOOR_MM = 1_150;
const THICKEST_PARTITION_MM = 180;
const ROUNDING_SLACK_MM = 2;

type SpanPx = [fromPx: number, toPx: number];

/** A wall, and the bar on the sheet that it came from. */
export interface TracedWall {
  readonly wall: Wall;
  readonly bar: Bar;
}

const spansWithout = (spans: readonly SpanPx[], [cutFrom, cutTo]: SpanPx): SpanPx[] =>
  spans
    .flatMap(([from, to]): SpanPx[] => [
      [from, Math.min(to, cutFrom)],
      [Math.max(from, cutTo), to],
    ])
    .filter(([from, to]) => to > from);

/** The stretches of a bar where another joins it. */
const junctionsOn = (bar: Bar, all: readonly TracedWall[]): SpanPx[] =>
  all
    .filter(({ bar: other }) => !areParallel(bar, other, PARALLEL_SINE) && touch(bar, other, 2))
    .map(({ bar: other }): SpanPx => {
      const [fromPx, toPx] = spanOn(bar, other);
      const cornerPx = (other.thicknessPx / 2) * Math.abs(cross(bar.along, other.along));
      const endless = { ...other, from: pointOn(other, -1e4), lengthPx: 2e4 };
      const reaches = [-0.5, 0.5].flatMap(
        (side) => passageThrough(endless, pointOn(bar, 0, side * bar.thicknessPx), bar.along) ?? [],
      );
      return [Math.max(fromPx - cornerPx, Math.min(...reaches)), Math.min(toPx + cornerPx, Math.max(...reaches))];
    });

function typeOf(gap: Gap, layout: Layout, mmPerPx: number): OpeningType {
  const roomsBeside = [1, -1].filter((side) =>
    spaceAt(layout, times(pointOn(gap, gap.lengthPx / 2, side * (gap.thicknessPx / 2 + 200 / mmPerPx)), mmPerPx)),
  );
  if (gap.swing) return 'door';
  const isWide = gap.lengthPx * mmPerPx > WIDEST_DOOR_MM;
  if (roomsBeside.length < 2) return gap.lines > 0 || isWide ? 'window' : 'door';
  // Glazing in a thick wall looks onto a balcony; in a partition it is a sliding door.
  if (gap.lines >= 2 && gap.thicknessPx * mmPerPx > THICKEST_PARTITION_MM) return 'window';
  return isWide ? 'doorway' : 'door';
}

function hangingOf({ swing }: Gap, bar: Bar, [fromPx, toPx]: SpanPx): Pick<Opening, 'hinge' | 'swing'> | undefined {
  if (!swing) return undefined;
  return {
    hinge: pxAlong(bar, swing.hinge) < (fromPx + toPx) / 2 ? 'start' : 'end',
    swing: dot(swing.opens, leftOf(bar.along)) > 0 ? 'left' : 'right',
  };
}

/** Each gap as an opening in the walls that now span it, clear of their ends and junctions. */
export function openingsOf(
  gaps: readonly Gap[],
  walls: readonly TracedWall[],
  layout: Layout,
  mmPerPx: number,
  wobblePx: number,
): Opening[] {
  const found = walls.flatMap(({ wall, bar }) => {
    const own = gaps.filter(
      (gap) => areParallel(bar, gap, 0.3) && holds(bar, middleOf(gap), gap.thicknessPx / 3 + 2 * wobblePx),
    );
    const blocked = own.length > 0 ? junctionsOn(bar, walls) : [];
    return own.flatMap((gap) => {
      const span = spanOn(bar, gap);
      const free = blocked.reduce(spansWithout, [span]);
      blocked.push(span);
      const type = typeOf(gap, layout, mmPerPx);
      return free.flatMap(([fromPx, toPx]): Opening[] => {
        const offsetMm = Math.max(OPENING_CLEARANCE_MM, Math.ceil(fromPx * mmPerPx) + ROUNDING_SLACK_MM);
        const endMm = Math.min(toPx * mmPerPx - ROUNDING_SLACK_MM, frameOf(wall).lengthMm - OPENING_CLEARANCE_MM);
        const widthMm = Math.floor(endMm) - offsetMm;
        if (widthMm < NARROWEST_MM) return [];
        const size = { ...DEFAULT_OPENING_SIZES[type], offsetMm, widthMm };
        return [{ id: newId(), wallId: wall.id, type, ...size, ...hangingOf(gap, bar, span) }];
      });
    });
  });
  const openings: Opening[] = [];
  for (const opening of found.sort((a, b) => b.widthMm - a.widthMm)) {
    if (!openingRefusal({ ...layout.floor, openings }, opening, 'metric')) openings.push(opening);
  }
  return openings;
}
