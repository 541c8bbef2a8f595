import { render, screen } from '@testing-library/react-native';
import { RecognitionStatus } from '../../src/components/editor/RecognitionStatus';
import { fetchRecognition } from '../../src/services/api/landmarks';
import { useWorkspace } from '../../src/stores/workspace';
import { PATIENTLY } from './support';

jest.mock('../../src/services/api/landmarks');

const UNPLACED = { placement: 'unplaced', takenAt: 1, landmark: null };
const seenAs = (landmark) => ({ placement: 'landmark', takenAt: 1, landmark });

function statusFor(list) {
  const items = list.map((item, at) => ({ id: `item${at}`, ...item }));
  const route = {
    id: 'trip',
    stops: [],
    legs: [],
    items: Object.fromEntries(items.map((item) => [item.id, item])),
    trayItemIds: items.filter((item) => item.placement === 'unplaced').map((item) => item.id),
  };
  return <RecognitionStatus route={route} />;
}

beforeEach(() => {
  fetchRecognition.mockReset();
  useWorkspace.setState({ trips: { trip: { uploadedCount: 2 } } });
});

it.each([
  [{ status: 'not_loaded' }, /^Getting ready to recognize landmarks\. Some photos/],
  [{ status: 'downloading', progress: 0.428 }, /^Getting ready to recognize landmarks: 42%/],
  [{ status: 'ready' }, 'Looking for landmarks in 2 photos…'],
  [{ status: 'unavailable' }, /cannot be recognized right now. You can place these/],
])('says what the server is doing: %j', async (state, words) => {
  fetchRecognition.mockResolvedValue({ ...state, movable: 2 });
  render(statusFor([UNPLACED, UNPLACED]));
  expect(await screen.findByText(words, {}, PATIENTLY)).toBeTruthy();
});

it('names what was found since the trip was opened, and stops saying that it looks', async () => {
  fetchRecognition.mockResolvedValue({ status: 'ready', movable: 2 });
  render(statusFor([seenAs('Louvre'), UNPLACED, UNPLACED]));
  await screen.findByText('Looking for landmarks in 2 photos…', {}, PATIENTLY);
  screen.rerender(statusFor([seenAs('Louvre'), seenAs('Pantheon'), seenAs('Pantheon')]));
  expect(screen.getByText('Recognized Pantheon in 2 photos.')).toBeTruthy();
});

it('asks nothing about photos that have a position or no time', () => {
  render(
    statusFor([
      { placement: 'gps', takenAt: 1 },
      { ...UNPLACED, takenAt: null },
    ]),
  );
  expect(fetchRecognition).not.toHaveBeenCalled();
  expect(screen.queryByTestId('recognition')).toBeNull();
});
