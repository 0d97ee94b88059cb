import { MAX_FLOORS } from '@planner/plan/model';

// Lengths are in metres. Colours stay as they are displayed, with no conversion to linear light and back.

// These are raw shaders. What three would put before each is longer than the shader, and has to be compiled too.
const VERTEX = /* glsl */ `
uniform mat4 modelViewMatrix, projectionMatrix, viewMatrix;
in vec3 position;
`;

export const FRAGMENT = /* glsl */ `
precision highp float;
uniform mat4 viewMatrix;
out vec4 shown;
`;

/** `paint.a` holds twice the storey's number, plus a flag. `vPlace` is above that storey's own floor. */
export const SURFACE_VERTEX = /* glsl */ `
${VERTEX}
in vec3 normal;
in vec4 paint, surface;
uniform float elevations[${MAX_FLOORS}];
out vec3 vPlace, vNormal, vPaint, vToEye;
out vec4 vSurface;
out vec2 vStoreyAndFlag;
void main() {
  float code = floor(paint.a * 255.0 + 0.5), storey = floor(code / 2.0);
  vec4 seen = modelViewMatrix * vec4(position, 1.0);
  vPlace = position - vec3(0.0, elevations[int(storey)], 0.0);
  vNormal = normal;
  vPaint = paint.rgb;
  vStoreyAndFlag = vec2(storey, code - 2.0 * storey);
  vSurface = surface;
  vToEye = -seen.xyz * mat3(viewMatrix);
  gl_Position = projectionMatrix * seen;
}`;

const NOISE = /* glsl */ `
uniform highp sampler2D noise;
float speckle(vec2 at) { return texture(noise, at / 64.0).r; }
`;

const LIT = /* glsl */ `
uniform highp sampler2D daylight;
uniform vec4 daylightPlacement;
uniform float storeyCount;
in vec2 vStoreyAndFlag;
in vec3 vPlace, vNormal, vPaint, vToEye;
in vec4 vSurface;

vec3 daylightAt(vec2 place) {
  vec2 inTile = clamp(place * daylightPlacement.xy + daylightPlacement.zw, 0.01, 0.99);
  vec3 texel = texture(daylight, vec2(inTile.x, (inTile.y + vStoreyAndFlag.x) / storeyCount)).rgb;
  return vec3(texel.r, texel.gb * 2.0 - 1.004);
}

// A hemisphere light and a slanting one, so that no two walls of a room are equally bright, and then the windows.
vec3 lightOn(vec3 normal) {
  vec3 day = daylightAt(vPlace.xz + normal.xz * 0.26);
  float fill = 0.875 + 0.06 * normal.y + dot(normal.xz, vec2(0.052, 0.022));
  float windows = 0.07 * day.x + 0.095 * dot(normal.xz, day.yz);
  return fill * vec3(1.0, 0.992, 0.98) + windows * vec3(0.96, 1.0, 1.07);
}

// Eases the brightest colours towards white, so that white trim keeps its shape beside a window.
vec4 exposed(vec3 colour) {
  vec3 over = max(colour - 0.9, 0.0);
  return vec4(colour - over + over / (1.0 + over * 6.5), 1.0);
}

// How much of this pixel lies in a joint, for joints at whole numbers. It fades to their average with distance.
float joint(float at, float width) {
  float pixel = max(fwidth(at), 1e-5);
  float drawn = max(width, pixel);
  float line = 1.0 - smoothstep(drawn * 0.5 - pixel * 0.7, drawn * 0.5 + pixel * 0.7, abs(fract(at + 0.5) - 0.5));
  return mix(line * width / drawn, width, smoothstep(0.25, 0.7, pixel));
}
`;

