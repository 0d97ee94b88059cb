import { distanceToRing, distanceToSegment, gapBetween, openingOutline } from '../geometry';
import { cutsOf } from '../layout';
import { OPENING_NAMES, type Units } from '../model';
import { ceilingHeightAt } from '../storeys';
import { formatLength, formatSmallLength } from '../units';
import type { HomeObstacles } from './homeObstacles';
import { canClimb } from './obstacles';
import type { Position } from './position';
import { barriersOf, footingOf } from './step';
import { HEADROOM_MM } from './walkers';

const TOUCH_MM = 10;
/** Two edges that come nearer than this share of the walker's width make a corner, and not a gap. */
const LEAST_GAP_SHARE = 0.4;

/** Why a walker that is held back cannot go on, where that is worth saying. A plain wall is not. */
export function stoppedBy(home: HomeObstacles, at: Position, units: Units): string | undefined {
  const { walker } = home;
  const { layout, storey } = home.onFloor(at.floorId);
  const reachMm = walker.widthMm / 2 + TOUCH_MM;
  const shown = (mm: number): string => formatSmallLength(Math.round(mm), units);
  const needs = `needs ${shown(walker.widthMm).replace(' mm', '')}`;

  for (const { frame, opening } of at.tread ? [] : cutsOf(layout)) {
    if (opening.type === 'window' || distanceToRing(at, openingOutline(frame, opening)) > reachMm) continue;
    if (opening.sillMm > walker.highestSillMm) {
      return `Step ${shown(opening.sillMm)}; manages ${shown(walker.highestSillMm).replace(' mm', '')}`;
    }
    if (opening.widthMm < walker.widthMm) return `${OPENING_NAMES[opening.type]} ${shown(opening.widthMm)}; ${needs}`;
  }

  const isAtFoot = storey.staircases.some(({ entry }) => distanceToSegment(at, entry) <= reachMm);
  const isAtTop = storey.wells.some(({ staircase }) => distanceToSegment(at, staircase.exit) <= reachMm);
  if (walker.kind === 'wheelchair' && (isAtFoot || isAtTop)) return 'Stairs';
  if (isAtFoot && !canClimb(walker, storey)) return 'No floor above';
  const headroomMm = storey.elevationMm + ceilingHeightAt(storey, at) - at.footMm;
  const isUnderWell = at.tread?.floorId === at.floorId;
  if (!isUnderWell && headroomMm <= HEADROOM_MM + 3 * TOUCH_MM)
    return `Headroom under ${formatLength(HEADROOM_MM, units)}`;

  const touched = barriersOf(footingOf(home, at))
    .edgesNear(at)
    .filter((edge) => distanceToSegment(at, edge) <= reachMm);
  const gapMm = Math.max(0, ...touched.flatMap((a) => touched.map((b) => gapBetween(a, b).lengthMm)));
  const isGap = gapMm >= LEAST_GAP_SHARE * walker.widthMm && gapMm < walker.widthMm;
  return isGap ? `Gap ${shown(gapMm)}; ${needs}` : undefined;
}
