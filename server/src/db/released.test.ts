import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listedThreadSchema, profileRecordSchema, threadSchema } from '@medq/core';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase, startTestServer } from '../testing';
import { restore } from './backup';

/** Each is a database that a release wrote, dumped as SQL. They are never edited: every later release must open them. */
const FIXTURES = new URL('./fixtures/', import.meta.url);

it.each(readdirSync(FIXTURES))('opens the database in %s, and goes on working with it', async (name) => {
  const folder = mkdtempSync(join(tmpdir(), 'medq-released-'));
  const file = join(folder, 'released.sqlite');
  new Sqlite(file).exec(readFileSync(new URL(name, FIXTURES), 'utf8')).close();
  const database = await createTestDatabase();
  await restore(database.env, file);
  const server = await startTestServer(database.env);
  onTestFinished(async () => {
    await server.close();
    await database.remove();
    rmSync(folder, { recursive: true });
  });

  const patient = await server.anonymous.signIn('patient@example.com');
  const [record] = profileRecordSchema.array().parse((await patient.get('/records')).body);
  expect(record).toMatchObject({
    dob: '1950-03-21',
    weightKg: 68,
    medications: [
      { name: 'warfarin 5 mg', product: { ingredients: ['warfarin'] }, frequencyPerDay: 1, active: true },
      { name: 'the blue ones', product: null, status: 'stopped', stopDate: '2026-12-01' },
    ],
    allergies: [{ substance: 'penicillin', severity: 'severe' }],
    conditions: [{ name: 'gout' }],
  });

  const [waiting, answered] = listedThreadSchema.array().parse((await patient.get('/questions')).body);
  expect(answered?.messages.at(-1)?.signature?.licenseNumber).toBe('TEST-0001');
  const pharmacist = await server.anonymous.signIn('pharmacist@example.com');
  const claimed = threadSchema.parse(await pharmacist.create(`/questions/${waiting?.id}/claim`));
  expect(claimed.contextSnapshot.medications).toHaveLength(2);

  const { findings } = await patient.create('/interactions/check', {
    profileId: record?.id,
    items: [{ name: 'aspirin' }],
  });
  expect(findings).toContainEqual(expect.objectContaining({ kind: 'interaction', severity: 'major' }));
});
