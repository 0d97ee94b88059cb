import { type CatalogItem, elevationMm, type Part, partsOf, placing, slicesOf } from '@planner/plan/catalogue';
import { DEFAULT_CEILING_HEIGHT_MM, type Point } from '@planner/plan/model';
import { bestBy, sum } from '../grayImage';
import { mixed, type RgbColour, rgbOfHex } from './colours';

/** x runs right, y towards the camera and z up, in millimetres from the middle of the group's floor. */
export interface StageVertex extends Point {
  readonly z: number;
}

/** A flat, convex piece of an item's surface. */
export interface ItemFacet {
  readonly corners: readonly StageVertex[];
  readonly colour: RgbColour;
  readonly glows: boolean;
  readonly isRug: boolean;
}

const SPACING_MM = 180;
const RUG_HEIGHT_MM = 100;

const volumeOf = (part: Part): number =>
  (part.maxX - part.minX) * (part.maxY - part.minY) * (part.topMm - part.bottomMm);

/** A colour goes on the upholstery, or on the body of an item that has none. */
function takesColour(part: Part, parts: readonly Part[]): boolean {
  const isSoft = ({ shape }: Part): boolean => shape === 'soft';
  return parts.some(isSoft) ? isSoft(part) : part.colour === bestBy(parts, volumeOf)?.colour;
}

function facetsOf({ id, defaults }: CatalogItem, centre: Point, rotationDeg: number, colour?: RgbColour): ItemFacet[] {
  const item = { id, catalogId: id, ...defaults, ...centre, rotationDeg };
  const place = placing(item);
  const liftMm = elevationMm(item, DEFAULT_CEILING_HEIGHT_MM);
  const parts = partsOf(item);
  return parts.flatMap((part) => {
    const own = rgbOfHex(part.colour);
    const look = {
      colour: colour && takesColour(part, parts) ? mixed(own, colour, 0.9) : own,
      glows: part.glows === true,
      isRug: defaults.heightMm <= RUG_HEIGHT_MM,
    };
    const rings = slicesOf(part).map(({ outline, heightMm }) =>
      outline.map((point) => ({ ...place(point), z: heightMm + liftMm })),
    );
    const sides = rings.slice(1).flatMap((upper, level) =>
      upper.map((_, i) => {
        const next = (i + 1) % upper.length;
        return [rings[level][i], rings[level][next], upper[next], upper[i]];
      }),
    );
    return [rings[0], ...sides, rings[rings.length - 1]].map((corners) => ({ corners, ...look }));
  });
}

/** Items stand in a row, over any rug and under any hanging light, and the whole group is turned. */
export function staged(items: readonly CatalogItem[], turnDeg: number, colour?: RgbColour): ItemFacet[] {
  const levelOf = ({ role, defaults }: CatalogItem): number =>
    role === 'hanging' ? 2 : +(defaults.heightMm > RUG_HEIGHT_MM);
  const turned = placing({
    id: '',
    catalogId: '',
    x: 0,
    y: 0,
    rotationDeg: turnDeg,
    widthMm: 0,
    depthMm: 0,
    heightMm: 0,
  });
  return [0, 1, 2].flatMap((level) => {
    const row = items.filter((item) => levelOf(item) === level);
    const slotsMm = row.map(({ defaults }) => defaults.widthMm + SPACING_MM);
    return row.flatMap((item, i) => {
      const x = sum(slotsMm.slice(0, i)) + (slotsMm[i] - sum(slotsMm)) / 2;
      const y = level === 0 ? item.defaults.depthMm / 4 : 0;
      return facetsOf(item, turned({ x, y }), turnDeg, colour);
    });
  });
}
