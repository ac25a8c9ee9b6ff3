import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runCommand } from './src/config/command';
import type { ReplyShapes } from './src/http/openapi';
import { serve } from './src/serve';

/** As seen from the bundle in dist/. */
const CONSOLE_DIR = fileURLToPath(new URL('../../console/dist', import.meta.url));
const REPLY_SHAPES = new URL('reply-shapes.json', import.meta.url);

const replyShapes = JSON.parse(await readFile(REPLY_SHAPES, 'utf8')) as ReplyShapes;
await runCommand(() => serve({ replyShapes, consoleDir: CONSOLE_DIR }));
