import fc from 'fast-check';
import { OPEN_SEA } from '../../src/route/index.js';
import { areJoinedByLand } from '../../src/route/landRoutes.js';
import { isTimeZone } from '../../src/time/index.js';
import { onDevice, onServer, SIGHTS } from '../../../test-support/gazetteers.js';

const at = (lat, lon) => onServer.describe({ lat, lon });
const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const anywhere = fc.record({ lat: degrees(90), lon: degrees(180) });

describe('names', () => {
  test.each([
    ['a landmark', 48.8584, 2.2945, 'Eiffel Tower', 'Paris'],
    ['a district', 40.7081, -73.9571, 'Williamsburg', 'New York'],
    ['a suburb that goes by its city', -33.8178, 151.0035, 'Parramatta', 'Sydney'],
    ['a town of its own beside a city', 42.3744, -71.1069, 'Cambridge', 'Cambridge'],
    [
      'the far side of a city of many districts',
      34.078,
      -118.474,
      expect.any(String),
      'Los Angeles',
    ],
    ['a town just outside a metropolis', 51.486, -0.575, 'Datchet', 'Datchet'],
    ['an airport', 51.47, -0.4543, 'London Heathrow Airport', 'London'],
    ['a town by its English name', 50.93, 6.95, expect.any(String), 'Cologne'],
    ['a transliterated town, without marks', 17.385, 78.456, expect.any(String), 'Hyderabad'],
    ['a village below the source’s threshold', 60.863, 7.114, 'Flåm', 'Flåm'],
    ['a shore that faces a larger city', -22.9078, -43.1259, expect.any(String), 'Niterói'],
    ['a beach far from its town’s centre', 18.305, -78.339, 'Seven Mile Beach', 'Negril'],
    ['the outskirts of a town', 14.047, 99.511, 'Kanchanaburi, north-west', 'Kanchanaburi'],
    [
      'a town listed twice, by its better known name',
      55.837,
      -5.055,
      expect.any(String),
      'Rothesay',
    ],
    ['a suburb with more people than its town’s centre', -17.95, 122.21, 'Cable Beach', 'Broome'],
    ['the airport of a city with a short name', 36.7933, 27.0917, 'Kos Airport', 'Kos'],
    ['an airport named after no city', 9.0714, -79.3835, 'Tocumen Airport', 'Panama City'],
    ['the hills above a hamlet', 54.555, -3.276, 'Lake District, north-west', null],
    ['a lone monument near a town', 51.1789, -1.8262, 'Stonehenge', null],
    ['a part of a city that lists no district there', 41.845, 12.495, 'Rome, south', 'Rome'],
    ['the wild', -23.2, 133.9, 'Near Alice Springs', null],
    ['a desert far from any town', -26, 128, 'Near Warburton', null],
  ])('%s', (_kind, lat, lon, name, city) => {
    expect(at(lat, lon)).toMatchObject({ name, city });
  });

  test('the high seas have no country', () => {
    const sea = { name: 'At sea', city: null, countryCode: null, landmass: OPEN_SEA };
    expect(at(30, -40)).toMatchObject(sea);
  });

  test('the parts of one city share its id', () => {
    expect(at(35.659, 139.7).cityId).toBe('1850147');
    expect(at(35.715, 139.797).cityId).toBe('1850147');
  });

  test('device and server give a landmark’s city the same id', () => {
    const inCities = SIGHTS.filter(
      ({ city, rank, radiusKm }) => city && rank === 1 && radiusKm <= 1,
    ).slice(0, 40);
    const idsBy = ({ describe }) => inCities.map((landmark) => describe(landmark).cityId);
    expect(idsBy(onServer)).not.toContain(null);
    expect(idsBy(onDevice)).toEqual(idsBy(onServer));
  });
});

test.each([
  ['Hong Kong', 22.28, 114.16, 'HK'],
  ['Réunion', -20.88, 55.45, 'RE'],
  ['Ceuta', 35.889, -5.316, 'ES'],
  ['the Canaries', 28.13, -15.43, 'ES'],
  ['Crimea', 44.5, 34.16, 'UA'],
  ['the north of Cyprus', 35.34, 33.32, 'CY'],
  ['Tornio, where a simplified border runs through the town', 65.85, 24.143, 'FI'],
  ['a sight far beyond a simplified border, at Iguaçu Falls', -25.6843, -54.4397, 'BR'],
  ['the other bank there', -25.6807, -54.4468, 'AR'],
  ['the South Pole', -90, 0, 'AQ'],
  ['Lesotho, inside South Africa', -29.31, 27.48, 'LS'],
  ['Fiji, east of the 180th meridian', -16.8, -179.95, 'FJ'],
])('the country of %s is by ISO 3166-1', (_place, lat, lon, code) => {
  expect(at(lat, lon).countryCode).toBe(code);
  expect(onDevice.countryCodeAt({ lat, lon })).toBe(code);
});

test.each([
  ['Page', 36.915, -111.456, 'America/Phoenix'],
  ['Monument Valley, which keeps summer time', 36.98, -110.11, 'America/Denver'],
  ['Coolangatta', -28.165, 153.52, 'Australia/Brisbane'],
  ['Pago Pago', -14.275, -170.702, 'Pacific/Pago_Pago'],
  ['Hanoi', 21.03, 105.85, 'Asia/Ho_Chi_Minh'],
  ['Kashgar', 39.47, 75.99, 'Asia/Shanghai'],
  ['the mid-Atlantic', 30, -40, 'Etc/GMT+3'],
])('the zone of %s', (_place, lat, lon, zone) => {
  expect(onDevice.zoneAt({ lat, lon })).toBe(zone);
});

test.each([
  ['a bridge', [55.676, 12.568], [55.605, 13.003], true],
  ['a chain of causeways', [25.76, -80.19], [24.555, -81.78], true],
  ['the tunnel at Suez', [30.04, 31.24], [28.51, 34.51], true],
  ['the Nile, from Egypt to Sudan', [24.09, 32.9], [21.8, 31.35], true],
  ['a causeway far out into a lake', [44.48, -73.21], [44.69, -73.3], true],
  ['a pier', [34.0075, -118.5], [34.05, -118.24], true],
  ['the Strait of Gibraltar', [36.013, -5.604], [35.78, -5.81], false],
  ['a narrow strait with a ferry', [38.194, 15.554], [38.111, 15.647], false],
  ['an island in a lake', [45.784, -84.728], [45.849, -84.618], false],
  ['a lake island that no table lists', [44.22, -76.7], [44.14, -76.7], false],
  ['an island in a lagoon', [45.434, 12.339], [45.485, 12.417], false],
])('land route by %s', (_way, from, to, isJoined) => {
  expect(areJoinedByLand(at(...from).landmass, at(...to).landmass)).toBe(isJoined);
});

test('the device leaves landmasses unknown', () => {
  expect(onDevice.describe({ lat: 48.85, lon: 2.35 }).landmass).toBeNull();
});

test('every position has a name and a zone, and a city has an id and a country', () => {
  const holds = (position) => {
    const { name, city, cityId, countryCode, landmass } = onServer.describe(position);
    expect([name, landmass]).toEqual([expect.stringMatching(/\p{L}/u), expect.any(String)]);
    expect(isTimeZone(onServer.zoneAt(position))).toBe(true);
    expect(Boolean(cityId && countryCode)).toBe(city !== null);
  };
  const corners = [90, -90].flatMap((lat) => [180, -180].map((lon) => [{ lat, lon }]));
  fc.assert(fc.property(anywhere, holds), { seed: 1, numRuns: 500, examples: corners });
});
