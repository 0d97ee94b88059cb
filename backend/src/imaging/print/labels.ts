import { type Box, centreOfBox } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { boxOver } from '../grayImage';
import type { PrintedLine } from './readText';
import { letterHeightPx } from './textLines';

/** Lines of text that stand one under another, such as a room's name and its sizes. */
export interface PrintedLabel {
  readonly lines: readonly PrintedLine[];
  /** Its middle, in pixels on the sheet. */
  readonly centre: Point;
}

/** A line's box as if it ran across the page. */
const levelBox = ({ box, isVertical }: PrintedLine): Box =>
  isVertical ? { minX: box.minY, maxX: box.maxY, minY: box.minX, maxY: box.maxX } : box;

function isUnder(line: PrintedLine, above: PrintedLine): boolean {
  const [lower, upper] = [line, above].map(levelBox);
  const [short, tall] = [line, above].map(letterHeightPx).sort((a, b) => a - b);
  const overlaps = lower.minX < upper.maxX && upper.minX < lower.maxX;
  return line.isVertical === above.isVertical && overlaps && tall < 2 * short && lower.minY - upper.maxY < 1.1 * tall;
}

export function labelsOf(lines: readonly PrintedLine[]): PrintedLabel[] {
  const stacks: PrintedLine[][] = [];
  for (const line of [...lines].sort((a, b) => levelBox(a).minY - levelBox(b).minY)) {
    if (!/[a-z\d]/i.test(line.text)) continue;
    const stack = stacks.find((other) => other.some((above) => isUnder(line, above)));
    if (stack) stack.push(line);
    else stacks.push([line]);
  }
  return stacks.map((stack) => ({
    lines: stack.some(({ readsDown }) => readsDown) ? stack.reverse() : stack,
    centre: centreOfBox(boxOver(stack.map(({ box }) => box))),
  }));
}
