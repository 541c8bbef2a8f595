import { accessTo, buildOutsiderRoute, summarize } from '#core/sharing';
import { afterAnyEdits } from '../support/anyEdits.js';
import { FLORENCE, photo, ROME, makeTrip } from '../support/trips.js';

const KITCHEN = { lat: 41.903217, lon: 12.478654 };

test.each([
  ['draft', 'public', null, null],
  ['draft', 'followers', null, null],
  ['draft', 'private', null, null],
  ['live', 'public', 'outsider', 'outsider'],
  ['live', 'followers', 'outsider', null],
  ['live', 'private', null, null],
  ['published', 'public', 'outsider', 'outsider'],
  ['published', 'followers', 'outsider', null],
  ['published', 'private', null, null],
])('of a %s %s trip a follower gets %s and a stranger %s', (status, visibility, ...expected) => {
  const relations = [{ isMember: true }, { isFollower: true }, {}];
  const access = relations.map((relation) => accessTo({ status, visibility }, relation));
  expect(access).toEqual(['member', ...expected]);
});

test('an outsider gets these fields of a stop, a leg and a photo, and no others', () => {
  const trip = makeTrip(photo('a', '1 07:13', KITCHEN), photo('b', '2 10:00', FLORENCE));
  const [a] = trip.ids('a');
  const { stops, legs, items, distanceKm } = buildOutsiderRoute(trip.route);
  expect(stops[0]).toEqual({
    ...{ id: 'stop-0', order: 0, lat: 41.9, lon: 12.5, itemIds: [a], isInFlight: false },
    ...{ shotIds: [a], bestIds: [a], videoCount: 0 },
    ...{ name: 'Rome', city: 'Rome', cityId: 'Rome', country: 'Italy', countryCode: 'IT' },
    ...{
      date: '2026-05-01',
      dayIndex: 1,
      lastDayIndex: 1,
      isDated: false,
      arriveAt: null,
      departAt: null,
    },
  });
  expect(legs).toEqual([
    {
      ...{ id: 'stop-0>stop-1', fromStopId: 'stop-0', toStopId: 'stop-1' },
      ...{ mode: 'car', distanceKm: 233, isOvernight: false },
    },
  ]);
  expect([items[a], distanceKm]).toEqual([{ id: a, kind: 'photo', stopId: 'stop-0' }, 233]);
});

test('a cover from the tray gives way to a photo on the route', () => {
  const trip = makeTrip(photo('a', '1 10:00', ROME), photo('t', null));
  const [a, t] = trip.ids('a', 't');
  trip.edit({ type: 'setCover', itemId: t });
  expect(summarize(trip.route)).toMatchObject({
    itemCount: 2,
    cover: { id: t, localAssetId: 't' },
  });
  const summary = summarize(buildOutsiderRoute(trip.route));
  expect([summary.itemCount, summary.cover]).toEqual([1, { id: a, kind: 'photo' }]);
  expect(summarize(buildOutsiderRoute(makeTrip(photo('t', null)).route)).cover).toBeNull();
});

test('after any edits, an outsider learns no id off the route, no time and no exact position', () => {
  afterAnyEdits(({ route }) => {
    const text = JSON.stringify(buildOutsiderRoute(route));
    const allowed = [route.id, route.ownerId, ...route.stops.flatMap((stop) => stop.itemIds)];
    expect(new Set(text.match(/[\da-f-]{36}/g))).toEqual(new Set(allowed));
    expect(text.replace(/[\da-f-]{36}/g, '')).not.toMatch(/\d{9}|\.\d{3}|\d:\d\d/);
  });
});
