import { Kysely } from 'kysely';
import type { Config } from '../config';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect, sqliteFile } from './sqlite';
import type { Database, Tables } from './tables';

export type DatabaseLocation = Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>;

/** Opens the database and brings it up to date. Close it with `destroy()`. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: DatabaseLocation): Promise<Database> {
  const db = new Kysely<Tables>({
    dialect: DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(sqliteFile(DATA_DIR)),
  });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The database could not be opened: ${message || code}`, { cause: error });
  }
}

export async function withDatabase<T>(location: DatabaseLocation, work: (db: Database) => Promise<T>) {
  const db = await openDatabase(location);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
