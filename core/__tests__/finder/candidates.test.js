import fc from 'fast-check';
import {
  combineCandidates,
  findBuiltTrip,
  findCandidates,
  placesVisited,
  searchLibrary,
} from '#core/finder';
import {
  AUGSBURG,
  date,
  entry,
  FLORENCE,
  HAMBURG,
  MUNICH,
  ROME,
  spansOf,
  stay,
} from './fixtures.js';

const atHome = () => [...stay(MUNICH, 0, 98, 7), ...stay(MUNICH, 130, 300, 7)];
const spans = (parts, query) => spansOf(findCandidates(parts.flat(), query));
const rangeOf = (first, last) => ({ startDate: date(first), endDate: date(last) });
const gazetteer = {
  countryCodeAt: ({ lat }) => (lat < 46 ? 'IT' : 'DE'),
  describe: ({ lat }) => ({ city: lat < 43 ? 'Rome' : 'Florence', country: 'Italy' }),
};

describe('home', () => {
  test('is where photos come back, although a holiday has far more', () => {
    expect(spans([atHome(), stay(ROME, 100, 128)])).toEqual([[100, 128]]);
  });

  test('reaches 50 km', () => {
    const north = (km) => ({ ...MUNICH, lat: MUNICH.lat + km / 111.2 });
    expect(spans([atHome(), stay(north(49), 100), stay(north(51), 110)])).toEqual([[110, 110]]);
  });

  test('does not exist in a folder of holidays, even to one place', () => {
    expect(spans([stay(ROME, 0, 20), stay(ROME, 365, 385)])).toEqual([
      [0, 20],
      [365, 385],
    ]);
  });

  test.each([1, 3, 7])('shows in six weeks of photos, taken every %i days', (step) => {
    expect(spans([stay(MUNICH, 0, 42, step), stay(ROME, 43, 47)])).toEqual([[43, 47]]);
    const around = [stay(MUNICH, 0, 20, step), stay(ROME, 22, 26), stay(MUNICH, 28, 42, step)];
    expect(spans(around)).toEqual([[22, 26]]);
  });

  test('is not the base of a long holiday, nor the hub of a tour', () => {
    expect(spans([stay(ROME, 0, 27), stay(FLORENCE, 28, 29)])).toEqual([[0, 29]]);
    const busy = [0, 1, 2].map(() => stay(ROME, 0, 41));
    expect(spans([...busy, stay(FLORENCE, 42)])).toEqual([[0, 42]]);
    const tour = [FLORENCE, MUNICH, HAMBURG].map((town, at) =>
      stay(town, at * 12 + 1, at * 12 + 11),
    );
    expect(spans([stay(ROME, 0, 36, 12), ...tour])).toEqual([[0, 36]]);
  });

  test('moves, and visits to the new one before and the old one after are trips', () => {
    const homes = [stay(MUNICH, 0, 196, 7), stay(HAMBURG, 200, 400, 7)];
    const visits = [stay(HAMBURG, 170, 171), stay(MUNICH, 230, 232)];
    expect(spans([...homes, ...visits])).toEqual([
      [170, 171],
      [230, 232],
    ]);
  });

  test('takes in a far office, but not a weekend place', () => {
    const weekends = [0, 1, 2, 3, 4, 5].flatMap((at) => stay(ROME, 4 + 14 * at, 5 + 14 * at));
    expect(spans([atHome(), stay(AUGSBURG, 1, 300, 7), weekends])).toHaveLength(6);
  });
});

