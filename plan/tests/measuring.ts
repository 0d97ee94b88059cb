import { distanceToSegment, nearest } from '../src/geometry';
import { type Face, facesOf, facesOnSide, layoutOf, settled } from '../src/layout';
import { type Dragged, measure, type Reading, type Solution } from '../src/measuring';
import {
  type Floor,
  isRefusal,
  newDesign,
  type Outcome,
  type Side,
  type Units,
  type Wall,
  type WallEnd,
} from '../src/model';
import { parseDesign } from '../src/schema';
import { floorOf } from './floors';

export const closed = (walls: readonly Wall[], rest: Partial<Floor> = {}): Floor => settled(floorOf(walls, rest));

export function accepted<T>(outcome: Outcome<T>): T {
  if (isRefusal(outcome)) throw new Error(outcome.refused);
  return outcome;
}

export const dropped = (frame: Outcome<Dragged>): Floor => accepted(accepted(frame).finish());

/** The face of a room that is nearest to a point. */
export const faceAt = (floor: Floor, x: number, y: number): Face =>
  nearest(
    facesOf(layoutOf(floor)).filter(({ space }) => space),
    (face) => distanceToSegment({ x, y }, face),
  ) as Face;

export const typing = (floor: Floor, reading: Reading, units: Units = 'metric'): Outcome<Solution> =>
  measure(floor, [reading], units);

export const typingAt = (floor: Floor, [x, y, mm]: readonly number[], units?: Units): Outcome<Solution> =>
  typing(floor, { kind: 'length', face: faceAt(floor, x, y), mm }, units);

/** Types lengths in turn, each `[x, y, mm]` on the face that is nearest to that point before the first is typed. */
export function typedInTurn(start: Floor, notes: readonly (readonly number[])[]): Solution {
  let faces = notes.map(([x, y]) => faceAt(start, x, y));
  let last = accepted(measure(start, [], 'metric'));
  const gaveWay = notes.flatMap(([, , mm], i) => {
    last = accepted(typing(last.floor, { kind: 'length', face: faces[i], mm }));
    faces = faces.map((face) => last.faceAfter(face) as Face);
    return last.gaveWay;
  });
  return { ...last, gaveWay };
}

/** Types the length of a wall's first face, indoors if it has one. */
export function typingWall(floor: Floor, wallId: string, mm: number, end: WallEnd): Outcome<Solution> {
  const [left, right] = (['left', 'right'] as const).map((side) => facesOnSide(layoutOf(floor), wallId, side)[0]);
  const face = right?.space ? right : left;
  return typing(floor, { kind: 'length', face, mm, moving: (end === 'end') === (face === left) ? 'to' : 'from' });
}

export const typingThickness = (floor: Floor, wallId: string, mm: number, keep: Side): Outcome<Solution> =>
  typing(floor, { kind: 'thickness', wallId, mm, keep });

/** Why the floor could not be saved, if it could not. */
export function problemWith(floor: Floor): string | undefined {
  const parsed = parseDesign(newDesign({ ownerId: 'owner', name: 'Flat', units: 'metric', floors: [floor] }));
  return isRefusal(parsed) ? parsed.refused : undefined;
}

/** Each room's sides in order of length, and the rooms from the smallest. */
export const sidesOf = (floor: Floor): number[][] =>
  [...layoutOf(floor).spaces]
    .sort((a, b) => a.areaMm2 - b.areaMm2)
    .map((room) =>
      facesOf(layoutOf(floor))
        .flatMap(({ space, lengthMm }) => (space === room ? lengthMm : []))
        .sort((a, b) => a - b),
    );
