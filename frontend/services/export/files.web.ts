import { svgOf } from '@planner/plan/printing';
import { PALETTES } from '@/config/theme';
import { NEEDS_CONNECTION } from '../failures';
import { blankCanvas } from './canvas';
import { pngSize } from './easel';
import type * as Phone from './files';

/** The browser reads the file some time after the click, and does not say when. */
const LINK_LIFE_MS = 60_000;

function download(file: Blob, fileName: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}

export const deliverPdf: typeof Phone.deliverPdf = async (plan, fileName) => {
  // The PDF library is large, so it is fetched at the first export.
  const { writePdf } = await import('./writePdf').catch(() => Promise.reject(new Error(NEEDS_CONNECTION)));
  download(new Blob([await writePdf(plan)], { type: 'application/pdf' }), fileName);
};

export const deliverPng: typeof Phone.deliverPng = async (printout, fileName) => {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svgOf(printout, PALETTES.light))}`;
  await image.decode();
  const size = pngSize(printout);
  const context = blankCanvas(size);
  context.drawImage(image, 0, 0, size.widthPx, size.heightPx);
  const file = await new Promise<Blob | null>((resolve) => context.canvas.toBlob(resolve, 'image/png'));
  if (!file) throw new Error('This browser could not make the picture.');
  download(file, fileName);
};
