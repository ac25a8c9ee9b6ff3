import pino from 'pino';
import { createLog } from './config/log';
import { readSettings } from './config/settings';
import { startServer, type ServerOptions } from './start';

/** Runs the server as this whole process, with its settings from the environment, until a signal ends it. */
export async function serve(built: Pick<ServerOptions, 'replyShapes' | 'consoleDir'> = {}): Promise<void> {
  const settings = readSettings(process.env);
  // Lines are written in batches, and dropped past 16 MB if nothing is reading them.
  const log = createLog(
    pino.destination({ sync: false, minLength: 4096, periodicFlush: 250, maxLength: 2 ** 24 }),
    settings.logLevel,
  );
  const server = await startServer({ settings, log, ...built });
  log.info({ url: server.url }, 'listening');

  // `on` and not `once`: npm passes a terminal's signal on, so it may arrive twice.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info('stopping');
  await server.stop();
  process.exit(0);
}
