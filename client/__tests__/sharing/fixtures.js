import { randomUUID } from 'node:crypto';
import { applyEdit, createTrip, buildRoute } from '#core/route';
import { summarize } from '#core/sharing';
import { backend, listing } from '../support/backend';
import { itemOf } from '../support/trips';

export const BEN = {
  id: randomUUID(),
  handle: 'ben',
  displayName: 'Ben',
  avatarUrl: '/api/avatars/1',
};

export const magnet = (name, fields) => ({
  ...{
    id: name,
    placeKey: name,
    name,
    type: 'city',
    country: 'Italy',
    earnedAt: Date.UTC(2026, 4, 9, 12),
  },
  ...{ outline: 'M0,0 100,0 50,100z', star: { x: 50, y: 40 }, ...fields },
});

/** A stored trip with a photo in Rome and one in Florence, both added on another device. */
export function makeTrip(ownerId, fields) {
  const items = [
    itemOf({ lat: 41.8863, lon: 12.4931, localTime: '2026-05-01T10:00:00' }, 'elsewhere'),
    itemOf({ lat: 43.7739, lon: 11.2608, localTime: '2026-05-02T11:00:00' }, 'elsewhere'),
  ];
  const trip = applyEdit(
    createTrip({ id: randomUUID(), ownerId }),
    { type: 'addItems', items },
    ownerId,
  );
  return { ...trip, details: { title: 'Spring in Italy' }, ...fields };
}

/** Has the backend serve a trip to a member. Returns a function that changes it there. */
export function serveToMember(first, people = []) {
  let version;
  function change(fields) {
    const trip = { ...first, ...fields };
    const before = version;
    version = randomUUID();
    const answer = { access: 'member', version, updatedAt: 1, uploadedCount: 2, trip };
    for (const query of ['', ...[before, version].map((known) => `?known=${known}&updatedAt=1`)]) {
      backend.routes[`GET /trips/${trip.id}${query}`] = answer;
    }
    backend.routes['GET /trips'] = listing([
      { ...summarize(buildRoute(trip)), version, updatedAt: 1 },
    ]);
  }
  change();
  backend.routes[`GET /trips/${first.id}/people`] = { people };
  return change;
}
