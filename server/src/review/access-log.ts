import { randomUUID } from 'node:crypto';
import type { AccessRecord } from '@medq/core';
import { newestFirst, type Page } from '../db/pages';
import type { Database } from '../db/tables';

/** Await it before answering: a look that cannot be recorded does not happen. */
export async function recordAccess(
  db: Database,
  now: Date,
  { actorId, action, subjectIds }: Pick<AccessRecord, 'actorId' | 'action' | 'subjectIds'>,
): Promise<void> {
  if (subjectIds.length === 0) return;
  await db
    .insertInto('access_log')
    .values({
      id: randomUUID(),
      actor_id: actorId,
      action,
      subject_ids: JSON.stringify(subjectIds),
      created_at: now.toISOString(),
    })
    .execute();
}

export async function listAccess(db: Database, page: Page): Promise<AccessRecord[]> {
  const log = db.selectFrom('access_log').leftJoin('users', 'users.id', 'actor_id').selectAll('access_log');
  const rows = await newestFirst(log.select('email'), 'access_log', page).execute();
  return rows.map((row) => ({
    id: row.id,
    actorId: row.actor_id,
    actorEmail: row.email,
    action: row.action,
    subjectIds: JSON.parse(row.subject_ids) as string[],
    createdAt: row.created_at,
  }));
}
