import fc from 'fast-check';
import sum from 'lodash/sum.js';
import { distanceKm } from '#core/geo';
import {
  fitView,
  flightBetween,
  foldTrace,
  kmPerPixel,
  linePath,
  MAX_ZOOM,
  project,
  measureScaleBar,
  toScreen,
  toWorld,
  traceRoute,
  unproject,
  zoomView,
} from '#core/map';
import {
  AUCKLAND,
  AVARUA,
  BEIJING,
  LISBON,
  northOf,
  photo,
  ROME,
  makeTrip,
} from '../support/trips.js';

const RUNS = { seed: 11, numRuns: 200 };
const PHONE = { width: 390, height: 844 };

const degrees = (most) => fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((n) => n / 1e4);
const position = fc.record({ lat: degrees(70), lon: degrees(179) });
const view = fc
  .tuple(position, fc.integer({ min: 10, max: MAX_ZOOM * 10 }))
  .map(([centre, tenths]) => ({ ...project(centre), zoom: tenths / 10, ...PHONE }));

const traceOf = (...positions) =>
  traceRoute({ stops: positions, legs: positions.slice(1).map(() => ({})) });

describe('projection', () => {
  test('a position survives the way to the screen and back', () => {
    fc.assert(
      fc.property(position, view, (place, seen) => {
        const back = unproject(toWorld(seen, toScreen(seen, project(place))));
        expect(distanceKm(place, back)).toBeLessThan(0.001);
      }),
      RUNS,
    );
  });

  test('the poles land on the edges of the world', () => {
    expect(project({ lat: 90, lon: 0 }).y).toBeCloseTo(0);
    expect(project({ lat: -90, lon: 0 }).y).toBeCloseTo(1);
  });

  test('a point in another copy of the world has an ordinary longitude', () => {
    expect(unproject({ x: 1.25, y: 0.5 })).toEqual({ lat: 0, lon: -90 });
  });

  test('the scale bar is round, fits, and is as long as it says', () => {
    fc.assert(
      fc.property(view, (seen) => {
        const { km, pixels } = measureScaleBar(seen, 90);
        expect(km.toExponential(5)).toMatch(/^[125]\.0+e/);
        expect(pixels).toBeGreaterThan(35);
        expect(pixels).toBeLessThanOrEqual(90);
        const [from, to] = [0, 1].map((x) => unproject(toWorld(seen, { x, y: PHONE.height / 2 })));
        expect((distanceKm(from, to) * pixels) / km).toBeCloseTo(1, 3);
      }),
      RUNS,
    );
  });
});

