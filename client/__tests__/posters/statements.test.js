// What every design states, held against the trip that it was drawn from.
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { project } from '#core/map';
import { labelRoute } from '#core/route';
import { buildExportRoute } from '#core/sharing';
import { fitText } from '../../src/drawing/posters/lettering';
import { routeDrawing } from '../../src/drawing/posters/parts/route';
import { QUALITIES } from '../../src/drawing/posters/prepare';
import { DESIGNS } from '../../src/drawing/posters/templates';
import { preparePoster } from '../../src/services/posters';
import { tripPictureJpeg } from '../../src/services/tripPictures';
import { formatDate, formatDateRange } from '../../src/utils/format';
import { JOURNEYS, travel } from '../support/journeys';

jest.mock('../../src/services/tripPictures');
// Watched, since only its arguments say where on the sheet each stop is.
jest.mock('../../src/drawing/posters/parts/route', () => ({
  routeDrawing: jest.fn(jest.requireActual('../../src/drawing/posters/parts/route').routeDrawing),
}));

const CAPTIONS = [
  ...['A map of the journey', 'Boarding pass', 'By', 'Date', 'Dates', 'Destination', 'From', 'N'],
  ...['Greetings from', 'Journey', 'Project', 'Thank you', 'come again', 'The travel issue', 'To'],
  ...[
    'Valid',
    'Wish you were here!',
    'Start',
    'km',
    'stops',
    'country',
    'countries',
    'day',
    'days',
  ],
];
const FIGURE = /([\d,]+) (km|stop|countr|day)/g;
const DAY = /^(\d\d? [A-Z][a-z]{2}|\d\d [A-Z][a-z]{2} \d{4})$/;
const MODE = /^(Plane|Train|Car|Bus|Boat|Bike|Walking)$/;
const POSITION = /^([\d.]+)° ([NS]) \/ ([\d.]+)° ([EW])$/;
const HULL_OR_WAVE = /^(M-11 6h23|M-10 -2q)/;
// Where a row's other cells are, counted from its date.
const ROWS = {
  Departures: { name: 1, mode: 2 },
  'Metro line': { name: -1, mode: 1 },
  Passport: { name: -1, country: -2 },
  Journal: { name: 1 },
  Receipt: { name: -1 },
  Record: { name: -1 },
};

const flatten = (parts) =>
  [parts]
    .flat(Infinity)
    .filter(Boolean)
    .flatMap((part) => [part, ...flatten(part.children ?? [])]);
const listWords = (parts) => flatten(parts).filter(({ type }) => type === 'words');

async function draw(design, route) {
  routeDrawing.mockClear();
  tripPictureJpeg.mockResolvedValue(Buffer.from('photo'));
  const { drawings } = await preparePoster(design, route, QUALITIES.preview);
  const { calls, results } = routeDrawing.mock;
  const maps = calls.map(([{ stops }, at], call) => ({ stops, at, ...results[call].value }));
  const phrases = listWords(drawings)
    .filter(({ text }) => !text.startsWith('Map: '))
    .flatMap(({ text }) => text.split(/ · |, /));
  return { design: design.name, drawings, maps, phrases };
}

/** The stop that a reader takes a name to mean: where its pointer starts, or else the nearest. */
function findMeant({ stops, at, parts }, name) {
  const drawn = flatten(parts);
  const before = drawn[drawn.indexOf(name) - 1];
  const start = before.stroke && before.d.match(/^M(\S+) (\S+)L[^L]+$/);
  const [left, top, w, h] = start ? [Number(start[1]), Number(start[2]), 0, 0] : name.box;
  const reach = ([x, y]) =>
    Math.hypot(Math.max(left - x, 0, x - left - w), Math.max(top - y, 0, y - top - h));
  return minBy(stops, (stop) => reach(at(stop)));
}

