import type { StandingPoint } from '@planner/plan/checks';
import type { Box } from '@planner/plan/geometry';
import type { Face, Space } from '@planner/plan/layout';
import { isRefusal, type Outcome, type Point, type Refusal, refuse, type Units } from '@planner/plan/model';
import { formatLength, formatSmallLength, largeUnit, parseLength, smallUnit } from '@planner/plan/units';
import type { Overlay } from '../overlay';
import type { EditorState } from '../state';
import type { Editor } from '../store';

/** A bare `length` is usually in metres or feet, and a bare `size` in millimetres or inches. */
export type Quantity = 'length' | 'size' | 'angle' | 'count';

export interface Field {
  readonly key: string;
  readonly label: string;
  readonly quantity: Quantity;
  /** Shown until something is typed. */
  readonly value?: number;
  /** Typing the value on show still does something, such as keeping it as a measurement. */
  readonly appliesUnchanged?: boolean;
  readonly apply?: (value: number) => Refusal | undefined;
  /** Only a value that is kept as a measurement has this. */
  readonly release?: () => void;
}

export interface OptionGroup {
  readonly label: string;
  readonly options: readonly { readonly label: string; readonly chosen: boolean; readonly choose: () => void }[];
}

export interface Action {
  readonly label: string;
  readonly icon?: 'chevron-down';
  readonly run: () => void;
}

export interface Arrow {
  readonly label: string;
  readonly direction: Point;
  readonly chosen: boolean;
  readonly choose: () => void;
}

export interface FindingRows {
  readonly rows: readonly {
    readonly message: string;
    readonly detail?: string;
    readonly chosen?: boolean;
    readonly choose: () => void;
  }[];
  readonly ifNone?: string;
}

/** What a check has found, or how far it has got. */
export interface CheckReport {
  readonly findings?: FindingRows;
  readonly answer?: string;
  /** From 0 to 1. */
  readonly progress?: number;
  /** Where to stand in Walk to see what is shown on the plan. */
  readonly viewpoint?: () => StandingPoint;
}

/** Everything that the panel shows for the thing in selection, and how that thing is marked on the plan. */
export interface Form {
  readonly title: string;
  /** Shown in place of the title. */
  readonly modes?: OptionGroup;
  readonly report?: CheckReport;
  readonly fields: readonly Field[];
  /** A button in the last row of fields. */
  readonly shortcut?: Action;
  /** A line under the fields, such as a figure that follows from them. */
  readonly note?: string;
  readonly caution?: { readonly message: string; readonly remedy?: Action; readonly isCalm?: boolean };
  readonly choices?: readonly OptionGroup[];
  /** The main button, which a keyboard's Enter also presses. */
  readonly primary?: Action;
  readonly actions?: readonly Action[];
  /** For actions whose labels are too long to share a row. */
  readonly actionsInColumn?: boolean;
  readonly arrows?: readonly Arrow[];
  /** For a form that makes something from all its fields at once. */
  readonly submit?: { readonly label: string; readonly run: (values: readonly number[]) => Refusal | undefined };
  /** What the enter key does once it has used the field, in place of putting the keypad away. */
  readonly onEnter?: () => void;
  /** Takes every tap on the plan in place of the tool. One finger then pans. */
  readonly onTap?: (point: Point) => void;
  /** Shows what is seldom needed. */
  readonly more?: () => void;
  readonly rename?: () => void;
  readonly remove?: () => void;
  readonly overlay: Overlay;
  readonly face?: Face;
  /** The typed distance or diagonal that the overlay shows. */
  readonly measurementId?: string;
  /** What must stay in view above the panel. */
  readonly extent?: Box;
  /** The view also zooms in to the extent. */
  readonly isCloseUp?: boolean;
}

/** One subject's part of a room's panel. */
export type RoomSection = (
  editor: Editor,
  space: Space,
) => Partial<Pick<Form, 'fields' | 'note' | 'choices' | 'actions'>>;

export function optionsOf<T>(
  label: string,
  labelled: readonly (readonly [T, string])[],
  chosen: T | undefined,
  choose: (value: T) => void,
): OptionGroup {
  return {
    label,
    options: labelled.map(([value, text]) => ({ label: text, chosen: value === chosen, choose: () => choose(value) })),
  };
}

/** No wall is 1,000 m long, so whole numbers of four digits or more are a tape's millimetres. */
const isInMillimetres = (text: string, units: Units): boolean =>
  units === 'metric' && /^\s*[1-9]\d{3,}(\s*\+\s*[1-9]\d{2,})*[\s+]*$/.test(text);

/** Nothing in a home is 2.4 mm wide, so one digit before a point is metres. */
const isInMetres = (text: string, units: Units): boolean =>
  units === 'metric' && /[.,]/.test(text) && text.split('+').every((term) => /^\d?([.,]\d*)?$/.test(term.trim()));

const lengthUnit = (
  quantity: 'length' | 'size',
  text: string,
  units: Units,
): ReturnType<typeof largeUnit | typeof smallUnit> =>
  (quantity === 'size' ? !isInMetres(text, units) : isInMillimetres(text, units)) ? smallUnit(units) : largeUnit(units);

/** What the typed text is read in, if it has no unit of its own. */
export const bareUnit = (quantity: Quantity, text: string, units: Units): string =>
  quantity === 'angle' ? '°' : quantity === 'count' ? '' : lengthUnit(quantity, text, units);

export function shownValue(quantity: Quantity, value: number, units: Units): string {
  if (quantity === 'count') return String(value);
  if (quantity === 'angle') return `${Math.round(value * 10) / 10}°`;
  return (quantity === 'length' ? formatLength : formatSmallLength)(value, units);
}

function parseAngle(text: string): Outcome<number> {
  const digits = /^\s*(-?(?:\d+[.,]?\d*|[.,]\d+))\s*°?\s*$/.exec(text)?.[1];
  const degrees = Number(digits?.replace(',', '.'));
  return Math.abs(degrees) <= 360 ? degrees : refuse('Type an angle of up to 360 degrees, such as 135.');
}

export function readField(field: Field, { entry, units }: Pick<EditorState, 'entry' | 'units'>): Outcome<number> {
  const text = entry.texts[field.key] ?? '';
  if (text.trim() === '' && field.value !== undefined) return field.value;
  if (field.quantity === 'count') return /^\s*\d+\s*$/.test(text) ? Number(text) : refuse('Type a whole number.');
  if (field.quantity === 'angle') return parseAngle(text);
  return parseLength(text, lengthUnit(field.quantity, text, units));
}

/** Every field's value, once all can be read. */
export function valuesSoFar(fields: readonly Field[], state: EditorState): number[] | undefined {
  const values = fields.map((field) => readField(field, state));
  return values.some(isRefusal) ? undefined : (values as number[]);
}

/** Which way a direction points on screen. */
export function screenSideOf({ x, y }: Point): 'left' | 'right' | 'top' | 'bottom' {
  if (Math.abs(x) >= Math.abs(y)) return x < 0 ? 'left' : 'right';
  return y < 0 ? 'top' : 'bottom';
}

/** Two opposite things, each with the way that it lies, in reading order. `second` lies along `towardSecond`. */
export function inReadingOrder<T>(first: T, second: T, towardSecond: Point): [T, ReturnType<typeof screenSideOf>][] {
  const way = screenSideOf(towardSecond);
  const pair: [T, typeof way][] = [
    [first, screenSideOf({ x: -towardSecond.x, y: -towardSecond.y })],
    [second, way],
  ];
  return way === 'right' || way === 'bottom' ? pair : pair.reverse();
}
