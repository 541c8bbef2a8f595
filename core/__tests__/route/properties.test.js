import fc from 'fast-check';
import { distanceKm } from '#core/geo';
import { buildRoute } from '#core/route';
import { afterAnyEdits, play, readings, RUNS, step } from '../support/anyEdits.js';
import { makeTrip } from '../support/trips.js';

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

    // Time goes back only where the route turns to another member's excursion.
    const isOwners = (id) => route.items[id].addedBy === route.ownerId;
    const isAlone = Object.keys(route.items).every(isOwners);
    const arrivals = stops.filter((stop) => isAlone && stop.isDated).map((stop) => stop.arriveAt);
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
    expect(buildRoute(JSON.parse(JSON.stringify(trip)))).toEqual(buildRoute(trip));
  });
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
        // A copy shows its original's placement, but was not placed itself.
        .filter((item) => item.placement === 'manual' && trip.trip.holds[item.id])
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
    expect(makeTrip(...mixed).layout()).toBe(makeTrip(...all).layout());
  });
  fc.assert(property, RUNS);
});
