import { advance, directionAt, leftOf } from '../geometry';
import { memoize } from '../layout';
import type { Point } from '../model';
import { calloutLettering } from './callouts';
import {
  type Labels,
  type Lettering,
  type Words,
  LENGTH_FONT_PX,
  type LengthLabel,
  NAME_FONT_PX,
  type RoomLabel,
  type Tone,
} from './labelTypes';
import { type Ink, linesPath, pathPoint, type Shape } from './shapes';

interface Inks {
  readonly line: Ink;
  readonly fill: Ink;
  readonly edge?: Ink;
  readonly text: Ink;
}

/** A typed length is bold and outlined, on a solid line. Any other has no outline, and its line is dashed. */
function inksOf(tone: Tone, isMeasured: boolean): Inks {
  if (tone === 'selected') return { line: 'blue', fill: 'blueFill', text: 'white' };
  if (tone === 'changed') {
    return { line: 'caution', fill: 'cautionTint', edge: isMeasured ? 'caution' : undefined, text: 'cautionInk' };
  }
  return isMeasured
    ? { line: 'softInk', fill: 'card', edge: 'ink', text: 'ink' }
    : { line: 'disabledInk', fill: 'card', text: 'softInk' };
}

const LOOKS = (['plain', 'changed', 'selected'] as const).flatMap((tone) =>
  [false, true].map((isMeasured) => ({ tone, isMeasured, inks: inksOf(tone, isMeasured) })),
);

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

/** A label that an edit has left alone is the same object, and keeps its paths and words. */
const pathsOf = memoize((label: LengthLabel) => ({ lines: linesPath(label.lines), pill: pillPath(label) }));

const lengthWords = memoize(({ text, centre, angleDeg, tone, isMeasured }: LengthLabel): Words => {
  const at = advance(centre, directionAt(angleDeg + 90), LENGTH_FONT_PX * BASELINE_DROP);
  return { text, at, angleDeg, sizePx: LENGTH_FONT_PX, ink: inksOf(tone, isMeasured).text, bold: isMeasured };
});

const roomWords = memoize(({ name, namePx = NAME_FONT_PX, text, centre, angleDeg }: RoomLabel): Words[] => {
  const at = (downPx: number): Point => advance(centre, directionAt(angleDeg + 90), downPx);
  const area: Words = { text, at: at(name ? 13 : 4), angleDeg, sizePx: LENGTH_FONT_PX, ink: 'softInk', bold: false };
  if (!name) return [area];
  const title: Words = {
    text: name,
    at: at(text ? -2 : namePx * BASELINE_DROP),
    angleDeg,
    sizePx: namePx,
    ink: 'ink',
    bold: true,
  };
  return text ? [title, area] : [title];
});

/** Over a photo, which has words of its own, a room's label needs a ground. */
export function letteringOf({ lengths, rooms, callouts = [] }: Labels, isOverPhoto = false): Lettering {
  const boxed = calloutLettering(callouts);
  const grounds: Shape[] = isOverPhoto
    ? [
        {
          path: rooms.map((room) => pillPath({ ...room, widthPx: room.widthPx + room.heightPx / 2 })).join(''),
          fill: 'blueTint',
        },
      ]
    : [];
  const byTone = LOOKS.map(({ tone, isMeasured, inks }) => ({
    inks,
    dashed: !isMeasured && tone !== 'selected',
    labels: lengths.filter((label) => label.tone === tone && label.isMeasured === isMeasured),
  })).filter(({ labels }) => labels.length > 0);
  return {
    shapes: [
      ...grounds,
      ...byTone.map(({ inks, labels, dashed }) => ({
        dashed,
        path: labels.map((label) => pathsOf(label).lines).join(''),
        stroke: inks.line,
      })),
      ...byTone.map(({ inks, labels }) => ({
        path: labels.map((label) => pathsOf(label).pill).join(''),
        fill: inks.fill,
        stroke: inks.edge,
      })),
      ...boxed.shapes,
    ],
    words: [...rooms.flatMap(roomWords), ...lengths.map(lengthWords), ...boxed.words],
  };
}
