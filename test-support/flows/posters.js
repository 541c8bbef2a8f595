import { expect } from '@playwright/test';
import { button } from './trips.js';

/** In the gallery's order, which is the order in which a flow can scroll to them. */
export const DESIGN_IDS = [
  ...['template-1', 'illustrated', 'bw-print', 'collage'],
  ...Array.from({ length: 23 }, (_, at) => `template-${at + 2}`),
];

export async function chooseDesign(page, id) {
  const cell = page.getByTestId(`design-${id}`);
  await cell.click();
  const name = await cell.getAttribute('aria-label');
  await expect(page.getByRole('img', { name: `${name} poster` })).toBeVisible();
}

/** Exports the chosen design, and resolves to its download. */
export async function exportPoster(page, label = 'Export') {
  await button(page, label).click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    page.getByTestId('save-file').click({ timeout: 90_000 }),
  ]);
  return download;
}
