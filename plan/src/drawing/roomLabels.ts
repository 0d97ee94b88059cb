import { liesUnderfoot } from '../catalogue';
import {
  type Box,
  boxAround,
  boxesTouch,
  centreOfBox,
  edgesOf,
  indexByBox,
  itemOutline,
  magnitude,
  plus,
  ringContains,
  times,
} from '../geometry';
import { labelPoint, type Layout, memoize, ringsOf, roomOf, type Space } from '../layout';
import type { Floor, Point } from '../model';
import { footprintOf } from '../storeys';
import { formatArea } from '../units';
import { toPixels, toPlan } from './camera';
import {
  type LabelView,
  LENGTH_FONT_PX,
  NAME_FONT_PX,
  outlineOfLabel,
  type RoomLabel,
  textWidthPx,
} from './labelTypes';
import { doorsIn } from './lengthLabels';

const MARGIN_PX = 2;
/** A name that stands alone may be set this small. */
const SMALL_NAME_PX = 9;
/** A room is deep from this many times its width. */
const DEEP_PROPORTION = 1.3;
/** A room that fills this much of the box round it has its label in the middle of that. */
const BOX_SHARE = 0.97;
const SMALLEST_UNNAMED_ROOM_PX = 36;
const SMALLEST_NAMED_ROOM_PX = 16;

const contentsNear = memoize(({ items, stairs = [] }: Floor) =>
  indexByBox(
    [...items.filter((item) => !liesUnderfoot(item)).map(itemOutline), ...stairs.flatMap(footprintOf)],
    (points) => boxAround(points),
  ),
);

/** Whether a label there would hide furniture, stairs, the swing of a door, or a wall that stands out into the room. */
const hidesAnything = (layout: Layout, space: Space, box: Box): boolean =>
  contentsNear(layout.floor)(box).length > 0 ||
  doorsIn(layout, box).length > 0 ||
  ringsOf(space).some((ring) => edgesOf(ring).some(({ from, to }) => boxesTouch(boxAround([from, to]), box)));

/** Where a room's label may step to be clear, nearest first. */
const ASIDE_STEPS_PX = [0, 7, 14, 21, 28, 35, 42, 49, 56]
  .flatMap((y) => (y === 0 ? [y] : [-y, y]))
  .flatMap((y) => [0, -20, 20, -40, 40].map((x) => ({ x, y })))
  .sort((a, b) => magnitude(a) - magnitude(b));

/** On paper a room can be far larger than on a phone. */
const PAPER_STEPS_PX = [1, 2, 4].flatMap((factor) => ASIDE_STEPS_PX.map((step) => times(step, factor)));

type Wording = Pick<RoomLabel, 'name' | 'namePx' | 'text' | 'widthPx' | 'heightPx'>;

/** Fullest first. The area goes before the name does. */
function wordingsOf(name: string | undefined, area: string): Wording[] {
  const areaOnly = { text: area, widthPx: textWidthPx(area, LENGTH_FONT_PX), heightPx: 14 };
  if (!name) return [areaOnly];
  const letters = [...name];
  const shortened = (counts: number[]): string[] =>
    counts.filter((count) => count < letters.length - 1).map((count) => `${letters.slice(0, count).join('').trim()}…`);
  const withArea = (shown: string): Wording => ({
    text: area,
    name: shown,
    widthPx: Math.max(areaOnly.widthPx, textWidthPx(shown, NAME_FONT_PX)),
    heightPx: 30,
  });
  const alone = (shown: string, namePx = SMALL_NAME_PX): Wording => ({
    text: '',
    name: shown,
    namePx,
    widthPx: textWidthPx(shown, namePx),
    heightPx: namePx + 2,
  });
  return [
    withArea(name),
    alone(name, LENGTH_FONT_PX),
    alone(name),
    ...shortened([18, 12]).map(withArea),
    ...shortened([12, 7, 4, 2]).map((shown) => alone(shown)),
    areaOnly,
  ];
}

/** The name and the area, or as much of them as the room can hold. In a deep room they may run along it. */
export function* placesInRoom(layout: Layout, space: Space, view: LabelView): Generator<RoomLabel> {
  const { camera, units } = view;
  const steps = view.mostLabels === undefined ? ASIDE_STEPS_PX : PAPER_STEPS_PX;
  const name = roomOf(layout, space)?.name;
  if (Math.sqrt(space.areaMm2) * camera.pxPerMm < (name ? SMALLEST_NAMED_ROOM_PX : SMALLEST_UNNAMED_ROOM_PX)) return;
  const box = boxAround(space.outline);
  // The search for the roomiest point is slow, and most rooms do not need it.
  const isBox = space.areaMm2 > BOX_SHARE * (box.maxX - box.minX) * (box.maxY - box.minY);
  const poses = [{ centre: toPixels(camera, isBox ? centreOfBox(box) : labelPoint(space)), angleDeg: 0 }];
  if (box.maxY - box.minY > DEEP_PROPORTION * (box.maxX - box.minX))
    poses.push({ centre: toPixels(camera, centreOfBox(box)), angleDeg: -90 });

  const onPlan = (label: RoomLabel, marginPx = 0): Point[] =>
    outlineOfLabel(label, marginPx).map((pixel) => toPlan(camera, pixel));
  const isInside = (label: RoomLabel): boolean =>
    onPlan(label, label.text ? MARGIN_PX : 0).every((point) => ringContains(space.outline, point));
  let isBest = true;
  for (const wording of wordingsOf(name, formatArea(space.areaMm2, units))) {
    for (const pose of poses) {
      const label = { ...wording, ...pose, space };
      if (!isInside(label)) continue;
      const stepped = (step: Point): RoomLabel => ({ ...label, centre: plus(label.centre, step) });
      const isClear = (step: Point): boolean =>
        isInside(stepped(step)) && !hidesAnything(layout, space, boxAround(onPlan(stepped(step))));
      const clearStep = isBest && steps.find(isClear);
      if (clearStep) yield stepped(clearStep);
      yield label;
      // Another label may have taken the middle.
      for (const step of isBest ? ASIDE_STEPS_PX : []) if (isInside(stepped(step))) yield stepped(step);
      isBest = false;
    }
  }
}
