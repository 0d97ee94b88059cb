import { itemSymbol } from '../catalogue';
import { openingOutline, pointOnWall, type Ring, type Segment } from '../geometry';
import { cutsOf, type Layout, memoize, roomsBySpace } from '../layout';
import type { PlacedItem } from '../model';
import { type LowZone, lowZonesOf, type Storey } from '../storeys';
import { doorSymbolOf, type Placement } from './doorSymbols';
import { dividersShape, lowWallsShape } from './partitionShapes';
import { linesPath, pathPoint, ringsPath, ROOM_TINTS, type Shape } from './shapes';
import { railsShape, stairShapes, wellShapes } from './stairSymbols';

const LOW_ZONE_OPACITY = 0.07;
/** Past this many, furniture is drawn as one path, and overlapping items show through each other. */
const MOST_STACKED_ITEMS = 150;

// Writing out the numbers is most of the cost of a picture, so the parts that an edit leaves keep their paths.

const pathOfRing = memoize((ring: Ring): string => ringsPath([ring]));

const pathOfItem = memoize((item: PlacedItem): string => ringsPath(itemSymbol(item)));

const pathsOfOpening = memoize((placement: Placement) => {
  const [a, b, c, d] = openingOutline(placement.frame, placement.opening).map(pathPoint);
  return { symbol: doorSymbolOf(placement), outline: `M${a}L${b}L${c}L${d}Z`, gap: `M${d}L${c}L${b}L${a}Z` };
});

function roomShapes(layout: Layout): Shape[] {
  const paths = ROOM_TINTS.map((): string[] => []);
  const rooms = roomsBySpace(layout);
  layout.spaces.forEach((space) => {
    const tint = (rooms.get(space)?.tint ?? 0) % ROOM_TINTS.length;
    paths[tint].push(pathOfRing(space.outline), ...space.islands.map(pathOfRing));
  });
  return ROOM_TINTS.map((fill, tint) => ({ path: paths[tint].join(''), fill }));
}

/** Each opening is wound against the masonry, so the nonzero rule leaves it empty and nothing needs to be clipped. */
export function wallsShapeOf(layout: Layout): Shape {
  const gaps = cutsOf(layout).map((cut) => pathsOfOpening(cut).gap);
  return { path: [...layout.solids.map(pathOfRing), ...gaps].join(''), fill: 'masonry' };
}

function lineAcross({ frame, opening }: Placement, leftMm: number): Segment {
  return {
    from: pointOnWall(frame, opening.offsetMm, leftMm),
    to: pointOnWall(frame, opening.offsetMm + opening.widthMm, leftMm),
  };
}

export function openingShapes(placements: readonly Placement[]): Shape[] {
  const [doors, doorways, windows] = ['door', 'doorway', 'window'].map((type) =>
    placements.filter(({ opening }) => opening.type === type),
  );
  const outlines = (some: Placement[]): string => some.map((each) => pathsOfOpening(each).outline).join('');
  const symbols = doors.map((door) => pathsOfOpening(door).symbol);
  const glass = windows.map((window) => lineAcross(window, (window.frame.leftMm - window.frame.rightMm) / 2));
  const lintels = doorways.flatMap((way) => [lineAcross(way, way.frame.leftMm), lineAcross(way, -way.frame.rightMm)]);
  return [
    { path: outlines([...doors, ...doorways]), fill: 'card' },
    {
      path: linesPath(lintels) + symbols.map(({ overhead }) => overhead).join(''),
      stroke: 'disabledInk',
      dashed: true,
    },
    { path: symbols.map(({ travel }) => travel).join(''), stroke: 'disabledInk' },
    { path: symbols.map(({ leaves }) => leaves).join(''), stroke: 'softInk', strokePx: 1.75 },
    { path: outlines(windows) + linesPath(glass), fill: 'card', stroke: 'blue' },
  ];
}

export function itemShapes(items: readonly PlacedItem[]): Shape[] {
  const paths = [...items].sort((a, b) => a.heightMm - b.heightMm).map(pathOfItem);
  return (paths.length > MOST_STACKED_ITEMS ? [paths.join('')] : paths).map((path) => ({
    path,
    fill: 'card',
    stroke: 'disabledInk',
  }));
}

/** Shaded under 2 m, and darker under 1.5 m, with a dashed line at each height. */
function headroomShapes(zones: readonly LowZone[]): Shape[] {
  return [
    ...zones.map(({ rings }): Shape => ({ path: ringsPath(rings), fill: 'masonry', fillOpacity: LOW_ZONE_OPACITY })),
    { path: linesPath(zones.flatMap(({ contours }) => contours)), stroke: 'softInk', dashed: true },
  ];
}

/** The whole floor without its labels, bottom layer first. It is the same at every scale, so it is made once. */
export const pictureOf = memoize((storey: Storey): readonly Shape[] => {
  const { layout, wells, staircases } = storey;
  return [
    ...roomShapes(layout),
    ...wellShapes(wells),
    ...stairShapes(staircases),
    railsShape(wells),
    ...itemShapes(layout.floor.items),
    ...headroomShapes(lowZonesOf(storey)),
    dividersShape(layout),
    wallsShapeOf(layout),
    lowWallsShape(layout),
    ...openingShapes(cutsOf(layout)),
  ].filter((shape) => shape.path !== '');
});

/** For a floor that lies over a photo, which has to show through its rooms. */
export const untintedPictureOf = memoize((storey: Storey): readonly Shape[] =>
  pictureOf(storey).filter(({ fill }) => !ROOM_TINTS.some((tint) => tint === fill)),
);
