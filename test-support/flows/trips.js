import { expect } from '@playwright/test';
import { makePhotos } from './photos.js';
import { confirmPick, pickPhotos } from './picking.js';

export const ROME = { lat: 41.9022, lon: 12.4765 };
export const FLORENCE = { lat: 43.7739, lon: 11.2608 };

/** Twelve photos: six in Rome on 1 May 2026 from 10:00, and six in Florence the day after. */
export async function twoCities() {
  return [
    ...(await makePhotos(6, { name: 'rome', localTime: '2026-05-01T10:00:00', ...ROME })),
    ...(await makePhotos(6, { name: 'florence', localTime: '2026-05-02T10:00:00', ...FLORENCE })),
  ];
}

/** The button of that name which is on top, for a sheet can lie over another. */
export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function confirmAndBuild(page, photos) {
  await pickPhotos(page, photos);
  await confirmPick(page);
  await expect(page.getByTestId('trip-editor')).toBeVisible({ timeout: 120_000 });
}

/** From the Trips tab to the editor. */
export async function buildTrip(page, photos) {
  await button(page, 'Pick photos').click();
  await confirmAndBuild(page, photos);
}

export async function addPhotos(page, photos) {
  await button(page, 'Add photos').click();
  await confirmAndBuild(page, photos);
}

/** A row of the editor's itinerary, once that has caught up with the last edit. */
export async function itineraryRow(page, testID) {
  const itinerary = page.getByTestId('trip-editor').getByTestId('itinerary');
  await expect(itinerary).toHaveAttribute('aria-busy', 'false');
  return itinerary.getByTestId(testID);
}

/** Selects a stop in the itinerary, and presses one of its actions. */
export async function actOnStop(page, order, action) {
  const head = await itineraryRow(page, `stop-head-${order}`);
  if ((await head.getAttribute('aria-expanded')) !== 'true') await head.click();
  await page.getByTestId('stop-actions').getByLabel(action).click();
}

export async function saveName(page, name) {
  await page.getByTestId('name-field').fill(name);
  await button(page, 'Save').click();
}

export async function renameStop(page, order, name) {
  await actOnStop(page, order, 'Rename');
  await saveName(page, name);
}

export async function setMode(page, order, mode) {
  await (await itineraryRow(page, `leg-${order}`)).click();
  await page.getByTestId(`mode-${mode}`).click();
}

/** Opens the viewer on a stop's photo. Closing it leads to the stop's list of photos. */
export async function openPhoto(page, order, at) {
  await actOnStop(page, order, 'Photos');
  await page.getByTestId('photo-row').nth(at).click();
}

export async function openFromMenu(page, choice) {
  await button(page, 'More').click();
  await page.getByTestId('trip-menu').getByText(choice, { exact: true }).click();
}
