import { sendCredentials } from '../test-support/flows/accounts.js';
import {
  expect,
  makePhotos,
  setUpProfile,
  shoot,
  signUp,
  test,
} from '../test-support/flows/index.js';
import { chooseVisibility, publish, tripIdOf } from '../test-support/flows/sharing.js';
import { buildTrip, button, ROME } from '../test-support/flows/trips.js';

test('followers: one signs up to ask, is approved, is removed and is let back', async ({
  page,
  newTraveller,
}) => {
  await signUp(page, { handle: 'ana', displayName: 'Ana Sousa' });
  await buildTrip(page, await makePhotos(2, { localTime: '2026-05-01T10:00:00', ...ROME }));
  const link = `/trips/${tripIdOf(page)}`;
  await chooseVisibility(page, 'followers');
  await expect(page.getByTestId('followers-note')).toContainText('Anyone with an account');
  await publish(page);
  await expect(page.getByTestId('trip-link')).toContainText(link);
  await shoot(page, 'share-sheet-followers');

  await page.goto('/profile');
  await button(page, 'Followers').click();
  await page.getByTestId('approval').click();
  await expect(page.getByTestId('approval')).toBeChecked();

  const ben = await newTraveller();
  await ben.goto('/people/ana');
  await button(ben, 'Ask to follow').click();
  await ben.getByTestId('switch-mode').filter({ visible: true }).click();
  await sendCredentials(ben, { email: 'ben@example.com', password: 'a long way round' });
  await setUpProfile(ben, { handle: 'ben', displayName: 'Ben Okafor' });
  await button(ben, 'Ask to follow').click();
  await expect(button(ben, 'Withdraw request')).toBeVisible();
  await expect(ben.getByTestId('trip-tile')).toHaveCount(0);

  const openList = (name) => page.getByRole('radio', { name }).click();
  await openList('Requests · 1');
  await expect(page.getByTestId('person-ben')).toBeVisible();
  await shoot(page, 'follow-requests');
  await button(page, 'Approve @ben').click();
  await ben.getByTestId('trip-tile').click();
  await expect(ben.getByTestId('page-title')).toHaveText('Rome');

  await page.setViewportSize({ width: 320, height: 568 });
  await openList('Followers');
  await expect(button(page, 'Remove @ben')).toBeVisible();
  await shoot(page, 'followers-small');
  await button(page, 'Remove @ben').click();
  await button(page, 'Remove').click();
  await expect(ben.getByTestId('not-available')).toBeVisible();
  await ben.goto('/people/ana');
  await button(ben, 'Ask to follow').click();
  await expect(ben.getByTestId('notice')).toContainText('You cannot follow @ana');

  await openList('Removed');
  await button(page, 'Let back @ben').click();
  await expect(page.getByTestId('person-ben')).toHaveCount(0);
  await button(ben, 'Ask to follow').click();
  await expect(button(ben, 'Withdraw request')).toBeVisible();
});
