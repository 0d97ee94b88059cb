import { type Box, directionAt, type Ring, type Segment } from '../geometry';
import type { Face, Space } from '../layout';
import type { Measurement, Point, Units } from '../model';
import type { Camera } from './camera';
import type { Ink, Shape } from './shapes';

export type Tone = 'plain' | 'selected' | 'changed';

/** Labels are in pixels, since text keeps its size at any zoom. */
export interface LabelBox {
  readonly centre: Point;
  readonly angleDeg: number;
  readonly widthPx: number;
  readonly heightPx: number;
  readonly text: string;
}

export interface LengthLabel extends LabelBox {
  readonly tone: Tone;
  /** The figure was typed. Any other only follows from the walls, and is drawn lighter. */
  readonly isMeasured: boolean;
  /** The dimension line and its end marks. */
  readonly lines: readonly Segment[];
  readonly face?: Face;
  readonly fieldKey?: string;
  /** The typed distance or diagonal that it shows. */
  readonly measurement?: Measurement;
}

/** Its text is the area, or is empty where only the name fits. */
export interface RoomLabel extends LabelBox {
  readonly name?: string;
  readonly namePx?: number;
  readonly space: Space;
}

/** A box of text with a leader line to what it is about. */
export interface Callout extends LabelBox {
  readonly target: Point;
  /** The text, wrapped. */
  readonly rows: readonly string[];
  readonly style: 'plain' | 'measured' | 'mark' | 'note';
  readonly noteId?: string;
}

export interface Labels {
  readonly callouts?: readonly Callout[];
  readonly lengths: readonly LengthLabel[];
  readonly rooms: readonly RoomLabel[];
}

export interface LabelView {
  readonly camera: Camera;
  /** The pixels to fill. Labels outside are left out. */
  readonly frame: Box;
  readonly units: Units;
  /** For paper, which holds more than a screen. */
  readonly mostLabels?: number;
}

export const LENGTH_FONT_PX = 11;
export const NAME_FONT_PX = 13;
/** A little over the average advance of a bold sans-serif, so that the text needs no measuring. */
const EMS_PER_CHARACTER = 0.57;

export const textWidthPx = (text: string, fontPx: number): number => text.length * fontPx * EMS_PER_CHARACTER;

/** This runs for every place that a label tries, so it makes no point but its corners. */
export function outlineOfLabel({ centre: { x, y }, angleDeg, widthPx, heightPx }: LabelBox, marginPx = 0): Ring {
  const along = directionAt(angleDeg);
  const endX = along.x * (widthPx / 2 + marginPx);
  const endY = along.y * (widthPx / 2 + marginPx);
  const topX = along.y * (heightPx / 2 + marginPx);
  const topY = -along.x * (heightPx / 2 + marginPx);
  return [
    { x: x - endX + topX, y: y - endY + topY },
    { x: x + endX + topX, y: y + endY + topY },
    { x: x + endX - topX, y: y + endY - topY },
    { x: x - endX - topX, y: y - endY - topY },
  ];
}

export function boxOfLabel({ centre: { x, y }, angleDeg, widthPx, heightPx }: LabelBox, marginPx = 0): Box {
  const along = directionAt(angleDeg);
  const cosine = Math.abs(along.x);
  const sine = Math.abs(along.y);
  const acrossPx = cosine * (widthPx / 2 + marginPx) + sine * (heightPx / 2 + marginPx);
  const downPx = sine * (widthPx / 2 + marginPx) + cosine * (heightPx / 2 + marginPx);
  return { minX: x - acrossPx, minY: y - downPx, maxX: x + acrossPx, maxY: y + downPx };
}

/** Claims a label's pixels, if they are free and in view. */
export type TakePlace<Label extends LabelBox = LabelBox> = (label: Label) => boolean;

/** One line of text, centred on its baseline at `at` and turned about that point. */
export interface Words {
  readonly text: string;
  readonly at: Point;
  readonly angleDeg: number;
  readonly sizePx: number;
  readonly ink: Ink;
  readonly bold: boolean;
}

/** Labels, ready to draw in pixels: the shapes first, then the words. */
export interface Lettering {
  readonly shapes: readonly Shape[];
  readonly words: readonly Words[];
}
