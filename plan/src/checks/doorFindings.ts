import {
  advance,
  bodyOutline,
  boxAround,
  type DoorLeaf,
  doorLeaves,
  indexByBox,
  overlap,
  plus,
  type Ring,
  sweepOf,
  times,
} from '../geometry';
import { type Cut, cutsOf, framesNear, type Layout, spaceAt } from '../layout';
import { roomCalled } from '../measuring';
import type { Point, Units } from '../model';
import type { Storey } from '../storeys';
import { treadsUnder } from '../walking';
import type { Finding } from './finding';

/** A leaf that only brushes something with its tip, or stops just short of square, still does its job. */
const BRUSH_MM = 40;

interface DoorSweep {
  readonly cut: Cut;
  readonly middle: Point;
  readonly sweep: Ring;
}

function swingOf(cut: Cut, leaf: DoorLeaf): DoorSweep {
  const outward = plus(leaf.shut, leaf.open);
  const inner = { ...leaf, hinge: advance(leaf.hinge, outward, BRUSH_MM), widthMm: leaf.widthMm - 3 * BRUSH_MM };
  return { cut, middle: plus(leaf.hinge, times(outward, leaf.widthMm / 3)), sweep: sweepOf(inner) };
}

function doorCalled(layout: Layout, { middle }: DoorSweep, units: Units): string {
  const space = spaceAt(layout, middle);
  return space ? `A door in ${roomCalled(layout, space, units)}` : 'An outside door';
}

/** Doors that hit a wall, a stair or each other. One that hits an item is among the clashes. */
export function doorFindings({ layout, floor, staircases }: Storey, units: Units): Finding[] {
  const swings = cutsOf(layout).flatMap((cut) => doorLeaves(cut).map((leaf) => swingOf(cut, leaf)));
  const swingsNear = indexByBox(
    swings.map((swing, index) => ({ ...swing, index })),
    ({ sweep }) => boxAround(sweep),
  );
  const reported = new Set<Cut>();
  return swings.flatMap((swing, index) => {
    const { cut, sweep, middle } = swing;
    const box = boxAround(sweep);
    const other = swingsNear(box).find((each) => each.index > index && each.cut !== cut && overlap(sweep, each.sweep));
    const hitsWall = framesNear(layout)(box).some((frame) => overlap(sweep, bodyOutline(frame)));
    const hitsStair = staircases.some((each) =>
      treadsUnder(each, cut.opening.heightMm).some(({ outline }) => overlap(sweep, outline)),
    );
    const what = hitsWall ? 'a wall' : hitsStair ? 'the stairs' : other && 'another door';
    if (!what || reported.has(cut)) return [];
    reported.add(cut);
    const outlines = [sweep, ...(other && !hitsWall && !hitsStair ? [other.sweep] : [])];
    return {
      kind: 'door',
      message: `${doorCalled(layout, swing, units)} hits ${what}.`,
      floorId: floor.id,
      at: middle,
      outlines,
    };
  });
}
