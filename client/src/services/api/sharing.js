import { API_URL } from '../../config';
import { api, withQuery } from './request';
import { tripPath } from './trips';

const personPath = (handle) => `/people/${encodeURIComponent(handle)}`;

export const tripLink = (tripId) => API_URL + tripPath(tripId);
export const avatarLink = ({ avatarUrl }) => avatarUrl && API_URL + avatarUrl;

export const publishTrip = (tripId) => api(`${tripPath(tripId)}/publish`, { method: 'POST' });
export const finishTrip = (tripId) => api(`${tripPath(tripId)}/finish`, { method: 'POST' });
export const setVisibility = (tripId, visibility) =>
  api(`${tripPath(tripId)}/visibility`, { method: 'PUT', body: { visibility } });

export const fetchMembers = (tripId, options) => api(`${tripPath(tripId)}/people`, options);
export const inviteBuddy = (tripId, handle) =>
  api(`${tripPath(tripId)}/people`, { method: 'POST', body: { handle } });
export const removeMember = (tripId, userId) =>
  api(`${tripPath(tripId)}/people/${userId}`, { method: 'DELETE' });
export const fetchLeftTrips = (options) => api('/me/left-trips', options);
export const takeOutPhotos = (tripId) => api(`/me/left-trips/${tripId}`, { method: 'DELETE' });
export const fetchInvites = (options) => api('/invites', options);
export const answerInvite = (tripId, answer) =>
  api(`/invites/${tripId}`, { method: 'PUT', body: { answer } });

export const fetchPublicTrips = (after, options) => api(withQuery('/explore', { after }), options);
export const findPeople = (q, options) => api(withQuery('/people', { q }), options);
export const fetchProfile = (handle, options) => api(personPath(handle), options);
export const fetchMagnets = (handle, options) => api(`${personPath(handle)}/magnets`, options);
export const fetchFollows = (list, after, options) =>
  api(withQuery(`/me/follows/${list}`, { after }), options);
export const decideOnFollower = (userId, decision) =>
  api(`/me/followers/${userId}`, { method: 'PUT', body: { decision } });
export const setApproval = (approvesFollowers) =>
  api('/me/approval', { method: 'PUT', body: { approvesFollowers } });
export const setFollowing = (handle, isFollowing) =>
  api(`${personPath(handle)}/follow`, { method: isFollowing ? 'PUT' : 'DELETE' });
