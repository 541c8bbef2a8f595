import {
  expect,
  makePhoto,
  makePhotos,
  shoot,
  signIn,
  signUp,
  test,
} from '../test-support/flows/index.js';
import {
  actOnStop,
  addPhotos,
  buildTrip,
  button,
  FLORENCE,
  itineraryRow,
  openFromMenu,
  openPhoto,
  renameStop,
  ROME,
  saveName,
  setMode,
  twoCities,
} from '../test-support/flows/trips.js';

const VATICAN_WALLS = { lat: 41.9105, lon: 12.4445 };
const APPIAN_WAY = { lat: 41.8586, lon: 12.5108 };

/** A day at three stops in Rome and one in Florence, with a second camera six hours behind. */
async function romanHoliday() {
  const sets = await Promise.all([
    makePhotos(3, { name: 'centre', localTime: '2026-05-01T09:00:00', ...ROME }),
    makePhotos(1, { name: 'west', localTime: '2026-05-01T12:00:00', ...VATICAN_WALLS }),
    makePhotos(1, { name: 'south', localTime: '2026-05-01T15:00:00', ...APPIAN_WAY }),
    makePhotos(3, { name: 'florence', localTime: '2026-05-02T10:00:00', ...FLORENCE }),
    makePhotos(2, { name: 'leica', localTime: '2026-05-02T04:00:00', camera: 'Leica Q' }),
    Promise.all(['a', 'b', 'c'].map((name) => makePhoto({ name: `scan-${name}.jpg` }))),
  ]);
  return sets.flat();
}

async function dragBy(page, handle, down) {
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 30 + down, { steps: 8 });
  await page.mouse.up();
}

