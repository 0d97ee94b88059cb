import { catalogItem } from '@planner/plan/catalogue';
import { directionTo, distanceToRing, leftOf, midpoint, type Segment, times } from '@planner/plan/geometry';
import {
  cutsOf,
  labelPoint,
  layoutOf,
  lineOfDivider,
  measuredFaces,
  roomOf,
  type Space,
  spaceAt,
} from '@planner/plan/layout';
import { measurementOn } from '@planner/plan/measuring';
import { OPENING_NAMES, SIDES } from '@planner/plan/model';
import { formatArea, formatLength, formatSmallLength } from '@planner/plan/units';
import { selectFace } from './selection';
import { screenSideOf } from './forms/form';
import { measureRoom } from './forms/measureRoomForm';
import { startNote } from './forms/noteForm';
import { spaceBeside } from './forms/openingForm';
import { floorIn } from './state';
import type { Editor } from './store';

/** Something on the plan, in words, for those who cannot see or hit it on the canvas. */
export interface ContentsRow {
  readonly kind: 'name' | 'measure' | 'wall' | 'opening' | 'item' | 'note';
  readonly label: string;
  readonly select: () => void;
}

const isOnEdge = ({ outline }: Space, { from, to }: Segment): boolean =>
  distanceToRing(midpoint(from, to), outline) <= 1;

/** What is in a room, or with null, what is in none. */
export function contentsOf(editor: Editor, space: Space | null): ContentsRow[] {
  const state = editor.getState();
  const { units } = state;
  const floor = floorIn(state);
  const layout = layoutOf(floor);

  const walls = measuredFaces(layout)
    .filter((face) => face.space === space)
    .map((face): ContentsRow => {
      const typed = measurementOn(layout, face);
      const way = screenSideOf(times(leftOf(directionTo(face.from, face.to)), -1));
      return {
        kind: 'wall',
        label: `Wall${space ? ` at the ${way}` : ''}, ${formatLength(typed?.mm ?? face.lengthMm, units)}${typed ? ', measured' : ''}`,
        select: () => selectFace(editor, face, undefined, null),
      };
    });
  const openings = cutsOf(layout).flatMap(({ frame, opening }): ContentsRow[] => {
    const beside = SIDES.map((side) => spaceBeside(layout, frame, opening.offsetMm + opening.widthMm / 2, side));
    const side = space ? SIDES[beside.indexOf(space)] : beside.some(Boolean) ? undefined : 'left';
    if (!side) return [];
    const way = screenSideOf(times(frame.left, side === 'left' ? -1 : 1));
    return [
      {
        kind: 'opening',
        label: `${OPENING_NAMES[opening.type]}${space ? ` at the ${way}` : ''}, ${formatSmallLength(opening.widthMm, units)} wide`,
        select: () => editor.select({ kind: 'opening', id: opening.id, side }),
      },
    ];
  });
  const items = floor.items
    .filter((item) => (spaceAt(layout, item) ?? null) === space)
    .map(({ id, catalogId }): ContentsRow => ({
      kind: 'item',
      label: catalogItem(catalogId)?.name ?? 'Item',
      select: () => editor.select({ kind: 'item', id }),
    }));
  const stairs = (floor.stairs ?? [])
    .filter((stair) => (spaceAt(layout, stair) ?? null) === space)
    .map(({ id }): ContentsRow => ({
      kind: 'item',
      label: 'Stairs',
      select: () => editor.select({ kind: 'stair', id }),
    }));
  const dividers = (floor.dividers ?? [])
    .filter((divider) => space && isOnEdge(space, lineOfDivider(divider)))
    .map(({ id }): ContentsRow => ({
      kind: 'wall',
      label: 'Divider',
      select: () => editor.select({ kind: 'divider', id }),
    }));
  const notes = (floor.notes ?? [])
    .filter((note) => (spaceAt(layout, note) ?? null) === space)
    .map(({ id, text }): ContentsRow => ({
      kind: 'note',
      label: `Note: ${text}`,
      select: () => editor.select({ kind: 'note', id }),
    }));
  if (space) notes.push({ kind: 'note', label: 'Add a note', select: () => startNote(editor, labelPoint(space)) });
  const measuring = (room: Space): ContentsRow => ({
    kind: 'measure',
    label: 'Measure this room',
    select: () => measureRoom(editor, room),
  });
  const naming = (room: Space): ContentsRow => ({
    kind: 'name',
    label: 'Name this room',
    select: () => editor.openSheet({ kind: 'roomName', point: labelPoint(room) }),
  });
  return [
    ...(space ? [naming(space), measuring(space)] : []),
    ...walls,
    ...dividers,
    ...openings,
    ...stairs,
    ...items,
    ...notes,
  ];
}

/** The rooms, and then the outdoors if anything is there. */
export function placesOf(editor: Editor): { label: string; space: Space | null }[] {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const rooms = layout.spaces.map((space) => ({
    label: `${roomOf(layout, space)?.name ?? 'Room'}, ${formatArea(space.areaMm2, state.units)}`,
    space,
  }));
  return contentsOf(editor, null).length > 0 ? [...rooms, { label: 'Not in a room', space: null }] : rooms;
}
