import path from 'node:path';
import sharp from 'sharp';
import { TINY_SIGHTS, writeTinyModel } from '../test-support/server/tinyModel.js';
import { expect, makePhoto, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import { buildTrip, FLORENCE, openPhoto } from '../test-support/flows/trips.js';

/** A photo with a time and no GPS, in which the tiny model sees a sight. */
async function photoOf(sight, localTime) {
  const photo = await makePhoto({ name: `IMG_${localTime.slice(11, 13)}.jpg`, localTime });
  const paint = {
    create: { width: 800, height: 600, channels: 3, background: TINY_SIGHTS[sight] },
  };
  const buffer = await sharp(photo.buffer)
    .keepExif()
    .composite([{ input: paint }])
    .toBuffer();
  return { ...photo, buffer };
}

test('a photo without GPS waits for a model, then moves to its landmark unless that is out of reach', async ({
  page,
  backend,
}) => {
  await signUp(page);
  await buildTrip(page, [
    ...(await makePhotos(2, { name: 'florence', localTime: '2026-05-01T08:00:00', ...FLORENCE })),
    await photoOf('eiffel', '2026-05-01T09:00:00'),
    await photoOf('colosseum', '2026-05-01T16:00:00'),
  ]);
  await expect(page.getByTestId('recognition')).toContainText('cannot be recognized right now', {
    timeout: 60_000,
  });
  await shoot(page, 'landmark-unavailable');
  await expect(page.getByTestId('tray')).toBeVisible();
  await expect(page.getByTestId('figure-stops')).toHaveText('1stop');

  await backend.kill();
  await writeTinyModel(path.join(backend.dataDir, 'landmark-model'));
  await backend.start();

  await expect(page.getByTestId('figure-stops')).toHaveText('2stops', { timeout: 90_000 });
  await expect(page.getByTestId('tray')).toBeHidden();
  await expect(page.getByTestId('recognition')).toContainText('Recognized Colosseum in 1 photo.');
  await shoot(page, 'landmark-found');
  await openPhoto(page, 1, 0);
  await expect(page.getByText('Recognized as Colosseum').last()).toBeVisible();
  await shoot(page, 'landmark');
});
