import { boundsOf, layoutOf } from '../layout';
import { type Floor, type Outcome, refuse } from '../model';
import { type Building, storeyOf, storeysOf } from '../storeys';
import { compose, type PageHeading, sizeNeeded, type PrintedFloor, printedFloorOf } from './page';
import { type PageSetup, pageSetups, PX_PER_PT, pxPerMmAt } from './papers';
import type { Printout } from './printout';

export const NOTHING_TO_EXPORT = 'There is nothing to export yet. Draw a wall first.';
const EMPTY_FLOOR = 'There is nothing to export on this floor yet.';

const PICTURE_SCALE = 40;
const NARROWEST_PICTURE_PX = 600;
const LONGEST_PICTURED_PLAN_PX = 2_400;

/** The pages of a PDF, all on one paper and at one true scale. */
export interface PlanDocument extends PageSetup {
  readonly title: string;
  readonly pages: readonly Printout[];
}

export interface Comparison {
  /** Of the design that this one tries a change to. Walls that differ from them are marked. */
  readonly originalFloors?: readonly Floor[];
}

export const hasSomethingToPrint = (floor: Floor): boolean => boundsOf(layoutOf(floor)) !== null;

function pagesOn(
  { paper, scale }: PageSetup,
  heading: PageHeading,
  subjects: readonly PrintedFloor[],
): Printout[] | undefined {
  const pxPerMm = pxPerMmAt(scale);
  const widthPx = paper.widthPt * PX_PER_PT;
  const heightPx = paper.heightPt * PX_PER_PT;
  // Placing labels is the slow part, so paper that is plainly too small is ruled out first.
  const sizes = subjects.map((subject) => sizeNeeded(subject, pxPerMm));
  if (sizes.some((size) => size.widthPx > widthPx || size.heightPx > heightPx)) return undefined;
  const compositions = subjects.map((subject) => compose(heading, subject, pxPerMm, widthPx));
  if (compositions.some((composition) => composition.heightPx > heightPx)) return undefined;
  return compositions.map(({ print }) => print(heightPx, `Scale 1:${scale} on ${paper.name}. Print at 100%.`));
}

/** Each floor that has something on it, one to a page, from the lowest up. */
export function documentOf(design: PageHeading & Building & Comparison): Outcome<PlanDocument> {
  const subjects = storeysOf(design).flatMap((storey) => printedFloorOf(storey, design.originalFloors) ?? []);
  if (subjects.length === 0) return refuse(NOTHING_TO_EXPORT);
  for (const setup of pageSetups(design.units)) {
    const pages = pagesOn(setup, design, subjects);
    if (pages) return { ...setup, title: design.name, pages };
  }
  return refuse('This plan is too large for any paper.');
}

/** One floor on a page that is cut to fit it. It has a scale bar but states no scale, as a picture has no size. */
export function imageOf(design: PageHeading & Building & Comparison, floor: Floor): Outcome<Printout> {
  const subject = printedFloorOf(storeyOf(design, floor), design.originalFloors);
  if (!subject) return refuse(EMPTY_FLOOR);
  const { minX, minY, maxX, maxY } = subject.bounds;
  const pxPerMm = Math.min(pxPerMmAt(PICTURE_SCALE), LONGEST_PICTURED_PLAN_PX / Math.max(maxX - minX, maxY - minY));
  const widthPx = Math.ceil(Math.max(sizeNeeded(subject, pxPerMm).widthPx, NARROWEST_PICTURE_PX));
  const { heightPx, print } = compose(design, subject, pxPerMm, widthPx);
  return print(Math.ceil(heightPx));
}
