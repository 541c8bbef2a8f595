import { expectAccessible } from '../test-support/flows/access.js';
import { sendCredentials } from '../test-support/flows/accounts.js';
import {
  expect,
  makePhoto,
  makePhotos,
  setUpProfile,
  signUp,
  test,
} from '../test-support/flows/index.js';
import { chooseFiles, pickPhotos } from '../test-support/flows/picking.js';
import { chooseVisibility, publish, tripIdOf } from '../test-support/flows/sharing.js';
import { EDITS } from '../test-support/flows/syncing.js';
import {
  actOnStop,
  addPhotos,
  buildTrip,
  button,
  itineraryRow,
  openFromMenu,
  openPhoto,
  ROME,
  twoCities,
} from '../test-support/flows/trips.js';
import { openVideoMaker } from '../test-support/flows/video.js';

const LISBON = { lat: 38.7139, lon: -9.1394 };

// On the smallest phone, more has to scroll and targets lie closer together.
test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 1 });
test.describe.configure({ mode: 'parallel' });

/** Checks the page once the part with this test id shows. */
async function check(page, testID, name = testID) {
  await expect(page.getByTestId(testID).filter({ visible: true }).first()).toBeVisible();
  await expectAccessible(page, name);
}

async function checkAndClose(page, name) {
  await button(page, 'Close').click({ trial: true });
  await expectAccessible(page, name);
  await button(page, 'Close').click();
}

test('access: signing in, the empty tabs and the account', async ({ page }) => {
  await page.goto('/reset-password');
  await expect(button(page, 'Save password')).toBeVisible();
  await expectAccessible(page, 'new password');
  await button(page, 'Cancel').click();
  await page.getByTestId('submit-credentials').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await check(page, 'sign-in');
  await button(page, 'Forgot your password?').click();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByTestId('switch-mode')).not.toBeFocused();
  await checkAndClose(page, 'forgotten password');
  await page.getByTestId('switch-mode').click();
  await sendCredentials(page, { email: 'ana@example.com', password: 'a long way round' });
  await check(page, 'profile-setup');
  await setUpProfile(page, { handle: 'ana', displayName: 'Ana Sousa' });

  await check(page, 'no-trips');
  for (const tab of ['studio', 'explore', 'profile']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessible(page, `empty ${tab}`);
  }
  await button(page, 'Account').click();
  await check(page, 'account');
  for (const row of ['Change password', 'Delete my account']) {
    await button(page, row).click();
    await checkAndClose(page, row);
  }
});

test('access: the Finder, the picker, Confirm and Building', async ({ page }) => {
  const files = [
    ...(await twoCities()),
    ...(await makePhotos(2, { name: 'lisbon', localTime: '2026-09-10T10:00:00', ...LISBON })),
    await makePhoto({ name: 'Screenshot_1.jpg', localTime: '2026-05-01T11:00:00', camera: null }),
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
  ];
  await signUp(page);
  await button(page, 'Find past trips').click();
  await check(page, 'finder-dates', 'finder');
  await page.getByTestId('finder-dates').click();
  await page.getByRole('button', { name: /^1 \w+ \d{4}$/ }).click();
  await checkAndClose(page, 'dates');
  await chooseFiles(page, files);
  await check(page, 'candidate');
  await page.getByTestId('candidate').filter({ hasText: 'Rome' }).click();
  await check(page, 'asset-tile', 'finder review');
  await page.getByTestId('show-left-out').click();
  await check(page, 'left-out');

  await page.goto('/');
  await button(page, 'Pick photos').click();
  await check(page, 'choose-files', 'empty picker');
  await pickPhotos(page, files);
  await check(page, 'asset-tile', 'picker');
  await button(page, 'See all').click();
  await checkAndClose(page, 'skipped files');
  await page.getByTestId('use-picked').click();
  await expect(page.getByRole('radio')).toHaveCount(4);
  await page.getByTestId('confirm-pick').click({ trial: true });
  await expectAccessible(page, 'confirm');
  // Building waits for this answer for a while.
  await page.route(EDITS, () => {});
  await page.getByTestId('confirm-pick').click();
  await check(page, 'building');
});

test('access: the editor and its sheets', async ({ page }) => {
  await signUp(page);
  await buildTrip(page, [
    ...(await twoCities()),
    await makePhoto({ name: 'IMG-20260502-WA0001.jpg', camera: null }),
  ]);
  await check(page, 'suggestions', 'editor');
  await page.getByTestId('suggestions').click();
  await checkAndClose(page, 'suggestions');

  await page.getByTestId('tray').click();
  await button(page, 'Choose stop').click();
  await checkAndClose(page, 'choose stop');
  await button(page, 'Search').click();
  await page.getByLabel('Place', { exact: true }).fill('Venice');
  await expect(page.getByTestId('place-result').first()).toBeVisible();
  await checkAndClose(page, 'place search');
  await button(page, 'Drop pin').click();
  await check(page, 'pin-prompt');
  await button(page, 'Cancel').click();
  await checkAndClose(page, 'tray');

  for (const action of ['Rename', 'Merge', 'Split', 'Photos']) {
    await actOnStop(page, 0, action);
    await checkAndClose(page, action);
  }
  await check(page, 'stop-actions');
  await page.getByTestId('strip-photo').first().click();
  await checkAndClose(page, 'photo viewer');
  await (await itineraryRow(page, 'leg-0')).click();
  await checkAndClose(page, 'transport');

  await button(page, 'More').click();
  await checkAndClose(page, 'menu');
  for (const choice of ['Change several stops', 'Split into two trips', 'Join with another trip']) {
    await openFromMenu(page, choice);
    await checkAndClose(page, choice);
  }
});

