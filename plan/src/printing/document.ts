import { letteringOf, linesPath, type Shape, wrapText } from '../drawing';
import { boundsOf, type Cut, layoutOf } from '../layout';
import { type Floor, isRefusal, type Outcome, refuse, type Units } from '../model';
import { type Building, storeysOf } from '../storeys';
import { formatLength } from '../units';
import { annotationsOf } from './annotations';
import {
  centredView,
  footer,
  FOOTER_PX,
  header,
  HEADER_PX,
  isUnscaled,
  MARGIN_PX,
  type PageHeading,
  pageOf,
  planSize,
} from './page';
import { formatScale, type PageSetup, pageSetups, type Paper, PAPERS, PX_PER_PT, pxPerMmAt } from './papers';
import { type PrintedFloor, printedFloorOf } from './printedFloor';
import { caption, type PageSize, type Printout, SMALL_PRINT_PX } from './printout';
import { openingMarks, schedulesOf } from './schedules';
import { onOnePage, paginate } from './tables';

export const NOTHING_TO_EXPORT = 'There is nothing to export yet. Draw a wall first.';

const LEGEND_LINE_PX = 14;
const LEGEND_LINES = 3;
/** Unless the user picks, the paper grows before the scale gets smaller than this. */
const SMALLEST_USUAL_SCALE = 100;

export interface PrintedDesign extends PageHeading, Building {
  /** Of the design that this one tries a change to. Walls that differ from them are marked. */
  readonly originalFloors?: readonly Floor[];
}

/** The pages of a PDF, all on one paper and at one true scale. */
export interface PlanDocument extends PageSetup {
  readonly title: string;
  readonly pages: readonly Printout[];
}

export const hasSomethingToPrint = (floor: Floor): boolean => boundsOf(layoutOf(floor)) !== null;

const printedFloorsOf = (design: PrintedDesign): PrintedFloor[] =>
  storeysOf(design).flatMap((storey) => printedFloorOf(storey, design.originalFloors) ?? []);

const sizeOf = (paper: Paper): PageSize => ({
  widthPx: paper.widthPt * PX_PER_PT,
  heightPx: paper.heightPt * PX_PER_PT,
});

/** What the margins, the header, the legend and the footer leave of a page. */
const bodyOf = ({ widthPx, heightPx }: PageSize): PageSize => ({
  widthPx: widthPx - 2 * MARGIN_PX,
  heightPx: heightPx - 2 * MARGIN_PX - HEADER_PX - LEGEND_LINES * LEGEND_LINE_PX - FOOTER_PX,
});

function setupFor(subjects: readonly PrintedFloor[], units: Units, chosen?: Paper): Outcome<PageSetup> {
  if (subjects.length === 0) return refuse(NOTHING_TO_EXPORT);
  const fits = ({ paper, scale }: PageSetup): boolean => {
    const body = bodyOf(sizeOf(paper));
    const plans = subjects.map((subject) => planSize(subject, pxPerMmAt(scale)));
    return plans.every(({ widthPx, heightPx }) => widthPx <= body.widthPx && heightPx <= body.heightPx);
  };
  const setups = (chosen ? [chosen] : PAPERS[units]).flatMap((paper) => pageSetups(paper, units).find(fits) ?? []);
  return (
    setups.find(({ scale }) => scale <= SMALLEST_USUAL_SCALE) ??
    setups.at(-1) ??
    refuse(`This plan is too large for ${chosen?.name ?? 'any'} paper.`)
  );
}

/** The largest scale at which every floor fits on the paper, which by default is the smallest that gives 1:100. */
export const pageSetupOf = (design: PrintedDesign, paper?: Paper): Outcome<PageSetup> =>
  setupFor(printedFloorsOf(design), design.units, paper);

/** The floor's plan, with its schedules under it if they fit there, and else on pages of their own. */
function floorPages(
  design: PrintedDesign,
  subject: PrintedFloor,
  marks: Map<Cut, string>,
  setup: PageSetup,
): Printout[] {
  const { storey, changeShapes } = subject;
  const { units, name } = design;
  const size = sizeOf(setup.paper);
  const body = bodyOf(size);
  const bodyTopPx = MARGIN_PX + HEADER_PX;
  const pxPerMm = pxPerMmAt(setup.scale);
  const planPx = planSize(subject, pxPerMm).heightPx;
  const view = centredView(subject, pxPerMm, units, { ...body, heightPx: planPx });
  const { labels, lines, roomNumbers, legend } = annotationsOf(subject, marks, view);
  const { shapes, words } = letteringOf(labels);
  const dimensionLines: Shape[] =
    lines.length > 0 ? [{ path: linesPath(lines), stroke: 'softInk', strokePx: 0.75 }] : [];

  const tables = schedulesOf(storey, marks, roomNumbers, units);
  const sparePx = body.heightPx - planPx - LEGEND_LINE_PX;
  const under = onOnePage(tables, { ...body, heightPx: sparePx });
  const tablesPx = under ? under.heightPx + LEGEND_LINE_PX : 0;

  const legendWords = wrapText(legend.join(' '), body.widthPx / SMALL_PRINT_PX).map((line, i) =>
    caption(line, { x: MARGIN_PX, y: bodyTopPx + body.heightPx + (i + 1) * LEGEND_LINE_PX - 4 }),
  );
  const subtitle = `${storey.floor.name}, ceiling ${formatLength(storey.ceilingMm, units)} unless marked`;
  const parts = [
    header(name, subtitle, size.widthPx, changeShapes.length > 0),
    { shapes: [], words: legendWords },
    footer(design, size, pxPerMm, `Scale ${formatScale(setup.scale)} on ${setup.paper.name}. Print at 100%.`),
    ...(under ? [under.partAt({ x: MARGIN_PX, y: bodyTopPx + body.heightPx - tablesPx })] : []),
  ];
  const centre = { x: size.widthPx / 2, y: bodyTopPx + (body.heightPx - tablesPx) / 2 };
  const lettering = { shapes: [...dimensionLines, ...shapes], words };
  const schedulePages = paginate(under ? [] : tables, { ...body, heightPx: size.heightPx - bodyTopPx - MARGIN_PX });
  return [
    pageOf(size, parts, { subject, pxPerMm, lettering, centre }),
    ...schedulePages.map(({ partAt }) =>
      pageOf(size, [
        header(
          name,
          `${storey.floor.name}, schedules${isUnscaled(design) ? ' of estimates from a photo' : ''}`,
          size.widthPx,
          false,
        ),
        partAt({ x: MARGIN_PX, y: bodyTopPx }),
      ]),
    ),
  ];
}

/** Each floor that has something on it, from the lowest up. */
export function documentOf(design: PrintedDesign, paper?: Paper, date = new Date()): Outcome<PlanDocument> {
  const subjects = printedFloorsOf(design);
  const setup = setupFor(subjects, design.units, paper);
  if (isRefusal(setup)) return setup;
  const marks = openingMarks(subjects.map(({ storey }) => storey.layout));
  const day = date.toLocaleDateString('en-GB', { day: 'numeric', month: 'long', year: 'numeric' });
  const pages = subjects
    .flatMap((subject, i) => floorPages(design, subject, marks[i], setup))
    .map((page, i, all) => {
      const at = { x: page.widthPx - MARGIN_PX, y: MARGIN_PX + 18 };
      const stamp = caption(`${day}, page ${i + 1} of ${all.length}`, at, { anchor: 'end', ink: 'ink' });
      return { ...page, words: [...page.words, stamp] };
    });
  return { ...setup, title: design.name, pages };
}
