import fc from 'fast-check';
import {
  fitView,
  foldTrace,
  isWalk,
  MAX_MAP_PHOTOS,
  placePhotos,
  toScreen,
  traceRoute,
  withTrails,
} from '#core/map';
import { buildExportRoute, buildOutsiderRoute } from '#core/sharing';

const HOME = { lat: 48.14, lon: 11.58, cityId: 'munich' };
const SUBURB = { lat: 48.2, lon: 11.7, cityId: 'munich' };
const VERONA = { lat: 45.44, lon: 10.99, cityId: 'verona' };
const VENICE = { lat: 45.43, lon: 12.34, cityId: 'venice' };
const CABIN = { lat: 47.4, lon: 11.2, cityId: null };
// Steps north and east of a stop, in units of about 100 m.
const STROLL = [0, 1, 2, 3].map((step) => [step, step % 2]);
const WALK_HOME = { ...HOME, lat: 48.16, steps: [0, -8, -16].map((north) => [north, 0]) };

/** A route through places, each with a photo at every one of its `steps`. */
function routeThrough(...places) {
  const items = {};
  const stops = places.map(({ steps = STROLL, ...place }, order) => {
    const ids = steps.map(([north, east, fields], at) => {
      const id = `${order}.${at}`;
      const position = { lat: place.lat + north / 1000, lon: place.lon + east / 1000 };
      items[id] = { id, placement: 'gps', takenAt: at, ...position, ...fields };
      return id;
    });
    return { ...place, id: `s${order}`, order, itemIds: ids, shotIds: ids, bestIds: ids.slice(-1) };
  });
  return { stops, items, legs: stops.slice(1).map(() => ({ mode: 'car', distanceKm: 1 })) };
}

const findTrail = (steps) => withTrails(routeThrough({ ...VERONA, steps })).stops[0].trail;
const whichHaveTrails = ({ stops }) => stops.map(({ trail }) => trail.length > 0);

describe('a trail', () => {
  test('runs in time order, through the photos that know their own position and time', () => {
    const trail = findTrail([
      [0, 0, { takenAt: 9 }],
      [2, 0],
      [9, 9, { placement: 'landmark' }],
      [0, 0, { placement: 'timeNearest', lat: null, lon: null }],
      [5, 5, { takenAt: null }],
      [4, 0],
    ]);
    expect(trail.map(({ id }) => id)).toEqual(['0.1', '0.5', '0.0']);
  });

  test('is not made of the error of GPS at one spot', () => {
    expect(findTrail(STROLL.map(([north, east]) => [north / 10, east / 10]))).toEqual([]);
  });

  test('is a walk only if it has several spots', () => {
    const toAndFro = [0, 5, 0, 5, 0].map((north) => [north, 0]);
    const route = withTrails(routeThrough(VERONA, { ...VENICE, steps: toAndFro }));
    expect(traceRoute(route).stops.map(isWalk)).toEqual([true, false]);
  });

  test('stays beside its stop on a trip that circles the world twice', () => {
    const lap = [VERONA, { lat: -16.8, lon: 179.999 }, { lat: 37.8, lon: -100 }];
    const { stops } = foldTrace(traceRoute(withTrails(routeThrough(...lap, ...lap))));
    const offsets = stops.flatMap((stop) => stop.trail.map(({ x }) => Math.abs(x - stop.x)));
    expect(offsets).toHaveLength(24);
    expect(Math.max(...offsets)).toBeLessThan(1e-5);
  });
});

describe('who sees trails', () => {
  test('members see all, and non-members none', () => {
    const route = routeThrough(HOME, VERONA, VENICE);
    expect(whichHaveTrails(withTrails(route))).toEqual([true, true, true]);
    expect(whichHaveTrails(withTrails(buildOutsiderRoute(route)))).toEqual([false, false, false]);
  });

  test.each([
    ['its ends', [HOME, VERONA, VENICE], [false, true, false]],
    ['every visit to an end', [HOME, VERONA, HOME, VENICE], [false, true, false, false]],
    ['a walk that passes an end', [HOME, SUBURB, WALK_HOME, VENICE], [false, true, false, false]],
    ['an end in the wild', [CABIN, VERONA, CABIN, VENICE], [false, true, false, false]],
    ['nothing, in a single town', [HOME, SUBURB], [true, true]],
  ])('an export leaves out %s', (_, places, expected) => {
    expect(whichHaveTrails(buildExportRoute(routeThrough(...places)))).toEqual(expected);
  });
});

describe('the pictures along a trail', () => {
  const SIZE = { width: 390, height: 700, padding: 30 };
  function place(steps, moveView = (view) => view) {
    const { stops, points } = traceRoute(withTrails(routeThrough({ ...VERONA, steps })));
    const view = moveView(fitView(points, SIZE));
    return { view, stops, photos: placePhotos(view, stops, stops) };
  }

  test('never touch each other or the pin, and lie in the view', () => {
    const step = fc.integer({ min: -15, max: 15 });
    const walks = fc.array(fc.tuple(step, step), { maxLength: 200, size: 'max' });
    const keepsApart = fc.property(walks, (steps) => {
      const { view, stops, photos } = place(steps);
      const pixels = [...stops, ...photos].map((point) => toScreen(view, point));
      const gaps = pixels.flatMap((a, at) =>
        pixels.slice(0, at).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
      expect(pixels.filter(({ x, y }) => x < 0 || x > 390 || y < 0 || y > 700)).toEqual([]);
      expect(photos.length).toBeLessThanOrEqual(MAX_MAP_PHOTOS);
    });
    fc.assert(keepsApart, { seed: 1, numRuns: 40 });
  });

  test('are the best where several share a spot, and none from afar', () => {
    const steps = [-5, 5, 5].map((north) => [north, 0]);
    expect(place(steps).photos.map(({ id }) => id)).toEqual(['0.2', '0.0']);
    expect(place(steps, (view) => ({ ...view, zoom: 9 })).photos).toEqual([]);
  });
});
