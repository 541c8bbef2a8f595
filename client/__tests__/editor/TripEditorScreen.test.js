import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TripEditorScreen } from '../../src/screens/TripEditorScreen';
import { ApiError } from '../../src/services/api/request';
import { useNetwork } from '../../src/stores/network';
import { dismissNotice } from '../../src/stores/notices';
import { currentWorkspace, useWorkspace } from '../../src/stores/workspace';
import { renderScreen } from '../support/render';
import { actAsNewUser, itemOf } from '../support/trips';
import {
  FLORENCE,
  openEditor,
  PATIENTLY,
  press,
  pressId,
  pressLabel,
  pressText,
  ROME,
  stopNames,
  taken,
} from './support';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));
// The map has tests of its own. Here it only reports taps and shows what it was given.
jest.mock('../../src/components/map/RouteMap', () => ({ RouteMap: 'RouteMap' }));

const map = () => screen.UNSAFE_getByType('RouteMap').props;
const twoCities = () => [
  taken('1 10:00', ROME),
  taken('1 10:30', ROME),
  taken('1 11:00'),
  taken('2 10:00', FLORENCE),
];
const photoTimes = () =>
  screen.getAllByText(/^\d May, /).map((time) => time.props.children.slice(-5));

async function actOnStop(order, action) {
  await pressId(`stop-head-${order}`);
  await pressLabel(action);
}

const drag = (testID, translationY) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY: 0 },
    ]),
  );

// No server answers, and no request is tried again: a later try would outlive the tests.
beforeAll(() => {
  globalThis.fetch = () => Promise.reject(new ApiError(0, 'cancelled', 'There is no server.'));
});
afterAll(() => currentWorkspace().close());

beforeEach(() => {
  useNetwork.setState({ isOnline: false });
  dismissNotice();
  actAsNewUser();
});

test('shows the route, named from the device while offline', async () => {
  await openEditor([...twoCities(), taken('2 22:00', FLORENCE), taken('3 08:00', FLORENCE)]);
  expect(stopNames().slice(0, 2)).toEqual(['Rome', 'Florence']);
  expect(screen.getByTestId('figures')).toHaveTextContent('231km4stops1country3days');
  expect(screen.getByTestId('stop-0')).toHaveTextContent(/10:00 – 10:30 · 3 photos/);
  expect(screen.getByTestId('city-row')).toHaveTextContent(/Florence · 2 stops/);
  expect(screen.getByText('Overnight')).toBeOnTheScreen();

  await pressText('Merge all');
  expect(screen.getByTestId('figure-stops')).toHaveTextContent('3stops');
});

test('a row moves the map, and a pin finds the row', async () => {
  await openEditor(twoCities());
  const [rome, florence] = map().route.stops;
  await pressId('stop-head-0');
  expect(map().selectedStopId).toBe(rome.id);
  await act(async () => map().onStopPress(florence.id));
  expect(screen.getByTestId('stop-head-1')).toBeExpanded();
  await act(async () => map().onMapPress(ROME));
  expect(screen.queryByTestId('stop-actions')).toBeNull();
});

test('the drawer comes to rest where it is dragged, and the map makes room', async () => {
  await openEditor(twoCities());
  const covered = map().insets.bottom;
  await drag('drawer', 900);
  expect(map().insets.bottom).toBeLessThan(covered);
  await drag('drawer', -2000);
  expect(screen.getByLabelText('Show more map')).toBeOnTheScreen();
});

