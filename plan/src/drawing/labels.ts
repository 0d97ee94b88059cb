import { liesUnderfoot } from '../catalogue';
import {
  advance,
  type Box,
  boxAround,
  boxesTouch,
  type Dimension,
  directionAt,
  directionTo,
  doorLeaves,
  edgesOf,
  headingDeg,
  indexByBox,
  itemOutline,
  leftOf,
  magnitude,
  midpoint,
  plus,
  type Ring,
  ringContains,
  type Segment,
} from '../geometry';
import { cutsOf, type Face, labelPoint, type Layout, layoutOf, memoize, roomOf, type Space } from '../layout';
import type { Floor, Point, Units } from '../model';
import { formatArea, formatLength } from '../units';
import { boxSeen, type Camera, toPixels, toPlan } from './camera';
import { measuredFaces } from '../layout/faceKeys';
import { TakenBoxes } from './TakenBoxes';

export type Tone = 'plain' | 'selected' | 'changed';

/** Labels are in pixels, since text keeps its size at any zoom. */
interface Placed {
  readonly centre: Point;
  readonly angleDeg: number;
  readonly widthPx: number;
  readonly heightPx: number;
  readonly text: string;
}

export interface LengthLabel extends Placed {
  readonly tone: Tone;
  /** The dimension line and its end marks. */
  readonly lines: readonly Segment[];
  readonly face?: Face;
  readonly fieldKey?: string;
}

export interface RoomLabel extends Placed {
  readonly name?: string;
  readonly space: Space;
}

export interface Labels {
  readonly lengths: readonly LengthLabel[];
  readonly rooms: readonly RoomLabel[];
}

export interface LabelView {
  readonly camera: Camera;
  /** The pixels to fill. Labels outside are left out. */
  readonly frame: Box;
  readonly units: Units;
  /** For paper, which holds more than a screen. */
  readonly mostLabels?: number;
}

/** What must show, whatever else has to make way. */
export interface Emphasis {
  readonly tones?: ReadonlyMap<Face, Tone>;
  readonly measures?: readonly Dimension[];
  /** Leaves out the walls' own lengths, so that the measures stand alone. */
  readonly hidesPlain?: boolean;
}

export const LENGTH_FONT_PX = 11;
export const NAME_FONT_PX = 13;
const PILL_HEIGHT_PX = 18;
const INSIDE_OFFSET_PX = 13;
const OUTSIDE_OFFSET_PX = 18;
const END_MARK_PX = 4;
const ROOM_LABEL_MARGIN_PX = 2;
const SHORTEST_LABELLED_PX = 20;
const SMALLEST_LABELLED_ROOM_PX = 36;
/** In a room that looks smaller than this, lengths would hide the room itself. */
const SMALLEST_MEASURED_ROOM_PX = 96;
/** A room that is this many times as deep as it is wide is a hall. */
const HALL_PROPORTION = 2;
/** More than this on one screen would be neither readable nor quick to draw. */
const MOST_LABELS = 160;
/** A little over the average advance of a semibold sans-serif, so that the text needs no measuring. */
const EMS_PER_CHARACTER = 0.57;

const textWidthPx = (text: string, fontPx: number): number => text.length * fontPx * EMS_PER_CHARACTER;

export function outlineOfLabel({ centre, angleDeg, widthPx, heightPx }: Placed, marginPx = 0): Ring {
  const along = directionAt(angleDeg);
  const corner = (x: number, y: number): Point =>
    advance(advance(centre, along, x * (widthPx / 2 + marginPx)), leftOf(along), y * (heightPx / 2 + marginPx));
  return [corner(-1, 1), corner(1, 1), corner(1, -1), corner(-1, -1)];
}

