import { toPixels } from '@planner/plan/drawing';
import { layoutOf, measuredFaces, roomOf, settled } from '@planner/plan/layout';
import { type Design, emptyFloor, type Floor, newDesign, type Point, type Units } from '@planner/plan/model';
import { formatArea } from '@planner/plan/units';
import { chooseTool } from '@/editor/commands';
import { chooseField } from '@/editor/entry';
import { formOf } from '@/editor/forms';
import { shownValue } from '@/editor/forms/form';
import { type KeyPress, pressKey } from '@/editor/keys';
import { visibleLabels } from '@/editor/labels';
import { floorIn, type ToolName } from '@/editor/state';
import { CanvasGestures } from '@/editor/CanvasGestures';
import { Editor } from '@/editor/store';

export type Pair = readonly [x: number, y: number];

interface Start {
  units?: Units;
  isPro?: boolean;
  design?: Partial<Design>;
}

/** The Editor with no screen: fingers and keys go in, and what it would save, say and show comes out. */
export class EditorDriver {
  readonly saves: Design[] = [];
  readonly notices: string[] = [];
  readonly offers: string[] = [];
  ticks = 0;
  readonly editor: Editor;
  readonly gestures: CanvasGestures;

  constructor(floor: Floor = emptyFloor(), { units = 'metric', isPro = false, design }: Start = {}) {
    const start = { ...newDesign({ ownerId: 'owner', name: 'Flat', units, floors: [settled(floor)] }), ...design };
    this.editor = new Editor(start, isPro, {
      save: (saved) => (this.saves.push(saved), saved),
      notify: (message) => this.notices.push(message),
      offerPro: (reason) => this.offers.push(reason),
      tick: () => this.ticks++,
    });
    // Large enough that every label is on the canvas at the starting zoom.
    this.editor.viewport.setState({ widthPx: 2000, heightPx: 2000 });
    this.gestures = new CanvasGestures(this.editor);
  }

  get preview() {
    return this.editor.preview.getState();
  }

  get state() {
    return this.editor.getState();
  }
  get floor() {
    return floorIn(this.state);
  }
  get layout() {
    return layoutOf(this.floor);
  }
  get form() {
    return formOf(this.editor);
  }
  get problem() {
    return this.state.entry.problem;
  }
  get notice() {
    return this.state.notice?.messages.join(' ');
  }
  /** The typed lengths, as the plan writes them. */
  get firmLabels() {
    return visibleLabels(this.editor, this.form)
      .lengths.flatMap(({ isMeasured, text }) => (isMeasured ? text : []))
      .sort();
  }
  get areas() {
    return this.layout.spaces.map(({ areaMm2 }) => formatArea(areaMm2, this.state.units)).sort();
  }
  get lengthsMm() {
    return measuredFaces(this.layout)
      .map(({ lengthMm }) => lengthMm)
      .sort((a, b) => a - b);
  }
  get names() {
    return this.layout.spaces.map((space) => roomOf(this.layout, space)?.name);
  }

  pixel([x, y]: Pair): Point {
    return toPixels(this.editor.viewport.getState().camera, { x, y });
  }

  use(tool: ToolName): this {
    chooseTool(this.editor, tool);
    return this;
  }

  tap(at: Pair): this {
    this.gestures.down(0, this.pixel(at));
    this.gestures.up(0);
    return this;
  }

  tapLength(text: string): this {
    const label = visibleLabels(this.editor, this.form).lengths.find((one) => one.text === text);
    if (!label) throw new Error(`No length reads ${text}.`);
    this.gestures.down(0, label.centre);
    this.gestures.up(0);
    return this;
  }

  /** Leaves the finger down. */
  hold(from: Pair, ...through: Pair[]): this {
    const [start, ...rest] = [from, ...through].map((pair) => this.pixel(pair));
    this.gestures.down(0, start);
    for (const pixel of rest) this.gestures.move(0, pixel);
    return this;
  }

  drag(from: Pair, ...through: Pair[]): this {
    this.hold(from, ...through).gestures.up(0);
    return this;
  }

  press(key: string, modifiers: Omit<KeyPress, 'key'> = {}): this {
    pressKey(this.editor, this.gestures, { key, ...modifiers });
    return this;
  }

  /** Types each text and presses Enter after it. */
  type(...texts: string[]): this {
    for (const key of texts.flatMap((text) => [...text, 'Enter'])) this.press(key);
    return this;
  }

  /** Types walls such as `Right 4.2`. */
  walls(...walls: string[]): this {
    for (const wall of walls) this.press(`Arrow${wall.split(' ')[0]}`).type(wall.replace(/^\w+ /, ''));
    return this;
  }

  private field(label: string) {
    const field = this.form?.fields.find((one) => one.label.startsWith(label));
    if (!field) throw new Error(`The panel has no field ${label}.`);
    return field;
  }

  open(label: string): this {
    chooseField(this.editor, this.field(label).key);
    return this;
  }

  set(label: string, text: string): this {
    return this.open(label).type(text);
  }

  release(label: string): this {
    this.field(label).release!();
    return this;
  }

  shown(label: string): string {
    const { quantity, value } = this.field(label);
    return shownValue(quantity, value!, this.state.units);
  }

  more(): this {
    this.form!.more!();
    return this;
  }

  /** Presses the button, option or arrow of the panel that has this label. */
  pick(label: string): this {
    const { modes, choices = [], arrows = [], actions = [], shortcut, primary, caution } = this.form!;
    const options = [...[modes, ...choices].flatMap((row) => row?.options ?? []), ...arrows];
    const run =
      options.find((option) => option.label === label)?.choose ??
      [...actions, shortcut, primary, caution?.remedy].find((action) => action?.label === label)?.run;
    if (!run) throw new Error(`The panel has no ${label}.`);
    run();
    return this;
  }
}

/** A typed room with its top left inside corner at the origin. */
export const driverWithRoom = (start?: Start): EditorDriver =>
  new EditorDriver(undefined, start).tap([0, 0]).walls('Right 4 m', 'Down 3 m', 'Left 4 m', 'Up 3 m');
