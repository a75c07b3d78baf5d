import {
  accountChangesSchema,
  accountDeletionSchema,
  loginRequestSchema,
  passwordChangeSchema,
  registerRequestSchema,
  signInSchema,
  userSchema,
} from '@medq/core';
import { ApiError } from '../http/errors';
import { limitPasswordTries } from '../http/rate-limits';
import { noContent, type Routes } from '../http/routes';
import { deleteAccount } from './deletion';
import { passwordMatches } from './passwords';
import { endSession, startSession } from './sessions';
import { createUser, findByEmail, loadUser, setPassword, signIn } from './users';

export const accountRoutes: Routes = async (app, context) => {
  const { db, clock } = context;
  const tryPassword = limitPasswordTries(app, context.config);
  const signedIn = { access: 'signedIn' } as const;

  app.post(
    '/auth/register',
    {
      config: { access: 'public', rate: 'signIn' },
      schema: { summary: 'Create an account', body: registerRequestSchema, response: { 200: signInSchema } },
    },
    async ({ body }) => {
      const user = await createUser(context, body, body.credential ? 'pharmacist' : 'patient');
      return { token: await startSession(db, user.id, clock()), user };
    },
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public', rate: 'signIn' },
      schema: { summary: 'Sign in', body: loginRequestSchema, response: { 200: signInSchema } },
    },
    (request, reply) => tryPassword(request, reply, () => signIn(context, request.body)),
  );

  app.post(
    '/auth/logout',
    { config: signedIn, schema: { summary: 'End this session', response: noContent } },
    async ({ session }, reply) => {
      await endSession(context, session);
      return reply.code(204).send();
    },
  );

  app.get(
    '/account',
    { config: signedIn, schema: { summary: 'The signed-in user', response: { 200: userSchema } } },
    async ({ session }) => session.user,
  );

  app.patch(
    '/account',
    {
      config: signedIn,
      schema: {
        summary: 'Change language or units',
        body: accountChangesSchema,
        response: { 200: userSchema },
      },
    },
    async ({ session: { user }, body }) => {
      if (body.locale || body.units)
        await db.updateTable('users').set(body).where('id', '=', user.id).execute();
      return loadUser(db, user.id);
    },
  );

  app.delete(
    '/account',
    { config: signedIn, schema: { summary: 'Delete the account', response: { 200: accountDeletionSchema } } },
    ({ session }) => deleteAccount(context, session.user.id),
  );

  app.post(
    '/account/disclaimer',
    { config: signedIn, schema: { summary: 'Accept the disclaimer', response: { 200: userSchema } } },
    async ({ session: { user } }) => {
      await db
        .updateTable('users')
        .set({ disclaimer_accepted_at: clock().toISOString() })
        .where('id', '=', user.id)
        .where('disclaimer_accepted_at', 'is', null)
        .execute();
      return loadUser(db, user.id);
    },
  );

  app.post(
    '/account/password',
    {
      config: { access: 'signedIn', rate: 'costly' },
      schema: {
        summary: 'Change the password, and end the other sessions',
        body: passwordChangeSchema,
        response: { 200: userSchema },
      },
    },
    async (request, reply) => {
      const { session, body } = request;
      await tryPassword(request, reply, async () => {
        const account = await findByEmail(db, session.user.email);
        if (await passwordMatches(account?.password_hash, body.currentPassword)) return;
        // Not 401, which would sign the app out.
        throw new ApiError(403, 'wrong_password', 'That is not your current password.', 'currentPassword');
      });
      await setPassword(context, session.user.id, body.newPassword, session.tokenHash);
      return session.user;
    },
  );
};
