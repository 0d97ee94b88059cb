import type { Box3 } from 'three';
import { cross, minus } from '@planner/plan/geometry';
import type { PlacedItem, Point } from '@planner/plan/model';
import type { Point3 } from '@planner/plan/walking';

export type Rgb = readonly [red: number, green: number, blue: number];

export const rgb = (hex: string): Rgb => {
  const value = parseInt(hex.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
};

/** The scene is in metres. The plan's x is its x, height is its y, and the plan's y is its z. */
export const METRES_PER_MM = 0.001;

const FIRST_CAPACITY = 256;

function enlarged<T extends Float32Array | Uint32Array>(values: T, larger: T): T {
  larger.set(values);
  return larger;
}

/** Where a storey's triangles go in the scene. */
export interface MeshPlacement {
  /** Positions are stored from here, since a 32-bit float cannot hold a millimetre kilometres from zero. */
  readonly origin: Point;
  readonly elevationMm: number;
  readonly storeyIndex: number;
}

/** Triangles that follow one another in a mesh, and lie close together. */
export interface TriangleRun {
  readonly firstIndex: number;
  readonly endIndex: number;
  readonly bounds: Box3;
  /** What they draw, if they are the whole of an item. */
  readonly item?: PlacedItem;
}

/** One storey's share of a draw call. A normal and a colour are four bytes each, written as one number. */
export interface MeshData {
  readonly positions: Float32Array;
  readonly normals: Uint32Array;
  readonly paints: Uint32Array;
  readonly surfaces: Float32Array;
  readonly indices: Uint32Array;
  /** Where each item lies, in a mesh of furniture. */
  readonly items: readonly TriangleRun[];
}

/** Some vertices and triangles that were drawn once, at a point of the plan. */
interface Original {
  readonly at: Point;
  readonly firstVertex: number;
  readonly endVertex: number;
  readonly firstIndex: number;
  readonly endIndex: number;
}

/** Collects triangles straight into typed arrays. Heights are given above the storey's own floor. */
export class MeshBuilder {
  private capacity = 0;
  private positions = new Float32Array(0);
  private normals = new Uint32Array(0);
  private paints = new Uint32Array(0);
  private surfaces = new Float32Array(0);
  private indices = new Uint32Array(0);
  private vertexCount = 0;
  private indexCount = 0;
  private normal = 0;
  private colour = 0;
  private readonly items: TriangleRun[] = [];
  private readonly originals = new Map<string, Original>();

  /** A patterned mesh keeps four more numbers for each vertex, whose meaning is up to its shader. */
  constructor(
    private readonly placement: MeshPlacement,
    private readonly isPatterned: boolean,
  ) {}

  /** Notes that what `draw` adds is one item, so that a line of sight can tell what it has met. */
  item(item: PlacedItem, bounds: Box3, draw: () => void): void {
    const firstIndex = this.indexCount;
    draw();
    this.items.push({ firstIndex, endIndex: this.indexCount, bounds, item });
  }

  /** Sets the normal of the vertices that follow. */
  facing(x: number, y: number, up: number): void {
    this.normal = ((x * 127) & 255) | (((up * 127) & 255) << 8) | (((y * 127) & 255) << 16);
  }

  /** Sets the colour of the vertices that follow. The fourth byte tells the shader the storey, and whether it glows. */
  paint(colour: Rgb, brightness = 1, glows = false): void {
    const scale = 255 * brightness;
    const shown = (colour[0] * scale + 0.5) | ((colour[1] * scale + 0.5) << 8) | ((colour[2] * scale + 0.5) << 16);
    this.colour = shown | ((this.placement.storeyIndex * 2 + (glows ? 1 : 0)) << 24);
  }

  /** Adds a vertex at a plan point and gives its index. The last four numbers are for a patterned mesh. */
  vertex(x: number, y: number, heightMm: number, a = 0, b = 0, c = 0, d = 0): number {
    const index = this.vertexCount++;
    if (index === this.capacity) this.makeRoomForVertices();
    const { positions, placement } = this;
    let at = index * 3;
    positions[at] = (x - placement.origin.x) * METRES_PER_MM;
    positions[at + 1] = (placement.elevationMm + heightMm) * METRES_PER_MM;
    positions[at + 2] = (y - placement.origin.y) * METRES_PER_MM;
    this.normals[index] = this.normal;
    this.paints[index] = this.colour;
    if (!this.isPatterned) return index;
    const { surfaces } = this;
    at += index;
    surfaces[at] = a;
    surfaces[at + 1] = b;
    surfaces[at + 2] = c;
    surfaces[at + 3] = d;
    return index;
  }

  /** The corners run anticlockwise as seen from the front. */
  triangle(a: number, b: number, c: number): void {
    const at = this.claimIndices(3);
    const { indices } = this;
    indices[at] = a;
    indices[at + 1] = b;
    indices[at + 2] = c;
  }

  quad(a: number, b: number, c: number, d: number): void {
    const at = this.claimIndices(6);
    const { indices } = this;
    indices[at] = indices[at + 3] = a;
    indices[at + 1] = b;
    indices[at + 2] = indices[at + 4] = c;
    indices[at + 5] = d;
  }

  /** An upright rectangle that faces to the left of the line from one point to the other. */
  upright(from: Point, to: Point, bottomMm: number, topMm: number): void {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const lengthMm = Math.sqrt(dx * dx + dy * dy) || 1;
    this.facing(dy / lengthMm, -dx / lengthMm, 0);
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

  /** A flat convex face at any slant, whose corners run anticlockwise as seen from the front. */
  polygon(corners: readonly Point3[]): void {
    // The normal is taken from the diagonals, so that two corners may coincide.
    const [a, b, c, d = c] = corners;
    const [first, second] = [minus(c, a), minus(d, b)];
    const [firstUp, secondUp] = [c.heightMm - a.heightMm, d.heightMm - b.heightMm];
    const x = firstUp * second.y - first.y * secondUp;
    const y = first.x * secondUp - firstUp * second.x;
    const up = cross(second, first);
    const length = Math.hypot(x, y, up) || 1;
    this.facing(x / length, y / length, up / length);
    this.fan(corners.map(({ x, y, heightMm }) => this.vertex(x, y, heightMm)));
  }

  /** Fills a convex ring of vertices. */
  fan(vertices: readonly number[]): void {
    for (let i = 2; i < vertices.length; i++) this.triangle(vertices[0], vertices[i - 1], vertices[i]);
  }

  /** A block on four corners that run clockwise on the plan. */
  block(corners: readonly Point[], bottomMm: number, topMm: number): void {
    for (let i = 0; i < 4; i++) this.upright(corners[i], corners[(i + 1) % 4], bottomMm, topMm);
    this.level(corners, topMm, 1);
    if (bottomMm > 0) this.level(corners, bottomMm, -1);
  }

  /** Draws a shape the first time that its key is met, and after that moves a copy of it to `at`. */
  stamp(key: string, at: Point, draw: () => void): void {
    const original = this.originals.get(key);
    if (original) return this.copy(original, at);
    const { vertexCount: firstVertex, indexCount: firstIndex } = this;
    draw();
    this.originals.set(key, { at, firstVertex, firstIndex, endVertex: this.vertexCount, endIndex: this.indexCount });
  }

  data(): MeshData {
    const count = this.vertexCount;
    return {
      positions: this.positions.subarray(0, count * 3),
      normals: this.normals.subarray(0, count),
      paints: this.paints.subarray(0, count),
      surfaces: this.surfaces.subarray(0, count * 4),
      indices: this.indices.subarray(0, this.indexCount),
      items: this.items,
    };
  }

  private copy({ at: from, firstVertex, endVertex, firstIndex, endIndex }: Original, to: Point): void {
    const first = this.vertexCount;
    this.vertexCount += endVertex - firstVertex;
    if (this.vertexCount > this.capacity) this.makeRoomForVertices();
    const { positions } = this;
    positions.copyWithin(first * 3, firstVertex * 3, endVertex * 3);
    this.normals.copyWithin(first, firstVertex, endVertex);
    this.paints.copyWithin(first, firstVertex, endVertex);
    this.surfaces.copyWithin(first * 4, firstVertex * 4, endVertex * 4);
    const eastM = (to.x - from.x) * METRES_PER_MM;
    const southM = (to.y - from.y) * METRES_PER_MM;
    for (let at = first * 3, end = this.vertexCount * 3; at < end; at += 3) {
      positions[at] += eastM;
      positions[at + 2] += southM;
    }
    let at = this.claimIndices(endIndex - firstIndex);
    const { indices } = this;
    for (let i = firstIndex, shift = first - firstVertex; i < endIndex; i++) indices[at++] = indices[i] + shift;
  }

  private makeRoomForVertices(): void {
    const capacity = (this.capacity = Math.max(FIRST_CAPACITY, this.vertexCount * 2));
    this.positions = enlarged(this.positions, new Float32Array(capacity * 3));
    this.normals = enlarged(this.normals, new Uint32Array(capacity));
    this.paints = enlarged(this.paints, new Uint32Array(capacity));
    if (this.isPatterned) this.surfaces = enlarged(this.surfaces, new Float32Array(capacity * 4));
  }

  /** Gives the place of the first. */
  private claimIndices(count: number): number {
    const at = this.indexCount;
    const end = (this.indexCount = at + count);
    if (end > this.indices.length) this.indices = enlarged(this.indices, new Uint32Array(FIRST_CAPACITY + end * 2));
    return at;
  }
}
