import { OPENING_SIZE_MM, type Units, WALL_LENGTH_MM, WALL_THICKNESS_MM } from '../model';
import { formatSmallLength } from '../units';

/** How many of each kind of thing did not simply grow or shrink with the plan. */
export interface Adjusted {
  readonly thicknessesLimited: number;
  readonly lengthened: number;
  readonly refitted: number;
  readonly removed: number;
  readonly roomsFilled: number;
  readonly released: number;
}

/** A sentence for each kind of adjustment that was made. */
export function reportOn(adjusted: Adjusted, units: Units): string[] {
  const size = (mm: number): string => formatSmallLength(mm, units);
  const { min, max } = WALL_THICKNESS_MM;
  const lines: [count: number, thing: string, what: string][] = [
    [adjusted.thicknessesLimited, 'wall', `kept between ${size(min)} and ${size(max)} thick`],
    [adjusted.lengthened, 'wall', `lengthened to ${size(WALL_LENGTH_MM.min)}`],
    [adjusted.refitted, 'opening', 'moved or resized to fit'],
    [adjusted.removed, 'opening', `removed, with less than ${size(OPENING_SIZE_MM.min)} of wall left to stand in`],
    [adjusted.roomsFilled, 'room', 'left too narrow to stand in, and drawn solid'],
    [adjusted.released, 'measurement', 'released, and can be typed again'],
  ];
  return lines
    .filter(([count]) => count > 0)
    .map(([count, thing, what]) => `${count} ${thing}${count === 1 ? ' was' : 's were'} ${what}.`);
}
