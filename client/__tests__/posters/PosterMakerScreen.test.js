import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, PixelRatio } from 'react-native';
import { Image } from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { library } from '../../__mocks__/expo-media-library/library';
import { Poster } from '../../src/drawing/posters/Poster';
import { PosterMakerScreen } from '../../src/screens/PosterMakerScreen';
import { loadDeviceId } from '../../src/services/device/deviceId';
import { atlas } from '../../src/services/mapPacks';
import * as tripPictures from '../../src/services/tripPictures';
import { useNetwork } from '../../src/stores/network';
import { useSession } from '../../src/stores/session';
import { renderScreen } from '../support/render';
import { actAsNewUser, itemOf, tripWith } from '../support/trips';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));
// Three designs keep the gallery quick to draw. The others have a test of their own.
jest.mock('../../src/drawing/posters/templates', () => ({
  DESIGNS: jest
    .requireActual('../../src/drawing/posters/templates')
    .DESIGNS.filter(({ id }) => ['template-1', 'bw-print', 'collage'].includes(id)),
}));

const PATIENT = { timeout: 30_000 };
const find = (testId) => screen.findByTestId(testId, { includeHiddenElements: true }, PATIENT);
const press = async (label) => fireEvent.press(await screen.findByText(label, {}, PATIENT));
const snapshots = () => [...disk.files.keys()].filter((name) => name.includes('snapshot'));

let tripId;

async function untilDrawn() {
  const layout = { width: 390, height: 440 };
  fireEvent(await find('poster-room'), 'layout', { nativeEvent: { layout } });
  await find('poster-preview');
  const gallery = within(screen.getByTestId('poster-gallery'));
  const cellCount = gallery.getAllByRole('radio').length;
  await waitFor(
    () => expect(gallery.UNSAFE_queryAllByType(Poster).length).toBe(cellCount),
    PATIENT,
  );
}

async function open() {
  const view = renderScreen(PosterMakerScreen, { params: { tripId } });
  await untilDrawn();
  return view;
}

async function choose(name) {
  fireEvent.press(screen.getByLabelText(name));
  await screen.findByLabelText(`${name} poster`, { exact: false }, PATIENT);
}

beforeEach(async () => {
  jest.clearAllMocks();
  disk.reset();
  library.reset();
  actAsNewUser();
  const deviceId = await loadDeviceId();
  const photo = (lat, lon, localTime) =>
    itemOf({ localAssetId: library.add({ width: 8, height: 6 }), lat, lon, localTime }, deviceId);
  tripId = await tripWith([
    photo(41.9022, 12.4765, '2026-05-01T10:00:00'),
    photo(43.7739, 11.2608, '2026-05-02T10:00:00'),
  ]);
});

afterEach(() => act(async () => useSession.setState({ user: null })));

test('captures at print size only once every photo is drawn, then shares the file', async () => {
  await open();
  await choose('Collage');
  fireEvent.changeText(screen.getByTestId('poster-title'), 'Our May');
  await press('Export');

  const sheet = await find('print-sheet');
  const { width, height } = sheet.props.style[1];
  expect(width * PixelRatio.get()).toBeGreaterThanOrEqual(2400);
  expect(height).toBe((width * 4) / 3);
  const [first, second] = within(sheet).UNSAFE_getAllByType(Image);
  await act(async () => {
    first.props.onLoad();
    for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
  });
  expect(captureRef).not.toHaveBeenCalled();
  act(() => second.props.onLoad());

  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(decodeURI(shareAsync.mock.calls[0][0])).toMatch(/^file:.*\/Our May\.png$/);

  expect(snapshots()).toHaveLength(1);
  fireEvent.press(screen.getByLabelText('Edit poster'));
  expect(snapshots()).toHaveLength(0);
  await untilDrawn();
});

test('keeps a failed export, its design and its title through a restart, and retries', async () => {
  captureRef.mockRejectedValueOnce(new Error('Out of memory.'));
  const view = await open();
  await choose('B/W print');
  fireEvent.changeText(screen.getByTestId('poster-title'), 'Our May');
  await press('Export');
  await find('export-failure');
  await untilDrawn();
  view.unmount();

  await open();
  expect(screen.getByText('The export failed. Out of memory.')).toBeVisible();
  expect(screen.getByLabelText('B/W print poster: Our May')).toBeVisible();
  await press('Retry');
  await find('finished-poster');
});

test('counts an export that was left as failed, and a cancelled one as none', async () => {
  const view = await open();
  fireEvent.press(screen.getByText('Export'));
  view.unmount();

  await open();
  expect(screen.getByText('The export was cut off.')).toBeVisible();
  fireEvent.press(screen.getByText('Retry'));
  fireEvent.press(screen.getByText('Cancel'));
  await untilDrawn();
  expect(screen.getByText('Export')).toBeVisible();
  expect(captureRef).not.toHaveBeenCalled();
});

test("an empty title falls back on the trip's, and the gallery makes way for the keyboard", async () => {
  await open();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  expect(screen.queryByTestId('poster-gallery')).toBeNull();
  fireEvent.changeText(screen.getByTestId('poster-title'), '  ');
  expect(screen.getByLabelText('Classic poster: Rome and Florence')).toBeVisible();
});

test('says when the map is missing, and draws it on the next try', async () => {
  await open();
  const tilesIn = jest.spyOn(atlas, 'tilesIn').mockReturnValue([]);
  fireEvent.press(screen.getByLabelText('B/W print'));
  await screen.findByText(/map is not on this device/, {}, PATIENT);
  tilesIn.mockRestore();
  await press('Try again');
  await untilDrawn();
});

test('says that a photo is left out offline, and brings it back with the connection', async () => {
  await open();
  const load = jest.spyOn(tripPictures, 'tripPictureJpeg').mockResolvedValueOnce(null);
  await choose('Collage');
  act(() => useNetwork.setState({ isOnline: false }));
  expect(screen.getByTestId('left-out')).toHaveTextContent(/^1 photo is left out.*Connect/);

  load.mockRestore();
  act(() => useNetwork.setState({ isOnline: true }));
  await waitFor(() => expect(screen.queryByTestId('left-out')).toBeNull(), PATIENT);
  expect(within(screen.getByTestId('poster-preview')).UNSAFE_getAllByType(Image)).toHaveLength(2);
  // The gallery is still drawing its designs again.
  screen.unmount();
});

test('swaps a photo of the collage, and keeps that through a restart', async () => {
  const listChoices = () => {
    fireEvent.press(screen.getByLabelText('Swap a photo'));
    return screen.getAllByTestId('swap-photo').map(({ props }) => props.accessibilityLabel);
  };
  const view = await open();
  expect(screen.queryByLabelText('Swap a photo')).toBeNull();
  await choose('Collage');
  const [first, second] = listChoices();
  fireEvent.press(screen.getByLabelText(first));
  await screen.findByText('Choose the new photo');
  fireEvent.press(screen.getByLabelText(second));
  await untilDrawn();
  view.unmount();

  await open();
  expect(listChoices()).toEqual([second, first]);
  fireEvent.press(screen.getByLabelText('Close'));
});
