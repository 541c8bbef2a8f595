import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { buildRoute } from '#core/route';
import { readToken } from './accounts.js';

export const EDITS = '**/api/trips/*/edits';
export const PICTURES = /\/api\/trips\/[^/]+\/media\/[\da-f-]{36}$/;

/** Every file in the backend's media folder. */
export function mediaFiles({ dataDir }) {
  const folder = path.join(dataDir, 'media');
  const entries = fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [];
  return entries.filter((entry) => path.extname(entry));
}

export const stopNamesOn = (page) => page.getByTestId('trip-editor').getByTestId('stop-name');

/** The trips of whoever is signed in on a page, asked for from outside the browser. */
export async function tripsOnServer(page, backend) {
  const headers = { Authorization: `Bearer ${await readToken(page)}` };
  const read = async (route) => (await fetch(`${backend.url}/api${route}`, { headers })).json();
  const { trips } = await read('/trips');
  return Promise.all(trips.map(({ id }) => read(`/trips/${id}`)));
}

/** The keys of all that a page has in IndexedDB and localStorage, less the app's own assets. */
export const storedKeys = (page) =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = Object.keys(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const database = await answer(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        keys.push(...(await answer(database.transaction(store).objectStore(store).getAllKeys())));
      }
      database.close();
    }
    return keys
      .map(String)
      .filter((key) => !key.startsWith('assets/'))
      .sort();
  });

export const queuedEdits = async (page) =>
  (await storedKeys(page)).filter((key) => key.startsWith('outbox/'));

/** Waits until the editor and the server show one trip with these stops, and each photo once. */
export async function expectAgreement(page, backend, { stops, photos }) {
  const onServer = async () =>
    (await tripsOnServer(page, backend)).map(({ trip, uploadedCount }) => ({
      stops: buildRoute(trip).stops.map((stop) => stop.name),
      photos: Object.keys(trip.items).length,
      uploadedCount,
    }));
  await expect
    .poll(onServer, { timeout: 90_000 })
    .toEqual([{ stops, photos, uploadedCount: photos }]);
  await expect(stopNamesOn(page)).toHaveText(stops);
  await expect(page.getByTestId('upload-status')).toBeHidden();
  await expect.poll(() => queuedEdits(page)).toEqual([]);
  expect(mediaFiles(backend).filter((file) => file.endsWith('.jpg'))).toHaveLength(2 * photos);
}
