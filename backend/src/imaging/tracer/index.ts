import { minus, rounded, signedAreaMm2, times } from '@planner/plan/geometry';
import { layoutOf, spaceAt } from '@planner/plan/layout';
import { type Divider, emptyFloor, type Point } from '@planner/plan/model';
import { longestFace } from '@planner/plan/photoDraft';
import { areaOf, bestBy, countOf, type GrayImage, levelAt, sum } from '../grayImage';
import { ImagingError, type Pixels, type Tracing } from '../types';
import {
  hasSize,
  labelsOf,
  levelPrintIn,
  namesFrom,
  placedText,
  type PrintedLabel,
  readText,
  withoutWords,
} from '../print';
import { openCvReady, unwarped, unwarpedPoint } from '../openCv';
import { type Detail, detailOf } from './detail';
import type { TextsAt } from './fitToLabels';
import { type Linework, lineworkOf } from './linework';
import { atPrintedScale, type ScaledTrace } from './trueScale';
import { SECOND_DETECTORS, WALL_DETECTORS, type WallDetector } from './wallMasks';
import { type WallTrace, traceWalls } from './traceWalls';
import { type Sheet, straightened } from './straighten';
import { marksBesides } from './symbols';

export interface Traced extends Omit<Tracing, 'underlay'> {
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
function bestForLabels(first: WallTrace, ink: Linework, textsAt: TextsAt): ScaledTrace {
  function isGood({ fitting, trace: { layout, mmPerPx } }: ScaledTrace): boolean {
    const sized = textsAt(mmPerPx).filter((text) => text.namesRoom && hasSize(text));
    return fitting >= sized.length / 2 && sized.every(({ at }) => spaceAt(layout, at));
  }
  const scaled = atPrintedScale(first, textsAt);
  if (isGood(scaled)) return scaled;
  for (const trace of tracesOf(ink, SECOND_DETECTORS)) {
    const other = atPrintedScale(trace, textsAt);
    if (isGood(other) && other.fitting > scaled.fitting) return other;
  }
  return scaled;
}

/** A chart, a form or a calendar has boxes too, but no way into them. */
function hasWaysIn({ layout, openings }: WallTrace): boolean {
  return openings.length >= layout.spaces.length / 3;
}

/** The walls on a sheet at a guessed scale, or else the reason that it is not a plan. */
function firstTrace(tones: GrayImage): { detail: Detail; ink: Linework; trace: WallTrace } {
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

const shifted = <Line extends Divider>(line: Line, { x, y }: Point): Line => ({
  ...line,
  x1: line.x1 + x,
  y1: line.y1 + y,
  x2: line.x2 + x,
  y2: line.y2 + y,
});

/** A sheet's labels, and its drawing without them. A plan that was drawn at a slant has its print level with the page. */
async function readSheet(sheet: Sheet): Promise<{ labels: PrintedLabel[]; drawing: GrayImage }> {
  const { tones, turned } = sheet;
  const isSlanted = turned && levelPrintIn(turned.from) > 1.3 * levelPrintIn(tones);
  const page = isSlanted ? turned.from : tones;
  const text = await readText(page);
  const [labels, drawing] = [labelsOf(text), withoutWords(page, text)];
  if (!isSlanted) return { labels, drawing };
  return {
    labels: labels.map((label) => ({
      ...label,
      centre: unwarpedPoint(label.centre, turned.corners, tones.width, tones.height),
    })),
    drawing: unwarped(drawing, turned.corners, tones.width, tones.height),
  };
}

export async function tracePlan(upload: Pixels): Promise<Traced> {
  await openCvReady;
  const sheet = straightened(upload);
  const { photo, tones } = sheet;
  if (levelAt(tones, 0.001) > 200) throw unreadable('The page looks blank.');
  if (levelAt(tones, 0.5) < 190) throw unreadable(NOT_A_DRAWING);
  const { labels, drawing } = await readSheet(sheet);
  const { detail, ink, trace: guessed } = firstTrace(drawing);

  const texts = labels.map((label) => placedText(label, times(minus(label.centre, detail.origin), detail.zoom)));
  const { trace, printed } = bestForLabels(guessed, ink, (mmPerDetailPx) =>
    texts.map((text) => ({ ...text, at: times(text.at, mmPerDetailPx) })),
  );

  const mmPerPx = trace.mmPerPx * detail.zoom;
  const origin = rounded(times(detail.origin, mmPerPx));
  const walls = trace.layout.floor.walls.map((wall) => shifted(wall, origin));
  const dividers = trace.layout.floor.dividers?.map((divider) => shifted(divider, origin));
  const layout = layoutOf({ ...emptyFloor(), walls, dividers });
  const longest = longestFace(layout);
  if (!longest) throw unreadable(NO_ROOM);
  return {
    walls,
    dividers,
    openings: trace.openings,
    ...namesFrom(layout, labels, ({ centre }) => times(centre, mmPerPx)),
    printedScale: printed,
    detectedWall: { wallId: longest.walls[0].wallId, lengthMm: longest.lengthMm },
    sheet: photo,
    mmPerPx,
  };
}
