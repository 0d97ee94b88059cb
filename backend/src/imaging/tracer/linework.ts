import { type Box, boxAround } from '@planner/plan/geometry';
import { areaOf, bestBy, combine, type GrayImage, levelAt, longSideOf, sum } from '../grayImage';
import { blurred, closed, type Component, connectedComponents, maskOfComponents } from '../openCv';
import { blackOf } from './lighting';

/** The drawing's marks, without the lettering and symbols that stand apart from it. */
export interface Linework {
  /** Every mark, however faint: window lines and door swings are among these. */
  readonly marks: GrayImage;
  readonly tones: GrayImage;
  /** The tone of the darkest strokes. */
  readonly black: number;
  readonly extent: Box;
  /** The drawing's long side, which all sizes are judged against. */
  readonly planPx: number;
}

export const toneBetween = ({ black }: Pick<Linework, 'black'>, share: number): number => black + share * (255 - black);

const boxOver = (components: readonly Component[]): Box =>
  boxAround(
    components.flatMap(({ minX, minY, maxX, maxY }) => [
      { x: minX, y: minY },
      { x: maxX, y: maxY },
    ]),
  );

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
    if (areaOf(outer) < 0.8 * all.data.length || !keepsToEdge(outer, labels, all.width)) return false;
    // A border round the sheet holds a drawing. The outer wall of a one-room plan holds little more than its name.
    const others = large.filter((component) => component !== outer);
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
  const planPx = longSideOf(extent);
  const reachesPlan = (component: Component): boolean =>
    Math.max(
      extent.minX - component.maxX,
      component.minX - extent.maxX,
      extent.minY - component.maxY,
      component.minY - extent.maxY,
    ) < 0 || longSideOf(component) > planPx / 3;
  const marks = maskOfComponents(
    found,
    (component) => longSideOf(component) > planPx / 16 && !borders.includes(component) && reachesPlan(component),
  );
  return { marks, tones: smooth, black, extent, planPx };
}
