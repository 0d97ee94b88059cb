// What the PDF's plan pages and the PNG have in common: titles, the plan and a scale bar.
import { cameraPinning, type LabelView, type Lettering, pictureOf, widthEms } from '../drawing';
import { centreOfBox } from '../geometry';
import type { Design, Point, Units } from '../model';
import { CHANGE_KEY_WIDTH_PX, changeKey } from './changeKey';
import type { PrintedFloor } from './printedFloor';
import { caption, type PagePart, type PageSize, type Printout } from './printout';
import { scaleBar } from './scaleBar';

export type PageHeading = Pick<Design, 'name' | 'units' | 'draft'>;

/** Wide enough for any printer. */
export const MARGIN_PX = 52;
export const HEADER_PX = 48;
export const FOOTER_PX = 28;
/** Round the plan, for the lengths of its outside walls and the overall dimensions. */
const LABEL_ROOM_PX = 56;
/** To the right of the title, for the date and the page's number. */
const DATE_PX = 210;

const NOT_TO_SCALE = 'Not to scale. The lengths are estimates from a photo.';
const IN_PIXELS = { pxPerMm: 1, xPx: 0, yPx: 0 };

/** The plan with the labels round it. */
export const planSize = ({ bounds }: PrintedFloor, pxPerMm: number): PageSize => ({
  widthPx: (bounds.maxX - bounds.minX) * pxPerMm + 2 * LABEL_ROOM_PX,
  heightPx: (bounds.maxY - bounds.minY) * pxPerMm + 2 * LABEL_ROOM_PX,
});

/** Labels are laid out in pixels from the plan's centre, within an area of this size. */
export const centredView = ({ bounds }: PrintedFloor, pxPerMm: number, units: Units, area: PageSize): LabelView => ({
  camera: cameraPinning(centreOfBox(bounds), { x: 0, y: 0 }, pxPerMm),
  frame: { minX: -area.widthPx / 2, minY: -area.heightPx / 2, maxX: area.widthPx / 2, maxY: area.heightPx / 2 },
  units,
  mostLabels: Infinity,
});

/** The design's name, a line under it, and the key to removed and new walls if there are any. */
export function header(name: string, subtitle: string, widthPx: number, showsChanges: boolean): PagePart {
  const innerPx = widthPx - 2 * MARGIN_PX;
  const keyPx = showsChanges ? CHANGE_KEY_WIDTH_PX : 0;
  const key = showsChanges ? changeKey({ x: widthPx - MARGIN_PX - keyPx, y: MARGIN_PX + 40 }) : undefined;
  const namePx = Math.min(24, (innerPx - DATE_PX) / widthEms(name));
  const subtitlePx = Math.min(14, (innerPx - keyPx) / widthEms(subtitle));
  return {
    shapes: key?.shapes ?? [],
    words: [
      caption(name, { x: MARGIN_PX, y: MARGIN_PX + 18 }, { sizePx: namePx, ink: 'ink', bold: true }),
      caption(subtitle, { x: MARGIN_PX, y: MARGIN_PX + 40 }, { sizePx: subtitlePx }),
      ...(key?.words ?? []),
    ],
  };
}

export const isUnscaled = ({ draft }: PageHeading): boolean => draft?.scaleSet === false;

/** The scale bar, with `scaleNote` opposite it. An unscaled draft has a warning in place of both. */
export function footer(heading: PageHeading, page: PageSize, pxPerMm: number, scaleNote?: string): PagePart {
  const y = page.heightPx - MARGIN_PX;
  const bar = isUnscaled(heading) ? undefined : scaleBar({ x: MARGIN_PX, y }, pxPerMm, heading.units);
  const note = bar ? scaleNote : NOT_TO_SCALE;
  const words = note ? [caption(note, { x: page.widthPx - MARGIN_PX, y }, { anchor: 'end', ink: 'ink' })] : [];
  return { shapes: bar?.shapes ?? [], words: [...(bar?.words ?? []), ...words] };
}

export interface PlacedPlan {
  readonly subject: PrintedFloor;
  readonly pxPerMm: number;
  /** As laid out for `centredView`. */
  readonly lettering: Lettering;
  readonly centre: Point;
}

export function pageOf({ widthPx, heightPx }: PageSize, parts: readonly PagePart[], plan?: PlacedPlan): Printout {
  const around = { camera: IN_PIXELS, shapes: parts.flatMap(({ shapes }) => shapes) };
  const words = parts.flatMap((part) => part.words);
  if (!plan) return { widthPx, heightPx, layers: [around], words };
  const { subject, pxPerMm, lettering, centre } = plan;
  const picture = [...pictureOf(subject.storey), ...subject.changeShapes];
  return {
    widthPx,
    heightPx,
    layers: [
      { camera: cameraPinning(centreOfBox(subject.bounds), centre, pxPerMm), shapes: picture },
      { camera: { pxPerMm: 1, xPx: centre.x, yPx: centre.y }, shapes: lettering.shapes },
      around,
    ],
    words: [
      ...words,
      ...lettering.words.map((each) =>
        caption(each.text, each.at, {
          ...each,
          at: { x: each.at.x + centre.x, y: each.at.y + centre.y },
          anchor: 'middle',
        }),
      ),
    ],
  };
}
