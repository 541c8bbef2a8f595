// What is read from the server to be shown, and never kept on the device.
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { useNetwork } from './network';
import { useSession } from './session';

// `api` retries by itself, and nothing outlives its screen, since rights can change at any time.
const client = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: 0, networkMode: 'always' } },
});

/** Reads again whatever is on screen. */
export const refreshRemote = () => client.invalidateQueries();

// Only what failed, and what is not being tried already: one route that is out of reach among
// others that answer must not set off a storm of requests.
const FAILED = { fetchStatus: 'idle', predicate: ({ state }) => state.status === 'error' };
useNetwork.subscribe(({ isOnline }) => isOnline && client.invalidateQueries(FAILED));

const useKey = (path) => [path, useSession((state) => state.user?.id)];

export const isRefusal = (error) => [400, 403, 404].includes(error?.status);

/** An older answer stays through a failure, but not through a refusal. */
export function useRemote(path, options) {
  const queryFn = ({ signal }) => api(path, { signal });
  const { data, error, refetch } = useQuery(
    { queryKey: useKey(path), queryFn, ...options },
    client,
  );
  return { data: isRefusal(error) ? undefined : data, error, refetch };
}

/** For a route that answers in pages, each naming the `next`. */
export function useRemotePages(path) {
  const pageAfter = (cursor) => (cursor ? `${path}?after=${encodeURIComponent(cursor)}` : path);
  return useInfiniteQuery(
    {
      queryKey: useKey(path),
      queryFn: ({ pageParam, signal }) => api(pageAfter(pageParam), { signal }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
    },
    client,
  );
}
