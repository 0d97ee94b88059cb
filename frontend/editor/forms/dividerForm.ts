import { linesPath } from '@planner/plan/drawing';
import { gapsBeside, removeDivider, setDividerGap } from '@planner/plan/edits';
import { boxAround, directionTo, leftOf, type Segment } from '@planner/plan/geometry';
import { layoutOf, lineOfDivider } from '@planner/plan/layout';
import { dividerMeasurement } from '@planner/plan/measuring';
import type { Measurement, Side } from '@planner/plan/model';
import type { Overlay } from '../overlay';
import { floorIn, NO_PANEL } from '../state';
import type { Editor } from '../store';
import { type Field, type Form, inReadingOrder } from './form';
import { keptAs } from './measuredFields';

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
  const typedOn = (side: Side): Measurement | undefined => dividerMeasurement(layoutOf(floor), divider, side);
  return {
    title: 'Divider',
    fields: sides.flatMap(([side, way]): Field[] => {
      const value = gaps?.[side].lengthMm;
      if (value === undefined) return [];
      const apply = (mm: number): ReturnType<Editor['editFloor']> =>
        editor.editFloor(setDividerGap(floor, divider, side, mm));
      return [{ key: side, label: `From ${way}`, quantity: 'length', value, apply, ...keptAs(editor, typedOn(side)) }];
    }),
    remove: () => editor.showRefusal(editor.editFloor(removeDivider(floor, id), NO_PANEL)),
    overlay: {
      ...dividerOverlay(line),
      measures: sides.flatMap(([side]) =>
        gaps ? { ...gaps[side], fieldKey: side, isMeasured: Boolean(typedOn(side)) } : [],
      ),
    },
    extent: boxAround([line.from, line.to]),
  };
}
