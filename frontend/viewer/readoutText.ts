import { type Layout, roomOf, type Space } from '@planner/plan/layout';
import type { Units } from '@planner/plan/model';
import { formatArea, formatLength } from '@planner/plan/units';

export function placeText(layout: Layout, space: Space | undefined, units: Units): string {
  if (space) return `${roomOf(layout, space)?.name ?? 'Room'} · ${formatArea(space.areaMm2, units)}`;
  return layout.spaces.length > 0 ? 'Outside' : 'No closed room yet';
}

export function summaryText({ spaces }: Layout, units: Units): string {
  if (spaces.length === 0) return 'No closed room yet';
  const areaMm2 = spaces.reduce((sum, space) => sum + space.areaMm2, 0);
  return `${spaces.length} ${spaces.length === 1 ? 'room' : 'rooms'} · ${formatArea(areaMm2, units)}`;
}

const LIVE_PRECISION_MM = 10;

/** A distance that changes with every step. Feet and inches are coarse enough as they are. */
export function reachText(mm: number, units: Units): string {
  if (mm === Infinity) return 'open';
  return formatLength(units === 'metric' ? Math.round(mm / LIVE_PRECISION_MM) * LIVE_PRECISION_MM : mm, units);
}
