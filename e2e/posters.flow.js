import { createHash } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { expect, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import { chooseDesign, DESIGN_IDS, exportPoster } from '../test-support/flows/posters.js';
import {
  buildTrip,
  button,
  openFromMenu,
  renameStop,
  twoCities,
} from '../test-support/flows/trips.js';
import { ROOT } from '../test-support/paths.js';

const ITALY = [
  [45.4375, 12.335],
  [44.4938, 11.3426],
  [43.7731, 11.256],
  [41.8986, 12.4769],
  [40.8468, 14.2529],
  [38.1157, 13.3615],
];

async function downItaly() {
  const days = ITALY.map(([lat, lon], at) =>
    makePhotos(2, { name: `day-${at}`, localTime: `2026-05-0${at + 1}T10:00:00`, lat, lon }),
  );
  return (await Promise.all(days)).flat();
}

async function keep(download, ...name) {
  const file = path.join(ROOT, 'e2e/output', ...name);
  await download.saveAs(file);
  expect(await sharp(file).metadata()).toMatchObject({ format: 'png', width: 2400, height: 3200 });
  return file;
}

const smallCopy = (picture) =>
  sharp(picture).resize(30, 40, { fit: 'fill' }).removeAlpha().raw().toBuffer();

/** The mean difference between two pictures' pixels, from 0 to 255. */
async function difference(one, other) {
  const [a, b] = await Promise.all([one, other].map(smallCopy));
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;
}

test('check 12: offline, stops are renamed and a poster is exported, but nothing is published', async ({
  page,
  context,
}) => {
  await signUp(page);
  await buildTrip(page, await twoCities());
  await page.waitForFunction(() =>
    [...document.fonts].some(({ family }) => family.includes('Playfair')),
  );
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await renameStop(page, 0, 'Nonna’s');
  await renameStop(page, 1, 'Ponte <b> & co');
  await button(page, 'Share').click();
  await expect(page.getByTestId('publish')).toBeDisabled();
  await expect(page.getByTestId('publish-note')).toContainText('offline');
  await button(page, 'Close').click();

  await openFromMenu(page, 'Poster');
  await page.getByTestId('poster-title').fill('Rome </svg> & "more"');
  const preview = page.getByTestId('poster-preview');
  for (const text of ['Nonna’s', 'Ponte <b> & co', 'Rome </svg> & "more"']) {
    await expect(preview).toContainText(text);
  }
  await shoot(page, 'check-12-maker');
  const shown = await preview.screenshot();
  const download = await exportPoster(page);
  expect(download.suggestedFilename()).toBe('Rome svg & more.png');
  expect(await difference(await keep(download, 'check-12.png'), shown)).toBeLessThan(3);
  await shoot(page, 'check-12-exported');
});

test('a photo is swapped, the chosen design stays in sight, and no notice covers a button', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signUp(page);
  await buildTrip(page, await twoCities());
  await openFromMenu(page, 'Poster');
  for (const id of DESIGN_IDS.slice(0, 9)) await chooseDesign(page, id);
  const photo = page.getByTestId('poster-preview').locator('image');
  const readPhoto = async () => (await photo.getAttribute('href')).split(',')[1];
  const cover = await readPhoto();
  await shoot(page, 'poster-small');

  await button(page, 'Swap a photo').click();
  await shoot(page, 'poster-swap');
  await page.getByTestId('swap-photo').last().click();
  await expect.poll(async () => (await readPhoto()) === cover).toBe(false);

  await exportPoster(page);
  const notice = await page.getByText('Saved to your downloads.').boundingBox();
  const save = await page.getByTestId('save-file').boundingBox();
  expect(notice.y + notice.height).toBeLessThan(save.y);
  await shoot(page, 'poster-saved');
  await button(page, 'Edit poster').click();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
});

test('all posters: each of the 27 is exported at print size, as its preview showed it', async ({
  page,
}) => {
  test.setTimeout(600_000);
  await signUp(page);
  await buildTrip(page, await downItaly());
  await openFromMenu(page, 'Poster');
  await page.getByTestId('poster-title').fill('Spring in Italy');

  const looks = new Set();
  for (const id of DESIGN_IDS) {
    await chooseDesign(page, id);
    const shown = await page.getByTestId('poster-preview').screenshot();
    const file = await keep(await exportPoster(page), 'posters', `${id}.png`);
    expect(await difference(file, shown), id).toBeLessThan(4);
    looks.add(
      createHash('sha256')
        .update(await smallCopy(file))
        .digest('hex'),
    );
    await button(page, 'Edit poster').click();
  }
  expect(looks.size).toBe(27);
});

test('a long title stays whole and on the sheet, in every design and any script', async ({
  page,
}) => {
  const titles = [
    'The summer when we drove from Venice to Palermo with two dogs and no map at all',
    'W'.repeat(80),
    '京都から北海道まで、春の長い旅と桜と温泉と美味しい食べ物の思い出',
    'Путешествие Ελλάδα رحلة الصيف यात्रा 🌍🚗',
  ];
  await signUp(page);
  await buildTrip(page, await twoCities());
  await openFromMenu(page, 'Poster');

  for (const id of DESIGN_IDS) {
    await chooseDesign(page, id);
    for (const title of titles) {
      await page.getByTestId('poster-title').fill(title);
      const { text, strays } = await page.getByTestId('poster-preview').evaluate((preview) => {
        const sheet = preview.getBoundingClientRect();
        const isOff = ({ left, right }) => left < sheet.left || right > sheet.right;
        const off = [...preview.querySelectorAll('text')].filter((it) =>
          isOff(it.getBoundingClientRect()),
        );
        return { text: preview.textContent, strays: off.map((it) => it.textContent) };
      });
      const letters = (words) => words.toUpperCase().replace(/[ \u2068\u2069]/g, '');
      expect(letters(text), id).toContain(letters(title));
      expect(strays, id).toEqual([]);
    }
  }
});
