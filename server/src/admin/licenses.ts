import type { ListedPharmacist, PharmacistCredential } from '@medq/core';
import { toCredential } from '../accounts/user-rows';
import type { Store } from '../accounts/users';
import type { Database } from '../db/tables';
import { notFound } from '../http/errors';
import { releaseClaims } from '../questions/change';

export const MAX_LISTED_PHARMACISTS = 1000;

/** Those waiting to be verified come first, newest at the top. */
export async function listPharmacists(db: Database): Promise<ListedPharmacist[]> {
  const rows = await db
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'user_id')
    .selectAll('credentials')
    .select(['email', 'created_at'])
    .orderBy((row) => row('verified_at', 'is not', null))
    .orderBy('created_at', 'desc')
    .limit(MAX_LISTED_PHARMACISTS)
    .execute();
  return rows.map((row) => ({ ...toCredential(row), email: row.email ?? '', createdAt: row.created_at }));
}

/** Revoking also returns the pharmacist's claims to the queue. Replies already sent keep their signature. */
export const setVerified = (
  { events, clock }: Store,
  userId: string,
  verified: boolean,
): Promise<PharmacistCredential> =>
  events.transact(async (trx, publish) => {
    const now = clock();
    const row = await trx
      .updateTable('credentials')
      .set(({ fn, val }) => ({
        verified_at: verified ? fn.coalesce('verified_at', val(now.toISOString())) : null,
      }))
      .where('user_id', '=', userId)
      .returningAll()
      .executeTakeFirst();
    if (!row) throw notFound('pharmacist');
    publish({ about: 'account', userId });
    if (!verified) await releaseClaims(trx, publish, now, { claimedBy: userId });
    return toCredential(row);
  });
