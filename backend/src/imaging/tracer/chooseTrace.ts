// Chooses between the ways of reading the ink, and refuses a picture in which none finds a plan.
import { signedAreaMm2 } from '@planner/plan/geometry';
import { spaceAt } from '@planner/plan/layout';
import { areaOf, bestBy, countOf, type GrayImage, levelAt, sum } from '../grayImage';
import { hasSize } from '../print';
import { ImagingError } from '../types';
import { type Detail, detailOf } from './detail';
import type { TextsAt } from './fitToLabels';
import { type Linework, lineworkOf } from './linework';
import { marksBesides } from './symbols';
import { traceWalls, type WallTrace } from './traceWalls';
import { atPrintedScale, type ScaledTrace } from './trueScale';
import { SECOND_DETECTORS, WALL_DETECTORS, type WallDetector } from './wallMasks';

/** A room that seems larger has probably lost its partitions, and counts for no more than this. */
const LARGE_ROOM_MM2 = 70e6;
/** More of the drawing than this is never wall, and trying to read it would take long. */
const MOST_WALL_SHARE = 0.35;
/** After this the draft goes as it is, well within the run's own limit. */
const FITTING_LIMIT_MS = 15_000;
export const NO_ROOM = 'No walls that close a room were found.';
export const NOT_A_DRAWING = 'This looks like a photo of a scene, not a drawing.';

export const unreadable = (cause: string): ImagingError =>
  new ImagingError('unreadable_plan', `Couldn't read this plan; try a clearer, straight-on photo. ${cause}`);

/** How much of the drawing lies inside rooms. */
const roomShareOf = ({ layout, mmPerPx }: WallTrace, ink: Linework, largestMm2 = Infinity): number =>
  sum(layout.spaces.map(({ outline }) => Math.min(largestMm2, Math.abs(signedAreaMm2(outline))))) /
  mmPerPx ** 2 /
  areaOf(ink.extent);

/** How much of the dark ink the walls account for. */
function inkShareOf({ bars, found }: WallTrace): number {
  const { marks, tones, black } = found.finder.ink;
  const rest = marksBesides(marks, bars);
  let [dark, walled] = [0, 0];
  for (let i = 0; i < marks.data.length; i++) {
    if (marks.data[i] === 0 || 2 * tones.data[i] > black + 255) continue;
    dark++;
    walled += 1 - rest.data[i];
  }
  return walled / dark;
}

function* tracesOf(ink: Linework, detectors: readonly WallDetector[]): Generator<WallTrace> {
  for (const wallsIn of detectors) {
    const wallMask = wallsIn(ink);
    const isLikely = wallMask && countOf(wallMask.mask) < MOST_WALL_SHARE * areaOf(ink.extent);
    const trace = isLikely && traceWalls(ink, wallMask);
    if (trace) yield trace;
  }
}

function bestTrace(ink: Linework): WallTrace | undefined {
  const tried: WallTrace[] = [];
  for (const trace of tracesOf(ink, WALL_DETECTORS)) {
    if (roomShareOf(trace, ink, LARGE_ROOM_MM2) > 0.3) return trace;
    tried.push(trace);
  }
  // A later detector is looser and finds more by chance, so it must do twice as well as the first.
  return bestBy(tried, (trace) => roomShareOf(trace, ink, LARGE_ROOM_MM2) * (trace === tried[0] ? 2 : 1));
}

/** If a room is open, or most lack their printed sizes, walls were probably missed, and the ink is read in other ways. */
export function bestForLabels(first: WallTrace, ink: Linework, textsAt: TextsAt): ScaledTrace {
  function isGood({ fitting, trace: { layout, mmPerPx } }: ScaledTrace): boolean {
    const sized = textsAt(mmPerPx).filter((text) => text.namesRoom && hasSize(text));
    return fitting >= sized.length / 2 && sized.every(({ at }) => spaceAt(layout, at));
  }
  const deadlineMs = performance.now() + FITTING_LIMIT_MS;
  const scaled = atPrintedScale(first, textsAt, deadlineMs);
  if (isGood(scaled)) return scaled;
  for (const trace of tracesOf(ink, SECOND_DETECTORS)) {
    const other = atPrintedScale(trace, textsAt, deadlineMs);
    if (isGood(other) && other.fitting > scaled.fitting) return other;
    if (performance.now() > deadlineMs) break;
  }
  return scaled;
}

/** A chart, a form or a calendar has boxes too, but no way into them. */
function hasWaysIn({ layout, openings }: WallTrace): boolean {
  return openings.length >= layout.spaces.length / 3;
}

/** The walls on a sheet at a guessed scale, or else the reason that it is not a plan. */
export function firstTrace(tones: GrayImage): { detail: Detail; ink: Linework; trace: WallTrace } {
  const detail = detailOf(tones);
  const ink = detail && lineworkOf(detail.tones);
  const trace = ink && bestTrace(ink);
  // A drawing is mostly bare paper. A picture that is not, such as a plan with textured floors, has more to prove.
  const isPaper = levelAt(tones, 0.3) > 232;
  if (!trace || roomShareOf(trace, ink) < (isPaper ? 0.08 : 0.4) || inkShareOf(trace) < (isPaper ? 0.25 : 0.6)) {
    throw unreadable(isPaper ? NO_ROOM : NOT_A_DRAWING);
  }
  if (!hasWaysIn(trace)) throw unreadable('No rooms with doors or windows were found.');
  return { detail, ink, trace };
}
