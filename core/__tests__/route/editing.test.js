import { applyEdit, listCameras, MAX_TRIP_ITEMS, stopsByTime, withLandmark } from '#core/route';
import {
  BUDDY,
  CAPRI,
  FLORENCE,
  NAPLES,
  northOf,
  OWNER,
  photo,
  pinAt,
  ROME,
  makeTrip,
  uuid,
} from '../support/trips.js';

let trip;
beforeEach(() => {
  trip = makeTrip(
    photo('a', '1 10:00', ROME),
    photo('b', '1 11:00', ROME),
    photo('c', '1 12:00'),
    photo('d', '2 10:00', FLORENCE),
    photo('e', '3 10:00', NAPLES),
    photo('x', '2 20:00', null, { camera: 'Leica' }),
    photo('y', null),
  );
});

const remove = (...names) => trip.edit({ type: 'removeItems', itemIds: trip.ids(...names) });
const rename = (order, name) => trip.edit({ type: 'renameStop', stop: trip.ref(order), name });
const setMode = (order, mode, by) =>
  trip.edit({ type: 'setMode', from: trip.ref(order), to: trip.ref(order + 1), mode }, by);
const pin = (name, position, more) =>
  trip.edit({ type: 'pinItems', itemIds: trip.ids(name), pin: pinAt(position), ...more });

describe('what the user decided outlasts new and removed photos', () => {
  test('a name, even when every photo that it was given to has gone', () => {
    rename(0, '  Our   flat ');
    trip.add([photo('0', '1 09:00', ROME)]);
    remove('a', 'b');
    expect([trip.layout(), trip.stops('name')[0]]).toEqual(['0c d e | xy', 'Our flat']);
  });

  test('a named stop whose last located photo goes', () => {
    rename(0, 'Our flat');
    remove('a', 'b');
    expect(trip.route.stops[0]).toMatchObject({ name: 'Our flat', ...ROME });
  });

  test('a merge, with the name and the mode of the stops that it took in', () => {
    rename(1, 'Tuscany');
    setMode(1, 'train');
    trip.edit({ type: 'mergeStops', stops: [trip.ref(1), trip.ref(0)] });
    trip.add([photo('n', '2 10:30', FLORENCE)]);
    expect([trip.layout(), trip.stops('name')[0], trip.modes()]).toEqual([
      'abcdn e | xy',
      'Tuscany',
      ['train'],
    ]);
  });

  test('a split, with the mode moving to the leg that still leaves the stop', () => {
    setMode(0, 'train');
    trip.edit({ type: 'splitStop', itemId: trip.item('b').id });
    trip.add([photo('n', '1 10:10', ROME), photo('m', '1 10:50', ROME)]);
    expect([trip.layout(), trip.modes()]).toEqual([
      'an mbc d e | xy',
      ['walking', 'train', 'plane'],
    ]);
  });

  test('a mode, when a photo from the window makes a stop on the way', () => {
    setMode(0, 'train');
    trip.add([photo('n', '2 08:00', northOf(ROME, 90))]);
    expect(trip.modes()).toEqual(['train', 'train', 'plane']);
    setMode(0, 'bus');
    expect(trip.modes()).toEqual(['bus', 'train', 'plane']);
  });

  test.each([
    ['removed', () => remove('d')],
    ['moved', () => trip.edit({ type: 'moveItems', itemIds: trip.ids('d'), stop: trip.ref(0) })],
  ])('a mode on both sides of a stop whose only photo is %s', (_, empty) => {
    setMode(0, 'train');
    setMode(1, 'train');
    empty();
    expect(trip.modes()).toEqual(['train']);
  });

  test.each([
    ['the way there', () => setMode(0, 'train'), 'train'],
    ['the way on', () => setMode(1, 'bus'), 'bus'],
    ['the longer of two ways', () => [setMode(0, 'train'), setMode(1, 'bus')], 'bus'],
  ])('the mode of %s, when the stop between is removed', (_, decide, mode) => {
    decide();
    remove('d');
    expect(trip.modes()).toEqual([mode]);
  });

  test('a mode over several legs, when the stop at its end is removed', () => {
    trip.edit({ type: 'setMode', from: trip.ref(0), to: trip.ref(2), mode: 'bike' });
    remove('e');
    expect(trip.modes()).toEqual(['bike']);
  });

  test('the modes to and from a stop that is pinned elsewhere', () => {
    setMode(0, 'train');
    setMode(1, 'bus');
    pin('d', northOf(FLORENCE, 30));
    expect(trip.modes()).toEqual(['train', 'bus']);
  });

  test('but a walk to the station does not become the mode of the journey', () => {
    trip.add([photo('n', '1 18:00', northOf(ROME, 3))]);
    setMode(0, 'walking');
    remove('n');
    expect(trip.modes()).toEqual(['car', 'plane']);
  });

  test('a stop, while a buddy takes photos elsewhere at the same hours', () => {
    trip.add([photo('n', '1 12:30', ROME)]);
    rename(0, 'Our flat');
    const hours = ['1 10:30', '1 11:30', '1 13:30'];
    trip.add(
      hours.map((when, at) => photo(`${at}`, when, NAPLES)),
      BUDDY,
    );
    expect(trip.stops('name')).toEqual(['Naples', 'Our flat', 'Florence', 'Naples']);
  });

  test('the order of photos, with new ones last', () => {
    trip.edit({ type: 'orderPhotos', stop: trip.ref(0), itemIds: trip.ids('c', 'a', 'b') });
    trip.add([photo('n', '1 09:00', ROME)]);
    expect(trip.layout()).toBe('cabn d e | xy');
  });

  test('an edit made before another device changed the stop still finds it', () => {
    const stop = trip.ref(0);
    trip.edit({ type: 'moveItems', itemIds: trip.ids('a'), stop: trip.ref(2) });
    trip.edit({ type: 'renameStop', stop, name: 'Trastevere' });
    expect(trip.stops('name')).toEqual(['Trastevere', 'Florence', 'Naples']);
  });
});

