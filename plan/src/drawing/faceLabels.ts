import {
  advance,
  type Box,
  boxAround,
  boxesTouch,
  boxMoved,
  boxTouchesAny,
  directionTo,
  leftOf,
  plus,
  ringContains,
  times,
} from '../geometry';
import { type Face, isIndoors, type Layout } from '../layout';
import { firstOf, type Point } from '../model';
import { boxSeen, toPlan } from './camera';
import { type DoorBox, doorsIn, doorsOfRoom, touchesLinesOf } from './doorBoxes';
import { type LabelView, type LengthLabel, outlineOfLabel, type TakePlace, type Tone } from './labelTypes';
import { fullSlideOf, INSIDE_OFFSET_PX, lengthLabel, slid, SLIDES } from './lengthLabels';
import { inputsOf, rememberingPlaces } from './triedPlaces';

const OUTSIDE_OFFSET_PX = 17;
const WIDEST_LABEL_PX = 80;
/** In a room that looks smaller than this, lengths that were not typed would hide the room itself. */
const SMALLEST_SKETCHED_ROOM_PX = 96;
const SMALLEST_MEASURED_ROOM_PX = 48;

export interface FaceLength {
  readonly face: Face;
  readonly tone: Tone;
  readonly typedMm: number | undefined;
}

/** How far to the left of a face its label stands when it is behind the wall. Undefined if that is not outdoors. */
function outsideOffsetPx(layout: Layout, { from, to, walls }: Face, pxPerMm: number): number | undefined {
  const thicknessMm = walls.reduce(
    (mm, { wallId }) => Math.max(mm, layout.frames.get(wallId)?.wall.thicknessMm ?? 0),
    0,
  );
  const leftPx = -thicknessMm * pxPerMm - OUTSIDE_OFFSET_PX;
  const behind = times(leftOf(directionTo(from, to)), leftPx / pxPerMm);
  return isIndoors(layout, plus(from, behind)) || isIndoors(layout, plus(to, behind)) ? undefined : leftPx;
}

function searchFace(
  layout: Layout,
  { face, tone, typedMm }: FaceLength,
  outsidePx: number | undefined,
  doors: readonly DoorBox[],
  view: LabelView,
  take: TakePlace<LengthLabel>,
): LengthLabel | undefined {
  const { camera } = view;
  const { from, to, space } = face;
  const measure = { from, to, lengthMm: typedMm ?? face.lengthMm, isMeasured: typedMm !== undefined };
  const taken = (label: LengthLabel): LengthLabel | undefined => (take(label) ? label : undefined);
  const labelAt = (leftPx: number): LengthLabel => lengthLabel(measure, view, tone, leftPx, face);
  if (!space) return taken(labelAt(INSIDE_OFFSET_PX));

  const seen = boxSeen(camera, view.frame);
  const inSwing: { box: Box; attempt: () => LengthLabel | undefined }[] = [];
  function placedInRow(leftPx: number, isAllowed: (point: Point) => boolean): LengthLabel | undefined {
    const label = labelAt(leftPx);
    const slideMm = times(fullSlideOf(label), 1 / camera.pxPerMm);
    const outline = outlineOfLabel(label).map((pixel) => toPlan(camera, pixel));
    const middle = boxAround(outline);
    const attempt = (share: number): LengthLabel | undefined =>
      outline.every((corner) => isAllowed(advance(corner, slideMm, share))) ? taken(slid(label, share)) : undefined;
    return firstOf(SLIDES, (share) => {
      const box = boxMoved(middle, slideMm, share);
      if (!boxesTouch(box, seen)) return undefined;
      if (!boxTouchesAny(box, doors)) return attempt(share);
      return void inSwing.push({ box, attempt: () => attempt(share) });
    });
  }

  const smallestPx = measure.isMeasured ? SMALLEST_MEASURED_ROOM_PX : SMALLEST_SKETCHED_ROOM_PX;
  let placed = outsidePx === undefined ? undefined : placedInRow(outsidePx, (point) => !isIndoors(layout, point));
  if (tone !== 'plain' || Math.sqrt(space.areaMm2) * camera.pxPerMm >= smallestPx) {
    placed ??= placedInRow(INSIDE_OFFSET_PX, (point) => ringContains(space.outline, point));
  }
  placed ??= firstOf(inSwing, ({ box, attempt }) =>
    doors.some((door) => touchesLinesOf(door, box)) ? undefined : attempt(),
  );
  // Paper cannot be zoomed, so there a length on a door is better than none.
  if (view.mostLabels !== undefined) placed ??= firstOf(inSwing, ({ attempt }) => attempt());
  return placed ?? (tone === 'plain' ? undefined : taken(labelAt(INSIDE_OFFSET_PX)));
}

const placedAgain = rememberingPlaces<LengthLabel>();

/**
 * A face's length in the best place that can be taken: behind an outside wall, which leaves the room clear, or before the
 * face. It keeps out of a door's swing or, failing that, off the door's lines.
 */
export function placedOnFace(
  layout: Layout,
  length: FaceLength,
  view: LabelView,
  take: TakePlace,
): LengthLabel | undefined {
  const { face, tone, typedMm } = length;
  const { pxPerMm } = view.camera;
  const outsidePx = face.space ? outsideOffsetPx(layout, face, pxPerMm) : undefined;
  const doors =
    face.space && outsidePx === undefined
      ? doorsOfRoom(layout, face.space)
      : doorsIn(layout, boxAround([face.from, face.to], (WIDEST_LABEL_PX - (outsidePx ?? 0)) / pxPerMm));
  const inputs = inputsOf(view).concat([tone, typedMm, outsidePx && layout.outsides], doors);
  return placedAgain(face, inputs, take, (each) => searchFace(layout, length, outsidePx, doors, view, each));
}
