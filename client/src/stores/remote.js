// What is read from the server to be shown, and never kept on the device.
import { keepPreviousData, QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchProvider, fetchStorage } from '../services/api/accounts';
import * as sharing from '../services/api/sharing';
import { fetchTrip } from '../services/api/trips';
import { useNetwork } from './network';
import { useSession } from './session';

// A request retries by itself, and nothing outlives its screen, since rights can change at any time.
const client = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: 0, networkMode: 'always' } },
});

/** Reads again whatever is on screen. */
export const refreshRemote = () => client.invalidateQueries();

// Only what failed, and what is not being tried already: one route that is out of reach among
// others that answer must not set off a storm of requests.
const FAILED = { fetchStatus: 'idle', predicate: ({ state }) => state.status === 'error' };
useNetwork.subscribe(({ isOnline }) => isOnline && client.invalidateQueries(FAILED));

const useKey = (key) => [...key, useSession((state) => state.user?.id)];

export const isRefusal = (error) => [400, 403, 404].includes(error?.status);

/** Keeps showing the last answer when a request fails, but not when the server refuses it. */
function useRemote([name, ...args], fetcher, options) {
  const queryFn = ({ signal }) => fetcher(...args, { signal });
  const queryKey = useKey([name, ...args]);
  const { data, error, refetch } = useQuery({ queryKey, queryFn, ...options }, client);
  return { data: isRefusal(error) ? undefined : data, error, refetch };
}

export const useProvider = () => useRemote(['provider'], fetchProvider).data?.provider;
export const useCanSignUp = () => useRemote(['provider'], fetchProvider).data?.canSignUp ?? true;
export const useStorage = () => useRemote(['storage'], fetchStorage).data;
export const useLinkedTrip = (tripId) => useRemote(['trip', tripId], fetchTrip);
export const useMembers = (tripId) =>
  useRemote(['members', tripId], sharing.fetchMembers).data?.people ?? [];
export const useInvites = (options) => useRemote(['invites'], sharing.fetchInvites, options);
export const useProfile = (handle) => useRemote(['profile', handle], sharing.fetchProfile);
export const useMagnets = (handle) => useRemote(['magnets', handle], sharing.fetchMagnets);
export const usePeopleFound = (start) =>
  useRemote(['people', start], sharing.findPeople, { placeholderData: keepPreviousData });

export function usePublicTrips() {
  return useInfiniteQuery(
    {
      queryKey: useKey(['explore']),
      queryFn: ({ pageParam, signal }) => sharing.fetchPublicTrips(pageParam, { signal }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
    },
    client,
  );
}
