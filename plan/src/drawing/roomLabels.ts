import { liesUnderfoot } from '../catalogue';
import {
  advance,
  type Box,
  boxAround,
  boxesTouch,
  boxMoved,
  boxTouchesAny,
  centreOfBox,
  edgesOf,
  indexByBox,
  itemOutline,
  magnitude,
  nearest,
  plus,
  ringContains,
  times,
} from '../geometry';
import { labelPoint, type Layout, memoize, ringsOf, roomSettingsOf, type Space, spaceWithout } from '../layout';
import { firstOf, type Floor, type Point } from '../model';
import { footprintOf, type Well } from '../storeys';
import { formatArea } from '../units';
import { boxSeen, type Camera, toPixels, toPlan } from './camera';
import { doorsOfRoom } from './doorBoxes';
import {
  boxOfLabel,
  type LabelView,
  LENGTH_FONT_PX,
  NAME_FONT_PX,
  outlineOfLabel,
  type RoomLabel,
  type TakePlace,
  textWidthPx,
} from './labelTypes';
import { inputsOf, rememberingPlaces } from './triedPlaces';

const MARGIN_PX = 2;
/** A name that stands alone may be set this small. */
const SMALL_NAME_PX = 9;
/** A room is deep from this many times its width. */
const DEEP_PROPORTION = 1.3;
/** A room that fills this much of the box round it has its label in the middle of that. */
const BOX_SHARE = 0.97;
const SMALLEST_UNNAMED_ROOM_PX = 36;
const SMALLEST_NAMED_ROOM_PX = 16;

const contentsNear = memoize(({ items, stairs = [] }: Floor) => {
  const outlines = [...items.filter((item) => !liesUnderfoot(item)).map(itemOutline), ...stairs.flatMap(footprintOf)];
  return indexByBox(
    outlines.map((outline) => boxAround(outline)),
    (box) => box,
  );
});

/** What is drawn on the floor besides its own contents. */
interface FloorMarks {
  readonly wells: readonly Well[];
  /** Removed walls and typed distances, which would strike a name through. */
  readonly lines: readonly Box[];
}

/** What a label should not hide: furniture, stairs and their wells, a door's swing, a wall that stands out into the room. */
const thingsIn = (layout: Layout, space: Space, { wells, lines }: FloorMarks): Box[] =>
  contentsNear(layout.floor)(boxAround(space.outline)).concat(
    wells.flatMap(({ treads }) => treads.map(({ outline }) => boxAround(outline))),
    lines,
    doorsOfRoom(layout, space),
    ...ringsOf(space).map((ring) => edgesOf(ring).map(({ from, to }) => boxAround([from, to]))),
  );

/** Where a room's label may step to be clear, nearest first. */
const ASIDE_STEPS_PX = [0, 7, 14, 21, 28, 35, 42, 49, 56]
  .flatMap((y) => (y === 0 ? [y] : [-y, y]))
  .flatMap((y) => [0, -20, 20, -40, 40].map((x) => ({ x, y })))
  .sort((a, b) => magnitude(a) - magnitude(b));

const NO_STEP = ASIDE_STEPS_PX[0];

/** On paper a room can be far larger than on a phone, and a flight of stairs is long on either. */
const FAR_STEPS_PX = [1, 2, 4].flatMap((factor) => ASIDE_STEPS_PX.map((step) => times(step, factor)));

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

/** The largest piece of a room's floor that the wells leave. */
function besideWells(space: Space, wells: readonly Well[]): Space {
  const isCut = wells.some(({ outline }) => boxesTouch(boxAround(outline.flat()), boxAround(space.outline)));
  return isCut ? largestPieces(wells)(space) : space;
}

const largestPieces = memoize((wells: readonly Well[]) =>
  memoize((space: Space): Space => {
    const pieces = spaceWithout(
      space,
      wells.flatMap(({ outline }) => outline),
    );
    return nearest(pieces, ({ areaMm2 }) => -areaMm2) ?? space;
  }),
);

