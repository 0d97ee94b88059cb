import type { Purchase, Subscription } from '@planner/plan/api';
import type { NamedItem, Units } from '@planner/plan/model';
import type { ProUsage } from '@planner/plan/schema';

/** The three fields that a store can search by. */
export interface Row {
  readonly id: string;
  readonly ownerId: string;
  /** When the sweep should next look at this row, in ms since 1970. */
  readonly dueAt?: number;
}

/** Counts toward its account's storage limit. */
export interface SizedRow extends Row {
  /** Of its body or file. Absent in rows that the first release wrote. */
  readonly bytes?: number;
}

export interface QuotaEntry {
  readonly runId: string;
  /** The UTC month's first day. */
  readonly periodStart: string;
  /** Present while the run is only reserved. */
  readonly reservedAt?: number;
}

/** Its id is the email address, which keeps addresses unique. The user's own id is `ownerId`. */
export interface UserRow extends Row {
  readonly createdAt: string;
  readonly defaultUnits: Units;
  readonly passwordHash: string;
  /** Changes with the password, which ends every sign-in and reset link made under the old one. */
  readonly passwordStamp: string;
  readonly subscription?: Subscription & Purchase;
  readonly quota: readonly QuotaEntry[];
}

/** A sign-in, or a reset link under the hash of its secret. */
export interface TokenRow extends Row {
  readonly dueAt: number;
  readonly email: string;
  readonly passwordStamp: string;
}

export interface RecentSave {
  /** Of the idempotency key and the design together. */
  readonly digest: string;
  readonly signInId: string;
}

/** Its body is the design. After the purge the row stays, emptied, so that the id stays deleted. */
export interface DesignRow extends SizedRow {
  readonly name: string;
  readonly version: number;
  readonly formatVersion: number;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly deletedAt?: string;
  readonly conflictOf?: string;
  readonly variantOf?: string;
  readonly namedItems?: readonly NamedItem[];
  /** Kept as it is, since the owner may ask for their link again. */
  readonly linkSecret?: string;
  readonly thumbnail?: { readonly url: string; readonly version: number };
  readonly mediaUrls: readonly string[];
  /** The most that it has ever held. */
  readonly proUsage: ProUsage;
  readonly recentSaves: readonly RecentSave[];
}

export interface MediaRow extends SizedRow {
  readonly contentType: string;
}

/** An AI run. Once it is ok its body is the answer. A redesign with a `designId` is in that design's gallery. */
export interface RunRow extends Row {
  readonly kind: 'plan_import' | 'redesign';
  readonly status: 'running' | 'ok' | 'failed' | 'removed';
  readonly startedAt: number;
  readonly designId?: string;
  readonly mediaUrls: readonly string[];
}

export interface Rows {
  readonly users: UserRow;
  readonly signIns: TokenRow;
  /** The sign-ins of deleted accounts, so that their devices can be told. Only the random id is kept. */
  readonly orphanedSignIns: Row;
  readonly resets: TokenRow;
  readonly designs: DesignRow;
  /** By their secret. */
  readonly links: Row & { readonly designId: string };
  readonly media: MediaRow;
  readonly runs: RunRow;
  /** Ties a purchase, by its id, to one account. */
  readonly purchases: Row;
  /** Deleted accounts, by user id, until nothing of theirs can be left. */
  readonly erasures: Row;
  readonly secrets: Row & { readonly value: string };
}

export const TABLE_NAMES = [
  'users',
  'signIns',
  'orphanedSignIns',
  'resets',
  'designs',
  'links',
  'media',
  'runs',
  'purchases',
  'erasures',
  'secrets',
] as const satisfies readonly (keyof Rows)[];

/** The owner of rows that belong to the server. */
export const SERVER_OWNER_ID = '';
