import { DAYS_TO_REMOVE_ACCOUNT, type AccountDeletion } from '@medq/core';
import { addDays } from 'date-fns';
import { releaseClaims } from '../questions/change';
import { WAITING } from '../questions/rows';
import { questionSignal } from '../questions/signal';
import { keepReplyAudit } from '../review/reply-audit';
import { lockUser, type Store } from './users';

/** A day early, so that a server which was down for some hours still keeps the promise. */
const DAYS_UNTIL_PURGE = DAYS_TO_REMOVE_ACCOUNT - 1;

/** From here on nobody can sign in to the account or read its data, and its address is free again. */
export const deleteAccount = ({ events, clock }: Store, userId: string): Promise<AccountDeletion> =>
  events.transact(async (trx, publish) => {
    const now = clock();
    await trx
      .updateTable('users')
      .set({ email: null, password_hash: '', purge_at: addDays(now, DAYS_UNTIL_PURGE).toISOString() })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('sessions').where('user_id', '=', userId).execute();
    await trx.deleteFrom('credentials').where('user_id', '=', userId).execute();
    publish({ about: 'account', userId });
    await releaseClaims(trx, publish, now, { claimedBy: userId });

    const own = trx.updateTable('questions').where('owner_id', '=', userId);
    const withdrawn = await own
      .set({ status: 'cancelled', updated_at: now.toISOString() })
      .where('status', 'in', WAITING)
      .returning(['id', 'owner_id', 'claimed_by'])
      .execute();
    for (const question of withdrawn) publish(questionSignal(question, ['question.status', 'queue.updated']));
    // A pharmacist keeps sight of a question through this column alone.
    await own.set({ claimed_by: null, claimed_at: null }).where('claimed_by', 'is not', null).execute();
    return { removedBy: addDays(now, DAYS_TO_REMOVE_ACCOUNT).toISOString() };
  });

/** Removes the accounts whose time has come, with all that belongs to them. Returns how many. */
export async function purgeAccounts({ db, clock }: Store): Promise<number> {
  const due = await db
    .selectFrom('users')
    .select('id')
    .where('purge_at', '<=', clock().toISOString())
    .execute();
  for (const { id } of due) {
    await db.transaction().execute(async (trx) => {
      // Another server may have got there first.
      if (!(await lockUser(trx, id))) return;
      await keepReplyAudit(trx, id);
      await trx.deleteFrom('users').where('id', '=', id).execute();
    });
  }
  return due.length;
}
