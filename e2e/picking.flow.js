import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { videoBytes } from '../test-support/mediaFiles.js';
import { inspectPicture, writeEveryFormat } from '../test-support/flows/formats.js';
import { expect, makePhoto, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import { chooseFiles, confirmPick, pickPhotos } from '../test-support/flows/picking.js';
import { openFromMenu } from '../test-support/flows/trips.js';

const UPRIGHT = 'tall, red above blue';
const ROME = { name: 'rome', localTime: '2025-05-03T10:00:00', lat: 41.8863, lon: 12.4931 };
const FLORENCE = { name: 'florence', localTime: '2025-05-04T10:00:00', lat: 43.7739, lon: 11.2608 };

const countIn = (page) => page.getByTestId('picked-count');

async function tilePicture(page, name) {
  const picture = page.getByRole('checkbox', { name }).getByTestId('photo-picture');
  const address = await picture.evaluate((canvas) => canvas.toDataURL());
  return Buffer.from(address.split(',')[1], 'base64');
}

/** How many records the page has in the database of its pictures. */
const keptPictures = (page) =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const found = (await indexedDB.databases()).find(({ name }) => name.includes('pictures'));
    if (!found) return 0;
    const database = await answer(indexedDB.open(found.name));
    return answer(database.transaction('pictures').objectStore('pictures').count());
  });

const storedPictures = ({ dataDir }) =>
  fs
    .readdirSync(dataDir, { recursive: true })
    .filter((file) => file.endsWith('.jpg'))
    .map((file) => fs.readFileSync(path.join(dataDir, file)));

test.beforeEach(async ({ page, backend }, { tags }) => {
  // Chromium remembers how much room it has, so the limit must be there from the start.
  if (tags.includes('@small-disk')) {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Storage.overrideQuotaForOrigin', {
      origin: backend.url,
      quotaSize: 200_000,
    });
  }
  await signUp(page);
  await page.getByRole('button', { name: 'Pick photos' }).click();
});

test('every format is upright in the grid and in its upload', async ({ page, backend }, info) => {
  const folder = info.outputPath('trip');
  const names = await writeEveryFormat(folder);
  fs.writeFileSync(path.join(folder, 'notes.txt'), 'Not a photo, and not worth a warning.');
  await pickPhotos(page, folder);

  await expect(countIn(page)).toHaveText('7 of 7 selected');
  await expect(page.getByTestId('video-badge')).toHaveCount(2);
  await expect(page.getByTestId('skipped-files')).toBeHidden();
  for (const name of names) {
    expect.soft(await inspectPicture(await tilePicture(page, name)), name).toBe(UPRIGHT);
  }

  await confirmPick(page);
  await expect.poll(() => storedPictures(backend).length).toBe(2 * names.length);
  for (const picture of storedPictures(backend))
    expect(await inspectPicture(picture)).toBe(UPRIGHT);
});

test('a video that the browser cannot play gets a tile, which is uploaded', async ({
  page,
  backend,
}) => {
  const buffer = videoBytes({ created: '2025-05-03T08:30:00Z' });
  await pickPhotos(page, [{ name: 'clip.mov', mimeType: 'video/quicktime', buffer }]);
  await expect(page.getByTestId('asset-tile').getByTestId('photo-picture')).toBeVisible();
  await shoot(page, 'picker-video-tile');

  await confirmPick(page);
  await expect.poll(() => storedPictures(backend).length).toBe(2);
});

test('photos are told apart by content, and broken files are named', async ({ page }) => {
  const one = await makePhoto({ ...ROME, name: 'IMG_1.jpg' });
  const other = await makePhoto({ ...FLORENCE, name: 'IMG_1.jpg' });
  const cut = { ...one, name: 'cut.jpg', buffer: one.buffer.subarray(0, 60) };
  await pickPhotos(page, [one, { ...one, name: 'copy.jpg' }, cut]);
  await expect(countIn(page)).toHaveText('1 of 1 selected');
  await expect(page.getByTestId('skipped-files')).toContainText('cut.jpg: The file is cut short.');

  const liveClip = { name: 'IMG_1.mov', mimeType: 'video/quicktime', buffer: videoBytes() };
  await chooseFiles(page, [one, other, liveClip]);
  await expect(countIn(page)).toHaveText('2 of 2 selected');
});

