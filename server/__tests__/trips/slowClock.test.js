import { randomUUID } from 'node:crypto';
import { buildRoute, createItem } from '#core/route';
import { serveForTests } from '../../../test-support/server/server.js';
import { edit, newTrip, ROME, sendEdits } from '../../../test-support/server/trips.js';

const server = serveForTests();
const SLOW = Date.UTC(2024, 4, 3);

const pickAt = (now, localTime, more) =>
  createItem(
    { localAssetId: 'asset', localTime, ...ROME, ...more },
    { id: randomUUID(), deviceId: 'phone', now, zoneAt: () => 'Europe/Rome' },
  );
const takenAt = (trip) => Object.values(buildRoute(trip).items).map((item) => item.takenAt);

test('a photo confirmed on a slow clock keeps its time, and is not doubled later', async () => {
  const ana = await server.newUser();
  const { id } = await newTrip(ana, { items: [pickAt(SLOW, '2025-05-03T10:00:00')] });
  const again = pickAt(Date.now(), '2025-05-03T10:00:00');
  const { body } = await sendEdits(ana, id, [edit('addItems', { items: [again] })]);
  expect(takenAt(body.trip)).toEqual([Date.UTC(2025, 4, 3, 8)]);
});

test('a time in the future is ignored, although a fast clock believed it', async () => {
  const items = [pickAt(Date.UTC(2100, 0), '2099-01-01T10:00:00')];
  expect(takenAt((await newTrip(await server.newUser(), { items })).trip)).toEqual([null]);
});

test('where only the wall clock lies in the future, the UTC time serves', async () => {
  const more = { utcOffset: '+02:00', utcTime: '2025-05-03T08:00:00Z', lat: null };
  const zoneless = pickAt(Date.now(), '2025-05-03T09:00:00', { lat: null });
  const items = [pickAt(Date.now(), '2099-01-01T10:00:00', more), zoneless];
  const { trip } = await newTrip(await server.newUser(), { items });
  expect(takenAt(trip)[0]).toBe(Date.UTC(2025, 4, 3, 8));
});