test('every edit works offline, outlasts new photos and reaches a second device', async ({
  page,
  context,
  newTraveller,
}) => {
  const account = await signUp(page);
  await buildTrip(page, await romanHoliday());
  const stops = page.getByTestId('figure-stops');
  const tray = page.getByTestId('tray');
  const close = () => button(page, 'Close').click();
  await expect(stops).toHaveText('4stops');
  await context.setOffline(true);

  await test.step('the title, with a cause for one that is refused', async () => {
    await page.getByTestId('trip-title').click();
    await saveName(page, '   ');
    await expect(page.getByText('Enter a title.')).toBeVisible();
    await shoot(page, 'rename');
    await saveName(page, 'Città <b>& co</b>');
    await expect(page.getByTestId('trip-title')).toHaveText('Città <b>& co</b>');
  });

  await test.step("merge a city's stops, undo it, and merge two and two", async () => {
    await button(page, 'Show more itinerary').click();
    await expect(page.getByTestId('city-row')).toContainText('Rome · 3 stops');
    await shoot(page, 'itinerary');
    await button(page, 'Merge all 3 stops in Rome').click();
    await expect(stops).toHaveText('2stops');
    await button(page, 'Undo').click();
    await expect(stops).toHaveText('4stops');
    await actOnStop(page, 1, 'Merge');
    await shoot(page, 'merge');
    await page.getByTestId('merge-next').click();
    await actOnStop(page, 0, 'Merge');
    await page.getByTestId('merge-city').click();
    await expect(page.getByTestId('stop-0')).toContainText('09:00 – 15:00 · 5 photos');
  });

  await test.step('split, rename and set a mode', async () => {
    await actOnStop(page, 0, 'Split');
    await page.getByTestId('photo-row').filter({ hasText: '15:00' }).click();
    await expect(stops).toHaveText('3stops');
    await renameStop(page, 0, 'Our morning');
    await (await itineraryRow(page, 'leg-1')).click();
    await expect(page.getByTestId('mode-sheet').getByRole('radio')).toHaveCount(7);
    await shoot(page, 'modes');
    await close();
    await setMode(page, 1, 'train');
    await expect(page.getByTestId('leg-1').getByTestId('leg-icon-train')).toBeVisible();
  });

  await test.step('drag a photo into another place', async () => {
    await actOnStop(page, 0, 'Photos');
    await dragBy(page, page.getByTestId('drag-0'), 140);
    await expect(page.getByTestId('photo-row')).toHaveText([/09:05/, /09:10/, /09:00/, /12:00/]);
    await close();
  });

  await test.step('favorite, cover, move, remove and undo in the viewer', async () => {
    await openPhoto(page, 0, 1);
    const viewer = page.getByTestId('photo-viewer');
    await expect(viewer).toContainText('Placed by its GPS position');
    await button(page, 'Set cover').click();
    await button(page, 'Favorite').click();
    await expect(button(page, 'Unfavorite')).toBeVisible();
    await expect(button(page, 'Cover')).toBeVisible();
    await shoot(page, 'photo');
    await button(page, 'Next photo').click();
    await button(page, 'Move').click();
    await page.getByTestId('stop-choice').filter({ hasText: 'Florence' }).click();
    await expect(viewer).toContainText(/Florence.*Placed by hand/s);
    await button(page, 'Remove').click();
    await close();
    await close();
    await expect(page.getByTestId('stop-2')).toContainText('3 photos');
    await button(page, 'Undo').click();
    await expect(page.getByTestId('stop-2')).toContainText('4 photos');
  });

  await test.step("shift the second camera's clock", async () => {
    await expect(tray).toContainText('5 photos');
    await tray.click();
    await page.getByText("Shift a camera's clock").click();
    for (let hour = 0; hour < 6; hour += 1) await button(page, 'Leica Q: 1 h later').click();
    await expect(page.getByTestId('clock-Leica Q')).toContainText(
      /6 h later.*2 of 2 photos placed/,
    );
    await shoot(page, 'clock');
    await close();
  });

  await test.step('from the tray, choose a stop for two and search a place for the last', async () => {
    await page.getByTestId('tray-photo').nth(0).click();
    await page.getByTestId('tray-photo').nth(1).click();
    await button(page, 'Choose stop').click();
    await page.getByTestId('stop-choice').filter({ hasText: 'Our morning' }).click();
    await page.getByTestId('tray-photo').click();
    await button(page, 'Search').click();
    await page.getByLabel('Place', { exact: true }).fill('VENEZIA');
    await expect(page.getByTestId('place-result').first()).toContainText('Venice');
    await shoot(page, 'place-search');
    await page.getByTestId('place-result').first().click();
    await page.getByText('After Florence').click();
    await expect(tray).toBeHidden();
  });

  await context.setOffline(false);
  await addPhotos(
    page,
    await makePhotos(1, { name: 'dawn', localTime: '2026-05-01T07:00:00', ...ROME }),
  );

  const laptop = await newTraveller();
  await signIn(laptop, account);
  await laptop.getByTestId('trip-card').click();
  for (const each of [page, laptop]) {
    await button(each, 'Show more itinerary').click();
    await expect(each.getByTestId('trip-title')).toHaveText('Città <b>& co</b>', {
      timeout: 60_000,
    });
    await expect(each.getByTestId('stop-name')).toHaveText([
      'Our morning',
      /./,
      'Florence',
      'Venice',
    ]);
    await expect(each.getByTestId('stop-0')).toContainText('6 photos', { timeout: 60_000 });
    await expect(each.getByTestId('stop-2')).toContainText('6 photos');
    await expect(each.getByTestId('leg-1')).toContainText('Train');
  }

  await openFromMenu(page, 'Delete trip');
  await button(page, 'Delete trip').click();
  await expect(page.getByTestId('no-trips')).toBeVisible();
  await expect(laptop.getByText(/not available/i).first()).toBeVisible({ timeout: 60_000 });
});

test('a selected stop stays in sight, a double tap chooses nothing, and Escape closes', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signUp(page);
  await buildTrip(page, await twoCities());
  await button(page, 'Show more itinerary').click();
  await page.getByTestId('stop-head-0').click();
  await expect(page.getByTestId('stop-0')).toBeInViewport({ ratio: 0.95 });

  await button(page, 'Split').dblclick();
  await expect(page.getByTestId('split-sheet')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('split-sheet')).toBeHidden();
  await expect(page.getByTestId('figure-stops')).toHaveText('2stops');
});

/** Playwright's own `goBack` waits for a navigation, which a sheet prevents. */
async function pressBrowserBack(page) {
  const devtools = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await devtools.send('Page.getNavigationHistory');
  await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test("the browser's Back closes a sheet, and after added photos leads to the trips", async ({
  page,
}) => {
  const photos = await twoCities();
  await signUp(page);
  await buildTrip(page, photos.slice(0, 1));
  await addPhotos(page, photos.slice(-1));
  await expect(page).toHaveURL(/\/edit$/);
  await button(page, 'More').click();
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/\/edit$/);
  await page.goBack();
  await expect(page.getByTestId('trip-card')).toBeVisible();
});
