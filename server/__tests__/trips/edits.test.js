import { randomUUID } from 'node:crypto';
import { buildRoute } from '#core/route';
import { withChanges } from '#core/sync';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  addBuddy,
  edit,
  FLORENCE,
  itemsAt,
  newTrip,
  ROME,
  sendEdits,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
let ana;
beforeEach(async () => {
  ana = await server.newUser();
});

const stored = async (id, user = ana) => (await user.get(`/api/trips/${id}`).expect(200)).body.trip;
const titled = (title, fields) => edit('setTitle', { title, ...fields });

test('a new trip is private, and its stops are named in the same call', async () => {
  const { trip } = await newTrip(ana);
  const route = buildRoute(trip);
  expect(route).toMatchObject({ ownerId: ana.id, visibility: 'private', status: 'draft' });
  expect(route.stops.map((stop) => [stop.name, stop.countryCode])).toEqual([
    ['Rome', 'IT'],
    ['Florence', 'IT'],
  ]);
});

test('edits apply in order, and a repeat changes nothing', async () => {
  const { id } = await newTrip(ana);
  const [first, second] = [titled('First'), titled('Second')];
  const { body } = await sendEdits(ana, id, [first, second, first]).expect(200);
  const { body: again } = await sendEdits(ana, id, [first]).expect(200);
  expect(again.trip.details.title).toBe('Second');
  expect(again.version).toBe(body.version);
});

test('a repeated addition does not bring back a photo that was removed since', async () => {
  const { id } = await newTrip(ana);
  const adding = edit('addItems', { items: itemsAt(ROME, 1, 5) });
  await sendEdits(ana, id, [adding, edit('removeItems', { itemIds: [adding.items[0].id] })]);
  await sendEdits(ana, id, [adding]).expect(200);
  expect(Object.keys((await stored(id)).items)).toHaveLength(4);
});

test('a refused edit is explained, again when repeated, and does not block the next', async () => {
  const { id } = await newTrip(ana);
  const edits = [
    edit('renameStop', { stop: [randomUUID()], name: 'Nowhere' }),
    titled(' '),
    edit('teleport'),
    titled('Italy'),
  ];
  const { body } = await sendEdits(ana, id, edits).expect(200);
  expect(body.refusals).toEqual([
    { editId: edits[0].id, code: 'STOP_GONE', message: 'That stop is no longer part of the trip.' },
    { editId: edits[1].id, code: 'INVALID_EDIT', message: 'title: Enter a title.' },
    expect.objectContaining({ editId: edits[2].id, code: 'INVALID_EDIT' }),
  ]);
  expect(body.trip.details.title).toBe('Italy');
  const { body: again } = await sendEdits(ana, id, edits).expect(200);
  expect(again.refusals).toEqual(expect.arrayContaining(body.refusals));
});

test.each([
  ['no edits', { edits: [] }],
  ['an edit without an id', { edits: [{ type: 'closeUndo' }] }],
  ['too many edits', { edits: Array.from({ length: 51 }, () => edit('closeUndo')) }],
])('a call with %s is refused whole', async (_, body) => {
  const { id } = await newTrip(ana);
  await ana.post(`/api/trips/${id}/edits`).send(body).expect(400);
});

test('a buddy adds photos under their own name, and cannot make the owner’s edits', async () => {
  const [{ id }, ben] = [await newTrip(ana), await server.newUser()];
  await addBuddy(server, id, ben);
  const [item] = itemsAt(FLORENCE, 1, 4);
  const adding = edit('addItems', { items: [{ ...item, addedBy: ana.id }] });
  const { body } = await sendEdits(ben, id, [titled('Mine'), adding]).expect(200);
  expect(body.refusals.map((refusal) => refusal.code)).toEqual(['OWNER_ONLY']);
  expect(body.trip.items[item.id].addedBy).toBe(ben.id);
});

test('a call does a bounded amount of work, and names the edits to send again', async () => {
  const { id } = await newTrip(ana, { items: itemsAt(ROME, 2500) });
  const edits = Array.from({ length: 50 }, (_, at) => titled(`Title ${at}`));
  const { body } = await sendEdits(ana, id, edits).expect(200);
  expect(body.postponedIds).toEqual(edits.slice(40).map((each) => each.id));
  expect(body.trip.details.title).toBe('Title 39');

  const { body: rest } = await sendEdits(ana, id, edits).expect(200);
  expect(rest).toMatchObject({ postponedIds: [], trip: { details: { title: 'Title 49' } } });
});

