import { sql } from 'kysely';
import { z } from 'zod';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { db }) => {
  const options = (summary: string) => ({
    config: { access: 'public', rate: 'unlimited' } as const,
    schema: { summary, response: { 200: z.object({ status: z.literal('ok') }) } },
  });
  const ok = { status: 'ok' } as const;

  // The port opens only after migration and the label import, so answering at all means ready.
  app.get('/health', options('Whether the server is ready'), async () => ok);

  app.get('/health/database', options('Whether the server can reach its database'), async () => {
    await sql`select 1`.execute(db);
    return ok;
  });
};
