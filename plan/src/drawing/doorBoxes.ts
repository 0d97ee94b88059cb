import { advance, type Box, boxAround, boxesTouch, directionAt, doorLeaves, indexByBox } from '../geometry';
import { type Cut, cutsOf, type Layout, memoize, type Space } from '../layout';

/** What a label has to keep off. */
export interface DoorBox extends Box {
  readonly cut: Cut;
}

const ARC_STEPS = [0, 22.5, 45, 67.5, 90].map(directionAt);

const boxOfDoor = memoize((cut: Cut): DoorBox => {
  const tips = doorLeaves(cut).map(({ hinge, open, widthMm }) => advance(hinge, open, widthMm));
  const { minX, minY, maxX, maxY } = boxAround(cut.outline.concat(tips));
  return { minX, minY, maxX, maxY, cut };
});

/** The opening, each leaf, and pieces of the arc that it sweeps. */
const boxesOfLines = memoize((cut: Cut): Box[] => {
  const lines = doorLeaves(cut).flatMap(({ hinge, shut, open, widthMm }) => {
    const arc = ARC_STEPS.map(({ x, y }) => advance(advance(hinge, shut, widthMm * x), open, widthMm * y));
    return arc.map((point, index) => [point, arc[index + 1] ?? hinge]);
  });
  return [cut.outline, ...lines].map((points) => boxAround(points));
});

const doorsNear = memoize((layout: Layout) =>
  indexByBox(
    cutsOf(layout).filter(({ opening }) => opening.type === 'door'),
    boxOfDoor,
  ),
);

/** The doors whose swings touch a box. */
export const doorsIn = (layout: Layout, box: Box): DoorBox[] => doorsNear(layout)(box).map(boxOfDoor);

const doorsBySpace = memoize((layout: Layout) => memoize(({ outline }: Space) => doorsIn(layout, boxAround(outline))));

export const doorsOfRoom = (layout: Layout, space: Space): readonly DoorBox[] => doorsBySpace(layout)(space);

export const touchesLinesOf = (door: DoorBox, box: Box): boolean =>
  boxesTouch(door, box) && boxesOfLines(door.cut).some((line) => boxesTouch(line, box));

/** Whether a box lies on a line of any door's symbol. */
export const touchesDoor = (layout: Layout, box: Box): boolean =>
  doorsIn(layout, box).some((door) => touchesLinesOf(door, box));
