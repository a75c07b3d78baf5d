import { createHash, randomBytes } from 'node:crypto';
import type { User } from '@medq/core';
import { addDays } from 'date-fns';
import type { ServerContext } from '../context';
import { precompiled } from '../db/precompiled';
import type { Database } from '../db/tables';
import { toUser, USER_COLUMNS } from './user-rows';

export const SESSION_DAYS = 30;

export interface Session {
  user: User;
  tokenHash: string;
}

export const isVerifiedPharmacist = (user: User): boolean => user.credential?.verified === true;

/** A token is 256 random bits, so a fast hash is enough. */
const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

const liveSessions = (db: Database, now: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('credentials', 'credentials.user_id', 'users.id')
    .select(USER_COLUMNS)
    .where('expires_at', '>', now);

const selectSession = precompiled((db, { tokenHash, now }: { tokenHash: string; now: string }) =>
  liveSessions(db, now).where('token_hash', '=', tokenHash),
);

export async function findSession({ db, clock }: ServerContext, token: string): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const [row] = await selectSession(db, { tokenHash, now: clock().toISOString() });
  return row && { user: toUser(row), tokenHash };
}

/** The users of those sessions that are still live, by token hash. */
export async function findSessions(
  { db, clock }: ServerContext,
  hashes: string[],
): Promise<Map<string, User>> {
  const rows = await liveSessions(db, clock().toISOString())
    .select('token_hash')
    .where('token_hash', 'in', hashes)
    .execute();
  return new Map(rows.map((row) => [row.token_hash, toUser(row)]));
}

/** Returns the new session's token, which is not stored. */
export async function startSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: addDays(now, SESSION_DAYS).toISOString(),
    })
    .execute();
  return token;
}

export const endSession = ({ events }: ServerContext, { user, tokenHash }: Session): Promise<void> =>
  events.transact(async (trx, publish) => {
    await trx.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
    publish({ about: 'account', userId: user.id });
  });
