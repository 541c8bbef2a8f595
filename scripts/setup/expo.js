import path from 'node:path';
import { ROOT, run } from './run.js';
import { whenChanged } from './stamp.js';

const WEB_INPUTS = [
  ...['src', 'assets', 'public', 'App.js', 'app.json'].map((input) => `client/${input}`),
  'core/src',
  'core/data',
  'package-lock.json',
];

/** Runs Expo's command line in the client, without its accounts or its telemetry. */
export function expo(...args) {
  run('npx', ['expo', ...args], {
    cwd: path.join(ROOT, 'client'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function buildWebApp() {
  whenChanged(WEB_INPUTS, 'client/dist/.built', () => expo('export', '--platform', 'web'));
}
