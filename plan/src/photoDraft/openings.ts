import { clamp, frameOf, mmAlong, times } from '../geometry';
import { type Layout, ROUNDING_MM } from '../layout';
import { type Opening, OPENING_CLEARANCE_MM, OPENING_SIZE_MM, type Wall } from '../model';

export interface ScaledOpenings {
  readonly openings: readonly Opening[];
  readonly refitted: number;
  readonly removed: number;
}

const farEdgeMm = ({ offsetMm, widthMm }: Opening): number => offsetMm + widthMm;

/** Scales offsets and widths, and then fits each opening into its scaled wall, clear of the one before it. */
export function scaleOpenings({ floor, frames }: Layout, walls: readonly Wall[], factor: number): ScaledOpenings {
  const scaledFrames = new Map(walls.map((wall) => [wall.id, frameOf(wall)]));
  const fitted = new Map<Opening, Opening>();
  const lastIn = new Map<string, { old: Opening; scaled: Opening }>();
  let refitted = 0;

  for (const old of [...floor.openings].sort((a, b) => a.offsetMm - b.offsetMm)) {
    const [before, after] = [frames.get(old.wallId), scaledFrames.get(old.wallId)];
    if (!before || !after) continue;
    const last = lastIn.get(old.wallId);
    // A window above a door shares its stretch of wall.
    const fromMm = last && farEdgeMm(last.old) <= old.offsetMm ? farEdgeMm(last.scaled) : OPENING_CLEARANCE_MM;
    const toMm = Math.floor(after.lengthMm) - OPENING_CLEARANCE_MM;
    if (toMm - fromMm < OPENING_SIZE_MM.min) continue;

    // Where the wall's start was moved to keep a join, the opening stays in its place on the photo.
    const movedMm = mmAlong(after, times(before.from, factor));
    const wantedOffsetMm = old.offsetMm * factor + (Math.abs(movedMm) > ROUNDING_MM ? movedMm : 0);
    const widthMm = clamp(Math.round(old.widthMm * factor), OPENING_SIZE_MM.min, toMm - fromMm);
    const offsetMm = clamp(Math.round(wantedOffsetMm), fromMm, toMm - widthMm);
    const changeMm = Math.max(Math.abs(offsetMm - wantedOffsetMm), Math.abs(widthMm - old.widthMm * factor));
    if (changeMm > ROUNDING_MM) refitted++;
    const scaled = { ...old, offsetMm, widthMm };
    fitted.set(old, scaled);
    lastIn.set(old.wallId, { old, scaled });
  }
  const openings = floor.openings.flatMap((old) => fitted.get(old) ?? []);
  return { openings, refitted, removed: floor.openings.length - openings.length };
}
