import { ringsPath } from '../drawing';
import type { Ring } from '../geometry';
import type { Point, Units } from '../model';
import { MM_PER_FOOT } from '../units';
import { caption, type PagePart } from './printout';

const LONGEST_PX = 240;
const THICKNESS_PX = 6;
const UNITS = { metric: { mm: 1000, sign: 'm' }, imperial: { mm: MM_PER_FOOT, sign: 'ft' } };

/** A chequered bar of 1, 2 or 5 times a power of ten in metres or feet, standing on `corner`. */
export function scaleBar(corner: Point, pxPerMm: number, units: Units): PagePart {
  const { mm, sign } = UNITS[units];
  const most = LONGEST_PX / (pxPerMm * mm);
  const power = 10 ** Math.floor(Math.log10(most));
  const digit = [5, 2].find((each) => each * power <= most) ?? 1;
  const lengthPx = digit * power * mm * pxPerMm;
  const stepCount = digit === 2 ? 4 : 5;

  const top = corner.y - THICKNESS_PX;
  const steps = Array.from({ length: stepCount }, (_, index): Ring => {
    const [left, right] = [index, index + 1].map((edge) => corner.x + (edge * lengthPx) / stepCount);
    return [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: corner.y },
      { x: left, y: corner.y },
    ];
  });
  return {
    shapes: [
      { path: ringsPath(steps.filter((_, index) => index % 2 === 0)), fill: 'ink' },
      { path: ringsPath(steps), stroke: 'ink', strokePx: 0.75 },
    ],
    words: [
      caption('0', { x: corner.x, y: top - 5 }, { anchor: 'middle' }),
      caption(`${digit * power} ${sign}`, { x: corner.x + lengthPx, y: top - 5 }, { anchor: 'middle' }),
    ],
  };
}
