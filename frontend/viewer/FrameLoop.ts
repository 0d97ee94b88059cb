/** After a stall, no more than this is caught up on, so that the view does not leap. */
const LONGEST_STEP_S = 1;
/** How long nothing must have moved before work that can wait is taken up. */
const IDLE_MS = 200;

export interface Animated {
  advance(seconds: number): void;
  /** Draws, and says whether another frame is needed. */
  draw(): boolean;
  /** Does one piece of work that can wait, and says whether there may be more. */
  idle(): boolean;
}

/** Asks for frames only while something moves and the screen shows. */
export class FrameLoop {
  private request?: number;
  private idleTimer?: ReturnType<typeof setTimeout>;
  private clockMs = 0;
  private pendingFrames = 0;
  private isShown = false;

  constructor(private readonly animated: Animated) {}

  /** Brings the motion up to now, so that an input counts from the moment it came, and asks for frames. */
  wake(frames = 1): void {
    this.pendingFrames = Math.max(this.pendingFrames, frames);
    clearTimeout(this.idleTimer);
    if (!this.isShown) return;
    if (this.request === undefined) {
      this.clockMs = performance.now();
      this.request = requestAnimationFrame(this.frame);
    } else {
      this.catchUp();
    }
  }

  setShown(isShown: boolean): void {
    this.isShown = isShown;
    if (this.request !== undefined) cancelAnimationFrame(this.request);
    this.request = undefined;
    this.wake();
  }

  private catchUp(): void {
    const nowMs = performance.now();
    this.animated.advance(Math.min(LONGEST_STEP_S, (nowMs - this.clockMs) / 1000));
    this.clockMs = nowMs;
  }

  private readonly idleLater = (): void => {
    clearTimeout(this.idleTimer);
    if (this.isShown) this.idleTimer = setTimeout(() => this.animated.idle() && this.idleLater(), IDLE_MS);
  };

  private readonly frame = (): void => {
    this.catchUp();
    this.pendingFrames--;
    let needsAnother = false;
    try {
      needsAnother = this.animated.draw() || this.pendingFrames > 0;
    } finally {
      // A stale request would make every later wake think that a frame is on its way.
      this.request = this.isShown && needsAnother ? requestAnimationFrame(this.frame) : undefined;
    }
    if (!needsAnother) this.idleLater();
  };
}
