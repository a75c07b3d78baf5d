import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  const found = folders.find((folder) => existsSync(join(folder, 'initdb')));
  if (!found)
    throw new Error('These tests need PostgreSQL’s initdb and pg_ctl. On Debian: apt install postgresql');
  return found;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (option) => Number(execFileSync('id', [option, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a throwaway PostgreSQL on loopback. `stop` is abrupt, as a crash would be; `remove` deletes it. */
export async function startPostgres() {
  const [programs, user, port] = [findPrograms(), unprivilegedUser(), await freePort()];
  const folder = mkdtempSync(join(tmpdir(), 'medq-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const password = randomBytes(12).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  const run = (program, ...args) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300`;
  const start = () => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}

export async function withPostgres(work) {
  const postgres = await startPostgres();
  return work(postgres).finally(postgres.remove);
}
