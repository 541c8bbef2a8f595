import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';
import { encodePath, writeGpx } from '#core/paths';

const NICE = { name: 'Nice', lat: 43.7, lon: 7.27, dayIndex: 1, city: 'Nice', country: 'France' };
const GENOA = { lat: 44.41, lon: 8.93 };
const PISA = { name: 'Pisa', lat: 43.72, lon: 10.4, isDated: true, arriveAt: Date.UTC(2025, 4, 3) };

function read(route) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return gpx(parser.parseFromString(writeGpx(route), 'text/xml')).features;
}

test('another reader finds the stops as waypoints and the legs as one track', () => {
  const legs = [{ path: encodePath([NICE, GENOA, PISA]) }, { path: null }];
  const [track, ...waypoints] = read({ title: 'Riviera', stops: [NICE, PISA, NICE], legs });
  expect(waypoints.map(({ properties }) => properties)).toEqual([
    { name: 'Nice', desc: 'Day 1, Nice, France' },
    { name: 'Pisa', time: '2025-05-03T00:00:00.000Z' },
    { name: 'Nice', desc: 'Day 1, Nice, France' },
  ]);
  expect(waypoints[1].geometry.coordinates).toEqual([10.4, 43.72]);
  expect(track.properties.name).toBe('Riviera');
  const [there, back] = track.geometry.coordinates;
  expect(there.map(String)).toEqual(['7.27,43.7', '8.93,44.41', '10.4,43.72']);
  expect([back[0], back.at(-1)]).toEqual([there.at(-1), there[0]]);
});

test('a trip of one stop has no track', () => {
  const features = read({ title: 'Nice', stops: [NICE], legs: [] });
  expect(features.map(({ geometry }) => geometry.type)).toEqual(['Point']);
});

test('coordinates stay within what GPX allows, at the date line and beside zero', () => {
  const stops = [
    { name: 'Taveuni', lat: 1e-7, lon: 179.9999999 },
    { name: 'Apia', lat: -13.83, lon: -171.76 },
  ];
  const text = writeGpx({ title: 'Pacific', stops, legs: [{}] });
  const longitudes = [...text.matchAll(/lon="(.+?)"/g)].map(([, lon]) => Number(lon));
  expect(longitudes.filter((lon) => lon >= -180 && lon < -171)).toEqual(longitudes);
  expect(text).toContain('<wpt lat="0.000000" lon="-180.000000">');
});

test('any name stays text', () => {
  const parts = ['<wpt>', '&amp;', '&', '"', ']]>', '<!--', '東京', '🏝', 'true', '007'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...parts), { minLength: 1 }), (chosen) => {
      const name = chosen.join('');
      const [waypoint, ...others] = read({ title: name, stops: [{ ...NICE, name }], legs: [] });
      expect([waypoint.properties.name, others]).toEqual([name, []]);
    }),
    { seed: 1 },
  );
  const stops = [{ ...NICE, name: 'a\u0000b\ud800c' }];
  expect(read({ title: 'Nice', stops, legs: [] })[0].properties.name).toBe('a b c');
});
