import type { Part } from '@planner/plan/catalogue';
import { advance, boxAround, type BoxSearch, dot, itemOutline, leftOf, minus } from '@planner/plan/geometry';
import { intersect, reversed, ringsOf } from '@planner/plan/layout';
import type { PlacedItem, Point } from '@planner/plan/model';
import type { WindowLight } from './daylight';
import { type WallFace, mitredOff, offWallFace } from './wallFaces';
import { OUTDOORS } from './finishes';
import { addPatch, bandsOf } from './triangulate';
import { type Panel, panelsAround } from './panels';
import type { SceneContext } from './sceneContext';

// A patch carries its strength as its red, a green of 1 if it is light and not shade, and four fades, each from 0 at an edge to 1 at full strength.

const FLOOR_STRIP = { widthMm: 420, strength: [0.2, 0, 0] } as const;
const GROUND_STRIP = { widthMm: 900, strength: [0.3, 0, 0] } as const;
const CEILING_STRIP = { widthMm: 420, strength: [0.13, 0, 0] } as const;
const UNDER_ITEM = { blurMm: 230, spreadMm: 130, strength: [0.42, 0, 0] } as const;
const BEHIND_ITEM = { withinMm: 220, offWallMm: 3, blurMm: 300, spreadMm: 170, strength: [0.24, 0, 0] } as const;
/** `throw` is how far the light runs in for each millimetre that it falls. */
const WINDOW_LIGHT = { throw: 0.95, slant: 0.3, blurMm: 130, strength: [0.24, 1, 0] } as const;
const DOORWAY_FADE_MM = 200;

/** The occlusion that gathers where a wall meets the floor and the ceiling. */
export function addWallShade(
  { meshes: { shade }, ceilingHeightMm }: SceneContext,
  face: WallFace,
  footings: readonly Panel[],
): void {
  const { from, to, lengthMm } = face;
  const isOutdoors = face.finish === OUTDOORS;
  const { widthMm, strength } = isOutdoors ? GROUND_STRIP : FLOOR_STRIP;
  shade.paint(strength);
  for (const { fromMm, toMm } of footings) {
    if (toMm - fromMm < Math.min(DOORWAY_FADE_MM, lengthMm)) continue;
    const run = 0.5 + (toMm - fromMm) / DOORWAY_FADE_MM;
    const fadeIn = fromMm > 0 ? 0 : 1;
    const fadeOut = toMm < lengthMm ? 0 : 1;
    const nearStart = offWallFace(face, fromMm, 0);
    const nearEnd = offWallFace(face, toMm, 0);
    const farStart = mitredOff(face, fromMm, widthMm);
    const farEnd = mitredOff(face, toMm, widthMm);
    shade.quad(
      shade.patternedVertex(nearStart.x, nearStart.y, 0, 1, 1, fadeIn, fadeOut + run),
      shade.patternedVertex(nearEnd.x, nearEnd.y, 0, 1, 1, fadeIn + run, fadeOut),
      shade.patternedVertex(farEnd.x, farEnd.y, 0, 0, 1, fadeIn + run, fadeOut),
      shade.patternedVertex(farStart.x, farStart.y, 0, 0, 1, fadeIn, fadeOut + run),
    );
  }
  if (isOutdoors) return;
  const farStart = mitredOff(face, 0, CEILING_STRIP.widthMm);
  const farEnd = mitredOff(face, lengthMm, CEILING_STRIP.widthMm);
  shade.paint(CEILING_STRIP.strength);
  shade.quad(
    shade.patternedVertex(to.x, to.y, ceilingHeightMm, 1, 1, 1, 1),
    shade.patternedVertex(from.x, from.y, ceilingHeightMm, 1, 1, 1, 1),
    shade.patternedVertex(farStart.x, farStart.y, ceilingHeightMm, 0, 1, 1, 1),
    shade.patternedVertex(farEnd.x, farEnd.y, ceilingHeightMm, 0, 1, 1, 1),
  );
}

