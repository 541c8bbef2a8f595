import fc from 'fast-check';
import { distanceKm } from '../../src/geo/index.js';
import { onDevice, onServer } from '../../../test-support/gazetteers.js';

const { search } = onDevice;

test.each([
  ['Munich', 'Munich', 'Bavaria, Germany'],
  ['  MÜNCHEN ', 'Munich', 'Bavaria, Germany'],
  ['muenchen', 'Munich', 'Bavaria, Germany'],
  ['nyc', 'New York', 'United States'],
  ['東京', 'Tokyo', 'Japan'],
  ['par', 'Paris', 'Île-de-France, France'],
  ['Paris, Texas', 'Paris', 'Texas, United States'],
  ['paris tx usa', 'Paris', 'Texas, United States'],
  ['cordoba spain', 'Córdoba', 'Andalusia, Spain'],
  ['Ha Noi', 'Hanoi', 'Vietnam'],
  ['st. malo', 'Saint-Malo', 'Brittany, France'],
  ['tromso', 'Tromsø', expect.stringContaining('Norway')],
  ['brooklyn', 'Brooklyn', 'New York, United States'],
  ['vernazza', 'Vernazza', expect.stringContaining('Italy')],
  ['Deutschland', 'Germany', 'Country'],
  ['uk', 'United Kingdom', 'Country'],
  ['tuscany', 'Tuscany', 'Region, Italy'],
  ['majorca', 'Mallorca', 'Region, Spain'],
  ['eiffel', 'Eiffel Tower', 'Paris, France'],
  ['algarve', 'Algarve', 'Region, Portugal'],
  ['castle neuschwanstein', 'Neuschwanstein Castle', expect.stringContaining('Germany')],
  ['LHR', 'London Heathrow Airport', 'London, United Kingdom'],
])('"%s" finds %s first', (text, name, detail) => {
  expect(search(text)[0]).toMatchObject({ name, detail });
});

test('a city comes with the id, zone and reach that its stops have', () => {
  const [kyoto] = search('kyoto');
  const arashiyama = { lat: 35.017, lon: 135.671 };
  expect(kyoto).toMatchObject({ type: 'city', countryCode: 'JP', timeZone: 'Asia/Tokyo' });
  expect(kyoto.id).toBe(onServer.describe(arashiyama).cityId);
  expect(distanceKm(kyoto, arashiyama)).toBeLessThan(kyoto.radiusKm);
});

test('a village that is also a landmark is listed once', () => {
  expect(search('hallstatt').filter(({ name }) => name === 'Hallstatt')).toHaveLength(1);
});

test.each(['', ' ,. ', 'qzqzqz', 'paris, japan'])('"%s" finds nothing', (text) => {
  expect(search(text)).toEqual([]);
});

test('any text gives at most `limit` different places, whatever its case', () => {
  const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[a-z ,]{1,6}$/));
  const holds = (text, limit) => {
    const ids = search(text, { limit }).map(({ id }) => id);
    expect(ids.length).toBeLessThanOrEqual(limit);
    expect(new Set(ids).size).toBe(ids.length);
    const shouted = text.replace(/[a-z]/g, (letter) => letter.toUpperCase());
    expect(search(shouted, { limit }).map(({ id }) => id)).toEqual(ids);
  };
  fc.assert(fc.property(texts, fc.integer({ min: 1, max: 9 }), holds), { seed: 1, numRuns: 200 });
});

test.each(['New York', 'Springfield', 'Dragon Bridge', 'San Jose'])(
  'no two results for "%s" read alike',
  (text) => {
    const lines = onServer.search(text).map(({ name, detail }) => `${name}, ${detail}`);
    expect(lines.length).toBeGreaterThan(1);
    expect(new Set(lines).size).toBe(lines.length);
  },
);
