import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { connectionOptions } from '../db/postgres';
import { CHANNEL, type Signal } from './bus';

const RETRY_MS = 250;
const PROBE_MS = 15_000;

interface ListenerHooks {
  onSignal(signal: Signal): void;
  /** Signals sent in the last `missedMs` may not have arrived. */
  onResumed(missedMs: number): Promise<void>;
  onError(error: unknown): void;
}

/** Hears every server's signals, through database restarts. Resolves, once listening, to a function that stops. */
export async function listenForSignals(url: string, hooks: ListenerHooks): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  let lastAlive = Date.now();

  async function connect() {
    const client = new pg.Client({ ...connectionOptions(url), query_timeout: PROBE_MS });
    const lost = new AbortController();
    client.on('error', (error) => lost.abort(error));
    client.on('notification', ({ payload }) => payload && hooks.onSignal(JSON.parse(payload) as Signal));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    return { client, ended: AbortSignal.any([lost.signal, stopping.signal]) };
  }

  async function hold({ client, ended }: Awaited<ReturnType<typeof connect>>, resumed: boolean) {
    try {
      if (resumed) await hooks.onResumed(Date.now() - lastAlive);
      for (;;) {
        lastAlive = Date.now();
        await pause(PROBE_MS, undefined, { signal: ended });
        // A connection that the network dropped silently shows only when something is sent on it.
        await client.query('select 1');
      }
    } catch (error) {
      if (!stopping.signal.aborted) hooks.onError(ended.reason ?? error);
    } finally {
      await client.end();
    }
  }

  const running = hold(await connect(), false).then(async () => {
    while (!stopping.signal.aborted) {
      const connection = await connect().catch(() => undefined);
      if (connection) await hold(connection, true);
      if (!stopping.signal.aborted) await pause(RETRY_MS);
    }
  });

  return async () => {
    stopping.abort();
    await running;
  };
}
