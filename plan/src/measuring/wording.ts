// How measurements and their troubles are put to the user.
import { directionTo, leftOf, midpoint, type WallFrame } from '../geometry';
import { type Face, facesOfWall, type Layout, memoize, roomOf, type Space, spaceAt } from '../layout';
import { capitalised, type Measurement, type Opening, type Refusal, refuse, type Units } from '../model';
import { formatArea, formatLength, formatSmallLength } from '../units';
import type { SpanLimit } from './limits';
import { locate, type Located, typedOf } from './located';

const sharedNames = memoize((layout: Layout): ReadonlySet<string> => {
  const names = layout.spaces.flatMap((space) => roomOf(layout, space)?.name ?? []).sort();
  return new Set(names.filter((name, i) => name === names[i + 1]));
});

/** By its area if it has no name, or shares its name with another room. */
export function roomCalled(layout: Layout, space: Space, units: Units): string {
  const name = roomOf(layout, space)?.name;
  const area = formatArea(space.areaMm2, units);
  if (name === undefined) return `the ${area} room`;
  return sharedNames(layout).has(name) ? `the ${area} ${name}` : name;
}

/** Such as "the top wall of Kitchen". */
function faceCalled(layout: Layout, { from, to, space }: Face, units: Units): string {
  const air = leftOf(directionTo(from, to));
  const { x, y } = space ? air : { x: -air.x, y: -air.y };
  const side = Math.abs(x) > Math.abs(y) ? (x > 0 ? 'left' : 'right') : y > 0 ? 'top' : 'bottom';
  return space ? `the ${side} wall of ${roomCalled(layout, space, units)}` : `the ${side} outside wall`;
}

function wallCalled(layout: Layout, wallId: string, units: Units): string {
  const face = facesOfWall(layout, wallId).at(0);
  return face?.space ? faceCalled(layout, face, units) : 'a wall';
}

const openingCalled = (layout: Layout, { widthMm, type, wallId }: Opening, units: Units): string =>
  `the ${formatSmallLength(widthMm, units)} ${type} in ${wallCalled(layout, wallId, units)}`;

function subjectOf(layout: Layout, { measurement, corners }: Located, units: Units): string {
  if (measurement.kind === 'thickness') return `the thickness of ${wallCalled(layout, measurement.wallId, units)}`;
  const [first, second = first] = corners;
  if (measurement.kind === 'length') {
    return first.frame.wall.body ? faceCalled(layout, first.face, units) : 'a wall';
  }
  const space = first.face.space ?? spaceAt(layout, midpoint(first.at, second.at));
  const place = space ? ` in ${roomCalled(layout, space, units)}` : '';
  if (measurement.kind === 'opening') {
    const type = layout.floor.openings.find(({ id }) => id === measurement.openingId)?.type ?? 'opening';
    return `the ${type}'s distance from its corner${place}`;
  }
  if (measurement.kind === 'divider') return `the divider's distance from its wall${place}`;
  if (measurement.kind === 'size' && space) {
    return `the ${Math.abs(first.inward.x) < 0.7 ? 'width' : 'depth'} of ${roomCalled(layout, space, units)}`;
  }
  return (
    { angle: 'a corner', diagonal: 'a diagonal', distance: 'a distance', size: 'a distance' }[measurement.kind] + place
  );
}

function formatValue({ kind }: Measurement, value: number, units: Units): string {
  if (kind === 'angle') return `${Number(value.toFixed(1))}°`;
  return (kind === 'thickness' || kind === 'opening' ? formatSmallLength : formatLength)(value, units);
}

/** Such as "the top wall of Kitchen (3.62 m)". */
export function describeMeasurement(layout: Layout, measurement: Measurement, units: Units): string {
  const located = locate(layout, measurement);
  const subject = located ? subjectOf(layout, located, units) : 'a measurement';
  return `${subject} (${formatValue(measurement, typedOf(measurement), units)})`;
}

export function gaveWayMessage(layout: Layout, located: Located, now: number | undefined, units: Units): string {
  const { measurement } = located;
  const outcome = now === undefined ? 'no longer has its corners' : `is now ${formatValue(measurement, now, units)}`;
  return `${capitalised(subjectOf(layout, located, units))} was ${formatValue(measurement, typedOf(measurement), units)} and ${outcome}.`;
}

export const outOfSquareMessage = (layout: Layout, space: Space, mm: number, units: Units): string =>
  `${capitalised(roomCalled(layout, space, units))} is ${formatSmallLength(mm, units)} out of square. Check the tape if it should not be.`;

const MOST_WALLS_NAMED = 3;

export function wallsSkippedMessage(layout: Layout, frames: readonly WallFrame[], mm: number, units: Units): string {
  const names = frames.map(({ wall }) => wallCalled(layout, wall.id, units));
  const more = names.length > MOST_WALLS_NAMED ? ` and ${names.length - MOST_WALLS_NAMED} more` : '';
  const listed = names.slice(0, MOST_WALLS_NAMED).join(', ') + more;
  return `Not changed, since ${formatSmallLength(mm, units)} would spoil a room: ${listed}.`;
}

export const noRoomFor = (layout: Layout, opening: Opening, units: Units): Refusal =>
  refuse(`That would leave no room for ${openingCalled(layout, opening, units)}.`);

const isWall = (obstacle: Face | WallFrame): obstacle is WallFrame => 'wall' in obstacle;

export function limitRefusal(layout: Layout, { obstacle }: SpanLimit, units: Units): Refusal {
  if ('offsetMm' in obstacle) return noRoomFor(layout, obstacle, units);
  if (isWall(obstacle)) return refuse(`That would leave no room for ${wallCalled(layout, obstacle.wall.id, units)}.`);
  if (obstacle.space?.outline.length === 4) {
    return refuse(`That would leave ${roomCalled(layout, obstacle.space, units)} too narrow to stand in.`);
  }
  return refuse(`That would run into ${faceCalled(layout, obstacle, units)}.`);
}

export const crossingRefusal = (layout: Layout, { wall }: WallFrame, units: Units): Refusal =>
  refuse(`That would run ${wallCalled(layout, wall.id, units)} through another. Move that one first.`);

export const lostRoomRefusal = (layout: Layout, space: Space | undefined, units: Units): Refusal =>
  refuse(`That would open ${space ? roomCalled(layout, space, units) : 'a room'}, or leave it too narrow to stand in.`);

export const cannotHold = (layout: Layout, located: Located, units: Units): Refusal =>
  refuse(
    `${capitalised(subjectOf(layout, located, units))} cannot be ${formatValue(located.measurement, typedOf(located.measurement), units)}: the walls that join it are in the way.`,
  );
