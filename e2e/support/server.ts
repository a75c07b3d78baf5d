import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const root = join(import.meta.dirname, '../..');

export interface TestServer {
  url: string;
  hasLabels: boolean;
  admin: { email: string; password: string };
  stop(): Promise<void>;
}

/** The real server, on a free port and a database of its own. `REAL_LABELS_DIR` has it import labels first. */
export async function startTestServer(): Promise<TestServer> {
  const webDir = process.env.WEB_DIR ?? join(root, 'app/dist');
  if (!existsSync(webDir)) throw new Error(`There is no web build at ${webDir}. Build it, or set WEB_DIR.`);

  const dataDir = await mkdtemp(join(tmpdir(), 'medq-e2e-'));
  // A database that already holds the labels saves their import.
  if (process.env.REAL_LABELS_DIR && process.env.E2E_DATA_DIR)
    await cp(process.env.E2E_DATA_DIR, dataDir, { recursive: true });
  const admin = { email: 'admin@example.com', password: randomUUID() };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'serve'], {
    cwd: root,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: '',
      WEB_DIR: webDir,
      LABELS_DIR: process.env.REAL_LABELS_DIR ?? '',
      ADMIN_EMAIL: admin.email,
      ADMIN_PASSWORD: admin.password,
      RATE_LIMIT_PER_MINUTE: '0',
      LOG_LEVEL: 'error',
    },
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /ready at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error('The server stopped before it was ready.')));
  });

  return {
    url,
    admin,
    hasLabels: Boolean(process.env.REAL_LABELS_DIR),
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true });
    },
  };
}
