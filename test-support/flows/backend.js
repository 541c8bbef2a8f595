import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '../paths.js';

// Set but empty, so that a developer's .env cannot point a flow at their own data or provider.
const BLANK = {
  DATABASE_URL: '',
  OIDC_ISSUER: '',
  OIDC_CLIENT_ID: '',
  SIGN_UPS_PER_HOUR: '',
  SIGN_UP: '',
  QUOTA_GB: '',
};

function waitForAddress(child) {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const [, url] = String(chunk).match(/running at (\S+)/) ?? [];
      if (url) resolve(url);
      else process.stdout.write(chunk);
    });
    child.once('exit', (code) => reject(new Error(`The backend ended with status ${code}.`)));
  });
}

/** The real server as a process of its own, on a free port and an empty data folder. */
export async function startBackend(env = {}, root = ROOT) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'trip-route-'));
  let child;

  async function end(signal) {
    if (child.kill(signal)) await once(child, 'exit');
  }

  const backend = {
    dataDir,
    /** Starts it again at the same address, with the same data and any further settings. */
    async start(more = {}) {
      const PORT = backend.url ? new URL(backend.url).port : '0';
      const place = { HOST: '127.0.0.1', PORT, DATA_DIR: dataDir };
      // Left to itself, the server would download the landmark model.
      place.LANDMARK_MODEL_DIR = path.join(dataDir, 'landmark-model');
      child = spawn(process.execPath, [path.join(root, 'server/src/index.js')], {
        env: { ...process.env, ...BLANK, ...place, ...env, ...more },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      backend.pid = child.pid;
      backend.url = await waitForAddress(child);
    },
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
    async remove() {
      await backend.kill();
      await fs.rm(dataDir, { recursive: true, force: true });
    },
  };
  await backend.start();
  return backend;
}
