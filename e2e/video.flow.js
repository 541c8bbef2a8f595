import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import { expect, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import { beatFinder, cutsIn, probeStreams } from '../test-support/flows/mp4.js';
import {
  buildTrip,
  button,
  openFromMenu,
  openPhoto,
  ROME,
  setMode,
  twoCities,
} from '../test-support/flows/trips.js';
import {
  chooseOptions,
  downloadVideo,
  exportVideo,
  openVideoMaker,
  seekPreview,
} from '../test-support/flows/video.js';
import { ROOT } from '../test-support/paths.js';

const GLYPHS = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);
const VENICE = { lat: 45.4342, lon: 12.3388 };

test('check 5: a leg set to train shows the train icon on the trip page and in the preview', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    window.icons = [];
    CanvasRenderingContext2D.prototype.fillText = function record(text, ...rest) {
      if (this.font.includes('ionicons')) window.icons.push(text.codePointAt(0));
      fillText.call(this, text, ...rest);
    };
  });
  await signUp(page);
  await buildTrip(page, await twoCities());
  await setMode(page, 0, 'train');

  await openVideoMaker(page);
  await seekPreview(page, 0.1);
  await page.evaluate(() => (window.icons = []));
  await seekPreview(page, 0.5);
  expect(new Set(await page.evaluate(() => window.icons))).toEqual(new Set([GLYPHS.train]));
  await shoot(page, 'check-5-video');

  await button(page, 'Back').click();
  await openFromMenu(page, 'Trip page');
  const tripPage = page.getByTestId('trip-page');
  await expect(tripPage.getByTestId('map-leg-train')).toBeVisible();
  await expect(tripPage.getByTestId('leg-icon-train')).toBeVisible();
  await shoot(page, 'check-5-page');
});

test('check 6: the preview shows 5 of a stop’s 8 photos, favorites first', async ({ page }) => {
  // Photo n is one flat colour, whose red is 30 n and whose green no map has.
  const flat = async (photo, at) => ({
    ...photo,
    buffer: await sharp(photo.buffer)
      .linear([0, 0, 0], [30 * (at + 1), 0, 200])
      .keepExif()
      .toBuffer(),
  });
  const photos = await makePhotos(8, { name: 'rome', localTime: '2026-05-01T10:00:00', ...ROME });
  await signUp(page);
  await buildTrip(page, await Promise.all(photos.map(flat)));
  await openPhoto(page, 0, 5);
  await button(page, 'Favorite').click();
  await button(page, 'Next photo').click();
  await button(page, 'Next photo').click();
  await button(page, 'Favorite').click();
  await button(page, 'Close').click();
  await button(page, 'Close').click();

  await openVideoMaker(page);
  await chooseOptions(page, { photosPerStop: 5 });
  const seen = [];
  for (let share = 0.1; share < 0.95; share += 0.04) {
    await seekPreview(page, share);
    const [red, green] = await page
      .getByTestId('video-canvas')
      .evaluate((canvas) => [
        ...canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height * 0.45, 1, 1).data,
      ]);
    const number = Math.round(red / 30);
    if (green < 12 && number > 0 && number !== seen.at(-1)) seen.push(number);
  }
  expect(seen).toEqual([6, 8, 1, 2, 3]);
  await seekPreview(page, 0.7);
  await shoot(page, 'check-6');
});

test('check 7: a 4:5 export, made offline, has a 4:5 frame, cuts on the beat and is shared', async ({
  page,
  context,
}) => {
  test.setTimeout(600_000);
  // A desktop browser on Linux has no share sheet.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, type, size }] }) =>
      (window.shared = { name, type, size });
  });
  const venice = await makePhotos(2, {
    name: 'venice',
    localTime: '2026-05-03T10:00:00',
    ...VENICE,
  });
  await signUp(page);
  await buildTrip(page, [...(await twoCities()), ...venice]);
  await button(page, 'Back').click();
  await page.getByTestId('tab-studio').click();
  await shoot(page, 'studio');
  await page.getByTestId('studio-video').click();
  await page.getByTestId('trip-choice').click();
  // Long enough to outlast the track, which lasts 30.72 s.
  await chooseOptions(page, {
    aspect: '4:5',
    pace: 'relaxed',
    trackId: 'night-train',
    photosPerStop: 5,
  });
  await context.setOffline(true);
  await exportVideo(page);

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0.2);
  await shoot(page, 'check-7');
  const file = path.join(ROOT, 'e2e/output/check-7.mp4');
  await downloadVideo(page, file);
  const notice = await page.getByTestId('notice').boundingBox();
  const footer = await page.getByTestId('page-footer').boundingBox();
  expect(notice.y + notice.height).toBeLessThanOrEqual(footer.y);
  await page.getByTestId('share-file').click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual({
      name: 'Rome, Florence and Venice.mp4',
      type: 'video/mp4',
      size: fs.statSync(file).size,
    });

  const [video, audio] = probeStreams(file);
  expect(video).toMatchObject({ codec_name: 'h264', width: 1080, height: 1350 });
  expect(audio).toMatchObject({ codec_name: 'aac', channels: 2 });
  expect(Math.abs(video.duration - audio.duration)).toBeLessThan(0.1);
  const cuts = cutsIn(file);
  const beatNear = beatFinder(file);
  const worstMs = Math.max(...cuts.map((cut) => Math.abs(cut - beatNear(cut))));
  console.log(`check 7: ${cuts.length} cuts, at most ${worstMs.toFixed(0)} ms from a beat`);
  expect(cuts.length).toBeGreaterThanOrEqual(12);
  expect(cuts.at(-1)).toBeGreaterThan(30_720);
  expect(worstMs).toBeLessThan(25);
});

test('an export can be cancelled, and says so where it is cut off or has no encoder', async ({
  page,
}) => {
  await signUp(page);
  await buildTrip(page, await twoCities());
  await openVideoMaker(page);
  const isUnderWay = () =>
    expect(page.getByTestId('export-progress')).toHaveText(/ (?:[6-9]|\d\d)%/, { timeout: 60_000 });

  await button(page, 'Export').dblclick();
  await isUnderWay();
  await shoot(page, 'video-exporting');
  await button(page, 'Cancel').dblclick();
  await expect(page.getByTestId('video-preview')).toBeVisible();
  await button(page, 'Export').click();
  await isUnderWay();
  await page.reload();
  await expect(page.getByTestId('export-failure')).toContainText('cut off');

  await page.evaluate(() => delete window.VideoEncoder);
  await button(page, 'Retry').click();
  await expect(page.getByTestId('export-failure')).toContainText('no video encoder');
  await shoot(page, 'video-failed');
});

test('a small phone opens on the chosen map style, with its colours', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signUp(page);
  await buildTrip(page, await twoCities());
  await openVideoMaker(page);
  await chooseOptions(page, { mapStyle: 10 });
  await button(page, 'Back').click();
  await openVideoMaker(page);
  const chip = page.getByTestId('video-mapStyle-10');
  await expect(chip).toBeInViewport({ ratio: 0.95 });
  await expect(chip.getByTestId('map-swatch')).toBeVisible();
  await shoot(page, 'video-small');
});
