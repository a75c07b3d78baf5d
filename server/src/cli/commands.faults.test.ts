import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { sqliteFile } from '../db/sqlite';
import { Client, createTestDatabase, registerPharmacist, TEST_PASSWORD } from '../testing';
import { runCommand, startCommand, startServerProcess } from '../testing/process';

async function newDatabase() {
  const { env, remove } = await createTestDatabase('');
  onTestFinished(remove);
  return env;
}

const passwordIn = ({ output }: { output: string }) => /Password: (\S+)/.exec(output)![1]!;

it.each(['serve', 'labels import', 'admin', 'backup', 'restore', 'demo'])(
  'has help for %s',
  async (command) => {
    expect(await runCommand([...command.split(' '), '--help'], {})).toEqual({
      code: 0,
      output: expect.stringContaining(`Usage: medication-question ${command}`),
    });
  },
);

it('resets a password, makes an admin and verifies a license beside a running server', async () => {
  const env = await newDatabase();
  const { url, anonymous } = await startServerProcess(env);
  const pharmacist = await registerPharmacist(url, { verified: false });
  const { email } = pharmacist.user;

  expect((await runCommand(['admin', 'pharmacists'], env)).output).toContain(email);
  await runCommand(['admin', 'verify', email.toUpperCase()], env);
  expect((await pharmacist.get('/queue')).status).toBe(200);

  const password = passwordIn(await runCommand(['admin', 'reset-password', email], env));
  expect((await pharmacist.get('/account')).status).toBe(401);
  await expect(anonymous.signIn(email, password)).resolves.toBeDefined();

  const created = await runCommand(['admin', 'create', 'second@example.com'], env);
  expect((await anonymous.signIn('second@example.com', passwordIn(created))).user.role).toBe('admin');
  expect(await runCommand(['admin', 'revoke', 'nobody@example.com'], env)).toEqual({
    code: 1,
    output: 'There is no account for nobody@example.com.\n',
  });
});

it('backs up a running server, and serves the restored copy', async () => {
  const [env, elsewhere] = [await newDatabase(), await newDatabase()];
  const file = join(env.DATA_DIR, 'backup.sqlite');
  expect((await runCommand(['backup', file], elsewhere)).output).toContain('There is no database');
  expect(existsSync(file)).toBe(false);

  const user = await (await startServerProcess(env)).anonymous.register();
  await user.addProfile({ medications: ['warfarin'] });
  expect((await runCommand(['backup', file], env)).code).toBe(0);
  expect((await runCommand(['restore', file], elsewhere)).code).toBe(0);
  const restored = user.via((await startServerProcess(elsewhere)).url);
  expect((await restored.get('/records')).body).toEqual((await user.get('/records')).body);
});

it('says what to do when the port is taken', async () => {
  const env = await newDatabase();
  const PORT = new URL((await startServerProcess(env)).url).port;
  expect(await runCommand(['serve'], { ...env, PORT })).toMatchObject({
    code: 1,
    output: expect.stringContaining('set PORT'),
  });
});

it('starts a demo whose three passwords work, and leaves the real database alone', async () => {
  const env = await newDatabase();
  const demo = startCommand(['demo'], env);
  await demo.printed(/when it stops/);
  const client = new Client(/ready at (\S+)/.exec(demo.output())![1]!);
  const logins = [...demo.output().matchAll(/(\S+@example\.com) +(\S+)/g)];
  const accounts = await Promise.all(logins.map(([, email, password]) => client.signIn(email!, password)));
  expect(accounts.map(({ user }) => user.role)).toEqual(['patient', 'pharmacist', 'admin']);
  expect((await accounts[1]!.get('/queue')).status).toBe(200);
  expect(await demo.stop('SIGINT')).toBe(0);
  expect(existsSync(sqliteFile(env.DATA_DIR))).toBe(false);
});

it('logs no token, password or health data, even at its most talkative and when a request fails', async () => {
  const env = await newDatabase();
  const server = await startServerProcess({ ...env, LOG_LEVEL: 'debug' });
  const user = await server.anonymous.register();
  const { id } = await user.addProfile({ name: 'Zenobia', medications: ['warfarin'] });
  await user.listen();
  await user.get('/labels?q=warfarin');
  await user.get('/nowhere/warfarin');
  await user.post('/profiles', { name: 'Zenobia', dob: 'warfarin' });
  // JSON.parse quotes the text that it fails on.
  new Sqlite(sqliteFile(env.DATA_DIR)).exec("update entries set fields = 'warfarin'").close();
  expect((await user.get(`/profiles/${id}`)).status).toBe(500);
  await server.stop('SIGTERM');

  expect(server.output()).toContain('"route":"/ws"');
  expect(server.output()).toContain('"type":"SyntaxError"');
  const secrets = [user.token, user.user.email, TEST_PASSWORD, 'Zenobia', 'warfarin'];
  expect(secrets.filter((secret) => server.output().includes(secret))).toEqual([]);
});
