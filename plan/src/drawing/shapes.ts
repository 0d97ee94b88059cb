import type { Ring, Segment } from '../geometry';
import type { Point } from '../model';

export const ROOM_TINTS = ['roomBlue', 'roomPeach', 'roomMint', 'roomLilac'] as const;

/** A colour by its name in the app's palette. */
export type Ink =
  | (typeof ROOM_TINTS)[number]
  | 'masonry'
  | 'card'
  | 'line'
  | 'gridLine'
  | 'strongLine'
  | 'ink'
  | 'softInk'
  | 'disabledInk'
  | 'white'
  | 'blue'
  | 'blueFill'
  | 'blueTint'
  | 'caution'
  | 'cautionInk'
  | 'cautionTint'
  | 'bad';

/** An SVG path in millimetres, filled by the nonzero rule. Lines keep their width on screen at any zoom. */
export interface Shape {
  readonly path: string;
  readonly fill?: Ink;
  readonly fillOpacity?: number;
  readonly stroke?: Ink;
  readonly strokePx?: number;
  readonly dashed?: boolean;
}

const DASH_PX = 4;

export const pathPoint = ({ x, y }: Point): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export const ringsPath = (rings: readonly Ring[]): string =>
  rings.map((ring) => `M${ring.map(pathPoint).join('L')}Z`).join('');

export const linesPath = (lines: readonly Segment[]): string =>
  lines.map(({ from, to }) => `M${pathPoint(from)}L${pathPoint(to)}`).join('');

export function circlesPath(centres: readonly Point[], radiusMm: number): string {
  const half = (dx: number): string => `a${radiusMm} ${radiusMm} 0 1 0 ${dx} 0`;
  return centres.map(({ x, y }) => `M${x - radiusMm} ${y}${half(2 * radiusMm)}${half(-2 * radiusMm)}Z`).join('');
}

export interface PathAttributes {
  readonly d: string;
  readonly fill: string;
  readonly fillOpacity?: number;
  readonly stroke: string;
  readonly strokeWidth: number;
  readonly strokeDasharray?: string;
  readonly strokeLinejoin: 'round';
}

/** What an SVG `path` needs to draw the shape inside a group that is scaled by `pxPerMm`. */
export function pathAttributes(shape: Shape, inks: Readonly<Record<Ink, string>>, pxPerMm: number): PathAttributes {
  return {
    d: shape.path,
    fill: shape.fill ? inks[shape.fill] : 'none',
    fillOpacity: shape.fillOpacity,
    stroke: shape.stroke ? inks[shape.stroke] : 'none',
    strokeWidth: (shape.strokePx ?? 1) / pxPerMm,
    strokeDasharray: shape.dashed ? `${DASH_PX / pxPerMm} ${DASH_PX / pxPerMm}` : undefined,
    strokeLinejoin: 'round',
  };
}
