import type { Box } from '@planner/plan/geometry';
import { areaOf, levelAt, mapImage, type GrayImage } from '../grayImage';
import type { Pixels } from '../types';
import { connectedComponents, greyOf, openCvReady } from '../openCv';
import { mixed, type RgbColour } from './colours';
import { furnish } from './furnish';
import { repaint } from './repaint';
import type { ParsedPrompt } from './parsePrompt';

export interface PreviewJob extends ParsedPrompt {
  readonly photo: Pixels;
  readonly mask?: GrayImage;
}

/** What white would look like in this room, judged from its brighter parts. */
function lightIn({ data }: Pixels, grey: GrayImage): RgbColour {
  const bright = levelAt(grey, 0.8);
  const totals = [0, 0, 0];
  let count = 0;
  grey.data.forEach((value, i) => {
    if (value < bright) return;
    count++;
    for (let channel = 0; channel < 3; channel++) totals[channel] += data[3 * i + channel];
  });
  return mixed(
    totals.map((total) => total / count),
    [255, 255, 255],
    0.4,
  );
}

/** The separate marked patches from left to right, at most so many of the largest. */
function patchesOf(mask: GrayImage, most: number): Box[] {
  const patches = connectedComponents(mapImage(mask, (cover) => cover > 0)).components.sort(
    (a, b) => areaOf(b) - areaOf(a),
  );
  return patches
    .filter((patch, i) => i < most && areaOf(patch) > areaOf(patches[0]) / 12)
    .sort((a, b) => a.minX - b.minX);
}

/** The built-in redesign. It draws on the photo that it is given. */
export async function drawPreview({ photo, mask, items, itemColour, paint }: PreviewJob): Promise<Pixels> {
  await openCvReady;
  const { width, height } = photo;
  const grey = greyOf(photo);
  const light = lightIn(photo, grey);
  if (paint && mask) repaint(photo, mask, grey, paint);

  const hanging = items.filter(({ role }) => role === 'hanging');
  const [top, bottom] = hanging.length === items.length ? [0, 0.3] : [hanging.length > 0 ? 0.1 : 0.45, 0.92];
  const areas = mask
    ? patchesOf(mask, items.length)
    : [{ minX: 0.2 * width, maxX: 0.8 * width, minY: top * height, maxY: bottom * height }];
  // The patches share the items from left to right, but lights take the highest.
  if (hanging.length > 0) areas.sort((a, b) => a.minY - b.minY);
  const inTurn = [...hanging, ...items.filter((item) => !hanging.includes(item))];
  areas
    .map((area, i) => ({ area, own: inTurn.filter((_, n) => Math.floor((n * areas.length) / items.length) === i) }))
    .sort((a, b) => a.area.maxY - b.area.maxY)
    .forEach(({ area, own }) => furnish(photo, own, area, light, itemColour));
  return photo;
}
