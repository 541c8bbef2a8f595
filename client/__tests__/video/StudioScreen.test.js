import { act, fireEvent, screen } from '@testing-library/react-native';
import { StudioScreen } from '../../src/screens/StudioScreen';
import { useSession } from '../../src/stores/session';
import { renderScreen } from '../support/render';
import { actAsNewUser, itemOf, tripWith } from '../support/trips';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));

const PATIENT = { timeout: 30_000 };

beforeEach(() => {
  actAsNewUser();
});

afterEach(() => act(async () => useSession.setState({ user: null })));

test.each([
  ['Route video', 'VideoMaker'],
  ['Poster', 'PosterMaker'],
  ['Trip page', 'TripPage'],
])('%s asks which trip, and opens %s on it', async (tile, name) => {
  const tripId = await tripWith([
    itemOf({ lat: 41.9, lon: 12.5, localTime: '2026-05-01T10:00:00' }),
  ]);
  renderScreen(StudioScreen, { leadsTo: [name] });
  fireEvent.press(screen.getByText(tile));
  fireEvent.press(await screen.findByTestId('trip-choice', {}, PATIENT));
  expect(screen.getByTestId('destination')).toHaveTextContent(JSON.stringify([name, { tripId }]));
});

test('offers to pick photos while there is no trip', async () => {
  renderScreen(StudioScreen, { leadsTo: ['PhotoPicker'] });
  fireEvent.press(screen.getByText('Poster'));
  fireEvent.press(await screen.findByText('Pick photos', {}, PATIENT));
  expect(screen.getByTestId('destination')).toHaveTextContent(/PhotoPicker/);
});
