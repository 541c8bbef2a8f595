import { expect, makePhoto, shoot, signUp, test } from '../test-support/flows/index.js';
import { confirmPick, pickPhotos } from '../test-support/flows/picking.js';
import { actOnStop, buildTrip, button, twoCities } from '../test-support/flows/trips.js';

test.beforeEach(({ page }) => signUp(page));

const expectPicturesShown = (page, count) =>
  expect(page.getByTestId('strip-photo').getByTestId('photo-picture')).toHaveCount(count);

test('check 2: twelve photos in two cities become two stops on two days', async ({ page }) => {
  await buildTrip(page, await twoCities());

  await expect(page.getByTestId('stop-name')).toHaveText(['Rome', 'Florence']);
  await expect(page.getByTestId(/^leg-\d/)).toHaveText([/Car · 231 km/]);
  await expect(page.getByTestId(/^day-/)).toHaveText([/Day 1.*1 May/, /Day 2.*2 May/]);
  await expect(page.getByTestId(/^figure-/)).toHaveText(['231km', '2stops', '1country', '2days']);
  await expect(page.getByTestId(/^pin-\d/)).toHaveCount(2);
  await expectPicturesShown(page, 8);
  await shoot(page, 'editor');

  await page.goto('/');
  await expect(page.getByTestId('trip-card')).toContainText(
    /Draft.*Rome and Florence.*1 – 2 May 2026/,
  );
  await shoot(page, 'trips');
  await page.getByTestId('trip-card').click();
  await expect(page.getByTestId('stop-name')).toHaveText(['Rome', 'Florence']);
  await expectPicturesShown(page, 8);
});

test('check 3: a photo without GPS, an hour after a stop, is placed there by time', async ({
  page,
}) => {
  const lunch = await makePhoto({ name: 'lunch.jpg', localTime: '2026-05-01T11:25:00' });
  await buildTrip(page, [...(await twoCities()), lunch]);

  await expect(page.getByTestId('stop-0')).toContainText('10:00 – 10:25 · 7 photos');
  await expect(page.getByTestId('tray')).toBeHidden();
  await actOnStop(page, 0, 'Photos');
  await expect(page.getByTestId('photo-row').last()).toHaveText(
    /11:25.*Placed at the stop nearest in time/,
  );
  await shoot(page, 'stop-photos');
});

test('check 4: a photo with no time and no GPS is placed by dropping a pin', async ({ page }) => {
  await buildTrip(page, [...(await twoCities()), await makePhoto({ name: 'scan.jpg' })]);

  await expect(page.getByTestId('tray')).toContainText(/Needs placing.*1 photo/);
  await page.getByTestId('tray').click();
  await shoot(page, 'tray');
  await button(page, 'Drop pin').click();
  await expect(button(page, 'Place here')).toBeDisabled();
  await page.mouse.click(300, 200);
  await expect(page.getByTestId('pin-prompt')).toContainText(/This makes a new stop: \w/);
  await shoot(page, 'drop-pin');
  await button(page, 'Place here').click();
  await page.getByText('After Rome').click();

  await expect(page.getByTestId('tray')).toBeHidden();
  await expect(page.getByTestId('figure-stops')).toHaveText('3stops');
  await actOnStop(page, 1, 'Photos');
  await expect(page.getByTestId('photo-row')).toHaveText([/No time.*Placed by hand/]);
});

test('with the backend away the route still builds, and its own answers follow', async ({
  page,
}) => {
  const at = (name, localTime, lat, lon) => makePhoto({ name, localTime, lat, lon });
  await page.route('**/api/**', (request) => request.abort());
  await buildTrip(page, [
    await at('naples.jpg', '2026-05-01T09:00:00', 40.85, 14.26),
    await at('ischia.jpg', '2026-05-01T13:00:00', 40.74, 13.945),
  ]);
  await expect(page.getByTestId('stop-name')).toHaveText(['Naples', /Ischia/]);
  await expect(page.getByTestId('leg-0')).toContainText('Car');

  // Only the backend knows that the sea lies between them.
  await page.unroute('**/api/**');
  await expect(page.getByTestId('leg-0')).toContainText('Plane', { timeout: 60_000 });
  await page.getByTestId('leg-0').click();
  await expect(page.getByTestId('mode-sheet').getByRole('radio').first()).toContainText('Boat');
});

test('a broken file is named with its cause, and the rest still build', async ({ page }) => {
  const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) };
  await button(page, 'Pick photos').click();
  await pickPhotos(page, [...(await twoCities()), broken]);
  await expect(page.getByText(/broken\.jpg.*empty/is)).toBeVisible();
  await confirmPick(page);
  await expect(page.getByTestId('stop-name')).toHaveText(['Rome', 'Florence']);
});
