import { keepPreviousData } from '@tanstack/react-query';
import { fetchRecognition } from '../services/api/landmarks';
import { useRemote } from './remote';
import { useUploadedCount } from './trips';

const POLL_MS = 4000;
const RETRY_MS = 30_000;

function planNextRead({ state: { data } }) {
  if (!data?.movable) return false;
  return data.status === 'unavailable' ? RETRY_MS : POLL_MS;
}

/** How far landmark recognition is with a trip. It is read again after uploads and while it works. */
export function useRecognition(tripId, isAwaited) {
  const uploadedCount = useUploadedCount(tripId);
  const enabled = isAwaited && uploadedCount > 0;
  const { data } = useRemote(
    ['recognition', tripId, uploadedCount],
    (id, _, options) => fetchRecognition(id, options),
    { enabled, placeholderData: keepPreviousData, refetchInterval: planNextRead },
  );
  return enabled ? data : undefined;
}
