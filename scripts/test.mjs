import { buildPack, buildServer } from './steps/build.mjs';
import { install } from './steps/install.mjs';
import { withPostgres } from './steps/postgres.mjs';
import { commandOf, node, npm } from './steps/run.mjs';

const [suite, ...filters] = process.argv.slice(2);

const vitest = (project, { only = [], env } = {}) =>
  node([commandOf('vitest'), 'run', '--project', project, ...(filters.length > 0 ? filters : only)], { env });

/** Each resolves to an exit code. */
const SUITES = {
  async unit() {
    const code = await vitest('unit');
    return filters.length > 0 ? code : (await npm(['test', '--workspace', 'app'])) || code;
  },
  labels: () => vitest('labels'),
  postgres() {
    const run = (TEST_DATABASE_URL) => vitest('unit', { only: ['server/src'], env: { TEST_DATABASE_URL } });
    return process.env.TEST_DATABASE_URL
      ? run(process.env.TEST_DATABASE_URL)
      : withPostgres(({ url }) => run(url));
  },
  async faults() {
    await buildServer();
    return vitest('faults');
  },
};

await install();
await buildPack();
process.exitCode = await SUITES[suite]();
