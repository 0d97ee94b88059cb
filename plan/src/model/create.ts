import { v4 as uuid, v5 as namedUuid } from 'uuid';
import { DEFAULT_CEILING_HEIGHT_MM, FORMAT_VERSION } from './limits';
import type { Design, Floor, Units } from './types';

export const newId = (): string => uuid();

/** The same text always gives the same id. */
export const idFrom = (text: string): string => namedUuid(text, namedUuid.URL);

export function emptyFloor(name = 'Ground floor', level = 0): Floor {
  return { id: newId(), name, level, walls: [], openings: [], rooms: [], items: [] };
}

export interface DesignStart extends Partial<Pick<Design, 'ceilingHeightMm' | 'floors' | 'source' | 'draft'>> {
  readonly ownerId: string;
  readonly name: string;
  readonly units: Units;
}

export function newDesign(start: DesignStart): Design {
  const now = new Date().toISOString();
  return {
    ...start,
    id: newId(),
    formatVersion: FORMAT_VERSION,
    ceilingHeightMm: start.ceilingHeightMm ?? DEFAULT_CEILING_HEIGHT_MM,
    floors: start.floors ?? [emptyFloor()],
    source: start.source ?? 'manual',
    version: 0,
    createdAt: now,
    updatedAt: now,
  };
}
