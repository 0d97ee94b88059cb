import { itemSymbol } from '../catalogue';
import { advance, cross, type DoorLeaf, doorLeaves, openingOutline, pointOnWall, type Segment } from '../geometry';
import { type Cut, cutsOf, type Layout, layoutOf, memoize, ringsOf, solidsWithout, tintOf } from '../layout';
import type { Floor, PlacedItem } from '../model';
import { linesPath, pathPoint, ringsPath, ROOM_TINTS, type Shape } from './shapes';

type Placement = Pick<Cut, 'frame' | 'opening'>;

/** Past this many, furniture is drawn as one path, and overlapping items show through each other. */
const MOST_STACKED_ITEMS = 150;

export const roomShapes = (layout: Layout): Shape[] =>
  ROOM_TINTS.map((fill, tint) => ({
    path: ringsPath(
      layout.spaces.filter((space) => tintOf(layout, space) % ROOM_TINTS.length === tint).flatMap(ringsOf),
    ),
    fill,
  }));

export const wallsShapeOf = (layout: Layout): Shape => ({
  path: ringsPath(solidsWithout(layout, cutsOf(layout))),
  fill: 'masonry',
});

function leafSwingPath({ hinge, shut, open, widthMm }: DoorLeaf): string {
  const arc = `A${widthMm} ${widthMm} 0 0 ${cross(open, shut) > 0 ? 1 : 0}`;
  return `M${pathPoint(hinge)}L${pathPoint(advance(hinge, open, widthMm))}${arc} ${pathPoint(advance(hinge, shut, widthMm))}`;
}

/** Each open leaf and the arc that its edge sweeps. */
export const swingPath = (placement: Placement): string => doorLeaves(placement).map(leafSwingPath).join('');

const leafLine = ({ hinge, open, widthMm }: DoorLeaf): Segment => ({ from: hinge, to: advance(hinge, open, widthMm) });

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
  const outlines = (some: Placement[]): string =>
    ringsPath(some.map(({ frame, opening }) => openingOutline(frame, opening)));
  const glass = windows.map((window) => lineAcross(window, (window.frame.leftMm - window.frame.rightMm) / 2));
  const lintels = doorways.flatMap((way) => [lineAcross(way, way.frame.leftMm), lineAcross(way, -way.frame.rightMm)]);
  return [
    { path: outlines([...doors, ...doorways]), fill: 'card' },
    { path: linesPath(lintels), stroke: 'disabledInk', dashed: true },
    { path: doors.map(swingPath).join(''), stroke: 'disabledInk' },
    { path: linesPath(doors.flatMap(doorLeaves).map(leafLine)), stroke: 'softInk', strokePx: 1.75 },
    { path: outlines(windows) + linesPath(glass), fill: 'card', stroke: 'blue' },
  ];
}

export function itemShapes(items: readonly PlacedItem[]): Shape[] {
  const paths = [...items].sort((a, b) => a.heightMm - b.heightMm).map((item) => ringsPath(itemSymbol(item)));
  return (paths.length > MOST_STACKED_ITEMS ? [paths.join('')] : paths).map((path) => ({
    path,
    fill: 'card',
    stroke: 'disabledInk',
  }));
}

/** The whole floor without its labels, bottom layer first. It is the same at every scale, so it is made once. */
export const pictureOf = (floor: Floor): readonly Shape[] => pictureOfLayout(layoutOf(floor));

const pictureOfLayout = memoize((layout: Layout) =>
  [
    ...roomShapes(layout),
    ...itemShapes(layout.floor.items),
    wallsShapeOf(layout),
    ...openingShapes(cutsOf(layout)),
  ].filter((shape) => shape.path !== ''),
);

/** For a floor that lies over a photo, which has to show through its rooms. */
export const untintedPictureOf = memoize((floor: Floor): readonly Shape[] =>
  pictureOf(floor).filter(({ fill }) => !ROOM_TINTS.some((tint) => tint === fill)),
);
