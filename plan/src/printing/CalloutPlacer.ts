import {
  type Callout,
  calloutAt,
  isInFrame,
  type LabelView,
  leaderOf,
  outlineOfLabel,
  placesAround,
  TakenBoxes,
  touchesDoor,
  toPixels,
  toPlan,
} from '../drawing';
import {
  advance,
  bodyOutline,
  type Box,
  boxAround,
  directionTo,
  distance,
  headingDeg,
  overlap,
  faceLineMm,
  pointOnWall,
  type Segment,
  times,
  type WallFrame,
} from '../geometry';
import { framesNear, type Layout } from '../layout';
import type { Point, Side } from '../model';

const GAPS_PX = [5, 14, 26, 40, 58];
const SAMPLE_PX = 5;
const DOT_GAP_PX = 2;

/** A point of the plan that a callout may point at, and the side of it that suits the text best. */
export interface CalloutTarget {
  readonly point: Point;
  readonly toward: Point;
}

interface PlacingRules {
  readonly mostGapPx?: number;
  /** It may lie over walls and doors, but still not over a label. */
  readonly mayCoverWalls?: boolean;
  readonly avoided?: TakenBoxes;
}

export const targetOnWall = (frame: WallFrame, alongMm: number, side: Side): CalloutTarget => ({
  point: pointOnWall(frame, alongMm, faceLineMm(frame, side)),
  toward: times(frame.left, side === 'left' ? 1 : -1),
});

/** Small boxes along a line in pixels, without its ends. */
function samplesOf({ from, to }: Segment): Box[] {
  const count = Math.max(0, Math.ceil(distance(from, to) / SAMPLE_PX) - 1);
  const along = directionTo(from, to);
  return Array.from({ length: count }, (_, i) => boxAround([advance(from, along, (i + 0.8) * SAMPLE_PX)], 0.5));
}

/** Puts callouts on a printed plan, clear of the walls, the doors and every label before them. */
export class CalloutPlacer {
  readonly taken = new TakenBoxes();
  readonly placed: Callout[] = [];

  constructor(
    private readonly layout: Layout,
    private readonly view: LabelView,
  ) {}

  /** Keeps later labels off a line in pixels. */
  reserve(line: Segment): void {
    for (const box of samplesOf(line)) this.taken.take(box);
  }

  /** Takes the nearest place at any of the targets, the earlier first. False if there is none. */
  place(text: string, style: Callout['style'], targets: readonly CalloutTarget[], rules: PlacingRules = {}): boolean {
    const { mostGapPx = Infinity, mayCoverWalls, avoided } = rules;
    const unplaced = calloutAt({ x: 0, y: 0 }, text, style);
    for (const gapPx of GAPS_PX.filter((px) => px <= mostGapPx)) {
      for (const { point, toward } of targets) {
        // The dot stands just off a wall, which shows the side that is meant.
        const target = advance(toPixels(this.view.camera, point), toward, style === 'mark' ? 0 : DOT_GAP_PX);
        for (const callout of placesAround({ ...unplaced, target }, headingDeg(toward), [gapPx])) {
          const box = boxAround(outlineOfLabel(callout, 1));
          if (!this.isFree(callout, box) || avoided?.isFree(box) === false) continue;
          if (!mayCoverWalls && this.coversWalls(callout)) continue;
          this.taken.take(box);
          this.reserve(leaderOf(callout));
          this.placed.push(callout);
          return true;
        }
      }
    }
    return false;
  }

  private isFree(callout: Callout, box: Box): boolean {
    return (
      isInFrame(callout, this.view.frame) &&
      this.taken.isFree(box) &&
      samplesOf(leaderOf(callout)).every((one) => this.taken.isFree(one))
    );
  }

  private coversWalls(callout: Callout): boolean {
    const outline = outlineOfLabel(callout, 1).map((pixel) => toPlan(this.view.camera, pixel));
    const box = boxAround(outline);
    return (
      framesNear(this.layout)(box).some((wall) => overlap(bodyOutline(wall), outline)) || touchesDoor(this.layout, box)
    );
  }
}
