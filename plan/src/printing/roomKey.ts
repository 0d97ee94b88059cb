import { type LabelView, type RoomLabel, toPixels, widthEms } from '../drawing';
import { labelPoint, type Layout, roomOf, type Space } from '../layout';
import type { Point, Units } from '../model';
import { formatArea } from '../units';
import { caption, type PrintedWords, type PageSize, SMALL_PRINT_PX } from './printout';

const LINE_EMS = 1.6;
const GUTTER_EMS = 2;

/** The numbers that stand on the plan for rooms that are too small for their labels. */
export type RoomNumbers = ReadonlyMap<Space, string>;

/** Paper cannot be zoomed, so a room that is too small for its whole label gets a number. */
export function numberSmallRooms(
  layout: Layout,
  fitted: readonly RoomLabel[],
  { camera }: LabelView,
): { rooms: RoomLabel[]; numbers: RoomNumbers } {
  const labelOfSpace = new Map(fitted.map((label) => [label.space, label]));
  const numbers = new Map<Space, string>();
  const rooms = layout.spaces.map((space): RoomLabel => {
    const label = labelOfSpace.get(space);
    if (label?.text && label.name === roomOf(layout, space)?.name) return label;

    const number = `(${numbers.size + 1})`;
    numbers.set(space, number);
    if (label?.name) return { ...label, name: number };
    const centre = label?.centre ?? toPixels(camera, labelPoint(space));
    return { space, text: number, centre, angleDeg: 0, widthPx: 0, heightPx: 0 };
  });
  return { rooms, numbers };
}

export const keyLinesOf = (layout: Layout, numbers: RoomNumbers, units: Units): string[] =>
  [...numbers].map(([space, number]) => {
    const name = roomOf(layout, space)?.name;
    return `${number} ${name ? `${name}, ` : ''}${formatArea(space.areaMm2, units)}`;
  });

export interface KeyBlock {
  readonly heightPx: number;
  wordsAt(topLeft: Point): PrintedWords[];
}

/** Sets the lines in columns, in smaller print if that is what it takes to stay within `room`. */
export function keyBlock(lines: readonly string[], room: PageSize, sizePx = SMALL_PRINT_PX): KeyBlock {
  const columnPx = (Math.max(0, ...lines.map(widthEms)) + GUTTER_EMS) * sizePx;
  const rowCount = Math.ceil(lines.length / Math.floor(room.widthPx / columnPx));
  const rowPx = sizePx * LINE_EMS;
  if (rowCount * rowPx > room.heightPx) return keyBlock(lines, room, sizePx * 0.9);
  return {
    heightPx: rowCount * rowPx,
    wordsAt: ({ x, y }) =>
      lines.map((line, index) => {
        const at = { x: x + Math.floor(index / rowCount) * columnPx, y: y + (index % rowCount) * rowPx + sizePx };
        return caption(line, at, { sizePx, ink: 'ink' });
      }),
  };
}