function posesOn(floor: Space, camera: Camera): Pick<RoomLabel, 'centre' | 'angleDeg'>[] {
  const box = boxAround(floor.outline);
  // The search for the roomiest point is slow, and most rooms do not need it.
  const isBox = floor.areaMm2 > BOX_SHARE * (box.maxX - box.minX) * (box.maxY - box.minY);
  const level = { centre: toPixels(camera, isBox ? centreOfBox(box) : labelPoint(floor)), angleDeg: 0 };
  const isDeep = box.maxY - box.minY > DEEP_PROPORTION * (box.maxX - box.minX);
  return isDeep ? [level, { centre: toPixels(camera, centreOfBox(box)), angleDeg: -90 }] : [level];
}

function searchRoom(
  layout: Layout,
  space: Space,
  marks: FloorMarks,
  view: LabelView,
  take: TakePlace<RoomLabel>,
): RoomLabel | undefined {
  const { camera, units } = view;
  const hasStairs = layout.floor.stairs?.some((stair) => ringContains(space.outline, stair));
  const steps = hasStairs || view.mostLabels !== undefined ? FAR_STEPS_PX : ASIDE_STEPS_PX;
  const name = roomSettingsOf(layout, space)?.name;
  const area = formatArea(space.areaMm2, units);
  const things = thingsIn(layout, space, marks);
  const seen = boxSeen(camera, view.frame);
  let isBest = true;

  function placedAround(label: RoomLabel, floor: Space): RoomLabel | undefined {
    const outline = outlineOfLabel(label, label.text ? MARGIN_PX : 0).map((pixel) => toPlan(camera, pixel));
    const isInside = (step: Point): boolean =>
      outline.every((corner) => ringContains(floor.outline, advance(corner, step, 1 / camera.pxPerMm)));
    if (!isInside(NO_STEP)) return undefined;
    const box = boxSeen(camera, boxOfLabel(label));
    const isClear = (step: Point): boolean =>
      !boxTouchesAny(boxMoved(box, step, 1 / camera.pxPerMm), things) && isInside(step);
    const isSeen = (step: Point): boolean => boxesTouch(boxMoved(box, step, 1 / camera.pxPerMm), seen);
    const stepped = (step: Point): RoomLabel => ({ ...label, centre: plus(label.centre, step) });
    // Another label may have taken the middle.
    const tried = isBest ? [steps.find(isClear) ?? NO_STEP, ...ASIDE_STEPS_PX] : [NO_STEP];
    isBest = false;
    const step = tried.find((each, i) => isSeen(each) && (i === 0 || isInside(each)) && take(stepped(each)));
    return step && stepped(step);
  }

  // On a landing too narrow for any wording, the label may reach over the well.
  return firstOf([...new Set([besideWells(space, marks.wells), space])], (floor) => {
    const poses = posesOn(floor, camera);
    return firstOf(wordingsOf(name, area), (wording) =>
      firstOf(poses, ({ centre, angleDeg }) => placedAround({ ...wording, centre, angleDeg, space }, floor)),
    );
  });
}

const placedAgain = rememberingPlaces<RoomLabel>();

/** The name and the area, or as much of them as the room can hold. In a deep room they may run along it. */
export function placedInRoom(
  layout: Layout,
  space: Space,
  marks: FloorMarks,
  view: LabelView,
  take: TakePlace,
): RoomLabel | undefined {
  const name = roomSettingsOf(layout, space)?.name;
  if (Math.sqrt(space.areaMm2) * view.camera.pxPerMm < (name ? SMALLEST_NAMED_ROOM_PX : SMALLEST_UNNAMED_ROOM_PX))
    return undefined;
  const { items, stairs } = layout.floor;
  const { wells } = marks;
  const box = boxAround(space.outline);
  const lines = marks.lines.filter((line) => boxesTouch(line, box));
  const inputs = inputsOf(view).concat(
    [name, items.length && items, stairs],
    wells,
    doorsOfRoom(layout, space),
    lines.flatMap(Object.values),
  );
  return placedAgain(space, inputs, take, (each) => searchRoom(layout, space, { wells, lines }, view, each));
}
