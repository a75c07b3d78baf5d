import { defineConfig } from 'vitest/config';

const needsLabels = '**/*.labels.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,knowledge,server}/src/**/*.test.ts'],
          exclude: [needsLabels],
          testTimeout: 30_000,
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
    ],
  },
});
