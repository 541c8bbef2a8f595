import fc from 'fast-check';
import { distanceKm } from '#core/geo';
import { MODES, Refusal, routeOf } from '#core/route';
import {
  AUCKLAND,
  AVARUA,
  BUDDY,
  FLORENCE,
  northOf,
  OWNER,
  pinAt,
  ROME,
  tripOf,
} from '../support/trips.js';

const RUNS = { seed: 7, numRuns: 150 };

const position = fc
  .tuple(fc.constantFrom(ROME, ROME, ROME, FLORENCE, AUCKLAND, AVARUA), fc.nat(6))
  .map(([town, km]) => northOf(town, km));
const localTime = fc
  .nat(3 * 48)
  .map((half) => new Date(Date.UTC(2026, 4, 1, 0, half * 30)).toISOString().slice(0, 19));
const reading = fc
  .record({
    localAssetId: fc.uuid(),
    localTime: fc.option(localTime),
    camera: fc.constantFrom('Phone', 'Leica'),
    where: fc.option(position, { freq: 3 }),
  })
  .map(({ where, ...rest }) => ({ ...rest, ...where }));
const readings = fc.uniqueArray(reading, {
  selector: (each) => each.localAssetId,
  minLength: 1,
  maxLength: 25,
  size: 'max',
});

// Each makes an edit from the route as it stands, so that nearly all of them fit.
const MAKERS = {
  removeItems: ({ item }) => ({ itemIds: [item(0), item(1)] }),
  moveItems: ({ item, stop }) => ({ itemIds: [item(0)], stop: stop(1).ref }),
  pinItems: ({ item, stop, pin }) => ({ itemIds: [item(0), item(1)], pin, after: stop(2).ref }),
  renameStop: ({ stop }) => ({ stop: stop(0).ref, name: 'Mine' }),
  orderPhotos: ({ stop }) => ({ stop: stop(0).ref, itemIds: [...stop(0).itemIds].reverse() }),
  mergeStops: ({ stop }) => ({ stops: [stop(0).ref, stop(1).ref] }),
  splitStop: ({ item }) => ({ itemId: item(0) }),
  setMode: ({ stop, pick }) => ({ from: stop(0).ref, to: stop(0, 1).ref, mode: pick(MODES, 1) }),
  shiftClock: ({ pick }) => ({ addedBy: OWNER, camera: 'Leica', minutes: pick([-540, 0, 60], 0) }),
  setFavorite: ({ item }) => ({ itemId: item(0), isFavorite: true }),
};

const step = fc.record({
  type: fc.constantFrom('add', 'undo', ...Object.keys(MAKERS)),
  dice: fc.array(fc.nat(1000), { minLength: 3, maxLength: 3 }),
  pin: position.map(pinAt),
  more: fc.array(reading, { minLength: 1, maxLength: 4 }),
});
const steps = fc.array(step, { maxLength: 14, size: 'max' });

/** Plays one step. Returns the edit's id, or nothing if it was no edit that can be undone. */
function play(trip, { type, dice, pin, more }) {
  const { stops, items } = trip.route;
  const pick = (list, die, further = 0) => list[(dice[die] + further) % list.length];
  if (type === 'add' || stops.length === 0) return trip.add(more, pick([OWNER, BUDDY], 0));
  if (type === 'undo') {
    const earlier = pick(trip.trip.undoLog, 0);
    return earlier && void trip.edit({ type, editId: earlier.editId });
  }
  const item = (die) => pick(Object.keys(items), die);
  const stop = (die, further) => pick(stops, die, further);
  try {
    return trip.edit({ type, ...MAKERS[type]({ item, stop, pick, pin }) });
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

function afterAnyEdits(check, ...more) {
  const property = fc.property(readings, steps, ...more, (first, played, ...rest) => {
    const trip = tripOf(...first);
    for (const each of played) play(trip, each);
    check(trip, ...rest);
  });
  fc.assert(property, RUNS);
}

test('each item is in exactly one stop or in the tray', () => {
  afterAnyEdits(({ trip, route }) => {
    const listed = [...route.stops.flatMap((stop) => stop.itemIds), ...route.trayItemIds];
    expect(listed.sort()).toEqual(Object.keys(trip.items).sort());
    for (const { id, itemIds } of route.stops) {
      expect(new Set(itemIds.map((itemId) => route.items[itemId].stopId))).toEqual(new Set([id]));
    }
    const unplaced = Object.values(route.items).filter((item) => item.placement === 'unplaced');
    expect(unplaced.map((item) => item.id)).toEqual(route.trayItemIds);
  });
});

test('the legs join the stops in order, and the figures add up', () => {
  afterAnyEdits(({ route }) => {
    const { stops, legs } = route;
    const pairs = stops.slice(1).map((to, at) => [stops[at], to]);
    expect(legs.map((leg) => [leg.fromStopId, leg.toStopId])).toEqual(
      pairs.map(([from, to]) => [from.id, to.id]),
    );
    expect(route.distanceKm).toBeCloseTo(pairs.reduce((km, pair) => km + distanceKm(...pair), 0));
    expect(route.stopCount).toBe(new Set(stops.map((stop) => stop.id)).size);
    expect(route.countryCount).toBe(new Set(stops.map((stop) => stop.countryCode)).size);

    const arrivals = stops.filter((stop) => stop.isDated).map((stop) => stop.arriveAt);
    expect(arrivals).toEqual([...arrivals].sort((a, b) => a - b));
    expect(stops.filter(({ dayIndex }) => !(dayIndex >= 1 && dayIndex <= route.dayCount))).toEqual(
      [],
    );
    if (route.startDate) {
      expect(route.dayCount).toBe(
        (Date.parse(route.endDate) - Date.parse(route.startDate)) / 864e5 + 1,
      );
    }
  });
});

test('a trip gives the same route after it was stored and read back', () => {
  afterAnyEdits(({ trip }) => {
    expect(routeOf(JSON.parse(JSON.stringify(trip)))).toEqual(routeOf(trip));
  });
});

test('Undo gives back the route as it was', () => {
  afterAnyEdits((trip, last) => {
    const before = trip.route;
    const editId = play(trip, last);
    fc.pre(Boolean(editId));
    trip.edit({ type: 'undo', editId });
    expect(trip.route).toEqual(before);
  }, step);
});

test('a name or a mode changes no stop', () => {
  const cosmetic = step.filter(({ type }) => ['renameStop', 'setMode'].includes(type));
  afterAnyEdits((trip, last) => {
    const before = trip.layout();
    fc.pre(Boolean(play(trip, last)));
    expect(trip.layout()).toBe(before);
  }, cosmetic);
});

test('new photos take no name away and move nothing that was placed by hand', () => {
  afterAnyEdits((trip, more) => {
    const decided = ({ stops, items }) => [
      stops
        .filter((stop) => stop.name === 'Mine')
        .map((stop) => stop.id)
        .sort(),
      Object.values(items)
        .filter((item) => item.placement === 'manual')
        .map((item) => `${item.id} ${item.stopId}`)
        .sort(),
    ];
    const before = decided(trip.route);
    trip.add(more);
    expect(decided(trip.route)).toEqual(before);
  }, readings);
});

test('the order of picking does not matter', () => {
  const shuffled = readings.chain((all) =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
  );
  const property = fc.property(shuffled, ([all, mixed]) => {
    expect(tripOf(...mixed).layout()).toBe(tripOf(...all).layout());
  });
  fc.assert(property, RUNS);
});