/** `surface` is the distance to the face's two corners, and the heights of its floor and ceiling. The flag is tiles. */
export const WALL_FRAGMENT = /* glsl */ `
${LIT}
${NOISE}
float occlusion(float gap) { return 0.065 * exp(-abs(gap) * 9.0) + 0.09 * exp(-abs(gap) * 1.5); }
void main() {
  float shade = (1.0 - occlusion(vSurface.x)) * (1.0 - occlusion(vSurface.y));
  shade *= (1.0 - 0.8 * occlusion(vSurface.w - vPlace.y)) * (1.0 - 0.7 * occlusion(vPlace.y - vSurface.z));
  // Close to, a wall fills the screen, and only the plaster's grain shows that you are moving.
  float plaster = speckle(vec2(vSurface.x, vPlace.y) * 190.0) + speckle(vec2(vPlace.y, vSurface.x) * 47.0) * 0.4 - 0.7;
  shade *= 1.0 + 0.022 * plaster * (1.0 - smoothstep(0.3, 1.6, length(vToEye)));
  float grout = max(joint(vSurface.x / 0.2, 0.02), joint(vPlace.y / 0.2, 0.02));
  vec3 tiles = mix(vec3(0.72, 0.82, 0.83), vec3(0.95), grout);
  vec3 colour = mix(vPaint, tiles, vStoreyAndFlag.y * step(vPlace.y, 1.202));
  shown = exposed(colour * lightOn(vNormal) * shade * 1.11);
}`;

/** `surface` is the distance along and across the grain, and the flooring's number. */
export const FLOOR_FRAGMENT = /* glsl */ `
${LIT}
${NOISE}
const vec2 BOARD = vec2(1.2, 0.15);
void main() {
  float isPlank = step(3.5, vSurface.z), isCarpet = step(2.5, vSurface.z) - isPlank;
  float isBoards = step(vSurface.z, 0.5) + isPlank, hasJoints = 1.0 - isPlank - isCarpet;
  vec2 size = mix(vec2(vSurface.z < 1.5 ? 0.3 : 0.6), BOARD, isBoards);
  vec2 at = vSurface.xy / size;
  float pixel = max(fwidth(at.x), fwidth(at.y));
  float alongPixel = fwidth(at.x);
  at.x += isBoards * fract(floor(at.y) * 0.382);
  float piece = (speckle(floor(at) + 0.5) - 0.5) * hasJoints;
  float ends = (1.0 - smoothstep(0.0, alongPixel + 0.001, abs(fract(at.x + 0.5) - 0.5))) * 0.002 / (alongPixel + 0.001);
  float joints = max(joint(at.y, 0.016), mix(joint(vSurface.x / size.x, 0.016), min(ends, 1.0), isBoards));

  vec2 grainAt = vSurface.xy * mix(vec2(9.0 + 110.0 * isCarpet), vec2(2.2, 46.0), isBoards) + piece * 57.0;
  float grain = (speckle(grainAt) - 0.5) * (1.0 - smoothstep(0.05, 0.3, pixel * (1.0 + 9.0 * isCarpet)));
  grain += 0.6 * (speckle(grainAt * vec2(2.3, 4.1)) - 0.5) * (1.0 - smoothstep(0.015, 0.08, pixel * (1.0 + 9.0 * isCarpet)));
  float tone = piece * (1.0 - smoothstep(0.4, 1.2, pixel)) * 1.25 + grain * 0.7;
  vec3 colour = vPaint * (1.0 + tone * mix(vec3(0.035 + 0.15 * isCarpet), vec3(0.085, 0.11, 0.145), isBoards));
  colour *= 1.0 - hasJoints * joints * mix(0.2, 0.42, isBoards);

  // A satin floor mirrors a window for whoever looks towards it.
  vec3 day = daylightAt(vPlace.xz);
  vec3 toEye = normalize(vToEye);
  float sheen = max(0.0, -dot(toEye.xz, day.yz)) * (1.0 - isCarpet);
  shown = vec4(mix(colour * (0.9 + 0.2 * day.x), vec3(1.0, 0.99, 0.97), 0.75 * sheen * sheen), 1.0);
}`;

export const CEILING_FRAGMENT = /* glsl */ `
${LIT}
void main() {
  // A slope is a little darker than the level part, and no two slopes are alike.
  float slant = -0.06 * length(vNormal.xz) + dot(vNormal.xz, vec2(0.035, 0.025));
  shown = vec4(vPaint * (0.925 + slant + 0.085 * daylightAt(vPlace.xz).x), 1.0);
}`;

