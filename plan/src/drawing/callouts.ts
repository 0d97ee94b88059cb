import { advance, type Box, boxAround, clamp, directionAt, type Segment } from '../geometry';
import type { Note, Point } from '../model';
import { toPixels } from './camera';
import { type Callout, type LabelView, LENGTH_FONT_PX, type Lettering, outlineOfLabel, type Words } from './labelTypes';
import { circlesPath, type Ink, linesPath, ringsPath, type Shape } from './shapes';
import { widthEms, wrapText } from './text';

const LINE_PX = 13;
const LINE_EMS = 15;
const TURNS_DEG = [0, 30, -30, 60, -60, 90, -90, 120, -120, 150, -150, 180];
const NOTE_GAPS_PX = [9, 24, 44, 70];
const PAPER_NOTE_GAPS_PX = [...NOTE_GAPS_PX, 110, 160, 220];
/** When the plan is shown smaller than this, notes would hide it, so only their pins show. */
const LEAST_NOTE_PX_PER_MM = 0.015;

const STYLES: Record<Callout['style'], { fill: Ink; edge?: Ink; ink: Ink; bold: boolean; dotPx: number }> = {
  plain: { fill: 'card', ink: 'softInk', bold: false, dotPx: 1.5 },
  measured: { fill: 'card', edge: 'ink', ink: 'ink', bold: true, dotPx: 1.5 },
  mark: { fill: 'blueTint', edge: 'blue', ink: 'ink', bold: true, dotPx: 0 },
  note: { fill: 'cautionTint', edge: 'caution', ink: 'ink', bold: false, dotPx: 3.5 },
};

/** Centred on its target, until it is placed. */
export function calloutAt(target: Point, text: string, style: Callout['style']): Callout {
  const rows = wrapText(text, LINE_EMS);
  const paddingPx = style === 'note' ? 6 : 2;
  const widthPx = Math.max(...rows.map(widthEms)) * LENGTH_FONT_PX + paddingPx + 2;
  return {
    target,
    text,
    style,
    rows,
    centre: target,
    angleDeg: 0,
    widthPx,
    heightPx: rows.length * LINE_PX + paddingPx,
  };
}

/** The places at each gap from the target, the nearest first, and at each gap those toward `headingDeg` first. */
export function* placesAround(callout: Callout, headingDeg: number, gapsPx: readonly number[]): Generator<Callout> {
  for (const gapPx of gapsPx) {
    for (const turnDeg of TURNS_DEG) {
      const way = directionAt(headingDeg + turnDeg);
      const [acrossPx, downPx] = [callout.widthPx / 2 + gapPx, callout.heightPx / 2 + gapPx];
      const reachPx = Math.min(acrossPx / Math.abs(way.x), downPx / Math.abs(way.y));
      yield { ...callout, centre: advance(callout.target, way, reachPx) };
    }
  }
}

/** From the target to the nearest point of the box. */
export function leaderOf(callout: Callout): Segment {
  const { minX, minY, maxX, maxY } = boxAround(outlineOfLabel(callout));
  const { target } = callout;
  return { from: target, to: { x: clamp(target.x, minX, maxX), y: clamp(target.y, minY, maxY) } };
}

/** The pin alone, for a note whose text has no room. */
export const notePin = (note: Note, { camera }: LabelView): Callout => ({
  ...calloutAt(toPixels(camera, note), '', 'note'),
  rows: [],
  widthPx: 0,
  heightPx: 0,
  noteId: note.id,
});

export function isInFrame(callout: Callout, frame: Box): boolean {
  const { minX, minY, maxX, maxY } = boxAround(outlineOfLabel(callout, 1));
  return minX >= frame.minX && maxX <= frame.maxX && minY >= frame.minY && maxY <= frame.maxY;
}

/** Paper cannot be panned or zoomed, so there the whole text must be in the frame, however far from its pin. */
export function placesOfNote(note: Note, { camera, frame, mostLabels }: LabelView): Iterable<Callout> {
  const callout = { ...calloutAt(toPixels(camera, note), note.text, 'note'), noteId: note.id };
  if (mostLabels !== undefined) {
    return [...placesAround(callout, 90, PAPER_NOTE_GAPS_PX)].filter((place) => isInFrame(place, frame));
  }
  return camera.pxPerMm < LEAST_NOTE_PX_PER_MM ? [] : placesAround(callout, 90, NOTE_GAPS_PX);
}

function wordsOf({ rows, centre, style }: Callout): Words[] {
  const { ink, bold } = STYLES[style];
  return rows.map((text, row) => {
    const at = { x: centre.x, y: centre.y + (row - (rows.length - 1) / 2) * LINE_PX + 4 };
    return { text, at, angleDeg: 0, sizePx: LENGTH_FONT_PX, ink, bold };
  });
}

export function calloutLettering(callouts: readonly Callout[]): Lettering {
  const shapes = Object.entries(STYLES).flatMap(([style, { fill, edge, dotPx }]): Shape[] => {
    const alike = callouts.filter((callout) => callout.style === style);
    if (alike.length === 0) return [];
    const targets = alike.map(({ target }) => target);
    const line = edge ?? 'softInk';
    return [
      { path: linesPath(alike.map(leaderOf)), stroke: line },
      { path: ringsPath(alike.map((callout) => outlineOfLabel(callout))), fill, stroke: edge },
      ...(dotPx > 0 ? [{ path: circlesPath(targets, dotPx), fill: line }] : []),
    ];
  });
  return { shapes, words: callouts.flatMap(wordsOf) };
}
