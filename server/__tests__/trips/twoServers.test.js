import { openContext } from '../../src/context.js';
import { listen } from '../../src/listen.js';
import { callerOf, serveForTests } from '../../../test-support/server/server.js';
import {
  edit,
  itemsAt,
  mediaPath,
  newTrip,
  ROME,
  sendEdits,
  upload,
} from '../../../test-support/server/trips.js';

// SQLite serves one process, so there these run against one server reached twice.
const first = serveForTests();
let second, ana, anaThere;

beforeAll(async () => {
  const { config } = first.context;
  second = config.databaseUrl && (await listen(await openContext(config)));
});
afterAll(() => second?.stop());
beforeEach(async () => {
  ana = await first.newUser();
  anaThere = callerOf((second ?? first).url, ana.token);
});

const byTurns = (at) => (at % 2 ? ana : anaThere);

test('edits that race through two servers are all applied, each once', async () => {
  const { id, items } = await newTrip(ana);
  const edits = Array.from({ length: 12 }, (_, at) =>
    edit('setFavorite', { itemId: items[at % 4].id, isFavorite: true, undoable: true }),
  );
  const twice = edits.flatMap((each) => [each, each]);
  await Promise.all(twice.map((each, at) => sendEdits(byTurns(at), id, [each]).expect(200)));
  const { trip } = (await anaThere.get(`/api/trips/${id}`)).body;
  expect(trip.undoLog.map((step) => step.editId).sort()).toEqual(edits.map((e) => e.id).sort());
});

test('a trip that is created through both at once is created once, as asked', async () => {
  const tripId = crypto.randomUUID();
  const edits = [
    edit('createTrip', { tripId, status: 'live' }),
    edit('addItems', { items: itemsAt(ROME, 3) }),
  ];
  const send = (at) => sendEdits(byTurns(at), tripId, edits).expect(200);
  const answers = await Promise.all([0, 1, 2, 3].map(send));
  expect(answers.flatMap(({ body }) => body.refusals)).toEqual([]);
  expect((await ana.get('/api/trips')).body.trips).toMatchObject([
    { status: 'live', itemCount: 3 },
  ]);
});

test('a picture sent to one server is served by the other', async () => {
  const { id, items } = await newTrip(ana);
  await upload(ana, id, items[0].id);
  await anaThere.get(mediaPath(id, items[0].id)).expect(200);
});
