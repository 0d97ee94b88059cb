import { minus, rounded, times } from '@planner/plan/geometry';
import { layoutOf } from '@planner/plan/layout';
import { type Divider, emptyFloor, type Point } from '@planner/plan/model';
import { longestFace } from '@planner/plan/photoDraft';
import { type GrayImage, levelAt } from '../grayImage';
import { openCvReady, unwarped, unwarpedPoint } from '../openCv';
import { labelsOf, levelPrintIn, namesFrom, placedText, type PrintedLabel, readText, withoutWords } from '../print';
import type { Pixels, Tracing } from '../types';
import { bestForLabels, firstTrace, NO_ROOM, NOT_A_DRAWING, unreadable } from './chooseTrace';
import { type Sheet, straightened } from './straighten';

export interface Traced extends Omit<Tracing, 'underlay'> {
  /** The straightened photo, whose top left corner is the plan's origin. */
  readonly sheet: Pixels;
  readonly mmPerPx: number;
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
