import { readFile } from 'node:fs/promises';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { distanceKm } from '#core/geo';
import { expect, makePhoto, shoot, signUp, test } from '../test-support/flows/index.js';
import { buildTrip, openFromMenu } from '../test-support/flows/trips.js';

const NICE = { lat: 43.6961, lon: 7.2716 };
const GENOA = { lat: 44.41, lon: 8.93 };
const PISA = { lat: 43.723, lon: 10.3966 };

async function exportGpx(page) {
  const download = page.waitForEvent('download');
  await openFromMenu(page, 'Export route (GPX)');
  const file = await download;
  expect(file.suggestedFilename()).toMatch(/\.gpx$/);
  const text = await readFile(await file.path(), 'utf8');
  return gpx(new DOMParser().parseFromString(text, 'text/xml')).features;
}

test('paths: a drive from Nice to Pisa goes by Genoa, and so does its GPX file', async ({
  page,
}) => {
  await signUp(page);
  const photos = [NICE, PISA].map((place, at) =>
    makePhoto({ name: `${at}.jpg`, localTime: `2026-05-0${at + 1}T10:00:00`, ...place }),
  );
  await buildTrip(page, await Promise.all(photos));

  // Both stops are at one latitude, and the icon halfway between them is far to the north.
  const findTop = async (testID) => (await page.getByTestId(testID).boundingBox()).y;
  await expect
    .poll(async () => (await findTop('pin-0')) - (await findTop('map-leg-car')))
    .toBeGreaterThan(40);
  await shoot(page, 'paths');

  const [track, ...waypoints] = await exportGpx(page);
  expect(waypoints.map(({ properties }) => properties.desc)).toEqual([
    'Day 1, Nice, France',
    'Day 2, Pisa, Italy',
  ]);
  const kms = track.geometry.coordinates.map(([lon, lat]) => distanceKm({ lat, lon }, GENOA));
  expect(Math.min(...kms)).toBeLessThan(10);
});