/** A length on a dimension line that lies so many pixels to the left of what is measured. */
function lengthLabel(measure: Dimension, view: LabelView, tone: Tone, leftPx: number): LengthLabel {
  const along = directionTo(measure.from, measure.to);
  const left = leftOf(along);
  const [from, to] = [measure.from, measure.to].map((end) => advance(toPixels(view.camera, end), left, leftPx));
  const endMark = (end: Point): Segment => ({
    from: advance(end, left, -END_MARK_PX),
    to: advance(end, left, END_MARK_PX),
  });
  const text = formatLength(measure.lengthMm, view.units);
  return {
    text,
    tone,
    centre: midpoint(from, to),
    // Text reads from the left or from below, also on a wall that is a hair off upright.
    angleDeg: ((headingDeg(along) + 455) % 180) - 95,
    widthPx: textWidthPx(text, LENGTH_FONT_PX) + 10,
    heightPx: PILL_HEIGHT_PX,
    lines: [{ from, to }, endMark(from), endMark(to)],
  };
}

/** A pill that is longer than its line would hide what is measured, so it steps aside. */
export function dimensionLabel(measure: Dimension, view: LabelView): LengthLabel {
  const label = lengthLabel(measure, view, 'selected', measure.alongWall ? INSIDE_OFFSET_PX : 0);
  const isCramped = label.widthPx > measure.lengthMm * view.camera.pxPerMm;
  const aside = leftOf(directionTo(measure.from, measure.to));
  const centre = isCramped ? advance(label.centre, aside, PILL_HEIGHT_PX - END_MARK_PX) : label.centre;
  return { ...label, centre, fieldKey: measure.fieldKey };
}

const isOutdoors = (layout: Layout, point: Point): boolean =>
  !layout.outsides.some((ring) => ringContains(ring, point));

/** Where a face's length may go, best first: behind an outside wall, which leaves the room clear, or before the face. */
function placesFor(layout: Layout, face: Face, view: LabelView, tone: Tone): LengthLabel[] {
  const { camera } = view;
  const inside = { ...lengthLabel(face, view, tone, INSIDE_OFFSET_PX), face };
  const { space } = face;
  if (!space) return [inside];

  const thicknessMm = Math.max(...face.walls.map(({ wallId }) => layout.frames.get(wallId)?.wall.thicknessMm ?? 0));
  const outside = { ...lengthLabel(face, view, tone, -thicknessMm * camera.pxPerMm - OUTSIDE_OFFSET_PX), face };
  const onPlan = (pixels: readonly Point[]): Point[] => pixels.map((pixel) => toPlan(camera, pixel));
  const [line] = outside.lines;
  const fitsOutside = onPlan([line.from, line.to, ...outlineOfLabel(outside)]).every((at) => isOutdoors(layout, at));
  // A pill that is longer than its face can overhang one end, and so clear the corner at the other.
  const overhangPx = Math.max(0, inside.widthPx - face.lengthMm * camera.pxPerMm) / 2 + END_MARK_PX;
  const isRoomy = tone !== 'plain' || Math.sqrt(space.areaMm2) * camera.pxPerMm >= SMALLEST_MEASURED_ROOM_PX;
  const insides = (isRoomy ? [0, overhangPx, -overhangPx] : [])
    .map((px) => ({ ...inside, centre: advance(inside.centre, directionTo(face.from, face.to), px) }))
    .filter((label) => onPlan(outlineOfLabel(label)).every((at) => ringContains(space.outline, at)));
  return [...(fitsOutside ? [outside] : []), ...insides, ...(tone === 'plain' ? [] : [inside])];
}

/** What a room's label would hide: furniture, the swing of each door, and walls that stand out into it. */
const obstaclesNear = memoize((layout: Layout) => {
  const items = layout.floor.items.filter((item) => !liesUnderfoot(item)).map(itemOutline);
  const swings = cutsOf(layout)
    .flatMap(doorLeaves)
    .map(({ hinge, shut, open, widthMm }) => [advance(hinge, shut, widthMm), advance(hinge, open, widthMm)]);
  const faces = layout.solids.flatMap(edgesOf).map(({ from, to }) => [from, to]);
  return indexByBox([...items, ...swings, ...faces], (points) => boxAround(points));
});

/** Where a room's label may step to be clear, nearest first. */
const ASIDE_STEPS_PX = [0, 7, 14, 21, 28, 35, 42, 49, 56]
  .flatMap((y) => (y === 0 ? [y] : [-y, y]))
  .flatMap((y) => [0, -20, 20, -40, 40].map((x) => ({ x, y })))
  .sort((a, b) => magnitude(a) - magnitude(b));

