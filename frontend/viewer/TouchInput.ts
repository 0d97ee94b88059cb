import { distance, magnitude, midpoint, minus, times } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import type { ItemMover } from './ItemMover';
import type { Readings } from './readings';
import { STILL } from './WalkController';
import type { ViewerSession } from './ViewerSession';

/** How far the thumb travels for full speed. */
export const STICK_REACH_PT = 52;
/** Below this share of the reach, a resting thumb does not creep. Above it, speed is in proportion to the reach. */
const DEAD_ZONE = 0.12;
const TAP_SLOP_PT = 8;
const HOLD_MS = 500;
/** With the tape out, two taps must be nearer to count as one double tap, since a narrow gap is measured with two. */
const DOUBLE_TAP = { withinMs: 450, withinPt: 40, tapingWithinPt: 14 };

/** Where the joystick is held, and how far its knob is pushed from there. */
export interface HeldStick {
  readonly base: Point;
  readonly knob: Point;
}

/** What a finger may do where it lands. A mouse only looks, but on the joystick; a thumb on that picks nothing up. */
export interface FingerRights {
  readonly mayWalk: boolean;
  readonly mayPickUp: boolean;
}

interface ActiveTouch {
  readonly start: Point;
  job: 'stick' | 'view' | 'item';
  at: Point;
  isTap: boolean;
}

/** Gives each finger its job as it lands, so that one thumb walks while the other looks. */
export class TouchInput {
  private readonly fingers = new Map<number, ActiveTouch>();
  private holdTimer?: ReturnType<typeof setTimeout>;
  private lastTap?: {
    readonly at: Point;
    readonly timeMs: number;
    readonly tapeBefore: Readings['tape'];
    readonly tapeAfter: Readings['tape'];
  };

  constructor(
    private readonly session: ViewerSession,
    private readonly showStick: (stick: HeldStick | null) => void,
    private readonly mover: ItemMover,
  ) {}

  down(id: number, at: Point, { mayWalk, mayPickUp }: FingerRights = { mayWalk: true, mayPickUp: true }): void {
    const { mode, viewport } = this.session;
    const others = [...this.fingers.values()];
    const isStick =
      mayWalk && mode === 'walk' && at.x < viewport.widthPt / 2 && !others.some(({ job }) => job === 'stick');
    const isPinch = mode === 'orbit' && others.length > 0;
    if (isPinch) others.forEach((other) => (other.isTap = false));
    const finger: ActiveTouch = { start: at, at, job: isStick ? 'stick' : 'view', isTap: !isPinch };
    this.fingers.set(id, finger);
    clearTimeout(this.holdTimer);
    if (mayPickUp && others.length === 0 && !this.isTaping) {
      if (this.mover.grab(at)) finger.job = 'item';
      else this.holdTimer = setTimeout(() => this.hold(finger), HOLD_MS);
    }
    if (finger.job === 'stick' && !this.isTaping) this.showStick({ base: at, knob: STILL });
  }

  move(id: number, at: Point): void {
    const finger = this.fingers.get(id);
    if (!finger || (finger.isTap && distance(at, finger.start) < TAP_SLOP_PT)) return;
    const before = finger.at;
    finger.at = at;
    finger.isTap = false;
    this.lastTap = undefined;
    const partner = this.session.mode === 'orbit' && [...this.fingers.values()].find((other) => other !== finger);
    if (finger.job === 'item') {
      this.mover.dragTo(at);
    } else if (finger.job === 'stick') {
      this.push(finger);
    } else if (partner) {
      const factor = Math.max(1, distance(at, partner.at)) / Math.max(1, distance(before, partner.at));
      this.session.pinch(factor, minus(midpoint(at, partner.at), midpoint(before, partner.at)));
    } else {
      this.session.drag(minus(at, before));
    }
  }

  up(id: number): void {
    const finger = this.fingers.get(id);
    if (finger?.job === 'item') this.mover.drop();
    this.cancel(id);
    if (finger?.isTap && finger.job !== 'item') this.tap(finger.start);
  }

  cancel(id: number): void {
    const job = this.fingers.get(id)?.job;
    if (job === 'item') this.mover.cancelDrag();
    if (job === 'stick') {
      this.session.steer((controller) => (controller.stick = STILL));
      this.showStick(null);
    }
    clearTimeout(this.holdTimer);
    this.fingers.delete(id);
  }

  cancelAll(): void {
    [...this.fingers.keys()].forEach((id) => this.cancel(id));
  }

  private get isTaping(): boolean {
    return this.session.readings.getState().tape !== null;
  }

  private hold(finger: ActiveTouch): void {
    if (!finger.isTap || !this.mover.pickUp(finger.start)) return;
    finger.job = 'item';
    this.showStick(null);
  }

  private push({ start, at }: ActiveTouch): void {
    const offset = minus(at, start);
    const stick = times(offset, 1 / Math.max(STICK_REACH_PT, magnitude(offset)));
    this.session.steer((walker) => (walker.stick = magnitude(stick) < DEAD_ZONE ? STILL : stick));
    this.showStick({ base: start, knob: times(stick, STICK_REACH_PT) });
  }

  private tap(at: Point): void {
    if (this.mover.held) return this.mover.putDown();
    const { session, lastTap: last } = this;
    const timeMs = performance.now();
    const withinPt = this.isTaping ? DOUBLE_TAP.tapingWithinPt : DOUBLE_TAP.withinPt;
    const tapeBefore = session.readings.getState().tape;
    // A tap after the tape was put away or taken out again starts afresh, however soon it comes.
    if (
      last?.tapeAfter === tapeBefore &&
      timeMs - last.timeMs < DOUBLE_TAP.withinMs &&
      distance(at, last.at) < withinPt
    ) {
      this.lastTap = undefined;
      if (session.mode !== 'orbit') return;
      session.setTape(last.tapeBefore);
      return session.walkFrom(at);
    }
    if (this.isTaping) session.tapeTo(at);
    this.lastTap = { at, timeMs, tapeBefore, tapeAfter: session.readings.getState().tape };
  }
}
