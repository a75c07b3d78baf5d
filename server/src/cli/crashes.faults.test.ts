import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { startPostgres } from '../../../scripts/steps/postgres.mjs';
import { createTestDatabase, type Account } from '../testing';
import { startServerProcess } from '../testing/process';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

async function newDatabase(kind = 'SQLite') {
  const { env, remove } = await createTestDatabase(kind === 'SQLite' ? '' : postgres.url);
  onTestFinished(remove);
  return { ...env, RATE_LIMIT_PER_MINUTE: '0' };
}

async function questionsOf(user: Account, before = ''): Promise<any[]> {
  const { body } = await user.get(`/questions?limit=200${before && `&before=${before}`}`);
  return body.length === 0 ? [] : [...body, ...(await questionsOf(user, body.at(-1).id))];
}

it.each(['SQLite', 'PostgreSQL'])(
  'loses and repeats no write on %s through 20 kills under load',
  async (kind) => {
    const settings = await newDatabase(kind);
    let server = await startServerProcess(settings);
    let user = await server.anonymous.register();
    const [listed, asked] = [await user.addProfile(), await user.addProfile()];
    const conditions = `/profiles/${listed.id}/conditions`;
    const sent: string[] = [];
    const unanswered: [string, object][] = [];

    async function writeUntilKilled(path: string, fields: object) {
      for (;;) {
        const body = { id: randomUUID(), ...fields };
        sent.push(body.id);
        const answer = await user.post(path, body).catch(() => undefined);
        if (!answer) return unanswered.push([path, body]);
        expect(answer.status).toBe(200);
      }
    }

    for (let round = 0; round < 20; round++) {
      const target = sent.length + 30 + round;
      const writers = [1, 2, 3].flatMap(() => [
        writeUntilKilled(conditions, { name: 'gout' }),
        writeUntilKilled('/questions', { profileId: asked.id, text: 'I have chest pain and cannot breathe' }),
      ]);
      await vi.waitUntil(() => sent.length > target, { timeout: 30_000, interval: 3 });
      await server.stop('SIGKILL');
      await Promise.all(writers);
      server = await startServerProcess(settings);
      user = user.via(server.url);
      // As the app's outbox does. Acknowledged writes are not sent again, so a lost one would stay lost.
      for (const [path, body] of unanswered.splice(0)) await user.create(path, body);
    }

    const threads = await questionsOf(user);
    const stored = [...(await user.get(conditions)).body, ...threads].map(({ id }) => id);
    expect(stored.sort()).toEqual(sent.sort());
    expect(new Set(threads.map(({ messages }) => messages.length))).toEqual(new Set([2]));
  },
);

it('answers an error when the disk takes no more, still reads, and loses nothing', async () => {
  const settings = await newDatabase();
  // The system refuses to let this process grow any file past a few megabytes.
  const server = await startServerProcess(settings, ['sh', '-c', 'ulimit -f 4096 && exec "$@"', 'sh']);
  const user = await server.anonymous.register();
  const path = `/profiles/${(await user.addProfile()).id}/allergies`;
  const saved = [];
  let answer;
  while ((answer = await user.post(path, { substance: 'latex', reaction: 'x'.repeat(500) })).status === 200) {
    saved.push(answer.body);
  }
  expect(saved.length).toBeGreaterThan(0);
  expect(answer).toMatchObject({ status: 507, body: { message: expect.stringContaining('not saved') } });
  expect((await user.get(path)).body).toEqual(saved);

  await server.stop('SIGKILL');
  const withRoom = user.via((await startServerProcess(settings)).url);
  expect((await withRoom.get(path)).body).toEqual(saved);
  expect((await withRoom.post(path, { substance: 'peanut' })).status).toBe(200);
});

it.each(['SQLite', 'PostgreSQL'])(
  'finishes the request in hand on SIGTERM, then exits, on %s',
  async (kind) => {
    const settings = await newDatabase(kind);
    const server = await startServerProcess(settings);
    const user = await server.anonymous.register();
    const { closed } = await user.listen();
    const slow = request(`${server.url}/profiles`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');

    const exited = server.stop('SIGTERM');
    await closed;
    await pause(200);
    await expect(server.anonymous.get('/health')).rejects.toThrow();
    slow.end(JSON.stringify({ name: 'Sent slowly', dob: '1990-01-01' }));
    const [response] = await once(slow, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await Promise.race([exited, pause(4000, 'still running')])).toBe(0);
    const restarted = user.via((await startServerProcess(settings)).url);
    expect((await restarted.get('/profiles')).body).toMatchObject([{ name: 'Sent slowly' }]);
  },
);
