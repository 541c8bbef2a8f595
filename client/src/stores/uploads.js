import { currentWorkspace, useWorkspace } from './workspace';

const NO_UPLOADS = { total: 0, done: 0, failedItemIds: [], failure: null, delay: null };

/** Lets the trip's confirmed photos go, and those that the server has lost. Building is over. */
export const startUploads = async (tripId) => currentWorkspace()?.startUploads(tripId);

export const retryUploads = (tripId) => currentWorkspace().retryUploads(tripId);

/**
 * Progress with the photos that this device added to a trip. `failure` is why those of
 * `failedItemIds` cannot be sent, and `delay` why the others are being tried again.
 */
export const useUploads = (tripId) => useWorkspace((state) => state.uploads[tripId] ?? NO_UPLOADS);

/** 'local', 'uploading', 'uploaded' or 'failed'; null for an item that another device added. */
export const useUploadState = (tripId, itemId) =>
  useWorkspace((state) => state.workspace?.findUploadState(tripId, itemId) ?? null);
