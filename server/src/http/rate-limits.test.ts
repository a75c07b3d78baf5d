import { expect, it, onTestFinished } from 'vitest';
import { startTestServer, TEST_PASSWORD, type Answer, type TestServer } from '../testing';
import { STRICT_LIMITS } from './rate-limits';

async function start(settings: Record<string, string>) {
  const server = await startTestServer(settings);
  onTestFinished(() => server.close());
  return server;
}

const refusedOf = async (count: number, request: (index: number) => Promise<Answer>) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => request(index)))).filter(
    ({ status }) => status === 429,
  );

const askFrom = (server: TestServer, forwardedFor: string) =>
  server.anonymous.call('GET', '/account', undefined, { 'x-forwarded-for': forwardedFor });

it('limits each account by itself, says how long to wait, and leaves the health check alone', async () => {
  const server = await start({ RATE_LIMIT_PER_MINUTE: '5' });
  const [busy, other] = [await server.register(), await server.register()];
  const refused = await refusedOf(7, () => busy.get('/profiles'));
  expect(refused).toHaveLength(2);
  expect(Number(refused[0]!.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await other.get('/profiles')).status).toBe(200);
  expect(await refusedOf(7, () => server.anonymous.get('/health'))).toEqual([]);
});

it('counts wrong passwords for one account, but not right ones', async () => {
  const server = await start({});
  const [{ user }, other] = [await server.register(), await server.register()];
  const signIn = (password: string) => server.anonymous.post('/auth/login', { email: user.email, password });
  for (let count = 0; count < 2; count++) await signIn(TEST_PASSWORD);
  expect(await refusedOf(STRICT_LIMITS.wrongPasswords + 1, () => signIn('a guess'))).toHaveLength(1);
  expect((await signIn(TEST_PASSWORD)).status).toBe(429);
  await expect(server.anonymous.signIn(other.user.email)).resolves.toBeDefined();
});

it('limits costly routes more strictly', async () => {
  const user = await (await start({})).register();
  const refused = await refusedOf(STRICT_LIMITS.costly + 1, () =>
    user.post('/collab-requests', { message: 'Hello' }),
  );
  expect(refused).toHaveLength(1);
});

it('ignores a forwarded address unless it comes from a trusted proxy', async () => {
  const server = await start({ RATE_LIMIT_PER_MINUTE: '3' });
  expect(await refusedOf(5, (index) => askFrom(server, `203.0.113.${index}`))).toHaveLength(2);
});

it('tells clients apart behind a proxy, by the address that the proxy saw', async () => {
  const server = await start({ RATE_LIMIT_PER_MINUTE: '3', TRUST_PROXY: '127.0.0.1' });
  expect(await refusedOf(5, (index) => askFrom(server, `203.0.113.${index}`))).toEqual([]);
  expect(await refusedOf(5, (index) => askFrom(server, `192.0.2.${index}, 198.51.100.7`))).toHaveLength(2);
});

it('limits nothing when set to 0', async () => {
  const user = await (await start({ RATE_LIMIT_PER_MINUTE: '0' })).register();
  expect(
    await refusedOf(STRICT_LIMITS.costly + 1, () => user.post('/collab-requests', { message: 'Hi' })),
  ).toEqual([]);
});
