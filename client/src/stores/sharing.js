// Changes to who sees a trip. They must hold at once for everyone, so none waits on the device.
import { api } from '../services/api';
import { refreshRemote } from './remote';
import { forgetTrip, refreshTrips, syncTrip } from './trips';

async function send(method, path, body) {
  const answer = await api(path, { method, body });
  await refreshRemote();
  return answer;
}

/** Syncs first, since the server may not have the trip yet, and after, to show the change. */
async function sendForTrip(tripId, method, path, body) {
  await syncTrip(tripId);
  const answer = await send(method, `/trips/${tripId}/${path}`, body);
  await syncTrip(tripId);
  return answer;
}

export const publishTrip = (tripId) => sendForTrip(tripId, 'POST', 'publish');
export const finishTrip = (tripId) => sendForTrip(tripId, 'POST', 'finish');

export const setVisibility = (tripId, visibility) =>
  sendForTrip(tripId, 'PUT', 'visibility', { visibility });

export const inviteBuddy = (tripId, handle) => sendForTrip(tripId, 'POST', 'people', { handle });
export const removeBuddy = (tripId, userId) => send('DELETE', `/trips/${tripId}/people/${userId}`);

export async function leaveTrip(tripId, userId) {
  await syncTrip(tripId);
  await api(`/trips/${tripId}/people/${userId}`, { method: 'DELETE' });
  await forgetTrip(tripId);
}

export async function answerInvite(tripId, answer) {
  await api(`/invites/${tripId}`, { method: 'PUT', body: { answer } }).finally(refreshRemote);
  await refreshTrips();
}

export const setFollowing = (handle, isFollowing) =>
  send(isFollowing ? 'PUT' : 'DELETE', `/people/${handle}/follow`);
