// Metro bundles all of a library, and bwip-js has over a hundred symbologies. This keeps the ones that we draw.
import { readFileSync } from 'node:fs';
import { build, type Plugin } from 'esbuild';
import { ENCODERS, FULL_ASCII_CODE39 } from '../src/domain/make/redrawable';

const kept = [...Object.values(ENCODERS), FULL_ASCII_CODE39];

/** The library finds an encoder by name in one `switch`. Without its case, an encoder is dead code. */
const dropOtherEncoders: Plugin = {
  name: 'drop-other-encoders',
  setup: ({ onLoad }) =>
    onLoad({ filter: /bwipp\.mjs$/ }, ({ path }) => ({
      contents: readFileSync(path, 'utf8').replace(/case "(\w+)":\s*return bwipp_\w+;/g, (line, name: string) =>
        kept.includes(name) ? line : '',
      ),
    })),
};

await build({
  stdin: { contents: "import bwip from 'bwip-js/generic'; export const { raw } = bwip;", resolveDir: '.' },
  outfile: 'src/domain/make/generated/bwip.js',
  bundle: true,
  format: 'esm',
  plugins: [dropOtherEncoders],
});
