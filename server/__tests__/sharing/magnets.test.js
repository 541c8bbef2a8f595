import pRetry from 'p-retry';
import { DAY_MS } from '#core/time';
import { drawMagnetArt } from '../../src/services/landShapes.js';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  fridgeOf,
  join,
  publish,
  show,
  tripPath,
  uploadAll,
  uploadedTrip,
} from '../../../test-support/server/sharing.js';
import {
  edit,
  itemAt,
  itemsAt,
  newTrip,
  ROME,
  sendEdits,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
const PARIS = { lat: 48.8584, lon: 2.2945 };
const ITALY = ['Florence', 'Italy', 'Rome'];
const names = (magnets) => magnets.map((magnet) => magnet.name).sort();
// The award after an upload runs once the upload has been answered.
const eventually = (check) => pRetry(check, { retries: 200, factor: 1, minTimeout: 50 });

async function addPhotos(user, trip, items) {
  await sendEdits(user, trip.id, [edit('addItems', { items })]).expect(200);
  await uploadAll(user, trip, items);
}

test('ten photos in two cities earn two city magnets and a country, once', async () => {
  const ana = await server.newUser();
  const trip = await uploadedTrip(ana);
  expect(await fridgeOf(ana)).toEqual([]);
  expect(names((await publish(ana, trip).expect(200)).body.magnets)).toEqual(ITALY);

  await sendEdits(ana, trip.id, [edit('renameStop', { stop: [trip.items[0].id], name: 'Oz' })]);
  expect((await publish(ana, trip)).body).toEqual({ magnets: [], photoCount: 10 });
  expect(await fridgeOf(ana)).toMatchObject([
    { type: 'city', name: 'Florence', country: 'Italy', trip: { id: trip.id } },
    { type: 'city', name: 'Rome' },
    { type: 'country', name: 'Italy', placeKey: 'IT' },
  ]);
});

test('requests that race, on two trips to the same places, earn each place once', async () => {
  const ana = await server.newUser();
  const trips = [await uploadedTrip(ana), await uploadedTrip(ana)];
  const answers = await Promise.all([...trips, ...trips].map((t) => publish(ana, t).expect(200)));
  expect(names(answers.flatMap(({ body }) => body.magnets))).toEqual(ITALY);
  expect(names(await fridgeOf(ana))).toEqual(ITALY);
});

test('nine photos earn nothing, and the tenth earns when it arrives', async () => {
  const ana = await server.newUser();
  const trip = await uploadedTrip(ana, { items: itemsAt(ROME, 9) });
  expect((await publish(ana, trip)).body).toEqual({ magnets: [], photoCount: 9 });

  await addPhotos(ana, trip, itemsAt(PARIS, 1, 9));
  await eventually(async () =>
    expect(names(await fridgeOf(ana))).toEqual(['France', 'Italy', 'Paris', 'Rome']),
  );
});

test('a photo of a published trip that is placed later earns, once Undo cannot take it back', async () => {
  const ana = await server.newUser();
  const trip = await uploadedTrip(ana);
  const item = itemAt();
  await addPhotos(ana, trip, [item]);
  await publish(ana, trip).expect(200);

  const pin = { ...PARIS, timeZone: 'Europe/Paris' };
  await sendEdits(ana, trip.id, [edit('pinItems', { itemIds: [item.id], pin, undoable: true })]);
  expect(names(await fridgeOf(ana))).toEqual(ITALY);
  await sendEdits(ana, trip.id, [edit('closeUndo')]);
  expect(names(await fridgeOf(ana))).toEqual([...ITALY, 'France', 'Paris'].sort());
});

describe('a stray photo that is added to a published trip', () => {
  const WITH_PARIS = [...ITALY, 'France', 'Paris'].sort();
  let ana, trip, stray;
  const remove = (more) =>
    sendEdits(ana, trip.id, [edit('removeItems', { itemIds: [stray.id], ...more })]).expect(200);
  const bothFridges = async () =>
    [await fridgeOf(ana), await fridgeOf(ana, server.visitor)].map(names);

  beforeEach(async () => {
    ana = await server.newUser();
    trip = await uploadedTrip(ana);
    await show(ana, trip, 'public');
    await publish(ana, trip).expect(200);
    [stray] = itemsAt(PARIS, 1, 9);
    await addPhotos(ana, trip, [stray]);
    await eventually(async () => expect(await bothFridges()).toEqual([WITH_PARIS, WITH_PARIS]));
  });

  test('takes its magnets along, and Undo brings them back', async () => {
    await remove({ undoable: true });
    expect(await bothFridges()).toEqual([ITALY, ITALY]);
    const { editId } = (await ana.get(tripPath(trip))).body.trip.undoLog[0];
    await sendEdits(ana, trip.id, [edit('undo', { editId })]).expect(200);
    expect(await bothFridges()).toEqual([WITH_PARIS, WITH_PARIS]);
  });

  test('leaves them to their owner alone after a day', async () => {
    await server.db('magnets').where({ user_id: ana.id }).decrement('kept_from', DAY_MS);
    await remove();
    expect(await bothFridges()).toEqual([WITH_PARIS, ITALY]);
  });
});

test('an upload earns nothing while Undo can move its photo', async () => {
  const ana = await server.newUser();
  const trip = await uploadedTrip(ana);
  await publish(ana, trip).expect(200);
  const items = [itemAt()];
  const pin = { ...PARIS, timeZone: 'Europe/Paris' };
  await sendEdits(ana, trip.id, [
    edit('addItems', { items }),
    edit('pinItems', { itemIds: [items[0].id], pin, undoable: true }),
  ]);
  await uploadAll(ana, trip, items);
  const checked = server.db('magnet_trips').where({ trip_id: trip.id, place_key: 'FR' });
  await eventually(async () => expect(await checked.clone()).toHaveLength(1));
  expect(names(await fridgeOf(ana))).toEqual(ITALY);
});

test.each(['private', 'deleted'])(
  'a magnet from a %s trip shows once a public trip goes there, as that trip’s',
  async (fate) => {
    const ana = await server.newUser();
    const [first, second] = [await uploadedTrip(ana), await uploadedTrip(ana)];
    await publish(ana, first).expect(200);
    await server.db('magnets').where({ user_id: ana.id }).update({ earned_at: 1000 });
    if (fate === 'deleted') await ana.delete(tripPath(first)).expect(204);
    await show(ana, second, 'public');
    expect((await publish(ana, second)).body.magnets).toEqual([]);

    const shown = await fridgeOf(ana, server.visitor);
    expect(names(shown)).toEqual(ITALY);
    expect(shown.filter((each) => each.trip.id !== second.id || each.earnedAt === 1000)).toEqual(
      [],
    );
    await show(ana, second, 'private');
    expect(await fridgeOf(ana, server.visitor)).toEqual([]);
  },
);

test('Publish waits for the owner’s photos on the route, not for the tray or a buddy', async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const placed = itemsAt(ROME, 2);
  const trip = await newTrip(ana, { items: [...placed, itemAt()] });
  await join(ana, trip, ben);
  await sendEdits(ben, trip.id, [edit('addItems', { items: itemsAt(ROME, 1) })]);
  await uploadAll(ana, trip, [placed[0]]);
  const { body } = await publish(ana, trip).expect(409);
  expect(body.error.message).toMatch('1 of your photos');
  await uploadAll(ana, trip, [placed[1]]);
  await publish(ana, trip).expect(200);
});

