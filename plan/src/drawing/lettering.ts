import { advance, directionAt, leftOf } from '../geometry';
import type { Point } from '../model';
import { type Labels, LENGTH_FONT_PX, type LengthLabel, NAME_FONT_PX, type RoomLabel, type Tone } from './labels';
import { type Ink, linesPath, pathPoint, type Shape } from './shapes';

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

const TONES: Record<Tone, { line: Ink; fill: Ink; edge: Ink; text: Ink }> = {
  plain: { line: 'strongLine', fill: 'card', edge: 'strongLine', text: 'ink' },
  changed: { line: 'caution', fill: 'cautionTint', edge: 'caution', text: 'cautionInk' },
  selected: { line: 'blue', fill: 'blueFill', edge: 'blueFill', text: 'white' },
};

/** Half the height of a digit, in ems. */
const BASELINE_DROP = 0.36;

function pillPath({ centre, angleDeg, widthPx, heightPx }: LengthLabel | RoomLabel): string {
  const along = directionAt(angleDeg);
  const radiusPx = heightPx / 2;
  const corner = (x: number, y: number): string =>
    pathPoint(advance(advance(centre, along, x * (widthPx / 2 - radiusPx)), leftOf(along), y * radiusPx));
  const cap = `A${radiusPx} ${radiusPx} 0 0 1`;
  return `M${corner(-1, 1)}L${corner(1, 1)}${cap} ${corner(1, -1)}L${corner(-1, -1)}${cap} ${corner(-1, 1)}Z`;
}

function lengthWords({ text, centre, angleDeg, tone }: LengthLabel): Words {
  const at = advance(centre, directionAt(angleDeg + 90), LENGTH_FONT_PX * BASELINE_DROP);
  return { text, at, angleDeg, sizePx: LENGTH_FONT_PX, ink: TONES[tone].text, bold: false };
}

function roomWords({ name, text, centre, angleDeg }: RoomLabel): Words[] {
  const at = (downPx: number): Point => advance(centre, directionAt(angleDeg + 90), downPx);
  const area: Words = { text, at: at(name ? 13 : 4), angleDeg, sizePx: LENGTH_FONT_PX, ink: 'softInk', bold: false };
  return name ? [{ text: name, at: at(-2), angleDeg, sizePx: NAME_FONT_PX, ink: 'ink', bold: true }, area] : [area];
}

/** Over a photo, which has words of its own, a room's label needs a ground. */
export function letteringOf({ lengths, rooms }: Labels, isOverPhoto = false): Lettering {
  const grounds: Shape[] = isOverPhoto
    ? [
        {
          path: rooms.map((room) => pillPath({ ...room, widthPx: room.widthPx + room.heightPx / 2 })).join(''),
          fill: 'blueTint',
        },
      ]
    : [];
  const byTone = Object.entries(TONES)
    .map(([tone, inks]) => ({ inks, labels: lengths.filter((label) => label.tone === tone) }))
    .filter(({ labels }) => labels.length > 0);
  return {
    shapes: [
      ...grounds,
      ...byTone.map(({ inks, labels }) => ({
        path: linesPath(labels.flatMap(({ lines }) => lines)),
        stroke: inks.line,
      })),
      ...byTone.map(({ inks, labels }) => ({
        path: labels.map(pillPath).join(''),
        fill: inks.fill,
        stroke: inks.edge,
      })),
    ],
    words: [...rooms.flatMap(roomWords), ...lengths.map(lengthWords)],
  };
}
