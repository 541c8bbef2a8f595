import { expect, makePhotos, signUp, test } from '../test-support/flows/index.js';
import { actOnStop, buildTrip, button } from '../test-support/flows/trips.js';

const LOUVRE = { lat: 48.8611, lon: 2.3358 };
const NOTRE_DAME = { lat: 48.853, lon: 2.3499 };
const NEUSCHWANSTEIN = { lat: 47.5576, lon: 10.7498 };

test('stops are named after sights, and Rename offers others offline', async ({
  page,
  context,
}) => {
  await signUp(page);
  const sets = await Promise.all([
    makePhotos(2, { name: 'louvre', localTime: '2026-05-01T09:00:00', ...LOUVRE }),
    makePhotos(2, { name: 'island', localTime: '2026-05-01T12:00:00', ...NOTRE_DAME }),
    makePhotos(2, { name: 'castle', localTime: '2026-05-02T12:00:00', ...NEUSCHWANSTEIN }),
  ]);
  await buildTrip(page, sets.flat());
  await expect(page.getByTestId('trip-title')).toHaveText('Paris and Neuschwanstein Castle');
  await expect(page.getByTestId('stop-sights')).toHaveText('Louvre · Notre-Dame de Paris');

  await context.setOffline(true);
  await actOnStop(page, 0, 'Rename');
  await button(page, 'Rename to Louvre').click();
  await expect(page.getByTestId('stop-name').first()).toHaveText('Louvre');
});
