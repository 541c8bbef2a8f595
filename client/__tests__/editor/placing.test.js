import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { useNetwork } from '../../src/stores/network';
import { dismissNotice } from '../../src/stores/notices';
import { actAsNewUser, itemOf } from '../support/trips';
import {
  FLORENCE,
  openEditor,
  press,
  pressId,
  pressLabel,
  pressText,
  ROME,
  stopNames,
  taken,
} from './support';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));
jest.mock('../../src/components/map/RouteMap', () => ({ RouteMap: 'RouteMap' }));
jest.mock('../../src/components/photos/TripPhoto', () => ({ TripPhoto: () => null }));

const map = () => screen.UNSAFE_getByType('RouteMap').props;
const photoCounts = () => map().route.stops.map((stop) => stop.itemIds.length);
const twoCities = () => [
  taken('1 10:00', { ...ROME, name: 'IMG_0100.JPG' }),
  taken('2 10:00', { ...FLORENCE, name: 'IMG_0300.JPG' }),
];
const numbered = (from, to) => range(from, to).map((n) => itemOf({ name: `IMG_0${n}.JPG` }));
const leica = (localTime) => itemOf({ localTime, camera: 'Leica' });

beforeEach(() => {
  useNetwork.setState({ isOnline: false });
  dismissNotice();
  actAsNewUser();
});

test('a run of photos is placed at once, at the stop that is offered first', async () => {
  await openEditor([...twoCities(), ...numbered(101, 131), ...numbered(270, 290)]);
  await pressId('tray');
  expect(screen.getAllByTestId('tray-group')[1]).toHaveTextContent(/IMG_0270 – IMG_0289/);
  for (const counts of [
    [31, 1],
    [31, 21],
  ]) {
    await pressId('tray-group');
    await pressLabel('Choose stop');
    await pressId('stop-choice');
    expect(photoCounts()).toEqual(counts);
  }
});

test('a range is selected by its two ends, and a photo is seen large', async () => {
  await openEditor([...twoCities(), ...numbered(101, 107)]);
  await pressId('tray');
  await pressLabel('Photo, IMG_0102.JPG');
  await pressLabel('Photo, IMG_0105.JPG');
  await pressText('Select all between');
  expect(screen.getByText('4 selected')).toBeOnTheScreen();
  await pressLabel('View');
  expect(screen.getByTestId('photo-viewer')).toHaveTextContent(/2 of 6 · Needs placing/);
});

test('photos of several days that are pinned at one place make a visit each', async () => {
  await openEditor([...twoCities(), taken('1 20:00'), taken('5 12:00')]);
  await pressId('tray');
  await pressText('Select all');
  await pressLabel('Drop pin');
  await act(async () => map().onMapPress(ROME));
  await pressText('Place here');
  expect(photoCounts()).toEqual([2, 1, 1]);
  await pressLabel('Undo');
  expect(map().route.trayItemIds).toHaveLength(2);
});

test.each([
  ['Yes, I came back', ['Rome', 'Florence', 'Rome'], [1, 1, 1]],
  ['No, the clock was wrong', ['Rome', 'Florence'], [2, 2]],
  ['No, just put them with that visit', ['Rome', 'Florence'], [2, 1]],
])('a stop that is chosen for a photo from days later asks: %s', async (answer, names, counts) => {
  await openEditor([...twoCities(), leica('2026-05-06T12:00'), leica('2026-05-07T12:00')]);
  await pressId('tray');
  await pressId('tray-group');
  await pressLabel('Choose stop');
  await press(screen.getAllByTestId('stop-choice')[1]);
  await pressText(answer);
  expect([map().route.stops.map(({ name }) => name), photoCounts()]).toEqual([names, counts]);
});

test('saying where one photo was taken sets a clock that is years out', async () => {
  await openEditor([...twoCities(), leica('2014-01-01T03:00'), leica('2014-01-02T03:00')]);
  await pressId('tray');
  await pressId('tray-group');
  await pressLabel('View');
  await pressText('Wrong time?');
  await pressId('stop-choice');
  expect(screen.getByText('Leica: 12 years 123 days 7 h later.')).toBeOnTheScreen();
  expect(photoCounts()).toEqual([2, 2]);
});

describe('several stops at once', () => {
  const SIENA = { lat: 43.318, lon: 11.331 };
  const BOLOGNA = { lat: 44.494, lon: 11.343 };
  const modes = () => map().route.legs.map((leg) => leg.mode);

  beforeEach(async () => {
    await openEditor(
      [ROME, SIENA, FLORENCE, BOLOGNA].map((at, day) => taken(`${day + 1} 10:00`, at)),
    );
    await pressId('leg-2');
    await pressId('mode-bus');
    await pressId('leg-1');
    await pressText('Change several legs at once');
    await press(screen.getAllByTestId('stop-choice')[3]);
  });

  test('take one mode, also where one was set, in one step of Undo', async () => {
    await pressLabel('Transport');
    await pressId('mode-train');
    expect(modes()).toEqual(['car', 'train', 'train']);
    await pressLabel('Undo');
    expect(modes()).toEqual(['car', 'car', 'bus']);
  });

  test('merge', async () => {
    await pressLabel('Merge');
    expect(photoCounts()).toEqual([1, 3]);
  });

  test('are removed', async () => {
    await pressLabel('Remove');
    expect(stopNames()).toEqual(['Rome']);
  });
});
