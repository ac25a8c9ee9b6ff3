import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import pino from 'pino';
import { runCommand } from './src/config/command';
import { createLog } from './src/config/log';
import { readSettings } from './src/config/settings';
import type { ReplyShapes } from './src/http/openapi';
import { startServer } from './src/start';

/** As seen from the bundle in dist/. */
const CONSOLE_DIR = fileURLToPath(new URL('../../console/dist', import.meta.url));
const REPLY_SHAPES = new URL('reply-shapes.json', import.meta.url);

await runCommand(async () => {
  const settings = readSettings(process.env);
  // Lines are written in batches, and dropped past 16 MB if nothing is reading them.
  const log = createLog(
    pino.destination({ sync: false, minLength: 4096, periodicFlush: 250, maxLength: 2 ** 24 }),
    settings.logLevel,
  );
  const replyShapes = JSON.parse(await readFile(REPLY_SHAPES, 'utf8')) as ReplyShapes;
  const server = await startServer({ settings, log, replyShapes, consoleDir: CONSOLE_DIR });
  log.info({ url: server.url }, 'listening');

  // `on` and not `once`: npm passes a terminal's signal on, so it may arrive twice.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info('stopping');
  await server.stop();
  process.exit(0);
});
