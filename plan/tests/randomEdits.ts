import fc from 'fast-check';
import { distance } from '../src/geometry';
import { facesOf, layoutOf, roomOf } from '../src/layout';
import { moveWall, type Reading, setOutsideThickness, type Solution } from '../src/measuring';
import { holds, locate } from '../src/measuring/located';
import { type Floor, isRefusal, type Measurement, type Outcome } from '../src/model';
import { problemWith, typing } from './measuring';
import { anyThickness } from './randomHomes';

export const anyEdit = fc.record({
  kind: fc.constantFrom(
    'length',
    'length',
    'length',
    'length',
    'length',
    'thickness',
    'outside',
    'diagonal',
    'door',
    'drag',
  ),
  pick: fc.nat(),
  byMm: fc.oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -600, max: 600 })),
  thicknessMm: anyThickness,
  isFirst: fc.boolean(),
});

export type RandomEdit = typeof anyEdit extends fc.Arbitrary<infer Edit> ? Edit : never;

/** The floor after an edit, and the measurements that the edit said it had let go. */
interface Edited {
  readonly floor: Floor;
  readonly named: readonly Measurement[];
}

const edited = (solution: Outcome<Solution>): Outcome<Edited> =>
  isRefusal(solution)
    ? solution
    : { floor: solution.floor, named: solution.gaveWay.map(({ measurement }) => measurement) };

export function applyEdit(floor: Floor, { kind, pick, byMm, thicknessMm, isFirst }: RandomEdit): Outcome<Edited> {
  const faces = facesOf(layoutOf(floor)).filter(({ space, lengthMm }) => space && lengthMm > 300);
  const face = faces[pick % faces.length];
  const { wallId, side } = face.walls[0];
  if (kind === 'outside') return edited(setOutsideThickness(floor, thicknessMm, 'metric'));
  if (kind === 'drag') {
    const frame = moveWall(floor, wallId, byMm, 'metric');
    const after = isRefusal(frame) ? frame : frame.finish();
    return isRefusal(frame) || isRefusal(after) ? (after as Outcome<Edited>) : { floor: after, named: frame.released };
  }
  const door = floor.openings.at(pick % floor.openings.length);
  const far = faces.find((other) => other.space === face.space && distance(other.from, face.to) < 1)?.to ?? face.to;
  const readings: Record<typeof kind, Reading> = {
    length: { kind: 'length', face, mm: face.lengthMm + byMm, moving: isFirst ? 'from' : 'to' },
    thickness: { kind: 'thickness', wallId, mm: thicknessMm, keep: isFirst ? 'left' : 'right' },
    diagonal: { kind: 'diagonal', from: face.from, to: far, mm: Math.round(distance(face.from, far) + byMm / 10) },
    door: { kind: 'opening', openingId: door?.id ?? '', side, end: isFirst ? 'start' : 'end', mm: Math.abs(byMm) },
  };
  return edited(typing(floor, readings[kind]));
}

/** What an edit has spoilt without saying so. It may replace the one measurement of the thing that was typed. */
export function spoiltBy(before: Floor, { floor, named }: Edited, { kind }: RandomEdit): string[] {
  const layout = layoutOf(floor);
  const namesOf = (each: Floor): string =>
    layoutOf(each)
      .spaces.map((space) => roomOf(layoutOf(each), space)?.name ?? '')
      .sort()
      .join();
  const accounted = new Set([...(floor.measurements ?? []), ...named].map(({ id }) => id));
  const gone = (before.measurements ?? []).filter(({ id, kind: of }) => !accounted.has(id) && of !== 'thickness');
  const broken = (floor.measurements ?? []).filter((measurement) => {
    const located = locate(layout, measurement);
    return !located || !holds(layout, located);
  });
  return [
    problemWith(floor),
    namesOf(floor) !== namesOf(before) && 'lost a room or a name',
    floor.openings.length !== before.openings.length && 'lost an opening',
    gone.length > (['length', 'diagonal', 'door'].includes(kind) ? 1 : 0) && `dropped a ${gone[0].kind} unannounced`,
    ...broken.map((measurement) => `a ${measurement.kind} no longer holds`),
  ].filter((problem) => typeof problem === 'string');
}
