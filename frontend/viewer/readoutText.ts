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

export const reachText = (mm: number, units: Units): string => (mm === Infinity ? 'open' : formatLength(mm, units));
