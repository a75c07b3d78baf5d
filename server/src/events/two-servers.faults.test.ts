import { SOCKET_SIGNED_OUT } from '@medq/core';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { startPostgres } from '../../../scripts/steps/postgres.mjs';
import { createTestDatabase, registerPharmacist } from '../testing';
import { startServerProcess } from '../testing/process';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

const until = (check: () => unknown) => vi.waitFor(check, 20_000);

/** Both start at once on an empty database, so both migrate and both try to make the first admin. */
async function startPair() {
  const { env, remove } = await createTestDatabase(postgres.url);
  onTestFinished(remove);
  const [one, two] = await Promise.all([startServerProcess(env), startServerProcess(env)]);
  const patient = await one.anonymous.register();
  const pharmacist = await registerPharmacist(two.url);
  const { id: profileId } = await patient.addProfile();
  const queue = async (): Promise<string> =>
    (await patient.create('/questions', { profileId, text: 'Which is cheaper?', requestPharmacist: true }))
      .id;
  async function answer(id: string) {
    await pharmacist.create(`/questions/${id}/claim`);
    await pharmacist.create(`/questions/${id}/reply`, { body: 'The generic.' });
  }
  return { env, one, two, patient, pharmacist, profileId, queue, answer };
}

it('passes replies, record changes and logouts from one server to the other', async () => {
  const { two, patient, profileId, queue, answer } = await startPair();
  const questionId = await queue();
  const { events, closed } = await patient.listen();
  await answer(questionId);
  await until(() => expect(events).toContainEqual({ type: 'message.created', questionId }));

  const list = `/profiles/${profileId}/allergies`;
  expect((await patient.get(list)).body).toEqual([]);
  await patient.via(two.url).create(list, { substance: 'penicillin' });
  expect((await patient.get(list)).body).toHaveLength(1);

  await patient.via(two.url).post('/auth/logout');
  expect(await closed).toBe(SOCKET_SIGNED_OUT);
});

it('gives a claim made on both servers at once to one pharmacist', async () => {
  const { one, pharmacist, queue } = await startPair();
  const rival = await registerPharmacist(one.url);
  for (let round = 0; round < 30; round++) {
    const id = await queue();
    const answers = await Promise.all([pharmacist, rival].map((each) => each.post(`/questions/${id}/claim`)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

it('survives a database crash under load, and goes on sending events to the same socket', async () => {
  const { two, patient, profileId, queue, answer } = await startPair();
  const questionId = await queue();
  const { events } = await patient.listen();
  const list = `/profiles/${profileId}/conditions`;
  const saved: string[] = [];
  const writers = [1, 2, 3, 4].map(async () => {
    for (;;) {
      const { status, body } = await patient.post(list, { name: 'gout' });
      if (status !== 200) return status;
      saved.push(body.id);
    }
  });
  await until(() => expect(saved.length).toBeGreaterThan(10));
  await postgres.stop();
  try {
    expect(await Promise.all(writers)).toEqual([503, 503, 503, 503]);
    expect((await two.anonymous.get('/health/database')).status).toBe(503);
  } finally {
    await postgres.start();
  }

  await answer(questionId);
  await until(() => expect(events).toContainEqual({ type: 'message.created', questionId }));
  expect((await patient.get(list)).body.map(({ id }: { id: string }) => id)).toEqual(
    expect.arrayContaining(saved),
  );
});

it('tells a socket of a reply that was sent while its server was not listening', async () => {
  const { env, patient, queue, answer } = await startPair();
  const questionId = await queue();
  const { events } = await patient.listen();
  const operator = new pg.Client(postgres.url);
  await operator.connect();
  const name = new URL(env.DATABASE_URL!).pathname.slice(1);
  // The pools keep the connections that they have, while the listeners lose theirs and cannot get new ones.
  await operator.query(`alter database ${name} allow_connections false`);
  await operator.query(
    "select pg_terminate_backend(pid, 5000) from pg_stat_activity where query like 'listen %'",
  );
  await answer(questionId);
  expect(events).toEqual([]);
  await operator.query(`alter database ${name} allow_connections true`);
  await operator.end();
  await until(() => expect(events).toContainEqual({ type: 'message.created', questionId }));
});
