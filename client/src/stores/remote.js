// What is read from the server to be shown, and never kept on the device.
import {
  focusManager,
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { fetchProvider } from '../services/api/accounts';
import * as sharing from '../services/api/sharing';
import { fetchTrip } from '../services/api/trips';
import { useNetwork } from './network';
import { useSession } from './session';

// A request retries by itself, and nothing outlives its screen, since rights can change at any time.
const client = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: 0, networkMode: 'always' } },
});

// What is on screen is read again when the app comes back to the front.
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

/** Reads again whatever is on screen. */
export const refreshRemote = () => client.invalidateQueries();

// Only what failed, and what is not being tried already: one route that is out of reach among
// others that answer must not set off a storm of requests.
const FAILED = { fetchStatus: 'idle', predicate: ({ state }) => state.status === 'error' };
useNetwork.subscribe(({ isOnline }) => isOnline && client.invalidateQueries(FAILED));

const useKey = (key) => [...key, useSession((state) => state.user?.id)];

export const isRefusal = (error) => [400, 403, 404].includes(error?.status);

/** A refusal takes the place of the last answer, so that no later failure brings that back. */
function keepRefusal(error) {
  if (!isRefusal(error)) throw error;
  return { refusal: error };
}

/** Keeps showing the last answer when a request fails, but not when the server refuses it. */
export function useRemote([name, ...args], fetcher, options) {
  const queryKey = useKey([name, ...args]);
  const queryFn = ({ signal }) =>
    fetcher(...args, { signal }, client.getQueryData(queryKey)).catch(keepRefusal);
  const { data, error, refetch } = useQuery({ queryKey, queryFn, ...options }, client);
  return data?.refusal ? { error: data.refusal, refetch } : { data, error, refetch };
}

/** A list that comes in pages, each of which names the `next`. */
function usePages([name, ...args], fetcher) {
  return useInfiniteQuery(
    {
      queryKey: useKey([name, ...args]),
      queryFn: ({ pageParam, signal }) => fetcher(...args, pageParam, { signal }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
    },
    client,
  );
}

const useLinkedUploads = create(() => ({}));

/** How many pictures the server has of a trip that is open by its link. */
export const useLinkedUploadCount = (tripId) => useLinkedUploads((counts) => counts[tripId] ?? 0);

/** The server sends no route while the `last` answer still has the latest. */
async function fetchLinkedTrip(tripId, options, last) {
  const answer = await fetchTrip(tripId, last?.route && last.version, options);
  useLinkedUploads.setState({ [tripId]: answer.uploadedCount });
  return { route: last?.route, ...answer };
}

export const useProvider = () => useRemote(['provider'], fetchProvider).data?.provider;
export const useLinkedTrip = (tripId) => useRemote(['trip', tripId], fetchLinkedTrip);
export const useInvites = (options) => useRemote(['invites'], sharing.fetchInvites, options);
export const useProfile = (handle) => useRemote(['profile', handle], sharing.fetchProfile);
export const useMagnets = (handle) => useRemote(['magnets', handle], sharing.fetchMagnets);
export const useLeftTrips = () => useRemote(['leftTrips'], sharing.fetchLeftTrips);
export const usePeopleFound = (start) =>
  useRemote(['people', start], sharing.findPeople, { placeholderData: keepPreviousData });
export const usePublicTrips = () => usePages(['explore'], sharing.fetchPublicTrips);
export const useFollows = (list) => usePages(['follows', list], sharing.fetchFollows);
