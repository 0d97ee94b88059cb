import { itemRectangles, type Part } from '@planner/plan/catalogue';
import {
  boxAround,
  type BoxSearch,
  distance,
  dot,
  headingDeg,
  itemOutline,
  leftOf,
  midpoint,
  minus,
  type Ring,
} from '@planner/plan/geometry';
import type { PlacedItem, Point } from '@planner/plan/model';
import type { MeshBuilder } from './MeshBuilder';
import { panelsAround } from './panels';
import { offWallFace, type WallSurface } from './wallFaces';

const UNDER_ITEM = { blurMm: 230, spreadMm: 130, strength: [0.42, 0, 0] } as const;
const BEHIND_ITEM = { withinMm: 220, offWallMm: 3, blurMm: 300, spreadMm: 170, strength: [0.24, 0, 0] } as const;

/** The soft shadow that sets an item on the floor. */
export function addShadeUnder(shade: MeshBuilder, item: PlacedItem): void {
  for (const rectangle of itemRectangles(item)) addShadeOver(shade, rectangle);
}

function addShadeOver(shade: MeshBuilder, [first, second, third]: Ring): void {
  const { blurMm, spreadMm, strength } = UNDER_ITEM;
  const widthMm = distance(first, second) + 2 * spreadMm;
  const depthMm = distance(second, third) + 2 * spreadMm;
  const rotationDeg = headingDeg(minus(second, first));
  const [backLeft, backRight, frontRight, frontLeft] = itemOutline({
    ...midpoint(first, third),
    rotationDeg,
    widthMm,
    depthMm,
  });
  const [wide, deep] = [widthMm / blurMm, depthMm / blurMm];
  shade.paint(strength);
  shade.quad(
    shade.vertex(frontLeft.x, frontLeft.y, 0, 0, wide, deep, 0),
    shade.vertex(frontRight.x, frontRight.y, 0, wide, 0, deep, 0),
    shade.vertex(backRight.x, backRight.y, 0, wide, 0, 0, deep),
    shade.vertex(backLeft.x, backLeft.y, 0, 0, wide, 0, deep),
  );
}

/** A face, and the least height of its wall. */
export interface Backdrop {
  readonly face: WallSurface;
  readonly topMm: number;
}

/** The shadow round an item on a wall that it stands against. */
export function addShadeBehind(
  shade: MeshBuilder,
  item: PlacedItem,
  parts: readonly Part[],
  liftMm: number,
  backdropsNear: BoxSearch<Backdrop>,
): void {
  const { withinMm, offWallMm, blurMm, spreadMm, strength } = BEHIND_ITEM;
  const outline = itemOutline(item);
  for (const { face, topMm: wallMm } of backdropsNear(boxAround(outline, withinMm))) {
    const offMm = (point: Point): number => dot(minus(point, face.from), leftOf(face.along));
    const touching = outline.filter((corner) => offMm(corner) < withinMm);
    if (touching.length !== 2 || offMm(item) < 0) continue;
    const [startMm, endMm] = touching.map((corner) => dot(minus(corner, face.from), face.along)).sort((a, b) => a - b);
    const isSideOn = touching.includes(outline[0]) !== touching.includes(outline[1]);
    const topMm = Math.min(liftMm + solidHeightMm(parts, item, isSideOn), wallMm - spreadMm);
    if (topMm <= liftMm) continue;
    const vertexAt = (alongMm: number, heightMm: number): number => {
      const { x, y } = offWallFace(face, alongMm, offWallMm);
      const fade = (insideMm: number): number => (insideMm + spreadMm) / blurMm;
      return shade.vertex(
        x,
        y,
        heightMm,
        fade(alongMm - startMm),
        fade(endMm - alongMm),
        fade(topMm - heightMm),
        liftMm > 0 ? fade(heightMm - liftMm) : 1,
      );
    };
    const whole = {
      fromMm: Math.max(0, startMm - spreadMm),
      toMm: Math.min(face.lengthMm, endMm + spreadMm),
      bottomMm: Math.max(0, liftMm - spreadMm),
      topMm: topMm + spreadMm,
    };
    shade.paint(strength);
    for (const { fromMm, toMm, bottomMm, topMm: highMm } of panelsAround(whole, face.holes)) {
      shade.quad(
        vertexAt(toMm, bottomMm),
        vertexAt(fromMm, bottomMm),
        vertexAt(fromMm, highMm),
        vertexAt(toMm, highMm),
      );
    }
  }
}

/** How high an item fills its width, or its depth: all of a wardrobe, a bed's headboard, and none of a lamp or a table. */
function solidHeightMm(parts: readonly Part[], item: PlacedItem, isSideOn: boolean): number {
  const broad = parts.filter(
    ({ minX, maxX, minY, maxY, bottomMm, topMm }) =>
      (isSideOn ? (maxY - minY) / item.depthMm : (maxX - minX) / item.widthMm) > 0.8 &&
      topMm - bottomMm > item.heightMm * 0.2,
  );
  return broad.length > 0 ? Math.max(...broad.map(({ topMm }) => topMm)) : 0;
}
