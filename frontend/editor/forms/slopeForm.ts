import { newSlope, putSlope, removeSlope, slopeOn } from '@planner/plan/edits';
import { advance, boxAround, directionTo, leftOf, midpoint } from '@planner/plan/geometry';
import { type Face, facesOnSide } from '@planner/plan/layout';
import type { Slope } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import { formatSmallLength } from '@planner/plan/units';
import { highlightShape } from '../overlay';
import { floorIn, NO_PANEL, type SlopeSelection, storeyIn } from '../state';
import type { Editor } from '../store';
import { type Action, type Field, type Form, valuesSoFar } from './form';

const isUnderRoof = ({ floor, isTop }: Storey): boolean => (isTop && floor.level > 0) || Boolean(floor.slopes?.length);

/** For a wall's panel. Only a face in a room can have a slope, and it is under More unless one is likely. */
export function slopeActions(editor: Editor, face: Face, wallId: string, showsMore: boolean): Action[] {
  const side = face.space && face.walls.find((shown) => shown.wallId === wallId)?.side;
  const state = editor.getState();
  if (!side || !(showsMore || isUnderRoof(storeyIn(state)))) return [];
  const slope = slopeOn(floorIn(state), wallId, side);
  const label = slope ? `Ceiling slopes from ${formatSmallLength(slope.lowMm, state.units)}` : 'Sloped ceiling';
  return [{ label, run: () => editor.select({ kind: 'slope', wallId, side }, 'low') }];
}

export function slopeForm(editor: Editor, { wallId, side }: SlopeSelection): Form | undefined {
  const state = editor.getState();
  const storey = storeyIn(state);
  const faces = facesOnSide(storey.layout, wallId, side).filter(({ space }) => space);
  if (faces.length === 0) return undefined;
  const stored = slopeOn(storey.floor, wallId, side);
  const slope: Slope = stored ?? newSlope(storey, wallId, side);
  const fields: Field[] = [
    { key: 'low', label: 'Height at the wall', quantity: 'size', value: slope.lowMm },
    { key: 'reach', label: 'Out to full height', quantity: 'size', value: slope.reachMm },
  ];

  const [, reachMm] = valuesSoFar(fields, state) ?? [slope.lowMm, slope.reachMm];
  const inward = leftOf(directionTo(faces[0].from, faces[0].to));
  const strips = faces.map(({ from, to }) => [from, to, advance(to, inward, reachMm), advance(from, inward, reachMm)]);
  const middle = midpoint(faces[0].from, faces[0].to);
  return {
    title: 'Sloped ceiling',
    fields,
    submit: {
      label: 'Set',
      run: ([lowMm, typedMm]) =>
        editor.editFloor(putSlope(storey, { ...slope, lowMm, reachMm: typedMm }, state.units), NO_PANEL),
    },
    remove: stored && (() => editor.showRefusal(editor.editFloor(removeSlope(storey.floor, stored.id), NO_PANEL))),
    overlay: {
      shapes: [highlightShape(strips)],
      measures: [
        { from: middle, to: advance(middle, inward, reachMm), lengthMm: reachMm, isSmall: true, fieldKey: 'reach' },
      ],
    },
    extent: boxAround(faces.flatMap(({ from, to }) => [from, advance(to, inward, slope.reachMm)])),
  };
}
