import { expectAccessible } from '../test-support/flows/access.js';
import { expect, shoot, signUp, test } from '../test-support/flows/index.js';
import {
  buildTrip,
  button,
  openFromMenu,
  renameStop,
  saveName,
  twoCities,
} from '../test-support/flows/trips.js';

const WHOLLY = { ratio: 1 };
const LONGEST_TITLE =
  'Three weeks through the hills of Lazio and Tuscany with all of the family in tow';

test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

const isCut = (text) =>
  text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 1;

async function expectWhole(text, words) {
  await expect(text).toHaveText(words);
  expect(await text.evaluate(isCut), words).toBe(false);
}

const readTop = async (element) => (await element.boundingBox()).y;
const expectSideBySide = (left, right) =>
  expect.poll(async () => (await readTop(left)) - (await readTop(right))).toBe(0);

test('a small phone in dark mode shows long names whole, and every way on', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('switch-mode')).toBeInViewport(WHOLLY);
  await signUp(page);
  await buildTrip(page, await twoCities());

  const stopName = 'The botanical garden, with Aunt Philippa';
  await renameStop(page, 0, stopName);
  await expectWhole(page.getByTestId('stop-name').first(), stopName);
  for (const title of ['California, Utah and Arizona', LONGEST_TITLE]) {
    if (title === LONGEST_TITLE) await button(page, 'Show more itinerary').click();
    await openFromMenu(page, 'Rename trip');
    await saveName(page, title);
    await expectWhole(page.getByTestId('trip-title'), title);
  }
  await expectAccessible(page, 'editor');
  await shoot(page, 'small-editor');

  await button(page, 'Share').click();
  await expectSideBySide(
    page.getByTestId('visibility-private'),
    page.getByTestId('visibility-public'),
  );
  await button(page, 'Copy link').click();
  await expect(page.getByTestId('notice')).toHaveCSS('opacity', '1');
  await expectAccessible(page, 'notice');
  await button(page, 'Close').click();

  await openFromMenu(page, 'Poster');
  const fourthDesign = page.getByTestId('poster-gallery').getByRole('radio').nth(3);
  await expect(fourthDesign).toBeInViewport({ ratio: 0.3 });
  await button(page, 'Back').click();
  await openFromMenu(page, 'Trip page');
  expect((await page.getByTestId('page-title').boundingBox()).width).toBeGreaterThan(280);

  await page.goto('/');
  await expect(page.getByTestId('trip-card')).toBeInViewport(WHOLLY);
  await expectSideBySide(button(page, 'Find past trips'), button(page, 'Start Live Trip'));
});
