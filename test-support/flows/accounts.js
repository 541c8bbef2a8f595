import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export async function sendCredentials(page, { email, password }) {
  const form = page.getByTestId('sign-in').filter({ visible: true });
  await form.getByLabel('Email', { exact: true }).fill(email);
  await form.getByLabel('Password', { exact: true }).fill(password);
  await form.getByTestId('submit-credentials').click();
}

export async function setUpProfile(page, { handle, displayName }) {
  await page.getByLabel('Handle', { exact: true }).fill(handle);
  await page.getByLabel('Name', { exact: true }).fill(displayName);
  await page.getByTestId('save-profile').click();
  await expect(page.getByTestId('profile-setup')).toHaveCount(0);
}

/** Makes an account through the screens, ends on Trips, and returns what signs in to it. */
export async function signUp(page, { handle = `t_${randomUUID().slice(0, 8)}`, displayName } = {}) {
  const account = {
    handle,
    displayName: displayName ?? 'Ana Traveller',
    email: `${handle}@example.com`,
    password: 'a long way round',
  };
  await page.goto('/');
  await page.getByTestId('switch-mode').click();
  await sendCredentials(page, account);
  await setUpProfile(page, account);
  await expect(page.getByTestId('tab-trips')).toBeVisible();
  return account;
}

export async function signIn(page, account) {
  if (page.url() === 'about:blank') await page.goto('/');
  await sendCredentials(page, account);
  await expect(page.getByTestId('sign-in')).toHaveCount(0);
}

/** The bearer token of whoever is signed in on a page. */
export const readToken = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('session')).token);
