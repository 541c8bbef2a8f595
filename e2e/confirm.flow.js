import sharp from 'sharp';
import { expect, makePhotos, signUp, test } from '../test-support/flows/index.js';
import { confirmPick, pickPhotos } from '../test-support/flows/picking.js';
import {
  EDITS,
  expectAgreement,
  mediaFiles,
  queuedEdits,
  storedKeys,
  tripsOnServer,
} from '../test-support/flows/syncing.js';
import { button } from '../test-support/flows/trips.js';

const HOME = { lat: 41.903217, lon: 12.478654 };
const photosAtHome = () =>
  makePhotos(4, { name: 'kitchen', localTime: '2019-07-21T06:43:00', ...HOME });

// The file names, the position, and the time as text and in milliseconds.
const TELLTALES = /kitchen|41\.9|12\.4|2019.07.21|15636\d{8}/;
// A JPEG, a PNG or a WebP, as bytes or in base64.
const IMAGE = /\xff\xd8\xff|\x89PNG|WEBP|\/9j\/|iVBOR|UklGR/;
const EDITOR_MARK = 'the editor is on screen';

/** Every request of the browser session from now on, each with whether the editor had opened. */
async function recordRequests(page) {
  const requests = [];
  let isInEditor = false;
  await page.addInitScript((mark) => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid=trip-editor]')) return;
      console.log(mark);
      observer.disconnect();
    }).observe(document, { childList: true, subtree: true });
  }, EDITOR_MARK);
  page.on('console', (message) => (isInEditor ||= message.text() === EDITOR_MARK));
  page.on('websocket', (socket) => requests.push({ method: 'SOCKET', url: socket.url() }));
  // Routing, unlike listening, is given every body.
  await page.context().route(/^http/, (route, request) => {
    const { 'user-agent': _agent, ...headers } = request.headers();
    const body = request.postDataBuffer() ?? Buffer.alloc(0);
    const text = [request.url(), JSON.stringify(headers), body.toString('latin1')].join('\n');
    requests.push({ method: request.method(), url: request.url(), body, text, isInEditor });
    return route.continue();
  });
  return requests;
}

const addressesOf = (requests) => requests.map(({ method, url }) => `${method} ${url}`);
const matching = (requests, pattern) => addressesOf(requests.filter((r) => pattern.test(r.text)));

test('confirm before upload: no fact leaves before Confirm, and no picture during Building', async ({
  page,
  backend,
}) => {
  const requests = await recordRequests(page);
  await signUp(page);
  const afterSignUp = requests.length;
  await button(page, 'Pick photos').click();
  await pickPhotos(page, await photosAtHome());
  await page.getByTestId('use-picked').click();
  await expect(page.getByTestId('confirm-pick-sheet')).toContainText('will be uploaded');

  expect(matching(requests, TELLTALES)).toEqual([]);
  const isPlainRead = ({ method, url }) => method === 'GET' && !url.includes('?');
  expect(addressesOf(requests.slice(afterSignUp).filter((r) => !isPlainRead(r)))).toEqual([]);
  expect(await tripsOnServer(page, backend)).toEqual([]);

  // Building waits for the server here, until a restart ends it.
  await page.route(EDITS, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(EDITS), page.getByTestId('confirm-pick').click()]);
  await expect.poll(() => queuedEdits(page)).toHaveLength(2);
  const untilRestart = [...requests];
  expect([...matching(untilRestart, IMAGE), ...matching(untilRestart, /\/media\//)]).toEqual([]);
  expect(mediaFiles(backend)).toEqual([]);

  await page.goto('/');
  await page.getByTestId('trip-card').click();
  await expectAgreement(page, backend, { stops: ['Rome'], photos: 4 });
  expect(addressesOf(requests.filter(({ url }) => !url.startsWith(backend.url)))).toEqual([]);

  // The same patterns do find what is sent in its time, and the pictures go without metadata.
  expect(matching(requests, TELLTALES)).not.toEqual([]);
  const pictures = requests.filter(({ text }) => IMAGE.test(text));
  expect(pictures).toHaveLength(4);
  for (const { body } of pictures) expect((await sharp(body).metadata()).exif).toBeUndefined();
});

test('confirm before upload: Building makes no upload call on the way to the editor', async ({
  page,
  backend,
}) => {
  const requests = await recordRequests(page);
  await signUp(page);
  await button(page, 'Pick photos').click();
  await pickPhotos(page, await photosAtHome());
  await confirmPick(page);
  await expectAgreement(page, backend, { stops: ['Rome'], photos: 4 });
  const beforeEditor = requests.filter(({ isInEditor }) => !isInEditor);
  expect([...matching(beforeEditor, IMAGE), ...matching(beforeEditor, /\/media\//)]).toEqual([]);
});

test('confirm before upload: cancelling leaves no trace', async ({ page, backend }) => {
  await signUp(page);
  await button(page, 'Pick photos').click();
  const stored = await storedKeys(page);
  const requests = await recordRequests(page);

  await pickPhotos(page, await photosAtHome());
  await expect(page.getByTestId('photo-picture')).toHaveCount(4);
  await page.getByTestId('use-picked').click();
  await button(page, 'Not yet').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('no-trips')).toBeVisible();

  expect(await storedKeys(page)).toEqual(stored);
  expect(addressesOf(requests.filter(({ method }) => method !== 'GET'))).toEqual([]);
  expect([await tripsOnServer(page, backend), mediaFiles(backend)]).toEqual([[], []]);
});
