import { boxAround } from '@planner/plan/geometry';
import { labelPoint, layoutOf, ringsOf, roomOf, spaceAt } from '@planner/plan/layout';
import { formatArea } from '@planner/plan/units';
import { highlightShape } from '../overlay';
import { floorIn, type RoomSelection } from '../state';
import type { Editor } from '../store';
import type { Form, RoomSection } from './form';
import { measureRoom } from './measureRoomForm';
import { startNote } from './noteForm';
import { ceilingAndFinishes } from './roomFinishes';

const naming: RoomSection = (editor, space) => ({
  actions: [{ label: 'Name', run: () => editor.openSheet({ kind: 'roomName', point: labelPoint(space) }) }],
});

/** What a room's panel holds, in order. */
const SECTIONS: readonly RoomSection[] = [naming, ceilingAndFinishes];

export function roomForm(editor: Editor, { point }: RoomSelection): Form | undefined {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const space = spaceAt(layout, point);
  if (!space) return undefined;
  const sections = SECTIONS.map((section) => section(editor, space));
  return {
    title: `${roomOf(layout, space)?.name ?? 'Room'}, ${formatArea(space.areaMm2, state.units)}`,
    fields: sections.flatMap(({ fields = [] }) => fields),
    note: sections.find(({ note }) => note)?.note,
    choices: sections.flatMap(({ choices = [] }) => choices),
    actions: [
      ...sections.flatMap(({ actions = [] }) => actions),
      { label: 'Note', run: () => startNote(editor, point) },
    ],
    primary: { label: 'Measure', run: () => measureRoom(editor, space) },
    overlay: { shapes: [highlightShape(ringsOf(space))] },
    extent: boxAround(space.outline),
  };
}
