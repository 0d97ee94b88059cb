import { Box3, Vector3 } from 'three';
import { type Part, partsOf, placing, type Slice, slicesOf } from '@planner/plan/catalogue';
import { boxAround, type BoxSearch, directionTo, itemOutline, leftOf, signedAreaMm2 } from '@planner/plan/geometry';
import type { PlacedItem, Point } from '@planner/plan/model';
import { type Storey, undersideOf } from '@planner/plan/storeys';
import { addShadeBehind, addShadeUnder, type Backdrop } from './itemShade';
import type { Layer } from './layers';
import { type MeshBuilder, METRES_PER_MM, type MeshPlacement, rgb } from './MeshBuilder';

/** With more items than this, cushions lose their round edges, so that a full floor still fits a phone's memory. */
const MOST_FINE_ITEMS = 120;
/** Anything this flat is painted on the floor in order, as a depth buffer cannot tell it from the floor. */
const FLAT_MM = 30;
const RUG_MM = 15;
/** An item raised higher than this casts no shadow on the floor. */
const HIGHEST_SHADOW_MM = 250;
/** How much darker a part is at its foot than at its top, which sets cushions and drawers off from each other. */
const FOOT_SHADE = 0.12;
/** Bands that meet at a sharper angle than this cosine keep their edge. */
const SMOOTH_COSINE = 0.55;

/** The normal of the band between two slices, at one point of the ring: outwards and upwards. */
function slopeBetween(low: Slice, high: Slice): Point {
  const [from, to] = [low.outline[0], high.outline[0]];
  const widens = signedAreaMm2(high.outline) > signedAreaMm2(low.outline) ? 1 : -1;
  const outMm = widens * Math.hypot(to.x - from.x, to.y - from.y);
  return leftOf(directionTo({ x: 0, y: low.heightMm }, { x: outMm, y: high.heightMm }));
}

function addRounded(mesh: MeshBuilder, part: Part, slices: readonly Slice[]): void {
  const colour = rgb(part.colour);
  const count = slices[0].outline.length;
  const [lowMm, highMm] = [slices[0].heightMm, slices[0].heightMm + part.topMm - part.bottomMm];
  const { outline: waist } = slices[1];
  const outwards = waist.map((_, i) => leftOf(directionTo(waist[(i + count - 1) % count], waist[(i + 1) % count])));
  /** Gives the index of its first vertex. */
  const addRing = ({ outline, heightMm }: Slice, slope: Point): number => {
    mesh.paint(colour, 1 - (FOOT_SHADE * (highMm - heightMm)) / (highMm - lowMm), part.glows);
    let last = 0;
    for (let i = 0; i < count; i++) {
      mesh.facing(outwards[i].x * slope.x, outwards[i].y * slope.x, slope.y);
      last = mesh.vertex(outline[i].x, outline[i].y, heightMm);
    }
    return last + 1 - count;
  };

  // The two caps count as bands, the first facing down and the last up.
  const slopes = [
    { x: 0, y: -1 },
    ...slices.slice(1).map((slice, i) => slopeBetween(slices[i], slice)),
    { x: 0, y: 1 },
  ];
  let below = 0;
  slices.forEach((slice, level) => {
    const [under, over] = [slopes[level], slopes[level + 1]];
    const isSmooth = under.x * over.x + under.y * over.y > SMOOTH_COSINE;
    const isLast = level === slices.length - 1;
    const blend = isLast ? over : { x: (under.x + over.x) / 2, y: (under.y + over.y) / 2 };
    const closing = addRing(slice, isSmooth ? blend : under);
    const opening = isSmooth ? closing : addRing(slice, over);
    for (let i = 0; i < count; i++) {
      const next = (i + 1) % count;
      if (level > 0) mesh.quad(below + next, below + i, closing + i, closing + next);
      if (i === 0 || next === 0) continue;
      if (level === 0) mesh.triangle(closing, closing + i, closing + next);
      if (isLast) mesh.triangle(opening, opening + next, opening + i);
    }
    below = opening;
  });
}

