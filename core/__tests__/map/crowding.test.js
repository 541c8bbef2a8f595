import fc from 'fast-check';
import {
  clusterPins,
  legsWithRoom,
  partingZooms,
  PIN_SPACING_PX,
  placeLabels,
  toWorld,
  worldPixels,
} from '#core/map';

const RUNS = { seed: 5, numRuns: 150 };
const VIEW = { x: 0.5, y: 0.4, zoom: 6, width: 400, height: 400 };

const at = (x, y) => toWorld(VIEW, { x, y });
const point = fc.tuple(fc.nat(400), fc.nat(400)).map(([x, y]) => at(x, y));
const pixelsBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) * worldPixels(VIEW.zoom);
const pairsOf = (list) => list.flatMap((a, index) => list.slice(0, index).map((b) => [a, b]));

describe('pins', () => {
  test('each stop is under one pin near it, and no two pins crowd', () => {
    fc.assert(
      fc.property(fc.array(point, { maxLength: 80, size: 'max' }), (stops) => {
        const clusters = clusterPins(VIEW, stops);
        expect(clusters.flatMap((cluster) => cluster.stops)).toHaveLength(stops.length);
        const spreads = clusters.flatMap((pin) => pin.stops.map((it) => pixelsBetween(pin, it)));
        expect(Math.max(...spreads)).toBeLessThanOrEqual(PIN_SPACING_PX);
        const gaps = pairsOf(clusters).map(([a, b]) => pixelsBetween(a, b));
        expect(Math.min(...gaps)).toBeGreaterThan(PIN_SPACING_PX - 0.001);
      }),
      RUNS,
    );
  });

  test('a cluster comes apart at its parting zoom', () => {
    const stops = [at(100, 100), at(103, 104)];
    const [zoom] = partingZooms(stops[0], stops);
    expect(clusterPins({ zoom: zoom - 0.1 }, stops)).toHaveLength(1);
    expect(clusterPins({ zoom }, stops)).toHaveLength(2);
  });

  test('no zoom parts stops at one spot', () => {
    expect(partingZooms(at(9, 9), [at(9, 9), at(9, 9.001)])).toEqual([]);
  });

  test('a leg gets an icon only where that covers no pin and no longer leg’s icon', () => {
    const leg = (id, from, to, distanceKm) => {
      const middle = at((from + to) / 2, 0);
      return { id, distanceKm, middle, points: [at(from, 0), middle, at(to, 0)] };
    };
    const legs = [leg('back', 200, 10, 19), leg('out', 0, 200, 20), leg('short', 200, 250, 5)];
    const pins = clusterPins(VIEW, [at(0, 0), at(200, 0), at(250, 0)]);
    expect(legsWithRoom(VIEW, legs, pins).map(({ id }) => id)).toEqual(['out']);
  });
});

describe('labels', () => {
  const label = (text, where, more) => ({ text, kind: 'town', minZoom: 5, ...where, ...more });
  const place = (labels, options) => placeLabels(VIEW, [{ labels, copy: 0 }], options);
  const texts = (labels) => labels.map(({ text }) => text);

  test('none touches another or leaves the view', () => {
    fc.assert(
      fc.property(fc.array(point, { maxLength: 60, size: 'max' }), (points) => {
        const placed = place(points.map((where) => label('Montepulciano', where)));
        const overlap = ([a, b]) => Math.abs(a.x - b.x) < 80 && Math.abs(a.y - b.y) < a.size;
        expect(pairsOf(placed).filter(overlap)).toEqual([]);
        expect(placed.filter(({ x }) => x < 40 || x > 360)).toEqual([]);
      }),
      RUNS,
    );
  });

  test('the more important of two at one spot wins', () => {
    const labels = [label('Suburb', at(200, 200)), label('Rome', at(201, 200), { minZoom: 3 })];
    expect(texts(place(labels))).toEqual(['Rome']);
  });

  test('each shows only within its zooms', () => {
    const labels = [
      label('Hamlet', at(100, 100), { minZoom: 9 }),
      label('Italy', at(200, 200), { kind: 'country', minZoom: 2 }),
    ];
    expect(texts(place(labels))).toEqual(['ITALY']);
    expect(texts(placeLabels({ ...VIEW, zoom: 7 }, [{ labels, copy: 0 }]))).toEqual([]);
  });

  test('a town under a pin is named beside the pin, without its dot', () => {
    const avoid = [{ left: 184, top: 184, right: 216, bottom: 216 }];
    const [{ y, size, dot }] = place([label('Siena', at(200, 200))], { avoid });
    expect(y + size / 2).toBeLessThan(184);
    expect(dot).toBeNull();
  });

  test('a town under a leg’s icon is not named, since the name would stand at no place', () => {
    const hidden = [{ left: 184, top: 184, right: 216, bottom: 216 }];
    const placed = place([label('Siena', at(200, 200)), label('Asciano', at(200, 228))], {
      hidden,
    });
    expect(texts(placed)).toEqual(['Asciano']);
    expect(placed[0].y).toBeGreaterThan(228);
  });

  test('a name moves off the route’s line', () => {
    const labels = [label('Siena', at(200, 200))];
    expect(place(labels)[0].y).toBeLessThan(200);
    expect(place(labels, { lines: [[at(0, 188), at(400, 188)]] })[0].y).toBeGreaterThan(200);
  });
});
