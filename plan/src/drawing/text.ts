/** What must stay together on a line: a flag, or a character with its accents, skin tone and joined emoji. */
const CLUSTER = /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f]|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;

function emsOfCluster(cluster: string): number {
  if (/^[ !',.:;fijlrt]/.test(cluster)) return 0.38;
  if (/^[ -?[-ln-vx-~]/.test(cluster)) return 0.64;
  if (/^[A-LN-VX-Z]/.test(cluster)) return 0.8;
  return cluster < '\u2190' ? 1 : 1.3;
}

const clustersOf = (text: string): string[] => text.match(CLUSTER) ?? [];

/** An upper bound on the text's width in ems, in whichever sans-serif font draws it. */
export const widthEms = (text: string): number =>
  clustersOf(text).reduce((ems, cluster) => ems + emsOfCluster(cluster), 0);

/** Keeps `wrapText` from breaking the text, such as a length and its unit. */
export const unbroken = (text: string): string => text.replace(/ /g, '\u00a0');

/** Breaks at spaces, and inside a word that is wider than a line. */
export function wrapText(text: string, lineEms: number): string[] {
  const pieces = text.split(/(?= )/).flatMap((word) => (widthEms(word) > lineEms ? clustersOf(word) : word));
  const lines = [''];
  let usedEms = 0;
  for (const piece of pieces) {
    if (usedEms > 0 && usedEms + widthEms(piece) > lineEms) {
      lines.push('');
      usedEms = 0;
    }
    lines[lines.length - 1] += piece;
    usedEms += widthEms(piece);
  }
  return lines.map((line) => line.replace(/\u00a0/g, ' ').trim());
}
