import type { DesignSummary } from '@planner/plan/api';
import type { Design } from '@planner/plan/model';
import type { DesignRow } from './rows';

export function summaryOf(row: DesignRow): DesignSummary {
  const { id, name, thumbnail, version, updatedAt, deletedAt, conflictOf, variantOf, namedItems } = row;
  return { id, name, thumbnailUrl: thumbnail?.url, version, updatedAt, deletedAt, conflictOf, variantOf, namedItems };
}

/** Fills in the fields that the server owns. */
export function designOf(content: Design, { ownerId, version, createdAt, thumbnail }: DesignRow): Design {
  return { ...content, ownerId, version, createdAt, thumbnailUrl: thumbnail?.url };
}

export const mediaOf = ({ mediaUrls, thumbnail }: DesignRow): readonly string[] =>
  thumbnail ? [...mediaUrls, thumbnail.url] : mediaUrls;

/** Read from the text, so that it also finds pictures in fields that a newer format adds. */
export const mediaUrlsIn = (json: string): string[] => [...new Set(json.match(/\/media\/[\da-f-]{36}/g))];