describe.each(Object.keys(JOURNEYS))('on %s', (journey) => {
  let route;
  let stops;
  const posters = [];

  beforeAll(async () => {
    route = await JOURNEYS[journey]();
    ({ stops } = labelRoute(buildExportRoute(route)));
    for (const design of DESIGNS) posters.push(await draw(design, route));
  }, 180_000);

  test('each name is at its own pin', () => {
    const names = posters.flatMap(({ design, maps }) =>
      maps.flatMap((map) =>
        listWords(map.parts).map((name) => [design, name.text, findMeant(map, name).name]),
      ),
    );
    expect(names.length).toBeGreaterThan(60);
    expect(names.filter(([, said, meant]) => said !== meant)).toEqual([]);
  });

  test("each row has its place's date and country, and the mode of most of the way there", () => {
    for (const [design, cells] of Object.entries(ROWS)) {
      const { phrases } = posters.find((poster) => poster.design === design);
      const rows = [...phrases.keys()].filter(
        (at) =>
          DAY.test(phrases[at]) && stops.some(({ name }) => name === phrases[at + cells.name]),
      );
      expect(rows.length).toBeGreaterThanOrEqual(5);
      let order = -1;
      for (const at of rows) {
        const read = (cell) => phrases[at + cells[cell]];
        const stop = stops.slice(order + 1).find(({ name }) => name === read('name'));
        const days = ['d MMM', 'dd MMM yyyy'].map((pattern) => formatDate(stop.date, pattern));
        expect(days).toContain(phrases[at]);
        if (cells.country) expect(read('country')).toBe(stop.country);
        if (cells.mode && order >= 0) {
          const way = route.legs.slice(order, stop.order);
          const said = way.filter(({ mode }) => mode === read('mode').toLowerCase());
          const isMost = sumBy(said, 'distanceKm') > sumBy(way, 'distanceKm') / 2;
          expect([design, stop.name, isMost]).toEqual([design, stop.name, true]);
        }
        order = stop.order;
      }
      expect(order).toBe(stops.length - 1);
    }
  });

  test("each figure is the trip's", () => {
    const { distanceKm, stopCount, countryCount, dayCount } = route;
    const truth = { km: distanceKm, stop: stopCount, countr: countryCount, day: dayCount };
    const figures = posters.flatMap(({ phrases }) => [...phrases.join(' ').matchAll(FIGURE)]);
    expect(figures.length).toBeGreaterThan(60);
    for (const [, value, unit] of figures) {
      expect(Number(value.replace(',', ''))).toBe(Math.round(truth[unit]));
    }
  });

  test('each position is that of the stop named with it', () => {
    const placed = posters.filter(({ phrases }) => phrases.some((it) => POSITION.test(it)));
    expect(placed.map(({ design }) => design)).toEqual(['B/W print', 'Hologram', 'Blueprint']);
    for (const { phrases } of placed) {
      const [, lat, side, lon, half] = phrases.find((it) => POSITION.test(it)).match(POSITION);
      const there = stops.find(
        (stop) =>
          Math.abs(stop.lat - (side === 'N' ? lat : -lat)) < 0.006 &&
          Math.abs(stop.lon - (half === 'E' ? lon : -lon)) < 0.006,
      );
      expect(phrases).toContain(there?.name);
    }
  });

  test('no date, figure or list of countries is cut short', () => {
    const cut = posters
      .flatMap(({ drawings }) => listWords(drawings))
      .filter(({ text }) => /\d/.test(text))
      .flatMap((words) => fitText(words.text, words.box, words).lines)
      .filter((line) => line.endsWith('…'));
    expect(cut).toEqual([]);
  });

  test('nothing else is stated', () => {
    const countries = new Set(stops.map(({ country }) => country));
    const truths = [
      ...CAPTIONS,
      ...[...stops, ...buildExportRoute(route).stops].map(({ name }) => name),
      ...countries,
      `${countries.size - 4} more`,
      formatDateRange(route.startDate, route.endDate),
      route.startDate.slice(0, 4),
    ];
    for (const { design, phrases } of posters) {
      const checkedAbove = [/^[\d,]+( (km|stops|countr(y|ies)|days?))?$/, POSITION];
      if (ROWS[design]) checkedAbove.push(DAY, MODE);
      const others = phrases.filter(
        (phrase) => !truths.includes(phrase) && !checkedAbove.some((kind) => kind.test(phrase)),
      );
      expect([design, others]).toEqual([design, []]);
    }
  });

  test('the boarding pass leads to the last place, or to the furthest of a round trip', () => {
    const { phrases } = posters.find(({ design }) => design === 'Boarding pass');
    const destination = journey === 'a trip round the world' ? 'Rotorua' : stops.at(-1).name;
    expect(phrases.slice(3, 5)).toEqual([stops[0].name, destination]);
  });

  test('the four figures of a poster are of one size', () => {
    const { drawings } = posters.find(({ design }) => design === 'Departures');
    const sizes = listWords(drawings)
      .filter(({ text }) => /^[\d,]+$/.test(text))
      .map((words) => fitText(words.text, words.box, words).size);
    expect(sizes).toEqual(Array(4).fill(sizes[0]));
  });

  test('the boarding pass shows a plane only for a trip that was flown', () => {
    const { drawings } = posters.find(({ design }) => design === 'Boarding pass');
    const hasPlane = flatten(drawings).some(({ d }) => d?.startsWith('M16 0l-4 -2h-9'));
    expect(hasPlane).toBe(journey === 'a trip round the world');
  });
});

test('a trip of one stop counts its photos, and does not say 0 km', async () => {
  const design = DESIGNS.find(({ name }) => name === 'In numbers');
  const { phrases } = await draw(
    design,
    await travel('2025-05-03T07:00:00Z', 1, [[43.46, 11.88, 4]]),
  );
  expect(phrases.join(' ')).toContain('4 photos 1 stop 1 country 1 day');
});

test.each(['Illustrated', 'Pastel map'])(
  '%s keeps boats and waves off Antarctica',
  async (name) => {
    const design = DESIGNS.find((it) => it.name === name);
    const { drawings, maps } = await draw(design, await JOURNEYS['a trip round the world']());
    const [, farthestSea] = maps[0].at(project({ lat: -79, lon: 0 }));
    const afloat = flatten(drawings)
      .filter(({ children }) => children?.some(({ d }) => HULL_OR_WAVE.test(d)))
      .map(({ transform }) => Number(transform.match(/ ([\d.]+)\)/)[1]));
    expect(afloat.length).toBeGreaterThan(0);
    expect(Math.max(...afloat)).toBeLessThan(farthestSea);
  },
);
