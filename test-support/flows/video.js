import { expect } from '@playwright/test';
import { button, openFromMenu } from './trips.js';

/** From the editor to a preview that plays. */
export async function openVideoMaker(page) {
  await openFromMenu(page, 'Route video');
  await expect(page.getByTestId('video-canvas')).toHaveAttribute('data-frame', /\d/);
}

/** Picks options by the project's own names: `{ aspect: '4:5', photosPerStop: 5 }`. */
export async function chooseOptions(page, options) {
  for (const [key, value] of Object.entries(options)) {
    await page.getByTestId(`video-${key}-${value}`).click();
  }
}

/** Pauses the preview a share of the way in, and waits until that frame is drawn. */
export async function seekPreview(page, share) {
  const slider = page.getByTestId('video-position');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * share, y: height / 2 } });
  await expect(async () => {
    const frame = await page.getByTestId('video-canvas').getAttribute('data-frame');
    expect(frame).toBe(await slider.getAttribute('aria-valuenow'));
  }).toPass({ intervals: [20, 100], timeout: 30_000 });
}

export async function exportVideo(page) {
  await button(page, 'Export').click();
  // A locator looks only twice a second, which would count against the export in its benchmark.
  await page.waitForFunction(
    () => document.querySelector('[data-testid=finished-video], [data-testid=export-failure]'),
    null,
    { polling: 20, timeout: 480_000 },
  );
  expect(await page.getByTestId('export-failure').allTextContents()).toEqual([]);
}

export async function downloadVideo(page, file) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('save-file').click(),
  ]);
  await download.saveAs(file);
}
