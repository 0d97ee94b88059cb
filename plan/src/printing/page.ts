import {
  cameraPinning,
  counterpartOf,
  labelsOf,
  type Lettering,
  letteringOf,
  pictureOf,
  type Shape,
  wallChanges,
  wallChangeShapes,
} from '../drawing';
import { advance, type Box, boxAround, centreOfBox, type DoorLeaf, doorLeaves } from '../geometry';
import { boundsOf, cutsOf } from '../layout';
import type { Design, Floor, Point } from '../model';
import type { Storey } from '../storeys';
import { CHANGE_KEY_WIDTH_PX, changeKey } from './changeKey';
import { caption, generousEms, type PrintedWords, type Printout, type PageSize } from './printout';
import { keyBlock, keyRooms } from './roomKey';
import { scaleBar } from './scaleBar';

export type PageHeading = Pick<Design, 'name' | 'units' | 'draft'>;

/** A floor that has something on it. */
export interface PrintedFloor {
  readonly storey: Storey;
  readonly bounds: Box;
  /** Removed and new walls, if it is compared with an original. */
  readonly changeShapes: readonly Shape[];
}

/** Wide enough for any printer. */
const MARGIN_PX = 52;
const HEADER_PX = 52;
const FOOTER_PX = 40;
/** Round the plan, for the lengths of its outside walls. */
const LABEL_ROOM_PX = 34;

const NOT_TO_SCALE = 'Not to scale. The lengths are estimates from a photo.';

const EVERYWHERE: Box = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };

/** The corners of the square that a leaf sweeps, away from its wall. */
function reachOfLeaf({ hinge, shut, open, widthMm }: DoorLeaf): Point[] {
  const tip = advance(hinge, open, widthMm);
  return [tip, advance(tip, shut, widthMm)];
}

export function printedFloorOf(storey: Storey, originalFloors?: readonly Floor[]): PrintedFloor | undefined {
  const { layout } = storey;
  const built = boundsOf(layout);
  if (!built) return undefined;
  const corners = [
    { x: built.minX, y: built.minY },
    { x: built.maxX, y: built.maxY },
  ];
  const changes = originalFloors && wallChanges(counterpartOf(storey.floor, originalFloors), storey.floor);
  const swings = cutsOf(layout).flatMap(doorLeaves).flatMap(reachOfLeaf);
  return {
    storey,
    bounds: boxAround([
      ...corners,
      ...storey.staircases.flatMap(({ outline }) => outline.flat()),
      ...swings,
      ...(changes?.removed.flat() ?? []),
    ]),
    changeShapes: changes ? wallChangeShapes(changes) : [],
  };
}

/** The smallest page that holds the plan, with no key. */
export const sizeNeeded = ({ bounds }: PrintedFloor, pxPerMm: number): PageSize => ({
  widthPx: (bounds.maxX - bounds.minX) * pxPerMm + 2 * (MARGIN_PX + LABEL_ROOM_PX),
  heightPx: (bounds.maxY - bounds.minY) * pxPerMm + 2 * (MARGIN_PX + LABEL_ROOM_PX) + HEADER_PX + FOOTER_PX,
});

/** In pixels from the plan's centre. */
function letter(
  { storey, bounds }: PrintedFloor,
  { units }: PageHeading,
  pxPerMm: number,
): Lettering & { keyLines: string[] } {
  const camera = cameraPinning(centreOfBox(bounds), { x: 0, y: 0 }, pxPerMm);
  const view = { camera, frame: EVERYWHERE, units, mostLabels: Infinity };
  const labels = labelsOf(storey.floor, view, { storey });
  const { rooms, keyLines } = keyRooms(storey.layout, labels.rooms, view);
  return { ...letteringOf({ ...labels, rooms }), keyLines };
}

function titles(name: string, floorName: string, widthPx: number, keyWidthPx: number): PrintedWords[] {
  const fitted = (text: string, sizePx: number, roomPx = widthPx): number =>
    Math.min(sizePx, roomPx / generousEms(text));
  return [
    caption(name, { x: MARGIN_PX, y: MARGIN_PX + 18 }, { sizePx: fitted(name, 24), ink: 'ink', bold: true }),
    caption(floorName, { x: MARGIN_PX, y: MARGIN_PX + 40 }, { sizePx: fitted(floorName, 14, widthPx - keyWidthPx) }),
  ];
}

export interface Composition {
  /** The shortest page that holds the plan and its key. */
  readonly heightPx: number;
  /** `note` goes opposite the scale bar. */
  print(heightPx: number, note?: string): Printout;
}

/** Lays a floor out for a page of this width: the titles, the plan, its key and a scale bar. */
export function compose(heading: PageHeading, subject: PrintedFloor, pxPerMm: number, widthPx: number): Composition {
  const innerPx = widthPx - 2 * MARGIN_PX;
  const { shapes, words, keyLines } = letter(subject, heading, pxPerMm);
  const key = keyBlock(keyLines, { widthPx: innerPx, heightPx: innerPx / 3 });
  const changeKeyPx = subject.changeShapes.length > 0 ? CHANGE_KEY_WIDTH_PX : 0;
  const legend = changeKeyPx > 0 ? changeKey({ x: widthPx - MARGIN_PX - changeKeyPx, y: MARGIN_PX + 40 }) : undefined;

  function print(heightPx: number, scaleNote?: string): Printout {
    const bottomPx = heightPx - MARGIN_PX;
    const keyTopPx = bottomPx - FOOTER_PX - key.heightPx;
    const centre = { x: widthPx / 2, y: (MARGIN_PX + HEADER_PX + keyTopPx) / 2 };
    const onPage = ({ x, y }: Point): Point => ({ x: x + centre.x, y: y + centre.y });
    const isUnscaled = heading.draft?.scaleSet === false;
    const bar = isUnscaled
      ? { shapes: [], words: [] }
      : scaleBar({ x: MARGIN_PX, y: bottomPx }, pxPerMm, heading.units);
    const note = isUnscaled ? NOT_TO_SCALE : scaleNote;
    return {
      widthPx,
      heightPx,
      layers: [
        {
          camera: cameraPinning(centreOfBox(subject.bounds), centre, pxPerMm),
          shapes: [...pictureOf(subject.storey), ...subject.changeShapes],
        },
        { camera: { pxPerMm: 1, xPx: centre.x, yPx: centre.y }, shapes },
        { camera: { pxPerMm: 1, xPx: 0, yPx: 0 }, shapes: [...bar.shapes, ...(legend?.shapes ?? [])] },
      ],
      words: [
        ...titles(heading.name, subject.storey.floor.name, innerPx, changeKeyPx),
        ...(legend?.words ?? []),
        ...words.map((each): PrintedWords => ({ ...each, at: onPage(each.at), anchor: 'middle' })),
        ...key.wordsAt({ x: MARGIN_PX, y: keyTopPx }),
        ...bar.words,
        ...(note ? [caption(note, { x: widthPx - MARGIN_PX, y: bottomPx }, { anchor: 'end' })] : []),
      ],
    };
  }
  return { heightPx: sizeNeeded(subject, pxPerMm).heightPx + key.heightPx, print };
}
