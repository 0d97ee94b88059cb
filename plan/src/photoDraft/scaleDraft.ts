import { distance, ringContains, type Segment, times } from '../geometry';
import { type Face, labelPoint, type Layout, layoutOf, ROUNDING_MM, settled, spaceAt } from '../layout';
import { type Design, type Draft, type Floor, isRefusal, type Outcome, refuse, type Units, type Wall } from '../model';
import { lengthRefusal, measure, wallRefusal } from '../measuring';
import { parseDesign } from '../schema';
import { formatLength } from '../units';
import { faceAfter, keptFlush, withMeasuredFace } from './measuredFace';
import { type ScaledOpenings, scaleOpenings } from './openings';
import { type Adjusted, reportOn } from './report';
import { scaleParts } from './parts';
import { scaleWalls } from './walls';

export interface Scaled {
  readonly design: Design;
  /** The face that was measured, where it now is. */
  readonly face: Face;
  /** A sentence for each kind of thing that was changed to keep within a limit. */
  readonly adjustments: readonly string[];
}

interface ScaleAttempt {
  readonly floor: Floor;
  readonly face: Face;
  readonly factor: number;
  readonly adjusted: Omit<Adjusted, 'roomsFilled' | 'released'>;
}

/** Each try corrects the factor by this share of its miss. The uneven ones get it out of a rut of rounding. */
const CORRECTIONS = [1, 1, 1, 0.6, 0.3, 0.8, 0.45, 0.2, 0.7, 0.35, 0.55, 0.1];

const CANNOT_SCALE = refuse('That wall cannot be scaled to that length. Check it, or tap another wall.');
const OPENS_ROOM = refuse('That length would pull walls apart and open a room. Check it, or join those walls first.');

/** No measurement outlasts a change of scale. */
const asSketch = ({ measurements: _, ...floor }: Floor): Floor => floor;

function floorAround(
  layout: Layout,
  walls: readonly Wall[],
  factor: number,
): Omit<ScaledOpenings, 'openings'> & { floor: Floor } {
  const { openings, ...counts } = scaleOpenings(layout, walls, factor);
  return { ...counts, floor: { ...scaleParts(asSketch(layout.floor), factor), walls, openings } };
}

function attemptAt(layout: Layout, measured: Face, factor: number, isTraced: boolean): ScaleAttempt | undefined {
  // A wall drawn by hand has the thickness that its owner gave it, not one read from the photo.
  const { walls, ...ofWalls } = scaleWalls(layout, factor, isTraced ? factor : 1);
  for (const candidate of [walls, keptFlush(walls, measured)]) {
    const { floor, ...ofOpenings } = floorAround(layout, candidate, factor);
    const face = faceAfter(layout.floor, measured, floor, factor);
    if (face) return { floor, face, factor, adjusted: { ...ofWalls, ...ofOpenings } };
  }
  return undefined;
}

/** Takes up the last millimetre or two, which rounding can put out of any factor's reach. */
function trimmed(attempt: ScaleAttempt, lengthMm: number): ScaleAttempt | undefined {
  if (Math.abs(attempt.face.lengthMm - lengthMm) > 2 * ROUNDING_MM) return undefined;
  for (const mm of [lengthMm, lengthMm + 1, lengthMm - 1]) {
    for (const moving of ['to', 'from'] as const) {
      const solution = measure(attempt.floor, [{ kind: 'length', face: attempt.face, mm, moving }], 'metric');
      if (isRefusal(solution)) continue;
      const face = solution.faceAfter(attempt.face);
      if (face?.lengthMm === lengthMm) return { ...attempt, floor: asSketch(solution.floor), face };
    }
  }
  return undefined;
}

