/* global fetch */
// Installs the package in an empty folder, as a user would, and runs the main job through its command.
// Usage: npm run test:package [-- git]. With `git` it installs the last commit from a git URL, not the tarball.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { addressOf } from './steps/address.mjs';
import { npm, root, say } from './steps/run.mjs';

async function packageSource(folder) {
  if (process.argv[2] === 'git') return `git+${pathToFileURL(root)}`;
  assert.equal(await npm(['pack', '--loglevel=warn', '--pack-destination', folder]), 0, 'npm pack failed');
  return join(folder, readdirSync(folder)[0]);
}

async function runMainJob(url) {
  let token;
  async function post(path, body) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    assert.equal(response.status, 200, `POST ${path}`);
    return response.json();
  }

  const page = await (await fetch(url)).text();
  const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], url));
  const assets = (await script.text()).match(/\/assets\/[^"]+\.\w+(?=")/g);
  for (const asset of assets) assert.equal((await fetch(url + asset, { method: 'HEAD' })).status, 200, asset);

  ({ token } = await post('/auth/register', { email: 'someone@example.com', password: 'a long password' }));
  const { id: profileId } = await post('/profiles', { name: 'Sam', dob: '1980-05-17', isDependant: false });
  for (const name of ['warfarin', 'ibuprofen 200 mg OTC'])
    await post(`/profiles/${profileId}/medications`, { name });
  const { findings } = await post('/interactions/check', { profileId });
  const major = findings.filter(({ kind, severity }) => kind === 'interaction' && severity === 'major');
  assert.equal(major.length, 1, 'one major interaction');
  assert.ok(major[0].citations.length > 0, 'the interaction is cited');
  const { messages } = await post('/questions', {
    profileId,
    text: 'what are the side effects of warfarin?',
  });
  assert.ok(
    messages.some(({ authorRole, citations }) => authorRole === 'ai' && citations.length > 0),
    'a cited answer',
  );
}

const folder = mkdtempSync(join(tmpdir(), 'medq-package-'));
try {
  const source = await packageSource(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  const installed = await npm(['install', '--no-audit', '--no-fund', `--prefix=${folder}`, source], {
    cwd: folder,
  });
  assert.equal(installed, 0, 'npm install failed');

  const server = spawn(join(folder, 'node_modules/.bin/medication-question'), ['serve'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  await addressOf(server)
    .then(runMainJob)
    .finally(() => server.kill());
  assert.equal((await exited)[0], 0, 'a clean exit');
  say('The installed package serves the web app and runs the main job.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
