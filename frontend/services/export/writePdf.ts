import {
  PrintScaling,
  concatTransformationMatrix,
  LineJoinStyle,
  PDFDocument,
  type PDFPage,
  setLineJoin,
} from '@cantoo/pdf-lib';
import { pathAttributes } from '@planner/plan/drawing';
import { type PrintLayer, type PlanDocument, PX_PER_PT } from '@planner/plan/printing';
import { PALETTES } from '@/config/theme';
import { pdfColor, textWriter } from './pdfWords';

function drawLayer(page: PDFPage, { camera, shapes }: PrintLayer): void {
  for (const shape of shapes) {
    const { d, fillOpacity, strokeWidth, strokeDasharray } = pathAttributes(shape, PALETTES.light, camera.pxPerMm);
    page.drawSvgPath(d, {
      x: camera.xPx,
      y: -camera.yPx,
      scale: camera.pxPerMm,
      color: shape.fill && pdfColor(shape.fill),
      opacity: fillOpacity,
      borderColor: shape.stroke && pdfColor(shape.stroke),
      borderWidth: shape.stroke && strokeWidth,
      borderDashArray: strokeDasharray?.split(' ').map(Number),
    });
  }
}

/** For browsers, where expo-print gives no file. */
export async function writePdf({ title, paper, pages }: PlanDocument): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const writeWords = textWriter(pdf);
  for (const { layers, words } of pages) {
    const page = pdf.addPage([paper.widthPt, paper.heightPt]);
    // From here on the unit is the printout's pixel, from the top left corner. A PDF's y runs up, so it is negated.
    page.pushOperators(
      concatTransformationMatrix(1 / PX_PER_PT, 0, 0, 1 / PX_PER_PT, 0, paper.heightPt),
      setLineJoin(LineJoinStyle.Round),
    );
    for (const layer of layers) drawLayer(page, layer);
    await writeWords(page, words);
  }
  return new Uint8Array(await pdf.save());
}
