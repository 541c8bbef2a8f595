import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { TripCard } from '../../src/components/trip/TripCard';
import { UploadStatus } from '../../src/components/uploads/UploadStatus';
import { useNetwork } from '../../src/stores/network';
import { useSession } from '../../src/stores/session';
import { editTrip, useHasListedTrips, useTrip, useTripSummaries } from '../../src/stores/trips';
import { useUploadState } from '../../src/stores/uploads';
import { currentWorkspace, useWorkspace } from '../../src/stores/workspace';
import { renderInApp } from '../support/render';
import { actAsNewUser, itemOf, tripWith } from '../support/trips';

jest.mock('../../src/services/api/request', () => ({
  ...jest.requireActual('../../src/services/api/request'),
  api: () => new Promise(() => {}),
}));

const ROME = { lat: 41.8863, lon: 12.4931, localTime: '2025-05-03T10:00:00' };
let tripId, items;

beforeEach(async () => {
  useNetwork.setState({ isOnline: true });
  actAsNewUser();
  items = [itemOf(ROME), itemOf(ROME), itemOf(ROME)];
  tripId = await tripWith(items);
  const title = () => useWorkspace.getState().summaries[0].title;
  await waitFor(() => expect(title()).toBe('Rome'), { timeout: 20_000 });
});
afterEach(() => currentWorkspace()?.close());

function showUploads(...states) {
  const idsIn = (state) => items.filter((_, at) => states[at] === state).map(({ id }) => id);
  const progress = { total: 3, done: idsIn('uploaded').length, failedItemIds: idsIn('failed') };
  act(() => useWorkspace.setState({ uploads: { [tripId]: progress } }));
}

test('the hooks show an edit at once, and nothing of a trip after signing out', async () => {
  const { result } = renderHook(() => ({
    ...useTrip(tripId),
    summaries: useTripSummaries(),
    hasListed: useHasListedTrips(),
    upload: useUploadState(tripId, items[0].id),
  }));
  await act(() => editTrip(tripId, { type: 'setTitle', title: 'Spring' }));
  expect(result.current).toMatchObject({
    ...{ state: 'ready', route: { title: 'Spring' }, summaries: [{ title: 'Spring' }] },
    ...{ hasUnsent: true, hasListed: true, upload: 'local' },
  });
  act(() => useSession.setState({ user: null }));
  expect(result.current).toMatchObject({ state: 'unavailable', route: null, summaries: [] });
});

test('upload status shows progress, then that it waits offline, then nothing', async () => {
  renderInApp(<UploadStatus route={useWorkspace.getState().trips[tripId].route} />);
  showUploads('uploaded', 'uploading', 'local');
  expect(screen.getByText('Uploading photos: 1 of 3')).toBeTruthy();
  act(() => useNetwork.setState({ isOnline: false }));
  expect(screen.getByText('2 photos will upload when you are back online')).toBeTruthy();
  showUploads('uploaded', 'uploaded', 'uploaded');
  expect(screen.queryByTestId('upload-status')).toBeNull();
});

test('a trip’s card says how many photos are left, until none is', () => {
  const summary = { ...useWorkspace.getState().summaries[0], cover: null };
  renderInApp(<TripCard summary={summary} onPress={() => {}} />);
  showUploads('uploaded', 'uploading', 'local');
  expect(screen.getByText('2 photos left to upload')).toBeTruthy();
  showUploads('uploaded', 'uploaded', 'failed');
  expect(screen.getByText('1 photo could not be uploaded')).toBeTruthy();
  showUploads('uploaded', 'uploaded', 'uploaded');
  expect(screen.queryByTestId('trip-uploads')).toBeNull();
});

test('failed uploads can be retried, or removed after a question', async () => {
  const retry = jest.spyOn(currentWorkspace(), 'retryUploads').mockImplementation(() => {});
  renderInApp(<UploadStatus route={useWorkspace.getState().trips[tripId].route} />);
  showUploads('failed', 'uploaded', 'failed');
  expect(screen.getByText('2 photos could not be uploaded')).toBeTruthy();
  fireEvent.press(screen.getByText('Retry'));
  expect(retry).toHaveBeenCalledWith(tripId);

  fireEvent.press(screen.getByText('Remove'));
  await act(async () => fireEvent.press(screen.getByText('Remove from trip')));
  expect(Object.keys(useWorkspace.getState().trips[tripId].route.items)).toEqual([items[1].id]);
});
