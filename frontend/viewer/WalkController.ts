import { advance, clamp, directionAt, leftOf, magnitude, plus, times } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type HomeObstacles, type Pose, stepWalker, WALK_SPEED_MM_PER_S } from '@planner/plan/walking';

/** What the keyboard holds down, each from -1 to 1. */
export interface Keys extends Point {
  readonly turn: number;
}

export const STILL: Keys = { x: 0, y: 0, turn: 0 };

/** People look a little downwards indoors, and an upright phone would otherwise be half ceiling. */
const RESTING_PITCH_DEG = -10;
const PITCH_LIMIT_DEG = 75;
const KEY_TURN_DEG_PER_S = 100;
/** Long enough to even out touches that arrive unevenly, and too short to feel as lag. */
const LOOK_LAG_S = 0.045;
const SETTLED_DEG = 0.005;

/** Turns the joystick, keys and look input into the walker's pose. The stick is relative to its heading. */
export class WalkController {
  pitchDeg = RESTING_PITCH_DEG;
  /** As on the screen: x is to the right and y is backwards. */
  stick: Point = STILL;
  keys = STILL;
  private pendingTurnDeg = 0;
  private pendingPitchDeg = 0;
  private pendingStepMm = 0;
  /** Whether its last move was held back. */
  isTouching = false;

  constructor(
    public pose: Pose,
    private readonly onBump: () => void,
  ) {}

  get isStepping(): boolean {
    return Boolean(this.pendingStepMm || magnitude(this.stick) || magnitude(this.keys));
  }

  get isMoving(): boolean {
    return this.isStepping || Boolean(this.pendingTurnDeg || this.pendingPitchDeg || this.keys.turn);
  }

  look(rightDeg: number, upDeg: number): void {
    this.pendingTurnDeg += rightDeg;
    const wantedDeg = clamp(this.pitchDeg + this.pendingPitchDeg + upDeg, -PITCH_LIMIT_DEG, PITCH_LIMIT_DEG);
    this.pendingPitchDeg = wantedDeg - this.pitchDeg;
  }

  /** Walks so far by itself; backwards if negative. */
  step(forwardsMm: number): void {
    this.pendingStepMm += forwardsMm;
  }

  halt(): void {
    this.stick = this.keys = STILL;
    this.pendingStepMm = this.pendingTurnDeg = this.pendingPitchDeg = 0;
  }

  landAt(pose: Pose): void {
    this.pose = pose;
    this.isTouching = false;
    this.pitchDeg = RESTING_PITCH_DEG;
    this.pendingStepMm = this.pendingTurnDeg = this.pendingPitchDeg = 0;
  }

  advance(obstacles: HomeObstacles, seconds: number): void {
    if (seconds <= 0) return;
    const eased = (pendingDeg: number): number =>
      Math.abs(pendingDeg) < SETTLED_DEG ? pendingDeg : pendingDeg * (1 - Math.exp(-seconds / LOOK_LAG_S));
    const [lookedDeg, pitchedDeg] = [eased(this.pendingTurnDeg), eased(this.pendingPitchDeg)];
    const turnedDeg = lookedDeg + this.keys.turn * KEY_TURN_DEG_PER_S * seconds;
    this.pendingTurnDeg -= lookedDeg;
    this.pendingPitchDeg -= pitchedDeg;
    this.pitchDeg += pitchedDeg;

    const fullStrideMm = WALK_SPEED_MM_PER_S * seconds;
    const steppedMm = clamp(this.pendingStepMm, -fullStrideMm, fullStrideMm);
    this.pendingStepMm -= steppedMm;
    const held = plus(this.stick, this.keys);
    const forwards = directionAt(this.pose.headingDeg + turnedDeg / 2);
    const stick = advance(times(forwards, steppedMm / fullStrideMm - held.y), leftOf(forwards), -held.x);

    const { touching, ...position } = stepWalker(obstacles, this.pose, stick, seconds);
    this.pose = { ...position, headingDeg: this.pose.headingDeg + turnedDeg };
    if (touching && !this.isTouching) this.onBump();
    if (magnitude(stick) > 0) this.isTouching = touching;
  }
}
