import { defineConfig } from 'vitest/config';

const serverTests = (database) => ({
  test: {
    name: database,
    include: ['test/server/**/*.test.ts'],
    env: { TEST_DATABASE: database },
    globalSetup: database === 'postgres' ? ['test/server/support/databases.ts'] : [],
    setupFiles: ['test/support/seedProperties.ts'],
    // Each test has a server of its own, so the files can share the loading of its modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});

export default defineConfig({
  test: {
    // By default one core stays free, which is half of a small machine.
    maxWorkers: '100%',
    globalSetup: 'test/support/temporaryFolder.ts',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/*/test/**/*.test.ts', 'test/{runtime,commands}/**/*.test.ts'],
          setupFiles: ['test/support/seedProperties.ts'],
          // Loading the modules anew for each file took longer than the tests.
          isolate: false,
          unstubEnvs: true,
          testTimeout: 60_000,
        },
      },
      serverTests('sqlite'),
      ...(process.env.TEST_DATABASE_URL ? [serverTests('postgres')] : []),
      {
        test: {
          name: 'builds',
          include: ['test/builds/*.test.ts'],
          fileParallelism: false,
          hookTimeout: 1_200_000,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'real',
          include: ['test/real/**/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
