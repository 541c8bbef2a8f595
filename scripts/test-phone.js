// npm run test:phone -- [CHECK...] runs as much of the phone's own path as can run without a phone.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { installDependencies } from './setup/dependencies.js';

const CHECKS = ['prebuild', 'core', 'bundles', 'webView'];
const chosen = process.argv.length > 2 ? process.argv.slice(2) : CHECKS;
const unknown = chosen.find((name) => !CHECKS.includes(name));
if (unknown) {
  console.error(`There is no check named ${unknown}. Choose from: ${CHECKS.join(', ')}.`);
  process.exit(2);
}

installDependencies();
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'trip-route-phone-'));
process.on('exit', () => fs.rmSync(folder, { recursive: true }));
for (const name of chosen) await (await import(`./test-phone/${name}.js`)).check(folder);
