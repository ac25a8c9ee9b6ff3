import { access, constants, mkdir } from 'node:fs/promises';
import { isIPv6 } from 'node:net';
import type { Logger } from 'pino';
import { createLog } from './config/log';
import type { Settings } from './config/settings';
import { reasonOf, StartupError } from './config/startup-error';
import { createContext, type Context } from './context';
import { createPool } from './db/pool';
import { createFileStore } from './files/file-store';
import { createApp } from './http/app';
import { createListener, drain, listen } from './http/listener';
import { jobs } from './jobs';
import { startJobs } from './jobs/runner';
import { createAnnouncer } from './live/announcer';
import { startSockets } from './live/sockets';
import { createMailer } from './mail/mailer';
import { migrate } from './migrate';
import { routes } from './routes';
import { createAuthenticator } from './services/account/callers';

export interface ServerOptions extends Pick<Context, 'replyShapes'> {
  settings: Settings;
  now?: () => Date;
  log?: Logger;
  runJobs?: boolean;
  /** The built console. Without it, `/console` is not served. */
  consoleDir?: string;
}

interface RunningServer {
  url: string;
  ctx: Context;
  /** Finishes the requests and jobs in flight first. */
  stop: () => Promise<void>;
}

async function prepareFilesDir(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o750 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new StartupError(`FILES_DIR must be a folder that the server can write to (${reasonOf(error)})`);
  }
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { now = () => new Date(), runJobs = true, consoleDir, replyShapes } = options;
  const settings = { ...options.settings };
  const log = options.log ?? createLog(process.stdout, settings.logLevel);
  await prepareFilesDir(settings.filesDir);
  await migrate(settings.databaseUrl);

  const pool = createPool(settings.databaseUrl, settings.databasePoolSize, log);
  const live = createAnnouncer((batch) => sockets.send(batch));
  const files = createFileStore(settings.filesDir);
  const ctx = createContext(pool, {
    now,
    log,
    settings,
    live,
    files,
    mailer: createMailer(settings),
    replyShapes,
  });
  const authenticator = createAuthenticator(ctx);
  const listener = createListener(createApp(ctx, authenticator, routes, consoleDir));
  const sockets = await startSockets(ctx, listener, authenticator);

  async function release(): Promise<void> {
    live.flush();
    await Promise.all([sockets.stop(), authenticator.stop()]);
    await pool.end();
  }

  const port = await listen(listener, settings).catch(async (error: unknown) => {
    await release();
    throw error;
  });
  // Port 0 means any free one, in the public address too.
  settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${port}`);
  const stopJobs = runJobs ? startJobs(ctx, jobs, sockets.resyncEveryone) : undefined;

  async function stop(): Promise<void> {
    const drained = drain(listener);
    sockets.dropAll();
    await Promise.all([drained, stopJobs?.()]);
    await release();
  }

  let stopping: Promise<void> | undefined;
  const host = settings.host ?? 'localhost';
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    ctx,
    stop: () => (stopping ??= stop()),
  };
}
