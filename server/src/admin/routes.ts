import {
  accessRecordSchema,
  idSchema,
  listedPharmacistSchema,
  pageQuerySchema,
  pharmacistCredentialSchema,
} from '@medq/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { listAccess } from '../review/access-log';
import { listPharmacists, setVerified } from './licenses';

export const adminRoutes: Routes = async (app, context) => {
  const config = { access: 'admin' } as const;
  const license = { params: z.object({ userId: idSchema }), response: { 200: pharmacistCredentialSchema } };

  app.get(
    '/admin/pharmacists',
    {
      config,
      schema: {
        summary: 'Pharmacists, unverified first',
        response: { 200: z.array(listedPharmacistSchema) },
      },
    },
    () => listPharmacists(context.db),
  );

  app.post(
    '/admin/pharmacists/:userId/verify',
    { config, schema: { summary: 'Verify a license', ...license } },
    ({ params }) => setVerified(context, params.userId, true),
  );

  app.post(
    '/admin/pharmacists/:userId/revoke',
    { config, schema: { summary: 'Revoke a verification', ...license } },
    ({ params }) => setVerified(context, params.userId, false),
  );

  app.get(
    '/admin/access-log',
    {
      config,
      schema: {
        summary: 'Who looked at patient data, newest first',
        querystring: pageQuerySchema,
        response: { 200: z.array(accessRecordSchema) },
      },
    },
    ({ query }) => listAccess(context.db, query),
  );
};
