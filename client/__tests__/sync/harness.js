// Runs the app's stores against the real backend, on the phone's storage in memory.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { encode } from 'jpeg-js';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { realFetch, unreachable } from '../support/network';

const SERVER = path.join(__dirname, '../../../server/src/index.js');
const storage = require('@react-native-async-storage/async-storage');
const keychain = require('expo-secure-store');
const running = new Set();
let url;

export const ROME = { lat: 41.8863, lon: 12.4931, localTime: '2025-05-03T10:00:00' };
export const FLORENCE = { lat: 43.7739, lon: 11.2608, localTime: '2025-05-04T10:00:00' };
export const JPEG = new Uint8Array(
  encode({ width: 8, height: 8, data: Buffer.alloc(256, 99) }).data,
);

export const library = { pictureJpeg: jest.fn(), forgetAssets: jest.fn(), keptAssetIds: jest.fn() };

/** `requests` are like "POST /trips/…/edits". `fault(request, send, init)` may answer for one. */
export const network = { requests: [], fault: null };
export { unreachable };
export const failing = async () => new Response('{}', { status: 500 });
export const sentLike = (pattern) => network.requests.filter((request) => pattern.test(request));

export const until = (check) => waitFor(check, { timeout: 20_000, interval: 10 });

/** A call to the backend from outside the app, as from another device. */
export async function call({ token }, method, route, body) {
  const headers = {
    'Content-Type': 'application/json',
    Authorization: token ? `Bearer ${token}` : '',
  };
  const response = await realFetch(`${url}/api${route}`, {
    method,
    headers,
    body: JSON.stringify(body),
  });
  return response.json().catch(() => null);
}

export const editElsewhere = (session, tripId, edit) =>
  call(session, 'POST', `/trips/${tripId}/edits`, { edits: [{ id: randomUUID(), ...edit }] });

export const onServer = (session, tripId) => call(session, 'GET', `/trips/${tripId}`);

export async function newAccount(handle) {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'a long way round' };
  const session = { ...(await call({}, 'POST', '/auth/sign-up', credentials)), credentials };
  if (handle) await call(session, 'PUT', '/me', { handle, displayName: handle });
  return session;
}

/** A fresh run of the app, or a further tab: new modules over the same storage. */
export async function launch(session) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-secure-store', () => keychain);
  jest.doMock('../../src/config', () => ({ API_URL: url }));
  jest.doMock('../../src/services/device/pictures', () => library);
  jest.doMock('../../src/services/device/library', () => library);
  jest.doMock('p-retry', () => {
    const { default: retry } = jest.requireActual('p-retry');
    return (action, options) => retry(action, { ...options, minTimeout: 1 });
  });
  jest.doMock('p-timeout', () => {
    const { default: limit } = jest.requireActual('p-timeout');
    return (work, options) => limit(work, { ...options, milliseconds: options.milliseconds / 25 });
  });
  const app = {
    ...require('../../src/services/remotePictures'),
    ...require('../../src/stores/network'),
    ...require('../../src/stores/notices'),
    ...require('../../src/stores/session'),
    ...require('../../src/stores/trips'),
    ...require('../../src/stores/uploads'),
    ...require('../../src/stores/workspace'),
    ...require('../support/trips'),
    shown: (tripId) => app.useWorkspace.getState().trips[tripId],
    titles: () => app.useWorkspace.getState().summaries.map((summary) => summary.title),
    uploadStates: (tripId) =>
      Object.keys(app.shown(tripId)?.trip?.items ?? {})
        .map((itemId) => app.currentWorkspace().findUploadState(tripId, itemId))
        .filter(Boolean),
    notice: () => app.useNotices.getState().notice?.message,
    reconnect() {
      network.fault = null;
      app.useNetwork.setState({ isOnline: true });
    },
    quit: () => app.currentWorkspace()?.close(),
  };
  running.add(app);
  await (session ? app.beginSession(session) : app.restoreSession());
  await app.refreshTrips();
  return app;
}

/** Empties the device, as if the user had taken up another. Returns a way back to the first. */
export async function changeDevice() {
  running.forEach((app) => app.quit());
  // An app saves its progress as it quits.
  await new Promise((resolve) => setTimeout(resolve));
  const [files, folders] = [new Map(disk.files), new Set(disk.folders)];
  const entries = await storage.multiGet(await storage.getAllKeys());
  disk.reset();
  await storage.clear();
  return async () => {
    await changeDevice();
    files.forEach((bytes, file) => disk.files.set(file, bytes));
    folders.forEach((folder) => disk.folders.add(folder));
    await storage.multiSet(entries);
  };
}

/**
 * Starts a backend for the test file, on a copy of any `data`, and gives each test an empty device.
 * Its `backUp()` resolves to a function that restores that backup.
 */
export function withBackend({ data, findsPaths } = {}) {
  let child, dataDir;

  async function start(PORT) {
    const folders = { DATA_DIR: dataDir, LANDMARK_MODEL_DIR: path.join(dataDir, 'no-model') };
    const env = { PORT, HOST: '127.0.0.1', DATABASE_URL: '', ...folders };
    child = spawn(process.execPath, [SERVER], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    [url] = String(await once(child.stdout, 'data')).match(/http\S+/);
  }

  async function stop() {
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  async function backUp() {
    const backup = fs.mkdtempSync(`${dataDir}-backup-`);
    fs.cpSync(dataDir, backup, { recursive: true });
    return async () => {
      await stop();
      fs.rmSync(dataDir, { recursive: true });
      fs.renameSync(backup, dataDir);
      await start(new URL(url).port);
    };
  }

  beforeAll(async () => {
    dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'trip-route-'));
    if (data) fs.cpSync(data, dataDir, { recursive: true });
    await start('0');
    globalThis.fetch = (address, init) => {
      const request = `${init.method} ${address.split('/api')[1]}`;
      // A path arrives in its own time, and would change the trip under a test of something else.
      if (request.endsWith('/paths') && !findsPaths) return failing();
      const send = () => realFetch(address, init);
      if (!init.signal.aborted) network.requests.push(request);
      return network.fault?.(request, send, init) ?? send();
    };
  });

  beforeEach(async () => {
    disk.reset();
    await storage.clear();
    Object.assign(network, { requests: [], fault: null });
    library.pictureJpeg.mockReset().mockResolvedValue(JPEG);
    library.forgetAssets.mockReset();
    library.keptAssetIds.mockResolvedValue([]);
  });

  afterEach(() => {
    running.forEach((app) => app.quit());
    running.clear();
  });

  afterAll(async () => {
    await stop();
    fs.rmSync(dataDir, { recursive: true });
  });

  return { backUp, findPictures: (...ids) => path.join(dataDir, 'media', ...ids) };
}
