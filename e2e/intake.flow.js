import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { buildRoute } from '#core/route';
import { expect, makePhoto, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import { chooseFiles, confirmPick, pickPhotos } from '../test-support/flows/picking.js';
import { stopNamesOn, tripsOnServer } from '../test-support/flows/syncing.js';
import { button, FLORENCE, openPhoto, ROME } from '../test-support/flows/trips.js';

const LISBON = { lat: 38.7139, lon: -9.1394 };

const makeBare = (name) => makePhoto({ name, camera: null });

/** A photo as Google Takeout hands it back: bare, with its time and place in a file beside it. */
async function makeTakeout(name, utc, { lat, lon }) {
  const facts = {
    title: name,
    photoTakenTime: { timestamp: String(Date.parse(utc) / 1000) },
    geoData: { latitude: lat, longitude: lon, altitude: 0 },
  };
  return [
    await makeBare(`Takeout/${name}`),
    { name: `Takeout/${name}.supplemental-metadata.json`, buffer: JSON.stringify(facts) },
  ];
}

/** Rome and Florence in May, 7 pictures of 6 shots, and 2 of Lisbon in September. */
async function makeMessyFolder(folder) {
  const rome = await makePhotos(2, { name: 'rome', localTime: '2025-05-01T10:00:00', ...ROME });
  const files = await Promise.all([
    rome,
    { name: 'rome-1-edited.jpg', buffer: await sharp(rome[0].buffer).resize(400).toBuffer() },
    makeBare('IMG_20250501_104500.jpg'),
    makeBare('IMG-20250502-WA0007.jpg'),
    makeTakeout('IMG_1101.jpg', '2025-05-02T08:00:00Z', FLORENCE),
    makeTakeout('IMG_1102.jpg', '2025-05-02T08:20:00Z', FLORENCE),
    makePhotos(2, { name: 'lisbon', localTime: '2025-09-10T10:00:00', ...LISBON }),
    { name: 'broken.jpg', buffer: '' },
  ]);
  for (const { name, buffer } of files.flat()) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), buffer);
  }
  return folder;
}

async function pickMessyFolder(page, testInfo) {
  const folder = await makeMessyFolder(testInfo.outputPath('photos'));
  await signUp(page);
  await button(page, 'Pick photos').click();
  await pickPhotos(page, folder);
  await expect(page.getByTestId('skipped-files')).toContainText('broken.jpg');
  await page.getByTestId('use-picked').click();
  await expect(page.getByTestId('trip-choice')).toHaveText([
    /Each as its own trip/,
    /All as one trip/,
    /Only Rome and Florence1 – 2 May 2025 · 7 photos/,
    /Only Lisbon10 Sep 2025 · 2 photos/,
  ]);
  return folder;
}

test('intake: a messy folder becomes a clean route, which picking it again does not spoil', async ({
  page,
  backend,
}, testInfo) => {
  const folder = await pickMessyFolder(page, testInfo);
  await page.getByRole('radio', { name: /^Only Rome/ }).click();
  await expect(page.getByTestId('pick-outlook')).toContainText(
    '2 stops · 1 – 2 May 20251 lacks a place or a time, and will wait for you to place it.',
  );
  await expect(page.getByText('7 photos will be uploaded')).toBeVisible();
  await shoot(page, 'intake-confirm');
  await page.getByTestId('confirm-pick').click();

  await expect(stopNamesOn(page)).toHaveCount(2);
  await expect(page.getByTestId('tray')).toContainText('1 photo');
  const readStops = async () => {
    const [{ trip }] = await tripsOnServer(page, backend);
    const { stops } = buildRoute(trip);
    return stops.map(({ city, itemIds, shotIds }) => [city, itemIds.length, shotIds.length]);
  };
  await expect.poll(readStops).toEqual([
    ['Rome', 4, 3],
    ['Florence', 2, 2],
  ]);

  await openPhoto(page, 1, 0);
  await button(page, 'Remove').click();
  await expect.poll(readStops).toContainEqual(['Florence', 1, 1]);
  await page.reload();
  await button(page, 'Add photos').click();
  await chooseFiles(page, folder);
  await expect(page.getByTestId('standing-notice')).toContainText(
    '6 already in this trip. 1 removed from it earlier.',
  );
  await expect(page.getByRole('checkbox', { name: /IMG_1101.*Removed$/ })).not.toBeChecked();
  await expect(page.getByTestId('use-picked')).toHaveText('Use 2 photos');
  await shoot(page, 'intake-again');
  await confirmPick(page);
  await expect.poll(readStops).toEqual([
    ['Rome', 4, 3],
    ['Florence', 1, 1],
    ['Lisbon', 2, 2],
  ]);
});

test('intake: the trips in a folder are each built and uploaded, and the Finder then knows them', async ({
  page,
  backend,
}, testInfo) => {
  const folder = await pickMessyFolder(page, testInfo);
  await expect(page.getByRole('radio', { name: /^Each as its own trip/ })).toBeChecked();
  await shoot(page, 'intake-trips');
  await page.getByTestId('confirm-pick').click();
  await expect(page.getByTestId('trip-card')).toHaveText([/Lisbon/, /Rome and Florence/]);
  const countUploads = async () =>
    (await tripsOnServer(page, backend)).map(({ uploadedCount }) => uploadedCount).sort();
  await expect.poll(countUploads).toEqual([2, 7]);

  await button(page, 'Find past trips').click();
  await chooseFiles(page, folder);
  await expect(page.getByTestId('candidate')).toHaveText([
    /Already built: Lisbon/,
    /Already built: Rome and Florence/,
  ]);
  await shoot(page, 'intake-finder');
  await page.getByTestId('candidate').last().click();
  await expect(page.getByText('In the trip').first()).toBeVisible();
  await expect(page.getByTestId('use-picked')).toBeDisabled();
  await shoot(page, 'intake-built');
});
