import { type PerspectiveCamera, Vector3, Vector4 } from 'three';
import { type Box, centreOfBox, distance, toDegrees, toRadians, turnDeg } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import type { Point3 } from '@planner/plan/walking';
import { TERRACE_MM } from '@/scene/floors';
import { toPoint3, toWorld } from '@/scene/coordinates';
import { METRES_PER_MM } from '@/scene/MeshBuilder';

export interface ScreenSize {
  readonly widthPt: number;
  readonly heightPt: number;
}

/** Where the camera is and how it is turned. It has no roll. */
export interface CameraView extends Point3 {
  readonly headingDeg: number;
  readonly pitchDeg: number;
  readonly verticalFovDeg: number;
}

const LANDSCAPE_VERTICAL_FOV_DEG = 65;
const PORTRAIT_ACROSS_FOV_DEG = 55;
/** The near plane's corners then stay inside the walker's circle, so that a wall at the shoulder is never cut open. */
const NEAREST_MM = 100;

/** The vertical field of view that gives this horizontal one. */
export const verticalFovFor = (acrossDeg: number, { widthPt, heightPt }: ScreenSize): number =>
  2 * toDegrees(Math.atan((Math.tan(toRadians(acrossDeg / 2)) * heightPt) / widthPt));

export const walkFovDeg = (viewport: ScreenSize): number =>
  Math.max(LANDSCAPE_VERTICAL_FOV_DEG, verticalFovFor(PORTRAIT_ACROSS_FOV_DEG, viewport));

export function viewBetween(from: CameraView, to: CameraView, share: number): CameraView {
  const mixed = (key: keyof CameraView): number => from[key] + (to[key] - from[key]) * share;
  return {
    x: mixed('x'),
    y: mixed('y'),
    heightMm: mixed('heightMm'),
    headingDeg: from.headingDeg + turnDeg(from.headingDeg, to.headingDeg) * share,
    pitchDeg: mixed('pitchDeg'),
    verticalFovDeg: mixed('verticalFovDeg'),
  };
}

/** Points a camera, with its near and far planes as tight round the plan as they can be: Android has 16 bits of depth. */
export function aimCamera(
  camera: PerspectiveCamera,
  view: CameraView,
  viewport: ScreenSize,
  extent: Box,
  topMm: number,
): void {
  const centre = centreOfBox(extent);
  const reachMm = distance(view, centre) + distance(centre, { x: extent.minX, y: extent.minY }) + 2 * TERRACE_MM;
  camera.position.copy(toWorld(view));
  camera.rotation.set(toRadians(view.pitchDeg), -toRadians(view.headingDeg + 90), 0, 'YXZ');
  camera.fov = view.verticalFovDeg;
  camera.aspect = viewport.widthPt / viewport.heightPt;
  camera.near = Math.max(NEAREST_MM, (view.heightMm - topMm) / 2) * METRES_PER_MM;
  camera.far = (reachMm + view.heightMm + topMm) * METRES_PER_MM;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
}

/** The unit direction in which a point of the screen looks. */
export function sightThrough(camera: PerspectiveCamera, { widthPt, heightPt }: ScreenSize, { x, y }: Point): Point3 {
  const far = new Vector3((2 * x) / widthPt - 1, 1 - (2 * y) / heightPt, 1).unproject(camera);
  return toPoint3(far.sub(camera.position).normalize(), 1);
}

/** Where a point in front of the camera shows. */
export function screenPointOf(camera: PerspectiveCamera, { widthPt, heightPt }: ScreenSize, point: Point3): Point {
  const { x, y } = toWorld(point).project(camera);
  return { x: ((1 + x) * widthPt) / 2, y: ((1 - y) * heightPt) / 2 };
}

/** The part of a line that is in the picture, in points, and whether each end is the line's own. */
export interface LineOnScreen {
  readonly from: Point;
  readonly to: Point;
  readonly showsFrom: boolean;
  readonly showsTo: boolean;
}

export function lineOnScreen(
  camera: PerspectiveCamera,
  viewport: ScreenSize,
  from: Point3,
  to: Point3,
): LineOnScreen | null {
  const [start, end] = [from, to].map((spot) =>
    new Vector4(...toWorld(spot).toArray(), 1)
      .applyMatrix4(camera.matrixWorldInverse)
      .applyMatrix4(camera.projectionMatrix),
  );
  const marginsOf = ({ x, y, z, w }: Vector4): number[] => [w + x, w - x, w + y, w - y, w + z];
  const endMargins = marginsOf(end);
  let [first, last] = [0, 1];
  for (const [side, atStart] of marginsOf(start).entries()) {
    const atEnd = endMargins[side];
    if (atStart < 0 && atEnd < 0) return null;
    if (atStart < 0) first = Math.max(first, atStart / (atStart - atEnd));
    if (atEnd < 0) last = Math.min(last, atStart / (atStart - atEnd));
  }
  const pointAt = (share: number): Point => {
    const { x, y, w } = start.clone().lerp(end, share);
    return { x: ((1 + x / w) * viewport.widthPt) / 2, y: ((1 - y / w) * viewport.heightPt) / 2 };
  };
  return first > last ? null : { from: pointAt(first), to: pointAt(last), showsFrom: first === 0, showsTo: last === 1 };
}
