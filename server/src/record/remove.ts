import type { Profile } from '@medq/core';
import type { Database } from '../db/tables';
import type { Publish } from '../events/bus';
import { isWaiting } from '../questions/rows';
import { questionSignal } from '../questions/signal';
import { keepReplyAudit } from '../review/reply-audit';

/** Deletes a profile with its lists, questions, schedules and scans. */
export async function removeProfile(trx: Database, publish: Publish, profile: Profile): Promise<void> {
  await keepReplyAudit(trx, profile.ownerId, profile.id);
  const removed = await trx
    .deleteFrom('questions')
    .where('profile_id', '=', profile.id)
    .returning(['id', 'owner_id', 'claimed_by', 'status'])
    .execute();
  for (const question of removed) {
    if (isWaiting(question)) {
      publish(questionSignal(question, ['question.status', 'queue.updated']));
    }
  }
  await trx.deleteFrom('profiles').where('id', '=', profile.id).execute();
}
