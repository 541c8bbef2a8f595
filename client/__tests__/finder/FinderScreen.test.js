import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { library } from '../../__mocks__/expo-media-library/library';
import { FinderScreen } from '../../src/screens/FinderScreen';
import { loadDeviceId } from '../../src/services/device/deviceId';
import { listAssets } from '../../src/services/device/library';
import { useNetwork } from '../../src/stores/network';
import { takeConfirmedPicks } from '../../src/stores/picks';
import { renderScreen } from '../support/render';
import { actAsNewUser, itemOf, tripWith } from '../support/trips';
import { MUNICH, PARIS, ROME, takePhoto, takePhotos } from './camera';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));
jest.mock('../../src/services/device/library', () => {
  const actual = jest.requireActual('../../src/services/device/library');
  return { ...actual, listAssets: jest.fn(actual.listAssets) };
});

const PATIENT = { timeout: 20_000 };
const find = (text) => screen.findByText(text, {}, PATIENT);
const press = async (text) => {
  const element = await find(text);
  await act(async () => fireEvent.press(element));
};
const pressLabel = (label) => fireEvent.press(screen.getByLabelText(label));

beforeEach(() => {
  library.reset();
  disk.reset();
  global.fetch = jest.fn();
});

async function openFinder() {
  renderScreen(FinderScreen, { leadsTo: ['Building'] });
  await waitFor(() => expect(screen.getByTestId('find-trips')).toBeEnabled(), PATIENT);
}

async function chooseDaysOfMay(...days) {
  fireEvent.press(screen.getByTestId('finder-dates'));
  await press('2025');
  const turn = new Date().getMonth() < 4 ? 'Next month' : 'Previous month';
  while (!screen.queryByLabelText('1 May 2025')) pressLabel(turn);
  for (const day of days) pressLabel(`${day} May 2025`);
}

function travel() {
  takePhotos('2025-01-01', MUNICH, { days: 240, everyDays: 14, perDay: 1 });
  takePhotos('2025-05-03', ROME, { days: 2 });
  takePhotos('2025-07-05', PARIS);
}

test('lists the trips away from home, and narrows them to a typed place', async () => {
  travel();
  await openFinder();
  await press('Find trips');
  await find('2 trips');
  expect(screen.getAllByTestId('candidate')[1]).toHaveTextContent('Rome3 – 4 May 2025 · 4 photos');

  fireEvent.changeText(screen.getByLabelText('Place'), 'FRANCE');
  await press('Country');
  expect(screen.getByTestId('candidate')).toHaveTextContent(/^Paris/);
  pressLabel('Clear the place');
  await find('2 trips');
  expect(fetch).not.toHaveBeenCalled();
});

test('a place that is typed but not chosen is not ignored', async () => {
  travel();
  await openFinder();
  fireEvent.changeText(screen.getByLabelText('Place'), 'qqqqzzzz');
  await press('Find trips');
  expect(screen.getByRole('alert')).toHaveTextContent(/No such place/);
  fireEvent.changeText(screen.getByLabelText('Place'), 'münchen');
  await press('Find trips');
  expect(await find('No trips to Munich')).toBeOnTheScreen();
});

test('a review keeps the sharpest frame, lets a screenshot back in, and ends in Confirm', async () => {
  const stripes = (x) => (x % 4 < 2 ? 0 : 255);
  const frames = [0, 1, 2].map((second) =>
    takePhoto(`2025-05-03T15:00:0${second}`, undefined, second === 1 && { greyAt: stripes }),
  );
  const screenshot = library.add({
    creationTime: Date.parse('2025-05-04T10:00Z'),
    mediaSubtypes: ['screenshot'],
    album: 'Screenshots',
  });
  takePhoto('2025-05-10T01:00:00');
  await openFinder();
  await chooseDaysOfMay(9, 2);
  await press('Use 2 – 9 May 2025');
  await press('Find trips');
  await press('All photos from these dates');

  fireEvent.press(await screen.findByTestId('asset-favorite', {}, PATIENT));
  await press('Left out · 3');
  expect(screen.getAllByText('Repeat in a burst')).toHaveLength(2);
  await press('Screenshot');
  await press('Use 2 photos');
  expect(takeConfirmedPicks()).toBeNull();
  await screen.findByTestId('pick-outlook', {}, PATIENT);
  await press('Confirm');

  const [{ assets, favoriteIds }] = takeConfirmedPicks();
  expect(assets.map((asset) => asset.localAssetId)).toEqual([frames[1], screenshot]);
  expect(favoriteIds).toEqual([frames[1]]);
  expect(screen.getByTestId('destination')).toHaveTextContent(/Building/);
  expect(fetch).not.toHaveBeenCalled();
});