test('access: a Live Trip, and the sheets for clocks, versions and undated photos', async ({
  page,
}) => {
  const shot = { localTime: '2026-05-01T10:00:00', ...ROME };
  await signUp(page);
  await button(page, 'Start Live Trip').click();
  await check(page, 'trip-editor', 'empty editor');
  await addPhotos(page, [
    await makePhoto({ name: 'IMG_1.jpg', ...shot }),
    await makePhoto({ name: 'IMG_1-edited.jpg', ...shot }),
    await makePhoto({ name: 'DSC_1.jpg', localTime: '2026-05-03T20:00:00', camera: 'Compact' }),
    await makePhoto({ name: 'scan.jpg', camera: null }),
  ]);
  await openFromMenu(page, "Shift a camera's clock");
  await check(page, 'clock-sheet');
  await button(page, 'Say where a photo was taken').click();
  await check(page, 'known-photo-sheet');
  await page.getByTestId('photo-row').click();
  await check(page, 'taken-at-sheet');

  await page.reload();
  await page.getByTestId('tray').click();
  await page.getByTestId('tray-group').filter({ hasText: 'Compact' }).click();
  await button(page, 'Choose stop').click();
  await page.getByTestId('choose-stop-sheet').getByText('Rome', { exact: true }).click();
  await check(page, 'which-visit-sheet');
  await button(page, 'Close').click();
  for (const group of await page.getByTestId('tray-group').all()) await group.click();
  await button(page, 'Search').click();
  await page.getByLabel('Place', { exact: true }).fill('Venice');
  await page.getByTestId('place-result').first().click();
  await check(page, 'pin-order-sheet');

  await page.reload();
  await openPhoto(page, 0, 0);
  await button(page, '2 versions').click();
  await check(page, 'stack-sheet');

  await page.reload();
  await button(page, 'Finish trip').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Finish' }).click();
  await check(page, 'finished-sheet');
});

test('access: the video maker and the poster maker', async ({ page }) => {
  await signUp(page);
  await buildTrip(page, await twoCities());
  await openVideoMaker(page);
  await button(page, 'Pause').click();
  await expectAccessible(page, 'video maker');
  await button(page, 'Export').click();
  const bar = page.getByRole('progressbar', { name: 'Export' });
  await expect(bar).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expectAccessible(page, 'exporting');

  await page.goto('/studio');
  await page.getByTestId('studio-poster').click();
  const trip = page.getByRole('dialog').getByText('Rome and Florence');
  await trip.click({ trial: true });
  await expectAccessible(page, 'trip chooser');
  await trip.click();
  await check(page, 'poster-preview');
  await page.getByRole('radio', { name: 'Collage', exact: true }).click();
  await button(page, 'Swap a photo').click();
  await checkAndClose(page, 'swap a photo');
  await button(page, 'Export').click();
  await check(page, 'save-file', 'exported poster');
});

test('access: sharing, and the pages that others see', async ({ page, newTraveller }) => {
  await signUp(page, { handle: 'ana' });
  await buildTrip(page, await twoCities());
  const tripId = tripIdOf(page);
  const ben = await newTraveller();
  await ben.goto(`/trips/${tripId}`);
  await check(ben, 'not-available');
  await signUp(ben, { handle: 'ben' });

  await chooseVisibility(page, 'public');
  await publish(page);
  await page.getByLabel('Invite by handle').fill('ben');
  await button(page, 'Invite').click();
  await check(page, 'person-ben', 'share sheet');

  await ben.getByTestId('tab-explore').click();
  await check(ben, 'trip-tile', 'explore');
  await ben.getByTestId('trip-tile').click();
  await check(ben, 'pin-1', 'trip page');
  await ben.getByRole('radio', { name: 'Photos' }).click();
  await check(ben, 'page-photo');
  await ben.getByTestId('page-photo').first().click();
  await checkAndClose(ben, 'large photo');
  await ben.goto('/people/ana');
  await button(ben, 'Follow').click();
  await expect(ben.getByTestId('profile-counts')).toContainText('1 follower');
  await check(ben, 'fridge-door', 'profile');
  await ben.getByTestId('fridge-door').click();
  await check(ben, 'magnet-city', 'fridge');
  await button(ben, 'Rome magnet').click();
  await checkAndClose(ben, 'magnet');
  await ben.goto('/');
  await expect(button(ben, 'Accept')).toBeVisible();
  await expectAccessible(ben, 'invite');

  await page.goto('/followers');
  await check(page, 'person-ben', 'followers');
  await button(page, 'Back').click();
  await check(page, 'trip-card');
});
