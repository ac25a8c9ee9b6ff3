import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from './package.json';

await build({
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: ['server.ts', 'create-workspace.ts'],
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
