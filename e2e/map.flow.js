import { expect, makePhoto, shoot, signUp, test } from '../test-support/flows/index.js';
import { dragMap } from '../test-support/flows/map.js';
import { buildTrip, button, FLORENCE, ROME } from '../test-support/flows/trips.js';

const VATICAN = { lat: 41.9022, lon: 12.4439 };

test.beforeEach(async ({ page }) => {
  // A path that arrived in the middle of a gesture would refit the map.
  await page.route('**/paths', (route) => route.fulfill({ json: { missing: 0 } }));
  await signUp(page);
  const photos = [ROME, VATICAN, FLORENCE].map((place, at) =>
    makePhoto({ name: `${at}.jpg`, localTime: `2026-05-01T1${at * 3}:00:00`, ...place }),
  );
  await buildTrip(page, await Promise.all(photos));
});

const names = (page) => page.getByTestId('map-drawing');

async function placeOf(page, testID) {
  const { x, y, width, height } = await page.getByTestId(testID).boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

/** Waits until the two pins are `factor` times as far apart as they were before `action`. */
async function expectZoom(page, factor, action) {
  async function gap() {
    const [a, b] = [await placeOf(page, 'pin-0'), await placeOf(page, 'pin-2')];
    return Math.hypot(a.x - b.x, a.y - b.y);
  }
  await expectAtRest(page);
  const before = await gap();
  await action();
  await expect.poll(async () => (await gap()) / before).toBeCloseTo(factor, 1);
}

// Playwright hovers over an element only once it has stopped moving.
const expectAtRest = (page) => page.getByTestId('pin-0').hover({ trial: true });

async function pinch(page, { x, y }, fromPx, toPx) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, apart) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [-1, 1].map((side) => ({ x: x + (side * apart) / 2, y })) : [],
    });
  await touch('touchStart', fromPx);
  for (let apart = fromPx; apart <= toPx; apart += 10) await touch('touchMove', apart);
  await touch('touchEnd');
}

test('the map pans, zooms and comes back to the route', async ({ page }) => {
  await expect(names(page)).toContainText('Florence');
  await expectAtRest(page);
  const start = await placeOf(page, 'pin-2');
  await shoot(page, 'map-route');

  await dragMap(page, start, { x: 60, y: 40 });
  await expect.poll(async () => (await placeOf(page, 'pin-2')).x).toBeGreaterThan(start.x + 45);
  await expect(page.getByTestId('pin-2')).toHaveAttribute('aria-pressed', 'false');
  await button(page, 'Show the whole route').click();
  await expect.poll(() => placeOf(page, 'pin-2')).toEqual(start);

  await expectZoom(page, 0.5, () => button(page, 'Zoom out').click());
  await expectZoom(page, 2, () => page.mouse.dblclick(230, 220));
  await expectZoom(page, 0.5, async () => {
    await page.mouse.move(200, 250);
    await page.mouse.wheel(0, 240 * (await page.evaluate(() => devicePixelRatio)));
  });
  const scale = await page.getByTestId('map-scale').innerText();
  await pinch(page, { x: 195, y: 130 }, 40, 240);
  await expect(page.getByTestId('map-scale')).not.toHaveText(scale);
});

test('a cluster comes apart into a map of the city, also offline', async ({ page }) => {
  await expect(page.getByTestId('pin-0')).toHaveAccessibleName(/and 1 more stop/);
  // The pack that holds Rome from close by, which the editor fetches although it is out of view.
  await expect
    .poll(() =>
      page.evaluate(() =>
        performance
          .getEntriesByType('resource')
          .map(({ name }) => name)
          .join(),
      ),
    )
    .toContain('/8_8_5.');
  await page.context().setOffline(true);

  await page.getByTestId('pin-0').click();
  await expect(page.getByTestId('pin-1')).toBeVisible();
  await expect(names(page)).toContainText(/Piazza Navona|Castel Sant'Angelo/);
  await page.getByTestId('pin-1').click();
  await expect(page.getByTestId('stop-head-1')).toHaveAttribute('aria-expanded', 'true');
  await shoot(page, 'map-city');
});
