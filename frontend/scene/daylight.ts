import { DataTexture, LinearFilter, Vector4 } from 'three';
import { advance, boxAround, clamp, pointOnWall, times } from '@planner/plan/geometry';
import { type Space, spaceAt } from '@planner/plan/layout';
import type { Opening, Point } from '@planner/plan/model';
import { METRES_PER_MM } from './MeshBuilder';
import type { SceneContext, Stack } from './sceneContext';

/** Light from the windows, in one tile for each storey: red is how much, and green and blue the way it comes from. */
export interface Daylight {
  readonly texture: DataTexture;
  /** Takes a mesh's x and z to a tile: times xy, plus zw. */
  readonly placement: Vector4;
  readonly setTile: (storeyIndex: number, tile: Uint8Array) => void;
}

/** A window from the outdoors into a room. */
export interface WindowLight {
  /** The middle of its inner face. */
  readonly at: Point;
  readonly inwards: Point;
  readonly opening: Opening;
  readonly space: Space;
}

const FINEST_TEXEL_MM = 160;
const MOST_TEXELS_ACROSS = 160;
const RAYS = 24;
const REACH_MM = 7_000;
/** A window has a size, so its light stops growing within about this distance. */
const SOFTNESS_MM = 1_500;

export function windowLightsOf({ layout, voids }: SceneContext): WindowLight[] {
  return voids.flatMap(({ frame, opening }) => {
    if (opening.type !== 'window') return [];
    const middleMm = opening.offsetMm + opening.widthMm / 2;
    const left = pointOnWall(frame, middleMm, frame.leftMm + 30);
    const right = pointOnWall(frame, middleMm, -frame.rightMm - 30);
    const [onLeft, onRight] = [spaceAt(layout, left), spaceAt(layout, right)];
    const space = onLeft ?? onRight;
    if (!space || (onLeft && onRight)) return [];
    return [{ at: onLeft ? left : right, inwards: times(frame.left, onLeft ? 1 : -1), opening, space }];
  });
}

interface TexelGrid {
  readonly corner: Point;
  readonly texelMm: number;
  readonly columns: number;
  readonly rows: number;
}

function gridOver({ extent, storeys }: Stack): TexelGrid {
  const longSideMm = Math.max(extent.maxX - extent.minX, extent.maxY - extent.minY);
  const hasWindows = storeys.some(({ floor }) => floor.openings.some(({ type }) => type === 'window'));
  const texelMm = hasWindows ? Math.max(FINEST_TEXEL_MM, longSideMm / MOST_TEXELS_ACROSS) : longSideMm;
  return {
    corner: { x: extent.minX - 2 * texelMm, y: extent.minY - 2 * texelMm },
    texelMm,
    columns: Math.ceil((extent.maxX - extent.minX) / texelMm) + 4,
    rows: Math.ceil((extent.maxY - extent.minY) / texelMm) + 4,
  };
}

/** Bakes one storey's tile. Walls stop the light, which is there to give rooms depth and has no compass bearing. */
export function bakeDaylight(context: SceneContext, sources: readonly WindowLight[]): Uint8Array {
  const { corner, texelMm, columns, rows } = gridOver(context.stack);
  const sums = new Float32Array(columns * rows * 4);

  for (const { at, inwards, opening } of sources) {
    const areaMm2 = opening.widthMm * opening.heightMm;
    const rays = Array.from({ length: RAYS + 1 }, (_, ray) => {
      const angle = Math.atan2(inwards.y, inwards.x) + (ray / RAYS - 0.5) * Math.PI;
      return { x: Math.cos(angle), y: Math.sin(angle) };
    });
    const reachesMm = rays.map((ray) => Math.min(REACH_MM, context.masonry().reachMm(at, ray)));
    const lit = boxAround([at, ...rays.map((ray, i) => advance(at, ray, reachesMm[i]))]);
    const texelOf = (mm: number, count: number): number => clamp(Math.floor(mm / texelMm), 0, count - 1);
    const lastRow = texelOf(lit.maxY - corner.y, rows);
    const lastColumn = texelOf(lit.maxX - corner.x, columns);
    for (let row = texelOf(lit.minY - corner.y, rows); row <= lastRow; row++) {
      for (let column = texelOf(lit.minX - corner.x, columns); column <= lastColumn; column++) {
        const dx = corner.x + (column + 0.5) * texelMm - at.x;
        const dy = corner.y + (row + 0.5) * texelMm - at.y;
        const aheadMm = dx * inwards.x + dy * inwards.y;
        const rangeMm = Math.sqrt(dx * dx + dy * dy) || 1;
        const ray = (Math.atan2(dy * inwards.x - dx * inwards.y, aheadMm) / Math.PI + 0.5) * RAYS;
        if (aheadMm < 0 || rangeMm > Math.max(reachesMm[Math.floor(ray)], reachesMm[Math.ceil(ray)])) continue;
        const fade = 1 - (rangeMm / REACH_MM) ** 2;
        const light = (areaMm2 * fade * (0.25 + (0.75 * aheadMm) / rangeMm)) / (rangeMm ** 2 + SOFTNESS_MM ** 2);
        const texel = (row * columns + column) * 4;
        sums[texel] += light;
        sums[texel + 1] -= (light * dx) / rangeMm;
        sums[texel + 2] -= (light * dy) / rangeMm;
      }
    }
  }

  const bytes = new Uint8Array(sums.length);
  for (let texel = 0; texel < sums.length; texel += 4) {
    // As an eye adapts, more light adds less and less.
    const gain = 1 / (sums[texel] + 0.45);
    bytes[texel] = 255 * sums[texel] * gain;
    bytes[texel + 1] = 128 + 127 * sums[texel + 1] * gain;
    bytes[texel + 2] = 128 + 127 * sums[texel + 2] * gain;
  }
  return bytes;
}

export function daylightOf(stack: Stack): Daylight {
  const { origin, storeys } = stack;
  const { corner, texelMm, columns, rows } = gridOver(stack);
  const bytes = new Uint8Array(storeys.length * columns * rows * 4);
  const texture = new DataTexture(bytes, columns, rows * storeys.length);
  texture.magFilter = texture.minFilter = LinearFilter;
  texture.needsUpdate = true;
  const [widthMm, depthMm] = [columns * texelMm, rows * texelMm];
  const placement = new Vector4(
    1 / (widthMm * METRES_PER_MM),
    1 / (depthMm * METRES_PER_MM),
    (origin.x - corner.x) / widthMm,
    (origin.y - corner.y) / depthMm,
  );
  const setTile = (storeyIndex: number, tile: Uint8Array): void => {
    bytes.set(tile, storeyIndex * tile.length);
    texture.needsUpdate = true;
  };
  return { texture, placement, setTile };
}
