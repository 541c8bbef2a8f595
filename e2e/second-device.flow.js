import { expect, shoot, signIn, signUp, test } from '../test-support/flows/index.js';
import {
  expectAgreement,
  mediaFiles,
  stopNamesOn,
  storedKeys,
} from '../test-support/flows/syncing.js';
import {
  buildTrip,
  button,
  openFromMenu,
  renameStop,
  twoCities,
} from '../test-support/flows/trips.js';

test('a second device shows the trip with its photos, and follows it to its deletion', async ({
  page,
  backend,
  newTraveller,
}) => {
  const account = await signUp(page);
  await buildTrip(page, await twoCities());
  await expectAgreement(page, backend, { stops: ['Rome', 'Florence'], photos: 12 });

  const tablet = await newTraveller();
  await signIn(tablet, account);
  await tablet.getByTestId('trip-card').click();
  await expect(stopNamesOn(tablet)).toHaveText(['Rome', 'Florence']);
  const picture = tablet.getByTestId('stop-0').getByTestId('photo-picture').first();
  await expect(picture).toBeVisible();
  await expect(tablet.getByTestId('photo-placeholder')).toHaveCount(0);
  await shoot(tablet, 'second-device');

  await renameStop(page, 1, 'Duomo');
  await expect(stopNamesOn(tablet)).toHaveText(['Rome', 'Duomo']);

  const [tripId] = page.url().match(/[\da-f-]{36}/);
  await openFromMenu(tablet, 'Delete trip');
  await button(tablet, 'Delete trip').click();
  await expect(page.getByTestId('notice')).toContainText('no longer available');
  await expect.poll(() => mediaFiles(backend)).toEqual([]);
  for (const device of [page, tablet]) {
    const remains = async () =>
      (await storedKeys(device)).filter(
        (key) => key.includes(tripId) || /,(full|thumb)$/.test(key),
      );
    await expect.poll(remains).toEqual([]);
  }
});
