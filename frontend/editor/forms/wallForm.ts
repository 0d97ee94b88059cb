import { linesPath, openingShapes } from '@planner/plan/drawing';
import { knockThrough, removeWall, setLowWallHeight, sharedStretches } from '@planner/plan/edits';
import { bodyOutline, boxAround, minus, type WallFrame } from '@planner/plan/geometry';
import { cutsOf, type Face, type FaceEnd, facesOfWall, faceWithKey, layoutOf } from '@planner/plan/layout';
import { type Floor, isRefusal, type Outcome, type Refusal, type Side, type WallBody } from '@planner/plan/model';
import {
  isOutsideWall,
  measure,
  roomCalled,
  setOutsideThickness,
  setWallBody,
  type Solution,
  thicknessMeasurement,
} from '@planner/plan/measuring';
import { formatLength } from '@planner/plan/units';
import { wallsShape } from '../overlay';
import { floorIn, NO_PANEL, storeyIn, type WallSelection } from '../state';
import type { Editor } from '../store';
import { type Action, type Field, type Form, inReadingOrder, type OptionGroup, optionsOf } from './form';
import { keptAs, keyAfter, lengthField } from './measuredFields';
import { slopeActions } from './slopeForm';

const BODY_WORDS = { left: 'Left of line', right: 'Right of line', top: 'Above line', bottom: 'Below line' };

function takeOut(editor: Editor, next: Outcome<Floor>): void {
  const { openings } = floorIn(editor.getState());
  const refusal = editor.editFloor(next, NO_PANEL);
  if (refusal || isRefusal(next)) return editor.showRefusal(refusal);
  const lost = openings.filter((opening) => next.openings.every(({ id }) => id !== opening.id));
  if (lost.length === 0) return;
  const named = lost.length === 1 ? lost[0].type : `${lost.length} openings`;
  editor.ports.notify(`Deleted the wall and its ${named}. Undo brings them back.`);
}

/** Unlike deleting, this leaves whatever of the wall runs on past the two rooms. */
function knockThroughs(editor: Editor, frame: WallFrame, face: Face): Action[] {
  const state = editor.getState();
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  return sharedStretches(layout, frame, face).map((stretch) => {
    const room = roomCalled(layout, stretch.beyond, state.units);
    return { label: `Knock through to ${room}`, run: () => takeOut(editor, knockThrough(floor, frame, stretch)) };
  });
}

function bodyOptions(editor: Editor, { wall, left }: WallFrame): OptionGroup {
  const { units } = editor.getState();
  const [first, last] = inReadingOrder<WallBody>('right', 'left', left).map(
    ([body, way]) => [body, BODY_WORDS[way]] as const,
  );
  return optionsOf<WallBody>('Side of the line', [first, ['centre', 'Centred'], last], wall.body, (body) => {
    if (body !== wall.body)
      editor.showRefusal(editor.applySolution(setWallBody(floorIn(editor.getState()), wall.id, body, units)));
  });
}

function heightFields(editor: Editor, { wall }: WallFrame): Field[] {
  const state = editor.getState();
  const apply = (mm: number): Refusal | undefined =>
    editor.editFloor(setLowWallHeight(floorIn(state), wall, mm, storeyIn(state).ceilingMm, state.units));
  return wall.heightMm ? [{ key: 'height', label: 'Height', quantity: 'size', value: wall.heightMm, apply }] : [];
}

