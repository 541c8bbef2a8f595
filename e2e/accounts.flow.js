import { startProvider } from '../test-support/server/provider.js';
import {
  expect,
  makePhoto,
  setUpProfile,
  shoot,
  signIn,
  signUp,
  test,
} from '../test-support/flows/index.js';
import { button } from '../test-support/flows/trips.js';

test('check 1: a new account opens on an empty Trips list', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await shoot(page, 'sign-in');

  await page.getByTestId('switch-mode').click();
  await page.getByLabel('Email').fill(' Ana@Example.com');
  await page.getByLabel('Password').fill('short');
  await page.getByTestId('submit-credentials').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await page.getByLabel('Password').fill('a long way round');
  await page.getByTestId('submit-credentials').click();

  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-avatar').click();
  await (await chooser).setFiles(await makePhoto({ name: 'me.jpg' }));
  await expect(page.getByText('Change photo')).toBeVisible();
  await shoot(page, 'profile-setup');
  await setUpProfile(page, { handle: '@Ana', displayName: 'Ana Sousa' });

  await page.reload();
  await expect(page.getByRole('button', { name: 'Pick photos' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find past trips' })).toBeVisible();
  await shoot(page, 'trips-empty');
});

test("social sign-in goes through the provider's own page", async ({ page, backend }) => {
  const provider = await startProvider([`${backend.url}/signed-in`]);
  await backend.stop();
  await backend.start(provider.env);
  await page.goto('/');

  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Example ID' }).click();
  const popup = await opening;
  await popup.getByLabel('Username').fill('ana');
  await popup.getByRole('button', { name: 'Log in' }).click();

  await expect(page.getByTestId('profile-setup')).toBeVisible();
  await setUpProfile(page, { handle: 'ana', displayName: 'Ana Sousa' });
  await provider.stop();
});

test('signing out, in again, and deleting the account', async ({ page }) => {
  const account = await signUp(page);
  async function chooseInAccount(choice) {
    await page.getByTestId('tab-profile').click();
    await button(page, 'Account').click();
    await expect(page.getByLabel('Handle')).toHaveValue(account.handle);
    await shoot(page, 'account');
    await page.getByText(choice, { exact: true }).click();
  }

  await chooseInAccount('Sign out');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  await page.reload();
  await signIn(page, account);
  await chooseInAccount('Delete my account');
  await button(page, 'Delete for good').click();

  await page.getByLabel('Email').fill(account.email);
  await page.getByLabel('Password').fill(account.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('address or the password is wrong');
});
