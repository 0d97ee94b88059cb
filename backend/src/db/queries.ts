import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Row } from '@/models/rows';
import type { Stored, Table } from './store';

const BATCH_ROWS = 500;

/** Stores `change(row)` atomically, starting again if another write came first. Gives the row as it then stands. */
export async function updateRow<T extends Row>(
  table: Table<T>,
  id: string,
  change: (row: T) => T | undefined,
  body?: string,
): Promise<T | undefined> {
  for (;;) {
    const row = await table.get(id);
    const changed = row && change(row);
    if (!row || !changed) return row;
    if (await table.replace(changed, row.revision, body)) return changed;
  }
}

/** Writes the row in place of `before`, or as new if there was none. False if another write came first. */
export const insertOrReplace = <T extends Row>(
  table: Table<T>,
  before: Stored<T> | undefined,
  row: T,
  body?: string,
): Promise<boolean> => (before ? table.replace(row, before.revision, body) : table.insert(row, body));

export async function allOwnedBy<T extends Row>(table: Table<T>, ownerId: string): Promise<Stored<T>[]> {
  const rows: Stored<T>[] = [];
  for (;;) {
    const batch = await table.ownedBy(ownerId, BATCH_ROWS, rows.at(-1)?.id);
    rows.push(...batch);
    if (batch.length < BATCH_ROWS) return rows;
    // SQLite answers without waiting, so a long list would hold up every other request.
    await nextTurn();
  }
}
