import {
  type Design,
  MAX_DESIGN_BYTES,
  MAX_FLOORS,
  MAX_MEASUREMENTS_PER_FLOOR,
  MAX_PARTS_PER_FLOOR,
  type Refusal,
  refuse,
} from '../model';

const PART_NAMES = {
  walls: 'walls',
  openings: 'doors and windows',
  rooms: 'rooms',
  items: 'items',
  stairs: 'stairs',
  dividers: 'dividers',
  slopes: 'slopes',
  notes: 'notes',
  measurements: 'measurements',
} as const;

export const DESIGN_TOO_LARGE = `A design can take at most ${MAX_DESIGN_BYTES / 1_000_000} MB.`;

function utf8Bytes(text: string): number {
  const wideRuns: string[] = text.match(/[\u0080-\uffff]+/g) ?? [];
  return wideRuns.reduce((bytes, run) => bytes - run.length + encodeURIComponent(run).length / 3, text.length);
}

/** Names the limit that a design is over, if any. */
export function sizeRefusal(design: Design): Refusal | undefined {
  if (design.floors.length > MAX_FLOORS) return refuse(`A design can have at most ${MAX_FLOORS} floors.`);
  for (const part of Object.keys(PART_NAMES) as (keyof typeof PART_NAMES)[]) {
    const most = part === 'measurements' ? MAX_MEASUREMENTS_PER_FLOOR : MAX_PARTS_PER_FLOOR;
    if (design.floors.some((floor) => (floor[part]?.length ?? 0) > most)) {
      return refuse(`A floor can have at most ${most.toLocaleString('en-GB')} ${PART_NAMES[part]}.`);
    }
  }
  // What the server adds does not count, so that a design it has taken is never over the limit.
  const json = JSON.stringify({ ...design, ownerId: undefined, version: undefined, thumbnailUrl: undefined });
  // No character takes over three bytes, so most designs need no counting.
  return 3 * json.length > MAX_DESIGN_BYTES && utf8Bytes(json) > MAX_DESIGN_BYTES
    ? refuse(DESIGN_TOO_LARGE)
    : undefined;
}