describe('a merged stop', () => {
  const mergeFirstTwo = () => trip.edit({ type: 'mergeStops', stops: [trip.ref(0), trip.ref(1)] });

  test('lies at its most photographed part, until it is split again', () => {
    trip.add([photo('n', '1 08:00', northOf(ROME, 90))]);
    const passing = trip.route.stops[0];
    mergeFirstTwo();
    expect(trip.layout()).toBe('nabc d e | xy');
    expect(trip.route.stops[0].lat).toBeCloseTo(ROME.lat);
    trip.edit({ type: 'splitStop', itemId: trip.item('a').id });
    expect(trip.route.stops[0].lat).toBeCloseTo(passing.lat);
  });

  test('counts all the parts of a city together', () => {
    const passing = ['p', 'q'].map((name) => photo(name, '1 08:00', northOf(ROME, 90)));
    trip.add([...passing, photo('n', '1 13:00', northOf(ROME, 5))]);
    trip.edit({ type: 'mergeStops', stops: [0, 1, 2].map(trip.ref) });
    expect(trip.route.stops[0].lat).toBeCloseTo(ROME.lat);
  });

  test('keeps its photos placed by time when a located one is removed', () => {
    trip.add([photo('n', '2 07:00', northOf(ROME, 5)), photo('z', '2 07:30')]);
    mergeFirstTwo();
    remove('n');
    expect(trip.layout()).toBe('abcz d e | xy');
  });
});

describe.each([
  ['merged', () => ({ type: 'mergeStops', stops: [trip.ref(0), trip.ref(1)] }), 'abd'],
  ['split', () => ({ type: 'splitStop', itemId: trip.item('b').id }), 'a b d'],
])('a photo placed by time in a stop that was %s', (_, decision, others) => {
  test("follows its camera's clock", () => {
    trip.add([photo('z', '1 11:30', null, { camera: 'Canon' })]);
    trip.edit(decision());
    trip.edit({ type: 'shiftClock', addedBy: OWNER, camera: 'Canon', minutes: 47 * 60 });
    expect(trip.item('z').stopId).toBe(trip.item('e').stopId);
  });

  test('moves to a landmark that is recognized later', () => {
    trip.edit(decision());
    const landmark = { name: 'Blue Grotto', ...pinAt(CAPRI), confidence: 0.9 };
    trip.trip = withLandmark(trip.trip, trip.item('c').id, landmark);
    expect(trip.item('c')).toMatchObject({ placement: 'landmark', ...CAPRI });
    expect(trip.layout().replace('c ', '')).toBe(`${others} e | xy`);
  });
});

test('a split outlasts a shift of the clock that leaves its photos in the same place', () => {
  trip.add([photo('z', '1 10:10', null, { camera: 'Canon' })]);
  trip.edit({ type: 'splitStop', itemId: trip.item('z').id });
  trip.edit({ type: 'shiftClock', addedBy: OWNER, camera: 'Canon', minutes: 15 });
  expect(trip.layout()).toBe('a zbc d e | xy');
});