test('Back leads from a review to the results, and dates without photos say so', async () => {
  travel();
  await openFinder();
  await press('Find trips');
  await press('Paris');
  await find('Use 2 photos');
  pressLabel('Back');
  await find('2 trips');

  fireEvent.press(screen.getByTestId('finder-dates'));
  await press('2020');
  await press('All of 2020');
  await press('Use 1 Jan – 31 Dec 2020');
  expect(await find('No photos from these dates')).toBeOnTheScreen();
});

test('results are taken together, and ticks outlast a review', async () => {
  travel();
  takePhoto('2025-07-06T10:00:00');
  await openFinder();
  await press('Find trips');
  await find('18 near home');
  await press('Paris');
  fireEvent.press((await screen.findAllByTestId('asset-tile', {}, PATIENT))[0]);
  await press('Left out · 1');
  await press('The day after, with no place');
  await press('The day after, with no place');
  await find('Use 1 photo');
  pressLabel('Back');

  pressLabel(/^Take together: Paris/);
  pressLabel(/^Take together: Rome/);
  await press('Review 2 results as one trip');
  await find('Rome and Paris');
  await press('Use 5 photos');
  await screen.findByTestId('pick-outlook', {}, PATIENT);
  await press('Confirm');
  expect(takeConfirmedPicks().map(({ assets }) => assets.length)).toEqual([5]);
});

test('dates that cut a trip short say so, and can be widened to it', async () => {
  travel();
  await openFinder();
  await chooseDaysOfMay(1, 3);
  await press('Use 1 – 3 May 2025');
  await press('Find trips');
  await find('Your dates cut this trip short. It ran 3 – 4 May 2025.');
  await press('Whole trip');
  await find('3 – 4 May 2025 · 4 photos');
  expect(screen.queryByTestId('cut-short')).toBeNull();
});

test('a trip that is built is marked, and only what it lacks is added to it', async () => {
  useNetwork.setState({ isOnline: false });
  actAsNewUser();
  const localTime = '2025-05-03T09:00:00';
  const localAssetId = takePhoto(localTime, ROME);
  const reading = { localAssetId, localTime, lat: ROME.latitude, lon: ROME.longitude };
  const tripId = await tripWith([itemOf(reading, await loadDeviceId())]);
  travel();
  await openFinder();
  await press('Find trips');
  await press('Already built: Rome');
  await find('In the trip');
  await press('Build anew');
  await find('Use 5 photos');
  await press('Add what it lacks');
  await press('Use 4 photos');
  await screen.findByTestId('pick-outlook', {}, PATIENT);
  await press('Confirm');
  expect(takeConfirmedPicks()).toMatchObject([{ tripId }]);
});

test('a scan can be cancelled, or can fail, and then go on', async () => {
  travel();
  let release;
  const list = listAssets.getMockImplementation();
  listAssets.mockImplementationOnce(async (options) => {
    await new Promise((resolve) => (release = resolve));
    return list(options);
  });
  await openFinder();
  await press('Find trips');
  await waitFor(() => expect(release).toBeDefined(), PATIENT);
  await press('Cancel');
  release();
  await find('Search stopped');

  listAssets.mockRejectedValueOnce(new Error('No access'));
  await press('Go on');
  await find('The photos could not all be read');
  await press('Go on');
  expect(await find('2 trips')).toBeOnTheScreen();
});