export function wallForm(editor: Editor, selection: WallSelection): Form | undefined {
  const state = editor.getState();
  const { units } = state;
  const floor = floorIn(state);
  const layout = layoutOf(floor);
  const { wallId } = selection.face;
  const frame = layout.frames.get(wallId);
  if (!frame) return undefined;
  const face = faceWithKey(layout, selection.face) ?? facesOfWall(layout, wallId).at(0);
  const refocus = (change: Partial<WallSelection>): void => editor.updateSelection({ ...selection, ...change });
  const isOutside = isOutsideWall(layout, frame);
  const setsAll = isOutside && selection.allOutside;
  const showsMore = selection.showsMore === true && !state.entry.fieldKey;

  function apply(solution: Outcome<Solution>): Refusal | undefined {
    if (isRefusal(solution)) return solution;
    return editor.applySolution(solution, {
      selection: face ? { ...selection, face: keyAfter(solution, face, wallId) } : selection,
    });
  }

  const length =
    face &&
    lengthField(editor, face, face.space && !frame.wall.heightMm ? 'Length, inside' : 'Length', (mm) =>
      apply(measure(floor, [{ kind: 'length', face, mm, moving: selection.moving }], units)),
    );
  const thickness: Field = {
    key: 'thickness',
    label: 'Thickness',
    quantity: 'size',
    value: frame.wall.thicknessMm,
    ...keptAs(editor, thicknessMeasurement(floor, wallId)),
    ...(setsAll && { appliesUnchanged: true }),
    apply: (mm) =>
      apply(
        setsAll
          ? setOutsideThickness(floor, mm, units)
          : measure(floor, [{ kind: 'thickness', wallId, mm, keep: selection.keep }], units),
      ),
  };
  const [typed, drawn] = [length?.value, face?.lengthMm].map((mm) => formatLength(mm ?? 0, units));
  const difference =
    typed === drawn ? undefined : `Drawn at ${drawn}, to share a small difference with other measurements.`;

  function choices(): OptionGroup[] {
    if (!frame) return [];
    if (face && state.entry.fieldKey === 'length') {
      const ends = inReadingOrder<FaceEnd>('from', 'to', minus(face.to, face.from));
      const labelled = ends.map(([end, way]) => [end, `Move ${way} end`] as const);
      return [optionsOf('End that moves', labelled, selection.moving, (moving) => refocus({ moving }))];
    }
    if (state.entry.fieldKey !== 'thickness') return showsMore ? [bodyOptions(editor, frame)] : [];
    if (isOutside) {
      const labelled = [
        [false, 'This wall'],
        [true, 'All outside walls'],
      ] as const;
      return [
        optionsOf<boolean>('Walls to change', labelled, selection.allOutside, (allOutside) => refocus({ allOutside })),
      ];
    }
    const sides = inReadingOrder<Side>('right', 'left', frame.left).map(
      ([side, way]) => [side, `Keep ${way} face`] as const,
    );
    return frame.wall.body ? [optionsOf('Face that stays', sides, selection.keep, (keep) => refocus({ keep }))] : [];
  }

  const ends = face ?? frame;
  return {
    title: frame.wall.heightMm ? 'Low wall' : 'Wall',
    fields: [...(length ? [length] : []), thickness, ...heightFields(editor, frame)],
    note: showsMore ? 'The dashed line is the one that you drew. The wall’s thickness lies:' : difference,
    choices: choices(),
    actions: face && [
      ...knockThroughs(editor, frame, face),
      ...(frame.wall.heightMm ? [] : slopeActions(editor, face, wallId, showsMore)),
    ],
    actionsInColumn: true,
    more: showsMore || state.entry.fieldKey ? undefined : () => refocus({ showsMore: true }),
    remove: () => takeOut(editor, removeWall(floor, wallId)),
    face,
    overlay: {
      shapes: [
        wallsShape([frame]),
        { path: linesPath(showsMore ? [frame] : []), stroke: 'card', strokePx: 1.5, dashed: true },
        ...openingShapes(cutsOf(layout).filter((cut) => cut.frame.wall === frame.wall)),
      ],
      handles: [ends[selection.moving]],
      anchors: [ends[selection.moving === 'to' ? 'from' : 'to']],
    },
    extent: boxAround(face ? [face.from, face.to] : bodyOutline(frame), frame.wall.thicknessMm),
  };
}
