import path from 'node:path';
import { ROOT, run } from './run.js';
import { whenChanged } from './stamp.js';

const WEB_INPUTS = [
  ...['src', 'assets', 'public', 'App.js', 'app.json'].map((input) => `client/${input}`),
  'core/src',
  'core/data',
  'package-lock.json',
];

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const CLIENT = path.join(ROOT, 'client');
/** For an export, of which only the errors matter: the rest lists some 300 assets. */
export const ERRORS_ONLY = ['ignore', 'ignore', 'inherit'];

/** Runs Expo's command line in the client, without its accounts or its telemetry. */
export const expo = (args, { env, ...options } = {}) =>
  run('npx', ['expo', ...args], { cwd: CLIENT, env: { ...OFFLINE, ...env }, ...options });

export function buildWebApp() {
  whenChanged(WEB_INPUTS, 'client/dist/.built', () => {
    console.error('Building the web app…');
    expo(['export', '--platform', 'web'], { stdio: ERRORS_ONLY });
  });
}