describe('a trip', () => {
  test('ends with a return', () => {
    const parts = [atHome(), stay(ROME, 100, 101), stay(MUNICH, 102), stay(ROME, 103)];
    expect(spans(parts)).toEqual([
      [100, 101],
      [103, 103],
    ]);
  });

  test('outlasts two days without photos, and ends at three', () => {
    expect(spans([stay(ROME, 0), stay(HAMBURG, 3), stay(ROME, 7)])).toEqual([
      [0, 3],
      [7, 7],
    ]);
  });

  test('outlasts 14 days without photos if it goes on in the same region', () => {
    expect(spans([stay(MUNICH, 0, 1), stay(AUGSBURG, 15), stay(MUNICH, 30)])).toEqual([
      [0, 15],
      [30, 30],
    ]);
  });

  test('offers what has no GPS from the day before and after, and lists all else as in no trip', () => {
    const [early, before, after] = [98, 99, 102].map((day) => entry(day, { time: '20:00:00' }));
    const [undated, lone] = [entry(0, { localTime: null }), entry(120, HAMBURG)];
    const entries = [...atHome(), ...stay(ROME, 100, 101), early, before, after, undated, lone];
    const [trip, rest] = findCandidates(entries);
    expect(trip.offered).toEqual([
      { entry: before, reason: 'dayBefore' },
      { entry: after, reason: 'dayAfter' },
    ]);
    expect(rest.offered.slice(0, 4)).toMatchObject([
      { entry: undated, reason: 'undated' },
      { entry: early, reason: 'placeless' },
      { entry: lone, reason: 'lone' },
      { reason: 'home' },
    ]);
  });

  test("takes a chat's picture on the day that its name gives", () => {
    const chat = entry(0, { localTime: null, name: 'IMG-20220104-WA0003.jpg' });
    const [trip, ...others] = findCandidates([...stay(ROME, 0, 1), chat]);
    expect([trip.moments.map((moment) => moment.entry).includes(chat), others]).toEqual([true, []]);
  });

  test('is built if one of the same days exists, and not for one day in common', () => {
    const [trip] = findCandidates(stay(ROME, 10, 13));
    const isBuilt = (dates) => Boolean(findBuiltTrip(trip, [dates], date(40)));
    const live = { startDate: date(9), endDate: null };
    expect([rangeOf(10, 13), rangeOf(11, 11), rangeOf(0, 99), live].map(isBuilt)).not.toContain(
      false,
    );
    expect([rangeOf(13, 20), rangeOf(20, 23), { startDate: null }].map(isBuilt)).not.toContain(
      true,
    );
  });

  test('takes photos without GPS on its own days, and they carry it over a silence', () => {
    const unlocated = [entry(-1), entry(0, { time: '08:00:00' }), entry(3), entry(7)];
    const [trip] = findCandidates([...stay(ROME, 0), ...stay(ROME, 6), ...unlocated]);
    expect([spansOf([trip]), trip.moments.length]).toEqual([[[0, 6]], 6]);
  });

  test('is not broken by a stale fix from home, nor made by one stray photo', () => {
    const stale = entry(101, { ...MUNICH, time: '12:01:00' });
    const beside = entry(101, { ...ROME, time: '12:02:00' });
    const parts = [atHome(), stay(ROME, 100, 102), [stale, beside, entry(120, HAMBURG)]];
    expect(spans(parts)).toEqual([[100, 102]]);
  });

  test('has the dates of the place where it was', () => {
    const tokyo = { lat: 35.68, lon: 139.69, zone: 'Asia/Tokyo', localTime: null };
    const videos = ['22:00', '23:00'].map((at) =>
      entry(0, { ...tokyo, utcTime: `${date(0)}T${at}Z` }),
    );
    expect(spans([videos])).toEqual([[1, 1]]);
  });

  test('is named by its places in travel order', () => {
    const [trip] = findCandidates([...stay(FLORENCE, 0), ...stay(ROME, 1, 3)]);
    expect(placesVisited(trip, gazetteer)).toEqual({
      title: 'Florence and Rome',
      names: ['Florence', 'Rome'],
    });
  });

  test('is named after every country, also one with few photos', () => {
    const italy = Array.from({ length: 14 }, (_, day) => ({
      ...ROME,
      lat: ROME.lat + day / 5,
    })).flatMap((spot, day) => [entry(day, spot), entry(day, spot)]);
    const [trip] = findCandidates([...italy, entry(14, MUNICH)]);
    const describeSpot = ({ lat }) => ({ city: `${lat}`, country: lat < 46 ? 'Italy' : 'Germany' });
    expect(placesVisited(trip, { ...gazetteer, describe: describeSpot }).title).toBe(
      'Italy and Germany',
    );
  });

  test('is held back during a scan until the months before it are read', () => {
    const parts = [atHome(), stay(ROME, 30), stay(ROME, 110)];
    expect(spans(parts, { readBackTo: Date.parse(date(0)) })).toEqual([[110, 110]]);
  });
});

