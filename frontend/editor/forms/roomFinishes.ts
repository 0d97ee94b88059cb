import { setRoomCeiling } from '@planner/plan/edits';
import { labelPoint } from '@planner/plan/layout';
import { fullHeightOf, USABLE_HEIGHT_MM, usableAreaMm2 } from '@planner/plan/storeys';
import { formatArea, formatLength } from '@planner/plan/units';
import { storeyIn } from '../state';
import type { RoomSection } from './form';

export const ceilingAndFinishes: RoomSection = (editor, space) => {
  const { units } = editor.getState();
  const storey = storeyIn(editor.getState());
  const usableMm2 = usableAreaMm2(storey, space);
  return {
    fields: [
      {
        key: 'ceiling',
        label: 'Ceiling height',
        quantity: 'length',
        value: fullHeightOf(storey, space),
        apply: (mm) => editor.editFloor(setRoomCeiling(storey, space, mm, units)),
      },
    ],
    note:
      usableMm2 === undefined
        ? undefined
        : `${formatArea(usableMm2, units)} has headroom of ${formatLength(USABLE_HEIGHT_MM, units)} or more.`,
    actions: [{ label: 'Finishes', run: () => editor.openSheet({ kind: 'finishes', point: labelPoint(space) }) }],
  };
};
