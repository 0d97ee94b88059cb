import { labelPoint, type Layout, nameRoom, spaceAt } from '@planner/plan/layout';
import { type Floor, isRefusal, type Point } from '@planner/plan/model';
import type { GrayImage } from '../grayImage';
import type { PrintedLabel } from './labels';
import { namesRoom, roomNameFrom, titleFrom } from './names';
import type { PrintedLine } from './readText';
import type { PlacedText } from './scale';
import { withoutText } from './textLines';

export { labelsOf, type PrintedLabel } from './labels';
export { readText } from './readText';
export { hasSize, type PlacedText, readScale, type SizeFit, sizeFitOf } from './scale';
export { levelPrintIn } from './textLines';

export const placedText = (label: PrintedLabel, at: Point): PlacedText => ({
  lines: label.lines.flatMap(({ text, otherText }) => (otherText ? [text, otherText] : text)),
  at,
  namesRoom: namesRoom(label),
});

/** Bold words pass for walls. Bare numbers are left, since a sketch's dimension lines are known by them. */
export const withoutWords = (tones: GrayImage, lines: readonly PrintedLine[]): GrayImage =>
  withoutText(
    tones,
    lines.filter(({ text, confidence }) => confidence > 50 && /[a-z]{4}|\d.* ?x ?\d/i.test(text)),
  );

/** Names each room from the labels in it, and the plan from those outside. `placeOf` puts a label on the plan. */
export function namesFrom(
  layout: Layout,
  labels: readonly PrintedLabel[],
  placeOf: (label: PrintedLabel) => Point,
): { rooms: Floor['rooms']; title?: string } {
  let { floor } = layout;
  for (const space of layout.spaces) {
    const own = labels.filter((label) => spaceAt(layout, placeOf(label)) === space);
    const name = roomNameFrom(own);
    const named = name ? nameRoom(floor, labelPoint(space), name) : floor;
    if (!isRefusal(named)) floor = named;
  }
  const outside = labels.filter((label) => !spaceAt(layout, placeOf(label)));
  return { rooms: floor.rooms, title: titleFrom(outside.flatMap(({ lines }) => lines)) };
}
