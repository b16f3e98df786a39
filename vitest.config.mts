import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

const INTEROP = '{server,dev,e2e}/**/*.interop.test.ts';
const DASHBOARD = 'e2e/dashboard/*.test.ts';

/** More would use up the 100 connections of a stock PostgreSQL. */
const MAX_WORKERS = Math.min(availableParallelism(), 4);

// The phone app's tests run under Jest (see app/jest.config.mjs), which React Native needs.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'node',
          include: ['{protocol,server,dashboard,dev,bench}/**/*.test.ts'],
          exclude: ['**/node_modules/**', INTEROP],
          globalSetup: 'server/testing/globalSetup.ts',
          // Each file has its own server and database, so a worker may keep its modules.
          isolate: false,
          maxWorkers: MAX_WORKERS,
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'dashboard',
          include: [DASHBOARD],
          globalSetup: 'e2e/support/dashboardSetup.ts',
          isolate: false,
          maxWorkers: 2,
          sequence: {groupOrder: 1},
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: {poll: {timeout: 15_000}},
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          exclude: ['**/node_modules/**', INTEROP, DASHBOARD],
          globalSetup: 'e2e/support/globalSetup.ts',
          // Audio runs in real time, so these tests get the machine to themselves.
          fileParallelism: false,
          sequence: {groupOrder: 2},
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: {poll: {timeout: 15_000}},
        },
      },
      {
        test: {
          name: 'interop',
          include: [INTEROP],
          globalSetup: 'e2e/operations/support/globalSetup.ts',
          env: {AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true'},
          fileParallelism: false,
          sequence: {groupOrder: 3},
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: {poll: {timeout: 15_000}},
        },
      },
      {
        test: {
          name: 'screens',
          include: ['e2e/screens/*.screens.ts'],
          globalSetup: 'e2e/support/globalSetup.ts',
          maxWorkers: 2,
          sequence: {groupOrder: 4},
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
