import {
  advance,
  boxAround,
  type Dimension,
  directionTo,
  distance,
  headingDeg,
  leftOf,
  midpoint,
  type Segment,
  times,
} from '../geometry';
import type { Face, Layout } from '../layout';
import type { Point } from '../model';
import { formatLength, formatSmallLength } from '../units';
import { type Camera, toPixels } from './camera';
import { type LabelView, LENGTH_FONT_PX, type LengthLabel, type TakePlace, textWidthPx, type Tone } from './labelTypes';

const PILL_HEIGHT_PX = 18;
export const INSIDE_OFFSET_PX = 13;
/** The overall sizes lie beyond the lengths that are written behind the outside walls. */
const OVERALL_OFFSET_PX = 38;
const END_MARK_PX = 4;
/** Where a label may slide to along its line, as shares of the way from the middle to an end. */
export const SLIDES = [0, 0.25, -0.25, 0.5, -0.5, 0.75, -0.75, 1, -1];

function lineBeside({ from, to }: Segment, camera: Camera, leftPx: number): Segment {
  const left = leftOf(directionTo(from, to));
  return { from: advance(toPixels(camera, from), left, leftPx), to: advance(toPixels(camera, to), left, leftPx) };
}

/** A length on a dimension line that lies so many pixels to the left of what is measured. */
export function lengthLabel(
  measure: Dimension,
  view: LabelView,
  tone: Tone,
  leftPx: number,
  face?: Face,
  text = (measure.isSmall ? formatSmallLength : formatLength)(measure.lengthMm, view.units),
): LengthLabel {
  const along = directionTo(measure.from, measure.to);
  const left = leftOf(along);
  const { from, to } = lineBeside(measure, view.camera, leftPx);
  const endMark = (end: Point): Segment => ({
    from: advance(end, left, -END_MARK_PX),
    to: advance(end, left, END_MARK_PX),
  });
  return {
    text,
    tone,
    isMeasured: measure.isMeasured ?? false,
    centre: midpoint(from, to),
    // Text reads from the left or from below, also on a wall that is a hair off upright.
    angleDeg: ((headingDeg(along) + 455) % 180) - 95,
    widthPx: textWidthPx(text, LENGTH_FONT_PX) + 10,
    heightPx: PILL_HEIGHT_PX,
    lines: [{ from, to }, endMark(from), endMark(to)],
    face,
  };
}

/** A pill that is longer than its line would hide what is measured, so it steps aside. */
export function dimensionLabel(measure: Dimension, view: LabelView, tone: Tone = 'selected'): LengthLabel {
  const label = lengthLabel(measure, view, tone, measure.alongWall ? INSIDE_OFFSET_PX : 0);
  const isCramped = label.widthPx > measure.lengthMm * view.camera.pxPerMm;
  const aside = leftOf(directionTo(measure.from, measure.to));
  const centre = isCramped ? advance(label.centre, aside, PILL_HEIGHT_PX - END_MARK_PX) : label.centre;
  return { ...label, centre, fieldKey: measure.fieldKey };
}

/** How far a label can slide along its line, in pixels. One that is too long for the line can overhang one end. */
export function fullSlideOf({ lines, widthPx }: LengthLabel): Point {
  const { from, to } = lines[0];
  const sparePx = (distance(from, to) - widthPx) / 2;
  return times(
    directionTo(from, to),
    sparePx > END_MARK_PX ? sparePx - END_MARK_PX / 2 : Math.max(0, -sparePx) + END_MARK_PX,
  );
}

export const slid = (label: LengthLabel, share: number): LengthLabel =>
  share === 0 ? label : { ...label, centre: advance(label.centre, fullSlideOf(label), share) };

/** The first place along its line that can be taken, the middle first. */
export function placedAlong(label: LengthLabel, take: TakePlace): LengthLabel | undefined {
  const share = SLIDES.find((each) => take(slid(label, each)));
  return share === undefined ? undefined : slid(label, share);
}

/** The outside width along the top, and the outside depth down the left. */
export function overallLabels({ outsides }: Layout, view: LabelView): LengthLabel[] {
  const { minX, minY, maxX, maxY } = boxAround(outsides.flat());
  const corner = { x: minX, y: minY };
  return [
    { from: corner, to: { x: maxX, y: minY }, lengthMm: maxX - minX },
    { from: { x: minX, y: maxY }, to: corner, lengthMm: maxY - minY },
  ]
    .map((side) =>
      lengthLabel(
        side,
        view,
        'plain',
        OVERALL_OFFSET_PX,
        undefined,
        `${formatLength(side.lengthMm, view.units)} overall`,
      ),
    )
    .filter(({ widthPx, lines: [{ from, to }] }) => distance(from, to) >= widthPx);
}
