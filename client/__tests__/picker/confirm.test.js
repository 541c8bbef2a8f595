import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { library } from '../../__mocks__/expo-media-library/library';
import { PhotoPickerScreen } from '../../src/screens/PhotoPickerScreen';
import { loadDeviceId } from '../../src/services/device/deviceId';
import { useNetwork } from '../../src/stores/network';
import { takeConfirmedPicks } from '../../src/stores/picks';
import { editTrip } from '../../src/stores/trips';
import { MUNICH, PARIS, ROME, takePhoto, takePhotos } from '../finder/camera';
import { renderScreen } from '../support/render';
import { actAsNewUser, itemOf, tripWith } from '../support/trips';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));
jest.useFakeTimers();

const find = (words) => screen.findByText(words, {}, { timeout: 30_000 });
async function press(words) {
  const element = await find(words);
  await waitFor(() => expect(element).toBeEnabled());
  await act(async () => fireEvent.press(element));
}

beforeEach(() => {
  library.reset();
  useNetwork.setState({ isOnline: false });
  actAsNewUser();
});

async function pickAll(params) {
  renderScreen(PhotoPickerScreen, { params, leadsTo: ['Building'] });
  await press('Select all');
}

describe('a pick of several trips', () => {
  beforeEach(async () => {
    takePhotos('2025-01-01', MUNICH, { days: 240, everyDays: 30, perDay: 1 });
    takePhotos('2025-05-03', ROME, { days: 2 });
    takePhotos('2025-07-05', PARIS);
    await pickAll();
    await press('Use 14 photos');
    await find('These photos hold 2 trips, and days at home.');
  });

  test.each([
    ['Each as its own trip', [4, 2, 8], '14 photos'],
    ['Keep the other 8 photos', [4, 2], '6 photos'],
    ['All as one trip', [14], '14 photos'],
    ['Only Paris', [2], '2 photos'],
  ])('after a tap on "%s" builds %j', async (choice, sizes, uploaded) => {
    await press(choice);
    await find(`${uploaded} will be uploaded`);
    await press('Confirm');
    expect(takeConfirmedPicks().map(({ assets }) => assets.length)).toEqual(sizes);
  });
});

test('Confirm says what the route will be, and how many photos will wait', async () => {
  takePhotos('2025-05-03', ROME, { days: 2 });
  takePhoto('2025-05-03T11:00:00');
  takePhoto('2025-05-03T20:00:00');
  library.add();
  await pickAll();
  await press('Use 7 photos');
  await find('2 stops · 3 – 4 May 2025');
  await find('2 lack a place or a time, and will wait for you to place them.');
  expect(screen.queryByTestId('trip-choice')).toBeNull();
});

test('what a trip has is marked and not counted, and what it had starts unticked', async () => {
  const deviceId = await loadDeviceId();
  const items = ['10', '11'].map((hour) => {
    const localTime = `2025-05-03T${hour}:00:00`;
    return itemOf({ localAssetId: takePhoto(localTime, ROME), localTime }, deviceId);
  });
  takePhoto('2025-05-03T12:00:00', ROME);
  const tripId = await tripWith(items);
  await editTrip(tripId, { type: 'removeItems', itemIds: [items[1].id] });

  await pickAll({ tripId });
  await find('1 already in this trip. 1 removed from it earlier.');
  await find('Use 1 photo');
  expect(screen.getByLabelText(/Removed$/)).not.toBeChecked();
  await press('Tick removed');
  await press('In the trip');
  await press('Use 3 photos');
  await find(/1 is in the trip already/);
  await find('2 photos will be uploaded');
});
