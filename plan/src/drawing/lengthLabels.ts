import {
  advance,
  type Box,
  boxAround,
  boxesTouch,
  type Dimension,
  directionTo,
  distance,
  doorLeaves,
  headingDeg,
  indexByBox,
  leftOf,
  midpoint,
  ringContains,
  type Segment,
  toRadians,
} from '../geometry';
import { type Cut, cutsOf, type Face, type Layout, memoize } from '../layout';
import type { Point } from '../model';
import { formatLength } from '../units';
import { type Camera, toPixels, toPlan } from './camera';
import { type LabelView, LENGTH_FONT_PX, type LengthLabel, outlineOfLabel, textWidthPx, type Tone } from './labelTypes';
import { memoizePlaced } from './memoizePlaced';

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
const SLIDES = [0.25, -0.25, 0.5, -0.5, 0.75, -0.75, 1, -1];
const ARC_DEGREES = [0, 22.5, 45, 67.5, 90];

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
  text = formatLength(measure.lengthMm, view.units),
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

/** The label at each place along its line, the middle first. One that is too long for it can overhang one end. */
export function* slidAlong(label: LengthLabel): Generator<LengthLabel> {
  yield label;
  const [{ from, to }] = label.lines;
  const sparePx = (distance(from, to) - label.widthPx) / 2;
  const reachPx = sparePx > END_MARK_PX ? sparePx - END_MARK_PX / 2 : Math.max(0, -sparePx) + END_MARK_PX;
  const along = directionTo(from, to);
  for (const share of SLIDES) yield { ...label, centre: advance(label.centre, along, share * reachPx) };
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
      lengthLabel(side, view, 'plain', OVERALL_OFFSET_PX, `${formatLength(side.lengthMm, view.units)} overall`),
    )
    .filter(({ widthPx, lines: [{ from, to }] }) => distance(from, to) >= widthPx);
}

interface DoorBoxes {
  readonly whole: Box;
  /** The opening, each leaf, and pieces of the arc that it sweeps. */
  readonly lines: readonly Box[];
}

function doorBoxes(cut: Cut): DoorBoxes {
  const lines = doorLeaves(cut).flatMap(({ hinge, shut, open, widthMm }) => {
    const arc = ARC_DEGREES.map(toRadians).map((angle) =>
      advance(advance(hinge, shut, widthMm * Math.cos(angle)), open, widthMm * Math.sin(angle)),
    );
    return arc.map((point, index) => [point, arc[index + 1] ?? hinge]);
  });
  return {
    whole: boxAround([...cut.outline, ...lines.flat()]),
    lines: [cut.outline, ...lines].map((points) => boxAround(points)),
  };
}

const doorsNear = memoize((layout: Layout) =>
  indexByBox(
    cutsOf(layout).filter(({ opening }) => opening.type === 'door'),
    ({ outline, opening }) => boxAround(outline, opening.widthMm),
  ),
);
const boxesOfDoor = memoizePlaced(doorBoxes);

/** The doors whose swings touch a box. */
export const doorsIn = (layout: Layout, box: Box): DoorBoxes[] =>
  doorsNear(layout)(box)
    .map(boxesOfDoor)
    .filter(({ whole }) => boxesTouch(whole, box));

const isOutdoors = (layout: Layout, point: Point): boolean =>
  !layout.outsides.some((ring) => ringContains(ring, point));

/**
 * Where a face's length may go, best first: behind an outside wall, which leaves the room clear, or before the face.
 * It keeps out of a door's swing or, failing that, off the door's lines.
 */
export function* placesOnFace(
  layout: Layout,
  face: Face,
  typedMm: number | undefined,
  view: LabelView,
  tone: Tone,
): Generator<LengthLabel> {
  const { camera } = view;
  const { from, to, space } = face;
  const measure = { from, to, lengthMm: typedMm ?? face.lengthMm, isMeasured: typedMm !== undefined };
  const labelAt = (leftPx: number): LengthLabel => ({ ...lengthLabel(measure, view, tone, leftPx), face });
  if (!space) return yield labelAt(INSIDE_OFFSET_PX);

  const thicknessMm = Math.max(...face.walls.map(({ wallId }) => layout.frames.get(wallId)?.wall.thicknessMm ?? 0));
  const outsidePx = -thicknessMm * camera.pxPerMm - OUTSIDE_OFFSET_PX;
  const line = lineBeside(face, camera, outsidePx);
  const rows: { leftPx: number; isAllowed: (point: Point) => boolean }[] = [];
  if (isOutdoors(layout, toPlan(camera, line.from)) && isOutdoors(layout, toPlan(camera, line.to))) {
    rows.push({ leftPx: outsidePx, isAllowed: (point) => isOutdoors(layout, point) });
  }
  const smallestPx = measure.isMeasured ? SMALLEST_MEASURED_ROOM_PX : SMALLEST_SKETCHED_ROOM_PX;
  if (tone !== 'plain' || Math.sqrt(space.areaMm2) * camera.pxPerMm >= smallestPx) {
    rows.push({ leftPx: INSIDE_OFFSET_PX, isAllowed: (point) => ringContains(space.outline, point) });
  }

  const blocked: { label: LengthLabel; box: Box }[] = [];
  let doors: DoorBoxes[] = [];
  for (const { leftPx, isAllowed } of rows) {
    for (const label of slidAlong(labelAt(leftPx))) {
      const outline = outlineOfLabel(label).map((pixel) => toPlan(camera, pixel));
      if (!outline.every(isAllowed)) continue;
      const box = boxAround(outline);
      // The door that was in the way of the last place is mostly in the way of this one.
      if (!doors.some(({ whole }) => boxesTouch(whole, box))) doors = doorsIn(layout, box);
      if (doors.length === 0) yield label;
      else blocked.push({ label, box });
    }
  }
  const onDoor: LengthLabel[] = [];
  for (const { label, box } of blocked) {
    if (doorsIn(layout, box).some(({ lines }) => lines.some((one) => boxesTouch(one, box)))) onDoor.push(label);
    else yield label;
  }
  // Paper cannot be zoomed, so there a length on a door is better than none.
  if (view.mostLabels !== undefined) yield* onDoor;
  if (tone !== 'plain') yield labelAt(INSIDE_OFFSET_PX);
}
