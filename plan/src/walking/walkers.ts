import { isWithin, type Outcome, type Range, refuse, type Units } from '../model';
import { formatSmallLength } from '../units';

/** Who is walking. It is a circle on the plan. */
export interface Walker {
  readonly kind: 'foot' | 'wheelchair';
  readonly widthMm: number;
  readonly eyeMm: number;
  readonly highestSillMm: number;
  /** It passes over an item that is no higher than this. */
  readonly highestItemMm: number;
}

export const ON_FOOT: Walker = { kind: 'foot', widthMm: 400, eyeMm: 1_600, highestSillMm: 250, highestItemMm: 100 };
export const WHEELCHAIR: Walker = {
  kind: 'wheelchair',
  widthMm: 760,
  eyeMm: 1_200,
  highestSillMm: 15,
  highestItemMm: 15,
};
export const WALKERS = { foot: ON_FOOT, wheelchair: WHEELCHAIR } as const;

const WALKER_WIDTH_MM: Range = { min: 300, max: 1_500 };
/** Anything lower than this over the walker stops it. */
export const HEADROOM_MM = 1_750;

export function withWidth(walker: Walker, widthMm: number, units: Units): Outcome<Walker> {
  if (isWithin(widthMm, WALKER_WIDTH_MM)) return { ...walker, widthMm };
  const [min, max] = [WALKER_WIDTH_MM.min, WALKER_WIDTH_MM.max].map((mm) => formatSmallLength(mm, units));
  return refuse(`Type a width from ${min} to ${max}.`);
}
