import { deriveLayout } from '@planner/plan/layout';
import { type Floor, isRefusal, type Units } from '@planner/plan/model';
import { resizeWall } from '@planner/plan/reshape';
import { formatLength, largeUnit, parseLength } from '@planner/plan/units';

export function length({ text, units }: { text: string; units: Units }): object {
  const mm = parseLength(text, largeUnit(units));
  return isRefusal(mm) ? mm : { mm, shown: formatLength(mm, units) };
}

export function rooms({ floor }: { floor: Floor }): object {
  return { areasMm2: deriveLayout(floor).spaces.map(({ areaMm2 }) => Math.round(areaMm2)) };
}

export function resize({ floor, wallId, lengthMm }: { floor: Floor; wallId: string; lengthMm: number }): object {
  const resized = resizeWall(floor, wallId, lengthMm, 'end');
  return isRefusal(resized) ? resized : rooms({ floor: resized });
}
