import { screen } from '@testing-library/react-native';
import { useNetwork } from '../../src/stores/network';
import { actAsNewUser } from '../support/trips';
import { openEditor, pressId, pressLabel, pressText, ROME, stopNames, taken } from './support';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));
jest.mock('../../src/components/map/RouteMap', () => ({ RouteMap: 'RouteMap' }));

const LOUVRE = { lat: 48.8606, lon: 2.3376 };
const EIFFEL_TOWER = { lat: 48.8584, lon: 2.2945 };
const MONTMARTRE = { lat: 48.8867, lon: 2.3431 };
const VERSAILLES = { lat: 48.8049, lon: 2.1204 };

const modes = () => screen.UNSAFE_getByType('RouteMap').props.route.legs.map((leg) => leg.mode);
const dayThrough = (...places) => places.map((place, at) => taken(`1 ${10 + at}:00`, place));

async function setMode(order, mode) {
  await pressId(`leg-${order}`);
  await pressId(`mode-${mode}`);
}

beforeEach(() => {
  useNetwork.setState({ isOnline: false });
  actAsNewUser();
});

test('"Merge all" merges only neighbours, and the train stays', async () => {
  await openEditor(dayThrough(LOUVRE, EIFFEL_TOWER, VERSAILLES, MONTMARTRE));
  await setMode(1, 'train');
  expect(screen.getByTestId('city-row')).toHaveTextContent(/Paris · 2 stops/);
  await pressText('Merge all');
  expect(modes()).toEqual(['train', 'car']);
  expect(screen.queryByText('Merge all')).toBeNull();
});

test('"Merge all" stops at a leg whose transport the user chose', async () => {
  await openEditor(dayThrough(LOUVRE, EIFFEL_TOWER, MONTMARTRE));
  await setMode(0, 'boat');
  await pressText('Merge all');
  expect(modes()).toEqual(['boat']);
});

test.each([
  ['2 09:00', ['Day 1', 'Day 2'], '20:00 – day 2, 09:00'],
  ['5 09:00', ['Day 1', 'Days 2 – 4', 'Day 5'], '20:00 – day 5, 09:00'],
])('a stop merged up to %s shows all its days', async (until, days, times) => {
  await openEditor([taken('1 20:00', ROME), taken(until, ROME)]);
  await pressId('stop-head-0');
  await pressLabel('Merge');
  await pressId('merge-next');
  expect(stopNames()).toHaveLength(1);
  expect(screen.getAllByText(/^Days? \d/).map((day) => day.props.children)).toEqual(days);
  expect(screen.getByTestId('stop-0')).toHaveTextContent(times, { exact: false });
});
