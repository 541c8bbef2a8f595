import { jest } from '@jest/globals';
import { setTimeout as nextLook } from 'node:timers/promises';
import pino from 'pino';
import { buildRoute } from '#core/route';
import { RETRY_MS } from '../../src/services/landmarks/lookups.js';
import { wakeLookups } from '../../src/services/landmarks/queue.js';
import { startHub } from '../../../test-support/server/hub.js';
import { startTestServer } from '../../../test-support/server/server.js';
import {
  plainPicture,
  TINY_MODEL_FILES,
  TINY_SIGHTS,
  writeTinyModel,
} from '../../../test-support/server/tinyModel.js';
import {
  edit,
  FLORENCE,
  itemAt,
  newTrip,
  sendEdits,
  upload,
} from '../../../test-support/server/trips.js';

let server;
let ana;
beforeEach(async () => {
  server = await startTestServer({ log: pino({ level: 'silent' }) });
  ana = await server.newUser();
});
afterEach(() => {
  jest.restoreAllMocks();
  return server.stop();
});

const installModel = () => writeTinyModel(server.context.config.landmarkModel.folder);
const at = (time, position) => itemAt({ localTime: `2025-05-03T${time}:00`, ...position });

async function show(trip, item, sight) {
  await upload(ana, trip.id, item.id, await plainPicture(TINY_SIGHTS[sight]).jpeg().toBuffer());
}

async function lookupsOnce(trip, isReached = ({ waiting }) => waiting === 0) {
  for (;;) {
    const { body } = await ana.get(`/api/trips/${trip.id}/landmarks`).expect(200);
    if (isReached(body)) return body;
    await nextLook(50);
  }
}

async function placements(trip, ...items) {
  const route = buildRoute((await ana.get(`/api/trips/${trip.id}`)).body.trip);
  return items.map(({ id }) => route.items[id].landmark ?? route.items[id].placement);
}

it('places only what has a time, no GPS, and a landmark within reach', async () => {
  await installModel();
  const photos = [
    [at('08:00', FLORENCE), 'colosseum', 'gps'],
    [at('08:10'), 'eiffel', 'timeNearest'],
    [at('08:20'), 'food', 'timeNearest'],
    [at('15:00'), 'colosseum', 'Colosseum'],
    [itemAt(), 'colosseum', 'unplaced'],
  ];
  const trip = await newTrip(ana, { items: photos.map(([item]) => item) });
  for (const [item, sight] of photos) await show(trip, item, sight);

  expect(await lookupsOnce(trip)).toMatchObject({ status: 'ready' });
  expect(await placements(trip, ...trip.items)).toEqual(photos.map(([, , placed]) => placed));
  const { stops } = buildRoute((await ana.get(`/api/trips/${trip.id}`)).body.trip);
  expect(stops.map(({ city }) => city)).toEqual(['Florence', 'Rome']);
});

it('never loads the model for photos with GPS', async () => {
  const trip = await newTrip(ana);
  await show(trip, trip.items[0], 'eiffel');
  expect(await lookupsOnce(trip)).toMatchObject({ status: 'not_loaded' });
});

it('says so without a model, places by time, and tries again later', async () => {
  const [located, photo] = [at('08:00', FLORENCE), at('10:30')];
  const trip = await newTrip(ana, { items: [located, photo] });
  await show(trip, photo, 'colosseum');
  expect(await lookupsOnce(trip, ({ status }) => status !== 'not_loaded')).toEqual({
    status: 'unavailable',
    message: expect.stringMatching(/recognition is unavailable/),
    waiting: 1,
    movable: 1,
  });
  expect(await placements(trip, photo)).toEqual(['timeNearest']);

  await installModel();
  const realNow = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + RETRY_MS);
  wakeLookups(server.context);
  await lookupsOnce(trip);
  expect(await placements(trip, photo)).toEqual(['Colosseum']);
});

it('tells how far the download is, and counts only the photos that it could move', async () => {
  const weights = Buffer.alloc(400_000);
  const hub = await startHub({ ...TINY_MODEL_FILES, 'model.safetensors': weights });
  hub.answer = (response, bytes) =>
    bytes.length === weights.length
      ? response.write(bytes.subarray(0, 200_000))
      : response.end(bytes);
  server.context.config.landmarkModel.url = hub.origin;
  const items = [at('10:30'), at('08:00', FLORENCE), at('12:00'), itemAt()];
  const trip = await newTrip(ana, { items });
  const pin = { ...FLORENCE, timeZone: 'Europe/Rome' };
  await sendEdits(ana, trip.id, [edit('pinItems', { itemIds: [items[2].id], pin })]).expect(200);
  for (const item of items) await show(trip, item, 'colosseum');

  const lookups = await lookupsOnce(trip, ({ status }) => status !== 'not_loaded');
  hub.close();
  expect(lookups).toMatchObject({ status: 'downloading', movable: 1 });
  expect(lookups.progress).toBeGreaterThanOrEqual(0.25);
  expect(lookups.progress).toBeLessThanOrEqual(0.5);
});

it('leaves a photo where the user put it', async () => {
  await installModel();
  const photo = at('10:00');
  const trip = await newTrip(ana, { items: [photo] });
  const pin = { ...FLORENCE, timeZone: 'Europe/Rome' };
  await sendEdits(ana, trip.id, [edit('pinItems', { itemIds: [photo.id], pin })]).expect(200);
  await show(trip, photo, 'colosseum');
  await lookupsOnce(trip);
  expect(await placements(trip, photo)).toEqual(['manual']);
});

it('takes an answer back when a later photo shows that it was a postcard', async () => {
  await installModel();
  const [postcard, located] = [at('10:00'), at('10:05', FLORENCE)];
  const trip = await newTrip(ana, { items: [postcard] });
  await show(trip, postcard, 'eiffel');
  await lookupsOnce(trip);
  expect(await placements(trip, postcard)).toEqual(['Eiffel Tower']);

  await sendEdits(ana, trip.id, [edit('addItems', { items: [located] })]).expect(200);
  await show(trip, located, 'food');
  await lookupsOnce(trip);
  expect(await placements(trip, postcard)).toEqual(['timeNearest']);
});

it('tells only members about a trip', async () => {
  const trip = await newTrip(ana);
  await (await server.newUser()).get(`/api/trips/${trip.id}/landmarks`).expect(404);
});
