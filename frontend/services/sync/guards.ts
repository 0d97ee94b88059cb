import type { DesignPage, DesignSummary } from '@planner/plan/api';
import type { Design } from '@planner/plan/model';
import { isNewerFormat } from '@planner/plan/schema';
import type { StoredEntry } from './types';

// These tell our own data from a damaged record or a Wi-Fi login page. The full schema is not used, as a
// design that breaks a limit must still open, so that it can be put right.

export function isSummary(value: unknown): value is DesignSummary {
  const { id, name, updatedAt, version } = (value ?? {}) as Partial<DesignSummary>;
  return [id, name, updatedAt].every((field) => typeof field === 'string') && Number.isInteger(version);
}

export function isPage(value: unknown): value is DesignPage {
  const { designs, next } = (value ?? {}) as Partial<DesignPage>;
  return Array.isArray(designs) && designs.every(isSummary) && next !== undefined;
}

export function isDesign(value: unknown): value is Design {
  if (!isSummary(value)) return false;
  if (isNewerFormat(value as Design)) return true;
  const { floors } = value as Design;
  return (
    Array.isArray(floors) &&
    floors.length > 0 &&
    floors.every((floor) => [floor?.walls, floor?.openings, floor?.rooms, floor?.items].every(Array.isArray))
  );
}

export function isEntry(value: unknown): value is StoredEntry {
  const { id, version, design, changeId } = (value ?? {}) as Partial<StoredEntry>;
  return typeof id === 'string' && Number.isInteger(version) && (design ? isDesign(design) : Boolean(changeId));
}

export function parsedOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
