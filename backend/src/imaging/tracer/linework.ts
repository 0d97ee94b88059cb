import { type Box, boxesTouch } from '@planner/plan/geometry';
import { areaOf, bestBy, boxOver, combine, type GrayImage, levelAt, longSideOf, sum } from '../grayImage';
import { blurred, closed, type Component, connectedComponents, maskOfComponents } from '../openCv';
import { blackOf } from './lighting';

/** The drawing's marks, without the lettering and symbols that stand apart from it. */
export interface Linework {
  /** Every mark, however faint: window lines and door swings are among these. */
  readonly marks: GrayImage;
  /** The same with the small ones that touch nothing, such as letters and the doors in the middle of a wardrobe. */
  readonly allMarks: GrayImage;
  readonly tones: GrayImage;
  /** The tone of the darkest strokes. */
  readonly black: number;
  /** Frames, bars and logos that are no part of the drawing. */
  readonly borders?: GrayImage;
  /** Round all the marks, and so at least the extent. */
  readonly bounds: Box;
  readonly extent: Box;
  /** The long side of the drawing, or of one floor where several stand side by side. All sizes are judged against it. */
  readonly planPx: number;
}

export const toneBetween = ({ black }: Pick<Linework, 'black'>, share: number): number => black + share * (255 - black);

/** Whether a component leaves the middle of its box empty, as a frame with a title block does. */
function keepsToEdge({ label, minX, minY, maxX, maxY }: Component, labels: Int32Array, width: number): boolean {
  const [insetX, insetY] = [maxX - minX, maxY - minY].map((px) => Math.round(px / 4));
  for (let y = minY + insetY; y < maxY - insetY; y++) {
    if (labels.subarray(y * width + minX + insetX, y * width + maxX - insetX).includes(label)) return false;
  }
  return true;
}

export function lineworkOf(tones: GrayImage): Linework | undefined {
  const smooth = blurred(tones, 0.8);
  const black = blackOf(smooth);
  const ground = closed(smooth, 15);
  const dark = toneBetween({ black }, 0.6);
  const relief = combine(ground, smooth, (paper, value) => paper - value);
  // Most of the sheet is bare, so the middling relief is the grain of the paper and the camera.
  const contrast = 0.055 * (255 - black) + 2.5 * levelAt(relief, 0.6);
  const all = combine(smooth, relief, (value, depth) => value < dark || depth > contrast);
  const found = connectedComponents(all);
  const { components, labels } = found;
  const darkPx = new Uint32Array(components.length + 1);
  for (let i = 0; i < labels.length; i++) if (smooth.data[i] < dark) darkPx[labels[i]]++;

  const large = components.filter(
    (component) => longSideOf(component) > tones.width / 16 && darkPx[component.label] > 0,
  );
  const borders = large.filter((outer) => {
    const others = large.filter((component) => component !== outer);
    // The bars of a screenshot lie along the picture's edge, and the drawing stands apart from them.
    const isAtEdge = outer.minX === 0 || outer.minY === 0 || outer.maxX === all.width || outer.maxY === all.height;
    const isDrawing = (other: Component): boolean =>
      areaOf(other) > 0.12 * all.data.length && darkPx[other.label] > 0.05 * areaOf(other);
    const isBar = outer.areaPx > 0.45 * areaOf(outer) && longSideOf(outer) > 0.3 * Math.min(all.width, all.height);
    const isFrame = (): boolean => areaOf(outer) > 0.6 * all.data.length && keepsToEdge(outer, labels, all.width);
    if (isAtEdge && (isBar || (others.some(isDrawing) && isFrame()))) return true;
    // An agent's logo is a solid block, thicker than any wall.
    const isBlock = darkPx[outer.label] > 0.7 * areaOf(outer) && areaOf(outer) / longSideOf(outer) > all.width / 14;
    if (isBlock && others.some(isDrawing)) return true;
    if (areaOf(outer) < 0.8 * all.data.length || !keepsToEdge(outer, labels, all.width)) return false;
    // A border round the sheet holds a drawing. The outer wall of a one-room plan holds little more than its name.
    const othersPx = sum(others.map(({ areaPx }) => areaPx));
    return others.length > 0 && areaOf(boxOver(others)) > 0.25 * areaOf(outer) && othersPx > outer.areaPx / 3;
  });
  const drawn = large.filter((component) => !borders.includes(component));
  const main = bestBy(drawn, (component) => darkPx[component.label] * longSideOf(component));
  if (!main) return undefined;

  const peers = drawn.filter(
    (component) => areaOf(component) > 0.2 * areaOf(main) && darkPx[component.label] > darkPx[main.label] / 8,
  );
  const extent = boxOver(peers);
  const areApart = peers.every((a) => peers.every((b) => a === b || !boxesTouch(a, b)));
  const planPx = areApart ? Math.max(0.55 * longSideOf(extent), ...peers.map(longSideOf)) : longSideOf(extent);
  const reachesPlan = (component: Component): boolean =>
    Math.max(
      extent.minX - component.maxX,
      component.minX - extent.maxX,
      extent.minY - component.maxY,
      component.minY - extent.maxY,
    ) < 0 || longSideOf(component) > planPx / 3;
  const kept = new Set(
    components.filter((one) => longSideOf(one) > planPx / 16 && !borders.includes(one) && reachesPlan(one)),
  );
  const marks = maskOfComponents(found, (component) => kept.has(component));
  const borderMask =
    borders.length > 0 ? maskOfComponents(found, (component) => borders.includes(component)) : undefined;
  return {
    marks,
    allMarks: all,
    borders: borderMask,
    bounds: boxOver([extent, ...kept]),
    tones: smooth,
    black,
    extent,
    planPx,
  };
}
