import { useMemo } from 'react';
import { currentWorkspace, useWorkspace } from './workspace';

/** Lets the trip's confirmed photos go. The editor calls this whenever it comes into view. */
export const startUploads = async (tripId) => currentWorkspace()?.startUploads(tripId);

export const retryUploads = (tripId) => currentWorkspace().retryUploads(tripId);

function measureProgress(tripId, states = {}) {
  const itemIds = Object.keys(states);
  const done = itemIds.filter((id) => states[id] === 'uploaded').length;
  const failedItemIds = itemIds.filter((id) => states[id] === 'failed');
  return {
    total: itemIds.length,
    done,
    failedItemIds,
    failure: currentWorkspace()?.findUploadFailure(tripId, failedItemIds.at(-1)),
    isFinished: done === itemIds.length,
  };
}

/** Progress with the photos that this device added to an open trip. It changes with each of them. */
export function useUploads(tripId) {
  const states = useWorkspace((state) => state.uploads[tripId]);
  return useMemo(() => measureProgress(tripId, states), [tripId, states]);
}

/** 'local', 'uploading', 'uploaded' or 'failed'; null for an item that another device added. */
export const useUploadState = (tripId, itemId) =>
  useWorkspace((state) => state.uploads[tripId]?.[itemId] ?? null);