function addPart(mesh: MeshBuilder, part: Part, place: (point: Point) => Point, liftMm: number, coarse: boolean): void {
  const slices = slicesOf(part, coarse);
  if (slices[0].outline.length === 4) {
    mesh.paint(rgb(part.colour));
    const outline = slices[0].outline.map(place);
    // The sides of a rug are thinner than a pixel, and would show through the ceiling below as specks.
    if (part.topMm + liftMm <= RUG_MM) mesh.level(outline, part.topMm + liftMm, 1);
    else mesh.block(outline, part.bottomMm + liftMm, part.topMm + liftMm);
  } else {
    const placed = slices.map(({ outline, heightMm }) => ({
      outline: outline.map(place),
      heightMm: heightMm + liftMm,
    }));
    addRounded(mesh, part, placed);
  }
}

/** The same for all items that have the same parts. */
const modelKey = ({ catalogId, widthMm, depthMm, heightMm, mirrored }: PlacedItem): string =>
  `${widthMm} ${depthMm} ${heightMm} ${catalogId} ${mirrored}`;

/** Items that are alike and turned alike are drawn once, and so are the legs and knobs that unlike ones share. */
function addItem(mesh: MeshBuilder, item: PlacedItem, parts: readonly Part[], liftMm: number, coarse: boolean): void {
  mesh.stamp(`${item.rotationDeg} ${liftMm} ${modelKey(item)}`, item, () => {
    const place = placing(item);
    for (const part of parts) {
      const { shape, colour, taper, glows, minX, maxX, minY, maxY, bottomMm, topMm } = part;
      const draw = (): void => addPart(mesh, part, place, liftMm, coarse);
      if (shape !== 'round' && shape !== 'ball') {
        draw();
        continue;
      }
      const tenthsMm = [maxX - minX, maxY - minY, bottomMm + liftMm, topMm + liftMm].map((mm) => Math.round(mm * 10));
      mesh.stamp(
        `${shape} ${colour} ${taper} ${glows} ${item.rotationDeg} ${tenthsMm}`,
        place({ x: minX, y: minY }),
        draw,
      );
    }
  });
}

function boundsOf({ origin, elevationMm: floorMm }: MeshPlacement, item: PlacedItem, liftMm: number): Box3 {
  const { minX, minY, maxX, maxY } = boxAround(itemOutline(item), 1);
  const cornerAt = (x: number, y: number, heightMm: number): Vector3 =>
    new Vector3(x - origin.x, floorMm + liftMm + heightMm, y - origin.y).multiplyScalar(METRES_PER_MM);
  return new Box3(cornerAt(minX, minY, -1), cornerAt(maxX, maxY, item.heightMm + 1));
}

/** Where furniture is put. */
export interface FurnitureContext {
  readonly storey: Storey;
  readonly placement: MeshPlacement;
  readonly backdropsNear: BoxSearch<Backdrop>;
  readonly meshes: Readonly<Record<Layer, MeshBuilder>>;
}

/** Adds items with their shadows. Rugs are in a mesh of their own, the thinnest first. */
export function addFurniture(context: FurnitureContext, items: readonly PlacedItem[]): void {
  const { storey, placement, backdropsNear } = context;
  const { rugs, furniture, itemShade } = context.meshes;
  const coarse = storey.floor.items.length > MOST_FINE_ITEMS;
  const models = new Map<string, Part[]>();
  for (const item of [...items].sort((a, b) => Math.min(a.heightMm, FLAT_MM) - Math.min(b.heightMm, FLAT_MM))) {
    const key = modelKey(item);
    const parts = models.get(key) ?? partsOf(item);
    models.set(key, parts);
    const liftMm = undersideOf(storey, item);
    const mesh = liftMm + item.heightMm <= FLAT_MM ? rugs : furniture;
    mesh.item(item, boundsOf(placement, item, liftMm), () => addItem(mesh, item, parts, liftMm, coarse));
    if (mesh === rugs) continue;
    if (liftMm <= HIGHEST_SHADOW_MM) addShadeUnder(itemShade, item);
    addShadeBehind(itemShade, item, parts, liftMm, backdropsNear);
  }
}
