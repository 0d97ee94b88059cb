import type { Dimension, Ring } from '../geometry';
import type { Point } from '../model';

/** Worst first. */
export const FINDING_KINDS = [
  'unreachable',
  'stair',
  'clash',
  'squeeze',
  'door',
  'turning',
  'covered',
  'unclosed',
] as const;

/** Something that is wrong with a layout. */
export interface Finding {
  readonly kind: (typeof FINDING_KINDS)[number];
  /** A whole sentence, in the user's units. */
  readonly message: string;
  readonly floorId: string;
  /** What to look at. */
  readonly at: Point;
  readonly outlines: readonly Ring[];
  readonly dimension?: Dimension;
  /** The way that leads to it from the entrance. */
  readonly path?: readonly Point[];
}
