import { randomUUID } from 'node:crypto';
import {
  allergyChangesSchema,
  allergySchema,
  changeCondition,
  changeMedication,
  conditionChangesSchema,
  conditionEntrySchema,
  createAllergy,
  createCondition,
  createMedication,
  idSchema,
  medicationChangesSchema,
  medicationSchema,
  newAllergySchema,
  newConditionSchema,
  newMedicationSchema,
  withChanges,
  type Placed,
} from '@medq/core';
import { z } from 'zod';
import type { ListName } from '../db/tables';
import { idParams, noContent, type Routes } from '../http/routes';
import { addEntry, changeEntry, removeEntry } from './entry-store';
import { loadRecord, type Entry } from './load';

interface ListRules<List extends ListName, Input, Changes> {
  schemas: { entry: z.ZodType; input: z.ZodType<Input>; changes: z.ZodType<Changes> };
  create(input: Placed<Input>): Entry<List>;
  change(entry: Entry<List>, changes: Changes): Entry<List>;
}

const entryParams = idParams.extend({ entryId: idSchema });

export const entryRoutes: Routes = async (app, context) => {
  const { db, clock, labels } = context;
  const config = { access: 'signedIn' } as const;

  function addList<List extends ListName, Input extends { id?: string }, Changes>(
    list: List,
    { schemas, create, change }: ListRules<List, Input, Changes>,
  ) {
    const path = `/profiles/:id/${list}`;
    const response = { 200: schemas.entry };

    app.get(
      path,
      {
        config,
        schema: { summary: `List ${list}`, params: idParams, response: { 200: z.array(schemas.entry) } },
      },
      async ({ session, params }) => (await loadRecord(db, session.user.id, params.id))[list],
    );

    app.post(
      path,
      {
        config,
        schema: { summary: `Add to ${list}`, params: idParams, body: schemas.input as z.ZodType, response },
      },
      ({ session, params, body }) => {
        const input = body as Input;
        const entry = create({ ...input, id: input.id ?? randomUUID(), profileId: params.id });
        return addEntry(context, session.user.id, list, entry);
      },
    );

    app.patch(
      `${path}/:entryId`,
      {
        config,
        schema: {
          summary: 'Change some fields',
          params: entryParams,
          body: schemas.changes as z.ZodType,
          response,
        },
      },
      ({ session, params, body }) =>
        changeEntry(
          db,
          { ownerId: session.user.id, profileId: params.id, list, id: params.entryId },
          (entry) => change(entry, body as Changes),
        ),
    );

    app.delete(
      `${path}/:entryId`,
      { config, schema: { summary: 'Delete a mistaken entry', params: entryParams, response: noContent } },
      async ({ session, params }, reply) => {
        await removeEntry(db, { ownerId: session.user.id, profileId: params.id, list, id: params.entryId });
        return reply.code(204).send();
      },
    );
  }

  addList('medications', {
    schemas: { entry: medicationSchema, input: newMedicationSchema, changes: medicationChangesSchema },
    create: (input) => createMedication(labels.knowledge(), input, clock()),
    change: (entry, changes) => changeMedication(labels.knowledge(), entry, changes, clock()),
  });
  addList('allergies', {
    schemas: { entry: allergySchema, input: newAllergySchema, changes: allergyChangesSchema },
    create: (input) => createAllergy(input, clock()),
    change: (entry, changes) => withChanges(entry, changes),
  });
  addList('conditions', {
    schemas: { entry: conditionEntrySchema, input: newConditionSchema, changes: conditionChangesSchema },
    create: (input) => createCondition(input, clock()),
    change: changeCondition,
  });
};
