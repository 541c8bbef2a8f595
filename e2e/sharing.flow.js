import { expect, makePhotos, shoot, signIn, signUp, test } from '../test-support/flows/index.js';
import {
  bringBuddy,
  chooseVisibility,
  openSharing,
  publish,
  tripIdOf,
} from '../test-support/flows/sharing.js';
import { addPhotos, buildTrip, button, FLORENCE, ROME } from '../test-support/flows/trips.js';

const ANA = { handle: 'ana', displayName: 'Ana Sousa' };
const BEN = { handle: 'ben', displayName: 'Ben Okafor' };

const inRome = (count, more) =>
  makePhotos(count, { name: 'rome', localTime: '2026-05-01T10:00:00', ...ROME, ...more });
const inFlorence = (count, more) =>
  makePhotos(count, { name: 'florence', localTime: '2026-05-02T10:00:00', ...FLORENCE, ...more });

async function anaBuildsTrip(page, perCity) {
  const account = await signUp(page, ANA);
  await buildTrip(page, [...(await inRome(perCity)), ...(await inFlorence(perCity))]);
  return { account, tripId: tripIdOf(page) };
}

test('check 9: publishing earns two city magnets and a country magnet, once', async ({ page }) => {
  const { tripId } = await anaBuildsTrip(page, 5);
  await expect(await publish(page)).toContainText('You earned 3 magnets');
  await shoot(page, 'share-sheet');
  await expect(await publish(page)).toContainText('No new magnets');

  await page.goto('/profile');
  await expect(page.getByTestId('fridge-door')).toContainText('3 magnets');
  await expect(page.getByTestId('photo-picture')).toBeVisible();
  await shoot(page, 'profile');
  await page.getByTestId('fridge-door').click();
  const fridge = page.getByTestId('fridge');
  await expect(fridge.getByTestId('magnet-city')).toHaveText(['Florence', 'Rome']);
  await expect(fridge.getByTestId('magnet-country')).toHaveText(['Italy']);
  await shoot(page, 'fridge');

  await button(page, 'Rome magnet').click();
  await expect(page.getByTestId('magnet-sheet')).toContainText('Rome, Italy');
  await shoot(page, 'magnet');
  await page.getByTestId('magnet-sheet').getByText('Rome and Florence').click();
  await expect(page).toHaveURL(`/trips/${tripId}`);
  await expect(page.getByTestId('visibility-chip')).toContainText('Private');
});

test('check 10: a private trip is not listed, and its link is not available', async ({
  page,
  newTraveller,
}) => {
  const { tripId } = await anaBuildsTrip(page, 2);
  await chooseVisibility(page, 'public');
  await expect(await publish(page)).toContainText('10 uploaded photos, and this trip has 4');

  const ben = await newTraveller();
  await signUp(ben, BEN);
  await ben.getByTestId('tab-explore').click();
  await expect(ben.getByTestId('trip-tile')).toContainText('Rome and Florence');
  await expect(ben.getByTestId('photo-picture')).toBeVisible();
  await shoot(ben, 'explore');
  await ben.getByLabel('Find a traveller').fill('@An');
  await ben.getByTestId('person-ana').click();
  await button(ben, 'Follow').click();
  await expect(ben.getByTestId('profile-counts')).toContainText('1 trip · 1 follower');

  await chooseVisibility(page, 'private');
  await expect(ben.getByTestId('profile-counts')).toContainText('0 trips · 1 follower');
  await expect(ben.getByTestId('trip-tile')).toHaveCount(0);
  await shoot(ben, 'profile-of-another');
  await ben.goto(`/trips/${tripId}`);
  await expect(ben.getByTestId('not-available')).toContainText('Not available');
  await shoot(ben, 'not-available');
});

test('a link opens a public trip without an account, and any other after signing in', async ({
  page,
  newTraveller,
}) => {
  const { account, tripId } = await anaBuildsTrip(page, 4);
  await chooseVisibility(page, 'public');
  await publish(page);

  const visitor = await newTraveller();
  await visitor.goto(`/trips/${tripId}`);
  await expect(visitor.getByTestId('page-title')).toHaveText('Rome and Florence');
  await expect(visitor.getByTestId('pin-1')).toBeVisible();
  await expect(visitor.getByTestId('photo-picture').first()).toBeVisible();
  await expect(visitor.getByTestId('trip-page')).not.toContainText('10:00');
  await expect(button(visitor, 'Edit')).toBeHidden();
  await shoot(visitor, 'trip-page');
  await visitor.getByRole('radio', { name: 'Photos' }).click();
  await expect(visitor.getByTestId('page-photo').getByTestId('photo-picture')).toHaveCount(8);
  expect((await visitor.getByTestId('page-photo').first().boundingBox()).width).toBeGreaterThan(
    160,
  );
  await shoot(visitor, 'trip-page-photos');
  await visitor.getByTestId('page-photo').last().click();
  await expect(visitor.getByRole('dialog')).toContainText('8 of 8');
  await shoot(visitor, 'trip-page-photo');

  await chooseVisibility(page, 'private');
  await visitor.reload();
  await button(visitor, 'Sign in').click();
  await signIn(visitor, account);
  await expect(visitor.getByTestId('trip-page')).toContainText('10:00');
  await button(visitor, 'Back').click();
  await expect(visitor.getByTestId('trip-card')).toBeVisible();
});

