import type { Design } from '@planner/plan/model';
import { contentText, isNewerFormat } from '@planner/plan/schema';
import { dequal } from 'dequal';
import type { Baseline, DesignLabels } from './types';

const labelsOf = ({ name, units, conflictOf }: DesignLabels): DesignLabels => ({ name, units, conflictOf });

/** All of a design's content but its labels. */
const drawingText = (design: Design): string =>
  contentText({ ...design, name: '', units: 'metric', conflictOf: undefined });

/** Two unrelated 32-bit hashes, in a fraction of the time that SHA-1 takes without a JIT. */
export function checksumOf(text: string): string {
  let [polynomial, fnv] = [0, 0x811c9dc5];
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    polynomial = (Math.imul(polynomial, 31) + code) | 0;
    fnv = Math.imul(fnv ^ code, 0x01000193);
  }
  return `${polynomial} ${fnv}`;
}

export const baselineOf = (design: Design): Baseline => ({
  ...labelsOf(design),
  drawingChecksum: checksumOf(drawingText(design)),
});

/** The side whose drawing holds all the work of both, if one does. */
function fullerSide(mine: Design, theirs: Design, baseline?: Baseline): Design | undefined {
  const [myText, theirText] = [drawingText(mine), drawingText(theirs)];
  if (myText === theirText) return theirs;
  if (checksumOf(theirText) === baseline?.drawingChecksum) return mine;
  // A server that was restored from a backup also differs from the baseline, by having less.
  return checksumOf(myText) === baseline?.drawingChecksum && theirs.version > mine.version ? theirs : undefined;
}

function mergedLabels(mine: Design, theirs: Design, baseline?: Baseline): DesignLabels {
  function merged<Key extends keyof DesignLabels>(key: Key): DesignLabels[Key] {
    if (baseline && mine[key] === baseline[key]) return theirs[key];
    if (baseline && theirs[key] === baseline[key]) return mine[key];
    return (mine.updatedAt > theirs.updatedAt ? mine : theirs)[key];
  }
  return { name: merged('name'), units: merged('units'), conflictOf: merged('conflictOf') };
}

/**
 * Lays one side's labels over the other's drawing. It gives `theirs` itself if that lacks nothing, and nothing if both
 * sides have drawn.
 */
export function merge(mine: Design, theirs: Design, baseline?: Baseline): Design | undefined {
  const fuller = isNewerFormat(theirs) ? undefined : fullerSide(mine, theirs, baseline);
  if (!fuller) return undefined;
  const labels = mergedLabels(mine, theirs, baseline);
  if (fuller === mine) return { ...mine, ...labels };
  if (dequal(labels, labelsOf(theirs))) return theirs;
  // A time names one state. With mine, an edit still under way on my old drawing would pass for one made on theirs.
  const updatedAt = new Date(Math.max(Date.parse(mine.updatedAt), Date.parse(theirs.updatedAt)) + 1).toISOString();
  return { ...theirs, ...labels, updatedAt };
}

/** The Editor clears its undo history when it is given other `floors`, so equal ones are not swapped. */
export const keepingFloorsOf = (known: Design, design: Design): Design =>
  drawingText(known) === drawingText(design) ? { ...design, floors: known.floors } : design;
