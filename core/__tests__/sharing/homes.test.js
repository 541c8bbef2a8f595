import fc from 'fast-check';
import { distanceKm } from '#core/geo';
import { buildRoute, withPlaces } from '#core/route';
import { buildExportRoute, buildOutsiderRoute, listMagnets } from '#core/sharing';
import { onServer } from '../../../test-support/gazetteers.js';
import { makeTrip, northOf, OWNER, photo } from '../support/trips.js';

const BOLOGNA = [
  { lat: 44.5121, lon: 11.3612 },
  { lat: 44.4839, lon: 11.3721 },
];
const [NAPLES, BARI] = [
  { lat: 40.8601, lon: 14.2341 },
  { lat: 41.1052, lon: 16.8801 },
];
const COLOSSEUM = { lat: 41.8902, lon: 12.4922 };

/** A published trip with four photos a day, each day at the next position. */
function travel(...positions) {
  const day = (position, at) =>
    [0, 1, 2, 3].map((minute) => photo(`${at}${minute}`, `${at + 1} 10:0${minute}`, position));
  return makeTrip(...positions.flatMap(day));
}
const toRoute = ({ trip }) =>
  buildRoute(withPlaces({ ...trip, status: 'published' }, onServer.describe));
const seeFromOutside = (...positions) => buildOutsiderRoute(toRoute(travel(...positions)));

/** All that others get of a round trip which passes its home on the way. */
function seeRoundTrip(home) {
  const route = toRoute(travel(home, NAPLES, northOf(home, 0.3), BARI, home));
  const uploadedIds = Object.keys(route.items);
  return [buildOutsiderRoute(route), listMagnets(route, { uploadedIds, memberIds: [OWNER] })];
}

test('two homes in one town look alike: stops, distances, title and magnets', () => {
  const [one, other] = BOLOGNA.map(seeRoundTrip);
  expect(one).toEqual(other);
  const [{ stops }, { places }] = one;
  const centre = { lat: 44.49, lon: 11.34 };
  for (const order of [0, 2, 4]) expect(stops[order]).toMatchObject({ name: 'Bologna', ...centre });
  expect(stops[1]).toMatchObject({ lat: 40.86, lon: 14.23 });
  expect(places[0]).toMatchObject({ name: 'Bologna', ...centre });
});

test('so do any two homes that a town claims', () => {
  const degrees = fc.double({ min: -0.025, max: 0.025, noNaN: true });
  const homes = fc
    .tuple(degrees, degrees)
    .map(([north, east]) => ({ lat: 44.4938 + north, lon: 11.3387 + east }));
  const expected = seeFromOutside(BOLOGNA[0], NAPLES);
  fc.assert(
    fc.property(homes, (home) => {
      const { cityId, isPublic } = onServer.describe(home);
      fc.pre(cityId === expected.stops[0].cityId && !isPublic);
      expect(seeFromOutside(home, NAPLES)).toEqual(expected);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test.each([
  ['the outback', { lat: -25.962, lon: 135.021 }, { lat: -26.031, lon: 134.968 }],
  ['a national park', { lat: 44.562, lon: -110.221 }, { lat: 44.631, lon: -110.168 }],
])('two homes in %s show to 0.1°, under one name', (_, ...homes) => {
  const [one, other] = homes.map((home) => seeFromOutside(home, NAPLES));
  expect(one).toEqual(other);
  expect(`${one.stops[0].lat} ${one.stops[0].lon}`).not.toMatch(/\.\d\d/);
});

test('a trip that starts at a famous sight and ends at an airport shows both', () => {
  const fiumicino = { lat: 41.7955, lon: 12.2528 };
  const route = toRoute(travel(COLOSSEUM, NAPLES, fiumicino));
  const { stops } = buildOutsiderRoute(route);
  expect(stops[0]).toMatchObject({ name: route.stops[0].sight, lat: 41.89, lon: 12.49 });
  expect(stops[2].name).toBe(route.stops[2].name);
  expect(distanceKm(stops[2], fiumicino)).toBeLessThan(2);
});

test("the owner's name for home and title stay, and the position is the town's all the same", () => {
  const trip = travel(BOLOGNA[0], NAPLES);
  trip.edit({ type: 'renameStop', stop: trip.ref(0), name: 'Our flat' });
  trip.edit({ type: 'setTitle', title: 'South' });
  expect(buildOutsiderRoute(toRoute(trip))).toMatchObject({
    title: 'South',
    stops: [{ name: 'Our flat', lat: 44.49, lon: 11.34 }, {}],
  });
});

describe('a video or a poster', () => {
  const listPins = ({ stops }) => stops.map(({ name, lat, lon }) => ({ name, lat, lon }));
  const exportPins = (...positions) => listPins(buildExportRoute(toRoute(travel(...positions))));

  test('pins any home where non-members see it, and the other stops where they are', () => {
    const homes = fc
      .double({ min: -40, max: 40, noNaN: true })
      .map((km) => northOf(BOLOGNA[0], km));
    fc.assert(
      fc.property(homes, (home) => {
        const [shown] = listPins(seeFromOutside(home, NAPLES, home));
        const [first, between, last] = exportPins(home, NAPLES, home);
        expect([first, last]).toEqual([shown, shown]);
        expect(distanceKm(between, NAPLES)).toBeCloseTo(0);
      }),
      { seed: 6, numRuns: 20 },
    );
  });

  test('of one town hides a house, and leaves a sight in its place', () => {
    expect(exportPins(BOLOGNA[0])).toEqual([{ name: 'Bologna', lat: 44.49, lon: 11.34 }]);
    const [house, sight] = exportPins(northOf(COLOSSEUM, 4), COLOSSEUM);
    expect(house.name).toBe('Rome');
    expect(distanceKm(sight, COLOSSEUM)).toBeCloseTo(0);
  });
});
