import { deriveLayout } from '@planner/plan/layout';
import { type Floor, isRefusal, type Units } from '@planner/plan/model';
import { formatLength, largeUnit, parseLength } from '@planner/plan/units';

export function length({ text, units }: { text: string; units: Units }): object {
  const mm = parseLength(text, largeUnit(units));
  return isRefusal(mm) ? mm : { mm, shown: formatLength(mm, units) };
}

export function rooms({ floor }: { floor: Floor }): object {
  return { areasMm2: deriveLayout(floor).spaces.map(({ areaMm2 }) => Math.round(areaMm2)) };
}
