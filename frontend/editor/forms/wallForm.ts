import { faceWithKey, keyOfFace, openingShapes } from '@planner/plan/drawing';
import { isOutsideWall, removeWall, setOutsideThickness } from '@planner/plan/edits';
import { bodyOutline, boxAround, distance, minus, type WallFrame } from '@planner/plan/geometry';
import { cutsOf, type Face, facesOfWall, layoutOf } from '@planner/plan/layout';
import { isRefusal, type Refusal, refuse, type Side, type WallBody } from '@planner/plan/model';
import { resizeFace, setThickness, setWallBody } from '@planner/plan/reshape';
import { nearest } from '@planner/plan/snapping';
import { editFloor, reshapeFloor, tell } from '@/stores/editor';
import { wallsShape } from '../sketch';
import { type Editor, type FaceEnd, floorIn, NO_ENTRY, type WallFocus } from '../state';
import { type Field, type Form, inReadingOrder, type Options, optionsOf } from './form';

const BODY_WORDS = { left: 'Left of line', right: 'Right of line', top: 'Above line', bottom: 'Below line' };

function deleteWall(editor: Editor, wallId: string): void {
  const floor = floorIn(editor.getState());
  const lost = floor.openings.filter((opening) => opening.wallId === wallId);
  const refusal = editFloor(editor, removeWall(floor, wallId), { focus: null, entry: NO_ENTRY });
  tell(editor, refusal);
  if (refusal || lost.length === 0) return;
  const openings = lost.length === 1 ? lost[0].type : `${lost.length} openings`;
  editor.ports.notify(`Deleted the wall and its ${openings}. Undo brings them back.`);
}

/** The edit may divide the wall into other faces, so the one that was typed is looked for again. */
function setLength(editor: Editor, focus: WallFocus, face: Face, lengthMm: number): Refusal | undefined {
  const state = editor.getState();
  const floor = floorIn(state);
  const next = resizeFace(floor, face, lengthMm, focus.moving, state.units);
  if (isRefusal(next)) return next;
  const layout = layoutOf(next);
  const still = focus.moving === 'to' ? 'from' : 'to';
  const resized = facesOfWall(layout, focus.face.wallId).filter((other) => other.lengthMm === lengthMm);
  const found = nearest(resized, (other) => distance(other[still], face[still]));
  // A wall that bounds nothing yet is measured along its line, and may well be lengthened until it closes a room.
  if (!found && layoutOf(floor).frames.get(focus.face.wallId)?.wall.body) {
    return refuse('At that length the wall would run through another. Move that one first.');
  }
  const refusal = reshapeFloor(editor, next);
  if (found && !refusal) editor.setState({ focus: { ...focus, face: keyOfFace(layout, found, focus.face.wallId) } });
  return refusal;
}

function bodyOptions(editor: Editor, { wall, left }: WallFrame): Options {
  const { units } = editor.getState();
  const [first, last] = inReadingOrder<WallBody>('right', 'left', left).map(
    ([body, way]) => [body, BODY_WORDS[way]] as const,
  );
  return optionsOf<WallBody>('Side of the line', [first, ['centre', 'Centred'], last], wall.body, (body) => {
    if (body !== wall.body)
      tell(editor, reshapeFloor(editor, setWallBody(floorIn(editor.getState()), wall.id, body, units)));
  });
}

export function wallForm(editor: Editor, focus: WallFocus): Form | undefined {
  const state = editor.getState();
  const { units } = state;
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  const { wallId } = focus.face;
  const frame = layout.frames.get(wallId);
  if (!frame) return undefined;
  const face = faceWithKey(layout, focus.face) ?? facesOfWall(layout, wallId).at(0);
  const refocus = (change: Partial<WallFocus>): void => editor.setState({ focus: { ...focus, ...change } });
  const isOutside = isOutsideWall(layout, wallId);
  const setsAll = isOutside && focus.allOutside;

  const length: Field | undefined = face && {
    key: 'length',
    label: face.space ? 'Length, inside' : 'Length',
    quantity: 'length',
    value: face.lengthMm,
    apply: (mm) => setLength(editor, focus, face, mm),
  };
  const thickness: Field = {
    key: 'thickness',
    label: 'Thickness',
    quantity: 'size',
    value: frame.wall.thicknessMm,
    appliesUnchanged: setsAll,
    apply: (mm) =>
      reshapeFloor(
        editor,
        setsAll ? setOutsideThickness(floor, mm, units) : setThickness(floor, wallId, mm, focus.keep, units),
      ),
  };

  function choices(): Options[] {
    if (!frame) return [];
    if (face && state.entry.fieldKey === 'length') {
      const ends = inReadingOrder<FaceEnd>('from', 'to', minus(face.to, face.from));
      const labelled = ends.map(([end, way]) => [end, `Move ${way} end`] as const);
      return [optionsOf('End that moves', labelled, focus.moving, (moving) => refocus({ moving }))];
    }
    if (state.entry.fieldKey !== 'thickness') return [bodyOptions(editor, frame)];
    if (isOutside) {
      const labelled = [
        [false, 'This wall'],
        [true, 'All outside walls'],
      ] as const;
      return [
        optionsOf<boolean>('Walls to change', labelled, focus.allOutside, (allOutside) => refocus({ allOutside })),
      ];
    }
    const sides = inReadingOrder<Side>('right', 'left', frame.left).map(
      ([side, way]) => [side, `Keep ${way} face`] as const,
    );
    return frame.wall.body ? [optionsOf('Face that stays', sides, focus.keep, (keep) => refocus({ keep }))] : [];
  }

  const ends = face ?? frame;
  return {
    title: 'Wall',
    fields: length ? [length, thickness] : [thickness],
    choices: choices(),
    remove: () => deleteWall(editor, wallId),
    face,
    sketch: {
      shapes: [wallsShape([frame]), ...openingShapes(cutsOf(layout).filter((cut) => cut.frame === frame))],
      handles: [ends[focus.moving]],
      anchors: [ends[focus.moving === 'to' ? 'from' : 'to']],
    },
    extent: boxAround(face ? [face.from, face.to] : bodyOutline(frame), frame.wall.thicknessMm),
  };
}
