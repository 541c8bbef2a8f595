import fc from 'fast-check';
import { distanceKm } from '#core/geo';
import { traceRoute, unproject } from '#core/map';
import { drawLeg, encodePath, pathKey, readPathKey } from '#core/paths';

const NICE = { lat: 43.7, lon: 7.27 };
const GENOA = { lat: 44.41, lon: 8.93 };
const PISA = { lat: 43.72, lon: 10.4 };

const within = (most) => fc.double({ min: -most, max: most, noNaN: true });
const anywhere = fc.record({ lat: within(85), lon: within(180) });

test('a line leads from stop to stop and stays on the globe, with a path or without', () => {
  fc.assert(
    fc.property(anywhere, anywhere, fc.option(fc.array(anywhere)), (from, to, via) => {
      const line = drawLeg({ path: via && encodePath([from, ...via, to]) }, from, to);
      expect([line[0], line.at(-1)]).toEqual([{ ...from }, { ...to }]);
      expect(line.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a path meets a stop that lies beside its end without turning back', () => {
  const stop = { lat: 43.704, lon: 7.274 };
  const path = encodePath([NICE, { lat: 43.702, lon: 7.272 }, GENOA, PISA]);
  expect(drawLeg({ path }, stop, PISA)).toEqual([stop, GENOA, PISA]);
});

test('a traced leg follows its path, and has its icon halfway along it', () => {
  const legs = [{ path: encodePath([NICE, GENOA, PISA]) }];
  const [{ points, middle }] = traceRoute({ stops: [NICE, PISA], legs }).legs;
  expect(distanceKm(unproject(points[1]), GENOA)).toBeCloseTo(0);
  expect(distanceKm(unproject(middle), GENOA)).toBeLessThan(10);
});

test('a path over the date line is traced unbroken', () => {
  const stops = [179.3, -179.8].map((lon) => ({ lat: -16.8, lon }));
  const path = encodePath([
    stops[0],
    { lat: -17, lon: 179.9 },
    { lat: -17, lon: -179.9 },
    stops[1],
  ]);
  const xs = traceRoute({ stops, legs: [{ path }] }).points.map(({ x }) => x);
  expect(xs).toEqual([...xs].sort((a, b) => a - b));
});

test('modes that share a network share a path, and some legs have none', () => {
  const modes = ['car', 'bus', 'bike', 'train', 'boat', 'plane', 'walking'];
  expect(modes.map((mode) => pathKey(mode, NICE, PISA)?.split(' ')[0] ?? null)).toEqual([
    ...['road', 'road', 'road', 'rail', 'water', null, null],
  ]);
  expect(pathKey('car', NICE, { lat: 43.72, lon: 7.27 })).toBeNull();
  expect(pathKey('car', NICE, { ...PISA, isInFlight: true })).toBeNull();
});

test('a key has no more of a position than non-members are shown', () => {
  const key = pathKey('car', { lat: 43.70412, lon: 7.26649 }, PISA);
  expect(readPathKey(key)).toEqual({ network: 'road', from: NICE, to: PISA });
});