test('odd characters are stored and read back', async () => {
  const camera = 'Ni\0kon \ud83d';
  const { id, items } = await newTrip(ana, { items: [{ ...itemsAt(ROME, 1)[0], camera }] });
  await sendEdits(ana, id, [titled(' Cafe\u0301\0 \u{1F1EE}\u{1F1F9} ')]).expect(200);
  const trip = await stored(id);
  expect([trip.details.title, trip.items[items[0].id].camera]).toEqual(['Café 🇮🇹', camera]);
});

test('nobody takes over a trip by creating it again', async () => {
  const [{ id }, ben] = [await newTrip(ana), await server.newUser()];
  await addBuddy(server, id, ben, 'pending');
  const edits = [edit('createTrip', { tripId: id, status: 'draft' }), titled('Mine')];
  await sendEdits(ben, id, edits).expect(404);
  expect(await stored(id)).toMatchObject({ ownerId: ana.id, details: {} });
});

test('a trip is made only by a first edit that names it', async () => {
  const id = randomUUID();
  await sendEdits(ana, id, [titled('Italy')]).expect(404);
  await sendEdits(ana, id, [edit('createTrip', { tripId: randomUUID(), status: 'draft' })]).expect(
    404,
  );
  const shouted = id.toUpperCase();
  await sendEdits(ana, shouted, [edit('createTrip', { tripId: shouted, status: 'draft' })]).expect(
    404,
  );
});

test('a deleted trip is not made again by a late repeat', async () => {
  const id = randomUUID();
  const edits = [edit('createTrip', { tripId: id, status: 'draft' })];
  await sendEdits(ana, id, edits).expect(200);
  await Promise.all([ana.delete(`/api/trips/${id}`).expect(204), sendEdits(ana, id, edits)]);
  await sendEdits(ana, id, edits).expect(404);
  expect((await ana.get('/api/trips')).body.trips).toEqual([]);
});

test('of live trips started at once one is live, and the rest are drafts with their photos', async () => {
  const started = await Promise.all([1, 2, 3, 4].map(() => newTrip(ana, { status: 'live' })));
  const drafts = started.filter(({ trip }) => trip.status === 'draft');
  expect(drafts).toHaveLength(3);
  for (const { trip, refusals } of drafts) {
    expect(Object.keys(trip.items)).toHaveLength(4);
    expect(refusals).toEqual([expect.objectContaining({ code: 'ALREADY_LIVE', wasKept: true })]);
  }
});

describe('a device that knows a version', () => {
  test('gets only what changed, also after removing a photo from a large trip', async () => {
    const { id, items, trip, version } = await newTrip(ana, { items: itemsAt(ROME, 2000) });
    const edits = [edit('removeItems', { itemIds: [items[7].id], undoable: true }), titled('Rome')];
    const { body, text } = await sendEdits(ana, id, edits, version).expect(200);
    expect(text.length).toBeLessThan(2000);
    expect(body.changes.reduce(withChanges, trip)).toEqual(await stored(id));
  });

  test('catches up on what other devices did, by reading or by editing', async () => {
    const { id, trip, version } = await newTrip(ana);
    await sendEdits(ana, id, [edit('addItems', { items: itemsAt(ROME, 1, 6) })]);
    await sendEdits(ana, id, [titled('Elsewhere', { undoable: true })]);
    const read = await ana.get(`/api/trips/${id}?known=${version}`).expect(200);
    expect(read.body.changes.reduce(withChanges, trip)).toEqual(await stored(id));
    const edited = await sendEdits(ana, id, [titled('Here')], version).expect(200);
    expect(edited.body.changes.reduce(withChanges, trip)).toEqual(await stored(id));
    const current = await ana.get(`/api/trips/${id}?known=${edited.body.version}`);
    expect(current.body.changes).toEqual([]);
  });

  test('gets the whole trip if the version is unknown or too far behind', async () => {
    const { id, version } = await newTrip(ana);
    await sendEdits(ana, id, [edit('addItems', { items: itemsAt(ROME, 300, 6) })]);
    for (const known of [version, randomUUID()]) {
      const { body } = await ana.get(`/api/trips/${id}?known=${known}`).expect(200);
      expect(Object.keys(body.trip.items)).toHaveLength(304);
    }
  });
});
