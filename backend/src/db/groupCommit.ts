import { setImmediate as nextTurn } from 'node:timers/promises';
import type Database from 'better-sqlite3';

/** Resolves once the write is on disk. */
export type Commit = <T>(write: () => T) => Promise<T>;

/**
 * Waiting for the disk holds up the whole process, so writes that arrive together share one transaction and one wait.
 * The slower the disk, the larger the groups. If one write fails, its whole group is undone and refused.
 */
export function groupCommit(db: Database.Database): Commit {
  const runAll = db.transaction((writes: (() => unknown)[]) => writes.map((write) => write()));
  let group: { writes: (() => unknown)[]; results: Promise<unknown[]> } | undefined;

  async function commitSoon(writes: (() => unknown)[]): Promise<unknown[]> {
    await (db.memory ? undefined : nextTurn());
    group = undefined;
    return runAll.immediate(writes);
  }

  return async <T>(write: () => T) => {
    if (!group) {
      const writes: (() => unknown)[] = [];
      group = { writes, results: commitSoon(writes) };
    }
    const index = group.writes.push(write) - 1;
    return (await group.results)[index] as T;
  };
}
