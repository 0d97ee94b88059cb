import { linesPath } from '@planner/plan/drawing';
import { gapsBeside, moveDivider, removeDivider } from '@planner/plan/edits';
import { boxAround, directionTo, leftOf, type Segment } from '@planner/plan/geometry';
import { layoutOf, lineOfDivider } from '@planner/plan/layout';
import type { Side } from '@planner/plan/model';
import type { Overlay } from '../overlay';
import { floorIn, NO_PANEL } from '../state';
import type { Editor } from '../store';
import { type Field, type Form, inReadingOrder } from './form';

export const dividerOverlay = (line: Segment): Overlay => ({
  shapes: [{ path: linesPath([line]), stroke: 'blue', strokePx: 3 }],
  handles: [line.from, line.to],
});

export function dividerForm(editor: Editor, id: string): Form | undefined {
  const floor = floorIn(editor.getState());
  const divider = floor.dividers?.find((each) => each.id === id);
  if (!divider) return undefined;
  const line = lineOfDivider(divider);
  const gaps = gapsBeside(layoutOf(removeDivider(floor, id)), divider);
  const sides = inReadingOrder<Side>('right', 'left', leftOf(directionTo(line.from, line.to)));
  return {
    title: 'Divider',
    fields: sides.flatMap(([side, way]): Field[] => {
      const value = gaps?.[side].lengthMm;
      if (value === undefined) return [];
      const apply = (mm: number): ReturnType<Editor['editFloor']> =>
        editor.editFloor(moveDivider(floor, divider, side === 'left' ? value - mm : mm - value));
      return [{ key: side, label: `From ${way}`, quantity: 'length', value, apply }];
    }),
    remove: () => editor.showRefusal(editor.editFloor(removeDivider(floor, id), NO_PANEL)),
    overlay: {
      ...dividerOverlay(line),
      measures: sides.flatMap(([side]) => (gaps ? { ...gaps[side], fieldKey: side } : [])),
    },
    extent: boxAround([line.from, line.to]),
  };
}
