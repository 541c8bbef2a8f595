// Exports the iOS and Android bundles, and loads each on Hermes. Jest runs on V8, so only this
// shows a module that throws at import on the phone.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expo } from './setup/expo.js';
import { HAS_HERMES, installHermes } from './setup/hermes.js';

const PLATFORMS = ['ios', 'android'];
const NATIVE_SIDE = new URL('export-phone/nativeSide.js', import.meta.url);
const LOADED = 'The app is registered.';
// index.js registers the app last, so it gets that far only if every import has loaded.
const REPORT = `if (globalThis.RN$AppRegistry?.getRunnable('main')) print('${LOADED}');`;

function loadOnHermes(folder) {
  const runOnHermes = installHermes(folder);
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, 'metadata.json')));
  for (const platform of PLATFORMS) {
    const bundle = path.join(folder, fileMetadata[platform].bundle);
    const parts = [NATIVE_SIDE, bundle].map((file) => fs.readFileSync(file, 'utf8'));
    fs.writeFileSync(bundle, [...parts, REPORT].join('\n'));
    const printed = runOnHermes(bundle);
    if (!printed.includes(LOADED)) throw new Error(`${platform} fails on Hermes:\n${printed}`);
    console.log(`The ${platform} bundle loads on Hermes.`);
  }
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'trip-route-phone-'));
try {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  expo('export', ...platforms, '--no-bytecode', '--output-dir', folder);
  if (HAS_HERMES) loadOnHermes(folder);
  else console.log('Hermes does not run on this machine, so the bundles were not loaded.');
} finally {
  fs.rmSync(folder, { recursive: true });
}
