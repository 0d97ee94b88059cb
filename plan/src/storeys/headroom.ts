import { edgesOf, midpoint, type Ring, type Segment, signedAreaMm2 } from '../geometry';
import { memoize, type Space } from '../layout';
import { ceilingHeightAt, partsUnder } from './ceilings';
import type { Storey } from './types';

/** Floor under a lower ceiling than this is not counted as usable. */
export const USABLE_HEIGHT_MM = 1_500;
export const STANDING_HEIGHT_MM = 2_000;

/** Where on a floor the ceiling is under one height. */
export interface LowZone {
  readonly heightMm: number;
  readonly rings: readonly Ring[];
  /** The edges at which the ceiling is just that high. The zone lies to the right of each. */
  readonly contours: readonly Segment[];
}

/** How far a point that clipping has rounded can be from the height that it was cut at. */
const CONTOUR_ERROR_MM = 2;

function lowZoneOf(storey: Storey, heightMm: number): LowZone {
  const parts = storey.layout.spaces.map((space) => ({ space, rings: partsUnder(storey, space, heightMm) }));
  const contours = parts.flatMap(({ space, rings }) =>
    rings.flatMap(edgesOf).filter(({ from, to }) => {
      const middle = midpoint(from, to);
      const samples = [midpoint(from, middle), midpoint(middle, to)];
      return samples.every((point) => Math.abs(ceilingHeightAt(storey, point, space) - heightMm) < CONTOUR_ERROR_MM);
    }),
  );
  return { heightMm, rings: parts.flatMap(({ rings }) => rings), contours };
}

/** Under 2 m, and under 1.5 m. A floor with no slope has neither. */
export const lowZonesOf = memoize((storey: Storey): readonly LowZone[] =>
  storey.floor.slopes?.length ? [STANDING_HEIGHT_MM, USABLE_HEIGHT_MM].map((mm) => lowZoneOf(storey, mm)) : [],
);

/** A room's area with 1.5 m of headroom or more. Undefined if that is all of it. */
export function usableAreaMm2(storey: Storey, space: Space): number | undefined {
  const low = partsUnder(storey, space, USABLE_HEIGHT_MM);
  return low.length === 0 ? undefined : low.reduce((mm2, ring) => mm2 - signedAreaMm2(ring), space.areaMm2);
}
