// What is read from the server to be shown, and never kept on the device.
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../services/api';
import { useNetwork } from './network';
import { useSession } from './session';

// `api` retries by itself, and nothing outlives its screen, since rights can change at any time.
const client = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: 0, networkMode: 'always' } },
});

/** Reads again whatever is on screen, or only what starts with `prefix`. */
export const refreshRemote = (prefix = '') =>
  client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0].startsWith(prefix) });

useNetwork.subscribe(({ isOnline }) => isOnline && refreshRemote());

const useKey = (path) => [path, useSession((state) => state.user?.id)];

export function useRemote(path, options) {
  const queryFn = ({ signal }) => api(path, { signal });
  return useQuery({ queryKey: useKey(path), queryFn, ...options }, client);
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
