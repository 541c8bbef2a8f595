import {
  expect,
  makePhotos,
  shoot,
  signIn,
  signUp,
  test,
  readToken,
} from '../test-support/flows/index.js';
import {
  EDITS,
  expectAgreement,
  mediaFiles,
  PICTURES,
  queuedEdits,
  stopNamesOn,
  tripsOnServer,
} from '../test-support/flows/syncing.js';
import {
  actOnStop,
  addPhotos,
  buildTrip,
  button,
  renameStop,
  twoCities,
} from '../test-support/flows/trips.js';

const NAPLES = { name: 'naples', localTime: '2026-05-03T10:00:00', lat: 40.8478, lon: 14.2565 };
const BUILT = { stops: ['Rome', 'Florence'], photos: 12 };
const RENAMED = { stops: ['Pantheon', 'Florence'], photos: 12 };

let account;
test.beforeEach(async ({ page }) => {
  account = await signUp(page);
});

async function syncedTrip(page, backend) {
  await buildTrip(page, await twoCities());
  await expectAgreement(page, backend, BUILT);
}

test('fault: answers are lost after the server has committed', async ({ page, backend }) => {
  const answered = new Set();
  await page.route(/\/api\/trips\/.+\/(edits|media)/, async (route, request) => {
    const call = request.url() + request.postData();
    // Each upload loses the answer to its picture, and each batch of edits its first answer.
    if (answered.has(call) || request.url().match(/slots$|uploaded$/)) return route.continue();
    answered.add(call);
    await route.fetch();
    return route.abort();
  });
  await buildTrip(page, await makePhotos(3, NAPLES));
  await renameStop(page, 0, 'Spaccanapoli');
  await expectAgreement(page, backend, { stops: ['Spaccanapoli'], photos: 3 });
  const [{ trip }] = await tripsOnServer(page, backend);
  expect(trip.undoLog).toHaveLength(1);
  expect(answered.size).toBeGreaterThanOrEqual(5);
});

test('fault: the app is closed in mid-upload', async ({ page, context, backend }) => {
  let sent = 0;
  await page.route(PICTURES, (route) => (sent += 1) <= 5 && route.continue());
  await buildTrip(page, await twoCities());
  await expect(page.getByTestId('upload-status')).toContainText('5 of 12');
  await shoot(page, 'uploads-under-way');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect.poll(() => tripsOnServer(reopened, backend)).toMatchObject([{ uploadedCount: 12 }]);
  await reopened.getByTestId('trip-card').click();
  await expectAgreement(reopened, backend, BUILT);
});

test('fault: the server is killed in mid-write', async ({ page, backend }) => {
  const NODE_OPTIONS = `--import=${new URL('../test-support/flows/crash.js', import.meta.url)}`;
  async function crashAt(CRASH_AT, act) {
    await backend.stop();
    await backend.start({ NODE_OPTIONS, CRASH_AT });
    await act();
    const isDown = () =>
      fetch(`${backend.url}/health`).then(
        () => false,
        () => true,
      );
    await expect.poll(isDown).toBe(true);
    await backend.start();
  }

  await crashAt('picture', async () => buildTrip(page, await twoCities()));
  await expectAgreement(page, backend, BUILT);
  await crashAt('edit', () => renameStop(page, 0, 'Pantheon'));
  await expectAgreement(page, backend, RENAMED);
});

test('fault: two devices edit offline', async ({ page, backend, newTraveller }) => {
  await syncedTrip(page, backend);
  const tablet = await newTraveller();
  await signIn(tablet, account);
  await tablet.getByTestId('trip-card').click();
  await expect(stopNamesOn(tablet)).toHaveText(BUILT.stops);

  for (const device of [page, tablet]) await device.context().setOffline(true);
  await renameStop(page, 0, 'Pantheon');
  await addPhotos(page, await makePhotos(2, NAPLES));
  await expect(page.getByTestId('upload-status')).toContainText('when you are back online');
  await shoot(page, 'uploads-offline');
  await renameStop(tablet, 1, 'Duomo');
  for (const device of [page, tablet]) await device.context().setOffline(false);

  const merged = { stops: ['Pantheon', 'Duomo', 'Naples'], photos: 14 };
  for (const device of [page, tablet]) await expectAgreement(device, backend, merged);
});

