import type { Units } from '../model';
import { MM_PER_INCH } from '../units';

/** In whole points of 1/72 inch, which is all that Android's printing takes. */
export interface Paper {
  readonly name: string;
  readonly widthPt: number;
  readonly heightPt: number;
}

export interface PageSetup {
  readonly paper: Paper;
  /** 50 for 1:50. */
  readonly scale: number;
}

/** Makes the Editor's 11 px lengths about 7 pt high on paper. */
export const PX_PER_PT = 1.6;

export const pxPerMmAt = (scale: number): number => (PX_PER_PT * 72) / MM_PER_INCH / scale;

const paper = (name: string, widthPt: number, heightPt: number): Paper => ({ name, widthPt, heightPt });

/** The imperial scales start at a quarter and an eighth of an inch to the foot. The last ones hold 20 km. */
const STANDARDS: Record<Units, { papers: Paper[]; scales: number[] }> = {
  metric: {
    papers: [
      paper('A4', 595, 842),
      paper('A3', 842, 1191),
      paper('A2', 1191, 1684),
      paper('A1', 1684, 2384),
      paper('A0', 2384, 3370),
    ],
    scales: [50, 100, 200, 500, 1_000, 5_000, 10_000, 50_000],
  },
  imperial: {
    papers: [
      paper('Letter', 612, 792),
      paper('Tabloid', 792, 1224),
      paper('ANSI C', 1224, 1584),
      paper('ANSI D', 1584, 2448),
      paper('ANSI E', 2448, 3168),
    ],
    scales: [48, 96, 192, 480, 1_200, 4_800, 12_000, 48_000],
  },
};

const bothWays = (upright: Paper, scale: number): PageSetup[] => [
  { paper: upright, scale },
  { paper: paper(upright.name, upright.heightPt, upright.widthPt), scale },
];

/** Best first. The home printer's paper is tried at two scales; then the paper grows before the scale shrinks. */
export function pageSetups(units: Units): PageSetup[] {
  const { papers, scales } = STANDARDS[units];
  const [finest, usual, ...coarser] = scales;
  return [
    ...bothWays(papers[0], finest),
    ...papers.flatMap((each) => bothWays(each, usual)),
    ...coarser.flatMap((scale) => bothWays(papers[papers.length - 1], scale)),
  ];
}