test('before Confirm nothing is sent or kept, and leaving forgets it all', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await pickPhotos(page, [...(await makePhotos(7, ROME)), ...(await makePhotos(6, FLORENCE))]);
  await expect(page.getByTestId('asset-tile').getByTestId('photo-picture')).toHaveCount(13);
  await page.getByLabel('Whole day: Sat 3 May 2025').click();
  await page.getByRole('checkbox', { name: 'rome-2.jpg' }).click();
  await expect(countIn(page)).toHaveText('7 of 13 selected');
  await shoot(page, 'picker');
  await page.getByTestId('use-picked').click();
  await expect(page.getByText('7 photos will be uploaded')).toBeVisible();
  await shoot(page, 'picker-confirm');
  await page.getByRole('button', { name: 'Not yet' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Pick photos' }).click();
  await expect(page.getByText("Choose your trip's photos")).toBeVisible();
  expect(await keptPictures(page)).toBe(0);
  const telling = requests.filter(
    (request) => request.method() !== 'GET' || /\?|\.wasm$/.test(request.url()),
  );
  expect(telling.map((request) => request.url())).toEqual([]);
});

test('confirmed photos outlast a restart before any is uploaded', async ({ page, backend }) => {
  await page.route('**/media/**', (route) => route.abort());
  await pickPhotos(page, await makePhotos(3, ROME));
  await confirmPick(page);
  await expect(page.getByTestId('trip-editor')).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('stop-0').getByTestId('photo-picture')).toHaveCount(3);
  expect(storedPictures(backend)).toEqual([]);
  expect(await keptPictures(page)).toBeGreaterThanOrEqual(3);
});

test(
  'a full disk is named, and nothing is left half kept',
  { tag: '@small-disk' },
  async ({ page }) => {
    await pickPhotos(page, await makePhotos(45, ROME));
    await confirmPick(page);

    await expect(page.getByText('This device has no storage left.')).toBeVisible();
    expect(await keptPictures(page)).toBe(0);
  },
);

for (const format of ['jpeg', 'webp']) {
  test(`a ${format} is upright in each of the eight orientations`, async ({ page }) => {
    const { buffer: scene } = await makePhoto({ name: 'scene', width: 64, height: 48 });
    const pixelsOf = (bytes) => sharp(bytes).autoOrient().greyscale().raw().toBuffer();
    const turned = async (orientation) => ({
      name: `turn-${orientation}`,
      mimeType: `image/${format}`,
      buffer: await sharp(scene).withMetadata({ orientation }).toFormat(format).toBuffer(),
    });
    const files = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(turned));
    await pickPhotos(page, files);

    const wanted = await Promise.all(files.map(({ buffer }) => pixelsOf(buffer)));
    for (const [at, { name }] of files.entries()) {
      const shown = await pixelsOf(await tilePicture(page, name));
      const gaps = wanted.map((pixels) =>
        pixels.reduce((sum, grey, index) => sum + Math.abs(grey - shown[index]), 0),
      );
      expect(gaps.indexOf(Math.min(...gaps)), name).toBe(at);
    }
  });
}

test('a file deleted after it was chosen is named, and the rest build', async ({ page }, info) => {
  const folder = info.outputPath('trip');
  fs.mkdirSync(folder, { recursive: true });
  for (const { name, buffer } of await makePhotos(3, ROME)) {
    fs.writeFileSync(path.join(folder, name), buffer);
  }
  await pickPhotos(page, folder);
  fs.rmSync(path.join(folder, 'rome-2.jpg'));
  await confirmPick(page);

  await expect(page.getByText('trip/rome-2.jpg').first()).toBeVisible();
  await expect(page.getByText('The file was moved or changed').first()).toBeVisible();
  expect(await keptPictures(page)).toBe(2);
});

test('a first trip made offline shows its photos, and its traveller on its page', async ({
  page,
}) => {
  await page.context().setOffline(true);
  await pickPhotos(page, await makePhotos(4, ROME));
  await expect(page.getByTestId('asset-tile').locator('canvas')).toHaveCount(4);
  await expect(page.getByTestId('photo-placeholder')).toHaveCount(0);

  await confirmPick(page);
  await openFromMenu(page, 'Trip page');
  await expect(page.getByTestId('trip-page')).toContainText('Ana Traveller');
});
