import { buildRoute, withLandmark, withPlaces } from '#core/route';
import {
  AUCKLAND,
  AVARUA,
  BEIJING,
  BUDDY,
  CAPRI,
  describePlace,
  FLORENCE,
  LISBON,
  NAPLES,
  northOf,
  photo,
  pinAt,
  ROME,
  makeTrip,
} from '../support/trips.js';

const iso = (instant) => new Date(instant).toISOString().slice(0, 16);

describe('stops', () => {
  test('exactly 2 km and exactly 6 h stay in the stop; a little more starts another', () => {
    const after = (when, position) =>
      makeTrip(photo('a', '1 06:00', ROME), photo('b', when, position));
    expect(after('1 12:00', northOf(ROME, 2)).layout()).toBe('ab');
    expect(after('1 12:00:01', ROME).layout()).toBe('a b');
    expect(after('1 07:00', northOf(ROME, 2.001)).layout()).toBe('a b');
  });

  test('distance counts from the running centroid, not from the last photo', () => {
    const walk = [0, 1.8, 2.7, 3.8].map((km, at) =>
      photo('abcd'[at], `1 1${at}:00`, northOf(ROME, km)),
    );
    expect(makeTrip(...walk).layout()).toBe('abc d');
  });

  test('a stop astride the 180th meridian stays there', () => {
    const side = (name, lon) =>
      photo(name, '1 08:00', { lat: -16.8, lon }, { utcOffset: '+12:00' });
    expect(makeTrip(side('a', 179.997), side('b', -179.999)).stops('lon')[0]).toBeCloseTo(
      179.999,
      4,
    );
  });

  test('photos from a plane make a stop without a country, flown to and from', () => {
    const trip = makeTrip(
      photo('a', '1 08:00', ROME),
      photo('b', '1 09:00', northOf(ROME, 100), { altitudeM: 9000 }),
      photo('c', '1 10:00', FLORENCE),
    );
    expect(trip.route.stops[1]).toMatchObject({ name: 'In flight', city: null, countryCode: null });
    expect(trip.modes()).toEqual(['plane', 'plane']);
  });
});

describe('photos without a position or a time', () => {
  test('join the stop within 3 h, and move neither its times nor its place', () => {
    const trip = makeTrip(
      photo('a', '1 10:00', ROME),
      photo('b', '1 13:00'),
      photo('c', '1 13:00:01'),
      photo('d', null),
    );
    expect(trip.layout()).toBe('ab | cd');
    expect(trip.item('b').placement).toBe('timeNearest');
    expect(iso(trip.stops('departAt')[0])).toBe('2026-05-01T08:00');
  });

  test('a position alone joins a stop within 2 km, or waits with its pin ready', () => {
    const trip = makeTrip(
      photo('a', '1 10:00', ROME),
      photo('b', null, northOf(ROME, 1)),
      photo('c', null, FLORENCE),
    );
    expect(trip.layout()).toBe('ab | c');
    expect(trip.item('c')).toMatchObject({ placement: 'unplaced', ...FLORENCE });
  });

  test.each([
    { lat: 0, lon: 0 },
    { lat: 91, lon: 3 },
    { lat: NaN, lon: 3 },
  ])('%p is no position', (position) => {
    const trip = makeTrip(photo('a', '1 10:00', ROME), photo('b', '1 10:05', position));
    expect(trip.item('b').placement).toBe('timeNearest');
  });

  test.each(['2099-01-01T00:00:00', '1980-01-01T00:00:00'])(
    '%s is no capture time',
    (localTime) => {
      expect(makeTrip(photo('a', null, ROME, { localTime })).item('a').takenAt).toBeNull();
    },
  );

  test('a landmark of 0.8 or more clusters like a position, unless the user placed the photo', () => {
    const trip = makeTrip(
      photo('a', '1 10:00', ROME),
      photo('b', '1 12:00'),
      photo('c', '1 12:30'),
    );
    trip.edit({ type: 'moveItems', itemIds: trip.ids('c'), stop: trip.ref(0) });
    const recognize = (name, confidence) => {
      const landmark = { name: 'Duomo', ...pinAt(FLORENCE), confidence };
      trip.trip = withLandmark(trip.trip, trip.item(name).id, landmark);
    };
    recognize('b', 0.79);
    expect(trip.layout()).toBe('abc');
    recognize('b', 0.8);
    recognize('c', 0.99);
    expect(trip.layout()).toBe('ac b');
    expect(trip.item('b')).toMatchObject({ placement: 'landmark', landmark: 'Duomo' });
  });
});

describe('impossible fixes', () => {
  const between = (position, when = '1 12:00:30') => [
    photo('a', '1 12:00', LISBON),
    photo('b', when, position),
  ];

  test.each([northOf(LISBON, 23), BEIJING, ROME])(
    'a lone leap to %p is placed by time',
    (position) => {
      const trip = makeTrip(...between(position), photo('c', '1 12:01', LISBON));
      expect(trip.layout()).toBe('abc');
      expect(trip.item('b')).toMatchObject({ placement: 'timeNearest', lat: null });
    },
  );

  test('leaps to the same wrong zone do not vouch for each other', () => {
    const trip = makeTrip(
      ...between(BEIJING),
      photo('c', '1 12:01', LISBON),
      photo('d', '1 12:02', BEIJING),
      photo('e', '1 12:03', LISBON),
    );
    expect(trip.layout()).toBe('abcde');
  });

  test('a quick but possible side trip stays', () => {
    const trip = makeTrip(
      ...between(northOf(LISBON, 23), '1 12:30'),
      photo('c', '1 13:00', LISBON),
    );
    expect(trip.layout()).toBe('a b c');
  });

  test('a buddy can be elsewhere', () => {
    const trip = makeTrip(photo('a', '1 12:00', LISBON), photo('c', '1 12:01', LISBON));
    trip.add([photo('b', '1 12:00:30', northOf(LISBON, 23))], BUDDY);
    expect(trip.item('b').placement).toBe('gps');
  });

  test('living the same noon twice, over the date line, is possible', () => {
    const trip = makeTrip(
      photo('a', '2 08:00', AUCKLAND),
      photo('b', '2 10:00', AUCKLAND),
      photo('c', '2 09:00', AVARUA),
    );
    expect(trip.layout()).toBe('ab c');
  });
});

