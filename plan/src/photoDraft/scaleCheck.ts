// What a scale would make of a draft, so that a wrong one is noticed before it is set.
import { layoutOf } from '../layout';
import type { Design, PrintedScale, Units } from '../model';
import { formatArea, formatLength, formatSmallLength } from '../units';
import { isScaleRead } from './draft';

const USUAL_DOOR_MM = { min: 550, max: 1_100 };
const HOME_MM2 = { min: 3e6, max: 1_500e6 };
/** A typed length that is further than this share from the print's is more likely a slip than a correction. */
const PRINT_TOLERANCE = 0.06;

function figuresAt({ floors: [floor] }: Design, factor: number): { areaMm2: number; doorMm?: number } {
  const doors = floor.openings.filter(({ type }) => type === 'door').sort((a, b) => a.widthMm - b.widthMm);
  return {
    areaMm2: layoutOf(floor).spaces.reduce((total, { areaMm2 }) => total + areaMm2, 0) * factor ** 2,
    doorMm: doors.length > 0 ? 10 * Math.round((doors[doors.length >> 1].widthMm * factor) / 10) : undefined,
  };
}

/** The total area and the usual door's width, if the draft were multiplied by this factor. */
export function scalePreview(design: Design, factor: number, units: Units): string {
  const { areaMm2, doorMm } = figuresAt(design, factor);
  return [
    areaMm2 > 0 && `Rooms total ${formatArea(areaMm2, units)}`,
    doorMm && `Usual door ${formatSmallLength(doorMm, units)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Why it is hard to believe that a length drawn as `drawnMm` is really `realMm`, if it is. */
export function scaleDoubt(design: Design, drawnMm: number, realMm: number, units: Units): string | undefined {
  const factor = realMm / drawnMm;
  const { areaMm2, doorMm } = figuresAt(design, factor);
  // Doors that were drawn by hand have a default width, which says nothing of the scale.
  if (design.source === 'photo' && doorMm && (doorMm < USUAL_DOOR_MM.min || doorMm > USUAL_DOOR_MM.max)) {
    return `That would make the doors ${formatSmallLength(doorMm, units)} wide. Is it the highlighted length?`;
  }
  if (areaMm2 > 0 && (areaMm2 < HOME_MM2.min || areaMm2 > HOME_MM2.max)) {
    return `That would make the rooms ${formatArea(areaMm2, units)} in all. Is it the highlighted length?`;
  }
  if (isScaleRead(design.draft) && !design.draft?.scaleSet && Math.abs(factor - 1) > PRINT_TOLERANCE) {
    return `The print makes the highlighted length ${formatLength(drawnMm, units)}. Is yours of the same one?`;
  }
  return undefined;
}

export function describePrintedScale(printed?: PrintedScale): string {
  if (!printed) return 'No printed size was read.';
  if (printed.from === 'disagreement') return 'The printed sizes do not agree.';
  if (printed.from === 'area') return 'Read from the printed total area.';
  return `Read from ${printed.count} printed sizes, which agree within ${printed.withinPercent}%.`;
}
