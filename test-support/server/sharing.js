import { FLORENCE, itemsAt, newTrip, ROME, upload } from './trips.js';

export const tripPath = (trip, rest = '') => `/api/trips/${trip.id}${rest}`;

export async function uploadAll(user, trip, items = trip.items) {
  for (const item of items) await upload(user, trip.id, item.id);
}

/** A trip with enough photos for magnets, in Rome and Florence, all of them uploaded. */
export async function uploadedTrip(user, options) {
  const items = [...itemsAt(ROME, 5), ...itemsAt(FLORENCE, 5, 4)];
  const trip = await newTrip(user, { items, ...options });
  await uploadAll(user, trip);
  return trip;
}

export const publish = (user, trip) => user.post(tripPath(trip, '/publish'));

export const show = (user, trip, visibility) =>
  user.put(tripPath(trip, '/visibility')).send({ visibility }).expect(204);

export const invite = (owner, trip, handle) =>
  owner.post(tripPath(trip, '/people')).send({ handle });

export const answer = (user, trip, reply) =>
  user.put(`/api/invites/${trip.id}`).send({ answer: reply });

export async function join(owner, trip, buddy) {
  await invite(owner, trip, buddy.handle).expect(204);
  await answer(buddy, trip, 'accepted').expect(204);
}

export const requireApproval = (user, approvesFollowers = true) =>
  user.put('/api/me/approval').send({ approvesFollowers }).expect(204);

export const decide = (user, follower, decision) =>
  user.put(`/api/me/followers/${follower.id}`).send({ decision }).expect(204);

export const profileOf = async (person, viewer = person) =>
  (await viewer.get(`/api/people/${person.handle}`).expect(200)).body;

export const fridgeOf = async (person, viewer = person) =>
  (await viewer.get(`/api/people/${person.handle}/magnets`).expect(200)).body.magnets;
