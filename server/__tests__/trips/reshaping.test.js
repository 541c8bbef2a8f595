import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { jest } from '@jest/globals';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  fridgeOf,
  publish,
  tripPath,
  uploadAll,
  uploadedTrip,
} from '../../../test-support/server/sharing.js';
import {
  addBuddy,
  itemAt,
  itemsAt,
  mediaFiles,
  mediaPath,
  newTrip,
  ROME,
  setSharing,
  upload,
} from '../../../test-support/server/trips.js';

const server = serveForTests({ env: { LOG_LEVEL: 'silent' } });
let ana, ben, stranger, trip, later;

beforeEach(async () => {
  [ana, ben, stranger] = [await server.newUser(), await server.newUser(), await server.newUser()];
  trip = await uploadedTrip(ana);
  later = { id: randomUUID() };
});
afterEach(() => jest.restoreAllMocks());

const split = (user = ana) =>
  user.post(tripPath(trip, '/split')).send({ newTripId: later.id, stop: [trip.items[5].id] });
const join = (other, user = ana) =>
  user.post(tripPath(trip, '/join')).send({ otherTripId: other.id });
const read = async (each, user = ana) => (await user.get(tripPath(each)).expect(200)).body;
const countFiles = async ({ id }) => (await mediaFiles(server, id)).length;
const makePublic = (each) =>
  setSharing(server, each.id, { status: 'published', visibility: 'public' });

describe('splitting', () => {
  test('moves the pictures to a trip that only the same members see, once', async () => {
    await addBuddy(server, trip.id, ben);
    await makePublic(trip);
    await split().expect(204);
    await split().expect(204);

    const [first, moved] = [trip.items[0].id, trip.items[5].id];
    expect([(await read(trip)).uploadedCount, (await read(later, ben)).uploadedCount]).toEqual([
      5, 5,
    ]);
    expect([await countFiles(trip), await countFiles(later)]).toEqual([10, 10]);
    await ben.get(mediaPath(later.id, moved)).expect(200);
    await stranger.get(mediaPath(trip.id, first)).expect(200);
    await stranger.get(mediaPath(trip.id, moved)).expect(404);
    await stranger.get(mediaPath(later.id, moved)).expect(404);
  });

  test('lets an upload go on in the new trip', async () => {
    trip = await newTrip(ana, { items: trip.items });
    await split().expect(204);
    await upload(ana, later.id, trip.items[5].id);
    await ana.get(mediaPath(later.id, trip.items[5].id)).expect(200);
  });

  test('is the owner’s alone, and takes over no other trip', async () => {
    await addBuddy(server, trip.id, ben);
    await split(ben).expect(403);
    await split(stranger).expect(404);
    later = await newTrip(stranger);
    await split().expect(404);
    expect(Object.keys((await read(later, stranger)).trip.items)).toHaveLength(4);
  });

  test('that fails half way leaves all as it was', async () => {
    jest.spyOn(fs, 'link').mockRejectedValueOnce(Object.assign(new Error(), { code: 'EIO' }));
    await split().expect(500);
    await ana.get(tripPath(later)).expect(404);
    expect([
      (await read(trip)).uploadedCount,
      await countFiles(trip),
      await countFiles(later),
    ]).toEqual([10, 20, 0]);
  });
});

describe('joining', () => {
  let other;
  beforeEach(async () => {
    other = await newTrip(ana, { items: itemsAt(ROME, 2, 20), status: 'live' });
    await uploadAll(ana, other);
  });

  test('makes one private trip with all pictures, once', async () => {
    await makePublic(trip);
    await join(other).expect(204);
    await join(other).expect(204);
    const joined = await read(trip);
    expect(joined).toMatchObject({
      uploadedCount: 12,
      trip: { status: 'live', visibility: 'private' },
    });
    expect([await countFiles(trip), await countFiles(other)]).toEqual([24, 0]);
    await ana.get(mediaPath(trip.id, other.items[0].id)).expect(200);
    await stranger.get(mediaPath(trip.id, other.items[0].id)).expect(404);
    await ana.get(tripPath(other)).expect(404);
  });

  test('shows no outsider a photo that leaves the tray by it', async () => {
    const waiting = itemAt({ utcTime: '2025-05-20T10:30:00Z' });
    trip = await newTrip(ana, { items: [...itemsAt(ROME, 1), waiting] });
    await uploadAll(ana, trip);
    for (const each of [trip, other]) await makePublic(each);
    await join(other).expect(204);
    await stranger.get(mediaPath(trip.id, waiting.id)).expect(404);
  });

  test.each(['accepted', 'pending'])(
    'is refused while a buddy is %s on only one',
    async (state) => {
      await addBuddy(server, other.id, ben, state);
      const { body } = await join(other).expect(409);
      expect(body.error.message).toMatch(`@${ben.handle} is not on both trips`);
      await addBuddy(server, trip.id, ben, state);
      await join(other).expect(204);
    },
  );

  test('needs two trips of one owner', async () => {
    const bens = await newTrip(ben);
    await join(bens).expect(404);
    await addBuddy(server, bens.id, ana);
    await join(bens).expect(403);
    await join(trip).expect(409);
    await join(other, ben).expect(404);
  });

  test('keeps the magnets, and tells only members where the trip went', async () => {
    [trip, other] = [other, trip];
    await publish(ana, other).expect(200);
    await join(other).expect(204);
    expect((await fridgeOf(ana)).map((magnet) => magnet.trip.id)).toEqual(Array(3).fill(trip.id));
    const ask = async (user) =>
      (await user.post(tripPath(other, '/standing')).send({ ownerId: ana.id })).body.joinedTo;
    expect([await ask(ana), await ask(stranger)]).toEqual([trip.id, undefined]);
  });

  test('undoes a split, pictures and all', async () => {
    await split().expect(204);
    await join(later).expect(204);
    expect([(await read(trip)).uploadedCount, await countFiles(trip)]).toEqual([10, 20]);
  });
});
