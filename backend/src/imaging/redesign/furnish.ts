import type { CatalogItem } from '@planner/plan/catalogue';
import { type Box, boxAround, clamp, toRadians } from '@planner/plan/geometry';
import { blankLike, type GrayImage } from '../grayImage';
import type { Pixels } from '../types';
import { blurred, resized } from '../openCv';
import type { RgbColour } from './colours';
import { fillConvex, type Projected } from './raster';
import { type ItemFacet, staged, type StageVertex } from './stage';

/** Room photos are mostly taken level and standing, with a wide lens, which puts the horizon about here. */
const HORIZON_SHARE = 0.42;
const FOCAL_SHARE = 0.8;
/** Towards a light that is high, behind the camera and to its left. */
const LIGHT = { x: -0.42, y: 0.46, z: 0.78 };
/** Samples a pixel each way, for smooth edges. */
const FINE = 2;
const SHADOW_SHRINK = 4;

type PhotoCamera = (vertex: StageVertex) => Projected;

/** Sees the facets from where the photo's camera would, if they stood in this area and just filled it. */
function cameraFor(
  facets: readonly ItemFacet[],
  area: Box,
  { width, height }: Pixels,
  isHanging: boolean,
): PhotoCamera {
  const vertices = facets.flatMap(({ corners }) => corners);
  const focalPx = FOCAL_SHARE * Math.max(width, height);
  const middleX = (area.minX + area.maxX) / 2;
  const drop = (area.maxY - HORIZON_SHARE * height) / focalPx;
  const slope = { x: (middleX - width / 2) / focalPx, y: isHanging ? drop : Math.max(drop, Math.tan(toRadians(12))) };
  const front = boxAround(vertices.map(({ x, z }) => ({ x, y: z })));
  const pxPerMm = Math.min(
    (area.maxX - area.minX) / (front.maxX - front.minX),
    (area.maxY - area.minY) / (front.maxY - front.minY),
  );
  const { minY, maxY } = boxAround(vertices);
  const distanceMm = Math.max(focalPx / pxPerMm, 2 * (maxY - minY));
  const seen = ({ x, y, z }: StageVertex): Projected => {
    const nearness = 1 / (distanceMm + maxY - y);
    return {
      x: (x + slope.x * distanceMm) * nearness,
      y: (slope.y * distanceMm - z + front.minY) * nearness,
      nearness,
    };
  };
  const box = boxAround(vertices.map(seen));
  const scale = Math.min(
    (area.maxX - area.minX) / (box.maxX - box.minX),
    (area.maxY - area.minY) / (box.maxY - box.minY),
  );
  return (vertex) => {
    const { x, y, nearness } = seen(vertex);
    const down = isHanging ? area.minY + (y - box.minY) * scale : area.maxY + (y - box.maxY) * scale;
    return { x: middleX + (x - (box.minX + box.maxX) / 2) * scale, y: down, nearness };
  };
}

const scaled =
  (camera: PhotoCamera, factor: number): PhotoCamera =>
  (vertex) => {
    const { x, y, nearness } = camera(vertex);
    return { x: x * factor, y: y * factor, nearness };
  };

function brightnessOf({ corners, glows }: ItemFacet): number {
  if (glows) return 1.1;
  // Newell's sum gives the normal even where corners coincide.
  const normal = { x: 0, y: 0, z: 0 };
  corners.forEach((a, i) => {
    const b = corners[(i + 1) % corners.length];
    normal.x += (a.y - b.y) * (a.z + b.z);
    normal.y += (a.z - b.z) * (a.x + b.x);
    normal.z += (a.x - b.x) * (a.y + b.y);
  });
  const facing =
    (normal.x * LIGHT.x + normal.y * LIGHT.y + normal.z * LIGHT.z) / (Math.hypot(normal.x, normal.y, normal.z) || 1);
  return 0.74 + 0.33 * facing;
}

