import { type Floor, isRefusal, type Outcome } from '@planner/plan/model';
import { documentOf, imageOf, type Paper, type PrintedDesign } from '@planner/plan/printing';
import type { OffscreenRenderer } from './offscreenRenderer';
import { fileNameOf } from './fileName';
import { deliverPdf, deliverPng } from './files';

function accepted<T>(outcome: Outcome<T>): T {
  if (isRefusal(outcome)) throw new Error(outcome.refused);
  return outcome;
}

/** Opens the share sheet on a phone, and downloads in a browser. Throws the reason if it cannot. */
export async function exportPdf(design: PrintedDesign, paper?: Paper): Promise<void> {
  await deliverPdf(accepted(documentOf(design, paper)), fileNameOf(design.name, 'pdf'));
}

export async function exportPng(
  design: PrintedDesign,
  floor: Floor,
  renderOffscreen: OffscreenRenderer,
): Promise<void> {
  const name = design.floors.length > 1 ? `${design.name} - ${floor.name}` : design.name;
  await deliverPng(accepted(imageOf(design, floor)), fileNameOf(name, 'png'), renderOffscreen);
}
