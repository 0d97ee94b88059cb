import { expect, type Locator, type Page } from '@playwright/test';
import { Fingers } from './fingers';

export type PlanPoint = readonly [xMm: number, yMm: number];
type Direction = 'Up' | 'Down' | 'Left' | 'Right' | `${'Up' | 'Down'} and ${'left' | 'right'}`;

const KEY_NAMES: Record<string, string> = {
  '.': 'Point',
  '+': 'Plus',
  m: 'Metres',
  cm: 'Centimetres',
  mm: 'Millimetres',
  ft: 'Feet',
  in: 'Inches',
  '½': 'A half',
  '¼': 'A quarter',
  '¾': 'Three quarters',
};

const PINCH_STARTS = [
  { x: 150, y: 400 },
  { x: 240, y: 400 },
];

/** Works the Editor by touch alone, and counts the taps. */
export class Drafter {
  /** Keys that spell a number: digits, the point, the foot mark and fractions. */
  digitTaps = 0;
  otherTaps = 0;

  private constructor(
    readonly page: Page,
    readonly fingers: Fingers,
  ) {}

  /** Waits for the Editor to be on screen. */
  static async on(page: Page): Promise<Drafter> {
    const drafter = new Drafter(page, await Fingers.on(page));
    await page.getByRole('button', { name: 'Zoom to fit' }).waitFor();
    return drafter;
  }

  get plan(): Locator {
    return this.page.getByTestId('plan');
  }

  /** A length, a name or an area that is written on the plan. */
  label(text: string): Locator {
    return this.plan.getByText(text, { exact: true });
  }

  /** A value in the panel. Its accessible name is `Label: value`. */
  field(label: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${label}[^:]*:`) });
  }

  /** Where a point of the plan is on screen, once the view has come to rest. */
  async spotOf([x, y]: PlanPoint): Promise<{ x: number; y: number }> {
    const spot = await this.page.getByTestId('plan-millimetres').evaluate(
      async (group: SVGGraphicsElement, point) => {
        const frame = () => new Promise((resolve) => requestAnimationFrame(resolve));
        const canvas = group.closest('[data-testid="plan"]')!;
        for (let stillFrames = 0; stillFrames < 4; await frame()) {
          const [now, meant] = [group.getScreenCTM()!, group.transform.baseVal.getItem(0).matrix];
          const { left, top } = canvas.getBoundingClientRect();
          const offPx = Math.hypot(now.e - left - meant.e, now.f - top - meant.f, (now.a - meant.a) * 1e4);
          stillFrames = offPx < 0.1 ? stillFrames + 1 : 0;
        }
        const { x, y } = new DOMPoint(point.x, point.y).matrixTransform(group.getScreenCTM()!);
        return { x, y, isOpen: canvas.contains(document.elementFromPoint(x, y)) };
      },
      { x, y },
    );
    if (!spot.isOpen) throw new Error(`${x}, ${y} on the plan is off screen or under a control.`);
    return { x: spot.x, y: spot.y };
  }

  async tapAt(point: PlanPoint): Promise<void> {
    this.otherTaps++;
    await this.fingers.tap(await this.spotOf(point));
  }

  async drag(from: PlanPoint, to: PlanPoint): Promise<void> {
    await this.fingers.drag(await this.spotOf(from), await this.spotOf(to));
  }

  /** Pinches and pans until a point of the plan is at a spot on screen, at so many pixels to a millimetre. */
  async zoom([x, y]: PlanPoint, pxPerMm: number, spot: { x: number; y: number }): Promise<void> {
    await this.atRest();
    const { a, e, f } = await this.page.getByTestId('plan-millimetres').evaluate((group: SVGGraphicsElement) => {
      const { a, e, f } = group.getScreenCTM()!;
      return { a, e, f };
    });
    // The plan stays under both fingers, so where they end follows from where they start.
    for (const [finger, start] of PINCH_STARTS.entries()) await this.fingers.down(start, finger);
    for (const [finger, start] of PINCH_STARTS.entries()) {
      const end = { x: spot.x + ((start.x - e) / a - x) * pxPerMm, y: spot.y + ((start.y - f) / a - y) * pxPerMm };
      await this.fingers.move(end, finger, 1);
    }
    for (const finger of [1, 0]) await this.fingers.up(finger);
  }

  async tapLabel(text: string): Promise<void> {
    this.otherTaps++;
    // The view is fitted again once a banner that came or went has been measured.
    let [box, before] = [await this.label(text).first().boundingBox(), ''];
    while (!box || JSON.stringify(box) !== before) {
      before = JSON.stringify(box);
      await this.atRest();
      await this.atRest();
      box = await this.label(text).first().boundingBox();
    }
    await this.fingers.tap({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
  }

  async atRest(): Promise<void> {
    await this.spotOf([0, 0]).catch(() => undefined);
  }

  async tap(control: Locator): Promise<void> {
    this.otherTaps++;
    await control.tap();
  }

  press(name: string | RegExp): Promise<void> {
    return this.tap(this.page.getByRole('button', { name, exact: true }));
  }

  /** A tool, a direction or one of a set of options. One that is lit already costs no tap. */
  async choose(name: string): Promise<void> {
    const option = this.page.getByRole('radio', { name, exact: true });
    if (!(await option.isChecked())) await this.tap(option);
  }

  /** Presses the keys of `4200 mm`, `4.2 Add` or `12 ft 6½ in`. */
  async key(keys: string): Promise<void> {
    const keypad = this.page.getByRole('group', { name: 'Keypad' });
    for (const key of keys.match(/[A-Za-z]+|\S/g) ?? []) {
      if (/^(ft|[^A-Za-z])$/.test(key)) this.digitTaps++;
      else this.otherTaps++;
      await keypad.getByRole('button', { name: KEY_NAMES[key] ?? key, exact: true }).tap();
    }
  }

  async set(label: string, keys: string): Promise<void> {
    await this.tap(this.field(label));
    await this.key(keys);
  }

  /** Types the next wall of a run. */
  async wall(direction: Direction, keys: string): Promise<void> {
    await this.choose(direction);
    await this.key(keys);
  }

  async nameRoom(inside: PlanPoint, name: string): Promise<void> {
    await this.choose('Room');
    await this.tapAt(inside);
    await this.press(name);
    await expect(this.label(name)).toBeVisible();
  }

  async waitUntilSaved(): Promise<void> {
    await expect(this.page.getByTestId('save-state')).toHaveText('Saved');
  }
}
