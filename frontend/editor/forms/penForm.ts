import {
  closeKeepingLengths,
  type ClosingError,
  closingLeg,
  cornerFromDiagonal,
  headingAtCorner,
  type Leg,
  liesOnAnother,
  nearestTo,
  onFaceMeasured,
  stepAlongAndOut,
  typedLeg,
} from '@planner/plan/edits';
import { distance, frameOf, magnitude, plus, times } from '@planner/plan/geometry';
import { layoutOf } from '@planner/plan/layout';
import { isRefusal, type Outcome, type Point, refuse, type Units } from '@planner/plan/model';
import { lengthRefusal } from '@planner/plan/reshape';
import { formatLength, formatSmallLength } from '@planner/plan/units';
import { addLeg, DOWN, extentOfRun, lastStretch, LEFT, likelySlant, RIGHT, UP } from '../pen';
import { type Overlay, wallsShape } from '../overlay';
import { type EditorState, floorIn, NO_PANEL, type Pen, type PenMode } from '../state';
import type { Editor } from '../store';
import { type Action, type Field, type Form, optionsOf, valuesSoFar } from './form';

const LENGTH: Field = { key: 'length', label: 'Length', quantity: 'length' };

const MODES: Record<PenMode, { name: string; fields: Field[] }> = {
  length: { name: 'Length', fields: [LENGTH] },
  angle: { name: 'Angle', fields: [LENGTH, { key: 'angle', label: 'Corner angle', quantity: 'angle' }] },
  diagonal: { name: 'Diagonal', fields: [LENGTH, { key: 'diagonal', label: 'Across the corner', quantity: 'length' }] },
  bay: {
    name: 'Bay',
    fields: [
      { ...LENGTH, label: 'Along' },
      { key: 'out', label: 'Out or back', quantity: 'length' },
    ],
  },
};

const STRAIGHT_ARROWS: [string, Point][] = [
  ['Up', UP],
  ['Left', LEFT],
  ['Right', RIGHT],
  ['Down', DOWN],
];
const SLANTED_ARROWS: [string, Point][] = [
  ['Up and left', plus(UP, LEFT)],
  ['Up and right', plus(UP, RIGHT)],
  ['Down and left', plus(DOWN, LEFT)],
  ['Down and right', plus(DOWN, RIGHT)],
];

const MISS_WORDS: Record<ClosingError['kind'], (gap: string) => string> = {
  start: (gap) => `These walls miss their start by ${gap}.`,
  corner: (gap) => `This wall ends ${gap} from a corner.`,
  short: (gap) => `This wall stops ${gap} short of the wall ahead.`,
  past: (gap) => `This wall runs ${gap} past the face of the wall ahead.`,
};

function missMessage({ kind, gapMm }: ClosingError, units: Units): string {
  const gap = formatSmallLength(gapMm, units);
  return MISS_WORDS[kind](gap === formatSmallLength(0, units) ? 'under ¼"' : gap);
}

/** The direction and the length of the wall that the typed values describe. */
function stride(
  state: EditorState,
  pen: Pen,
  mode: PenMode,
  [first, second]: readonly number[],
): Outcome<[Point, number]> {
  if (mode === 'length') return [pen.arrow, first];
  const last = lastStretch(layoutOf(floorIn(state)), pen);
  if (mode === 'bay') {
    const step = stepAlongAndOut(last?.heading ?? RIGHT, first, second, pen.arrow);
    return [times(step, 1 / (magnitude(step) || 1)), magnitude(step)];
  }
  if (!last) return refuse('Add the first wall by its length. A corner needs a wall before it.');
  const cornerDeg = mode === 'angle' ? second : cornerFromDiagonal(last.lengthMm, first, second, state.units);
  const heading = isRefusal(cornerDeg) ? cornerDeg : headingAtCorner(last.heading, cornerDeg, pen.arrow);
  return isRefusal(heading) ? heading : [heading, first];
}