describe('a traced route', () => {
  test('follows great circles, unbroken from stop to stop', () => {
    fc.assert(
      fc.property(fc.array(position, { minLength: 2, maxLength: 4 }), (places) => {
        const { stops, legs } = traceOf(...places);
        legs.forEach(({ points }, order) => {
          expect(stops[order]).toMatchObject(points[0]);
          expect(stops[order + 1]).toMatchObject(points.at(-1));
          const steps = points.slice(1).map((point, at) => [points[at], point]);
          expect(steps.every(([a, b]) => Math.abs(a.x - b.x) <= 0.5)).toBe(true);
          // Past 85° the map ends, and the line runs along its edge.
          if (points.some(({ y }) => y < 0.001 || y > 0.999)) return;
          const km = sum(steps.map((ends) => distanceKm(...ends.map(unproject))));
          expect(km).toBeCloseTo(distanceKm(places[order], places[order + 1]), 1);
        });
      }),
      { ...RUNS, numRuns: 60 },
    );
  });

  test('crosses the date line the short way, in both directions', () => {
    const [out, back] = [traceOf(AUCKLAND, AVARUA), traceOf(AVARUA, AUCKLAND)];
    expect((out.stops[1].x - out.stops[0].x) * 360).toBeCloseTo(25.46);
    expect((back.stops[1].x - back.stops[0].x) * 360).toBeCloseTo(-25.46);
  });

  test('that circles the world twice folds into one, with every leg reaching both its stops', () => {
    const lap = [ROME, BEIJING, AUCKLAND, AVARUA, { lat: 40.7, lon: -74 }];
    const { stops, legs, points } = foldTrace(traceOf(...lap, ...lap, ROME));
    const xs = points.map(({ x }) => x);
    expect(Math.max(...xs) - Math.min(...xs)).toBeLessThanOrEqual(1);
    expect(stops[5].x).toBeCloseTo(stops[0].x);
    legs.forEach(({ points: line, echo }, order) => {
      expect(line[0].x).toBe(stops[order].x);
      expect([...line, ...echo].at(-1).x).toBe(stops[order + 1].x);
    });
    const once = traceOf(...lap, ROME);
    expect(foldTrace(once)).toBe(once);
  });

  test('has its middle halfway, far north of both ends of a long flight', () => {
    const middle = unproject(traceOf(LISBON, BEIJING).legs[0].middle);
    expect(distanceKm(LISBON, middle)).toBeCloseTo(distanceKm(middle, BEIJING), 3);
    expect(middle.lat).toBeGreaterThan(60);
  });

  test('gives both stops of an overnight one point', () => {
    const { route } = makeTrip(
      photo('a', '1 22:00', ROME),
      photo('b', '2 08:00', northOf(ROME, 0.4)),
    );
    const [evening, morning] = traceRoute(route).stops;
    expect([morning.x, morning.y]).toEqual([evening.x, evening.y]);
  });

  test('is cut to the view, however far its ends lie outside', () => {
    const close = { ...project(ROME), zoom: 14, ...PHONE };
    const { points } = traceOf(ROME, BEIJING).legs[0];
    const numbers = linePath(close, points)
      .match(/-?[\d.]+/g)
      .map(Number);
    expect(numbers.slice(0, 2)).toEqual([195, 422]);
    expect(Math.max(...numbers.map(Math.abs))).toBeLessThan(900);
    expect(linePath({ ...close, ...project(LISBON) }, points)).toBe('');
  });
});

describe('views', () => {
  test('a fitted view has every point inside its padding', () => {
    const padding = { top: 80, right: 60, bottom: 400, left: 40 };
    fc.assert(
      fc.property(fc.array(position, { minLength: 1, maxLength: 5 }), (places) => {
        const { points } = traceOf(...places);
        const fitted = fitView(points, { ...PHONE, padding, minKm: 40 });
        const liesWithin = ({ x, y }) => x > 39.9 && x < 330.1 && y > 79.9 && y < 444.1;
        expect(points.map((point) => toScreen(fitted, point)).every(liesWithin)).toBe(true);
      }),
      RUNS,
    );
  });

  test('one point is shown at the least width asked for', () => {
    const fitted = fitView([project(ROME)], { ...PHONE, minKm: 40 });
    expect(kmPerPixel(fitted) * PHONE.width).toBeCloseTo(40);
  });

  test.each([
    ['no points', [], 0],
    ['more padding than room', [ROME, LISBON], 900],
  ])('%s still gives a view', (_, places, padding) => {
    const fitted = fitView(places.map(project), { ...PHONE, padding });
    expect(Object.values(fitted).every(Number.isFinite)).toBe(true);
  });

  test('zooming keeps the place under the finger, and stays within limits', () => {
    fc.assert(
      fc.property(view, fc.integer({ min: -5, max: 25 }), (before, zoom) => {
        const finger = { x: 50, y: 700 };
        const after = zoomView(before, zoom, finger, 1);
        expect(after.zoom).toBe(Math.min(MAX_ZOOM, Math.max(1, zoom)));
        expect(toScreen(after, toWorld(before, finger)).x).toBeCloseTo(finger.x, 3);
      }),
      RUNS,
    );
  });

  test('a flight runs from one view to the other through real views', () => {
    fc.assert(
      fc.property(view, view, (from, to) => {
        const flight = flightBetween(from, to);
        expect(flight.at(0).zoom).toBeCloseTo(from.zoom, 3);
        expect(flight.at(1)).toEqual(to);
        expect(Object.values(flight.at(0.5)).every(Number.isFinite)).toBe(true);
      }),
      RUNS,
    );
  });

  test('a flight between far, close views climbs until it sees both', () => {
    const [from, to] = [ROME, LISBON].map((place) => ({ ...project(place), zoom: 14, ...PHONE }));
    expect(flightBetween(from, to).at(0.5).zoom).toBeLessThan(6);
  });
});
