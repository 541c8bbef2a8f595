import { api, apiBytes, withQuery } from './request';

const PUT_TIMEOUT_MS = 120_000;

export const tripPath = (tripId) => `/trips/${encodeURIComponent(tripId)}`;
const mediaPath = (tripId, itemId) => `${tripPath(tripId)}/media/${itemId}`;

export const fetchTrips = (options) => api('/trips', options);
export const fetchTrip = (tripId, { known, signal }) =>
  api(withQuery(tripPath(tripId), { known }), { signal });
export const sendEdits = (tripId, body, signal) =>
  api(`${tripPath(tripId)}/edits`, { method: 'POST', body, signal });
export const deleteTrip = (tripId, signal) => api(tripPath(tripId), { method: 'DELETE', signal });

export const fetchPicture = (tripId, itemId, size) =>
  apiBytes(withQuery(mediaPath(tripId, itemId), { size }));

// Only `sync/uploadGate` may call these three.
export const openSlot = (tripId, itemId, signal) =>
  api(`${mediaPath(tripId, itemId)}/slot`, { method: 'POST', signal });
export const putPicture = (tripId, itemId, body, signal) =>
  apiBytes(mediaPath(tripId, itemId), {
    method: 'PUT',
    headers: { 'Content-Type': 'image/jpeg' },
    body,
    signal,
    timeoutMs: PUT_TIMEOUT_MS,
  });
export const markUploaded = (tripId, itemId, signal) =>
  api(`${mediaPath(tripId, itemId)}/uploaded`, { method: 'POST', signal });
