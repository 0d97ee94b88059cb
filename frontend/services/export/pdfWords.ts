import {
  type Color,
  colorString,
  degrees,
  endMarkedContent,
  type PDFDocument,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  type PDFPage,
  StandardFonts,
  TextRenderingMode,
} from '@cantoo/pdf-lib';
import type { Ink } from '@planner/plan/drawing';
import { advance, directionAt } from '@planner/plan/geometry';
import { PRINT_FONTS, type PrintedWords } from '@planner/plan/printing';
import { PALETTES } from '@/config/theme';
import { blankCanvas } from './canvas';

const SHARE_BEFORE = { start: 0, middle: 0.5, end: 1 };
/** Over 600 dots an inch for a room's name. */
const IMAGE_EM_PX = 72;
/** Room for accents above the baseline, and tails below it. */
const ABOVE_EMS = 1.25;
const BELOW_EMS = 0.5;

export const pdfColor = (ink: Ink): Color => colorString(PALETTES.light[ink]).rgb;

/** The library's options for something this wide, whose foot is `dropPx` below the words' baseline. */
function placed({ at, angleDeg, anchor }: PrintedWords, widthPx: number, dropPx = 0): object {
  const start = advance(at, directionAt(angleDeg), -widthPx * SHARE_BEFORE[anchor]);
  const { x, y } = advance(start, directionAt(angleDeg + 90), dropPx);
  return { x, y: -y, rotate: degrees(-angleDeg) };
}

function textImage({ text, bold, ink }: PrintedWords): HTMLCanvasElement {
  const font = `${bold ? 'bold ' : ''}${IMAGE_EM_PX}px ${PRINT_FONTS}`;
  const measurer = Object.assign(blankCanvas({ widthPx: 1, heightPx: 1 }), { font });
  const widthPx = Math.ceil(measurer.measureText(text).width) + 1;
  const context = blankCanvas({ widthPx, heightPx: (ABOVE_EMS + BELOW_EMS) * IMAGE_EM_PX });
  Object.assign(context, { font, fillStyle: PALETTES.light[ink] }).fillText(text, 0, ABOVE_EMS * IMAGE_EM_PX);
  return context.canvas;
}

/** Invisible text over the image carries the real characters, so that it can be searched and copied. */
async function drawAsImage(page: PDFPage, words: PrintedWords): Promise<void> {
  const { text, sizePx } = words;
  const image = await page.doc.embedPng(textImage(words).toDataURL());
  const { width, height } = image.scale(sizePx / IMAGE_EM_PX);
  page.drawImage(image, { ...placed(words, width, BELOW_EMS * sizePx), width, height });

  const span = `<</ActualText ${PDFHexString.fromText(text)}>>`;
  page.pushOperators(PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), span]));
  page.drawText(text, { ...placed(words, width), size: sizePx, renderMode: TextRenderingMode.Invisible });
  page.pushOperators(endMarkedContent());
}

/** A PDF's own fonts hold Western letters only. Any other text is drawn by the browser, which has fonts for it. */
export function textWriter(pdf: PDFDocument): (page: PDFPage, words: readonly PrintedWords[]) => Promise<void> {
  const weights = [
    { bold: true, font: pdf.embedStandardFont(StandardFonts.HelveticaBold) },
    { bold: false, font: pdf.embedStandardFont(StandardFonts.Helvetica) },
  ];
  const known = new Set(String.fromCodePoint(...weights[0].font.getCharacterSet()));
  return async (page, allWords) => {
    for (const { bold, font } of weights) {
      // Each change of font adds an entry to the page.
      page.setFont(font);
      for (const words of allWords.filter((each) => each.bold === bold)) {
        const { text, sizePx: size, ink } = words;
        if ([...text].some((letter) => !known.has(letter))) await drawAsImage(page, words);
        else page.drawText(text, { ...placed(words, font.widthOfTextAtSize(text, size)), size, color: pdfColor(ink) });
      }
    }
  };
}
