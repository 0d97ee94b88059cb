import { svgOf } from '@planner/plan/printing';
import { PALETTES } from '@/config/theme';
import { download, temporaryUrlOf } from '../device/deviceFiles.web';
import { NEEDS_CONNECTION } from '../api/failures';
import { blankCanvas } from './canvas';
import { pngSize } from './offscreenRenderer';
import type * as Phone from './files';

const downloadBlob = (file: Blob, name: string): void =>
  download({ uri: temporaryUrlOf(file), name, mimeType: file.type });

export const deliverPdf: typeof Phone.deliverPdf = async (plan, fileName) => {
  // The PDF library is large, so it is fetched at the first export.
  const { writePdf } = await import('./writePdf').catch(() => Promise.reject(new Error(NEEDS_CONNECTION)));
  downloadBlob(new Blob([await writePdf(plan)], { type: 'application/pdf' }), fileName);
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
  downloadBlob(file, fileName);
};
