import { elevationMm, type Part, partsOf, placing, type Slice, slicesOf } from '@planner/plan/catalogue';
import { directionTo, leftOf, signedAreaMm2 } from '@planner/plan/geometry';
import type { PlacedItem, Point } from '@planner/plan/model';
import { type MeshBuilder, rgb } from './MeshBuilder';
import type { Site } from './site';

/** With more items than this, cushions lose their round edges, so that a full floor still fits a phone's memory. */
const MOST_FINE_ITEMS = 120;
/** Anything this flat is painted on the floor in order, as a depth buffer cannot tell it from the floor. */
const FLAT_MM = 30;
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
  const addRing = ({ outline, heightMm }: Slice, slope: Point): number[] => {
    mesh.paint(colour, 1 - (FOOT_SHADE * (highMm - heightMm)) / (highMm - lowMm));
    return outline.map(({ x, y }, i) => {
      const outwards = leftOf(directionTo(outline[(i + count - 1) % count], outline[(i + 1) % count]));
      mesh.facing(outwards.x * slope.x, outwards.y * slope.x, slope.y);
      return mesh.vertex(x, y, heightMm, part.glows ? 1 : 0);
    });
  };

  // The two caps count as bands, the first facing down and the last up.
  const slopes = [
    { x: 0, y: -1 },
    ...slices.slice(1).map((slice, i) => slopeBetween(slices[i], slice)),
    { x: 0, y: 1 },
  ];
  let below: number[] = [];
  slices.forEach((slice, level) => {
    const [under, over] = [slopes[level], slopes[level + 1]];
    const isSmooth = under.x * over.x + under.y * over.y > SMOOTH_COSINE;
    const isLast = level === slices.length - 1;
    const blend = isLast ? over : { x: (under.x + over.x) / 2, y: (under.y + over.y) / 2 };
    const closing = addRing(slice, isSmooth ? blend : under);
    const opening = isSmooth ? closing : addRing(slice, over);
    for (let i = 0; i < count; i++) {
      const next = (i + 1) % count;
      if (level > 0) mesh.quad(below[next], below[i], closing[i], closing[next]);
      if (i === 0 || next === 0) continue;
      if (level === 0) mesh.triangle(closing[0], closing[i], closing[next]);
      if (isLast) mesh.triangle(opening[0], opening[next], opening[i]);
    }
    below = opening;
  });
}

function addItem(site: Site, item: PlacedItem, coarse: boolean): void {
  const liftMm = elevationMm(item, site.ceilingHeightMm);
  const mesh = liftMm + item.heightMm <= FLAT_MM ? site.meshes.rugs : site.meshes.furniture;
  const place = placing(item);
  for (const part of partsOf(item)) {
    const slices = slicesOf(part, coarse).map(({ outline, heightMm }) => ({
      outline: outline.map(place),
      heightMm: heightMm + liftMm,
    }));
    if (slices[0].outline.length > 4) {
      addRounded(mesh, part, slices);
    } else {
      mesh.paint(rgb(part.colour));
      mesh.block(slices[0].outline, slices[0].heightMm, slices[1].heightMm);
    }
  }
}

export function addFurniture(site: Site): void {
  const { items } = site.layout.floor;
  for (const item of [...items].sort((a, b) => a.heightMm - b.heightMm)) {
    addItem(site, item, items.length > MOST_FINE_ITEMS);
  }
}
