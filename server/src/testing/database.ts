import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface TestDatabase {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the PostgreSQL server at `postgresUrl` if there is one, else SQLite. */
export async function createTestDatabase(postgresUrl = process.env.TEST_DATABASE_URL): Promise<TestDatabase> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'medq-test-'));
  const removeFolder = async () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const name = `medq_test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => administer(postgresUrl, `drop database ${name} with (force)`).finally(removeFolder),
  };
}
