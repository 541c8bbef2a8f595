import { expect, makePhoto, makePhotos, shoot, signUp, test } from '../test-support/flows/index.js';
import {
  buildTrip,
  button,
  FLORENCE,
  openFromMenu,
  openPhoto,
  renameStop,
  ROME,
  twoCities,
} from '../test-support/flows/trips.js';

const SMALL_PHONE = { width: 320, height: 568 };
const NAPLES = { lat: 40.85, lon: 14.27 };
const LONG_NAME = 'The little trattoria behind the Pantheon where we had our first real carbonara';

const numbered = (from, count, fields) =>
  Promise.all(
    Array.from({ length: count }, (_, at) =>
      makePhoto({
        name: `DSC_0${from + at}.JPG`,
        camera: 'Nikon Z 6',
        width: 320,
        height: 240,
        ...fields,
      }),
    ),
  );

/** A button can be brought into sight, and shows all of its words. */
async function expectToFit(control) {
  await control.scrollIntoViewIfNeeded();
  await expect.soft(control).toBeInViewport({ ratio: 0.99 });
  const isCut = (node) =>
    [...node.querySelectorAll('*')].some((text) => text.scrollWidth > text.clientWidth + 1);
  expect.soft(await control.evaluate(isCut), await control.innerText()).toBe(false);
}

async function expectButtonsToFit(part) {
  await expect(part).toBeVisible();
  for (const control of await part.getByRole('button').all()) await expectToFit(control);
}

test('on a small phone a long name and all buttons fit, and a double tap removes one photo', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await signUp(page);
  await buildTrip(page, [...(await twoCities()), ...(await numbered(100, 1))]);
  await shoot(page, 'small-editor');
  await renameStop(page, 0, LONG_NAME);
  await shoot(page, 'small-stop');
  await expect(page.getByTestId('route-map').getByText(LONG_NAME)).toBeInViewport({ ratio: 1 });
  await expectButtonsToFit(page.getByTestId('stop-actions'));

  await openPhoto(page, 0, 0);
  await shoot(page, 'small-viewer');
  await expectButtonsToFit(page.getByTestId('photo-viewer'));
  await page.getByTestId('photo-viewer').getByLabel('Remove').dblclick();
  await expect(page.getByTestId('photo-viewer')).toContainText('1 of 5');
  await button(page, 'Close').click();
  await button(page, 'Close').click();

  await page.getByTestId('tray').click();
  await shoot(page, 'small-tray');
  await expectButtonsToFit(page.getByTestId('tray-sheet'));
  await button(page, 'Drop pin').click();
  await shoot(page, 'small-pin');
  await expectButtonsToFit(page.getByTestId('pin-prompt'));
  await button(page, 'Cancel').click();
  await button(page, 'Close').click();

  await openFromMenu(page, "Shift a camera's clock");
  await expectButtonsToFit(page.getByTestId('clock-sheet'));
  await button(page, 'Close').click();
  await button(page, 'Share').click();
  await shoot(page, 'small-share');
  await expectButtonsToFit(page.getByTestId('share-sheet'));
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await shoot(page, 'small-trips');
  for (const name of ['Find past trips', 'Start Live Trip']) await expectToFit(button(page, name));
});

test('the tray is placed run by run, and the trip is split and joined again', async ({ page }) => {
  await signUp(page);
  await buildTrip(page, [
    ...(await numbered(100, 1, { localTime: '2026-05-01T10:00:00', ...ROME })),
    ...(await numbered(300, 1, { localTime: '2026-05-02T10:00:00', ...FLORENCE })),
    ...(await makePhotos(2, { name: 'naples', localTime: '2026-05-09T10:00:00', ...NAPLES })),
    ...(await numbered(101, 8)),
    ...(await numbered(290, 8)),
  ]);
  const stopCount = page.getByTestId('figure-stops').last();

  await page.getByTestId('tray').click();
  for (const city of ['Rome', 'Florence']) {
    await page.getByTestId('tray-group').first().click();
    await shoot(page, `tray-${city}`);
    await button(page, 'Choose stop').click();
    await expect(page.getByTestId('large-photo').getByTestId('photo-picture')).toBeVisible();
    await shoot(page, 'choose-stop');
    await expect(page.getByTestId('stop-choice').first()).toContainText(city);
    await page.getByTestId('stop-choice').first().click();
  }
  await expect(page.getByTestId('tray')).toBeHidden();

  await openFromMenu(page, "Shift a camera's clock");
  await shoot(page, 'clocks');
  await button(page, 'Close').click();
  await openFromMenu(page, 'Change several stops');
  await page.getByTestId('stop-choice').first().click();
  await page.getByTestId('stop-choice').last().click();
  await shoot(page, 'range');
  await button(page, 'Transport').click();
  await page.getByTestId('mode-train').click();

  await openFromMenu(page, 'Split into two trips');
  await page.getByTestId('stop-choice').last().click();
  await shoot(page, 'split-trip');
  await button(page, 'Split trip').click();
  await expect(stopCount).toHaveText('2stops');

  await openFromMenu(page, 'Join with another trip');
  await page.getByTestId('trip-choice').click();
  await button(page, 'Join trips').click();
  await expect(stopCount).toHaveText('3stops');
  await expect(page.getByTestId('leg-0')).toContainText('Train');
  await button(page, 'Back').click();
  await expect(page.getByTestId('trip-card')).toHaveCount(1);
});
