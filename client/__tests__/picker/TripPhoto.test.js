import { act, screen } from '@testing-library/react-native';
import { decode } from 'jpeg-js';
import { library } from '../../__mocks__/expo-media-library/library';
import { TripPhoto } from '../../src/components/photos/TripPhoto';
import { apiBytes } from '../../src/services/api/request';
import { loadDeviceId } from '../../src/services/device/deviceId';
import { keepPicturesFor } from '../../src/services/remotePictures';
import { tripPictureJpeg } from '../../src/services/tripPictures';
import { useWorkspace } from '../../src/stores/workspace';
import { renderInApp } from '../support/render';

jest.mock('../../src/services/api/request', () => ({
  ...jest.requireActual('../../src/services/api/request'),
  apiBytes: jest.fn(),
}));

const UPLOADED = Uint8Array.of(1, 2, 3);
const shownUri = async () => (await screen.findByTestId('photo-picture')).props.source.uri;
let mine;

beforeEach(async () => {
  library.reset();
  keepPicturesFor(
    'ana',
    () => false,
    async () => true,
  );
  apiBytes.mockReset().mockResolvedValue(UPLOADED);
  mine = {
    id: 'item',
    addedBy: 'ana',
    deviceId: await loadDeviceId(),
    localAssetId: library.add(),
  };
});

test("the user's own photo comes from the library, without a request", async () => {
  renderInApp(<TripPhoto tripId="trip" item={mine} />);
  expect(await shownUri()).toContain(mine.localAssetId);
  screen.unmount();
  expect(decode(await tripPictureJpeg('trip', mine, 40)).width).toBe(40);
  expect(apiBytes).not.toHaveBeenCalled();
});

test.each([
  ['another device', { deviceId: 'other' }],
  ['a buddy who names this device', { addedBy: 'ben' }],
  ["a stranger's trip", { addedBy: undefined, deviceId: undefined }],
])('a photo of %s comes from its upload', async (_, fields) => {
  expect(await tripPictureJpeg('trip', { ...mine, ...fields }, 1080)).toEqual(UPLOADED);
  expect(apiBytes).toHaveBeenCalledWith('/trips/trip/media/item?size=full');
});

test('a deleted asset is left out, but one out of reach comes from its upload', async () => {
  library.access = 'none';
  expect(await tripPictureJpeg('trip', mine, 40)).toEqual(UPLOADED);
  library.access = 'all';
  library.remove(mine.localAssetId);
  expect(await tripPictureJpeg('trip', mine, 40)).toBeNull();
});

test('an own photo that the device let go of on leaving the trip comes from its upload', async () => {
  keepPicturesFor(
    'ana',
    () => false,
    async () => false,
  );
  library.remove(mine.localAssetId);
  expect(await tripPictureJpeg('trip', mine, 40)).toEqual(UPLOADED);
});

test('a placeholder gives way to the picture once it is uploaded', async () => {
  apiBytes.mockRejectedValueOnce({ status: 404 });
  renderInApp(<TripPhoto tripId="trip" item={{ id: 'item' }} />);
  await screen.findByTestId('photo-placeholder');
  expect(apiBytes).toHaveBeenCalledTimes(1);

  await act(async () => useWorkspace.setState({ trips: { trip: { uploadedCount: 1 } } }));
  expect(await shownUri()).toBe('data:image/jpeg;base64,AQID');
});

test('a cover that another device is still uploading appears by itself', async () => {
  jest.useFakeTimers();
  apiBytes.mockRejectedValueOnce({ status: 404 }).mockRejectedValueOnce({ status: 404 });
  renderInApp(<TripPhoto tripId="unopened" item={{ id: 'item' }} isAwaited />);
  await screen.findByTestId('photo-placeholder');
  for (let turn = 0; turn < 4; turn += 1) await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(await shownUri()).toBe('data:image/jpeg;base64,AQID');
  expect(apiBytes).toHaveBeenCalledTimes(3);
  jest.useRealTimers();
});
