import { type GrayImage, weightedQuantile } from '../grayImage';
import type { Pixels } from '../types';
import { luminanceOf, type RgbColour } from './colours';

/** Added to both sides of the ratio, so that the noise in a dark wall is not blown up when it is painted light. */
const NOISE_FLOOR = 45;

/** Paints the marked pixels. Each keeps its brightness against the rest of the area, which is its light and texture. */
export function repaint({ data }: Pixels, mask: GrayImage, grey: GrayImage, paint: RgbColour): void {
  const weights = new Array<number>(256).fill(0);
  mask.data.forEach((cover, i) => (weights[grey.data[i]] += cover));
  const usual = weightedQuantile(
    weights.map((weight, value) => ({ value, weight })),
    0.6,
  );
  mask.data.forEach((cover, i) => {
    if (cover === 0) return;
    const light = (luminanceOf(data[3 * i], data[3 * i + 1], data[3 * i + 2]) + NOISE_FLOOR) / (usual + NOISE_FLOOR);
    for (let channel = 0; channel < 3; channel++) {
      const plain = paint[channel];
      // Highlights approach white and never clip.
      const lit = light <= 1 ? plain * light : 255 - (255 - plain) / light ** 0.7;
      data[3 * i + channel] += ((lit - data[3 * i + channel]) * cover) / 255;
    }
  });
}
