import fc from 'fast-check';
import { listMagnets } from '#core/sharing';
import { afterAnyEdits } from '../support/anyEdits.js';
import { BUDDY, FLORENCE, LISBON, OWNER, photo, ROME, makeTrip } from '../support/trips.js';

const photos = (name, count, day, position, more) =>
  Array.from({ length: count }, (_, at) =>
    photo(`${name}${at}`, `${day} 10:0${at}`, position, more),
  );

function award(
  { route },
  { status = 'published', memberIds = [OWNER, BUDDY], isUploaded = () => true } = {},
) {
  const uploadedIds = Object.values(route.items)
    .filter(isUploaded)
    .map((item) => item.id);
  return listMagnets({ ...route, status }, { uploadedIds, memberIds });
}
const keys = ({ places }) => places.map((place) => place.placeKey);
const not = (start) => ({ isUploaded: (item) => !item.localAssetId.startsWith(start) });

test('ten uploaded photos of a published trip earn its cities and countries', () => {
  const trip = makeTrip(...photos('r', 9, 1, ROME), ...photos('f', 1, 2, FLORENCE));
  expect(keys(award(trip))).toEqual(['Rome', 'IT', 'Florence']);
  expect(award(trip, not('r0'))).toEqual({ photoCount: 9, places: [], earnerIds: [] });
  for (const status of ['draft', 'live']) expect(keys(award(trip, { status }))).toEqual([]);
});

test('a stop earns only with an uploaded photo, and a video is none', () => {
  const video = photos('v', 1, 3, LISBON, { kind: 'video' });
  const trip = makeTrip(...photos('r', 10, 1, ROME), ...photos('f', 1, 2, FLORENCE), ...video);
  expect(keys(award(trip, not('f')))).toEqual(['Rome', 'IT']);
  expect(award(trip).photoCount).toBe(11);
});

test('photos in the tray count toward the ten', () => {
  const trip = makeTrip(...photos('r', 9, 1, ROME), photo('loose', null));
  expect(keys(award(trip))).toEqual(['Rome', 'IT']);
});

test('the owner always earns, and a buddy with an uploaded photo while on the trip', () => {
  const trip = makeTrip();
  trip.add(photos('b', 10, 1, ROME), BUDDY);
  expect(award(trip).earnerIds).toEqual([OWNER, BUDDY]);
  expect(award(trip, { memberIds: [OWNER] }).earnerIds).toEqual([OWNER]);
  trip.add(photos('o', 10, 1, ROME));
  expect(award(trip, not('b')).earnerIds).toEqual([OWNER]);
});

test('a place earns once, and more uploads never earn less', () => {
  afterAnyEdits(
    (trip, missing) => {
      const ids = Object.keys(trip.route.items);
      const all = keys(award(trip));
      const fewer = keys(
        award(trip, { isUploaded: ({ id }) => !missing.includes(ids.indexOf(id)) }),
      );
      expect(new Set(all).size).toBe(all.length);
      expect(all).toEqual(expect.arrayContaining(fewer));
    },
    fc.array(fc.nat(25)),
  );
});
