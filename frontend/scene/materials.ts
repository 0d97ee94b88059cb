import {
  AlwaysDepth,
  CustomBlending,
  DataTexture,
  LinearFilter,
  OneFactor,
  RepeatWrapping,
  ShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';
import type { Daylight } from './daylight';
import { METRES_PER_MM } from './MeshBuilder';
import * as shaders from './shaders';
import type { Layer, SceneContext } from './sceneContext';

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
/** A leaf that is hinged hard against a side wall lies in that wall's face. */
const PULLED_FORWARD = { polygonOffset: true, polygonOffsetFactor: -1, polygonOffsetUnits: -1 };
/** Nothing is ever seen through the floor, so what lies flat on it is painted in order with no test of depth. */
const PAINTED_OVER = { depthFunc: AlwaysDepth };

export function materialsFor(
  daylight: Daylight,
  noise: DataTexture,
  { ceilingHeightMm, extent }: SceneContext,
): Record<Layer | 'sky', ShaderMaterial> {
  const material = (fragmentShader: string, rest?: ShaderMaterialParameters, contrast = 0): ShaderMaterial =>
    new ShaderMaterial({
      vertexShader: shaders.SURFACE_VERTEX,
      fragmentShader,
      uniforms: {
        noise: { value: noise },
        daylight: { value: daylight.texture },
        daylightPlacement: { value: daylight.placement },
        ceilingHeight: { value: ceilingHeightMm * METRES_PER_MM },
        plotRadius: { value: (Math.hypot(extent.maxX - extent.minX, extent.maxY - extent.minY) / 2) * METRES_PER_MM },
        contrast: { value: contrast },
      },
      ...rest,
    });
  return {
    floors: material(shaders.FLOOR_FRAGMENT, PAINTED_OVER),
    ceilings: material(shaders.CEILING_FRAGMENT),
    rugs: material(shaders.SOLID_FRAGMENT, PAINTED_OVER, 1),
    // Custom blending keeps it in its turn, where `transparent` would put it last.
    shade: material(shaders.SHADE_FRAGMENT, { depthTest: false, blending: CustomBlending, blendSrcAlpha: OneFactor }),
    walls: material(shaders.WALL_FRAGMENT, PUSHED_BACK),
    wallTops: material(shaders.SOLID_FRAGMENT),
    trim: material(shaders.SOLID_FRAGMENT, {}, 0.3),
    furniture: material(shaders.SOLID_FRAGMENT, {}, 1),
    wallShade: material(shaders.SHADE_FRAGMENT, { transparent: true, depthWrite: false }),
    glass: material(shaders.GLASS_FRAGMENT, { transparent: true, depthWrite: false }),
    leaves: material(shaders.LEAF_FRAGMENT, { transparent: true, ...PULLED_FORWARD }, 0.3),
    sky: material(shaders.SKY_FRAGMENT, { vertexShader: shaders.SKY_VERTEX, depthWrite: false }),
  };
}
