// Exports the iOS and Android bundles, and loads each on Hermes. Jest runs on V8, so only this
// shows a module that throws at import on the phone.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { CLIENT, ERRORS_ONLY, expo } from '../setup/expo.js';
import { HAS_HERMES, runBundle } from '../setup/hermes.js';

const PLATFORMS = ['ios', 'android'];
const BUNDLE = 'main.jsbundle';
const NATIVE_SIDE = new URL('nativeSide.js', import.meta.url);
const LOADED = 'The app is registered.';
// index.js registers the app last, so it gets that far only if every import has loaded.
const REPORT = `if (globalThis.RN$AppRegistry?.getRunnable('main')) print('${LOADED}');`;

/** The command with which Xcode and Gradle bundle a release, into a folder. */
const embedding = (platform, app) => [
  ...['export:embed', '--platform', platform, '--dev', 'false'],
  ...['--bundle-output', path.join(app, BUNDLE), '--assets-dest', app],
];

/** Bundles a platform's release, once, and gives its folder. */
export function exportRelease(folder, platform) {
  const app = path.join(folder, platform);
  if (fs.existsSync(app)) return app;
  expo(embedding(platform, app), { env: { API_URL: 'https://trips.example' }, stdio: ERRORS_ONLY });
  return app;
}

function checkRefusal(folder) {
  const command = ['expo', ...embedding('ios', path.join(folder, 'refused'))];
  const { status, stderr } = spawnSync('npx', command, {
    cwd: CLIENT,
    // An empty setting keeps the one in .env out.
    env: { ...process.env, EXPO_OFFLINE: '1', API_URL: '' },
    encoding: 'utf8',
    shell: process.platform === 'win32',
  });
  assert.notEqual(status, 0, 'A release was bundled without API_URL.');
  assert.match(stderr, /needs API_URL/);
  console.log('A release without API_URL is refused.');
}

function checkLoading(folder, platform) {
  const bundle = path.join(exportRelease(folder, platform), BUNDLE);
  if (!HAS_HERMES) return console.log(`Hermes does not run here: ${platform} was only bundled.`);
  const printed = runBundle(bundle, {
    before: fs.readFileSync(NATIVE_SIDE, 'utf8'),
    after: REPORT,
  });
  assert.ok(printed.includes(LOADED), `${platform} fails on Hermes:\n${printed}`);
  return console.log(`The ${platform} bundle loads on Hermes.`);
}

export function check(folder) {
  checkRefusal(folder);
  for (const platform of PLATFORMS) checkLoading(folder, platform);
}
