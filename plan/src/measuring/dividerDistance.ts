// A divider's typed distance from a wall.
import { directionTo, leftOf, midpoint, nearest, rayDistanceMm, times } from '../geometry';
import { type Layout, layoutOf, lineOfDivider, spaceAt } from '../layout';
import { type Divider, type DividerMeasurement, type Floor, type Measurement, newId, type Side } from '../model';
import { cornersOfFace } from './corners';
import { facesOfSpace } from './enclosures';
import { leftToFaceMm, locate } from './located';

const isOf = (dividerId: string, measurement: Measurement): measurement is DividerMeasurement =>
  measurement.kind === 'divider' && measurement.dividerId === dividerId;

/** Keeps a divider as far as it now is from the wall on that side, in place of any distance that it had. */
export function holdDivider(floor: Floor, dividerId: string, side: Side): Floor {
  const divider = floor.dividers?.find(({ id }) => id === dividerId);
  if (!divider) return floor;
  const layout = layoutOf({ ...floor, dividers: [] });
  const line = lineOfDivider(divider);
  const middle = midpoint(line.from, line.to);
  const way = times(leftOf(directionTo(line.from, line.to)), side === 'left' ? 1 : -1);
  const face = nearest(facesOfSpace(layout, spaceAt(layout, middle) ?? null), (each) =>
    rayDistanceMm(middle, way, each),
  );
  if (!face) return floor;
  const corner = cornersOfFace(layout, face).from.key;
  const mm = Math.round(Math.abs(leftToFaceMm(line, face)));
  const others = (floor.measurements ?? []).filter((each) => !isOf(dividerId, each));
  return { ...floor, measurements: [...others, { id: newId(), kind: 'divider', dividerId, corner, mm }] };
}

/** The divider's distance, if it was typed from the wall on that side. */
export function dividerMeasurement(layout: Layout, divider: Divider, side: Side): DividerMeasurement | undefined {
  const measurement = layout.floor.measurements?.find((each) => isOf(divider.id, each));
  const face = measurement && locate(layout, measurement)?.corners[0].face;
  return face && leftToFaceMm(lineOfDivider(divider), face) > 0 === (side === 'left') ? measurement : undefined;
}
