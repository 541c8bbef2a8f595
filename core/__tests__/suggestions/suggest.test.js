import omit from 'lodash/omit.js';
import { suggest } from '#core/suggestions';
import { terrain } from '../../../test-support/gazetteers.js';
import { afterAnyEdits } from '../support/anyEdits.js';
import { BUDDY, FLORENCE, LISBON, northOf, OWNER, photo, ROME } from '../support/trips.js';
import { at, bareFile, makeOfflineTrip, phoneShots } from './support.js';

const VALLEY = [at(36.983, -110.112), at(36.96, -110.085), at(36.935, -110.06), at(36.97, -110.07)];
const VALLEY_DRIVE = VALLEY.map((spot, order) => [`1 10:${order}5`, spot]);
const FERRY = [
  ['3 09:00', at(40.838, 14.256)],
  ['3 11:00', at(40.556, 14.24)],
];
const listKinds = (trip, userId) => trip.suggest(userId).map(({ kind }) => kind);

test('a clean trip has none', () => {
  const trip = makeOfflineTrip(
    ...phoneShots([
      ['1 10:00', ROME],
      ['2 10:00', FLORENCE],
    ]),
  );
  expect(trip.suggest()).toEqual([]);
});

describe('stops that are one', () => {
  test('are neighbours at one sight, and a return the next day stays apart', () => {
    const trip = makeOfflineTrip(...phoneShots([...VALLEY_DRIVE, ['2 07:00', VALLEY[0]]]));
    expect(trip.suggest()).toMatchObject([{ kind: 'merge', place: 'Monument Valley' }]);
    trip.accept(trip.suggest());
    expect(trip.route().stops.map(({ itemIds }) => itemIds.length)).toEqual([4, 1]);
  });

  test('leave out a stop that the user named, and the halves of one that they split', () => {
    const trip = makeOfflineTrip(...phoneShots([...VALLEY_DRIVE, ['1 10:40', VALLEY[3]]]));
    const { subject } = trip;
    subject.edit({ type: 'renameStop', stop: subject.ref(0), name: 'Our hotel' });
    subject.edit({ type: 'splitStop', itemId: subject.item('IMG_0050.JPG').id });
    expect(trip.suggest()[0].stops.map(({ order }) => order)).toEqual([1, 2, 3]);
  });
});

describe('photos in the tray', () => {
  const rows = [
    ['1 10:00', ROME],
    ['1 11:00', ROME],
    ['2 10:00', ROME],
    ['2 18:00', FLORENCE],
  ];
  test.each([
    ['IMG_0015.JPG', [0]],
    ['IMG_0035.JPG', []],
    ['IMG_0099.JPG', []],
    ['DSC_0015.JPG', []],
    ['IMG-20260501-WA0003.jpg', [0]],
    ['IMG-20260502-WA0003.jpg', []],
    ['IMG-20260509-WA0003.jpg', []],
  ])('%s belongs at the stops %j', (name, orders) => {
    const trip = makeOfflineTrip(...phoneShots(rows), bareFile(name));
    expect(trip.suggest().map(({ stop }) => stop.order)).toEqual(orders);
  });

  test('one that somebody has placed meanwhile stays there', () => {
    const trip = makeOfflineTrip(...phoneShots(rows), bareFile('IMG_0015.JPG'));
    const [suggestions, { subject }] = [trip.suggest(), trip];
    subject.edit({ type: 'moveItems', itemIds: subject.ids('IMG_0015.JPG'), stop: subject.ref(2) });
    trip.accept(suggestions);
    expect(subject.item('IMG_0015.JPG').stopId).toBe(subject.route.stops[2].id);
  });
});

test.each([
  ['a long stay at home', [13], [4]],
  ['a base that is photographed daily', [6, 8, 10, 12, 14, 16, 18], []],
])('two trips in one: %s', (_, daysAtHome, orders) => {
  const away = (day, place) =>
    [`${day} 10:00`, `${day} 10:30`, `${day} 11:00`].map((when) => [when, place]);
  const atHome = [4, ...daysAtHome].map((day) => [`${day} 12:00`, LISBON]);
  const rows = [['1 10:00', LISBON], ...away(2, ROME), ...atHome, ...away(20, FLORENCE)];
  const splits = makeOfflineTrip(...phoneShots(rows))
    .suggest()
    .filter(({ kind }) => kind === 'split');
  expect(splits.map(({ stop }) => stop.order)).toEqual(orders);
});

describe('answers', () => {
  const makeMessyTrip = () =>
    makeOfflineTrip(
      ...phoneShots([...VALLEY_DRIVE, ...FERRY]),
      bareFile('IMG-20260501-WA0003.jpg'),
    );

  test('Accept all leaves nothing to check, and one Undo takes it all back', () => {
    const trip = makeMessyTrip();
    const before = trip.subject.trip;
    expect(listKinds(trip)).toEqual(['merge', 'mode', 'tray']);
    const editId = trip.accept(trip.suggest());
    expect(trip.route()).toMatchObject({
      stopCount: 3,
      trayItemIds: [],
      legs: [{}, { mode: 'boat' }],
    });
    expect(trip.suggest()).toEqual([]);
    trip.subject.edit({ type: 'undo', editId });
    expect(omit(trip.subject.trip, 'undoLog')).toEqual(omit(before, 'undoLog'));
  });

  test('a No outlasts new photos that give its stops other ids', () => {
    const trip = makeMessyTrip();
    for (const suggestion of trip.suggest()) trip.decline(suggestion);
    trip.subject.add([
      photo('a', '3 10:55', FERRY[1][1]),
      photo('b', '1 10:14', northOf(VALLEY[1], 0.1)),
    ]);
    expect(trip.suggest()).toEqual([]);
  });

  test("a buddy may answer for a leg, but not for the owner's stops or photos", () => {
    const trip = makeMessyTrip();
    const [merge, mode, tray] = trip.suggest(OWNER);
    expect(listKinds(trip, BUDDY)).toEqual(['mode']);
    for (const suggestion of [merge, tray]) {
      expect(() => trip.decline(suggestion, BUDDY)).toThrow('Only the owner');
      expect(() => trip.accept([suggestion], BUDDY)).toThrow('Only the owner');
    }
    trip.decline(mode, BUDDY);
    expect(listKinds(trip, OWNER)).toEqual(['merge', 'tray']);
  });

  test("after any edits, Accept all is allowed and keeps the user's names, placings and shifts", () => {
    afterAnyEdits((subject) => {
      const trip = makeOfflineTrip();
      const before = (trip.subject.trip = subject.trip);
      const found = suggest(before, terrain).filter(({ kind }) => kind !== 'split');
      if (found.length === 0) return;
      trip.accept(found);
      const after = trip.subject.trip;
      expect(after.clockShifts).toMatchObject(before.clockShifts);
      for (const [id, { name }] of Object.entries(before.keptStops)) {
        if (name) expect(after.keptStops[id].name).toBe(name);
      }
      for (const [id, { placement }] of Object.entries(before.holds)) {
        if (placement === 'manual') expect(after.holds[id].placement).toBe('manual');
      }
    });
  });
});
