import { expect, makePhoto, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import { confirmPick } from '../test-support/flows/picking.js';
import { stopNamesOn } from '../test-support/flows/syncing.js';
import {
  addPhotos,
  buildTrip,
  button,
  FLORENCE,
  itineraryRow,
  ROME,
} from '../test-support/flows/trips.js';

const HOURS_SLOW = 79;

// Day of June, time, latitude, longitude, altitude.
const PHONE = [
  // A day in Seattle, and the ferry to Vashon Island.
  [2, '10:10', 47.6097, -122.3422],
  [2, '13:45', 47.6062, -122.3425],
  [3, '09:20', 47.5232, -122.3935],
  [3, '10:15', 47.4473, -122.4598],
  // A hike out of the Grand Canyon.
  [5, '08:30', 36.0995, -112.0935, 750],
  [5, '10:25', 36.0779, -112.1267, 1160],
  [5, '13:05', 36.0573, -112.1436, 2090],
  // Four halts in Monument Valley.
  [6, '15:05', 36.9826, -110.1118],
  [6, '15:20', 36.9625, -110.0855],
  [6, '15:40', 36.9355, -110.0615],
  [6, '15:55', 36.9645, -110.0605],
];

const readClock = (day, time, minutesLater = 0) =>
  new Date(Date.parse(`2026-06-0${day}T${time}Z`) + minutesLater * 60_000)
    .toISOString()
    .slice(0, 19);

const makeMessyTrip = () =>
  Promise.all([
    ...PHONE.map(([day, time, lat, lon, altitudeM], at) =>
      makePhoto({
        name: `IMG_${100 + at}.jpg`,
        localTime: readClock(day, time),
        lat,
        lon,
        altitudeM,
      }),
    ),
    ...[0, 1, 3, 4, 5, 6, 8].map((beside) =>
      makePhoto({
        name: `DSCF${2000 + beside}.jpg`,
        localTime: readClock(...PHONE[beside].slice(0, 2), 3 - 60 * HOURS_SLOW),
        camera: 'FUJIFILM X-T30',
      }),
    ),
    ...['IMG-20260602-WA0001.jpg', 'IMG-20260606-WA0004.jpg'].map((name) =>
      makePhoto({ name, camera: null }),
    ),
  ]);

test('five taps: a messy trip becomes the right route offline, and one Undo brings it back', async ({
  page,
  context,
}) => {
  await signUp(page);
  await buildTrip(page, await makeMessyTrip());
  await expect(page.getByTestId('suggestions')).toContainText('6 things to check');
  await context.setOffline(true);
  const figures = page.getByTestId('trip-editor').getByTestId('figures');
  await expect(figures).toContainText(/10\s*stops/);
  const waiting = await page.getByTestId('tray').innerText();

  await page.getByTestId('suggestions').click();
  const sheet = page.getByTestId('suggestions-sheet');
  await expect(sheet).toContainText('FUJIFILM X-T30 seems 3 days 7 hours slow');
  await expect(sheet).toContainText('4 stops in a row seem to be one: Monument Valley');
  await expect(sheet).toContainText('uphill');
  await shoot(page, 'suggestions-sheet');
  await page.getByTestId('accept-all').click();

  await expect(sheet).toBeHidden();
  await expect(page.getByTestId('make-video')).toBeVisible();
  await expect(figures).toContainText(/7\s*stops/);
  await expect(page.getByTestId('tray')).toBeHidden();
  await shoot(page, 'suggestions-accepted');
  for (const [order, mode] of ['Car', 'Boat', 'Plane', 'Walking', 'Walking', 'Car'].entries()) {
    const leg = await itineraryRow(page, `leg-${order}`);
    await leg.scrollIntoViewIfNeeded();
    await expect(leg).toContainText(mode);
  }

  await button(page, 'Undo').click();
  await expect(figures).toContainText(/10\s*stops/);
  await expect(page.getByTestId('suggestions')).toContainText('6 things to check');
  await expect(page.getByTestId('tray')).toHaveText(waiting, { useInnerText: true });
  await expect(await itineraryRow(page, 'leg-3')).toContainText('Car');
});

test('sample photos go through Confirm, have things to check, and lead on to the video', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signUp(page);
  await button(page, 'Try sample photos').click();
  await expect(page.getByTestId('picked-count')).toHaveText('26 of 26 selected');
  await expect(page.getByTestId('asset-tile').first().getByTestId('photo-picture')).toBeVisible();
  await shoot(page, 'samples-picker');
  await confirmPick(page);

  await page.getByTestId('suggestions').click();
  await expect(page.getByTestId('suggestion-clock')).toContainText('6 hours slow');
  await shoot(page, 'samples-sheet');
  await page.getByRole('button', { name: /^No: .* on foot$/ }).click();
  await expect(page.getByTestId('suggestions-sheet')).not.toContainText('on foot');
  await page.getByTestId('accept-all').click();
  await expect(page.getByTestId('make-video')).toBeVisible();
  await expect(page.getByTestId('upload-status')).toBeHidden();

  await page.reload();
  await page.getByTestId('make-video').click();
  await expect(page).toHaveURL(/\/video$/);
});

test('Accept on "Two trips in one" asks first, and then makes two trips', async ({ page }) => {
  const inMonth = (month, where) =>
    makePhotos(3, { name: `in-${month}`, localTime: `2026-${month}-01T10:00:00`, ...where });
  await signUp(page);
  await buildTrip(page, await inMonth('03', ROME));
  await addPhotos(page, await inMonth('06', FLORENCE));

  await page.getByTestId('suggestions').click();
  await page
    .getByTestId('suggestion-split')
    .getByRole('button', { name: /^Accept/ })
    .click();
  await expect(page.getByTestId('reshaping-sheet')).toContainText('Florence becomes a new trip');
  await button(page, 'Split trip').click();
  await expect(stopNamesOn(page)).toHaveText(['Rome']);
  await expect(page.getByTestId('suggestions-sheet')).toBeHidden();
  await button(page, 'Open the new one').click();
  await expect(stopNamesOn(page).filter({ visible: true })).toHaveText(['Florence']);
});