/** A wide, faint shadow away from the light, and a tight, dark one under whatever is near the floor. */
function castShadows(photo: Pixels, facets: readonly ItemFacet[], camera: PhotoCamera, area: Box): void {
  const coarse = {
    ...photo,
    width: Math.ceil(photo.width / SHADOW_SHRINK),
    height: Math.ceil(photo.height / SHADOW_SHRINK),
  };
  const onFloor = scaled(camera, 1 / SHADOW_SHRINK);
  const sizePx = Math.min(area.maxX - area.minX, area.maxY - area.minY) / SHADOW_SHRINK;
  for (const { lean, upToMm, blurShare, depth } of [
    { lean: 0.45, upToMm: 1900, blurShare: 0.045, depth: 0.4 },
    { lean: 0, upToMm: 300, blurShare: 0.014, depth: 0.55 },
  ]) {
    const shadow = blankLike(coarse);
    for (const { corners } of facets.filter((facet) => facet.corners.every(({ z }) => z < upToMm))) {
      const flat = corners.map(({ x, y, z }) =>
        onFloor({ x: x - LIGHT.x * z * lean, y: y - LIGHT.y * z * lean, z: 0 }),
      );
      fillConvex(
        flat,
        shadow,
        () => 255,
        (index, value) => (shadow.data[index] = value),
      );
    }
    const soft = resized(blurred(shadow, Math.max(0.8, blurShare * sizePx)), photo.width, photo.height);
    for (let i = 0; i < photo.data.length; i++) photo.data[i] *= 1 - (depth * soft.data[(i / 3) | 0]) / 255;
  }
}

function drawFacets(photo: Pixels, facets: readonly ItemFacet[], camera: PhotoCamera, light: RgbColour): void {
  const fine = { width: FINE * photo.width, height: FINE * photo.height };
  const nearest = new Float32Array(fine.width * fine.height);
  const shown = new Uint32Array(nearest.length);
  const project = scaled(camera, FINE);
  facets.forEach(({ corners }, facet) =>
    fillConvex(
      corners.map(project),
      fine,
      ({ nearness }) => nearness,
      (index, nearness) => {
        if (nearness <= nearest[index]) return;
        nearest[index] = nearness;
        shown[index] = facet + 1;
      },
    ),
  );
  const colours = facets.map((facet) => {
    const brightness = brightnessOf(facet);
    return facet.colour.map((value, channel) =>
      clamp(value * brightness * (facet.glows ? 1 : light[channel] / 255), 0, 255),
    );
  });
  const crease = creasesOf(nearest, fine.width, photo);
  for (let pixel = 0; pixel < photo.width * photo.height; pixel++) {
    const first = FINE * (Math.floor(pixel / photo.width) * fine.width + (pixel % photo.width));
    for (let channel = 0; channel < 3; channel++) {
      let total = 0;
      for (let sample = 0; sample < FINE * FINE; sample++) {
        const facet = shown[first + Math.floor(sample / FINE) * fine.width + (sample % FINE)];
        total += facet ? colours[facet - 1][channel] * (1 - crease.data[pixel] / 255) : photo.data[3 * pixel + channel];
      }
      photo.data[3 * pixel + channel] = total / (FINE * FINE);
    }
  }
}

const CREASE_MM = 70;
const DEEPEST_CREASE = 130;

/** How much each pixel lies behind those round it, where less light reaches. It parts cushions of one colour. */
function creasesOf(nearest: Float32Array, fineWidth: number, photo: Pixels): GrayImage {
  const creases = blankLike(photo);
  const reach = Math.ceil(photo.width / 120);
  const steps = [1, fineWidth, fineWidth + 1, fineWidth - 1].map((step) => step * reach);
  for (let pixel = 0; pixel < creases.data.length; pixel++) {
    const index = FINE * (Math.floor(pixel / photo.width) * fineWidth + (pixel % photo.width));
    if (nearest[index] === 0) continue;
    let hollow = 0;
    for (const step of steps) {
      const [before, after] = [nearest[index - step], nearest[index + step]];
      if (before > 0 && after > 0) hollow += clamp((1 / nearest[index] - 2 / (before + after)) / CREASE_MM, 0, 1);
    }
    creases.data[pixel] = (DEEPEST_CREASE * hollow) / steps.length;
  }
  return blurred(creases, reach / 3);
}

/** Draws the items into an area of the photo, in its light. */
export function furnish(
  photo: Pixels,
  items: readonly CatalogItem[],
  area: Box,
  light: RgbColour,
  colour?: RgbColour,
): void {
  // Turned a little, so that a side shows.
  const isOnLeft = area.minX + area.maxX < photo.width;
  const facets = staged(items, isOnLeft ? 10 : -10, colour);
  const isHanging = items.every(({ role }) => role === 'hanging');
  const camera = cameraFor(facets, area, photo, isHanging);
  // A rug goes down first, so that shadows fall on it.
  const rugs = facets.filter(({ isRug }) => isRug);
  const rest = facets.filter(({ isRug }) => !isRug);
  if (rugs.length > 0) drawFacets(photo, rugs, camera, light);
  if (!isHanging) castShadows(photo, rest, camera, area);
  drawFacets(photo, rest, camera, light);
}