test("check 11: a buddy's photos join the stops, and the trip shows on their profile", async ({
  page,
  newTraveller,
}) => {
  const ben = await newTraveller();
  await signUp(ben, BEN);
  const { tripId } = await anaBuildsTrip(page, 2);
  await bringBuddy(page, ben, 'ben');
  const bens = { name: 'ben', camera: 'Roamer 2' };
  await addPhotos(ben, [
    ...(await inRome(2, bens)),
    ...(await inFlorence(1, { ...bens, name: 'ben-later' })),
  ]);

  async function expectAllPhotos(viewer) {
    const shown = (order) => viewer.getByTestId(`stop-${order}`).getByTestId('photo-picture');
    await expect(shown(0)).toHaveCount(4, { timeout: 60_000 });
    await expect(shown(1)).toHaveCount(3);
    await expect(viewer.getByTestId('figure-stops')).toContainText('2');
  }
  await page.goto(`/trips/${tripId}`);
  await expectAllPhotos(page);
  await shoot(page, 'trip-page-owner');

  await ben.goto('/profile');
  await ben.getByTestId('trip-tile').getByText('Rome and Florence').click();
  await expectAllPhotos(ben);

  await button(ben, 'Edit').click();
  await openSharing(ben);
  await expect(ben.getByTestId('person-ana')).toContainText('Owner');
  await expect(ben.getByTestId('publish')).toBeHidden();
  await shoot(ben, 'share-sheet-buddy');
  await button(ben, 'Leave trip').click();
  await button(ben, 'Leave').click();
  await expect(ben.getByTestId('profile-counts')).toContainText('0 trips');
  await expect(ben.getByTestId('left-trips')).toContainText('@ana · 3 photos');
  await shoot(ben, 'left-trips');

  await button(page, 'Edit').click();
  await bringBuddy(page, ben, 'ben');
  await expectAllPhotos(ben);
});

test('a Live Trip grows by the day for followers, and is published when finished', async ({
  page,
  newTraveller,
}) => {
  const ben = await newTraveller();
  await signUp(ben, BEN);
  await signUp(page, ANA);
  await button(page, 'Start Live Trip').click();
  await expect(page.getByTestId('trip-editor')).toBeVisible();
  const link = `/trips/${tripIdOf(page)}`;
  await chooseVisibility(page, 'followers');
  await shoot(page, 'share-sheet-live');
  await button(page, 'Close').click();
  await addPhotos(page, await inRome(2));

  async function expectBenToSee(words) {
    await expect(async () => {
      await ben.goto(link);
      await expect(ben.getByText(words).first()).toBeVisible({ timeout: 5000 });
    }).toPass();
  }
  await expectBenToSee('Not available');
  await ben.goto('/people/ana');
  await button(ben, 'Follow').click();
  await expect(ben.getByTestId('trip-tile')).toContainText('Live');
  await expectBenToSee('Since 1 May 2026');

  await page.goto('/');
  await button(page, 'Open Live Trip').click();
  await addPhotos(page, await inFlorence(2));
  // Ben's page has stayed open.
  await expect(ben.getByTestId('page-title')).toHaveText('Rome and Florence', { timeout: 60_000 });
  await expect(ben.getByTestId('stop-1').getByTestId('photo-picture')).toHaveCount(2);

  await shoot(page, 'editor-live');
  await button(page, 'Finish trip').dblclick();
  await button(page, 'Finish').dblclick();
  await expect(page.getByTestId('finished-sheet')).toContainText(
    'followers see it again only once',
  );
  await shoot(page, 'finished');
  await expect(ben.getByTestId('not-available')).toBeVisible();
  await page.getByTestId('publish').click();
  await expect(ben.getByText('1 – 2 May 2026')).toBeVisible();
});
