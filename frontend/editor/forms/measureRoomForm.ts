import { boxAround, distanceToSegment, nearest } from '@planner/plan/geometry';
import {
  type Face,
  faceWithKey,
  keyOfFace,
  type Layout,
  layoutOf,
  ringsOf,
  roomOf,
  type Space,
  spaceAt,
  spaceOfRoom,
  spacesNear,
} from '@planner/plan/layout';
import { measure, nextRoomToMeasure, roomCalled, wallsToMeasure } from '@planner/plan/measuring';
import { isRefusal, type Point, type Refusal } from '@planner/plan/model';
import { facesShape, highlightShape } from '../overlay';
import { floorIn, type MeasureRoomSelection, NO_ENTRY, type NextRoomSelection } from '../state';
import type { Editor } from '../store';
import { mmIn, REACH_PX } from '../tools/tool';
import type { Form } from './form';
import { keyAfter, lengthField } from './measuredFields';

/** Kept in view round a room. It reaches through a wall, to the rooms next door. */
const MARGIN_MM = 400;

/** Lights the room's first wall and brings up the keypad. `passedIds` are the rooms that this round has been through. */
export function measureRoom(editor: Editor, space: Space, passedIds: readonly string[] = []): void {
  const layout = layoutOf(floorIn(editor.getState()));
  const [first] = wallsToMeasure(layout, space);
  if (!first) return;
  const face = keyOfFace(layout, first);
  editor.cancel();
  editor.select({ kind: 'measureRoom', face, first: face, passedIds }, 'length');
}

function offerNextRoom(editor: Editor, layout: Layout, done: Space, earlierIds: readonly string[]): void {
  const passedIds = [...earlierIds, roomOf(layout, done)?.id ?? ''];
  const next = nextRoomToMeasure(layout, done, passedIds);
  const roomId = next && roomOf(layout, next)?.id;
  editor.updateSelection(roomId ? { kind: 'nextRoom', roomId, passedIds } : null);
  editor.setEntry(NO_ENTRY);
  if (roomId) return;
  editor.zoomToFit();
  editor.ports.notify('That was the last room to measure.');
}

export function measureRoomForm(editor: Editor, selection: MeasureRoomSelection): Form | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  const face = faceWithKey(layout, selection.face);
  const space = face?.space;
  if (!face || !space) return undefined;
  // Counted from the wall that came first, since measuring can change which one is at the top left.
  const walls = wallsToMeasure(layout, space, faceWithKey(layout, selection.first) ?? face);
  const index = walls.indexOf(face);

  function goTo(wall: Face | undefined): void {
    if (!wall) return space ? offerNextRoom(editor, layout, space, selection.passedIds) : undefined;
    editor.updateSelection({ ...selection, face: keyOfFace(layout, wall) });
    editor.setEntry({ texts: {} });
  }
  const apply = (mm: number): Refusal | undefined => {
    const solution = measure(floor, [{ kind: 'length', face, mm }], state.units);
    if (isRefusal(solution)) return solution;
    const keys = { face: keyAfter(solution, face), first: keyAfter(solution, walls[0]) };
    // Every length that is still a sketch would turn amber, and take the eye from the next wall.
    return editor.applySolution(solution, { selection: { ...selection, ...keys }, changed: [] });
  };
  const onTap = (point: Point): void => {
    const wall = nearest(walls, (each) => distanceToSegment(point, each), mmIn(editor, REACH_PX + REACH_PX / 2));
    if (wall) goTo(wall);
  };
  const next = (): void => goTo(walls[index + 1]);

  return {
    title: `Measure ${roomOf(layout, space)?.name ?? 'the room'}`,
    fields: [lengthField(editor, face, `Wall ${index + 1} of ${walls.length}`, apply)],
    shortcut: { label: 'Skip', run: next },
    onEnter: next,
    onTap,
    face,
    overlay: { shapes: [facesShape([face])], anchors: [face.from, face.to] },
    // An outside wall's length lies beyond the wall's thickness.
    extent: boxAround(space.outline, MARGIN_MM),
    isCloseUp: true,
  };
}

export function nextRoomForm(editor: Editor, { roomId, passedIds }: NextRoomSelection): Form | undefined {
  const state = editor.getState();
  const layout = layoutOf(floorIn(state));
  const space = spaceOfRoom(layout, roomId);
  if (!space) return undefined;
  return {
    title: 'Next room',
    fields: [],
    note: 'Go on to the one that is lit, or tap another.',
    primary: {
      label: `Measure ${roomCalled(layout, space, state.units)}`,
      run: () => measureRoom(editor, space, passedIds),
    },
    onTap: (point) => {
      const tapped = spaceAt(layout, point);
      if (tapped) measureRoom(editor, tapped, passedIds);
    },
    overlay: { shapes: [highlightShape(ringsOf(space)), facesShape(wallsToMeasure(layout, space).slice(0, 1))] },
    extent: boxAround(spacesNear(layout)(boxAround(space.outline, MARGIN_MM)).flatMap(({ outline }) => outline)),
  };
}
