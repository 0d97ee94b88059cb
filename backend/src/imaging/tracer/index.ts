import type { TracedPlan } from '@planner/plan/api';
import { signedAreaMm2 } from '@planner/plan/geometry';
import type { Opening, Wall } from '@planner/plan/model';
import { longestFace } from '@planner/plan/photoDraft';
import { areaOf, bestBy, countOf, levelAt, sum } from '../grayImage';
import { ImagingError, type Pixels } from '../types';
import { openCvReady } from '../openCv';
import { type Linework, lineworkOf } from './linework';
import { WALL_DETECTORS } from './wallMasks';
import { type WallTrace, traceWalls } from './traceWalls';
import { straightened } from './straighten';
import { marksBesides } from './symbols';

export interface Traced {
  readonly walls: readonly Wall[];
  readonly openings: readonly Opening[];
  readonly detectedWall: TracedPlan['detectedWall'];
  /** The straightened photo, whose top left corner is the plan's origin. */
  readonly sheet: Pixels;
  readonly mmPerPx: number;
}

/** A room that seems larger has probably lost its partitions, and counts for no more than this. */
const LARGE_ROOM_MM2 = 70e6;
/** More of the drawing than this is never wall, and trying to read it would take long. */
const MOST_WALL_SHARE = 0.35;
const NO_ROOM = 'No walls that close a room were found.';
const NOT_A_DRAWING = 'This looks like a photo of a scene, not a drawing.';

const unreadable = (cause: string): ImagingError =>
  new ImagingError('unreadable_plan', `Couldn't read this plan; try a clearer, straight-on photo. ${cause}`);

/** How much of the drawing lies inside rooms. */
const roomShareOf = ({ layout, mmPerPx }: WallTrace, ink: Linework, largestMm2 = Infinity): number =>
  sum(layout.spaces.map(({ outline }) => Math.min(largestMm2, Math.abs(signedAreaMm2(outline))))) /
  mmPerPx ** 2 /
  areaOf(ink.extent);

/** How much of the dark ink the walls account for. */
function inkShareOf({ bars, marks }: WallTrace, { tones, black }: Linework): number {
  const rest = marksBesides(marks, bars);
  let [dark, walled] = [0, 0];
  for (let i = 0; i < marks.data.length; i++) {
    if (marks.data[i] === 0 || 2 * tones.data[i] > black + 255) continue;
    dark++;
    walled += 1 - rest.data[i];
  }
  return walled / dark;
}

function bestTrace(ink: Linework): WallTrace | undefined {
  const tried: WallTrace[] = [];
  for (const wallsIn of WALL_DETECTORS) {
    const wallMask = wallsIn(ink);
    const isLikely = wallMask && countOf(wallMask.mask) < MOST_WALL_SHARE * areaOf(ink.extent);
    const trace = isLikely && traceWalls(ink, wallMask);
    if (!trace) continue;
    if (roomShareOf(trace, ink, LARGE_ROOM_MM2) > 0.3) return trace;
    tried.push(trace);
  }
  // A later trace is looser and finds more by chance, so it must do twice as well as the first.
  return bestBy(tried, (trace) => roomShareOf(trace, ink, LARGE_ROOM_MM2) * (trace === tried[0] ? 2 : 1));
}

export async function tracePlan(upload: Pixels): Promise<Traced> {
  await openCvReady;
  const { photo, tones } = straightened(upload);
  if (levelAt(tones, 0.001) > 200) throw unreadable('The page looks blank.');
  if (levelAt(tones, 0.5) < 190) throw unreadable(NOT_A_DRAWING);
  const ink = lineworkOf(tones);
  const trace = ink && bestTrace(ink);
  // A drawing is mostly bare paper. A picture that is not, such as a plan with textured floors, has more to prove.
  const isPaper = levelAt(tones, 0.3) > 232;
  if (!trace || roomShareOf(trace, ink) < (isPaper ? 0.08 : 0.4) || inkShareOf(trace, ink) < (isPaper ? 0.25 : 0.6)) {
    throw unreadable(isPaper ? NO_ROOM : NOT_A_DRAWING);
  }

  const { layout, openings, mmPerPx } = trace;
  const longest = longestFace(layout);
  if (!longest) throw unreadable(NO_ROOM);
  const detectedWall = { wallId: longest.walls[0].wallId, lengthMm: longest.lengthMm };
  return { walls: layout.floor.walls, openings, detectedWall, sheet: photo, mmPerPx };
}
