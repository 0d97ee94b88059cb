import { randomUUID } from 'node:crypto';
import { type Row, type Rows, TABLE_NAMES } from '@/models/rows';
import type { Counters } from './counters';

/** The revision changes at each write and never comes back. */
export type Stored<T extends Row> = T & { readonly revision: string };
export type WithBody<T extends Row> = Stored<T> & { readonly body: string };

/** Each write is atomic, and is on disk when it returns. A body is a large text that lists leave out. */
export interface Table<T extends Row> {
  get(id: string): Promise<Stored<T> | undefined>;
  getWithBody(id: string): Promise<WithBody<T> | undefined>;
  /** False if the id is taken. */
  insert(row: T, body?: string): Promise<boolean>;
  /** False unless the row is still at that revision. Without a body, the old one stays. */
  replace(row: T, revision: string, body?: string): Promise<boolean>;
  remove(id: string): Promise<void>;
  /** In order of id. */
  ownedBy(ownerId: string, limit: number, afterId?: string): Promise<Stored<T>[]>;
  dueBy(timeMs: number, limit: number): Promise<Stored<T>[]>;
}

export type Tables = { readonly [Name in keyof Rows]: Table<Rows[Name]> };

/** Both are infinite where the store does not tell. */
export interface DiskSpace {
  readonly freeBytes: number;
  readonly totalBytes: number;
}

export const UNKNOWN_SPACE: DiskSpace = { freeBytes: Infinity, totalBytes: Infinity };

export const isDiskFull = (error: unknown): boolean => (error as { code?: unknown }).code === 'SQLITE_FULL';

/** A store holds no rules: versions, quota and ownership are written once, in the services. */
export interface Store extends Tables {
  readonly counters: Counters;
  writeFile(id: string, bytes: Uint8Array): Promise<void>;
  readFile(id: string): Promise<Buffer | undefined>;
  removeFile(id: string): Promise<void>;
  /** Removes an owner's rows from every table. */
  erase(ownerId: string): Promise<void>;
  diskSpace(): Promise<DiskSpace>;
  /** Makes a write that changes no data, to see that one can be made. */
  testWrite(): Promise<void>;
  /** Upkeep, for each sweep. */
  maintain(): Promise<void>;
  close(): Promise<void>;
}

/** A row as both stores keep it. */
export interface Columns {
  readonly id: string;
  readonly ownerId: string;
  readonly dueAt: number | null;
  readonly revision: string;
  readonly fields: string;
}

export function toColumns({ id, ownerId, dueAt, ...fields }: Row): Columns {
  return {
    id,
    ownerId,
    dueAt: dueAt ?? null,
    revision: randomUUID(),
    fields: JSON.stringify({ ...fields, revision: undefined, body: undefined }),
  };
}

export function fromColumns<T extends Row>({ id, ownerId, dueAt, revision, fields }: Columns): Stored<T> {
  return { ...JSON.parse(fields), id, ownerId, dueAt: dueAt ?? undefined, revision };
}

export const tablesFrom = (open: (name: keyof Rows) => Table<Row>): Tables =>
  Object.fromEntries(TABLE_NAMES.map((name) => [name, open(name)])) as Tables;