test('fault: two tabs edit offline, and both are closed', async ({ page, context, backend }) => {
  await syncedTrip(page, backend);
  const tab = await context.newPage();
  await tab.goto(page.url());
  await context.route(EDITS, (route) => route.abort());
  await renameStop(page, 0, 'Pantheon');
  await renameStop(tab, 1, 'Duomo');
  await expect.poll(() => queuedEdits(tab)).toHaveLength(2);
  const address = page.url();
  await Promise.all([page.close(), tab.close()]);
  await context.unroute(EDITS);

  const reopened = await context.newPage();
  await reopened.goto(address);
  await expectAgreement(reopened, backend, { stops: ['Pantheon', 'Duomo'], photos: 12 });
});

test('fault: a 401 arrives with edits waiting', async ({ page, backend }) => {
  await syncedTrip(page, backend);
  await page.context().setOffline(true);
  await renameStop(page, 0, 'Pantheon');
  const headers = { Authorization: `Bearer ${await readToken(page)}` };
  await fetch(`${backend.url}/api/auth/sign-out`, { method: 'POST', headers });
  await page.context().setOffline(false);
  await expect(page.getByTestId('sign-in')).toBeVisible();

  await signUp(page);
  await expect(page.getByTestId('no-trips')).toBeVisible();
  expect(await queuedEdits(page)).toHaveLength(1);
  await page.getByTestId('tab-profile').click();
  await button(page, 'Account').click();
  await page.getByText('Sign out', { exact: true }).click();

  await signIn(page, account);
  await page.goto('/');
  await page.getByTestId('trip-card').click();
  await expectAgreement(page, backend, RENAMED);
});

test('fault: the device’s disk is full', async ({ page, backend }) => {
  await syncedTrip(page, backend);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await renameStop(page, 0, 'Pantheon');
  await expect(page.getByTestId('notice')).toContainText('no storage left');
  await shoot(page, 'disk-full');
  await expectAgreement(page, backend, RENAMED);
  await page.reload();
  await expectAgreement(page, backend, RENAMED);
});

test('fault: the server’s disk is full, and only a refused upload needs Retry or Remove', async ({
  page,
  backend,
}) => {
  const json = { error: { code: 'storage_full', message: 'The server has no storage left.' } };
  const status = page.getByTestId('upload-status');
  await page.route(PICTURES, (route) => route.fulfill({ status: 507, json }));
  await buildTrip(page, await makePhotos(2, NAPLES));
  await expect(status).toContainText(`${json.error.message} The app keeps trying.`);
  await shoot(page, 'uploads-delayed');

  const tooLarge = { error: { code: 'too_large', message: 'A picture can be up to 20 MB.' } };
  const refuse = (route) => route.fulfill({ status: 413, json: tooLarge });
  await page.route(PICTURES, refuse);
  await expect(status).toContainText('2 photos could not be uploaded', { timeout: 60_000 });
  await expect(status).toContainText(tooLarge.error.message);
  await shoot(page, 'uploads-failed');
  expect(mediaFiles(backend)).toEqual([]);

  await page.unroute(PICTURES);
  await page.route(PICTURES, refuse, { times: 1 });
  await button(page, 'Retry').click();
  await expect(status).toContainText('1 photo could not be uploaded');
  await actOnStop(page, 0, 'Photos');
  await expect(page.getByTestId('photo-row').getByText('Could not be uploaded')).toHaveCount(1);
  await button(page, 'Close').click();
  await button(status, 'Remove').click();
  await expect(page.getByRole('dialog').getByTestId('photo-row')).toHaveCount(1);
  await shoot(page, 'uploads-remove');
  await button(page, 'Remove from trip').click();
  await expectAgreement(page, backend, { stops: ['Naples'], photos: 1 });
});

test('fault: the backend is away at launch, and the trip opens all the same', async ({
  page,
  context,
  backend,
}) => {
  await syncedTrip(page, backend);
  await context.route(/\/(api\/|health)/, (route) => route.abort());
  await page.goto('/');
  await page.getByTestId('trip-card').click();
  await renameStop(page, 0, 'Pantheon');
  await expect.poll(() => queuedEdits(page)).toHaveLength(1);
  await page.reload();
  await expect(stopNamesOn(page)).toHaveText(RENAMED.stops);
  await context.unrouteAll();
  await expectAgreement(page, backend, RENAMED);
});
