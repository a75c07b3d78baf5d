import {
  checkSideEffect,
  medicineAskedAbout,
  sideEffectRequestSchema,
  sideEffectResultSchema,
} from '@medq/core';
import type { Routes } from '../http/routes';
import { loadRecord } from '../record/load';

export const sideEffectRoutes: Routes = async (app, { db, clock, labels }) => {
  app.post(
    '/side-effects',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Sort a symptom as expected, worth a call or urgent',
        body: sideEffectRequestSchema,
        response: { 200: sideEffectResultSchema },
      },
    },
    async ({ session, body }) => {
      const record = await loadRecord(db, session.user.id, body.profileId);
      const knowledge = labels.knowledge();
      const { product } = medicineAskedAbout(knowledge, record, body.medication);
      const match = product && labels.find(product, { name: body.medication });
      const label = match ? await labels.open(match.setId) : undefined;
      return checkSideEffect(knowledge, record, body, clock(), label);
    },
  );
};
