import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAssetsAsync } from 'expo-media-library';
import { AppState, Linking } from 'react-native';
import { library } from '../../__mocks__/expo-media-library/library';
import { PhotoPickerScreen } from '../../src/screens/PhotoPickerScreen';
import { dismissNotice } from '../../src/stores/notices';
import { takeConfirmedPicks } from '../../src/stores/picks';
import { renderScreen } from '../support/render';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));

// The list draws more rows on a timer, which would otherwise fire between the steps of a test.
jest.useFakeTimers();

const PATIENTLY = { timeout: 30_000 };
const noonOn = (day) => new Date(2025, 4, day, 12).getTime();

function addDay(day, count, fields) {
  for (let at = 0; at < count; at += 1) library.add({ creationTime: noonOn(day) - at, ...fields });
}

const shows = (words) => screen.findByText(words, {}, PATIENTLY);
const press = (element) => act(async () => fireEvent.press(element));

async function open(words, params) {
  renderScreen(PhotoPickerScreen, { params, leadsTo: ['Building'] });
  await shows(words);
}

beforeEach(() => {
  jest.clearAllMocks();
  library.reset();
  dismissNotice();
});

test('picked photos go on only through Confirm, which says how many are uploaded', async () => {
  addDay(3, 2);
  addDay(4, 1, { mediaType: 'video', duration: 64.2 });
  await open('0 of 3 selected', { tripId: 'trip-1' });
  expect(screen.getByText('1:05')).toBeOnTheScreen();
  expect(screen.getByTestId('use-picked')).toBeDisabled();

  const [video, photo] = screen.getAllByTestId('asset-tile');
  await press(video);
  await press(photo);
  await press(screen.getByText('Use 1 photo and 1 video'));
  await shows('1 photo and 1 video will be uploaded');
  await press(screen.getByText('Not yet'));
  expect(takeConfirmedPicks()).toBeNull();

  await press(screen.getByTestId('use-picked'));
  await shows(/2 lack a place or a time, and will wait for you to place them/);
  await press(screen.getByText('Confirm'));
  await shows('["Building",null]');
  expect(takeConfirmedPicks()).toMatchObject([
    { tripId: 'trip-1', assets: [{ kind: 'video' }, { kind: 'photo' }] },
  ]);
  expect(takeConfirmedPicks()).toBeNull();
});

test('a whole day is selected with the part that is not yet paged in', async () => {
  addDay(4, 450);
  addDay(3, 5);
  await open('0 of 455 selected');
  expect(getAssetsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getAllByTestId('asset-tile').length).toBeLessThan(100);

  await press(screen.getByLabelText('Whole day: Sun 4 May 2025'));
  await shows('450 of 455 selected');
  await press(screen.getByLabelText('Whole day: Sun 4 May 2025'));
  await shows('0 of 455 selected');
});

test('the end of the grid pages more in, and all can be selected and cleared', async () => {
  addDay(4, 450);
  library.add();
  await open('0 of 451 selected');
  await act(async () => fireEvent(screen.getByTestId('photo-grid'), 'endReached'));
  expect(getAssetsAsync).toHaveBeenCalledTimes(2);

  await press(screen.getByText('Select all'));
  await shows('451 of 451 selected');
  await press(screen.getByText('Clear'));
  await shows('0 of 451 selected');
});

test('more than a trip holds is refused before the library is read', async () => {
  addDay(4, 20_001);
  await open('0 of 20,001 selected');
  await press(screen.getByText('Select all'));
  await shows(/up to 20,000 photos and videos, and these are 20,001/);
  expect(getAssetsAsync).toHaveBeenCalledTimes(1);

  await press(screen.getByTestId('day-heading'));
  await shows('20,001 of 20,001 selected');
  await press(screen.getByTestId('use-picked'));
  await shows('Too many for one trip');
  expect(screen.queryByText('Confirm')).toBeNull();
});

test('a change in the library keeps the selection, less what was deleted', async () => {
  addDay(4, 250);
  await open('0 of 250 selected');
  await press(screen.getByText('Select all'));
  await shows('250 of 250 selected');

  library.remove([...library.assets.keys()][0]);
  addDay(5, 3);
  await act(async () => library.announceChange());
  await shows('249 of 252 selected');
});

test('limited access offers "Select more", which brings the rest in', async () => {
  Object.assign(library, { access: 'undetermined', answer: 'limited' });
  addDay(3, 1, { isShared: true });
  addDay(4, 2);
  await open('0 of 1 selected');

  await press(screen.getByText('Select more'));
  await shows('0 of 3 selected');
});

test('a denial leads to Settings, and the photos show on coming back', async () => {
  Object.assign(library, { access: 'undetermined', answer: 'none' });
  addDay(3, 1);
  await open('Allow access to your photos');
  await press(screen.getByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  library.access = 'all';
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('active')));
  await shows('0 of 1 selected');
});

test('a library that fails to answer can be tried again, and an empty one says so', async () => {
  getAssetsAsync.mockRejectedValueOnce(new Error('Could not get asset'));
  await open('The photo library could not be read.');
  await press(screen.getByText('Retry'));
  await shows('No photos to pick');
});