/** Real length ÷ drawn length, corrected where rounding or a limited thickness moves the face's corners. */
function exactAttempt(layout: Layout, face: Face, lengthMm: number, isTraced: boolean): ScaleAttempt | undefined {
  const misses: ScaleAttempt[] = [];
  let factor = lengthMm / face.lengthMm;
  for (const share of CORRECTIONS) {
    const attempt = factor > 0 ? attemptAt(layout, face, factor, isTraced) : undefined;
    if (!attempt) {
      // A step of a millimetre or two comes and goes with the rounding, and with it a corner.
      factor += (share * ROUNDING_MM) / face.lengthMm;
      continue;
    }
    if (attempt.face.lengthMm === lengthMm) return attempt;
    misses.push(attempt);
    factor += (share * (lengthMm - attempt.face.lengthMm)) / face.lengthMm;
  }
  for (const miss of misses) {
    const exact = trimmed(miss, lengthMm);
    if (exact) return exact;
  }
  return undefined;
}

/** How many rooms have shrunk to solid wall. Refuses if any now lies open to another or to the outdoors. */
function roomsFilled(before: Layout, { floor, factor }: Omit<ScaleAttempt, 'face'>): Outcome<number> {
  const after = layoutOf(floor);
  const middles = before.spaces.map((space) => times(labelPoint(space), factor));
  const kept = new Set(middles.flatMap((middle) => spaceAt(after, middle) ?? []));
  const filled = middles.filter(
    (middle) => !spaceAt(after, middle) && after.outsides.some((ring) => ringContains(ring, middle)),
  );
  return kept.size + filled.length < middles.length ? OPENS_ROOM : filled.length;
}

const scaledPhoto = (draft: Draft, factor: number): Draft => ({
  ...draft,
  ...times(draft, factor),
  widthMm: draft.widthMm * factor,
  heightMm: draft.heightMm * factor,
  scaleSet: true,
});

function finished(
  design: Design,
  attempt: Omit<ScaleAttempt, 'face'>,
  lengthMm: number,
  units: Units,
): Outcome<Omit<Scaled, 'face'>> {
  const [first, ...others] = design.floors;
  const broken = attempt.floor.walls.map((wall) => wallRefusal(wall, units)).find(Boolean);
  if (broken) return refuse(`At ${formatLength(lengthMm, units)}, the plan would be too large. ${broken.refused}`);
  const filled = roomsFilled(layoutOf(first), attempt);
  if (isRefusal(filled)) return filled;

  const draft = design.draft && scaledPhoto(design.draft, attempt.factor);
  const scaled = { ...design, floors: [settled(attempt.floor), ...others], draft };
  const checked = parseDesign(scaled);
  if (isRefusal(checked)) return checked;
  // The length that set the scale before is expected to go.
  const released = Math.max(0, (first.measurements?.length ?? 0) - (design.draft?.scaleSet ? 1 : 0));
  return { design: scaled, adjustments: reportOn({ ...attempt.adjusted, roomsFilled: filled, released }, units) };
}

/** Scales the first floor and the photo under it so that one face has its real length, which is kept. Heights stay. */
export function scaleDraft(design: Design, face: Face, lengthMm: number, units: Units): Outcome<Scaled> {
  const unfit = lengthRefusal(lengthMm, units);
  if (unfit) return unfit;
  const attempt = exactAttempt(layoutOf(design.floors[0]), face, lengthMm, design.source === 'photo');
  const scaled = attempt && finished(design, attempt, lengthMm, units);
  if (!scaled || isRefusal(scaled)) return scaled ?? CANNOT_SCALE;
  const [first, ...others] = scaled.design.floors;
  const floors = [withMeasuredFace(first, attempt.face), ...others];
  return { ...scaled, design: { ...scaled.design, floors }, face: attempt.face };
}

/** The same, for the real distance between any two points. */
export function scaleDraftBetween(
  design: Design,
  { from, to }: Segment,
  lengthMm: number,
  units: Units,
): Outcome<Omit<Scaled, 'face'>> {
  const unfit = lengthRefusal(lengthMm, units);
  if (unfit) return unfit;
  const layout = layoutOf(design.floors[0]);
  const factor = lengthMm / distance(from, to);
  const { walls, ...ofWalls } = scaleWalls(layout, factor, design.source === 'photo' ? factor : 1);
  const { floor, ...ofOpenings } = floorAround(layout, walls, factor);
  return finished(design, { floor, factor, adjusted: { ...ofWalls, ...ofOpenings } }, lengthMm, units);
}
