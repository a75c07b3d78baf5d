import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { readConfig, type Config } from '../config';
import { sqliteFile } from '../db/sqlite';

/** For commands that would otherwise, run from the wrong folder, quietly work on a new, empty database. */
export function configOfExistingDatabase(): Config {
  const config = readConfig();
  if (config.DATABASE_URL || existsSync(sqliteFile(config.DATA_DIR))) return config;
  throw new Error(
    `There is no database in ${resolve(config.DATA_DIR)}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
}
