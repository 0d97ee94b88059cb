import { type LabelView, type RoomLabel, toPixels } from '../drawing';
import { labelPoint, type Layout, roomOf } from '../layout';
import type { Point } from '../model';
import { formatArea } from '../units';
import { caption, generousEms, type PrintedWords, type PageSize, SMALL_PRINT_PX } from './printout';

const LINE_EMS = 1.6;
const GUTTER_EMS = 2;

/** Paper cannot be zoomed, so a room that is too small for its whole label gets a number, and a line in a key. */
export function keyRooms(
  layout: Layout,
  fitted: readonly RoomLabel[],
  { camera, units }: LabelView,
): { rooms: RoomLabel[]; keyLines: string[] } {
  const labelOfSpace = new Map(fitted.map((label) => [label.space, label]));
  const keyLines: string[] = [];
  const rooms = layout.spaces.map((space): RoomLabel => {
    const label = labelOfSpace.get(space);
    const name = roomOf(layout, space)?.name;
    if (label?.text && label.name === name) return label;

    const number = `(${keyLines.length + 1})`;
    keyLines.push(`${number} ${name ? `${name}, ` : ''}${formatArea(space.areaMm2, units)}`);
    if (label?.name) return { ...label, name: number };
    return { space, text: number, centre: toPixels(camera, labelPoint(space)), angleDeg: 0, widthPx: 0, heightPx: 0 };
  });
  return { rooms, keyLines };
}

export interface KeyBlock {
  readonly heightPx: number;
  wordsAt(topLeft: Point): PrintedWords[];
}

/** Sets the lines in columns, in smaller print if that is what it takes to stay within `room`. */
export function keyBlock(lines: readonly string[], room: PageSize, sizePx = SMALL_PRINT_PX): KeyBlock {
  const columnPx = (Math.max(0, ...lines.map(generousEms)) + GUTTER_EMS) * sizePx;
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
