// Writes the route command as a few files. `routeBundle.js` says why, and when.
import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.js';

const SOURCES = path.join(ROOT, 'scripts/route');
const FOLDER = path.join(ROOT, 'bin/dist');
// What the command loads late or in another thread, and the class that these must share.
const PARTS = ['command', 'reader', 'lists', 'trip', 'legPaths', 'inputError'];

const keepApart = ({ resolveDir }) => (resolveDir === SOURCES ? { external: true } : null);

/** The server's modules find data files from their own address, so each keeps the one that it had. */
function keepAddress({ path: file }) {
  const address = path.relative(FOLDER, file).replaceAll(path.sep, '/');
  const own = `new URL(${JSON.stringify(address)}, import.meta.url).href`;
  return { contents: fs.readFileSync(file, 'utf8').replaceAll('import.meta.url', own) };
}

const { outputFiles } = await build({
  entryPoints: PARTS.map((part) => path.join(SOURCES, `${part}.js`)),
  outdir: FOLDER,
  bundle: true,
  platform: 'node',
  format: 'esm',
  minify: true,
  write: false,
  plugins: [
    {
      name: 'parts',
      setup(hooks) {
        hooks.onResolve({ filter: new RegExp(`^\\./(${PARTS.join('|')})\\.js$`) }, keepApart);
        hooks.onLoad({ filter: /server.src.services.*\.js$/ }, keepAddress);
      },
    },
  ],
  // Some libraries are CommonJS, and ask for Node's own modules.
  banner: {
    js: "import Module from 'node:module'; const require = Module.createRequire(import.meta.url);",
  },
});

fs.mkdirSync(FOLDER, { recursive: true });
for (const { path: file, contents } of outputFiles) {
  // Another run may be reading the file, so it is replaced whole.
  fs.writeFileSync(`${file}.${process.pid}`, contents);
  fs.renameSync(`${file}.${process.pid}`, file);
}