const SOLID = /* glsl */ `
${LIT}
uniform float contrast;
vec3 lightOnSolid(vec3 normal) {
  float sideways = 1.0 - abs(normal.y);
  float modelling = 0.1 * normal.y + dot(normal.xz, vec2(0.05, -0.035)) - 0.2 * sideways * exp(-abs(vPlace.y) * 3.5);
  float facingEye = 0.06 * dot(normal, normalize(vToEye)) - 0.03;
  return lightOn(normal) * (1.06 + contrast * modelling + facingEye) - 0.07 * contrast * max(normal.y, 0.0);
}
`;

/** Trim, stairs and furniture. The flag is a glow, which takes no shadow. */
export const SOLID_FRAGMENT = /* glsl */ `
${SOLID}
void main() {
  shown = exposed(vPaint * mix(lightOnSolid(normalize(vNormal)), vec3(1.2), vStoreyAndFlag.y));
}`;

/** `surface` is the distance from the hinge and from the foot, and the leaf's width and height. It is 0 on an edge. */
export const LEAF_FRAGMENT = /* glsl */ `
${SOLID}
const float MOULDING = 0.016;
// How much of this pixel lies where the depth is over 0.
float within(float depth, float pixel) { return clamp(depth / pixel + 0.5, 0.0, 1.0); }
// A lever and its rose, from the spindle.
float handle(vec2 at, vec2 pixel) {
  float lever = within(0.009 - abs(at.y), pixel.y) * within(0.06 - abs(at.x + 0.055), pixel.x);
  return max(lever, within(0.024 - length(at), max(pixel.x, pixel.y)));
}
void main() {
  vec2 at = vSurface.xy, size = vSurface.zw, pixel = max(fwidth(at), 1e-5);
  float isFace = step(0.01, size.x);
  float stile = min(0.105, min(size.x / 4.0, size.y / 8.0)), lock = size.y * 0.48;
  vec2 span = at.y < lock ? vec2(stile * 1.8, lock - stile * 0.7) : vec2(lock + stile * 0.7, size.y - stile);
  vec2 depth = vec2(min(at.x, size.x - at.x) - stile, min(at.y - span.x, span.y - at.y));
  float panel = within(depth.x, pixel.x) * within(depth.y, pixel.y) * isFace;
  float field = within(depth.x - MOULDING, pixel.x) * within(depth.y - MOULDING, pixel.y) * isFace;
  // A moulding is dark under the rail above it, and catches the light on the rail below.
  float moulding = depth.x < depth.y ? 0.86 : (at.y - span.x < span.y - at.y ? 1.03 : 0.78);
  vec3 colour = vPaint * (1.0 + (panel - field) * (moulding - 1.0) - field * 0.035);

  vec2 fromSpindle = at - vec2(size.x - stile * 0.55, lock);
  colour *= 1.0 - 0.2 * isFace * handle(fromSpindle + vec2(0.0, 0.014), pixel + 0.014);
  colour = mix(colour, vec3(0.29, 0.31, 0.34) * (1.0 + 9.0 * fromSpindle.y), isFace * handle(fromSpindle, pixel));

  // A leaf can be walked through, so it fades as it comes straight at the eye and does not blind the walker.
  vec3 normal = normalize(vNormal);
  vec2 backwards = normalize(vec2(viewMatrix[0].z, viewMatrix[2].z));
  // Its edge goes with it, or would be left standing like a pole.
  float inTheWay = max(1.0 - isFace, smoothstep(0.35, 0.7, abs(dot(normal.xz, backwards)))) * step(vToEye.y, 1.7);
  shown = exposed(colour * lightOnSolid(normal));
  shown.a = 1.0 - inTheWay * (1.0 - smoothstep(0.2, 0.75, length(vToEye.xz)));
}`;

export const SHADE_FRAGMENT = /* glsl */ `
in vec3 vPaint;
in vec4 vSurface;
void main() {
  vec4 fade = smoothstep(0.0, 1.0, vSurface);
  float cover = fade.x * fade.y * fade.z * fade.w;
  shown = vec4(mix(vec3(0.13, 0.1, 0.08), vec3(1.0, 0.97, 0.88), vPaint.g), vPaint.r * cover * sqrt(cover));
}`;

