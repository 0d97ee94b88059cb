import { labelsOf, letteringOf, outlineOfLabel } from '../drawing';
import { boxAround } from '../geometry';
import { type Floor, type Outcome, refuse } from '../model';
import { storeyOf } from '../storeys';
import type { PrintedDesign } from './document';
import { centredView, footer, FOOTER_PX, header, HEADER_PX, MARGIN_PX, pageOf, planSize } from './page';
import { pxPerMmAt } from './papers';
import { printedFloorOf } from './printedFloor';
import type { Printout } from './printout';
import { keyBlock, keyLinesOf, numberSmallRooms } from './roomKey';

const SCALE = 40;
const NARROWEST_PX = 600;
const LONGEST_PLAN_PX = 2_400;

/** One floor on a page that is cut to fit it. It has a scale bar but states no scale, as a picture has no size. */
export function imageOf(design: PrintedDesign, floor: Floor): Outcome<Printout> {
  const storey = storeyOf(design, floor);
  const subject = printedFloorOf(storey, design.originalFloors);
  if (!subject) return refuse('There is nothing to export on this floor yet.');
  const { minX, minY, maxX, maxY } = subject.bounds;
  const pxPerMm = Math.min(pxPerMmAt(SCALE), LONGEST_PLAN_PX / Math.max(maxX - minX, maxY - minY));
  const view = centredView(subject, pxPerMm, design.units, { widthPx: Infinity, heightPx: Infinity });
  const labels = labelsOf(floor, view, { storey, removedWalls: subject.removedWalls });
  const { rooms, numbers } = numberSmallRooms(storey.layout, labels.rooms, view);

  // A note at the plan's edge can reach further out than any length.
  const notes = boxAround([{ x: 0, y: 0 }, ...(labels.callouts ?? []).flatMap((note) => outlineOfLabel(note, 4))]);
  const plan = planSize(subject, pxPerMm);
  const planPx = Math.max(plan.heightPx, -2 * notes.minY, 2 * notes.maxY);
  const innerPx = Math.ceil(Math.max(plan.widthPx, -2 * notes.minX, 2 * notes.maxX, NARROWEST_PX - 2 * MARGIN_PX));
  const key = keyBlock(keyLinesOf(storey.layout, numbers, design.units), { widthPx: innerPx, heightPx: innerPx / 3 });
  const keyTopPx = MARGIN_PX + HEADER_PX + planPx;
  const size = {
    widthPx: innerPx + 2 * MARGIN_PX,
    heightPx: Math.ceil(keyTopPx + key.heightPx + FOOTER_PX + MARGIN_PX),
  };
  const parts = [
    header(design.name, floor.name, size.widthPx, subject.changeShapes.length > 0),
    { shapes: [], words: key.wordsAt({ x: MARGIN_PX, y: keyTopPx }) },
    footer(design, size, pxPerMm),
  ];
  const centre = { x: size.widthPx / 2, y: keyTopPx - planPx / 2 };
  return pageOf(size, parts, { subject, pxPerMm, centre, lettering: letteringOf({ ...labels, rooms }) });
}
