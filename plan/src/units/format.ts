import type { Units } from '../model';

export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 12 * MM_PER_INCH;

const halfInches = (mm: number): number => Math.round((Math.abs(mm) * 2) / MM_PER_INCH);
const inchText = (halves: number): string => `${halves === 1 ? '' : halves >> 1}${halves % 2 ? '½' : ''}"`;

/** `4.00 m`, `3.655 m`, `12' 0"` or `12' 6½"`. */
export function formatLength(mm: number, units: Units): string {
  if (units === 'metric') {
    const wholeMm = Math.round(mm);
    return `${(wholeMm / 1000).toFixed(wholeMm % 10 === 0 ? 2 : 3)} m`;
  }
  const halves = halfInches(mm);
  return `${mm < 0 && halves > 0 ? '-' : ''}${Math.floor(halves / 24)}' ${inchText(halves % 24)}`;
}

/** For thicknesses, openings and furniture: `762 mm` or `30"`. */
export function formatSmallLength(mm: number, units: Units): string {
  return units === 'metric' ? `${Math.round(mm)} mm` : inchText(halfInches(mm));
}

/** `12.0 m²` or `129 sq ft`. */
export function formatArea(mm2: number, units: Units): string {
  return units === 'metric'
    ? `${(Math.round(mm2 / 100_000) / 10).toFixed(1)} m²`
    : `${Math.round(mm2 / MM_PER_FOOT ** 2)} sq ft`;
}

/** A sentence in which no line can break between a figure and its unit. */
export const withUnitsAttached = (text: string): string => text.replace(/(\d) (?=mm?\b)/g, '$1\u00a0');