describe('a search', () => {
  const overItaly = entry(121, { ...FLORENCE, altitudeM: 11_000 });
  const library = () => [
    atHome(),
    stay(ROME, 100, 102),
    stay(FLORENCE, 103),
    stay(HAMBURG, 120),
    [overItaly],
  ];

  test.each([
    [{ type: 'city', ...FLORENCE, radiusKm: 9 }, [[100, 103]]],
    [{ type: 'country', countryCode: 'IT' }, [[100, 103]]],
    [{ type: 'landmark', lat: 0, lon: 1 }, []],
  ])('for %j gives whole trips that set foot there', (place, expected) => {
    expect(spans(library(), { place, gazetteer })).toEqual(expected);
  });

  test('by dates cuts trips to them, and offers all their photos if any are left over', () => {
    expect(spans(library(), { range: rangeOf(101, 110) })).toEqual([[101, 103]]);
    const found = findCandidates(library().flat(), { range: rangeOf(98, 101) });
    expect(found.map(({ kind, moments, whole }) => [kind, moments.length, whole])).toEqual([
      ['trip', 4, rangeOf(100, 103)],
      ['dates', 6, null],
    ]);
  });
});

describe('for any library', () => {
  const spot = fc.constantFrom(MUNICH, MUNICH, MUNICH, HAMBURG, ROME, {}, { isScreenshot: true });
  const libraries = fc
    .array(fc.tuple(fc.nat(250), fc.integer({ min: 10, max: 23 }), spot), { size: 'large' })
    .map((rows) => rows.map(([day, hour, at]) => entry(day, { ...at, time: `${hour}:00:00` })));
  const idsIn = (candidates) => candidates.flatMap(({ moments }) => moments.map((m) => m.entry.id));
  const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });

  test('no photo is in two trips, and the order of reading does not matter', () => {
    check(libraries, (entries) => {
      const ids = idsIn(findCandidates(entries));
      expect(new Set(ids).size).toBe(ids.length);
      expect(idsIn(findCandidates([...entries].reverse()))).toEqual(ids);
    });
  });

  test('the results taken together hold or offer every photo, once', () => {
    check(libraries, (entries) => {
      const { moments, offered } = combineCandidates(findCandidates(entries));
      const ids = [...moments, ...offered].map((each) => each.entry.id);
      expect(ids.sort()).toEqual(entries.map(({ id }) => id).sort());
    });
  });

  test('a date range gives its photos, all and only', () => {
    check(libraries, fc.nat(250), fc.nat(60), (entries, first, length) => {
      const range = rangeOf(first, first + length);
      const inside = entries.filter(({ wallClock }) => {
        const day = new Date(wallClock).toISOString().slice(0, 10);
        return day >= range.startDate && day <= range.endDate;
      });
      expect(new Set(idsIn(findCandidates(entries, { range })))).toEqual(
        new Set(inside.map(({ id }) => id)),
      );
    });
  });
});

test('a large library is searched in slices, at whose seams nothing changes', () => {
  // Each day starts with a stale fix, which only the night before shows to be impossible.
  const days = Array.from({ length: 900 }, (_, day) => [
    entry(day, { ...MUNICH, time: '00:01:00' }),
    entry(day, { ...ROME, time: '00:02:00' }),
    entry(day, { ...ROME, time: '23:59:00' }),
  ]);
  const entries = [...stay(ROME, -1), entry(-1, { ...ROME, time: '23:59:00' }), ...days.flat()];
  expect([...searchLibrary([...entries])].length).toBeGreaterThan(10);
  const { moments } = findCandidates(entries, { range: rangeOf(-1, 900) }).at(-1);
  expect(moments.map((moment) => moment.entry)).toEqual(entries);
  expect(moments.filter(({ position }) => position?.lat === MUNICH.lat)).toEqual([]);
});
