import { BufferAttribute, BufferGeometry, InterleavedBuffer, InterleavedBufferAttribute } from 'three';
import type { Point } from '@planner/plan/model';

export type Rgb = readonly [red: number, green: number, blue: number];

export const rgb = (hex: string): Rgb => {
  const value = parseInt(hex.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
};

/** The scene is in metres. The plan's x is its x, height is its y, and the plan's y is its z. */
export const METRES_PER_MM = 0.001;

const FLOATS_PER_VERTEX = 13;

function doubled<T extends Float32Array | Uint32Array>(values: T, larger: T): T {
  larger.set(values);
  return larger;
}

/**
 * Collects the triangles of one draw call straight into typed arrays. Positions are stored from `origin`, since a
 * 32-bit float cannot hold a millimetre of a plan that lies kilometres from zero.
 */
export class MeshBuilder {
  private vertices = new Float32Array(256 * FLOATS_PER_VERTEX);
  private indices = new Uint32Array(768);
  private vertexCount = 0;
  private indexCount = 0;
  private normalX = 0;
  private normalY = 0;
  private normalUp = 1;
  private red = 1;
  private green = 1;
  private blue = 1;

  constructor(private readonly origin: Point) {}

  /** Sets the normal of the vertices that follow. */
  facing(x: number, y: number, up: number): void {
    this.normalX = x;
    this.normalY = y;
    this.normalUp = up;
  }

  /** Sets the colour of the vertices that follow. */
  paint(colour: Rgb, brightness = 1): void {
    this.red = colour[0] * brightness;
    this.green = colour[1] * brightness;
    this.blue = colour[2] * brightness;
  }

  /** Adds a vertex at a plan point and gives its index. What a to d mean is up to the mesh's shader. */
  vertex(x: number, y: number, heightMm: number, a = 0, b = 0, c = 0, d = 0): number {
    const at = this.vertexCount * FLOATS_PER_VERTEX;
    if (at === this.vertices.length) this.vertices = doubled(this.vertices, new Float32Array(at * 2));
    const values = this.vertices;
    values[at] = (x - this.origin.x) * METRES_PER_MM;
    values[at + 1] = heightMm * METRES_PER_MM;
    values[at + 2] = (y - this.origin.y) * METRES_PER_MM;
    values[at + 3] = this.normalX;
    values[at + 4] = this.normalUp;
    values[at + 5] = this.normalY;
    values[at + 6] = this.red;
    values[at + 7] = this.green;
    values[at + 8] = this.blue;
    values[at + 9] = a;
    values[at + 10] = b;
    values[at + 11] = c;
    values[at + 12] = d;
    return this.vertexCount++;
  }

  /** The corners run anticlockwise as seen from the front. */
  triangle(a: number, b: number, c: number): void {
    const at = this.indexCount;
    if (at === this.indices.length) this.indices = doubled(this.indices, new Uint32Array(at * 2));
    this.indices[at] = a;
    this.indices[at + 1] = b;
    this.indices[at + 2] = c;
    this.indexCount += 3;
  }

  quad(a: number, b: number, c: number, d: number): void {
    this.triangle(a, b, c);
    this.triangle(a, c, d);
  }

  /** An upright rectangle that faces to the left of the line from one point to the other. */
  upright(from: Point, to: Point, bottomMm: number, topMm: number): void {
    const lengthMm = Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2) || 1;
    this.facing((to.y - from.y) / lengthMm, (from.x - to.x) / lengthMm, 0);
    this.quad(
      this.vertex(to.x, to.y, bottomMm),
      this.vertex(from.x, from.y, bottomMm),
      this.vertex(from.x, from.y, topMm),
      this.vertex(to.x, to.y, topMm),
    );
  }

  /** A level four-sided face, whose corners run clockwise on the plan. */
  level(corners: readonly Point[], heightMm: number, up: 1 | -1): void {
    this.facing(0, 0, up);
    const first = this.vertexCount;
    for (let i = 0; i < 4; i++) this.vertex(corners[i].x, corners[i].y, heightMm);
    this.quad(first, first + 2 + up, first + 2, first + 2 - up);
  }

  /** A block on four corners that run clockwise on the plan. */
  block(corners: readonly Point[], bottomMm: number, topMm: number): void {
    for (let i = 0; i < 4; i++) this.upright(corners[i], corners[(i + 1) % 4], bottomMm, topMm);
    this.level(corners, topMm, 1);
    if (bottomMm > 0) this.level(corners, bottomMm, -1);
  }

  geometry(): BufferGeometry {
    const buffer = new InterleavedBuffer(
      this.vertices.slice(0, this.vertexCount * FLOATS_PER_VERTEX),
      FLOATS_PER_VERTEX,
    );
    return new BufferGeometry()
      .setAttribute('position', new InterleavedBufferAttribute(buffer, 3, 0))
      .setAttribute('normal', new InterleavedBufferAttribute(buffer, 3, 3))
      .setAttribute('paint', new InterleavedBufferAttribute(buffer, 3, 6))
      .setAttribute('surface', new InterleavedBufferAttribute(buffer, 4, 9))
      .setIndex(new BufferAttribute(this.indices.slice(0, this.indexCount), 1));
  }
}
