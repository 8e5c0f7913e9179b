import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const root = import.meta.dirname;

/** Emits the service worker with the list of every file in this build. */
const offlineCopy: Plugin = {
  name: 'offline-copy',
  enforce: 'post',
  generateBundle(_, bundle) {
    const files = ['', ...Object.keys(bundle), ...readdirSync(join(root, 'public'))].map(name => `/${name}`);
    const version = createHash('sha256').update(files.join()).digest('hex').slice(0, 12);
    const source = `const BUILD = ${JSON.stringify({ version, files })};\n${readFileSync(join(root, 'offline.js'), 'utf8')}`;
    this.emitFile({ type: 'asset', fileName: 'offline.js', source });
  },
};

// `'worklet'` and `'use client'` mean nothing in this build.
const rolldownOptions = { checks: { moduleLevelDirective: false } };

export default defineConfig({
  root,
  logLevel: 'warn',
  plugins: [offlineCopy],
  define: { __DEV__: 'false', global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  worker: { format: 'es', rolldownOptions },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    reportCompressedSize: false,
    rolldownOptions,
  },
});
