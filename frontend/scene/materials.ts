import {
  CustomBlending,
  DataTexture,
  GLSL3,
  LinearFilter,
  OneFactor,
  RawShaderMaterial,
  RepeatWrapping,
  type ShaderMaterial,
  type ShaderMaterialParameters,
  type Vector2,
} from 'three';
import { MAX_FLOORS } from '@planner/plan/model';
import type { Daylight } from './daylight';
import { METRES_PER_MM } from './MeshBuilder';
import * as shaders from './shaders';
import type { Layer } from './layers';
import type { Stack } from './sceneContext';

const NOISE_SIZE = 64;

/** Random greys, the same every time, from which the shaders make wood grain, clouds and grass. */
export function noiseTexture(): DataTexture {
  const bytes = new Uint8Array(NOISE_SIZE * NOISE_SIZE * 4);
  let seed = 1;
  for (let red = 0; red < bytes.length; red += 4) {
    seed = (seed * 16807) % 2147483647;
    bytes[red] = seed >> 8;
  }
  const texture = new DataTexture(bytes, NOISE_SIZE, NOISE_SIZE);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = texture.minFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

/** A 16-bit depth buffer cannot tell skirting from its wall at a distance, so walls are drawn one step further off. */
const PUSHED_BACK = { polygonOffset: true, polygonOffsetFactor: 0, polygonOffsetUnits: 1 };
/** The edge of a wall's top must not show through the wall of the storey above. */
const UNDER_WALLS = { polygonOffset: true, polygonOffsetFactor: 1, polygonOffsetUnits: 2 };
/** A leaf that is hinged hard against a side wall lies in that wall's face. */
const PULLED_FORWARD = { polygonOffset: true, polygonOffsetFactor: 0, polygonOffsetUnits: -2 };
/** With antialiasing, a face that is seen almost edge on can get a depth in front of the wall that hides it. */
const EDGES_PUSHED_BACK = { polygonOffset: true, polygonOffsetFactor: 1, polygonOffsetUnits: 0 };
/** What lies flat on a floor or a ceiling is tested against it from a little nearer, and painted in order. */
const DECAL = { polygonOffset: true, polygonOffsetFactor: -1, polygonOffsetUnits: -3, depthWrite: false };

/** `levels` is the height of the ground and of the viewer's feet, which the caller keeps up to date. */
export function materialsFor(
  { extent, storeys }: Stack,
  daylight: Daylight,
  noise: DataTexture,
  levels: Vector2,
): Record<Layer | 'sky', ShaderMaterial> {
  const elevations = new Float32Array(MAX_FLOORS);
  elevations.set(storeys.map(({ elevationMm }) => elevationMm * METRES_PER_MM));
  const material = (fragmentShader: string, rest?: ShaderMaterialParameters, contrast = 0): ShaderMaterial =>
    new RawShaderMaterial({
      glslVersion: GLSL3,
      vertexShader: shaders.SURFACE_VERTEX,
      fragmentShader: shaders.FRAGMENT + fragmentShader,
      uniforms: {
        noise: { value: noise },
        daylight: { value: daylight.texture },
        daylightPlacement: { value: daylight.placement },
        elevations: { value: elevations },
        storeyCount: { value: storeys.length },
        levels: { value: levels },
        plotRadius: { value: (Math.hypot(extent.maxX - extent.minX, extent.maxY - extent.minY) / 2) * METRES_PER_MM },
        contrast: { value: contrast },
      },
      ...rest,
    });
  return {
    floors: material(shaders.FLOOR_FRAGMENT),
    ceilings: material(shaders.CEILING_FRAGMENT),
    rugs: material(shaders.SOLID_FRAGMENT, DECAL, 1),
    // Custom blending keeps it in its turn, where `transparent` would put it last.
    shade: material(shaders.SHADE_FRAGMENT, { ...DECAL, blending: CustomBlending, blendSrcAlpha: OneFactor }),
    walls: material(shaders.WALL_FRAGMENT, PUSHED_BACK),
    wallTops: material(shaders.SOLID_FRAGMENT, UNDER_WALLS),
    stairs: material(shaders.SOLID_FRAGMENT, {}, 0.5),
    roofs: material(shaders.SOLID_FRAGMENT),
    trim: material(shaders.SOLID_FRAGMENT, {}, 0.3),
    railings: material(shaders.SOLID_FRAGMENT, EDGES_PUSHED_BACK, 0.3),
    furniture: material(shaders.SOLID_FRAGMENT, EDGES_PUSHED_BACK, 1),
    itemShade: material(shaders.SHADE_FRAGMENT, { ...DECAL, transparent: true }),
    glass: material(shaders.GLASS_FRAGMENT, { transparent: true, depthWrite: false }),
    leaves: material(shaders.LEAF_FRAGMENT, { transparent: true, ...PULLED_FORWARD }, 0.3),
    sky: material(shaders.SKY_FRAGMENT, { vertexShader: shaders.SKY_VERTEX, depthWrite: false }),
  };
}