test('a stop made only of photos placed by time outlasts a shift of their clock', () => {
  trip.edit({ type: 'splitStop', itemId: trip.item('c').id });
  rename(1, 'Lunch');
  trip.edit({ type: 'shiftClock', addedBy: OWNER, camera: null, minutes: 60 });
  expect([trip.layout(), trip.stops('name')[1]]).toEqual(['ab c d e | xy', 'Lunch']);
});

describe('placing by hand', () => {
  test('a pin can ignore a clock that was reset, and the days stay as they are', () => {
    trip.add(['z', 'w'].map((name) => ({ localAssetId: name, localTime: '2014-01-01T12:00:00' })));
    pin('z', CAPRI, { after: trip.ref(1), ignoresTime: true });
    pin('w', CAPRI);
    expect([trip.layout(), trip.route.dayCount]).toEqual(['abc d wz e | xy', 3]);
  });

  test('a photo moved to a stop moves neither its place nor its times', () => {
    const before = trip.route.stops[2];
    trip.edit({ type: 'moveItems', itemIds: trip.ids('d', 'y'), stop: trip.ref(2) });
    expect(trip.layout()).toBe('abc dey | x');
    expect(trip.route.stops[1]).toMatchObject({ lat: before.lat, arriveAt: before.arriveAt });
    expect(trip.item('y').placement).toBe('manual');
  });

  test('a pin within 2 km joins the stop', () => {
    pin('y', northOf(FLORENCE, 1.9));
    expect([trip.layout(), trip.item('y').placement]).toEqual(['abc dy e | x', 'manual']);
  });

  test('a pin at a place visited twice joins the visit nearest in time', () => {
    trip.add([photo('n', '4 10:00', ROME), photo('z', '4 20:00')]);
    pin('z', ROME);
    expect(trip.layout()).toBe('abc d e nz | xy');
  });

  test('a pin at a place that was visited days before makes a return visit, in its order', () => {
    trip.add([photo('n', '9 10:00', NAPLES), photo('z', '6 12:00')]);
    pin('z', ROME);
    expect([trip.layout(), trip.stops('dayIndex')]).toEqual(['abc d e z n | xy', [1, 2, 3, 6, 9]]);
  });

  test('a photo whose clock was reset joins the visit, and makes none years before', () => {
    trip.add([{ localAssetId: 'z', localTime: '2014-01-01T12:00:00' }]);
    pin('z', FLORENCE);
    expect([trip.layout(), trip.route.dayCount]).toEqual(['abc zd e | xy', 3]);
  });

  test('a pin elsewhere makes a stop in time order, which later photos can join', () => {
    pin('x', northOf(FLORENCE, 30), { name: 'The farm' });
    trip.add([photo('n', '2 21:00', northOf(FLORENCE, 30.5))]);
    expect([trip.layout(), trip.stops('name')[2]]).toEqual(['abc d xn e | y', 'The farm']);
  });

  test.each([
    [null, 'y abc d e | x', 1],
    [1, 'abc d y e | x', 2],
    [2, 'abc d e y | x', 3],
  ])('a pin without a time goes after stop %p', (order, layout, dayIndex) => {
    pin('y', northOf(FLORENCE, 30), { after: order === null ? null : trip.ref(order) });
    const stop = trip.route.stops.find(({ id }) => id === trip.item('y').stopId);
    expect([trip.layout(), stop.dayIndex, trip.route.dayCount]).toEqual([layout, dayIndex, 3]);
  });

  test("shifting a camera's clock places its photos, later ones too", () => {
    trip.edit({ type: 'shiftClock', addedBy: OWNER, camera: 'Leica', minutes: -9 * 60 });
    trip.add([photo('z', '3 19:30', null, { camera: 'Leica' })]);
    expect(trip.layout()).toBe('abc dx ez | y');
    expect(listCameras(trip.trip)[1]).toMatchObject({ camera: 'Leica', shiftMinutes: -540 });
  });

  test('stops are offered nearest in time first', () => {
    const offered = stopsByTime(trip.route.stops, trip.item('x').takenAt);
    expect(offered.map((stop) => stop.name)).toEqual(['Florence', 'Naples', 'Rome']);
  });
});

