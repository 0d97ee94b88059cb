import { distance, nearest } from '@planner/plan/geometry';
import {
  changedFaces,
  type Face,
  facesOfWall,
  keyOfFace,
  type Layout,
  layoutOf,
  roomOf,
  type Space,
} from '@planner/plan/layout';
import { type Floor, isRefusal, type Outcome, type Refusal, type Units } from '@planner/plan/model';
import { resizeFace, resizeRoomAlone, roomsResized } from '@planner/plan/reshape';
import { formatArea } from '@planner/plan/units';
import { floorIn, type WallSelection } from '../state';
import type { Editor } from '../store';
import type { Form } from './form';

export const roomCalled = (layout: Layout, space: Space, units: Units): string =>
  roomOf(layout, space)?.name ?? `the ${formatArea(space.areaMm2, units)} room`;

interface Intent {
  /** The room that was meant to change. */
  readonly room?: Space | null;
  /** The same edit with every other room keeping its size. */
  readonly alone?: () => Floor | undefined;
}

/** Makes an edit, and notes in the selection which other rooms it resized. */
export function resize(
  editor: Editor,
  selection: WallSelection,
  next: Outcome<Floor>,
  intent: Intent = {},
): Refusal | undefined {
  const before = floorIn(editor.getState());
  const refusal = editor.reshapeFloor(next);
  if (refusal || isRefusal(next)) return refusal;
  const rooms = roomsResized(layoutOf(before), layoutOf(next)).filter((room) => room !== intent.room);
  const { floors } = editor.getState().design;
  const knockOn = rooms.length > 0 ? { floors, rooms, before, alone: intent.alone?.() } : undefined;
  editor.updateSelection({ ...selection, knockOn });
  return undefined;
}

export function setLength(editor: Editor, selection: WallSelection, face: Face, lengthMm: number): Refusal | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const alone = (): Floor | undefined => resizeRoomAlone(floor, face, lengthMm, selection.moving);
  const carried = resizeFace(floor, face, lengthMm, selection.moving, state.units);
  // A room that cannot grow at its neighbour's cost may still push it along.
  const next = (isRefusal(carried) && lengthMm > face.lengthMm && alone()) || carried;
  if (isRefusal(next)) return next;

  // The edit may divide the wall into other faces, so the one that was typed is looked for again.
  const layout = layoutOf(next);
  const still = selection.moving === 'to' ? 'from' : 'to';
  const resized = facesOfWall(layout, selection.face.wallId).filter((other) => other.lengthMm === lengthMm);
  const found = nearest(resized, (other) => distance(other[still], face[still]));
  const key = found ? keyOfFace(layout, found, selection.face.wallId) : selection.face;
  return resize(editor, { ...selection, face: key }, next, { room: found?.space, alone });
}

/** Names the other rooms that the last edit resized, and offers to move them instead where that can be done. */
export function knockOnCaution(editor: Editor, { knockOn }: WallSelection): Form['caution'] {
  const state = editor.getState();
  if (knockOn?.floors !== state.design.floors || state.entry.fieldKey) return undefined;
  const { rooms, before, alone } = knockOn;
  const named =
    rooms.length === 1 ? roomCalled(layoutOf(floorIn(state)), rooms[0], state.units) : `${rooms.length} rooms`;
  return {
    message: `That resized ${named}.`,
    remedy: alone && {
      label: rooms.length === 1 ? 'Keep its size' : 'Keep their sizes',
      run: () =>
        editor.showRefusal(editor.editFloor(alone, { changed: changedFaces(layoutOf(before), layoutOf(alone)) })),
    },
  };
}
