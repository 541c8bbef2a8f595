import { TRIP_FORMAT } from '#core/route';
import { api, apiBytes, ApiError, withQuery } from './request';

export const tripPath = (tripId) => `/trips/${encodeURIComponent(tripId)}`;
const mediaPath = (tripId, name) => `${tripPath(tripId)}/media/${name}`;

let hasServerAgreed = false;

/** The server refuses a format other than its own. */
const callTrips = (path, options) =>
  api(path, { ...options, headers: { 'Trip-Format': String(TRIP_FORMAT) } });

export const fetchTrip = (tripId, known, options) =>
  api(withQuery(tripPath(tripId), { known }), options);

/** Release 0.1.0 refuses no format, and is known by naming none. */
export async function fetchTrips(options) {
  const answer = await callTrips('/trips', options);
  hasServerAgreed = answer.format === TRIP_FORMAT;
  if (!hasServerAgreed) throw new ApiError(409, 'server_outdated', 'The server is too old.');
  return answer;
}

/** `seen` is `{ known, updatedAt, lastEditId }`: what this device has had from the server. */
export const fetchJoinedTrip = (tripId, seen, options) =>
  callTrips(withQuery(tripPath(tripId), seen), options);

export async function sendEdits(tripId, edits, seen, options) {
  // An older server would refuse for good the edits that it does not know.
  if (!hasServerAgreed) await fetchTrips(options);
  const body = { ...seen, edits };
  return callTrips(`${tripPath(tripId)}/edits`, { ...options, method: 'POST', body });
}

export const fetchStanding = (tripId, body, signal) =>
  api(`${tripPath(tripId)}/standing`, { method: 'POST', body, signal });
export const deleteTrip = (tripId, signal) => api(tripPath(tripId), { method: 'DELETE', signal });

export const splitTrip = (tripId, body) =>
  api(`${tripPath(tripId)}/split`, { method: 'POST', body });
export const joinTrips = (tripId, body) =>
  api(`${tripPath(tripId)}/join`, { method: 'POST', body });

export const fetchPicture = (tripId, itemId, size) =>
  apiBytes(withQuery(mediaPath(tripId, itemId), { size }));
export const fetchWanted = (check, signal) =>
  api(withQuery('/uploads/wanted', { check }), { signal });

// Only `sync/uploadGate` may send a picture.
export const openSlots = (tripId, itemIds, signal) =>
  api(mediaPath(tripId, 'slots'), { method: 'POST', body: { itemIds }, signal });
export const putPicture = (tripId, itemId, body, signal) =>
  apiBytes(mediaPath(tripId, itemId), {
    method: 'PUT',
    headers: { 'Content-Type': 'image/jpeg' },
    body,
    signal,
  });
export const markUploaded = (tripId, itemIds, signal) =>
  api(mediaPath(tripId, 'uploaded'), { method: 'POST', body: { itemIds }, signal });
