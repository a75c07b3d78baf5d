import { MAX_THREAD_MESSAGES } from '@medq/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { MAX_WAITING_QUESTIONS } from './quotas';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function newAsker() {
  const user = await server.register();
  const profileId = (await user.addProfile()).id;
  const ask = (text = 'Which is cheaper?') =>
    user.post('/questions', { profileId, text, requestPharmacist: true });
  return { user, ask };
}

it('limits the questions that one account has waiting, but never turns an emergency away', async () => {
  const { user, ask } = await newAsker();
  const path = `/questions/${(await ask()).body.id}`;
  await user.create(`${path}/cancel`);
  for (let count = 0; count < MAX_WAITING_QUESTIONS; count++) expect((await ask()).status).toBe(200);
  expect(await ask()).toMatchObject({ status: 422, body: { code: 'limit_reached' } });
  expect((await user.post(`${path}/escalate`)).status).toBe(422);
  expect((await user.post(`${path}/follow-up`, { body: 'Still there?' })).status).toBe(422);
  expect((await ask('I have chest pain and cannot breathe')).body.emergency).toBe(true);
});

it('limits the length of a thread, and keeps its place in the queue meanwhile', async () => {
  const { user, ask } = await newAsker();
  const { id, dueAt } = (await ask()).body;
  const followUp = () => user.post(`/questions/${id}/follow-up`, { body: 'One more thing' });
  for (let count = 0; count < MAX_THREAD_MESSAGES; count++) expect((await followUp()).body.dueAt).toBe(dueAt);
  expect(await followUp()).toMatchObject({ status: 422, body: { message: expect.stringContaining('911') } });
});
