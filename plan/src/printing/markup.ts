import { type Ink, pathAttributes, svgTransform } from '../drawing';
import type { PlanDocument } from './document';
import type { PrintLayer, PrintedWords, Printout } from './printout';

export type PrintColours = Readonly<Record<Ink, string>>;

export const PRINT_FONTS = 'Helvetica, Arial, sans-serif';

/** XML cannot hold these even when they are escaped. */
const UNWRITABLE = /[\u0000-\u001f\ud800-\udfff\ufffe\uffff]/gu;

const escaped = (text: string): string =>
  text.replace(UNWRITABLE, ' ').replace(/[<>&"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const dashed = (name: string): string => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

function element(tag: string, attributes: object, content = ''): string {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${tag}${given.map(([name, value]) => ` ${dashed(name)}="${value}"`).join('')}>${content}</${tag}>`;
}

function layerMarkup({ camera, shapes }: PrintLayer, inks: PrintColours): string {
  const paths = shapes.map((shape) => element('path', pathAttributes(shape, inks, camera.pxPerMm)));
  return element('g', { transform: svgTransform(camera) }, paths.join(''));
}

export interface TextAttributes {
  readonly transform: string;
  readonly textAnchor: PrintedWords['anchor'];
  readonly fontSize: number;
  readonly fill: string;
}

/** What an SVG `text` needs, besides its font. */
export const textAttributes = (
  { at, angleDeg, anchor, sizePx, ink }: PrintedWords,
  inks: PrintColours,
): TextAttributes => ({
  transform: `translate(${at.x} ${at.y}) rotate(${angleDeg})`,
  textAnchor: anchor,
  fontSize: sizePx,
  fill: inks[ink],
});

function wordsMarkup(words: PrintedWords, inks: PrintColours): string {
  const weight = words.bold ? 'bold' : undefined;
  return element('text', { ...textAttributes(words, inks), fontWeight: weight }, escaped(words.text));
}

export function svgOf({ widthPx, heightPx, layers, words }: Printout, inks: PrintColours): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="0 0 ${widthPx} ${heightPx}"`,
    ` font-family="${PRINT_FONTS}" text-rendering="geometricPrecision" xml:space="preserve">`,
    element('rect', { width: widthPx, height: heightPx, fill: inks.white }),
    ...layers.map((layer) => layerMarkup(layer, inks)),
    ...words.map((each) => wordsMarkup(each, inks)),
    '</svg>',
  ].join('');
}

/** A page that is exactly as high as the paper can spill on to a blank one by rounding. This much margin is left off. */
const SPARE_FOOT_PX = 16;

/**
 * For a web view to print with no margins. Each page takes its size from the paper's width and not from a CSS length,
 * because iOS prints a CSS millimetre a fifteenth too long and Android prints it true.
 */
export function htmlOf({ title, pages }: PlanDocument, inks: PrintColours): string {
  const style = [
    '@page{margin:0}',
    'body{margin:0}',
    'svg{display:block;width:100%;height:auto;break-inside:avoid}',
    'svg+svg{break-before:page}',
  ].join('');
  const body = pages.map((page) => svgOf({ ...page, heightPx: page.heightPx - SPARE_FOOT_PX }, inks)).join('');
  return `<!doctype html><meta charset="utf-8"><title>${escaped(title)}</title><style>${style}</style><body>${body}</body>`;
}