function legFrom(state: EditorState, pen: Pen, mode: PenMode, values: readonly number[]): Outcome<Leg> {
  const step = stride(state, pen, mode, values);
  if (isRefusal(step)) return step;
  const [direction, lengthMm] = step;
  const [floor, last] = [floorIn(state), pen.legs.at(-1)];
  // The stored line may be longer than what was typed, so the limit is put to the typed length too.
  return (
    lengthRefusal(lengthMm, state.units) ??
    onFaceMeasured(layoutOf(floor), last, typedLeg(floor, pen.at, direction, lengthMm))
  );
}

/** Named by its length, so that it can be checked against the tape. */
function closingWall(editor: Editor, pen: Pen): Action | undefined {
  const state = editor.getState();
  const leg = closingLeg(floorIn(state), pen.legs, pen.arrow);
  const lengthMm = leg ? distance(leg.from, leg.to) : 0;
  if (!leg || lengthRefusal(lengthMm, state.units) || liesOnAnother(floorIn(state), leg.wall)) return undefined;
  return {
    label: `Close ${formatLength(lengthMm, state.units)}`,
    run: () => editor.showRefusal(addLeg(editor, pen.legs, leg, false)),
  };
}

function penOverlay(state: EditorState, pen: Pen, mode: PenMode): Overlay {
  const values = valuesSoFar(MODES[mode].fields, state);
  const leg = values && legFrom(state, pen, mode, values);
  const marks = { handles: [pen.at], cautions: pen.miss ? [pen.miss.target] : [] };
  if (!leg || isRefusal(leg))
    return { ...marks, arrow: { from: pen.at, direction: times(pen.arrow, 1 / magnitude(pen.arrow)) } };
  return {
    ...marks,
    shapes: [wallsShape([frameOf(leg.wall)])],
    measures: [{ from: leg.from, to: leg.to, lengthMm: distance(leg.from, leg.to), alongWall: true }],
  };
}

const arrowsIn = (mode: PenMode): [string, Point][] => (mode === 'bay' ? SLANTED_ARROWS : STRAIGHT_ARROWS);

/** A length that is typed already is kept, so that choosing a mode also does the work of Next. */
function setMode(editor: Editor, pen: Pen, mode: PenMode): void {
  const { texts } = editor.getState().entry;
  const wanted = mode === 'bay' && pen.legs.length > 0 ? likelySlant(pen.legs) : pen.arrow;
  const arrow = nearestTo(
    wanted,
    arrowsIn(mode).map(([, direction]) => direction),
  );
  const { fields } = MODES[mode];
  const fieldKey = (fields.find(({ key }) => !texts[key]) ?? fields[0]).key;
  editor.showPenPanel({ ...pen, arrow }, mode, { fieldKey, texts });
}

export function penForm(editor: Editor, pen: Pen, mode: PenMode): Form {
  const state = editor.getState();
  const modeNames = Object.entries(MODES).map(([key, { name }]) => [key as PenMode, name] as const);
  const canSwing = pen.miss?.kind === 'start' && pen.legs.slice(-2).every((leg) => !leg.isShared);
  const adjustCorner: Action = {
    label: 'Keep lengths, adjust corners',
    run: () => editor.showRefusal(editor.editFloor(closeKeepingLengths(floorIn(state), pen.legs), NO_PANEL)),
  };
  return {
    title: 'Next wall',
    modes: optionsOf('Next wall by', modeNames, mode, (next) => setMode(editor, pen, next)),
    fields: MODES[mode].fields,
    shortcut: mode === 'length' ? closingWall(editor, pen) : undefined,
    caution: pen.miss
      ? { message: missMessage(pen.miss, state.units), remedy: canSwing ? adjustCorner : undefined }
      : undefined,
    arrows: arrowsIn(mode).map(([label, direction]) => ({
      label,
      direction,
      chosen: distance(direction, pen.arrow) === 0,
      choose: () => editor.setPen({ ...pen, arrow: direction }),
    })),
    submit: {
      label: 'Add',
      run: (values) => {
        const leg = legFrom(state, pen, mode, values);
        return isRefusal(leg) ? leg : addLeg(editor, pen.legs, leg, true);
      },
    },
    overlay: penOverlay(state, pen, mode),
    extent: extentOfRun(pen),
  };
}
