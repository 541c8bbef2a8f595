import { expect } from '@playwright/test';
import { button } from './trips.js';

export const tripIdOf = (page) => page.url().match(/trips\/([\w-]+)/)[1];

/** Opens the editor's Share sheet, unless it is open. */
export async function openSharing(page) {
  if (!(await page.getByTestId('share-sheet').isVisible())) await button(page, 'Share').click();
}

export async function chooseVisibility(page, visibility) {
  await openSharing(page);
  await page.getByTestId(`visibility-${visibility}`).click();
  await expect(page.getByTestId(`visibility-${visibility}`)).toBeChecked();
}

/** Publishes once the uploads are done, and returns the note that says what it earned. */
export async function publish(page) {
  await openSharing(page);
  await expect(page.getByTestId('publish')).toBeEnabled({ timeout: 90_000 });
  const answered = page.waitForResponse(/\/publish$/);
  await page.getByTestId('publish').click();
  await answered;
  await expect(page.getByTestId('publish')).toBeEnabled();
  await expect(page.getByTestId('publish-note')).toContainText('Published.');
  return page.getByTestId('publish-note');
}

/** From the editor of one page to the editor of another, through an invite that is accepted. */
export async function bringBuddy(page, buddyPage, handle) {
  await openSharing(page);
  await page.getByLabel('Invite by handle').fill(handle);
  await button(page, 'Invite').click();
  await expect(page.getByTestId(`person-${handle}`)).toContainText('Invited');
  await buddyPage.goto('/');
  await button(buddyPage, 'Accept').click();
  await expect(buddyPage.getByTestId('trip-editor')).toBeVisible();
}