describe('time', () => {
  test.each([
    ['its offset', ROME, { utcOffset: '-04:00', utcTime: '2026-05-01T01:00:00Z' }, '14:00'],
    ['a GPS time that fits a zone', LISBON, { utcTime: '2026-05-01T01:00:04Z' }, '01:00'],
    ["a GPS time that fits Nepal's zone", LISBON, { utcTime: '2026-05-01T04:14:58Z' }, '04:15'],
    ['the zone at its position', LISBON, { utcTime: '2026-05-01T08:45:00Z' }, '09:00'],
    ['that zone, if its fix is old', LISBON, { utcTime: '2026-05-01T07:59:10Z' }, '09:00'],
    ['its UTC time', null, { utcTime: '2026-05-01T01:00:00Z' }, '01:00'],
    ['the zone of the photo nearest by wall clock', null, {}, '02:00'],
  ])('an instant comes from %s', (_, position, more, time) => {
    const trip = makeTrip(
      photo('a', '1 11:00', BEIJING),
      photo('b', '3 10:00', ROME),
      photo('x', '1 10:00', position, more),
    );
    expect(iso(trip.item('x').takenAt)).toBe(`2026-05-01T${time}`);
  });

  test('travel order stands where the date line turns the date back', () => {
    const trip = makeTrip(photo('a', '10 08:00', AUCKLAND), photo('b', '9 17:00', AVARUA));
    expect(trip.stops('dayIndex')).toEqual([2, 1]);
    expect(trip.route).toMatchObject({
      startDate: '2026-05-09',
      endDate: '2026-05-10',
      dayCount: 2,
    });
  });

  test('a stop that runs past midnight adds a day to the trip', () => {
    const trip = makeTrip(photo('a', '1 22:00', ROME), photo('b', '2 01:00', ROME));
    expect(trip.route).toMatchObject({ stopCount: 1, dayCount: 2 });
  });

  test('a live trip has no end yet', () => {
    const { trip } = makeTrip(photo('a', '1 22:00', ROME));
    expect(buildRoute({ ...trip, status: 'live' })).toMatchObject({ endDate: null, dayCount: 1 });
  });
});

describe('legs', () => {
  const travel = (from, to) => makeTrip(photo('a', '1 20:00', from), photo('b', '2 09:00', to));

  test.each([
    [1.99, 'walking'],
    [2, 'car'],
    [400, 'car'],
    [400.01, 'plane'],
  ])('%p km is %s', (km, mode) => {
    expect(travel(ROME, northOf(ROME, km)).modes()).toEqual([mode]);
  });

  test('the sea makes it a plane, once geocoding has answered', () => {
    const trip = travel(NAPLES, CAPRI);
    expect(buildRoute(trip.trip).legs[0]).toMatchObject({ mode: 'car', crossesSea: false });
    expect(trip.route.legs[0]).toMatchObject({ mode: 'plane', crossesSea: true });
  });

  test('a night in one place is overnight; a long lunch there is not', () => {
    const gap = (from, to) => makeTrip(photo('a', from, ROME), photo('b', to, ROME)).route.legs[0];
    expect(gap('1 22:00', '2 08:00').isOvernight).toBe(true);
    expect(gap('2 01:00', '2 08:00').isOvernight).toBe(true);
    expect(gap('2 08:00', '2 16:00').isOvernight).toBe(false);
  });
});

describe('names', () => {
  const through = (...places) =>
    makeTrip(...places.map((at, day) => photo(`${day}`, `${day + 1} 10:00`, at)));

  test('a city names its only stop, and finer names tell several apart', () => {
    expect(through(FLORENCE, ROME, northOf(ROME, 3)).stops('name')).toEqual([
      'Florence',
      'Old Rome',
      'Old Rome',
    ]);
  });

  test.each([
    [[], 'New trip'],
    [[ROME, FLORENCE], 'Rome and Florence'],
    [[ROME, FLORENCE, NAPLES], 'Italy'],
    [[ROME, LISBON, BEIJING], 'Italy, Portugal and China'],
    [[ROME, LISBON, BEIJING, AUCKLAND], 'Italy, Portugal and 2 more countries'],
    [[LISBON, BEIJING, AUCKLAND, ROME, NAPLES], 'Italy, Portugal and 2 more countries'],
  ])('the title of trip %# is found from its places', (places, title) => {
    expect(through(...places).route.title).toBe(title);
  });

  test('a title names a stop in the wild by the town that it is near', () => {
    const wild = (at) => ({
      ...describePlace(at),
      city: null,
      name: `Near ${describePlace(at).city}`,
    });
    const trip = withPlaces(through(ROME, FLORENCE).trip, wild);
    expect(buildRoute(trip).title).toBe('Rome and Florence');
  });

  test('an answer is asked for once, and dropped when its stop has gone', () => {
    const trip = through(ROME, FLORENCE);
    trip.trip = withPlaces(trip.trip, describePlace);
    trip.edit({ type: 'removeItems', itemIds: trip.ids('0') });
    const { places } = withPlaces(trip.trip, () => ({ city: 'Asked again' }));
    expect(Object.values(places).map((place) => place.city)).toEqual(['Florence']);
  });
});
