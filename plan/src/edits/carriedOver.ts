import { layoutOf } from '../layout';
import { carryMeasurements, type GaveWay, type Solution } from '../measuring';
import type { Floor, Units } from '../model';
import { formatSmallLength } from '../units';

/** A floor with new walls, and the old floor's measurements on it. It names any typed thickness that had to change. */
export function carriedOver(before: Floor, after: Floor, units: Units): Solution {
  const floor = carryMeasurements(before, after);
  const keptIds = new Set(floor.measurements?.map(({ id }) => id));
  const gaveWay = (before.measurements ?? []).flatMap((measurement): GaveWay[] => {
    if (measurement.kind !== 'thickness' || keptIds.has(measurement.id)) return [];
    const now = layoutOf(floor).frames.get(measurement.wallId)?.wall.thicknessMm;
    if (now === undefined || now === measurement.mm) return [];
    const [from, to] = [measurement.mm, now].map((mm) => formatSmallLength(mm, units));
    const message = `The wall that the new room shares was ${from} thick, and is now ${to}, so that both rooms keep their size.`;
    return [{ measurement, was: measurement.mm, now, message }];
  });
  return { floor, gaveWay, outOfSquare: [], faceAfter: (face) => face };
}
