import type { Side, WallEnd } from './sides';

/** Names a corner by the face that ends there, so that the name holds however the walls move. */
export interface CornerKey {
  readonly wallId: string;
  readonly side: Side;
  /** The end of the wall toward which the face runs into this corner. */
  readonly end: WallEnd;
  /** The wall that stops the face. Absent where it simply ends. */
  readonly meetsId?: string;
}

/**
 * A `length` runs along a wall and a `diagonal` straight across, each from corner to corner. A `distance` is taken
 * square between the two faces that end at the corners. So is a `size`, which stands for the lengths that span it.
 */
export const SPAN_KINDS = ['length', 'diagonal', 'distance', 'size'] as const;

export interface SpanMeasurement {
  readonly id: string;
  readonly kind: (typeof SPAN_KINDS)[number];
  readonly from: CornerKey;
  readonly to: CornerKey;
  readonly mm: number;
}

export interface AngleMeasurement {
  readonly id: string;
  readonly kind: 'angle';
  readonly corner: CornerKey;
  /** Between the two faces, up to 180. */
  readonly degrees: number;
}

export interface ThicknessMeasurement {
  readonly id: string;
  readonly kind: 'thickness';
  readonly wallId: string;
  readonly mm: number;
}

/** From a corner of its wall to the opening's nearer edge. */
export interface OpeningMeasurement {
  readonly id: string;
  readonly kind: 'opening';
  readonly openingId: string;
  readonly corner: CornerKey;
  readonly mm: number;
}

/** From the face that ends at the corner to the divider's middle, square to the divider. */
export interface DividerMeasurement {
  readonly id: string;
  readonly kind: 'divider';
  readonly dividerId: string;
  readonly corner: CornerKey;
  readonly mm: number;
}

/** A number that the user typed. The walls are solved to agree with it. */
export type Measurement =
  SpanMeasurement | AngleMeasurement | ThicknessMeasurement | OpeningMeasurement | DividerMeasurement;
