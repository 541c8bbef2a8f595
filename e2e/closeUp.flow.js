import { expect, makePhoto, shoot, signUp, test } from '../test-support/flows/index.js';
import { buildTrip, button, FLORENCE, ROME } from '../test-support/flows/trips.js';

// Steps north and east, in thousandths of a degree. The last two photos are from one spot.
const WALK = [
  [0, -5],
  [2, -3],
  [3, 0],
  [2, 4],
  [-2, 5],
  [-3, 1],
  [-3, 1],
];

const walkThrough = ({ lat, lon }) =>
  WALK.map(([north, east], at) =>
    makePhoto({
      // The files' order is not the walk's.
      name: `walk-${9 - at}.jpg`,
      localTime: `2026-05-02T1${at}:00:00`,
      lat: lat + north / 1000,
      lon: lon + east / 1000,
    }),
  );

const pictures = (page) => page.getByTestId('map-photo').getByTestId('photo-picture');

test('close up: a trip of one stop opens on its trail, and a tapped photo opens', async ({
  page,
}) => {
  await signUp(page);
  await buildTrip(page, await Promise.all(walkThrough(FLORENCE)));
  await expect(pictures(page)).toHaveCount(6);
  await expect(page.getByTestId('pin-0').getByTestId('photo-picture')).toBeVisible();
  const line = await page.getByTestId('map-trail').getAttribute('d');
  const xs = [...line.matchAll(/[ML]([\d.]+)/g)].map(([, x]) => Number(x));
  expect(xs.slice(1).map((x, at) => Math.sign(x - xs[at]))).toEqual([1, 1, 1, 1, -1, 0]);
  await shoot(page, 'close-up');

  await page.getByRole('button', { name: /^Photo 3 of 7 at / }).click();
  await expect(page.getByRole('dialog').last()).toContainText('3 of 7');
  await expect(page.getByTestId('photo-viewer')).toBeVisible();
});

test('close up: selecting a stop frames its trail, which is not drawn from afar', async ({
  page,
}) => {
  await signUp(page);
  const start = makePhoto({ name: 'rome.jpg', localTime: '2026-05-01T10:00:00', ...ROME });
  await buildTrip(page, await Promise.all([start, ...walkThrough(FLORENCE)]));
  await page.getByTestId('pin-1').click();
  await expect(pictures(page)).toHaveCount(6);
  await expect(page.getByTestId('map-trail')).toBeVisible();

  await button(page, 'Show the whole route').click();
  await expect(page.getByTestId('pin-0')).toBeVisible();
  await expect(page.getByTestId('map-trail')).toHaveCount(0);
  await expect(page.getByTestId('map-photo')).toHaveCount(0);
});
