import { advance, dot, leftOf, minus, type Stretch } from '@planner/plan/geometry';
import { intersect, reversed, ringsOf, subtract } from '@planner/plan/layout';
import type { Point } from '@planner/plan/model';
import type { WindowLight } from './daylight';
import { isLevel } from './facets';
import { OUTDOORS } from './finishes';
import type { MeshBuilder } from './MeshBuilder';
import type { Panel } from './panels';
import type { SceneContext } from './sceneContext';
import { addPatch, bandsOf } from './triangulate';
import { footingsOf } from './trim';
import { FAR_MM, gapsBeside, mitredOff, offWallFace, topsBehind, type WallSurface } from './wallFaces';

// The shade shader reads a colour's red as the strength, and a green of 1 as light in place of shade. A vertex's four
// numbers are fades, each from 0 at an edge to 1 at full strength.

const FLOOR_STRIP = { widthMm: 420, strength: [0.2, 0, 0] } as const;
const GROUND_STRIP = { widthMm: 900, strength: [0.3, 0, 0] } as const;
const CEILING_STRIP = { widthMm: 420, strength: [0.13, 0, 0] } as const;
/** `throw` is how far the light runs in for each millimetre that it falls. */
const WINDOW_LIGHT = { throw: 0.95, slant: 0.3, blurMm: 130, strength: [0.24, 1, 0] } as const;
const DOORWAY_FADE_MM = 200;

/** A strip that fades away from a face, and towards any end that stops short of the face's own. */
function addStrip(
  mesh: MeshBuilder,
  face: WallSurface,
  { fromMm, toMm }: Stretch,
  widthMm: number,
  heightMm: number,
): void {
  if (toMm - fromMm < Math.min(DOORWAY_FADE_MM, face.lengthMm)) return;
  const run = 0.5 + (toMm - fromMm) / DOORWAY_FADE_MM;
  const fadeIn = fromMm > 0 ? 0 : 1;
  const fadeOut = toMm < face.lengthMm ? 0 : 1;
  const nearStart = fadeIn ? face.from : offWallFace(face, fromMm, 0);
  const nearEnd = fadeOut ? face.to : offWallFace(face, toMm, 0);
  const farStart = mitredOff(face, fromMm, widthMm);
  const farEnd = mitredOff(face, toMm, widthMm);
  const a = mesh.vertex(nearStart.x, nearStart.y, heightMm, 1, 1, fadeIn, fadeOut + run);
  const b = mesh.vertex(nearEnd.x, nearEnd.y, heightMm, 1, 1, fadeIn + run, fadeOut);
  const c = mesh.vertex(farEnd.x, farEnd.y, heightMm, 0, 1, fadeIn + run, fadeOut);
  const d = mesh.vertex(farStart.x, farStart.y, heightMm, 0, 1, fadeIn, fadeOut + run);
  if (heightMm === 0) mesh.quad(a, b, c, d);
  else mesh.quad(b, a, d, c);
}

/** The soft shade where a wall meets the floor, and a level ceiling. */
export function addWallShade(context: SceneContext, face: WallSurface, footings: readonly Panel[]): void {
  const { meshes, holesInFloor, holesInCeiling } = context;
  const { shade } = meshes;
  const isOutdoors = face.finish === OUTDOORS;
  if (isOutdoors && face.floorMm !== 0) return;
  const { widthMm, strength } = isOutdoors ? GROUND_STRIP : FLOOR_STRIP;
  const overWells = gapsBeside(face, holesInFloor, widthMm);
  shade.paint(strength);
  for (const stretch of overWells.length > 0 ? footingsOf(face, [...face.holes, ...overWells]) : footings) {
    addStrip(shade, face, stretch, widthMm, 0);
  }
  if (isOutdoors) return;
  const gaps = gapsBeside(face, holesInCeiling, CEILING_STRIP.widthMm);
  for (const { plane, fromMm, toMm } of topsBehind(context, face) ?? []) {
    if (!isLevel(plane) || plane.heightMm < face.ceilingMm)
      gaps.push({ fromMm, toMm, bottomMm: -FAR_MM, topMm: FAR_MM });
  }
  shade.paint(CEILING_STRIP.strength);
  for (const stretch of footingsOf(face, gaps)) addStrip(shade, face, stretch, CEILING_STRIP.widthMm, face.ceilingMm);
}

/** The soft pool of light that a window lays on the floor of its room. */
export function addWindowLight(
  { meshes: { shade }, storey, holesInFloor }: SceneContext,
  { at, inwards, opening, space }: WindowLight,
): void {
  const { slant, blurMm, strength } = WINDOW_LIGHT;
  const sideways = leftOf(inwards);
  const nearMm = opening.sillMm * WINDOW_LIGHT.throw;
  const farMm = Math.min(storey.ceilingMm, opening.sillMm + opening.heightMm) * WINDOW_LIGHT.throw;
  const halfMm = opening.widthMm / 2;
  const room = ringsOf(space).map(reversed);
  const pointAt = (sideMm: number, inMm: number): Point =>
    advance(advance(at, inwards, inMm), sideways, sideMm + inMm * slant);
  shade.paint(strength);
  const pool = [pointAt(-halfMm, nearMm), pointAt(halfMm, nearMm), pointAt(halfMm, farMm), pointAt(-halfMm, farMm)];
  const lit = intersect([pool], room);
  addPatch(shade, bandsOf(holesInFloor.length > 0 ? subtract(lit, holesInFloor) : lit), 1, (corner) => {
    const inMm = dot(minus(corner, at), inwards);
    const sideMm = dot(minus(corner, at), sideways) - inMm * slant;
    const [left, right, near, far] = [halfMm + sideMm, halfMm - sideMm, inMm - nearMm, (farMm - inMm) / 4].map(
      (mm) => mm / blurMm,
    );
    return shade.vertex(corner.x, corner.y, 0, left, right, near, far);
  });
}
