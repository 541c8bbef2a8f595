import { buildRoute, TRIP_FORMAT } from '#core/route';
import { summarize } from '#core/sharing';
import { withChanges } from '#core/sync';
import { DAY_MS } from '#core/time';
import { tidyUp } from '../../src/services/housekeeping.js';
import { viewFromOutside } from '../../src/services/outsiders.js';
import { loadTrip, preparePages } from '../../src/services/tripStore.js';
import { openContext } from '../../src/context.js';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  edit,
  FLORENCE,
  itemAt,
  itemsAt,
  newTrip,
  ROME,
  sendEdits,
} from '../../../test-support/server/trips.js';

const server = serveForTests({ isOnDisk: true, config: { threadSizes: [] } });
let ana;
beforeEach(async () => {
  ana = await server.newUser();
});

const read = async (id) => (await ana.get(`/api/trips/${id}`).expect(200)).body;
const findRow = (id) => server.db('trips').where({ id }).first();
const findPages = (id) => server.db('trip_pages').where({ trip_id: id });

/** Runs `use(db)` as another server would, which has no trip open. */
async function onAnotherServer(use) {
  const context = await openContext(server.context.config);
  return use(context.db).finally(context.close);
}

test('a small edit writes little, and another server reads only that', async () => {
  const { id, items } = await newTrip(ana, { items: itemsAt(ROME, 300) });
  await onAnotherServer(async (db) => {
    const first = await loadTrip(db, id);
    for (const { id: itemId } of items.slice(0, 3)) {
      await sendEdits(ana, id, [edit('setFavorite', { itemId, isFavorite: true, undoable: true })]);
      const { trip, version } = await read(id);
      expect(JSON.stringify(await findPages(id).where({ version })).length).toBeLessThan(3000);
      expect(await loadTrip(db, id)).toEqual(trip);
      expect((await loadTrip(db, id)).items).toBe(first.items);
    }
  });
});

test('only recent changes are kept, and a device that keeps up notices nothing', async () => {
  const { id, ...first } = await newTrip(ana);
  let { trip, version } = first;
  for (let day = 5; day < 15; day += 1) {
    await sendEdits(ana, id, [edit('addItems', { items: itemsAt(ROME, 30, day) })]);
    const { body } = await ana.get(`/api/trips/${id}?known=${version}`);
    [trip, version] = [body.changes.reduce(withChanges, trip), body.version];
  }
  expect((await ana.get(`/api/trips/${id}?known=${first.version}`)).body.trip).toEqual(trip);
  expect(await onAnotherServer((db) => loadTrip(db, id))).toEqual(trip);
});

test('nothing is left of a photo once its removal is final', async () => {
  const secret = itemAt({ ...FLORENCE, camera: 'Secret camera' });
  const { id } = await newTrip(ana);
  const isStored = async () => {
    const changes = await server.db('trip_changes').where({ trip_id: id });
    return JSON.stringify([await findPages(id), changes]).includes(secret.camera);
  };
  await sendEdits(ana, id, [edit('addItems', { items: [secret] })]);
  await sendEdits(ana, id, [edit('removeItems', { itemIds: [secret.id], undoable: true })]);
  expect(await isStored()).toBe(true);
  await sendEdits(ana, id, [edit('closeUndo')]);
  expect(await isStored()).toBe(false);
});

test('after each small edit and its Undo, both summaries are those of the whole route', async () => {
  const inTheWild = itemsAt({ lat: 25.5, lon: 12 }, 2, 6);
  const items = [...itemsAt(ROME, 2), ...inTheWild, itemAt()];
  const { id } = await newTrip(ana, { items });
  const edits = [
    ['renameStop', { stop: [inTheWild[0].id], name: 'The dunes' }],
    ['setFavorite', { itemId: items[3].id, isFavorite: true }],
    ['setMode', { from: [items[0].id], to: [items[2].id], mode: 'bus' }],
    ['setTitle', { title: 'South' }],
    ['setCover', { itemId: items[4].id }],
    ['setCover', { itemId: items[1].id }],
  ].map(([type, fields]) => edit(type, { ...fields, undoable: true }));
  const undos = edits.map((each) => edit('undo', { editId: each.id })).reverse();
  for (const each of [...edits, ...undos]) {
    const { trip, refusals } = (await sendEdits(ana, id, [each])).body;
    const row = await findRow(id);
    expect([refusals, JSON.parse(row.summary), JSON.parse(row.outsider_summary)]).toEqual([
      [],
      summarize(buildRoute(trip)),
      viewFromOutside(trip).summary,
    ]);
  }
});

