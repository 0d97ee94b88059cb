import type { Units } from '../model';
import { MM_PER_INCH } from '../units';

/** In whole points of 1/72 inch, which is all that Android's printing takes. */
export interface Paper {
  readonly name: string;
  readonly widthPt: number;
  readonly heightPt: number;
}

export interface PageSetup {
  /** Upright or sideways. */
  readonly paper: Paper;
  /** 50 for 1:50. */
  readonly scale: number;
}

/** Makes the Editor's 11 px lengths about 7 pt high on paper. */
export const PX_PER_PT = 1.6;

export const pxPerMmAt = (scale: number): number => (PX_PER_PT * 72) / MM_PER_INCH / scale;

const paper = (name: string, widthPt: number, heightPt: number): Paper => ({ name, widthPt, heightPt });

/** Upright, the smallest first. */
export const PAPERS: Record<Units, readonly Paper[]> = {
  metric: [
    paper('A4', 595, 842),
    paper('A3', 842, 1191),
    paper('A2', 1191, 1684),
    paper('A1', 1684, 2384),
    paper('A0', 2384, 3370),
  ],
  imperial: [
    paper('Letter', 612, 792),
    paper('Tabloid', 792, 1224),
    paper('ANSI C', 1224, 1584),
    paper('ANSI D', 1584, 2448),
    paper('ANSI E', 2448, 3168),
  ],
};

/** The architect's scales, by the inches that stand for a foot. */
const INCHES_TO_THE_FOOT = new Map([
  [16, '3/4'],
  [24, '1/2'],
  [32, '3/8'],
  [48, '1/4'],
  [64, '3/16'],
  [96, '1/8'],
  [192, '1/16'],
]);

/** The largest first. The last ones hold 20 km on the largest paper. */
const SCALES: Record<Units, readonly number[]> = {
  metric: [20, 25, 50, 75, 100, 200, 500, 1_000, 5_000, 10_000, 50_000],
  imperial: [...INCHES_TO_THE_FOOT.keys(), 480, 1_200, 4_800, 12_000, 48_000],
};

export function formatScale(scale: number): string {
  const inches = INCHES_TO_THE_FOOT.get(scale);
  return `1:${scale}${inches ? ` (${inches}" = 1' 0")` : ''}`;
}

/** The largest scale first, and upright before sideways. */
export const pageSetups = (upright: Paper, units: Units): PageSetup[] =>
  SCALES[units].flatMap((scale) => [
    { paper: upright, scale },
    { paper: paper(upright.name, upright.heightPt, upright.widthPt), scale },
  ]);
