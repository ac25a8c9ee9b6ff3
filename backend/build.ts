import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from './package.json';
import { readReplyShapes } from './tools/reply-shapes';

await build({
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: ['server.ts', 'create-workspace.ts', 'src/tables/workbook-to-csv.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // core is TypeScript source, so it goes into the bundle. Node loads the rest from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@shiftlark/core'),
  logLevel: 'info',
});

await writeFile(new URL('dist/reply-shapes.json', import.meta.url), JSON.stringify(readReplyShapes()));