/** The soft shadow that sets an item on the floor. */
export function addItemShade({ meshes: { shade } }: SceneContext, item: PlacedItem): void {
  const { blurMm, spreadMm, strength } = UNDER_ITEM;
  const widthMm = item.widthMm + 2 * spreadMm;
  const depthMm = item.depthMm + 2 * spreadMm;
  const [backLeft, backRight, frontRight, frontLeft] = itemOutline({ ...item, widthMm, depthMm });
  const [wide, deep] = [widthMm / blurMm, depthMm / blurMm];
  shade.paint(strength);
  shade.quad(
    shade.patternedVertex(frontLeft.x, frontLeft.y, 0, 0, wide, deep, 0),
    shade.patternedVertex(frontRight.x, frontRight.y, 0, wide, 0, deep, 0),
    shade.patternedVertex(backRight.x, backRight.y, 0, wide, 0, 0, deep),
    shade.patternedVertex(backLeft.x, backLeft.y, 0, 0, wide, 0, deep),
  );
}

/** The shadow round an item on a wall that it stands against. */
export function addShadeBehind(context: SceneContext, item: PlacedItem, facesNear: BoxSearch<WallFace>): void {
  const { wallShade } = context.meshes;
  const { withinMm, offWallMm, blurMm, spreadMm, strength } = BEHIND_ITEM;
  const outline = itemOutline(item);
  for (const face of facesNear(boxAround(outline, withinMm))) {
    const offMm = (point: Point): number => dot(minus(point, face.from), leftOf(face.along));
    const touching = outline.filter((corner) => offMm(corner) < withinMm);
    if (touching.length !== 2 || offMm(item) < 0) continue;
    const [startMm, endMm] = touching.map((corner) => dot(minus(corner, face.from), face.along)).sort((a, b) => a - b);
    const isSideOn = touching.includes(outline[0]) !== touching.includes(outline[1]);
    const topMm = Math.min(solidHeightMm(context.partsOf(item), item, isSideOn), context.ceilingHeightMm - spreadMm);
    if (topMm === 0) continue;
    const vertexAt = (alongMm: number, heightMm: number): number => {
      const { x, y } = offWallFace(face, alongMm, offWallMm);
      const fade = (insideMm: number): number => (insideMm + spreadMm) / blurMm;
      return wallShade.patternedVertex(
        x,
        y,
        heightMm,
        fade(alongMm - startMm),
        fade(endMm - alongMm),
        fade(topMm - heightMm),
        1,
      );
    };
    const whole = {
      fromMm: Math.max(0, startMm - spreadMm),
      toMm: Math.min(face.lengthMm, endMm + spreadMm),
      bottomMm: 0,
      topMm: topMm + spreadMm,
    };
    wallShade.paint(strength);
    for (const { fromMm, toMm, bottomMm, topMm: highMm } of panelsAround(whole, face.holes)) {
      wallShade.quad(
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

/** The soft pool of light that a window lays on the floor of its room. */
export function addWindowLight(
  { meshes: { shade }, ceilingHeightMm }: SceneContext,
  { at, inwards, opening, space }: WindowLight,
): void {
  const { slant, blurMm, strength } = WINDOW_LIGHT;
  const sideways = leftOf(inwards);
  const nearMm = opening.sillMm * WINDOW_LIGHT.throw;
  const farMm = Math.min(ceilingHeightMm, opening.sillMm + opening.heightMm) * WINDOW_LIGHT.throw;
  const halfMm = opening.widthMm / 2;
  const room = ringsOf(space).map(reversed);
  const pointAt = (sideMm: number, inMm: number): Point =>
    advance(advance(at, inwards, inMm), sideways, sideMm + inMm * slant);
  shade.paint(strength);
  const pool = [pointAt(-halfMm, nearMm), pointAt(halfMm, nearMm), pointAt(halfMm, farMm), pointAt(-halfMm, farMm)];
  addPatch(shade, bandsOf(intersect([pool], room)), 1, (corner) => {
    const inMm = dot(minus(corner, at), inwards);
    const sideMm = dot(minus(corner, at), sideways) - inMm * slant;
    const [left, right, near, far] = [halfMm + sideMm, halfMm - sideMm, inMm - nearMm, (farMm - inMm) / 4].map(
      (mm) => mm / blurMm,
    );
    return shade.patternedVertex(corner.x, corner.y, 0, left, right, near, far);
  });
}
