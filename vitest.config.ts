import { defineConfig } from 'vitest/config';

const onPostgres = {
  globalSetup: 'apps/server/test/support/start-postgres.ts',
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/domain/src/**/*.test.ts'] } },
      { test: { name: 'server', include: ['apps/server/{src,test}/**/*.test.ts'], ...onPostgres } },
      { test: { name: 'journeys', include: ['e2e/**/*.test.ts'], ...onPostgres } },
    ],
  },
});
