import { test as base, expect } from '@playwright/test';
import { type Account, newPatient } from './accounts';
import { startTestServer, type TestServer } from './server';

export * from './accounts';
export * from './pages';
export * from './record';
export { expect };

export const test = base.extend<{ patient: Account }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  patient: async ({ server }, use) => use(await newPatient(server)),
  // Every test also shows that nothing crashed and nothing called out.
  page: async ({ page, server }, use) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('request', (request) => {
      if (/^http/.test(request.url()) && !request.url().startsWith(server.url))
        problems.push(`Called ${request.url()}`);
    });
    await use(page);
    expect(problems).toEqual([]);
  },
});
