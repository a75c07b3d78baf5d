import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect, SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'medication-question.sqlite');

/** A deferred transaction that meets another process's write fails at once; an immediate one waits its turn. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** So that a migration is applied whole or not at all. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Creates an empty file that only its owner can read, unless it exists. SQLite's side files take the same mode. */
export const createPrivateFile = (path: string): void => closeSync(openSync(path, 'a', 0o600));

function openFile(file: string): SqliteDatabase {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  createPrivateFile(file);
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Deleted health data is overwritten, not just unlinked.
  sqlite.pragma('secure_delete = ON');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 300,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: openFile(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
