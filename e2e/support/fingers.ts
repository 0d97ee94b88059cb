import { setTimeout as delay } from 'node:timers/promises';
import type { CDPSession, Page } from '@playwright/test';

const REST_BEFORE_LIFTING_MS = 120;

interface Spot {
  x: number;
  y: number;
}

/** Real touches, several at once. Each finger is known by a number. */
export class Fingers {
  private readonly held = new Map<number, Spot>();

  private movedAtMs = -Infinity;

  private constructor(private readonly cdp: CDPSession) {}

  static async on(page: Page): Promise<Fingers> {
    return new Fingers(await page.context().newCDPSession(page));
  }

  async down(spot: Spot, finger = 0): Promise<void> {
    this.held.set(finger, spot);
    await this.send('touchStart');
  }

  async move(to: Spot, finger = 0, steps = 6): Promise<void> {
    const from = this.held.get(finger) ?? to;
    for (let step = 1; step <= steps; step++) {
      this.held.set(finger, {
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      });
      await this.send('touchMove');
      this.movedAtMs = performance.now();
    }
  }

  async up(finger = 0): Promise<void> {
    const spot = this.held.get(finger);
    this.held.delete(finger);
    // Chromium takes a last finger lifted at speed for a fling, and then spends the next tap on stopping it.
    const restMs = this.movedAtMs + REST_BEFORE_LIFTING_MS - performance.now();
    if (this.held.size === 0 && restMs > 0) await delay(restMs);
    if (spot)
      await this.cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [{ ...spot, id: finger }] });
  }

  /** The lift does not wait for the page, so a busy one cannot turn a tap into a long press. */
  async tap(spot: Spot): Promise<void> {
    await Promise.all([this.down(spot), this.up()]);
  }

  async drag(from: Spot, to: Spot): Promise<void> {
    await this.down(from);
    await this.move(to);
    await this.up();
  }

  private async send(type: 'touchStart' | 'touchMove'): Promise<void> {
    await this.cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...this.held].map(([id, spot]) => ({ ...spot, id })),
    });
  }
}
