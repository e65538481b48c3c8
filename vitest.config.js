import { defineConfig } from 'vitest/config';

const DATABASE_TESTS = '**/*.database.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,server,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/e2e/**', DATABASE_TESTS],
          // No unit test mocks a module, so the files of a worker can share their imports.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          globalSetup: 'test/e2e/support/globalSetup.ts',
          // Each Chromium keeps about two cores busy.
          maxWorkers: '50%',
          sequence: { groupOrder: 1 },
          testTimeout: 240_000,
          hookTimeout: 300_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
      {
        test: {
          name: 'database',
          include: [DATABASE_TESTS],
          fileParallelism: false,
          testTimeout: 240_000,
          hookTimeout: 240_000,
        },
      },
    ],
  },
});
