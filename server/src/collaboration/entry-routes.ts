import { randomUUID } from 'node:crypto';
import {
  collaborationEntryChangesSchema,
  collaborationEntrySchema,
  MAX_COLLABORATION_ENTRIES,
  newCollaborationEntrySchema,
  type CollaborationEntry,
} from '@medq/core';
import { z } from 'zod';
import { limitsAreOn } from '../config';
import { toFlag, type CollabEntryRow, type Database } from '../db/tables';
import { limitReached, notFound } from '../http/errors';
import { idParams, noContent, type Routes } from '../http/routes';

const toEntry = ({ id, title, body, published, created_at }: CollabEntryRow): CollaborationEntry => ({
  id,
  title,
  body,
  published: published === 1,
  createdAt: created_at,
});

const allEntries = (db: Database) =>
  db.selectFrom('collab_entries').selectAll().orderBy('created_at', 'desc');

async function loadEntry(db: Database, id: string): Promise<CollaborationEntry> {
  const row = await allEntries(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('entry');
  return toEntry(row);
}

export const collaborationEntryRoutes: Routes = async (app, context) => {
  const { db, clock } = context;
  const config = { access: 'admin' } as const;
  const list = { 200: z.array(collaborationEntrySchema) };
  const response = { 200: collaborationEntrySchema };

  app.get(
    '/collab-entries',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Published entries, newest first', response: list },
    },
    async () => (await allEntries(db).where('published', '=', 1).execute()).map(toEntry),
  );

  app.get(
    '/admin/collab-entries',
    { config, schema: { summary: 'All entries, drafts included', response: list } },
    async () => (await allEntries(db).execute()).map(toEntry),
  );

  app.post(
    '/admin/collab-entries',
    { config, schema: { summary: 'Add an entry', body: newCollaborationEntrySchema, response } },
    ({ body: { id = randomUUID(), title, body, published = false } }) =>
      db.transaction().execute(async (trx) => {
        await trx
          .insertInto('collab_entries')
          .values({ id, title, body, published: toFlag(published), created_at: clock().toISOString() })
          .onConflict((conflict) => conflict.column('id').doNothing())
          .execute();
        const { length } = await trx.selectFrom('collab_entries').select('id').execute();
        if (limitsAreOn(context.config) && length > MAX_COLLABORATION_ENTRIES) {
          throw limitReached(
            `The page can have at most ${MAX_COLLABORATION_ENTRIES} entries. Delete one first.`,
          );
        }
        return loadEntry(trx, id);
      }),
  );

  app.patch(
    '/admin/collab-entries/:id',
    {
      config,
      schema: { summary: 'Edit an entry', params: idParams, body: collaborationEntryChangesSchema, response },
    },
    async ({ params: { id }, body: { published, ...text } }) => {
      const changes = { ...text, ...(published !== undefined && { published: toFlag(published) }) };
      if (Object.keys(changes).length > 0) {
        await db.updateTable('collab_entries').set(changes).where('id', '=', id).execute();
      }
      return loadEntry(db, id);
    },
  );

  app.delete(
    '/admin/collab-entries/:id',
    { config, schema: { summary: 'Delete an entry', params: idParams, response: noContent } },
    async ({ params }, reply) => {
      const { numDeletedRows } = await db
        .deleteFrom('collab_entries')
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (numDeletedRows === 0n) throw notFound('entry');
      return reply.code(204).send();
    },
  );
};
