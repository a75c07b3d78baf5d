import {
  askRequestSchema,
  followUpRequestSchema,
  listedThreadSchema,
  threadListQuerySchema,
  threadSchema,
} from '@medq/core';
import { z } from 'zod';
import { ApiError, notFound } from '../http/errors';
import { idParams, type Routes } from '../http/routes';
import { loadRecord } from '../record/load';
import { readAsReviewer } from '../review/queue';
import { ask, followUp } from './ask';
import { changeQuestion } from './change';
import { refuseIfFlooding } from './quotas';
import { assessmentOf, dueFrom, isWaiting, UNCLAIMED } from './rows';
import { findQuestion, listThreads, toThread } from './threads';

export const questionRoutes: Routes = async (app, context) => {
  const { db, clock } = context;
  const config = { access: 'signedIn' } as const;
  const response = { 200: threadSchema };

  app.post(
    '/questions',
    { config, schema: { summary: 'Ask a question', body: askRequestSchema, response } },
    ({ session, body }) => ask(context, session.user.id, body),
  );

  app.get(
    '/questions',
    {
      config,
      schema: {
        summary: 'The account’s threads, newest first',
        querystring: threadListQuerySchema,
        response: { 200: z.array(listedThreadSchema) },
      },
    },
    async ({ session: { user }, query }) => {
      if (query.profileId) await loadRecord(db, user.id, query.profileId);
      return listThreads(context, user.id, query);
    },
  );

  app.get(
    '/questions/:id',
    {
      config,
      schema: { summary: 'A thread, for its asker or a verified pharmacist', params: idParams, response },
    },
    async ({ session: { user }, params }) => {
      const now = clock();
      const question = await findQuestion(db, params.id, now);
      if (question?.owner_id === user.id) return toThread(db, question, now);
      if (user.role !== 'pharmacist') throw notFound('question');
      return readAsReviewer(context, user, question);
    },
  );

  app.post(
    '/questions/:id/cancel',
    { config, schema: { summary: 'Take a queued question back', params: idParams, response } },
    ({ session, params }) =>
      changeQuestion(context, params.id, ({ question }) => {
        if (question.owner_id !== session.user.id) throw notFound('question');
        if (question.status === 'queued') return { set: { status: 'cancelled' } };
        const why =
          question.status === 'claimed'
            ? 'A pharmacist is already working on it.'
            : 'It is not in the queue.';
        throw new ApiError(409, 'not_queued', `This question cannot be canceled. ${why}`);
      }),
  );

  app.post(
    '/questions/:id/escalate',
    { config, schema: { summary: 'Send a thread to a pharmacist', params: idParams, response } },
    ({ session, params }) =>
      changeQuestion(context, params.id, async ({ question, now, trx }) => {
        if (question.owner_id !== session.user.id) throw notFound('question');
        if (isWaiting(question)) return undefined;
        if (question.status === 'answered_pharmacist') {
          throw new ApiError(
            409,
            'already_answered',
            'A pharmacist has replied. Send a follow-up to ask more.',
          );
        }
        await refuseIfFlooding(context.config, trx, question);
        const assessment = assessmentOf(question);
        const reasons = [...new Set([...assessment.reasons, 'requested'])];
        return {
          set: { ...UNCLAIMED, due_at: dueFrom(now), assessment: JSON.stringify({ ...assessment, reasons }) },
        };
      }),
  );

  app.post(
    '/questions/:id/follow-up',
    {
      config,
      schema: {
        summary: 'Add to a thread, and queue it',
        params: idParams,
        body: followUpRequestSchema,
        response,
      },
    },
    ({ session, params, body }) => followUp(context, session.user.id, params.id, body),
  );
};
