import { randomUUID } from 'node:crypto';
import { calendarDate, MAX_LIST_ENTRIES, MAX_PROFILES, profileRecordSchema } from '@medq/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type Account, type TestServer } from '../testing';
import { DOCUMENTS_KEPT_PER_PROFILE, saveDocument } from './documents';

let server: TestServer;
let user: Account;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.register();
});
afterAll(() => server.close());

const today = () => calendarDate(server.context.clock());

async function addMedication(fields: object) {
  const list = `/profiles/${(await user.addProfile()).id}/medications`;
  const medication = await user.create(list, fields);
  const change = async (changes: object) => (await user.patch(`${list}/${medication.id}`, changes)).body;
  return { list, medication, change };
}

describe('a profile', () => {
  it('comes back whole, with its lists in the order of entry', async () => {
    const medications = ['warfarin', 'amlodipine', 'metformin'];
    const { id } = await user.addProfile({
      dob: '1948-02-29',
      medications,
      allergies: ['sulfa'],
      conditions: ['afib'],
    });
    const record = (await user.get('/records')).body.find((each: any) => each.id === id);
    expect(profileRecordSchema.parse(record)).toEqual(record);
    expect(record).toMatchObject({ dob: '1948-02-29', medications: medications.map((name) => ({ name })) });
    expect((await user.get(`/profiles/${id}/allergies`)).body).toMatchObject([
      { substance: 'sulfa', profileId: id },
    ]);
  });

  it('dates a weight when it changes, and only then', async () => {
    const { id, weightDate } = await user.addProfile({ weightKg: 9.98, weightUnit: 'lb' });
    expect(weightDate).toBe(today());
    server.moveClock({ days: 3 });
    const change = async (changes: object) => (await user.patch(`/profiles/${id}`, changes)).body;
    expect(await change({ weightKg: 9.98, name: 'Sam' })).toMatchObject({
      weightKg: 9.98,
      weightUnit: 'lb',
      weightDate,
    });
    expect(await change({ weightKg: 10.4 })).toMatchObject({ weightDate: today() });
    expect(await change({ weightKg: null })).toMatchObject({ weightDate: null });
  });

  it('keeps both changes when two devices edit different fields at once', async () => {
    const { id } = await user.addProfile({ isDependant: true });
    const changes = [{ name: 'Renamed' }, { weightKg: 70 }, { pregnant: true }, { sex: 'female' }];
    await Promise.all(changes.map((change) => user.patch(`/profiles/${id}`, change)));
    expect((await user.get(`/profiles/${id}`)).body).toMatchObject(
      Object.assign({ isDependant: true }, ...changes),
    );
  });

  it('never says "no known allergies" beside an allergy', async () => {
    const { id } = await user.addProfile({ noKnownAllergies: true, allergies: ['penicillin'] });
    expect((await user.get(`/profiles/${id}`)).body.noKnownAllergies).toBe(false);
    expect((await user.patch(`/profiles/${id}`, { noKnownAllergies: true })).status).toBe(409);
  });

  it.each([
    ['dob', '2999-01-01', /future/],
    ['dob', '2001-02-30', /real date/],
    ['weightKg', 4500, /weight and its unit/],
    ['name', 'x'.repeat(1024 * 1024), /at most 100/],
    ['name', ' \0 ', /Enter a name/],
  ])('refuses a bad %s with a message at the field', async (field, value, message) => {
    const answer = await user.post('/profiles', { name: 'Sam', dob: '2001-02-03', [field]: value });
    expect(answer).toMatchObject({ status: 400, body: { field, message: expect.stringMatching(message) } });
  });

  it('is deleted with its questions', async () => {
    const { id } = await user.addProfile({ medications: ['warfarin'] });
    const thread = await user.create('/questions', { profileId: id, text: 'Is this right?' });
    expect((await user.delete(`/profiles/${id}`)).status).toBe(204);
    expect((await user.get(`/profiles/${id}`)).status).toBe(404);
    expect((await user.get(`/questions/${thread.id}`)).status).toBe(404);
  });
});

