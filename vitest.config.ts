import { defineConfig } from 'vitest/config';

const needsLabels = '**/*.labels.test.ts';
const causesFaults = '**/*.faults.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,knowledge,server}/src/**/*.test.ts'],
          exclude: [needsLabels, causesFaults],
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'labels',
          include: [`{core,knowledge,server}/src/${needsLabels}`],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: [`server/src/${causesFaults}`],
          testTimeout: 300_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
