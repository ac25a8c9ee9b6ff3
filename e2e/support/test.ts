import { test as base, expect } from '@playwright/test';
import type { Company } from '../../dev/testing/company';
import { startTestServer, type TestServer } from '../../dev/testing/server';
import { CONSOLE_BUILD, serveApp } from './builds';
import { Scene, STORY_START } from './scene';

export { expect };

export const test = base.extend<{ company: Company; scene: Scene }, { appUrl: string; server: TestServer }>({
  appUrl: [
    async ({}, provide) => {
      const app = await serveApp();
      await provide(app.url);
      app.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ appUrl }, provide) => {
      const server = await startTestServer({ consoleDir: CONSOLE_BUILD, env: { CORS_ORIGINS: appUrl } });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  company: [
    async ({ server }, provide) => {
      server.clock.runFrom(STORY_START);
      await provide(await server.company());
    },
    { auto: true },
  ],
  scene: async ({ browser, server, appUrl }, provide) => {
    const scene = new Scene(browser, server, appUrl);
    await provide(scene);
    await scene.close();
    expect(scene.errors).toEqual([]);
  },
});
