import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

export const connectionOptions = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: 'medication-question',
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
});

export function postgresDialect(url: string): Dialect {
  const pool = new pg.Pool({ ...connectionOptions(url), max: 10 });
  // A lost connection fails its own query and leaves the pool. Unheard, the same error would end the process.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
