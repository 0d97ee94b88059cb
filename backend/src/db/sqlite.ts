import Database from 'better-sqlite3';
import { type Row, TABLE_NAMES } from '@/models/rows';
import { sqliteCounters } from './counters';
import { DiskReserve } from './DiskReserve';
import { type Commit, groupCommit } from './groupCommit';
import {
  type Columns,
  type DiskSpace,
  fromColumns,
  isDiskFull,
  type Store,
  type Table,
  tablesFrom,
  toColumns,
  UNKNOWN_SPACE,
} from './store';

const SCHEMA_VERSION = 1;
/** Deleted content passes through the log, so a large account goes a little at a time. */
const ERASED_ROWS_AT_ONCE = 8;
const COLUMNS = 'id, ownerId, dueAt, revision, fields';

function createTables(db: Database.Database): void {
  // The body comes last, so that reading the other columns never follows its overflow pages.
  for (const name of TABLE_NAMES) {
    db.exec(`
      CREATE TABLE IF NOT EXISTS ${name} (
        id TEXT PRIMARY KEY, ownerId TEXT NOT NULL, dueAt INTEGER,
        revision TEXT NOT NULL, fields TEXT NOT NULL, body TEXT NOT NULL
      ) STRICT;
      CREATE INDEX IF NOT EXISTS ${name}ByOwner ON ${name} (ownerId, id);
      CREATE INDEX IF NOT EXISTS ${name}ByDue ON ${name} (dueAt) WHERE dueAt IS NOT NULL;`);
  }
  db.exec('CREATE TABLE IF NOT EXISTS files (id TEXT PRIMARY KEY, bytes BLOB NOT NULL) STRICT');
  db.pragma(`user_version = ${SCHEMA_VERSION}`);
}

function openTable(db: Database.Database, commit: Commit, name: string): Table<Row> {
  const query = <Result = Columns>(sql: string): Database.Statement<unknown[], Result> => db.prepare(sql);
  const get = query(`SELECT ${COLUMNS} FROM ${name} WHERE id = ?`);
  const getWithBody = query<Columns & { body: string }>(`SELECT ${COLUMNS}, body FROM ${name} WHERE id = ?`);
  const insert = query(`INSERT INTO ${name} (${COLUMNS}, body)
    VALUES (@id, @ownerId, @dueAt, @revision, @fields, @body) ON CONFLICT DO NOTHING`);
  const replace = query(`UPDATE ${name}
    SET ownerId = @ownerId, dueAt = @dueAt, revision = @revision, fields = @fields, body = coalesce(@body, body)
    WHERE id = @id AND revision = @expected`);
  const remove = query(`DELETE FROM ${name} WHERE id = ?`);
  const ownedBy = query(`SELECT ${COLUMNS} FROM ${name} WHERE ownerId = ? AND id > ? ORDER BY id LIMIT ?`);
  const dueBy = query(`SELECT ${COLUMNS} FROM ${name} WHERE dueAt <= ? ORDER BY dueAt LIMIT ?`);
  return {
    async get(id) {
      const found = get.get(id);
      return found && fromColumns(found);
    },
    async getWithBody(id) {
      const found = getWithBody.get(id);
      return found && { ...fromColumns(found), body: found.body };
    },
    insert: (row, body = '') => commit(() => insert.run({ ...toColumns(row), body }).changes === 1),
    replace: (row, expected, body) =>
      commit(() => replace.run({ ...toColumns(row), expected, body: body ?? null }).changes === 1),
    remove: (id) => commit(() => void remove.run(id)),
    ownedBy: async (ownerId, limit, afterId = '') => ownedBy.all(ownerId, afterId, limit).map(fromColumns),
    dueBy: async (timeMs, limit) => dueBy.all(timeMs, limit).map(fromColumns),
  };
}

export function openDatabase(path: string): Database.Database {
  const db = new Database(path);
  if ((db.pragma('user_version', { simple: true }) as number) > SCHEMA_VERSION) {
    db.close();
    throw new Error(`${path} was written by a newer release. Update the server to open it.`);
  }
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  // On macOS a plain fsync leaves the data in the drive's cache.
  db.pragma('fullfsync = ON');
  // Otherwise a deleted account's plans and photos could still be read from the file's free pages.
  db.pragma('secure_delete = ON');
  db.transaction(createTables).immediate(db);
  return db;
}

/** Moves the log into the database. With no room for that, it is left to a later write or sweep. */
function checkpoint(db: Database.Database, mode: 'RESTART' | 'TRUNCATE'): void {
  try {
    db.pragma(`wal_checkpoint(${mode})`);
  } catch (error) {
    if (!isDiskFull(error)) throw error;
  }
}

export function openSqlite(path: string): Store {
  const reserve = path === ':memory:' ? undefined : new DiskReserve(`${path}-reserve`);
  const db = openDatabase(path);
  const { counters, ...counterFile } = sqliteCounters(path);
  const commitInGroup = groupCommit(db);
  const commit: Commit = (write) =>
    commitInGroup(write).catch((error) => {
      if (!isDiskFull(error)) throw error;
      reserve?.release();
      // The log then starts again from its beginning, and needs no more room.
      checkpoint(db, 'RESTART');
      return commitInGroup(write);
    });

  function diskSpace(): DiskSpace {
    const pragma = (name: string): number => db.pragma(name, { simple: true }) as number;
    const { freeBytes, totalBytes } = reserve?.topUp(pragma('page_count') * pragma('page_size')) ?? UNKNOWN_SPACE;
    // The file never shrinks, but its free pages are used again.
    return { freeBytes: freeBytes + pragma('freelist_count') * pragma('page_size'), totalBytes };
  }

  const writeFile = db.prepare('INSERT INTO files (id, bytes) VALUES (?, ?)');
  const readFile = db.prepare<[string], Buffer>('SELECT bytes FROM files WHERE id = ?').pluck();
  const removeFile = db.prepare('DELETE FROM files WHERE id = ?');
  const erasers = TABLE_NAMES.map((name) =>
    db.prepare(
      `DELETE FROM ${name} WHERE id IN (SELECT id FROM ${name} WHERE ownerId = ? LIMIT ${ERASED_ROWS_AT_ONCE})`,
    ),
  );
  return {
    ...tablesFrom((name) => openTable(db, commit, name)),
    counters,
    writeFile: (id, bytes) => commit(() => void writeFile.run(id, bytes)),
    readFile: async (id) => readFile.get(id),
    removeFile: (id) => commit(() => void removeFile.run(id)),
    async erase(ownerId) {
      const eraseSome = (): boolean => erasers.filter((eraser) => eraser.run(ownerId).changes > 0).length > 0;
      while (await commit(eraseSome));
      // The log holds old copies of pages until it is emptied.
      checkpoint(db, 'TRUNCATE');
    },
    diskSpace: async () => diskSpace(),
    testWrite: () => commit(() => void db.pragma(`user_version = ${SCHEMA_VERSION}`)),
    async maintain() {
      diskSpace();
      counterFile.removeExpired();
    },
    async close() {
      counterFile.close();
      db.close();
    },
  };
}
