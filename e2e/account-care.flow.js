import { execFileSync } from 'node:child_process';
import path from 'node:path';
import sharp from 'sharp';
import { writeEveryFormat } from '../test-support/flows/formats.js';
import {
  expect,
  makePhotos,
  readToken,
  shoot,
  signIn,
  signUp,
  test,
} from '../test-support/flows/index.js';
import { expectAgreement, storedKeys } from '../test-support/flows/syncing.js';
import { buildTrip, button, ROME } from '../test-support/flows/trips.js';
import { ROOT } from '../test-support/paths.js';

async function openAccount(page) {
  await page.getByTestId('tab-profile').click();
  await button(page, 'Account').click();
}

const field = (page, label) => page.getByLabel(label, { exact: true });
const askMe = (backend, token) =>
  fetch(`${backend.url}/api/me`, { headers: { Authorization: `Bearer ${token}` } });
const readUser = async (page, backend) =>
  (await (await askMe(backend, await readToken(page))).json()).user;

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByTestId('account')).toHaveCount(0);
}

test('account: a second device follows a new name, and undoes none of it', async ({
  page,
  backend,
  newTraveller,
}) => {
  const tablet = await newTraveller();
  await signIn(tablet, await signUp(page));
  async function rename(handle, name) {
    await openAccount(page);
    await field(page, 'Handle').fill(handle);
    await field(page, 'Name').fill(name);
    await save(page);
  }

  await rename('ana_s', 'Ana Sousa');
  await tablet.getByTestId('tab-profile').click();
  await expect(tablet.getByTestId('profile')).toContainText('@ana_s');

  await button(tablet, 'Account').click();
  await field(tablet, 'Name').fill('Ana S.');
  await rename('ana_again', 'Ana Sousa');
  await save(tablet);
  expect(await readUser(page, backend)).toMatchObject({
    handle: 'ana_again',
    displayName: 'Ana S.',
  });
});

test('account: an avatar can be a HEIC or transparent, and can be removed', async ({
  page,
  backend,
}, { outputDir }) => {
  await writeEveryFormat(outputDir);
  const clear = { width: 40, height: 40, channels: 4, background: '#0000' };
  await sharp({ create: clear }).toFile(path.join(outputDir, 'clear.png'));
  async function saveAvatar(name) {
    await openAccount(page);
    const chooser = page.waitForEvent('filechooser');
    await page.getByTestId('choose-avatar').click();
    await (await chooser).setFiles(path.join(outputDir, name));
    await expect(page.getByTestId('account').locator('img[src^="data:"]')).toBeAttached();
    await save(page);
    const answer = await fetch(backend.url + (await readUser(page, backend)).avatarUrl);
    return sharp(await answer.arrayBuffer()).stats();
  }

  await signUp(page);
  expect((await saveAvatar('clear.png')).channels[0].min).toBe(255);
  expect((await saveAvatar('e.HEIC')).channels[0].stdev).toBeGreaterThan(50);
  await openAccount(page);
  await expect(page.getByText('0 MB of 50 GB used')).toBeVisible();
  await shoot(page, 'account-with-photo');
  await button(page, 'Remove photo').click();
  await save(page);
  expect((await readUser(page, backend)).avatarUrl).toBeNull();
});

test('account: a deletion whose answer is lost clears every device', async ({
  page,
  backend,
  newTraveller,
}) => {
  const account = await signUp(page);
  await buildTrip(
    page,
    await makePhotos(2, { ...ROME, name: 'rome', localTime: '2025-05-03T10:00:00' }),
  );
  await expectAgreement(page, backend, { stops: ['Rome'], photos: 2 });
  const { id } = await readUser(page, backend);
  const listRemains = async (device) =>
    (await storedKeys(device)).filter((key) => key.includes(id) || /,(full|original)$/.test(key));
  const tablet = await newTraveller();
  await signIn(tablet, account);
  await tablet.getByTestId('trip-card').click();
  await expect.poll(() => listRemains(tablet)).not.toEqual([]);

  await page.goto('/account');
  await page.route('**/api/me', async (route, request) => {
    if (request.method() !== 'DELETE') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await page.getByText('Delete my account').click();
  await button(page, 'Delete for good').click();
  await Promise.all(
    [page, tablet].map(async (device) => {
      await expect(device.getByTestId('notice')).toContainText('Your account was deleted');
      await expect.poll(() => listRemains(device)).toEqual([]);
    }),
  );
});

test('account: signing out offline ends the session once the connection is back', async ({
  page,
  backend,
}) => {
  await signUp(page);
  const token = await readToken(page);
  await openAccount(page);
  await page.context().setOffline(true);
  await page.getByText('Sign out', { exact: true }).click();
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await expect(page.getByText('Not now')).toHaveCount(0);
  expect((await askMe(backend, token)).status).toBe(200);

  await page.context().setOffline(false);
  await expect.poll(async () => (await askMe(backend, token)).status).toBe(401);

  await page.goto('/people/nobody');
  await button(page, 'Sign in').click();
  await button(page, 'Not now').click();
  await expect(page.getByTestId('not-available')).toBeVisible();
});

test('account: a password is changed, forgotten and reset', async ({
  page,
  backend,
  newTraveller,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const account = await signUp(page);
  await openAccount(page);
  await page.getByText('Change password').click();
  await field(page, 'Current password').fill('not this one');
  await field(page, 'New password').fill('over the hills');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('That is not your current password.');
  await shoot(page, 'change-password');
  await field(page, 'Current password').fill(account.password);
  await button(page, 'Save password').click();
  await expect(page.getByTestId('notice')).toContainText('Your password is changed');

  const laptop = await newTraveller();
  await laptop.goto('/');
  await button(laptop, 'Forgot your password?').click();
  await expect(laptop.getByRole('dialog')).toContainText('Ask whoever runs this server');
  await shoot(laptop, 'forgot-password');
  const env = { DATA_DIR: backend.dataDir, DATABASE_URL: '', API_URL: backend.url };
  const command = [path.join(ROOT, 'bin/trip-route.js'), 'reset-password', account.email];
  const link = String(execFileSync(process.execPath, command, { env, stdio: 'pipe' })).trim();
  async function follow() {
    await laptop.goto(link);
    await field(laptop, 'New password').fill('and far away');
    await button(laptop, 'Save password').click();
  }
  await follow();
  await expect(laptop.getByTestId('tab-trips')).toBeVisible();
  await follow();
  await expect(laptop.getByRole('alert')).toContainText('used already');
  await shoot(laptop, 'reset-password');

  await page.reload();
  await expect(page.getByTestId('notice')).toContainText('You were signed out');
});