test('a name is checked, is not dropped without a question, and can be undone', async () => {
  await openEditor(twoCities());
  await actOnStop(0, 'Rename');
  // A `value` would come through the sheet's Portal too late for a phone's keyboard.
  expect(screen.getByTestId('name-field')).not.toHaveProp('value');
  fireEvent.changeText(screen.getByTestId('name-field'), ' ');
  await pressText('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByTestId('name-field'), 'Our flat');
  await pressLabel('Close');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await pressText('Cancel');
  await pressText('Save');
  expect(stopNames()).toEqual(['Our flat', 'Florence']);
  await pressLabel('Undo');
  expect(screen.getByText('Undone: renaming a stop.')).toBeOnTheScreen();
  expect(stopNames()).toEqual(['Rome', 'Florence']);
});

test('stops split and merge, and a leg takes another mode', async () => {
  await openEditor(twoCities());
  await actOnStop(0, 'Split');
  await pressId('photo-row');
  expect(stopNames()).toEqual(['Rome', 'Rome', 'Florence']);
  await pressLabel('Merge');
  await pressId('merge-next');
  expect(stopNames()).toEqual(['Rome', 'Florence']);
  await pressId('leg-0');
  await pressId('mode-train');
  expect(screen.getByTestId('leg-0')).toHaveTextContent('Train · 231 km');
});

test('photos are reordered by dragging, and by a screen reader', async () => {
  await openEditor(twoCities());
  await actOnStop(0, 'Photos');
  await drag('drag-0', 500);
  expect(photoTimes()).toEqual(['10:30', '11:00', '10:00']);
  const moveUp = { nativeEvent: { actionName: 'decrement' } };
  await act(async () => fireEvent(screen.getByTestId('drag-1'), 'accessibilityAction', moveUp));
  expect(photoTimes()).toEqual(['11:00', '10:30', '10:00']);
});

test('the viewer says how a photo was placed, and favorites, moves and removes it', async () => {
  await openEditor(twoCities());
  await pressLabel('Photo 2, Rome');
  await pressLabel('Next photo');
  expect(screen.getByText('Placed at the stop nearest in time')).toBeOnTheScreen();
  await pressLabel('Set cover');
  await pressLabel('Favorite');
  await pressLabel('Show first');
  const { route } = map();
  expect(route.items[route.coverItemId]).toMatchObject({
    isFavorite: true,
    id: route.stops[0].itemIds[0],
    placement: 'timeNearest',
  });

  await pressLabel('Move');
  await pressId('stop-choice');
  expect(screen.getByTestId('photo-viewer')).toHaveTextContent(/Florence.*Placed by hand/);
  await pressLabel('Remove');
  await pressLabel('Remove');
  expect(screen.queryByTestId('photo-viewer')).toBeNull();
  expect(stopNames()).toEqual(['Rome']);
});

test('a removal offers Undo on the spot, until the next edit', async () => {
  await openEditor(twoCities());
  await pressLabel('Photo 1, Rome');
  await pressLabel('Remove');
  await pressText('Undo');
  expect(map().route.stops[0].itemIds).toHaveLength(3);
  await pressLabel('Remove');
  await pressLabel('Favorite');
  expect(screen.queryByText('Undo')).toBeNull();
});

describe('the tray', () => {
  test('keeps its selection through a cancelled pin, and says where photos went', async () => {
    await openEditor([...twoCities(), taken('2 20:00'), taken('2 21:00'), itemOf({})]);
    const florence = map().route.stops[1];
    await pressId('tray');
    await pressLabel('Photo, 2 May, 20:00');
    await pressLabel('Drop pin');
    expect(map().selectedStopId).toBe(florence.id);
    await pressText('Cancel');
    await pressLabel('Drop pin');
    await act(async () => map().onMapPress({ lat: 43.3152, lon: 11.333 }));
    expect(screen.getByText('This makes a new stop: Siena.')).toBeOnTheScreen();
    await pressText('Place here');
    expect(screen.getByText('2 photos placed at Siena.')).toBeOnTheScreen();
    expect(map().selectedStopId).toBe(map().route.stops[2].id);
  });

  test('offers the stop nearest in time first, and closes when it is empty', async () => {
    await openEditor([...twoCities(), taken('2 20:00'), taken('2 21:00')]);
    await pressId('tray');
    await pressText('Select all');
    await pressLabel('Choose stop');
    await pressId('stop-choice');
    expect(screen.getByTestId('stop-1')).toHaveTextContent(/Florence.*3 photos/);
    expect(screen.queryByTestId('tray-sheet')).toBeNull();
  });

  test('has the pin ready for a photo that knows where it was, and asks when', async () => {
    const siena = { lat: 43.3152, lon: 11.333 };
    await openEditor([...twoCities(), itemOf(siena)]);
    await pressId('tray');
    await pressLabel('Drop pin');
    expect(map().draftPin).toEqual(siena);
    await act(async () => map().onMapPress(FLORENCE));
    expect(screen.getByText('This joins Florence, day 2.')).toBeOnTheScreen();
    await act(async () => map().onMapPress(siena));
    await pressText('Place here');
    await pressText('After Rome');
    expect(stopNames()).toEqual(['Rome', 'Siena', 'Florence']);
  });

  test.each([
    ['After Rome', ['Rome', 'Siena', 'Florence'], '2days'],
    ['When the camera says', ['Siena', 'Rome', 'Florence'], '4,384days'],
  ])('shows a date years off, and asks when it was: %s', async (answer, names, days) => {
    await openEditor([...twoCities(), itemOf({ localTime: '2014-05-02T12:00:00' })]);
    await pressId('tray');
    expect(screen.getByText('2 May 2014')).toBeOnTheScreen();
    await pressLabel('Drop pin');
    await act(async () => map().onMapPress({ lat: 43.3152, lon: 11.333 }));
    await pressText('Place here');
    await pressText(answer);
    expect(stopNames()).toEqual(names);
    expect(screen.getByTestId('figure-days')).toHaveTextContent(days);
  });

  test('finds a place by its name', async () => {
    await openEditor([...twoCities(), taken('3 10:00')]);
    await pressId('tray');
    await pressLabel('Search');
    fireEvent.changeText(screen.getByLabelText('Place'), 'bologna');
    await press((await screen.findAllByTestId('place-result', {}, PATIENTLY))[0]);
    expect(stopNames()).toEqual(['Rome', 'Florence', 'Bologna']);
  });

  test("shifts a camera's clock until its photos find their stop", async () => {
    await openEditor([...twoCities(), taken('2 14:00', { camera: 'Leica' })]);
    await pressId('tray');
    await pressText("Shift a camera's clock");
    await pressLabel('Leica: 1 h earlier');
    await pressLabel('Leica: 15 min earlier');
    expect(screen.getByTestId('clock-Leica')).toHaveTextContent(
      /1 h 15 min earlier1 of 1 photo placed/,
    );
  });

  test('offers the shift that fits, and makes it only when asked', async () => {
    const leica = Array.from({ length: 20 }, (_, at) =>
      taken(`${1 + (at % 2)} 03:${10 + at}`, { camera: 'Leica' }),
    );
    await openEditor([...twoCities(), ...leica]);
    await pressId('tray');
    await pressText("Shift a camera's clock");
    expect(screen.getByTestId('clock-Leica')).toHaveTextContent(/Not shifted0 of 20/);
    await pressText('Best fit: 7 h later');
    expect(screen.getByTestId('clock-Leica')).toHaveTextContent(/7 h later20 of 20/);
    expect(screen.queryByText(/Best fit/)).toBeNull();
  });
});

test('a stop is removed with its photos, and Undo brings it back', async () => {
  await openEditor(twoCities());
  await pressId('stop-head-0');
  await pressLabel('Remove');
  expect(stopNames()).toEqual(['Florence']);
  await pressText('Undo');
  expect(stopNames()).toEqual(['Rome', 'Florence']);
});

test('the menu renames the trip and leads on to add photos', async () => {
  const tripId = await openEditor([]);
  expect(screen.getByText(/No photos yet/)).toBeOnTheScreen();
  await pressLabel('More');
  await pressText('Rename trip');
  fireEvent.changeText(screen.getByTestId('name-field'), 'Spring');
  await pressText('Save');
  expect(screen.getByTestId('trip-title')).toHaveTextContent('Spring');
  await pressLabel('More');
  await pressText('Add photos');
  expect(screen.getByTestId('destination')).toHaveTextContent(
    JSON.stringify(['PhotoPicker', { tripId }]),
  );
  expect(screen.queryByTestId('trip-menu')).toBeNull();
});

test('a trip is deleted only after a question', async () => {
  await openEditor(twoCities());
  await pressLabel('More');
  await pressText('Delete trip');
  expect(screen.getByText('Delete this trip?')).toBeOnTheScreen();
  expect(useWorkspace.getState().summaries).toHaveLength(1);
  await pressText('Delete trip');
  await waitFor(() => expect(useWorkspace.getState().summaries).toEqual([]), PATIENTLY);
});

test('a trip that is not on the device says so while offline', async () => {
  renderScreen(TripEditorScreen, { params: { tripId: itemOf({}).id } });
  expect(await screen.findByText('You are offline', {}, PATIENTLY)).toBeOnTheScreen();
});

test('Rename offers what lies around a stop, offline, and one tap takes it', async () => {
  await openEditor(twoCities());
  await actOnStop(1, 'Rename');
  await press(await screen.findByLabelText('Rename to Florence Cathedral'));
  expect(stopNames()).toEqual(['Rome', 'Florence Cathedral']);
});
