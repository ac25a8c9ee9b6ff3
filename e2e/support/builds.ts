import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { EXPO_CLI, QUIET_EXPO } from '../../dev/expo';
import { LOOPBACK, REPOSITORY } from '../../dev/settings';

const run = promisify(execFile);

/** Where the browser tests keep their builds and results. Two runs at once need a folder each. */
export const E2E_DIR = path.resolve(REPOSITORY, process.env.E2E_DIR ?? '.data/e2e');
export const CONSOLE_BUILD = path.join(E2E_DIR, 'console');
const APP_BUILD = path.join(E2E_DIR, 'app');

export async function buildApp(): Promise<void> {
  await run(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', APP_BUILD], {
    cwd: path.join(REPOSITORY, 'dev'),
    env: { ...process.env, ...QUIET_EXPO },
  });
}

export async function buildConsole(): Promise<void> {
  await run(
    'npm',
    ['run', 'build', '--workspace', 'console', '--', '--outDir', CONSOLE_BUILD, '--emptyOutDir'],
    {
      cwd: REPOSITORY,
    },
  );
}

/** Serves the app's browser build on a free loopback port. */
export async function serveApp(): Promise<{ url: string; stop(): void }> {
  const server = express()
    .use(express.static(APP_BUILD, { dotfiles: 'allow' }))
    .listen(0, LOOPBACK);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