/** Stores a trip as another release would have: changed by `change`, and of that one's edition. */
async function storeAs(id, change) {
  const trip = change(await loadTrip(server.db, id));
  const version = crypto.randomUUID();
  const summary = JSON.stringify(summarize(buildRoute(trip)));
  const columns = { version, summary, outsider_summary: summary, edition: 'another' };
  await server.db('trips').where({ id }).update(columns);
  await server.db('trip_changes').where({ trip_id: id }).delete();
  await findPages(id).delete();
  await preparePages(trip, version).write(server.db);
  return { trip, version };
}

describe('a trip that was named from older data', () => {
  let id, old, updatedAt;
  const listNames = (trip) => buildRoute(trip).stops.map((stop) => stop.name);

  beforeEach(async () => {
    const made = await newTrip(ana);
    const rename = edit('renameStop', { stop: [made.items[0].id], name: 'Our flat' });
    id = made.id;
    ({ updatedAt } = (await sendEdits(ana, id, [rename])).body);
    const misname = ([key, place]) => [key, { ...place, name: 'Nowhere', city: 'Nowhere' }];
    old = await storeAs(id, (trip) => ({
      ...trip,
      places: Object.fromEntries(Object.entries(trip.places).map(misname)),
    }));
  });

  test("reaches a device with today's names and the user's own", async () => {
    expect(listNames(old.trip)).toEqual(['Our flat', 'Nowhere']);
    const { body } = await ana.get(`/api/trips/${id}?known=${old.version}`);
    const [own, found] = buildRoute(body.changes.reduce(withChanges, old.trip)).stops;
    expect([own.name, found.city]).toEqual(['Our flat', 'Florence']);
  });

  test('is listed with a new summary, in its old place', async () => {
    const { trips } = (await ana.get('/api/trips')).body;
    expect(trips).toMatchObject([{ title: 'Rome and Florence', updatedAt }]);
  });

  test('is refreshed by the server itself when nobody asks', async () => {
    await tidyUp(server.context);
    expect(JSON.parse((await findRow(id)).outsider_summary).title).toBe('Rome and Florence');
  });
});

describe('between versions', () => {
  const titled = () => edit('setTitle', { title: 'Changed' });

  test.each([
    [-1, 'app_outdated'],
    [1, 'server_outdated'],
  ])('an app whose format differs by %d is told %s, and its edit can wait', async (gap, code) => {
    const { id, version } = await newTrip(ana);
    const edits = [titled()];
    const send = (format) => sendEdits(ana, id, edits).set('Trip-Format', `${format}`);
    expect((await send(TRIP_FORMAT + gap).expect(409)).body.error.code).toBe(code);
    expect((await read(id)).version).toBe(version);
    const { body } = await send(TRIP_FORMAT).expect(200);
    expect(body).toMatchObject({ format: TRIP_FORMAT, trip: { details: { title: 'Changed' } } });
  });

  test('a trip that a later server stored is listed, and neither opened nor changed', async () => {
    const { id } = await newTrip(ana);
    const { version } = await storeAs(id, (trip) => ({ ...trip, format: TRIP_FORMAT + 1 }));
    for (const call of [() => ana.get(`/api/trips/${id}`), () => sendEdits(ana, id, [titled()])]) {
      expect((await call().expect(409)).body.error.code).toBe('server_outdated');
    }
    expect((await ana.get('/api/trips')).body.trips).toMatchObject([{ id, version }]);
  });

  test('the hourly round goes on past a trip that a later server stored', async () => {
    const trips = [await newTrip(ana), await newTrip(ana)];
    for (const { id } of trips) await sendEdits(ana, id, [{ ...titled(), undoable: true }]);
    await storeAs(trips[0].id, (trip) => ({ ...trip, format: TRIP_FORMAT + 1 }));
    await tidyUp(server.context, Date.now() + 2 * DAY_MS);
    expect((await read(trips[1].id)).trip.undoLog).toEqual([]);
  });
});
