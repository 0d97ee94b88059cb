import type { Design } from '@planner/plan/model';
import { contentOf, isNewerFormat } from '@planner/plan/schema';
import { dequal } from 'dequal';
import { checksumOf } from './checksum';
import type { Baseline, DesignLabels } from './types';

const labelsOf = ({ name, units, conflictOf }: DesignLabels): DesignLabels => ({ name, units, conflictOf });

/** All of a design's content but its labels. */
const drawingChecksumOf = (design: Design): string => checksumOf({ ...contentOf(design), name: '', units: '' });

export const baselineOf = (design: Design): Baseline => ({
  ...labelsOf(design),
  drawingChecksum: drawingChecksumOf(design),
});

/** The side whose drawing holds all the work of both, if one does. */
function fullerSide(mine: Design, theirs: Design, baseline?: Baseline): Design | undefined {
  const [myDrawing, theirDrawing] = [drawingChecksumOf(mine), drawingChecksumOf(theirs)];
  if (myDrawing === theirDrawing) return theirs;
  if (theirDrawing === baseline?.drawingChecksum) return mine;
  // A server that was restored from a backup also differs from the baseline, by having less.
  return myDrawing === baseline?.drawingChecksum && theirs.version > mine.version ? theirs : undefined;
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
  // It needs a new `updatedAt`, or an edit that is based on my old drawing would seem to be based on theirs.
  const updatedAt = new Date(Math.max(Date.parse(mine.updatedAt), Date.parse(theirs.updatedAt)) + 1).toISOString();
  return { ...theirs, ...labels, updatedAt };
}

/** The Editor clears its undo history when it is given other `floors`, so equal ones are not swapped. */
export const keepingFloorsOf = (known: Design, design: Design): Design =>
  drawingChecksumOf(known) === drawingChecksumOf(design) ? { ...design, floors: known.floors } : design;
