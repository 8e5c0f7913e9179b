import { copyFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { BINARIES } from '../src/cli/loadEngine';

const OUTPUT = 'dist/cli';

rmSync(OUTPUT, { recursive: true, force: true });
await build({
  entryPoints: { 'offline-qr': 'src/cli/main.ts' },
  outdir: OUTPUT,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  minify: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: ['sharp'],
  // Bundled CommonJS libraries still require Node's own modules.
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire } from 'node:module';\nconst require = createRequire(import.meta.url);",
  },
});
for (const [name, path] of Object.entries(BINARIES)) copyFileSync(path, `${OUTPUT}/${name}.wasm`);
