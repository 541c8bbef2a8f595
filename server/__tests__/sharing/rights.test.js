// Every route, as every kind of caller, on a trip of every status and visibility.
import { randomUUID } from 'node:crypto';
import { API_ROUTES } from '../../src/routes/index.js';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  decide,
  invite,
  join,
  publish,
  requireApproval,
  tripPath,
  uploadedTrip,
} from '../../../test-support/server/sharing.js';
import {
  edit,
  itemAt,
  newTrip,
  plainImage,
  sendEdits,
  setSharing,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
const CALLERS = [
  ...['owner', 'buddy', 'invitee', 'formerBuddy'],
  ...['follower', 'requester', 'removedFollower', 'stranger', 'visitor'],
];
const [MEMBERS, EVERYONE] = [['owner', 'buddy'], CALLERS];
const FOLLOWERS = [...MEMBERS, 'follower'];

const SEEN_BY = [
  ['draft', 'private', MEMBERS],
  ['draft', 'followers', MEMBERS],
  ['draft', 'public', MEMBERS],
  ['live', 'private', MEMBERS],
  ['live', 'followers', FOLLOWERS],
  ['live', 'public', EVERYONE],
  ['published', 'private', MEMBERS],
  ['published', 'followers', FOLLOWERS],
  ['published', 'public', EVERYONE],
];

const TRIP = '/trips/:tripId';
const ITEM = `${TRIP}/media/:itemId`;
const jpeg = await plainImage().jpeg().toBuffer();

/** Answered 200 for those who see the trip, and 404 for the rest. */
const READS = [`GET ${TRIP}`, `GET ${TRIP}/people`, `GET ${ITEM}`];

/** They name the trip, or do not, for those who may ask. */
const LISTS = {
  'GET /people/:handle': ({ sees }) => sees,
  'GET /people/:handle/magnets': ({ sees }) => sees,
  'GET /explore': ({ status, visibility }) => status !== 'draft' && visibility === 'public',
  'GET /trips': ({ who }) => MEMBERS.includes(who),
  'GET /invites': ({ who }) => who === 'invitee',
  'GET /me/left-trips': ({ who }) => who === 'formerBuddy',
};

const firstItem = (_cast, { itemId }) => ({ itemIds: [itemId] });

/** A visitor gets 401, and anyone not named 404. The owner goes last, and deletes last. */
const GUARDED = {
  [`GET ${TRIP}/landmarks`]: { owner: 200, buddy: 200 },
  [`POST ${TRIP}/edits`]: { owner: 200, buddy: 200, body: () => ({ edits: [edit('closeUndo')] }) },
  [`POST ${TRIP}/paths`]: { owner: 200, buddy: 200 },
  // The owner gets as far as the rules: no stop comes before the first, and the buddies differ.
  [`POST ${TRIP}/split`]: {
    owner: 409,
    buddy: 403,
    body: (_cast, { itemId }) => ({ stop: [itemId], newTripId: randomUUID() }),
  },
  [`POST ${TRIP}/join`]: {
    owner: 409,
    buddy: 403,
    body: (_cast, { otherTripId }) => ({ otherTripId }),
  },
  [`POST ${ITEM}/slot`]: { owner: 200, buddy: 403 },
  [`PUT ${ITEM}`]: { owner: 204, buddy: 403, body: () => jpeg },
  [`POST ${ITEM}/uploaded`]: { owner: 204, buddy: 403 },
  [`POST ${TRIP}/media/slots`]: { owner: 200, buddy: 403, body: firstItem },
  [`POST ${TRIP}/media/uploaded`]: { owner: 200, buddy: 403, body: firstItem },
  [`POST ${TRIP}/people`]: {
    owner: 204,
    buddy: 403,
    body: ({ extra }) => ({ handle: extra.handle }),
  },
  [`DELETE ${TRIP}/people/:userId`]: { owner: 204, buddy: 403 },
  'PUT /invites/:tripId': { invitee: 204, body: () => ({ answer: 'declined' }) },
  'DELETE /me/left-trips/:tripId': { formerBuddy: 204 },
  [`POST ${TRIP}/finish`]: { owner: 204, buddy: 403 },
  [`POST ${TRIP}/publish`]: { owner: 200, buddy: 403 },
  [`PUT ${TRIP}/visibility`]: { owner: 204, buddy: 403, body: () => ({ visibility: 'private' }) },
  [`DELETE ${TRIP}`]: { owner: 204, buddy: 403 },
};

const NEED_AN_ACCOUNT = [
  ...['GET /me', 'PUT /me', 'DELETE /me', 'PUT /me/avatar', 'POST /auth/sign-out'],
  ...['PATCH /me', 'PUT /me/password', 'GET /me/storage'],
  ...['GET /people', 'PUT /people/:handle/follow', 'DELETE /people/:handle/follow'],
  ...[
    'GET /me/follows/:list',
    'PUT /me/followers/:userId',
    'PUT /me/approval',
    'GET /me/left-trips',
  ],
  ...['GET /trips', 'GET /invites', 'GET /uploads/wanted', `POST ${TRIP}/standing`],
];
const ABOUT_NO_TRIP = /^\w+ \/(auth|avatars|places|music)\b/;

async function setScene(status, visibility) {
  const cast = { visitor: server.visitor };
  for (const who of [...CALLERS.slice(0, -1), 'extra']) cast[who] = await server.newUser();
  const { owner, buddy, invitee, formerBuddy, follower, requester, removedFollower, extra } = cast;
  const trip = await uploadedTrip(owner);
  await join(owner, trip, buddy);
  await invite(owner, trip, invitee.handle).expect(204);
  await join(owner, trip, formerBuddy);
  await sendEdits(formerBuddy, trip.id, [edit('addItems', { items: [itemAt()] })]).expect(200);
  await owner.delete(tripPath(trip, `/people/${formerBuddy.id}`)).expect(204);
  const follow = (user) => user.put(`/api/people/${owner.handle}/follow`).expect(204);
  await follow(follower);
  await follow(removedFollower);
  await decide(owner, removedFollower, 'remove');
  // Being followed by the owner, or following a buddy, gives no right.
  await owner.put(`/api/people/${cast.stranger.handle}/follow`).expect(204);
  await cast.stranger.put(`/api/people/${buddy.handle}/follow`).expect(204);
  await requireApproval(owner);
  await follow(requester);
  await publish(owner, trip).expect(200);
  await setSharing(server, trip.id, { status, visibility });
  const params = {
    tripId: trip.id,
    itemId: trip.items[0].id,
    handle: owner.handle,
    userId: extra.id,
    otherTripId: (await newTrip(owner)).id,
  };
  return { cast, params };
}

function call(caller, route, params, body) {
  const [method, path] = route.split(' ');
  const address = `/api${path.replace(/:(\w+)/g, (_, name) => params[name])}`;
  return caller[method.toLowerCase()](address).send(body);
}

test.each(SEEN_BY)('a %s, %s trip', async (status, visibility, seers) => {
  const { cast, params } = await setScene(status, visibility);
  const [got, wanted] = [{}, {}];
  const record = (key, value, expected) => ([got[key], wanted[key]] = [value, expected]);

  for (const who of CALLERS) {
    const sees = seers.includes(who);
    const isMember = MEMBERS.includes(who);
    for (const route of [...READS, ...Object.keys(LISTS)]) {
      const { status: code, text = '' } = await call(cast[who], route, params);
      const isListed = LISTS[route]?.({ who, sees, status, visibility });
      if (route in LISTS) record(`${who} ${route}`, text.includes(params.tripId), isListed);
      else record(`${who} ${route}`, code, sees ? 200 : 404);
      if (!isMember) record(`${who} ${route} leaks`, /41\.890|asset-|"phone"/.test(text), false);
    }
    const profile = await call(cast[who], 'GET /people/:handle', params);
    record(`${who} magnets`, profile.body.magnetCount, sees ? 3 : 0);
  }

  for (const [route, rule] of Object.entries(GUARDED)) {
    for (const who of [...CALLERS].reverse()) {
      const answer = await call(cast[who], route, params, rule.body?.(cast, params));
      record(`${who} ${route}`, answer.status, rule[who] ?? (who === 'visitor' ? 401 : 404));
    }
  }
  expect(got).toEqual(wanted);
});

test('a hidden trip answers just as a missing one', async () => {
  const { cast, params } = await setScene('published', 'private');
  for (const route of [...READS, ...Object.keys(GUARDED)]) {
    const ask = (ids) => call(cast.stranger, route, ids, GUARDED[route]?.body?.(cast, ids));
    const [hidden, missing] = [await ask(params), await ask({ ...params, tripId: randomUUID() })];
    expect([route, hidden.status, hidden.text]).toEqual([route, missing.status, missing.text]);
  }
});

test.each(NEED_AN_ACCOUNT)('%s needs an account', async (route) => {
  expect(
    (
      await call(server.visitor, route, {
        handle: 'ana',
        list: 'followers',
        tripId: randomUUID(),
        userId: randomUUID(),
      })
    ).status,
  ).toBe(401);
});

test('no route is missing from these tables', () => {
  const served = API_ROUTES.flatMap((routes) => routes(server.context).stack)
    .filter((layer) => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((m) => `${m.toUpperCase()} ${route.path}`),
    );
  const tried = [...READS, ...Object.keys({ ...LISTS, ...GUARDED }), ...NEED_AN_ACCOUNT];
  expect(served).toEqual(expect.arrayContaining(tried));
  expect(served.filter((route) => !tried.includes(route) && !ABOUT_NO_TRIP.test(route))).toEqual(
    [],
  );
});