/** The name and the area, or as much of them as the room can hold. In a hall they run along it. */
function placesInRoom(layout: Layout, space: Space, { camera, units }: LabelView): RoomLabel[] {
  const text = formatArea(space.areaMm2, units);
  const centre = toPixels(camera, labelPoint(space));
  const areaOnly = { space, text, centre, angleDeg: 0, widthPx: textWidthPx(text, LENGTH_FONT_PX), heightPx: 14 };
  const letters = [...(roomOf(layout, space)?.name ?? '')];
  const names = [letters.length, 18, 12, 7]
    .filter((count) => count > 0 && count <= letters.length)
    .map((count) => (count < letters.length ? `${letters.slice(0, count).join('').trim()}…` : letters.join('')));
  const level = [
    ...names.map((name) => ({
      ...areaOnly,
      name,
      widthPx: Math.max(areaOnly.widthPx, textWidthPx(name, NAME_FONT_PX)),
      heightPx: 30,
    })),
    areaOnly,
  ];
  const roomBox = boxAround(space.outline);
  const isHall = roomBox.maxY - roomBox.minY > HALL_PROPORTION * (roomBox.maxX - roomBox.minX);
  const middle = toPixels(camera, { x: (roomBox.minX + roomBox.maxX) / 2, y: (roomBox.minY + roomBox.maxY) / 2 });
  const wordings = isHall ? level.flatMap((label) => [label, { ...label, centre: middle, angleDeg: -90 }]) : level;

  const onPlan = (label: RoomLabel, marginPx = 0): Point[] =>
    outlineOfLabel(label, marginPx).map((pixel) => toPlan(camera, pixel));
  const isInside = (label: RoomLabel): boolean =>
    onPlan(label, ROOM_LABEL_MARGIN_PX).every((point) => ringContains(space.outline, point));
  const fitting = wordings.filter(isInside);
  const best = fitting.at(0);
  if (!best) return [];
  const stepped = (step: Point): RoomLabel => ({ ...best, centre: plus(best.centre, step) });
  const clearStep = ASIDE_STEPS_PX.find((step) => {
    const label = stepped(step);
    return obstaclesNear(layout)(boxAround(onPlan(label))).length === 0 && isInside(label);
  });
  return clearStep ? [stepped(clearStep), ...fitting] : fitting;
}

/** The labels that fit at this scale without touching. The rest appear as the view comes closer. */
export function labelsOf(floor: Floor, view: LabelView, { tones, measures = [], hidesPlain }: Emphasis = {}): Labels {
  const layout = layoutOf(floor);
  const { pxPerMm } = view.camera;
  const seen = boxSeen(view.camera, view.frame);
  const taken = new TakenBoxes();
  function place<T extends Placed>(places: () => readonly T[]): T[] {
    if (taken.count >= (view.mostLabels ?? MOST_LABELS)) return [];
    for (const label of places()) {
      const box = boxAround(outlineOfLabel(label, 1));
      if (boxesTouch(box, view.frame) && taken.take(box)) return [label];
    }
    return [];
  }

  const stressed = [...(tones ?? [])].flatMap(([face, tone]) => place(() => placesFor(layout, face, view, tone)));
  const measured = measures.flatMap((measure) => place(() => [dimensionLabel(measure, view)]));
  const rooms = layout.spaces
    .filter((space) => Math.sqrt(space.areaMm2) * pxPerMm >= SMALLEST_LABELLED_ROOM_PX)
    .filter((space) => boxesTouch(boxAround(space.outline), seen))
    .flatMap((space) => place(() => placesInRoom(layout, space, view)));
  const plain = (hidesPlain ? [] : measuredFaces(layout))
    .filter((face) => face.lengthMm * pxPerMm >= SHORTEST_LABELLED_PX && !tones?.has(face))
    .filter((face) => boxesTouch(boxAround([face.from, face.to]), seen))
    .sort((a, b) => b.lengthMm - a.lengthMm)
    .flatMap((face) => place(() => placesFor(layout, face, view, 'plain')));
  return { lengths: [...plain, ...measured, ...stressed], rooms };
}
