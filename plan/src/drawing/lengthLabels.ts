import {
  advance,
  type Box,
  boxAround,
  boxMoved,
  boxTouchesAny,
  type Dimension,
  directionTo,
  distance,
  headingDeg,
  leftOf,
  midpoint,
  plus,
  ringContains,
  type Segment,
  times,
} from '../geometry';
import { type Face, isIndoors, type Layout } from '../layout';
import { firstOf, type Point } from '../model';
import { formatLength, formatSmallLength } from '../units';
import { type Camera, toPixels, toPlan } from './camera';
import { type DoorBox, doorsIn, doorsOfRoom, touchesLinesOf } from './doorBoxes';
import {
  type LabelView,
  LENGTH_FONT_PX,
  type LengthLabel,
  outlineOfLabel,
  type TakePlace,
  textWidthPx,
  type Tone,
} from './labelTypes';

const PILL_HEIGHT_PX = 18;
const INSIDE_OFFSET_PX = 13;
const OUTSIDE_OFFSET_PX = 17;
/** The overall sizes lie beyond the lengths that are written behind the outside walls. */
const OVERALL_OFFSET_PX = 38;
const END_MARK_PX = 4;
/** In a room that looks smaller than this, lengths that were not typed would hide the room itself. */
const SMALLEST_SKETCHED_ROOM_PX = 96;
const SMALLEST_MEASURED_ROOM_PX = 48;
/** Where a label may slide to along its line, as shares of the way from the middle to an end. */
const SLIDES = [0, 0.25, -0.25, 0.5, -0.5, 0.75, -0.75, 1, -1];

function lineBeside({ from, to }: Segment, camera: Camera, leftPx: number): Segment {
  const left = leftOf(directionTo(from, to));
  return { from: advance(toPixels(camera, from), left, leftPx), to: advance(toPixels(camera, to), left, leftPx) };
}

/** A length on a dimension line that lies so many pixels to the left of what is measured. */
function lengthLabel(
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
function fullSlideOf({ lines, widthPx }: LengthLabel): Point {
  const { from, to } = lines[0];
  const sparePx = (distance(from, to) - widthPx) / 2;
  return times(
    directionTo(from, to),
    sparePx > END_MARK_PX ? sparePx - END_MARK_PX / 2 : Math.max(0, -sparePx) + END_MARK_PX,
  );
}

const slid = (label: LengthLabel, share: number): LengthLabel =>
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

/**
 * A face's length in the best place that can be taken: behind an outside wall, which leaves the room clear, or before the
 * face. It keeps out of a door's swing or, failing that, off the door's lines.
 */
export function placedOnFace(
  layout: Layout,
  face: Face,
  typedMm: number | undefined,
  view: LabelView,
  tone: Tone,
  take: TakePlace,
): LengthLabel | undefined {
  const { camera } = view;
  const { from, to, space } = face;
  const measure = { from, to, lengthMm: typedMm ?? face.lengthMm, isMeasured: typedMm !== undefined };
  const taken = (label: LengthLabel): LengthLabel | undefined => (take(label) ? label : undefined);
  const labelAt = (leftPx: number): LengthLabel => lengthLabel(measure, view, tone, leftPx, face);
  if (!space) return taken(labelAt(INSIDE_OFFSET_PX));

  const inSwing: { box: Box; doors: readonly DoorBox[]; attempt: () => LengthLabel | undefined }[] = [];
  function placedInRow(
    leftPx: number,
    isAllowed: (point: Point) => boolean,
    known?: readonly DoorBox[],
  ): LengthLabel | undefined {
    const label = labelAt(leftPx);
    const slideMm = times(fullSlideOf(label), 1 / camera.pxPerMm);
    const outline = outlineOfLabel(label).map((pixel) => toPlan(camera, pixel));
    const middle = boxAround(outline);
    const attempt = (share: number): LengthLabel | undefined =>
      outline.every((corner) => isAllowed(advance(corner, slideMm, share))) ? taken(slid(label, share)) : undefined;
    return firstOf(SLIDES, (share) => {
      const box = boxMoved(middle, slideMm, share);
      const doors = known ?? doorsIn(layout, box);
      if (!boxTouchesAny(box, doors)) return attempt(share);
      return void inSwing.push({ box, doors, attempt: () => attempt(share) });
    });
  }

  const isOutdoors = (point: Point): boolean => !isIndoors(layout, point);
  const thicknessMm = face.walls.reduce(
    (mm, { wallId }) => Math.max(mm, layout.frames.get(wallId)?.wall.thicknessMm ?? 0),
    0,
  );
  const outsidePx = -thicknessMm * camera.pxPerMm - OUTSIDE_OFFSET_PX;
  const behind = times(leftOf(directionTo(from, to)), outsidePx / camera.pxPerMm);
  const smallestPx = measure.isMeasured ? SMALLEST_MEASURED_ROOM_PX : SMALLEST_SKETCHED_ROOM_PX;
  let placed =
    isOutdoors(plus(from, behind)) && isOutdoors(plus(to, behind)) ? placedInRow(outsidePx, isOutdoors) : undefined;
  if (tone !== 'plain' || Math.sqrt(space.areaMm2) * camera.pxPerMm >= smallestPx) {
    placed ??= placedInRow(INSIDE_OFFSET_PX, (point) => ringContains(space.outline, point), doorsOfRoom(layout, space));
  }
  placed ??= firstOf(inSwing, ({ box, doors, attempt }) =>
    doors.some((door) => touchesLinesOf(door, box)) ? undefined : attempt(),
  );
  // Paper cannot be zoomed, so there a length on a door is better than none.
  if (view.mostLabels !== undefined) placed ??= firstOf(inSwing, ({ attempt }) => attempt());
  return placed ?? (tone === 'plain' ? undefined : taken(labelAt(INSIDE_OFFSET_PX)));
}
