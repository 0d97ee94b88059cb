import { type Design, type Floor, isRefusal, type Outcome } from '@planner/plan/model';
import { type Comparison, documentOf, imageOf } from '@planner/plan/printing';
import type { OffscreenRenderer } from './offscreenRenderer';
import { fileNameOf } from './fileName';
import { deliverPdf, deliverPng } from './files';

function accepted<T>(outcome: Outcome<T>): T {
  if (isRefusal(outcome)) throw new Error(outcome.refused);
  return outcome;
}

/** Opens the share sheet on a phone, and downloads in a browser. Throws the reason if it cannot. */
export async function exportPdf(design: Design & Comparison): Promise<void> {
  await deliverPdf(accepted(documentOf(design)), fileNameOf(design.name, 'pdf'));
}

export async function exportPng(design: Design & Comparison, floor: Floor, easel: OffscreenRenderer): Promise<void> {
  const name = design.floors.length > 1 ? `${design.name} - ${floor.name}` : design.name;
  await deliverPng(accepted(imageOf(design, floor)), fileNameOf(name, 'png'), easel);
}
