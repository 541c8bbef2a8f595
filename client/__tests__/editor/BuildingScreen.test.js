import { screen } from '@testing-library/react-native';
import { library } from '../../__mocks__/expo-media-library/library';
import { BuildingScreen } from '../../src/screens/BuildingScreen';
import { TripsScreen } from '../../src/screens/TripsScreen';
import { listAssets, readAssets } from '../../src/services/device/library';
import * as places from '../../src/services/places';
import { useNetwork } from '../../src/stores/network';
import { dismissNotice } from '../../src/stores/notices';
import { confirmPick } from '../../src/stores/picks';
import { renderScreen } from '../support/render';
import { actAsNewUser } from '../support/trips';
import { FLORENCE, PATIENTLY, pressText, ROME } from './support';

jest.mock('../../src/services/places', () => {
  const real = require('../support/devicePlaces');
  return { ...real, loadDevicePlaces: jest.fn(real.loadDevicePlaces) };
});

jest.mock('../../src/services/device/library', () => {
  const actual = jest.requireActual('../../src/services/device/library');
  return { ...actual, readAssets: jest.fn(actual.readAssets) };
});

const shows = (words) => screen.findByText(words, {}, PATIENTLY);

function shoot({ lat, lon }, day, fields) {
  const tags = { DateTimeOriginal: `2026:05:0${day} 10:00:00` };
  const creationTime = Date.UTC(2026, 4, day, 8);
  return library.add({
    location: { latitude: lat, longitude: lon },
    tags,
    creationTime,
    ...fields,
  });
}

async function confirmAll(tripId) {
  confirmPick({ parts: [(await listAssets({ limit: 10 })).assets], tripId });
}

const build = () => renderScreen(BuildingScreen, { leadsTo: ['TripEditor', 'Tabs'] });

beforeEach(() => {
  library.reset();
  dismissNotice();
  useNetwork.setState({ isOnline: false });
  actAsNewUser();
  shoot(ROME, 1);
});

test("the phone's photos become a trip, which opens in the editor and is listed", async () => {
  shoot(FLORENCE, 2);
  await confirmAll();
  build();
  expect(screen.getByText('Building your route')).toBeOnTheScreen();
  await shows(/^\["TripEditor",\{"tripId"/);

  renderScreen(TripsScreen, { leadsTo: ['TripEditor'] });
  await shows('Rome and Florence');
  expect(screen.getByTestId('trip-card')).toHaveTextContent(
    /Draft.*1 – 2 May 2026 · 2 stops · 231 km/,
  );
});

test('a photo that is picked again is not added twice, and a notice says so', async () => {
  await confirmAll();
  build();
  const [, { tripId }] = JSON.parse((await shows(/TripEditor/)).props.children);
  expect(screen.queryByTestId('notice')).toBeNull();

  shoot(FLORENCE, 2);
  await confirmAll(tripId);
  build();
  await shows(/TripEditor/);
  expect(screen.getByText('Already in this trip: 1 photo.')).toBeOnTheScreen();
});

test('a photo deleted since it was picked is named, and the rest still build', async () => {
  const gone = shoot(FLORENCE, 2, { filename: 'IMG_GONE.JPG' });
  await confirmAll();
  library.remove(gone);
  build();
  await shows('IMG_GONE.JPG');
  await pressText('Open the route');
  expect(screen.getByTestId('destination')).toHaveTextContent(/TripEditor/);
});

test('a failure names its cause, and the pick can be tried again', async () => {
  await confirmAll();
  places.loadDevicePlaces.mockRejectedValueOnce(new Error('The disk is busy.'));
  build();
  await shows('The disk is busy.');
  await pressText('Try again');
  expect(await shows(/TripEditor/)).toBeOnTheScreen();
});

test('several trips are built in turn, and a failure repeats none of them', async () => {
  shoot(FLORENCE, 2);
  const { assets } = await listAssets();
  confirmPick({ parts: assets.map((asset) => [asset]) });
  readAssets
    .mockImplementationOnce(readAssets.getMockImplementation())
    .mockRejectedValueOnce(new Error('The disk is busy.'));
  build();
  await shows('Only 1 of 2 trips could be built');
  await pressText('Try again');
  await shows('["Tabs",{"screen":"Trips"}]');

  renderScreen(TripsScreen);
  await shows('Rome');
  expect(screen.getAllByTestId('trip-card')).toHaveLength(2);
});

test('without trips, the list offers both ways to start one', async () => {
  renderScreen(TripsScreen, { leadsTo: ['PhotoPicker', 'Finder'] });
  await shows('Find past trips');
  await pressText('Pick photos');
  expect(screen.getByTestId('destination')).toHaveTextContent(/PhotoPicker/);
});
