import { join, resolve } from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

const outputDirectory = resolve(process.argv[2] ?? join(import.meta.dirname, 'dist'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    admin: 'src/admin/main.ts',
    'parser-main': 'src/features/sources/parser-main.ts',
  },
  outdir: outputDirectory,
  bundle: true,
  // The contract is TypeScript source; every other dependency is loaded from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@quadwire/contract'),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
