import { buildRoute } from '#core/route';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  edit,
  itemsAt,
  newTrip,
  ROME,
  sendEdits,
  upload,
} from '../../../test-support/server/trips.js';

const server = serveForTests({ isOnDisk: true, config: { threadSizes: [6, 12] } });
let ana;
beforeEach(async () => {
  ana = await server.newUser();
});

const countTasks = () => server.context.threads.map(({ pool }) => pool.completed);
const newLargeTrip = () => newTrip(ana, { items: itemsAt(ROME, 10) });

test('a trip passes from thread to thread as it grows and shrinks, and loses no edit', async () => {
  const { id } = await newTrip(ana);
  const send = async (...fields) => (await sendEdits(ana, id, [edit(...fields)]).expect(200)).body;
  const [some, more] = [itemsAt(ROME, 4, 5), itemsAt(ROME, 4, 6)];
  expect(countTasks()).toEqual([0, 0]);
  await send('addItems', { items: some });
  expect(countTasks()).toEqual([1, 0]);
  await send('addItems', { items: more });
  await send('removeItems', { itemIds: [...some, ...more.slice(1)].map((item) => item.id) });
  const { trip } = await send('setTitle', { title: 'Small again' });
  expect(countTasks()).toEqual([1, 2]);
  expect(buildRoute(trip)).toMatchObject({ title: 'Small again', stopCount: 3 });
  expect(Object.keys(trip.items).slice(4)).toEqual([more[0].id]);
});

test('edits of large and small trips at the same time are all stored', async () => {
  const trips = [await newTrip(ana), await newLargeTrip()];
  const rename = ({ id }) =>
    sendEdits(ana, id, [edit('setTitle', { title: crypto.randomUUID(), undoable: true })]);
  await Promise.all(Array.from({ length: 40 }, (_, at) => rename(trips[at % 2]).expect(200)));
  for (const { id } of trips) {
    expect((await ana.get(`/api/trips/${id}`)).body.trip.undoLog).toHaveLength(20);
  }
});

test('a large trip is refused, published and shown as a small one is', async () => {
  const { id, items } = await newLargeTrip();
  await sendEdits(await server.newUser(), id, [edit('closeUndo')]).expect(404);
  const { error } = (await ana.post(`/api/trips/${id}/publish`).expect(409)).body;
  expect(error).toEqual({ code: 'cannot_publish', message: expect.stringMatching(/^10 of your/) });

  for (const item of items) await upload(ana, id, item.id);
  await ana.put(`/api/trips/${id}/visibility`).send({ visibility: 'public' }).expect(204);
  expect((await ana.post(`/api/trips/${id}/publish`).expect(200)).body.magnets).toHaveLength(2);
  expect((await server.visitor.get(`/api/trips/${id}`).expect(200)).body.route.stopCount).toBe(1);
});
