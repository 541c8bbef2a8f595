// Uploads from the phone's own library to the real backend, as the app leaves the screen and returns.
import { heldTags } from '../../__mocks__/expo-keep-awake';
import { library as photos } from '../../__mocks__/expo-media-library/library';
import {
  launch,
  library,
  network,
  newAccount,
  onServer,
  ROME,
  unreachable,
  until,
  withBackend,
} from './harness';

withBackend();
let ana, app, tripId;

const untilStates = (...states) => until(() => expect(app.uploadStates(tripId)).toEqual(states));

function moveApp(state) {
  const { AppState } = require('react-native');
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

async function pick(...assets) {
  const ids = assets.map((fields) => photos.add({ width: 40, height: 30, ...fields }));
  tripId = await app.tripWith(ids.map((localAssetId) => app.itemOf({ ...ROME, localAssetId })));
  await app.syncTrip(tripId);
}

beforeEach(async () => {
  photos.reset();
  ana ??= await newAccount();
  app = await launch(ana);
  const { pictureJpeg } = jest.requireActual('../../src/services/device/pictures');
  library.pictureJpeg.mockImplementation(pictureJpeg);
});

test('uploads that the background cut off are finished on return, with the screen kept on', async () => {
  await pick({}, {}, {}, {});
  const cutOff = [];
  network.fault = (request) =>
    request.startsWith('PUT') ? new Promise((resolve) => cutOff.push(resolve)) : undefined;
  await app.startUploads(tripId);
  await until(() => expect(cutOff).toHaveLength(4));
  expect(heldTags.size).toBeGreaterThan(0);

  // A suspended app hears that its connections were closed only when it runs again.
  moveApp('background');
  network.fault = null;
  cutOff.forEach((resolve) => resolve(unreachable()));
  moveApp('active');

  await untilStates('uploaded', 'uploaded', 'uploaded', 'uploaded');
  expect((await onServer(ana, tripId)).uploadedCount).toBe(4);
  await until(() => expect(heldTags.size).toBe(0));
});

test('an original that is only in the cloud fails while out of reach, and Retry sends it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pick({ isInCloud: true }, {});
  photos.isOffline = true;
  await app.startUploads(tripId);
  await untilStates('failed', 'uploaded');

  photos.isOffline = false;
  app.retryUploads(tripId);
  await untilStates('uploaded', 'uploaded');
});

test('a photo taken out of limited access is not sent, until it is shared again', async () => {
  await pick({ isShared: false }, { isShared: true });
  photos.access = 'limited';
  await app.startUploads(tripId);
  await untilStates('failed', 'uploaded');

  photos.access = 'all';
  app.retryUploads(tripId);
  await untilStates('uploaded', 'uploaded');
});
