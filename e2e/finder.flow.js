import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, makePhoto, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import { chooseFiles, confirmPick } from '../test-support/flows/picking.js';

const MUNICH = { lat: 48.137, lon: 11.575 };
const LISBON = { lat: 38.7139, lon: -9.1394 };
const PORTO = { lat: 41.1456, lon: -8.6109 };
const NEW_YORK = { lat: 40.758, lon: -73.9855 };
const SHARP_FRAME = 4;

/** Five frames of one scene, a second apart, of which all but one are blurred. */
async function burst() {
  const { buffer, mimeType } = await makePhoto({ name: 'burst', ...LISBON });
  const frameAt = async (number) => {
    const frame = sharp(buffer).withExifMerge({
      IFD2: { DateTimeOriginal: `2025:05:03 15:00:0${number}` },
    });
    if (number !== SHARP_FRAME) frame.blur(3);
    return { name: `burst-${number}.jpg`, mimeType, buffer: await frame.toBuffer() };
  };
  return Promise.all([1, 2, 3, 4, 5].map(frameAt));
}

async function library() {
  const atHome = [1, 2, 3, 4, 5, 6, 7, 8].map((month) =>
    makePhoto({ name: `home-${month}.jpg`, localTime: `2025-0${month}-20T18:00:00`, ...MUNICH }),
  );
  const parts = await Promise.all([
    ...atHome,
    makePhotos(3, { name: 'lisbon', localTime: '2025-05-03T10:00:00', ...LISBON }),
    makePhotos(3, { name: 'porto', localTime: '2025-05-05T10:00:00', ...PORTO }),
    makePhotos(4, { name: 'new-york', localTime: '2025-07-04T10:00:00', ...NEW_YORK }),
    makePhoto({ name: 'Screenshot_20250504.jpg', localTime: '2025-05-04T09:00:00', camera: null }),
    burst(),
  ]);
  return parts.flat();
}

function storedPictures({ dataDir }) {
  const folder = path.join(dataDir, 'media');
  if (!fs.existsSync(folder)) return [];
  const entries = fs.readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile());
}

async function openFinder(page) {
  await signUp(page);
  await page.getByRole('button', { name: 'Find past trips' }).click();
  await expect(page.getByTestId('choose-files')).toBeEnabled();
}

/** Requests from now on, but for the app's own files and its plain looks at the list of trips. */
function watchRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    const { protocol, pathname, search } = new URL(request.url());
    const line = `${request.method()} ${pathname}${search}`;
    const isRoutine = /^GET \/(_expo\/|assets\/|(health|api\/(trips|invites))$)/.test(line);
    if (protocol.startsWith('http') && !isRoutine) requests.push(line);
  });
  return requests;
}

test('check 8: the Finder leaves out a screenshot and burst repeats, and uploads nothing before Confirm', async ({
  page,
  backend,
}) => {
  await openFinder(page);
  const requests = watchRequests(page);
  await shoot(page, 'finder');

  await page.getByTestId('finder-dates').click();
  await page.getByRole('radio', { name: '2025' }).click();
  const firstDay = page.getByRole('button', { name: '2 May 2025', exact: true });
  const turn = new Date().getMonth() < 4 ? 'Next month' : 'Previous month';
  while (!(await firstDay.isVisible())) await page.getByRole('button', { name: turn }).click();
  await firstDay.click();
  await page.getByRole('button', { name: '7 May 2025', exact: true }).click();
  await shoot(page, 'finder-dates');
  await page.getByTestId('use-dates').click();

  await chooseFiles(page, await library());
  await expect(page.getByTestId('candidate')).toHaveText([
    /Lisbon and Porto3 – 5 May 2025 · 7 photos/,
  ]);
  await page.getByTestId('candidate').click();
  await expect(page.getByTestId('asset-tile')).toHaveCount(7);
  await expect(page.getByRole('checkbox', { name: /^Photo, burst/ })).toHaveAccessibleName(
    new RegExp(`burst-${SHARP_FRAME}`),
  );
  await expect(page.getByTestId('finder-review').getByTestId('photo-picture')).toHaveCount(7);
  await shoot(page, 'finder-review');
  await page.getByTestId('show-left-out').click();
  await expect(page.getByTestId('left-out')).toHaveText([
    ...Array(4).fill(/^Repeat in a burst/),
    /^Screenshot/,
  ]);
  await expect(page.getByTestId('finder-review').getByTestId('photo-picture')).toHaveCount(5);
  await shoot(page, 'finder-left-out');

  await page.getByTestId('use-picked').click();
  await expect(page.getByText('7 photos will be uploaded')).toBeVisible();
  expect(requests).toEqual([]);
  expect(storedPictures(backend)).toEqual([]);

  await page.getByTestId('confirm-pick').click();
  await expect(page.getByTestId('figure-stops')).toContainText('2');
  await expect.poll(() => storedPictures(backend).length).toBeGreaterThanOrEqual(7);
});

test('the Finder lists trips away from home, and finds one by a common name of its place', async ({
  page,
}) => {
  await openFinder(page);
  const requests = watchRequests(page);
  await chooseFiles(page, await library());
  const candidates = page.getByTestId('candidate');
  await expect(candidates).toHaveText([/New York/, /Lisbon and Porto/]);
  await expect(page.getByTestId('photo-picture')).toHaveCount(8);
  await shoot(page, 'finder-trips');

  await page.getByLabel('Place', { exact: true }).fill('MÜNCHEN');
  await expect(page.getByTestId('place-suggestion').first()).toContainText('Munich');
  await shoot(page, 'finder-place');
  await page.getByTestId('place-suggestion').first().click();
  await expect(page.getByText('No trips to Munich')).toBeVisible();

  await page.getByLabel('Place', { exact: true }).fill('nyc');
  await page.keyboard.press('Enter');
  await expect(candidates).toHaveText([/New York/]);
  await page.getByLabel('Place', { exact: true }).fill('portugal');
  await page.keyboard.press('Enter');
  await expect(candidates).toHaveText([/Lisbon and Porto/]);

  await candidates.click();
  await page.getByTestId('show-left-out').click();
  await page.getByRole('checkbox', { name: /^Screenshot/ }).click();
  await expect(page.getByTestId('use-picked')).toHaveText('Use 8 photos');
  expect(requests).toEqual([]);
  await confirmPick(page);
  await expect(page.getByTestId('trip-editor')).toBeVisible();
});
