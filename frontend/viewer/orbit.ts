import {
  advance,
  type Box,
  centreOfBox,
  clamp,
  directionAt,
  dot,
  leftOf,
  minus,
  toRadians,
} from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { verticalFovFor, type CameraView, type ScreenSize } from './camera';

/** A camera that circles a point of the plan. */
export interface Orbit extends Point {
  readonly headingDeg: number;
  readonly tiltDeg: number;
  /** The distance, as a share of the one at which the whole plan just fits. */
  readonly zoom: number;
}

/** What is orbited, and on what screen. */
export interface OrbitTarget {
  readonly extent: Box;
  /** From the foot of what is framed to the top floor on show, and to its ceiling. */
  readonly bottomMm: number;
  readonly floorMm: number;
  readonly topMm: number;
  readonly viewport: ScreenSize;
}

/** Steep enough to see over the walls into each room, and turned just enough to show their height. */
const OPENING = { headingDeg: -105, tiltDeg: 60, zoom: 1 };
const TILT_DEG = { min: 12, max: 89 };
const NARROW_FOV_DEG = 30;
const TURN_DEG_PER_PT = 0.35;
const NEAREST_MM = 4_000;
const FURTHEST_ZOOM = 2.5;
/** What the plan keeps clear of, for the controls. */
const MARGIN_PT = { side: 14, end: 60 };

export const openingOrbit = (extent: Box): Orbit => ({ ...centreOfBox(extent), ...OPENING });

const fovDeg = (viewport: ScreenSize): number => Math.max(NARROW_FOV_DEG, verticalFovFor(NARROW_FOV_DEG, viewport));
const focalPt = (viewport: ScreenSize): number => viewport.heightPt / 2 / Math.tan(toRadians(fovDeg(viewport) / 2));

/** The distance from which the opening view shows every corner of the plan, at floor and at ceiling. */
function fittingMm({ extent, bottomMm, topMm, viewport }: OrbitTarget): number {
  const forwards = directionAt(OPENING.headingDeg);
  const tilt = directionAt(OPENING.tiltDeg);
  const acrossSlope = Math.max(1, viewport.widthPt / 2 - MARGIN_PT.side) / focalPt(viewport);
  const upSlope = Math.max(1, viewport.heightPt / 2 - MARGIN_PT.end) / focalPt(viewport);
  const distancesMm = [extent.minX, extent.maxX].flatMap((x) =>
    [extent.minY, extent.maxY].flatMap((y) =>
      [(bottomMm - topMm) / 2, (topMm - bottomMm) / 2].map((upMm) => {
        const offset = minus({ x, y }, centreOfBox(extent));
        const aheadMm = dot(offset, forwards);
        const sidewaysMm = Math.abs(dot(offset, leftOf(forwards)));
        const risenMm = Math.abs(aheadMm * tilt.y + upMm * tilt.x);
        return Math.max(sidewaysMm / acrossSlope, risenMm / upSlope) - (aheadMm * tilt.x - upMm * tilt.y);
      }),
    ),
  );
  return Math.max(NEAREST_MM, ...distancesMm);
}

export function orbitView(orbit: Orbit, subject: OrbitTarget): CameraView {
  const distanceMm = fittingMm(subject) * orbit.zoom;
  const tilt = directionAt(orbit.tiltDeg);
  // Zooming in moves the pivot up from the middle of the house to the floor on show.
  const footMm = subject.floorMm + (subject.bottomMm - subject.floorMm) * Math.min(1, orbit.zoom);
  return {
    ...advance(orbit, directionAt(orbit.headingDeg), -distanceMm * tilt.x),
    heightMm: (footMm + subject.topMm) / 2 + distanceMm * tilt.y,
    headingDeg: orbit.headingDeg,
    pitchDeg: -orbit.tiltDeg,
    verticalFovDeg: fovDeg(subject.viewport),
  };
}

export const turnedOrbit = (orbit: Orbit, dragPt: Point): Orbit => ({
  ...orbit,
  headingDeg: orbit.headingDeg + dragPt.x * TURN_DEG_PER_PT,
  tiltDeg: clamp(orbit.tiltDeg + dragPt.y * TURN_DEG_PER_PT, TILT_DEG.min, TILT_DEG.max),
});

/** Zooms by a factor and slides the plan along with the fingers, but never out of sight. */
export function pinchedOrbit(orbit: Orbit, subject: OrbitTarget, factor: number, slidePt: Point): Orbit {
  const { extent, viewport } = subject;
  const wholeMm = fittingMm(subject);
  const mmPerPt = (wholeMm * orbit.zoom) / focalPt(viewport);
  const forwards = directionAt(orbit.headingDeg);
  const aheadMm = (slidePt.y * mmPerPt) / Math.sin(toRadians(orbit.tiltDeg));
  const { x, y } = advance(advance(orbit, leftOf(forwards), slidePt.x * mmPerPt), forwards, aheadMm);
  return {
    ...orbit,
    x: clamp(x, extent.minX, extent.maxX),
    y: clamp(y, extent.minY, extent.maxY),
    zoom: clamp(orbit.zoom / factor, NEAREST_MM / wholeMm, FURTHEST_ZOOM),
  };
}
