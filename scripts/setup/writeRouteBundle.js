// Writes the route command as one file. `routeBundle.js` says why, and when.
import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.js';

const BUNDLE = path.join(ROOT, 'bin/dist/route.js');

/** Modules find data files from their own address, so each keeps the one that it had. */
const keepAddresses = {
  name: 'keep-addresses',
  setup: (hooks) =>
    hooks.onLoad({ filter: /\.js$/ }, ({ path: file }) => {
      if (file.includes('node_modules', ROOT.length)) return null;
      const address = path.relative(path.dirname(BUNDLE), file).replaceAll(path.sep, '/');
      const own = `new URL(${JSON.stringify(address)}, import.meta.url).href`;
      return { contents: fs.readFileSync(file, 'utf8').replaceAll('import.meta.url', own) };
    }),
};

// Another run may be reading the file, so it is replaced whole.
const outfile = `${BUNDLE}.${process.pid}`;
await build({
  entryPoints: [path.join(ROOT, 'scripts/route/command.js')],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  minify: true,
  plugins: [keepAddresses],
  // Some libraries are CommonJS, and ask for Node's own modules.
  banner: {
    js: "import Module from 'node:module'; const require = Module.createRequire(import.meta.url);",
  },
});
fs.renameSync(outfile, BUNDLE);
