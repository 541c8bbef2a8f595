import path from 'node:path';
import { ROOT, run } from './run.js';
import { whenChanged } from './stamp.js';

const WEB_INPUTS = [
  ...['src', 'assets', 'public', 'App.js', 'app.json'].map((input) => `client/${input}`),
  'core/src',
  'core/data',
  'package-lock.json',
];

const IN_CLIENT = {
  cwd: path.join(ROOT, 'client'),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

/** Runs Expo's command line in the client, without its accounts or its telemetry. */
export const expo = (...args) => run('npx', ['expo', ...args], IN_CLIENT);

export function buildWebApp() {
  whenChanged(WEB_INPUTS, 'client/dist/.built', () => {
    console.error('Building the web app…');
    // Only its errors are shown: the rest lists some 300 assets.
    const stdio = ['ignore', 'ignore', 'inherit'];
    run('npx', ['expo', 'export', '--platform', 'web'], { ...IN_CLIENT, stdio });
  });
}
