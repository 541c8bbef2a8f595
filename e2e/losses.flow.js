import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { expect, makePhoto, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import { confirmPick, pickPhotos } from '../test-support/flows/picking.js';
import {
  EDITS,
  expectAgreement,
  mediaFiles,
  queuedEdits,
  tripsOnServer,
} from '../test-support/flows/syncing.js';
import {
  addPhotos,
  buildTrip,
  button,
  FLORENCE,
  renameStop,
  ROME,
} from '../test-support/flows/trips.js';

const MEDIA = /\/api\/trips\/[^/]+\/media\//;
const inRome = (count) =>
  makePhotos(count, { name: 'rome', localTime: '2026-05-01T10:00:00', ...ROME });
const inFlorence = (count) =>
  makePhotos(count, { name: 'florence', localTime: '2026-05-02T10:00:00', ...FLORENCE });

test.beforeEach(({ page }) => signUp(page));

/** Follows docs/hosting.md. Resolves to a function that restores the backup. */
async function backUp(backend, folder) {
  const [DATABASE, PICTURE_FOLDER] = ['trip-route.sqlite', 'media'];
  fs.mkdirSync(folder, { recursive: true });
  const database = new Database(path.join(backend.dataDir, DATABASE));
  await database.backup(path.join(folder, DATABASE)).finally(() => database.close());
  const pictures = [backend.dataDir, folder].map((each) => path.join(each, PICTURE_FOLDER));
  fs.cpSync(...pictures, { recursive: true });
  return async () => {
    await backend.stop();
    fs.rmSync(backend.dataDir, { recursive: true });
    fs.cpSync(folder, backend.dataDir, { recursive: true });
    await backend.start();
  };
}

test('fault: restored backup', async ({ page, context, backend }, testInfo) => {
  await buildTrip(page, await inRome(3));
  await expectAgreement(page, backend, { stops: ['Rome'], photos: 3 });
  const restore = await backUp(backend, testInfo.outputPath('backup'));

  await addPhotos(page, await inFlorence(2));
  await renameStop(page, 1, 'Duomo');
  await expectAgreement(page, backend, { stops: ['Rome', 'Duomo'], photos: 5 });
  await page.goto('/');
  await buildTrip(page, await inFlorence(1));
  const readServer = async (from) =>
    (await tripsOnServer(from, backend))
      .map(({ trip, uploadedCount }) => ({ trip, uploadedCount }))
      .sort((a, b) => a.uploadedCount - b.uploadedCount);
  await expect
    .poll(() => readServer(page))
    .toMatchObject([{ uploadedCount: 1 }, { uploadedCount: 5 }]);
  const [trips, files] = [await readServer(page), mediaFiles(backend).sort()];
  await page.close();

  await restore();
  expect(mediaFiles(backend)).toHaveLength(6);
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(reopened.getByTestId('notice')).toContainText('sent again');
  await shoot(reopened, 'restored-backup');
  const decided = ({ trip: { items, keptStops, holds }, uploadedCount }) => [
    items,
    keptStops,
    holds,
    uploadedCount,
  ];
  await expect
    .poll(async () => (await readServer(reopened)).map(decided))
    .toEqual(trips.map(decided));
  expect(mediaFiles(backend).sort()).toEqual(files);
  await expect(reopened.getByTestId('trip-card')).toHaveCount(2);
});

test('fault: slow uplink', async ({ page, backend }, testInfo) => {
  const PHOTOS = 1200;
  const folder = testInfo.outputPath('photos');
  fs.mkdirSync(folder, { recursive: true });
  const tiny = { localTime: '2026-05-01T10:00:00', ...ROME, width: 16, height: 12 };
  const { buffer } = await makePhoto(tiny);
  // What follows a JPEG's end makes each file a photo of its own.
  for (let at = 0; at < PHOTOS; at += 1) {
    fs.writeFileSync(path.join(folder, `${at}.jpg`), Buffer.concat([buffer, Buffer.from(`${at}`)]));
  }
  await button(page, 'Pick photos').click();
  await pickPhotos(page, folder);

  const devtools = await page.context().newCDPSession(page);
  const line = {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 128_000 / 8,
  };
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', line);
  await confirmPick(page);
  const countItems = async () =>
    (await tripsOnServer(page, backend)).map(({ trip }) => Object.keys(trip.items).length);
  await expect.poll(countItems, { timeout: 120_000 }).toEqual([PHOTOS]);
  await expect(page.getByTestId('upload-status')).toContainText(/[1-9]\d* of 1,200/);
  expect(await queuedEdits(page)).toEqual([]);
});

test('fault: uploads resume', async ({ page, backend }) => {
  await page.clock.install();
  await button(page, 'Pick photos').click();
  await pickPhotos(page, await inRome(3));

  // The app is reloaded while Building waits for the server, whose media routes are down.
  let refused = 0;
  await page.route(MEDIA, (route) => ((refused += 1), route.fulfill({ status: 503 })));
  await page.route(EDITS, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(EDITS), confirmPick(page)]);
  await expect.poll(() => queuedEdits(page)).toHaveLength(2);
  await page.goto('/');

  const card = page.getByTestId('trip-card');
  const afterHalfAMinute = (read) => () => page.clock.fastForward(30_000).then(read);
  await expect(card).toContainText('3 photos left to upload');
  await expect.poll(afterHalfAMinute(() => refused)).toBeGreaterThan(5);
  await expect(card).toContainText('3 photos left to upload');
  await shoot(page, 'uploads-left');

  await page.unroute(MEDIA);
  await expect
    .poll(afterHalfAMinute(() => tripsOnServer(page, backend)))
    .toMatchObject([{ uploadedCount: 3 }]);
  await expect(card).not.toContainText('upload');
});

test('fault: the device’s clock is a year slow', async ({ page, backend }) => {
  await page.clock.setSystemTime('2025-05-01');
  await buildTrip(page, await inRome(2));
  await expectAgreement(page, backend, { stops: ['Rome'], photos: 2 });
  await page.clock.setSystemTime(Date.now());
  await addPhotos(page, await inRome(3));
  await expectAgreement(page, backend, { stops: ['Rome'], photos: 3 });
});

test('fault: the browser is asked to keep its storage, at the first Confirm', async ({ page }) => {
  await page.evaluate(() => {
    window.timesAsked = 0;
    navigator.storage.persist = async () => Boolean((window.timesAsked += 1));
  });
  const countAsked = () => page.evaluate(() => window.timesAsked);
  await button(page, 'Pick photos').click();
  await pickPhotos(page, await inRome(1));
  expect(await countAsked()).toBe(0);
  await confirmPick(page);
  await addPhotos(page, await inFlorence(1));
  expect(await countAsked()).toBe(1);
});