/** Glass has no bars to show that it is there, so it carries slanting gleams that slide as the eye moves. */
export const GLASS_FRAGMENT = /* glsl */ `
in vec3 vPlace, vNormal, vToEye;
void main() {
  vec3 toEye = normalize(vToEye), sideways = vec3(vNormal.z, 0.0, -vNormal.x);
  float glancing = 1.0 - abs(dot(vNormal, toEye));
  float slant = fract((dot(vPlace + 0.5 * toEye, sideways) - 0.7 * vPlace.y) / 1.5);
  float gleam = 2.0 - smoothstep(0.095, 0.11, abs(slant - 0.3)) - smoothstep(0.02, 0.035, abs(slant - 0.5));
  shown = vec4(mix(vec3(0.86, 0.94, 1.0), vec3(1.0), gleam), 0.17 + 0.11 * gleam + 0.5 * glancing * glancing);
}`;

/** One triangle that covers the screen at the far plane. */
export const SKY_VERTEX = /* glsl */ `
${VERTEX}
out vec3 vRay, vEye;
void main() {
  vRay = vec3(position.x / projectionMatrix[0][0], position.y / projectionMatrix[1][1], -1.0) * mat3(viewMatrix);
  vEye = -modelViewMatrix[3].xyz * mat3(viewMatrix);
  gl_Position = vec4(position.xy, 1.0, 1.0);
}`;

/** Sky, clouds, a far line of trees and a lawn without end. */
export const SKY_FRAGMENT = /* glsl */ `
${NOISE}
uniform float plotRadius;
uniform vec2 levels;
in vec3 vRay, vEye;
const vec3 HAZE = vec3(0.89, 0.94, 0.97);
float billows(vec2 at) { return 0.57 * speckle(at) + 0.28 * speckle(at * 2.0 + 17.0) + 0.15 * speckle(at * 4.0 + 5.0); }
void main() {
  vec3 ray = normalize(vRay);
  float steepness = max(abs(ray.y), 0.002);
  // Seen from high up, the lawn fades out with distance, so that Orbit has a plain background.
  float aloft = smoothstep(1.7, 4.0, vEye.y - levels.y);
  vec3 colour;
  if (ray.y < 0.0) {
    float range = max(vEye.y - levels.x, 0.1) / steepness;
    float patches = (billows((vEye.xz + ray.xz * range) * 0.9) - 0.5) * smoothstep(0.02, 0.2, steepness) / (1.0 + range * 0.08);
    colour = mix(vec3(0.67, 0.77, 0.58) * (1.0 + 0.16 * patches), vec3(0.72, 0.81, 0.7), exp(-steepness * 14.0));
    float beyond = smoothstep(0.9, 2.1, length(vEye.xz + ray.xz * range) / (plotRadius + 1.0));
    colour = mix(colour, HAZE, aloft * (0.3 + 0.7 * beyond));
  } else {
    colour = mix(HAZE, vec3(0.47, 0.69, 0.94), 1.0 - exp(-ray.y * 3.2));
    float cloud = smoothstep(0.55, 0.8, billows(ray.xz / (ray.y + 0.18) * 2.2));
    colour = mix(colour, vec3(1.0), cloud * 0.8 * smoothstep(0.02, 0.2, ray.y));
    float bearing = atan(ray.z, ray.x) * (64.0 / 3.14159265);
    float far = 0.012 + 0.05 * billows(vec2(bearing * 0.5, 7.5));
    float near = -0.012 + 0.06 * billows(vec2(bearing, 31.5));
    colour = mix(colour, vec3(0.71, 0.81, 0.8), (1.0 - aloft) * (1.0 - smoothstep(far, far + 0.002, ray.y)));
    colour = mix(colour, vec3(0.56, 0.69, 0.59), (1.0 - aloft) * (1.0 - smoothstep(near, near + 0.002, ray.y)));
  }
  shown = vec4(colour, 1.0);
}`;
