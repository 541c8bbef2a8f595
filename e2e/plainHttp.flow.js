import { browserOptions } from '../test-support/chromium.js';
import { expect, signUp, test } from '../test-support/flows/index.js';
import { publish } from '../test-support/flows/sharing.js';
import { buildTrip, twoCities } from '../test-support/flows/trips.js';

// Under any name but localhost, the browser treats the backend as another machine on the network.
const { args, ...options } = browserOptions();
const asHomeServer = ['--host-resolver-rules=MAP home.test 127.0.0.1', '--no-proxy-server'];
test.use({
  launchOptions: { ...options, args: [...args, ...asHomeServer] },
  baseURL: ({ backend }, use) => use(backend.url.replace('127.0.0.1', 'home.test')),
});

test('a trip is built and published over plain http on a home network', async ({ page }) => {
  await signUp(page);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await buildTrip(page, await twoCities());
  await expect(await publish(page)).toContainText('You earned 3 magnets');
});
