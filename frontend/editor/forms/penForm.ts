import {
  type ClosingError,
  closingLeg,
  cornerFromDiagonal,
  DOWN,
  headingAtCorner,
  headingOf,
  LEFT,
  type Leg,
  lengthOf,
  liesOnAnother,
  likelySlant,
  nearestTo,
  RIGHT,
  stepAlongAndOut,
  typedLeg,
  type TypedWall,
  UP,
  type WallRun,
} from '@planner/plan/edits';
import { distance, dot, endOf, frameOf, magnitude, plus, times } from '@planner/plan/geometry';
import { JOIN_MM } from '@planner/plan/layout';
import { lengthRefusal } from '@planner/plan/measuring';
import { isRefusal, type Outcome, type Point, refuse, type Units } from '@planner/plan/model';
import { formatLength, formatSmallLength } from '@planner/plan/units';
import { type Overlay, wallsShape } from '../overlay';
import { drawLeg, extentOfRun, lastStretch, newWallHeightMm } from '../pen';
import type { EditorState, Pen, PenMode } from '../state';
import type { Editor } from '../store';
import { type Action, type Field, type Form, optionsOf, valuesSoFar } from './form';

/** Within about 10° of a right angle. */
const SQUARE_COSINE = 0.17;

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

function typedWall(pen: Pen, mode: PenMode, [lengthMm, second]: readonly number[], units: Units): Outcome<TypedWall> {
  if (mode === 'length') return { direction: pen.arrow, lengthMm };
  const last = lastStretch(pen.run);
  if (mode === 'bay') {
    const step = stepAlongAndOut(last?.heading ?? RIGHT, lengthMm, second, pen.arrow);
    return { direction: times(step, 1 / (magnitude(step) || 1)), lengthMm: magnitude(step), isBaySide: true };
  }
  if (!last) return refuse('Add the first wall by its length. A corner needs a wall before it.');
  const cornerDeg = mode === 'angle' ? second : cornerFromDiagonal(last.lengthMm, lengthMm, second, units);
  const direction = isRefusal(cornerDeg) ? cornerDeg : headingAtCorner(last.heading, cornerDeg, pen.arrow);
  if (isRefusal(direction)) return direction;
  return mode === 'angle' ? { direction, lengthMm, cornerDeg: second } : { direction, lengthMm, diagonalMm: second };
}

function legFrom(state: EditorState, pen: Pen, mode: PenMode, values: readonly number[]): Outcome<Leg> {
  const typed = typedWall(pen, mode, values, state.units);
  if (isRefusal(typed)) return typed;
  // The stored line may be longer than what was typed, so the limit is put to the typed length too.
  return (
    lengthRefusal(typed.lengthMm, state.units) ?? typedLeg(pen.run, { ...typed, heightMm: newWallHeightMm(state) })
  );
}

/** Two square walls are half of a rectangle far more often than the short sides of a triangle. */
const isHalfRectangle = ({ legs }: WallRun, closing: Leg): boolean =>
  legs.length === 2 &&
  Math.abs(dot(headingOf(legs[0]), headingOf(legs[1]))) < SQUARE_COSINE &&
  distance(endOf(closing.wall, 'end'), legs[0].from) <= JOIN_MM;

/** Named by its length, so that it can be checked against the tape. */
function closingWall(editor: Editor, { run, arrow }: Pen): Action | undefined {
  const state = editor.getState();
  const leg = closingLeg(run, arrow, newWallHeightMm(state));
  if (!leg || isHalfRectangle(run, leg)) return undefined;
  if (lengthRefusal(lengthOf(leg), state.units) || liesOnAnother(run.floor, leg.wall)) return undefined;
  return {
    label: `Close ${formatLength(lengthOf(leg), state.units)}`,
    run: () => editor.showRefusal(drawLeg(editor, run, leg)),
  };
}

/** A gap that could be more walls is closed only when the user says that there are none. */
function noMoreWalls(editor: Editor, { run: { previous, legs }, miss }: Pen): Action | undefined {
  if (!miss?.isDoubtful || !previous) return undefined;
  return {
    label: 'That was the last wall',
    run: () => editor.showRefusal(drawLeg(editor, previous, legs[legs.length - 1], true)),
  };
}

function penOverlay(state: EditorState, pen: Pen, mode: PenMode): Overlay {
  const values = valuesSoFar(MODES[mode].fields, state);
  const leg = values && legFrom(state, pen, mode, values);
  const marks = { handles: [pen.run.at], cautions: pen.miss ? [pen.miss.target] : [] };
  if (!leg || isRefusal(leg))
    return { ...marks, arrow: { from: pen.run.at, direction: times(pen.arrow, 1 / magnitude(pen.arrow)) } };
  return {
    ...marks,
    shapes: [wallsShape([frameOf(leg.wall)])],
    measures: [{ from: leg.from, to: leg.to, lengthMm: lengthOf(leg), alongWall: true }],
  };
}

const arrowsIn = (mode: PenMode): [string, Point][] => (mode === 'bay' ? SLANTED_ARROWS : STRAIGHT_ARROWS);

/** A length that is typed already is kept, so that choosing a mode also does the work of Next. */
function setMode(editor: Editor, pen: Pen, mode: PenMode): void {
  const { texts } = editor.getState().entry;
  const wanted = (mode === 'bay' && likelySlant(pen.run)) || pen.arrow;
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
  return {
    title: 'Next wall',
    modes: optionsOf('Next wall by', modeNames, mode, (next) => setMode(editor, pen, next)),
    fields: MODES[mode].fields,
    shortcut: mode === 'length' ? closingWall(editor, pen) : undefined,
    caution: pen.miss ? { message: missMessage(pen.miss, state.units), remedy: noMoreWalls(editor, pen) } : undefined,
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
        return isRefusal(leg) ? leg : drawLeg(editor, pen.run, leg);
      },
    },
    overlay: penOverlay(state, pen, mode),
    extent: extentOfRun(pen.run),
  };
}
