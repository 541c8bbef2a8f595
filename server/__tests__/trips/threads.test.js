import { BroadcastChannel } from 'node:worker_threads';
import { jest } from '@jest/globals';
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
import { dieWhenTold, dieWhileWriting } from './threadTasks.js';

const server = serveForTests({
  env: { LOG_LEVEL: 'silent' },
  isOnDisk: true,
  config: { threadSizes: [6, 12] },
});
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

test('photos that wait for Undo, and those of a trip that is taken in, count for the thread', async () => {
  async function expectInThread(call) {
    const [before] = countTasks();
    await call;
    expect(countTasks()[0]).toBe(before + 1);
  }
  const { id, items } = await newLargeTrip();
  const removal = edit('removeItems', { itemIds: items.map((item) => item.id), undoable: true });
  await sendEdits(ana, id, [removal]).expect(200);
  await expectInThread(sendEdits(ana, id, [edit('undo', { editId: removal.id })]).expect(200));

  const small = await newTrip(ana, { items: itemsAt(ROME, 1) });
  await expectInThread(
    ana.post(`/api/trips/${small.id}/join`).send({ otherTripId: id }).expect(204),
  );
});

test('an edit in a thread is answered though a discarded folder cannot be removed', async () => {
  const { id, items } = await newLargeTrip();
  await server.db('discarded_folders').insert({ folder: 'x'.repeat(5000) });
  await sendEdits(ana, id, [edit('removeItems', { itemIds: [items[0].id] })]).expect(200);
  expect(await server.db('discarded_folders').delete()).toBe(2);
});

describe('a thread that dies is replaced, and the trip is whole', () => {
  let id;
  beforeEach(async () => ({ id } = await newLargeTrip()));
  async function expectWhole() {
    const { body } = await sendEdits(ana, id, [edit('setTitle', { title: 'On' })]).expect(200);
    expect(Object.keys(body.trip.items)).toHaveLength(10);
  }

  test('in mid-write', async () => {
    await expect(dieWhileWriting(server.context, id)).rejects.toThrow('exited');
    await expectWhole();
  });

  test('between tasks', async () => {
    const logged = new Promise((resolve) => {
      jest.spyOn(server.context.log, 'error').mockImplementationOnce(resolve);
    });
    await dieWhenTold(server.context, id, id);
    const channel = new BroadcastChannel(id);
    channel.postMessage('now');
    channel.close();
    expect((await logged).stack).toMatch('Between tasks');
    await expectWhole();
  });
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