test('a buddy earns only by adding a photo', async () => {
  const [ana, ben, cy] = [await server.newUser(), await server.newUser(), await server.newUser()];
  const trip = await uploadedTrip(ana);
  await join(ana, trip, ben);
  await join(ana, trip, cy);
  await addPhotos(ben, trip, itemsAt(ROME, 1));
  await publish(ana, trip).expect(200);
  expect([names(await fridgeOf(ben)), await fridgeOf(cy)]).toEqual([ITALY, []]);
});

test('magnets outlive their trip, for their owner alone, and are not earned again', async () => {
  const ana = await server.newUser();
  const trip = await uploadedTrip(ana);
  await show(ana, trip, 'public');
  await publish(ana, trip);
  expect(await fridgeOf(ana, server.visitor)).toHaveLength(3);

  await ana.delete(tripPath(trip)).expect(204);
  expect((await fridgeOf(ana)).map((magnet) => magnet.trip)).toEqual([null, null, null]);
  expect(await fridgeOf(ana, server.visitor)).toEqual([]);
  expect((await publish(ana, await uploadedTrip(ana))).body.magnets).toEqual([]);
});

test('a trip without a stop, and one that is still live, say why they are not published', async () => {
  const ana = await server.newUser();
  const reason = async (trip) => (await publish(ana, trip).expect(409)).body.error.message;
  expect(await reason(await newTrip(ana, { items: [itemAt()] }))).toMatch('at least one stop');

  const live = await uploadedTrip(ana, { status: 'live' });
  expect(await reason(live)).toMatch('Finish');
  await ana.post(tripPath(live, '/finish')).expect(204);
  await publish(ana, live).expect(200);
  await ana.post(tripPath(live, '/finish')).expect(204);
  expect((await ana.get(tripPath(live))).body.trip.status).toBe('published');
});

test('a magnet is drawn from its own land', () => {
  const city = (countryCode, lat, lon) => drawMagnetArt({ type: 'city', countryCode, lat, lon });
  const [seattle, miami] = [city('US', 47.6, -122.3), city('US', 25.8, -80.2)];
  expect(seattle.outline).toBe(drawMagnetArt({ type: 'country', countryCode: 'US' }).outline);
  expect(seattle.star.x).toBeLessThan(miami.star.x - 50);
  expect(seattle.star.y).toBeLessThan(miami.star.y - 30);

  const others = [city('US', 21.3, -157.9), city('RE', -20.9, 55.5), city('FR', 48.9, 2.3)];
  const all = [seattle, ...others, city('VA', 41.9, 12.45)];
  expect(new Set(all.map((art) => art.outline)).size).toBe(all.length);
});

test("a buddy's magnets show again as soon as they are back on the trip", async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const trip = await uploadedTrip(ana);
  await join(ana, trip, ben);
  await addPhotos(ben, trip, itemsAt(ROME, 1));
  await publish(ana, trip).expect(200);
  await ana.delete(`${tripPath(trip)}/people/${ben.id}`).expect(204);
  await show(ana, trip, 'public');
  expect(await fridgeOf(ben, server.visitor)).toEqual([]);
  await join(ana, trip, ben);
  expect(names(await fridgeOf(ben, server.visitor))).toEqual(ITALY);
});