describe('items', () => {
  test('an asset is added once, but an id that another phone reuses is another photo', () => {
    trip.add([photo('a', '1 10:00', ROME), photo('7', '3 11:00'), photo('7', '3 11:00')]);
    trip.add([photo('7', '3 11:05')]);
    expect(trip.layout()).toBe('abc d e77 | xy');
  });

  test('the cover is the choice, else a favorite, else the first photo', () => {
    const cover = () => trip.route.items[trip.route.coverItemId].localAssetId;
    expect(cover()).toBe('a');
    trip.edit({ type: 'setFavorite', itemId: trip.item('d').id, isFavorite: true });
    expect(cover()).toBe('d');
    trip.edit({ type: 'setCover', itemId: trip.item('e').id });
    expect(cover()).toBe('e');
    remove('e');
    expect(cover()).toBe('d');
  });

  test('more than the limit is refused', () => {
    const items = Array.from({ length: MAX_TRIP_ITEMS }, (_, at) => ({
      id: `${at}`,
      localAssetId: `${at}`,
    }));
    expect(() => applyEdit(trip.trip, { type: 'addItems', items }, OWNER)).toThrow(
      'A trip holds up to 20,000 photos and videos, and this would make 20,007.',
    );
  });
});

describe('a buddy', () => {
  beforeEach(() => trip.add([photo('m', '2 11:00', FLORENCE)], BUDDY));

  test('places and removes their own photos', () => {
    trip.edit({ type: 'moveItems', itemIds: trip.ids('m'), stop: trip.ref(0) }, BUDDY);
    expect(trip.layout()).toBe('abcm d e | xy');
    trip.edit({ type: 'removeItems', itemIds: trip.ids('m') }, BUDDY);
    expect(trip.layout()).toBe('abc d e | xy');
  });

  test.each([0, 1])('cannot take over stop %d by giving its id to a new one', (order) => {
    rename(0, 'Home');
    const pinning = { id: trip.stops('id')[order], itemIds: trip.ids('m'), pin: pinAt(CAPRI) };
    expect(() => trip.edit({ type: 'pinItems', ...pinning, name: 'Mine' }, BUDDY)).toThrow(
      'an id of its own',
    );
  });

  test.each([
    ['removeItems', () => ({ itemIds: trip.ids('m', 'a') })],
    ['moveItems', () => ({ itemIds: trip.ids('a'), stop: trip.ref(1) })],
    ['pinItems', () => ({ itemIds: trip.ids('y'), pin: pinAt(ROME) })],
    ['setFavorite', () => ({ itemId: trip.item('a').id, isFavorite: true })],
    ['shiftClock', () => ({ addedBy: OWNER, camera: 'Leica', minutes: 60 })],
    ['setTitle', () => ({ title: 'Mine' })],
    ['setCover', () => ({ itemId: trip.item('m').id })],
    ['renameStop', () => ({ stop: trip.ref(0), name: 'Mine' })],
    ['orderPhotos', () => ({ stop: trip.ref(1), itemIds: trip.ids('m', 'd') })],
    ['mergeStops', () => ({ stops: [trip.ref(0), trip.ref(1)] })],
    ['splitStop', () => ({ itemId: trip.item('m').id })],
  ])("may not %s what is the owner's", (type, fields) => {
    expect(() => trip.edit({ type, ...fields() }, BUDDY)).toThrow('Only the owner');
  });
});

test.each([
  [() => ({ type: 'renameStop', stop: [uuid(9)], name: 'Gone' }), 'That stop is no longer'],
  [() => ({ type: 'setCover', itemId: uuid(9) }), 'That photo is no longer'],
  [() => ({ type: 'moveItems', itemIds: [uuid(9)], stop: trip.ref(0) }), 'That photo is no longer'],
  [() => ({ type: 'splitStop', itemId: trip.item('a').id }), 'already starts its stop'],
  [
    () => ({ type: 'setMode', from: trip.ref(1), to: trip.ref(0), mode: 'bus' }),
    'That leg is no longer',
  ],
  [() => ({ type: 'setTitle', title: ' \n ' }), 'Enter a title.'],
  [() => ({ type: 'setTitle', title: '\u200b' }), 'Enter a title.'],
  [() => ({ type: 'setTitle', title: 'x'.repeat(81) }), 'up to 80 characters'],
])('an edit that does not fit is refused with its cause (%#)', (fields, message) => {
  expect(() => trip.edit(fields())).toThrow(message);
});
