import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import polyline from '@mapbox/polyline';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { routeCommand } from '../../route/command.js';

const TRIP = [
  { id: 'nice', localTime: '2024-05-01T09:00:00', lat: 43.69612, lon: 7.27163 },
  { id: 'pisa', localTime: '2024-05-01T14:00:00', lat: 43.72301, lon: 10.39664 },
  { id: 'oslo', localTime: '2024-05-01T20:00:00', lat: 59.91, lon: 10.75 },
];

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'route-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

async function run(items, ...options) {
  const list = path.join(folder, 'list.json');
  fs.writeFileSync(list, JSON.stringify(items));
  const printed = { errors: [] };
  printed.code = await routeCommand([...options, list], {
    log: (text) => (printed.text = text),
    error: (text) => printed.errors.push(text),
  });
  return printed;
}

test('--paths gives a drive its path from stop to stop, and a flight none', async () => {
  const [drive, flight] = JSON.parse((await run(TRIP, '--paths')).text).legs;
  const line = polyline.decode(drive.path);
  expect([line[0], line.at(-1)]).toEqual(TRIP.slice(0, 2).map(({ lat, lon }) => [lat, lon]));
  expect(Math.max(...line.map(([lat]) => lat))).toBeGreaterThan(44.35);
  expect(flight.path).toBeNull();
  expect(JSON.parse((await run(TRIP)).text).legs[0]).not.toHaveProperty('path');
});

test('--gpx prints the stops and paths, and names what it skipped apart from them', async () => {
  const { code, text, errors } = await run([...TRIP, TRIP[0]], '--gpx');
  const [track, ...waypoints] = gpx(new DOMParser().parseFromString(text, 'text/xml')).features;
  expect(waypoints).toHaveLength(3);
  expect(track.geometry.coordinates[0].length).toBeGreaterThan(20);
  expect([code, errors]).toEqual([0, ['Skipped nice: It is listed twice.']]);
});

test.each([
  [[{ id: 'scan' }], ['--gpx'], /no photo has both a position and a time/],
  [TRIP, ['--read', '--gpx'], /does not go with/],
])('what cannot be exported is refused', async (items, options, message) => {
  expect(await run(items, ...options)).toEqual({
    code: 1,
    errors: [expect.stringMatching(message)],
  });
});
