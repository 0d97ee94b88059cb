import { cross, dot, frameOf, leftOf, times } from '@planner/plan/geometry';
import { isIndoors, type Layout, PARALLEL_SINE, spaceAt } from '@planner/plan/layout';
import {
  DEFAULT_OPENING_SIZES,
  newId,
  type Opening,
  OPENING_CLEARANCE_MM,
  type Point,
  type Wall,
} from '@planner/plan/model';
import { openingRefusal } from '@planner/plan/measuring';
import type { GrayImage } from '../grayImage';
import {
  areParallel,
  type Bar,
  holds,
  middleOf,
  passageThrough,
  pointOn,
  pointsBeside,
  pxAlong,
  spanOn,
  stretchOf,
  touch,
} from './bar';
import type { Gap } from './GapFinder';
import { isDouble, isStairFoot } from './symbols';

/** A narrower break is a flaw in the print, and is left as wall. */
const NARROWEST_MM = 300;
const WIDEST_DOOR_MM = 1_150;
const THICKEST_PARTITION_MM = 180;
const BESIDE_MM = 150;
const ROUNDING_SLACK_MM = 2;

type SpanPx = [fromPx: number, toPx: number];

/** A wall, and the bar on the sheet that it came from. */
export interface TracedWall {
  readonly wall: Wall;
  readonly bar: Bar;
}

interface Setting {
  readonly mmPerPx: number;
  readonly wobblePx: number;
  readonly fine: GrayImage;
  readonly sidesOutdoors: (bar: Bar) => number;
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

const isInWall = (layout: Layout, point: Point): boolean => isIndoors(layout, point) && !spaceAt(layout, point);

function kindOf(gap: Gap, { mmPerPx, sidesOutdoors, fine }: Setting): Pick<Opening, 'type' | 'doorKind'> {
  const isOuter = sidesOutdoors(gap) > 0;
  // A sink under a window can pass for a leaf that stands ajar.
  if (isOuter && gap.lines >= 2 && !gap.swing?.hasArc) return { type: 'window' };
  if (gap.swing) return isDouble(gap.swing) ? { type: 'door', doorKind: 'double' } : { type: 'door' };
  const isWide = gap.lengthPx * mmPerPx > WIDEST_DOOR_MM;
  if (isOuter) return { type: gap.lines > 0 || isWide ? 'window' : 'door' };
  if (isStairFoot(fine, gap)) return { type: 'doorway' };
  if (gap.lines < 2) return { type: isWide ? 'doorway' : 'door' };
  // Glazing in a thick wall looks onto a balcony; in a partition it is a sliding door.
  return gap.thicknessPx * mmPerPx > THICKEST_PARTITION_MM ? { type: 'window' } : { type: 'door', doorKind: 'sliding' };
}

/** A door with fixed lights beside it is three openings. */
function partsOf(gap: Gap): Gap[] {
  if (!gap.swing) return [gap];
  const [fromPx, toPx] = spanOn(gap, gap.swing.threshold);
  const lights = [stretchOf(gap, 0, fromPx), stretchOf(gap, toPx, gap.lengthPx)].filter(({ lengthPx }) => lengthPx > 1);
  if (lights.length === 0) return [gap];
  return [
    { ...stretchOf(gap, fromPx, toPx), swing: gap.swing, lines: 0 },
    ...lights.map((light) => ({ ...light, lines: 2 })),
  ];
}

function hangingOf({ swing }: Gap, bar: Bar, [fromPx, toPx]: SpanPx): Pick<Opening, 'hinge' | 'swing'> {
  // A sliding door goes to the side that has more wall.
  if (!swing) return { hinge: fromPx > bar.lengthPx - toPx ? 'start' : 'end' };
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
  setting: Setting,
): Opening[] {
  const { mmPerPx, wobblePx } = setting;
  // A cupboard that is too shallow to be a room is drawn solid, and its door would lead into the wall.
  const leadsThrough = (gap: Gap): boolean =>
    setting.sidesOutdoors(gap) > 0 ||
    pointsBeside(gap, BESIDE_MM / mmPerPx).every((point) => !isInWall(layout, times(point, mmPerPx)));
  const parts = gaps.flatMap(partsOf).filter(leadsThrough);
  const found = walls.flatMap(({ wall, bar }) => {
    const own = parts.filter(
      (gap) => areParallel(bar, gap, 0.3) && holds(bar, middleOf(gap), gap.thicknessPx / 3 + 2 * wobblePx),
    );
    const blocked = own.length > 0 ? junctionsOn(bar, walls) : [];
    return own.flatMap((gap) => {
      const span = spanOn(bar, gap);
      const free = blocked.reduce(spansWithout, [span]);
      blocked.push(span);
      const kind = kindOf(gap, setting);
      return free.flatMap(([fromPx, toPx]): Opening[] => {
        const offsetMm = Math.max(OPENING_CLEARANCE_MM, Math.ceil(fromPx * mmPerPx) + ROUNDING_SLACK_MM);
        const endMm = Math.min(toPx * mmPerPx - ROUNDING_SLACK_MM, frameOf(wall).lengthMm - OPENING_CLEARANCE_MM);
        const widthMm = Math.floor(endMm) - offsetMm;
        if (widthMm < NARROWEST_MM) return [];
        const size = { ...DEFAULT_OPENING_SIZES[kind.type], offsetMm, widthMm };
        return [
          {
            id: newId(),
            wallId: wall.id,
            ...kind,
            ...size,
            ...((gap.swing || kind.doorKind) && kind.type === 'door' && hangingOf(gap, bar, span)),
          },
        ];
      });
    });
  });
  const openings: Opening[] = [];
  for (const opening of found.sort((a, b) => b.widthMm - a.widthMm)) {
    if (!openingRefusal({ ...layout.floor, openings }, opening, 'metric')) openings.push(opening);
  }
  return openings;
}
