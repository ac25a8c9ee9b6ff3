import { defineConfig } from 'vitest/config';

/** A rule gives the same answer whatever zone the phone or the server is set to. */
const PROCESS_ZONES = ['Europe/London', 'America/New_York', 'Pacific/Auckland'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker holds a server's connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      ...PROCESS_ZONES.map((zone) => ({
        extends: true as const,
        test: { name: `core in ${zone}`, include: ['core/**/*.test.ts'], env: { TZ: zone } },
      })),
      {
        extends: true,
        test: { name: 'product', include: ['{app,backend,console,dev,native}/**/*.test.ts'] },
      },
    ],
  },
});
