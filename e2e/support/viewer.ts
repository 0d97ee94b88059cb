import { clamp, directionAt, directionTo, distance, headingDeg, times, turnDeg } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import { WALK_SPEED_MM_PER_S } from '@planner/plan/walking';
import { expect, type Page } from '@playwright/test';
import type { Fingers } from './fingers';
import './graphics';

/** The real camera as it last drew, in plan millimetres. The heading is clockwise from +x. */
export interface Camera extends Point {
  heightMm: number;
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
  verticalFovDeg: number;
}

const FULL_STICK_PT = 52;
const ARRIVED_MM = 150;
const LOOK_DEG_PER_PT = 0.28;

export function thumbSpots(page: Page) {
  const { width, height } = page.viewportSize()!;
  return { left: { x: width * 0.25, y: height * 0.7 }, right: { x: width * 0.72, y: height * 0.55 } };
}

export async function cameraOf(page: Page): Promise<Camera> {
  await page.waitForFunction(() => graphics.camera !== undefined);
  return page.evaluate(() => {
    const { matrixWorld, fov } = graphics.camera!;
    const m = matrixWorld.elements;
    const degrees = 180 / Math.PI;
    return {
      x: m[12] * 1000,
      y: m[14] * 1000,
      heightMm: m[13] * 1000,
      headingDeg: Math.atan2(-m[10], -m[8]) * degrees,
      pitchDeg: Math.asin(-m[9]) * degrees,
      rollDeg: Math.asin(m[1]) * degrees,
      verticalFovDeg: fov,
    };
  });
}

/** Lets the browser show some frames, and gives the number of them that the app drew. */
export function drawnDuring(page: Page, frames: number): Promise<number> {
  return page.evaluate(async (count) => {
    await new Promise(requestAnimationFrame);
    const before = graphics.renders;
    for (let frame = 0; frame < count; frame++) await new Promise(requestAnimationFrame);
    return graphics.renders - before;
  }, frames);
}

/** Waits until the app has stopped drawing. */
export async function cameraAtRest(page: Page): Promise<Camera> {
  await cameraOf(page);
  await expect.poll(() => drawnDuring(page, 3), { intervals: [0], timeout: 60_000 }).toBe(0);
  return cameraOf(page);
}

/** From the Editor to the 3D view, drawn. */
export async function open3D(page: Page): Promise<Camera> {
  await page.evaluate(() => delete graphics.camera);
  await page.getByRole('button', { name: /^3D/ }).tap();
  return cameraAtRest(page);
}

/** From the Editor to standing in Walk. */
export async function enterWalk(page: Page): Promise<Camera> {
  await open3D(page);
  await page.getByRole('radio', { name: 'Walk' }).tap();
  await expect(page.getByRole('radio', { name: 'Walk' })).toBeChecked();
  return cameraAtRest(page);
}

export const backToEditor = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).last().tap();

/** Drags with the right thumb until the camera faces a point of the plan. */
export async function faceTowards(page: Page, fingers: Fingers, target: Point): Promise<Camera> {
  const { right } = thumbSpots(page);
  const { width } = page.viewportSize()!;
  for (let drags = 0; drags < 12; drags++) {
    const camera = await cameraAtRest(page);
    const offDeg = turnDeg(camera.headingDeg, headingDeg(directionTo(camera, target)));
    if (Math.abs(offDeg) < 0.3) return camera;
    const dragPt = clamp(offDeg / LOOK_DEG_PER_PT, -width * 0.8, width * 0.45);
    const from = { x: dragPt > 0 ? width * 0.52 : width * 0.95, y: right.y };
    await fingers.down(from, 1);
    // Out and back first, so that a small correction is not taken for a tap.
    await fingers.move({ x: from.x - 20, y: from.y }, 1, 1);
    await fingers.move({ x: from.x + dragPt, y: from.y }, 1, 1);
    await fingers.up(1);
  }
  throw new Error(`The camera would not face ${JSON.stringify(target)}.`);
}

/** Faces a point of the plan and walks to it with the joystick. It ends within 150 mm, or where something stops it. */
export async function walkTowards(page: Page, fingers: Fingers, target: Point): Promise<Camera> {
  await faceTowards(page, fingers, target);
  return steerTowards(page, fingers, target);
}

/** As `walkTowards`, with the joystick alone and so without turning. */
export async function steerTowards(page: Page, fingers: Fingers, target: Point): Promise<Camera> {
  let camera = await cameraOf(page);
  const { left } = thumbSpots(page);
  let turnaroundS = 0.5;
  let stalls = 0;
  while (stalls < 3 && distance(camera, target) > ARRIVED_MM) {
    await fingers.down(left);
    while (stalls < 3 && distance(camera, target) > ARRIVED_MM) {
      // On a slow machine the walker goes on a long way between two looks at it, so it is slowed to match.
      const speed = clamp(distance(camera, target) / (3 * turnaroundS * WALK_SPEED_MM_PER_S), 0.17, 1);
      const off = times(
        directionAt(headingDeg(directionTo(camera, target)) - camera.headingDeg),
        speed * FULL_STICK_PT,
      );
      const [before, startMs] = [camera, Date.now()];
      await fingers.move({ x: left.x + off.y, y: left.y - off.x }, 0, 1);
      await drawnDuring(page, 1);
      camera = await cameraOf(page);
      turnaroundS = Math.max(0.8 * turnaroundS, (Date.now() - startMs) / 1000);
      stalls = distance(before, camera) < 0.5 ? stalls + 1 : 0;
    }
    await fingers.up();
    camera = await cameraAtRest(page);
  }
  return camera;
}

/** Where a point of the plan, at some height, shows on the screen. */
export function screenSpotOf(page: Page, { x, y }: Point, heightMm: number): Promise<Point> {
  return page.evaluate(
    ([east, up, south]) => {
      const camera = graphics.camera!;
      const seen = camera.position.clone().set(east, up, south).divideScalar(1000).project(camera);
      return { x: ((1 + seen.x) * innerWidth) / 2, y: ((1 - seen.y) * innerHeight) / 2 };
    },
    [x, heightMm, y],
  );
}

/** In Walk, turns to each of two plan points that are in sight, taps it with the tape, and gives the length shown. */
export async function tapeBetween(page: Page, fingers: Fingers, from: Point, to: Point, heightMm = 1400) {
  const tape = page.getByRole('switch', { name: 'Tape measure' });
  if (await tape.isChecked()) await tape.tap();
  await tape.tap();
  for (const [end, prompt] of [
    [from, 'Tap the other end'],
    [to, 'Tap to measure again'],
  ] as const) {
    await faceTowards(page, fingers, end);
    await fingers.tap(await screenSpotOf(page, end, heightMm));
    await expect(page.getByText(prompt)).toBeVisible();
  }
  return page.getByTestId('tape-length').innerText();
}
