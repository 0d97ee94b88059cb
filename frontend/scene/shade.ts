import { itemOutline } from '@planner/plan/geometry';
import type { PlacedItem } from '@planner/plan/model';
import { type Facade, mitredOff, offFacade } from './facades';
import { OUTDOORS } from './finishes';
import type { Panel } from './panels';
import type { Site } from './site';

// A patch of shade carries its strength as its red, and four fades, each from 0 at an edge to 1 at full strength.

const FLOOR_STRIP = { widthMm: 420, strength: [0.2, 0, 0] } as const;
const GROUND_STRIP = { widthMm: 900, strength: [0.3, 0, 0] } as const;
const CEILING_STRIP = { widthMm: 420, strength: [0.13, 0, 0] } as const;
const UNDER_ITEM = { blurMm: 230, spreadMm: 130, strength: [0.42, 0, 0] } as const;
const DOORWAY_FADE_MM = 200;

/** The dusk that gathers where a wall meets the floor and the ceiling. */
export function addWallShade(
  { meshes: { shade }, ceilingHeightMm }: Site,
  facade: Facade,
  footings: readonly Panel[],
): void {
  const { from, to, lengthMm } = facade;
  const isOutdoors = facade.finish === OUTDOORS;
  const { widthMm, strength } = isOutdoors ? GROUND_STRIP : FLOOR_STRIP;
  shade.paint(strength);
  for (const { fromMm, toMm } of footings) {
    const run = 0.5 + (toMm - fromMm) / DOORWAY_FADE_MM;
    const [fadeIn, fadeOut] = [fromMm > 0 ? 0 : 1, toMm < lengthMm ? 0 : 1];
    const nearStart = offFacade(facade, fromMm, 0);
    const nearEnd = offFacade(facade, toMm, 0);
    const farStart = mitredOff(facade, fromMm, widthMm);
    const farEnd = mitredOff(facade, toMm, widthMm);
    shade.quad(
      shade.vertex(nearStart.x, nearStart.y, 0, 1, 1, fadeIn, fadeOut + run),
      shade.vertex(nearEnd.x, nearEnd.y, 0, 1, 1, fadeIn + run, fadeOut),
      shade.vertex(farEnd.x, farEnd.y, 0, 0, 1, fadeIn + run, fadeOut),
      shade.vertex(farStart.x, farStart.y, 0, 0, 1, fadeIn, fadeOut + run),
    );
  }
  if (isOutdoors) return;
  const farStart = mitredOff(facade, 0, CEILING_STRIP.widthMm);
  const farEnd = mitredOff(facade, lengthMm, CEILING_STRIP.widthMm);
  shade.paint(CEILING_STRIP.strength);
  shade.quad(
    shade.vertex(to.x, to.y, ceilingHeightMm, 1, 1, 1, 1),
    shade.vertex(from.x, from.y, ceilingHeightMm, 1, 1, 1, 1),
    shade.vertex(farStart.x, farStart.y, ceilingHeightMm, 0, 1, 1, 1),
    shade.vertex(farEnd.x, farEnd.y, ceilingHeightMm, 0, 1, 1, 1),
  );
}

/** The soft shadow that sets an item on the floor. */
export function addItemShade({ meshes: { shade } }: Site, item: PlacedItem): void {
  const { blurMm, spreadMm, strength } = UNDER_ITEM;
  const widthMm = item.widthMm + 2 * spreadMm;
  const depthMm = item.depthMm + 2 * spreadMm;
  const [backLeft, backRight, frontRight, frontLeft] = itemOutline({ ...item, widthMm, depthMm });
  const [wide, deep] = [widthMm / blurMm, depthMm / blurMm];
  shade.paint(strength);
  shade.quad(
    shade.vertex(frontLeft.x, frontLeft.y, 0, 0, wide, deep, 0),
    shade.vertex(frontRight.x, frontRight.y, 0, wide, 0, deep, 0),
    shade.vertex(backRight.x, backRight.y, 0, wide, 0, 0, deep),
    shade.vertex(backLeft.x, backLeft.y, 0, 0, wide, 0, deep),
  );
}
