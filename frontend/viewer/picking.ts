import type { PerspectiveCamera } from 'three';
import type { Point } from '@planner/plan/model';
import type { Storey } from '@planner/plan/storeys';
import * as walking from '@planner/plan/walking';
import { type Layer, SHELL } from '@/scene/layers';
import { type ScreenSize, sightThrough } from './camera';
import { storeyAtHeight, type World } from './world';

/** What a finger on the screen is resolved against. */
export interface Viewpoint {
  readonly world: World;
  readonly camera: PerspectiveCamera;
  readonly viewport: ScreenSize;
  readonly eye: walking.Point3;
}

/** The surface that shows at a point of the screen. */
export interface Picked extends walking.Hit {
  readonly point: walking.Point3;
  readonly storey: Storey;
}

const FINGERTIP_PT = 18;
/** The tape passes through trim and door leaves, to the plaster. */
const MEASURED: readonly Layer[] = [...SHELL, 'furniture', 'glass'];

export function pick(
  { world, camera, viewport, eye }: Viewpoint,
  screenPt: Point,
  layers = MEASURED,
): Picked | undefined {
  const towards = sightThrough(camera, viewport, screenPt);
  const hit = world.home.look(layers, eye, towards);
  if (!hit) return undefined;
  const point = walking.pointAlongRay(eye, towards, hit.distanceMm);
  return { ...hit, point, storey: storeyAtHeight(world, point.heightMm) };
}

export function tapeAfterTapAt(
  viewpoint: Viewpoint,
  screenPt: Point,
  ends: readonly walking.TapeEnd[],
): readonly walking.TapeEnd[] {
  const { world, camera, viewport, eye } = viewpoint;
  const storey = pick(viewpoint, screenPt)?.storey ?? storeyAtHeight(world, eye.heightMm);
  const towards = sightThrough(camera, viewport, screenPt);
  const beside = sightThrough(camera, viewport, { x: screenPt.x + FINGERTIP_PT, y: screenPt.y });
  const aim: walking.Aim = {
    eye,
    towards,
    slackRad: walking.spanMm(towards, beside),
    look: (direction) => world.home.look(MEASURED, eye, direction),
  };
  return walking.tapeAfterTap(aim, storey, ends);
}
