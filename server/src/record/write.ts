import { randomUUID } from 'node:crypto';
import type { Profile } from '@medq/core';
import { precompiled } from '../db/precompiled';
import type { Database } from '../db/tables';
import { notFound } from '../http/errors';
import { toProfile } from './load';

/** What has a column of its own, or is worked out on reading. */
const NOT_IN_FIELDS = new Set(['id', 'ownerId', 'profileId', 'createdAt', 'timing']);

export const fieldsOf = (entity: object): string =>
  JSON.stringify(Object.fromEntries(Object.entries(entity).filter(([name]) => !NOT_IN_FIELDS.has(name))));

const revise = precompiled((db, values: { id: string; ownerId: string; revision: string }) =>
  db
    .updateTable('profiles')
    .set({ revision: values.revision })
    .where('id', '=', values.id)
    .where('owner_id', '=', values.ownerId)
    .returningAll(),
);

/** Every write to a record starts here. It checks the owner, gives a new revision, and makes other writers wait. */
export async function lockProfile(trx: Database, ownerId: string, id: string): Promise<Profile> {
  const [row] = await revise(trx, { id, ownerId, revision: randomUUID() });
  if (!row) throw notFound('profile');
  return toProfile(row);
}

export async function saveProfile(trx: Database, profile: Profile): Promise<void> {
  await trx
    .updateTable('profiles')
    .set({ fields: fieldsOf(profile) })
    .where('id', '=', profile.id)
    .execute();
}
