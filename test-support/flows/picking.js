import { expect } from '@playwright/test';

/**
 * Answers the browser's file dialog on the screen that is showing.
 * `files` are paths or `{ name, mimeType, buffer }`; a single path as text is a folder.
 */
export async function chooseFiles(page, files) {
  const button = typeof files === 'string' ? 'choose-folder' : 'choose-files';
  const [dialog] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId(button).filter({ visible: true }).click(),
  ]);
  await dialog.setFiles(files, { timeout: 0 });
}

/** Chooses files in the photo picker, which must be open. They start selected. */
export async function pickPhotos(page, files) {
  await chooseFiles(page, files);
  await expect(page.getByTestId('use-picked')).toBeEnabled({ timeout: 120_000 });
}

/** Takes the picker's selection through Confirm, which opens Building. */
export async function confirmPick(page) {
  await page.getByTestId('use-picked').click();
  await page.getByTestId('confirm-pick').click();
}