describe('a medication', () => {
  it('needs only a name, and takes the rest from the catalog', async () => {
    const { medication } = await addMedication({ name: 'ibuprofen 200 mg OTC' });
    expect(medication).toMatchObject({
      name: 'ibuprofen 200 mg OTC',
      product: { ingredients: ['ibuprofen'], route: 'oral' },
      strength: '200 mg',
      type: 'otc',
      active: true,
    });
  });

  it.each(['warfrin', 'the blue ones from Aunt Jo'])('is saved unresolved as "%s"', async (name) => {
    expect((await addMedication({ name })).medication).toMatchObject({ name, product: null, type: null });
  });

  it('follows a new name and new directions, but keeps what the user chose', async () => {
    const { change } = await addMedication({
      name: 'metformin 500 mg',
      doseText: '1 tab bid',
      type: 'supplement',
    });
    expect(await change({ name: 'methotrexate 2.5 mg', doseText: '4 tablets once a week' })).toMatchObject({
      product: { ingredients: ['methotrexate'] },
      strength: '2.5 mg',
      frequencyPerDay: null,
      timing: { understood: true, steps: [{ frequency: { period: 'week' } }] },
      type: 'supplement',
    });
    expect(await change({ name: 'something else entirely' })).toMatchObject({
      product: null,
      labelSetId: null,
    });
  });

  it('takes its route from its form', async () => {
    const { medication, change } = await addMedication({ name: 'diclofenac', form: 'gel' });
    expect(medication.product.route).toBe('topical');
    expect((await change({ doseText: 'twice a day' })).product.route).toBe('topical');
    expect((await change({ form: 'tablet' })).product.route).toBe('oral');
  });

  it('is paused, stopped and resumed with its date', async () => {
    const { change } = await addMedication({ name: 'fluoxetine' });
    const stopDate = today();
    expect(await change({ status: 'paused' })).toMatchObject({ active: false, stopDate });
    server.moveClock({ days: 2 });
    expect(await change({ status: 'stopped' })).toMatchObject({ active: false, stopDate });
    expect(await change({ active: true })).toMatchObject({ status: 'active', stopDate: null });
    expect(await change({ active: false })).toMatchObject({ status: 'stopped', stopDate: today() });
  });

  it('is created once however often its id is sent, and deleted without trace', async () => {
    const entry = { id: randomUUID().toUpperCase(), name: 'aspirin' };
    const { list, medication } = await addMedication(entry);
    const repeats = await Promise.all([1, 2, 3].map(() => user.create(list, { ...entry, name: 'another' })));
    expect(repeats).toEqual([medication, medication, medication]);
    expect((await user.get(list)).body).toEqual([medication]);
    await user.delete(`${list}/${medication.id}`);
    expect((await user.get(list)).body).toEqual([]);
  });
});

it('drops the code of a condition that is renamed', async () => {
  const list = `/profiles/${(await user.addProfile()).id}/conditions`;
  const { id } = await user.create(list, { name: 'asthma', code: 'J45' });
  expect((await user.patch(`${list}/${id}`, { name: 'gout' })).body).toMatchObject({
    name: 'gout',
    code: null,
  });
});

it('saves a document once, and keeps only the newest', async () => {
  const profileId = (await user.addProfile()).id;
  const address = { id: randomUUID(), profileId };
  const first = await saveDocument(server.context, 'schedules', address, { wake: '07:00' });
  expect(await saveDocument(server.context, 'schedules', address, { wake: '09:00' })).toEqual(first);
  for (let count = 0; count < DOCUMENTS_KEPT_PER_PROFILE; count++) {
    server.moveClock({ seconds: 1 });
    await saveDocument(server.context, 'schedules', { profileId }, {});
  }
  const kept = await server.context.db.selectFrom('schedules').select('id').execute();
  expect(kept).toHaveLength(DOCUMENTS_KEPT_PER_PROFILE);
  expect(kept).not.toContainEqual({ id: first.id });
});

it('refuses the first profile and the first entry over the limit, and says what it is', async () => {
  const collector = await server.register();
  const profiles = await Promise.all(Array.from({ length: MAX_PROFILES }, () => collector.addProfile()));
  await expect(collector.addProfile()).rejects.toThrow(`at most ${MAX_PROFILES} profiles`);

  const list = `/profiles/${profiles[0]!.id}/conditions`;
  for (let count = 0; count < MAX_LIST_ENTRIES; count++)
    await collector.create(list, { name: `condition ${count}` });
  await expect(collector.create(list, { name: 'one more' })).rejects.toThrow(
    `at most ${MAX_LIST_ENTRIES} conditions`,
  );
  expect((await collector.get(list)).body).toHaveLength(MAX_LIST_ENTRIES);
});
