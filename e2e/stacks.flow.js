import sharp from 'sharp';
import { expect, makePhoto, shoot, signUp, test } from '../test-support/flows/index.js';
import { buildTrip, button, openPhoto } from '../test-support/flows/trips.js';
import { dngBytes, takeoutJson } from '../test-support/mediaFiles.js';

// Where the DNG says that it was taken.
const ROME = { lat: 41.9, lon: 12.5 };

const toFile = (name, bytes) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytes),
});

test('the files of one shot are stacked, by their facts and then by their pixels, and can be separated', async ({
  page,
}) => {
  const original = await makePhoto({
    name: 'IMG_1.jpg',
    localTime: '2025-05-03T10:00:00',
    ...ROME,
  });
  const preview = await sharp(original.buffer).resize(600).toBuffer();
  const raw = dngBytes({ localTime: '2025:05:03 10:00:00', preview });
  await signUp(page);
  await buildTrip(page, [
    original,
    toFile('IMG_1.DNG', raw),
    toFile('IMG-20250503-WA0001.jpg', await sharp(original.buffer).resize(500).toBuffer()),
    await makePhoto({ name: 'IMG_2.jpg' }),
    toFile('IMG_2.jpg.supplemental-metadata.json', takeoutJson('2025-05-03T09:00:00Z', ROME)),
  ]);
  const editor = page.getByTestId('trip-editor');
  await expect(editor.getByTestId('stack-count')).toContainText('3', { timeout: 60_000 });
  await expect(editor.getByTestId('strip-photo')).toHaveCount(2);
  await expect(editor.getByTestId('tray')).toHaveCount(0);
  await shoot(page, 'stack-count');

  await openPhoto(page, 0, 0);
  await shoot(page, 'stack-viewer');
  await page.getByText('3 versions', { exact: true }).click();
  const sheet = page.getByTestId('stack-sheet');
  await expect(sheet.getByTestId('photo-row')).toContainText(['IMG_1.jpg', 'WA0001', 'IMG_1.DNG']);
  await expect(sheet.locator('canvas')).toHaveCount(3);
  await page.setViewportSize({ width: 320, height: 568 });
  await shoot(page, 'stack-sheet');

  await button(page, 'Show as separate photos').click();
  await button(page, 'Close').click();
  await expect(editor.getByTestId('stack-count')).toHaveCount(0);
  await expect(editor.getByTestId('tray')).toContainText('1 photo');
});
