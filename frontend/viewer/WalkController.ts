import { advance, clamp, directionAt, leftOf, magnitude, plus, times } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { type Obstacles, type Pose, stepWalker, WALK_SPEED_MM_PER_S } from '@planner/plan/walking';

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

/** The person in Walk: the walker, with a head that turns and a stick that is relative to it. */
export class WalkController {
  pitchDeg = RESTING_PITCH_DEG;
  /** As on the screen: x is to the right and y is backwards. */
  stick: Point = STILL;
  keys = STILL;
  private owedTurnDeg = 0;
  private owedPitchDeg = 0;
  private owedStepMm = 0;
  private isTouching = false;

  constructor(
    public pose: Pose,
    private readonly onBump: () => void,
  ) {}

  get isMoving(): boolean {
    const owed = this.owedTurnDeg || this.owedPitchDeg || this.owedStepMm;
    return Boolean(owed || this.keys.turn || magnitude(this.stick) || magnitude(this.keys));
  }

  look(rightDeg: number, upDeg: number): void {
    this.owedTurnDeg += rightDeg;
    const wantedDeg = clamp(this.pitchDeg + this.owedPitchDeg + upDeg, -PITCH_LIMIT_DEG, PITCH_LIMIT_DEG);
    this.owedPitchDeg = wantedDeg - this.pitchDeg;
  }

  /** Walks so far by itself; backwards if negative. */
  step(forwardsMm: number): void {
    this.owedStepMm += forwardsMm;
  }

  halt(): void {
    this.stick = this.keys = STILL;
    this.owedStepMm = this.owedTurnDeg = this.owedPitchDeg = 0;
  }

  landAt(pose: Pose): void {
    this.pose = pose;
    this.pitchDeg = RESTING_PITCH_DEG;
    this.owedStepMm = this.owedTurnDeg = this.owedPitchDeg = 0;
  }

  advance(obstacles: Obstacles, seconds: number): void {
    if (seconds <= 0) return;
    const paid = (owedDeg: number): number =>
      Math.abs(owedDeg) < SETTLED_DEG ? owedDeg : owedDeg * (1 - Math.exp(-seconds / LOOK_LAG_S));
    const [lookedDeg, pitchedDeg] = [paid(this.owedTurnDeg), paid(this.owedPitchDeg)];
    const turnedDeg = lookedDeg + this.keys.turn * KEY_TURN_DEG_PER_S * seconds;
    this.owedTurnDeg -= lookedDeg;
    this.owedPitchDeg -= pitchedDeg;
    this.pitchDeg += pitchedDeg;

    const fullStrideMm = WALK_SPEED_MM_PER_S * seconds;
    const steppedMm = clamp(this.owedStepMm, -fullStrideMm, fullStrideMm);
    this.owedStepMm -= steppedMm;
    const held = plus(this.stick, this.keys);
    const forwards = directionAt(this.pose.headingDeg + turnedDeg / 2);
    const stick = advance(times(forwards, steppedMm / fullStrideMm - held.y), leftOf(forwards), -held.x);

    const { x, y, touching } = stepWalker(obstacles, this.pose, stick, seconds);
    this.pose = { x, y, headingDeg: this.pose.headingDeg + turnedDeg };
    if (touching && !this.isTouching) this.onBump();
    if (magnitude(stick) > 0) this.isTouching = touching;
  }
}
