import fc from 'fast-check';
import { choosePhotos, withLooks } from '#core/route';
import { afterAnyEdits } from '../support/anyEdits.js';
import { BUDDY, FLORENCE, makeTrip, northOf, photo, ROME } from '../support/trips.js';

const LARGE = { width: 4000, height: 3000 };
const SMALL = { width: 800, height: 600 };
const shot = (id, name, more) =>
  photo(id, '1 10:00:00', ROME, { name, camera: 'Leica', ...LARGE, ...more });
const bare = (id, name, more) => photo(id, null, null, { name, ...LARGE, ...more });
const at = (clock) => ({ localTime: `2026-05-01T${clock}` });

/** The stacks, each with its best file first, such as "ba". */
const listStacks = ({ route: { items } }) =>
  Object.values(items).flatMap(
    ({ stackIds }) => stackIds?.map((id) => items[id].localAssetId).join('') ?? [],
  );

function measure(trip, looks) {
  const rows = Object.entries(looks).map(([name, look]) => [
    trip.item(name).id,
    { quality: 0.8, fingerprint: null, ...look },
  ]);
  trip.trip = withLooks(trip.trip, rows);
}
const PRINT = { fingerprint: '0f0f0f0f0f0f0f0f' };
const NEARLY = { fingerprint: '1f0f0f0f0f0f0f0e' };
const OTHER = { fingerprint: '00ff00ff00ff00ff' };

describe('by their facts', () => {
  const original = shot('a', 'x/IMG_0001.JPG');

  test.each([
    ['an edit', shot('b', 'x/IMG_0001-edited.jpg'), 'ba'],
    ["an iPhone's edit", shot('b', 'x/IMG_E0001.JPG'), 'ba'],
    ['a small edit', shot('b', 'x/IMG_0001-Edit.jpg', SMALL), 'ab'],
    ['RAW', shot('b', 'x/IMG_0001.DNG', { width: 4032 }), 'ab'],
    ['a renamed smaller copy', shot('b', 'y/forum.jpg', SMALL), 'ab'],
    ['a copy without its position', shot('b', 'y/IMG_0001.JPG', { lat: null }), 'ab'],
    ['an edit without metadata', bare('b', 'x/IMG_0001-edited.jpg'), 'ba'],
    ['another format without metadata', bare('b', 'x/IMG_0001.png'), 'ab'],
    ['a thumbnail without metadata', bare('b', 'y/IMG_0001.jpg', SMALL), 'ab'],
    [
      'an edit dated by Takeout',
      bare('b', 'x/IMG_0001-edited.jpg', { utcTime: '2026-05-01T08:00:00Z' }),
      'ba',
    ],
  ])('%s is stacked', (_, other, stack) => {
    const trip = makeTrip(original, other);
    expect(listStacks(trip)).toEqual([stack]);
    expect(trip.route.stops[0].shotIds).toEqual(trip.ids(stack[0]));
    expect(trip.route.trayItemIds).toEqual([]);
  });

  test.each([
    ['the next frame of a burst', shot('b', 'x/IMG_0002.JPG')],
    [
      'a namesake from another day',
      shot('b', 'y/IMG_0001.JPG', { localTime: '2026-05-02T10:00:00' }),
    ],
    ["another camera's namesake", shot('b', 'y/IMG_0001.JPG', { camera: 'Phone' })],
    ['a namesake without metadata', bare('b', 'y/IMG_0001.JPG')],
    ['a numbered namesake without metadata', bare('b', 'x/IMG_0001 (1).JPG')],
    ['a small namesake of another shape', bare('b', 'y/IMG_0001.JPG', { width: 600, height: 600 })],
    ['a video', shot('b', 'x/IMG_0001.MOV', { kind: 'video' })],
  ])('%s is not', (_, other) => {
    expect(listStacks(makeTrip(original, other))).toEqual([]);
  });

  test("two members' copies are one shot, but not their own photos of one second", () => {
    const trip = makeTrip(original, shot('c', 'x/IMG_0002.JPG', at('10:05:00')));
    trip.add(
      [
        shot('b', 'IMG_7001.JPG'),
        shot('d', 'IMG_7002.JPG', { ...at('10:05:00'), ...northOf(ROME, 0.01) }),
      ],
      BUDDY,
    );
    expect(listStacks(trip)).toEqual(['ab']);
  });

  test('each frame of a burst keeps its own RAW', () => {
    const names = ['1.JPG', '1.DNG', '2.JPG', '2.DNG'];
    expect(listStacks(makeTrip(...names.map((name, n) => shot('abcd'[n], name))))).toEqual([
      'ab',
      'cd',
    ]);
  });

  test('a copy that two shots could have made is left alone', () => {
    const trip = makeTrip(
      original,
      shot('b', 'y/IMG_0001.JPG', at('12:00:00')),
      bare('c', 'z/IMG_0001-edited.jpg'),
    );
    expect(trip.layout()).toBe('ab | c');
  });

  test("the first release's items, which have no names, stay as they are", () => {
    const trip = makeTrip(shot('a', 'a.jpg'), shot('b', 'b.jpg'));
    const strip = ({ fileName, folder, width, height, namedDay, ...item }) => [item.id, item];
    trip.trip = {
      ...trip.trip,
      items: Object.fromEntries(Object.values(trip.trip.items).map(strip)),
    };
    expect([listStacks(trip), trip.item('a').fileName]).toEqual([[], null]);
  });
});

describe('by their pixels', () => {
  const twoTowns = (copy = bare('c', 'IMG-20260501-WA0001.jpg', SMALL)) =>
    makeTrip(shot('a', '1.jpg'), shot('b', '2.jpg', { ...at('15:00:00'), ...FLORENCE }), copy);

  test('a chat copy goes where its original is', () => {
    const trip = twoTowns();
    measure(trip, { a: OTHER, b: PRINT, c: NEARLY });
    expect([trip.layout(), listStacks(trip)]).toEqual(['a bc', ['bc']]);
    expect(trip.item('c').takenAt).toBe(trip.item('b').takenAt);
  });

  test('one view at two times is two shots, and places no copy', () => {
    const trip = twoTowns();
    measure(trip, { a: PRINT, b: PRINT, c: PRINT });
    expect([trip.layout(), listStacks(trip)]).toEqual(['a b | c', []]);
  });

  test('a namesake that shows something else leaves its stack', () => {
    const trip = twoTowns(bare('c', 'small/1.jpg', SMALL));
    expect(trip.layout()).toBe('ac b');
    measure(trip, { a: PRINT, c: OTHER });
    expect(trip.layout()).toBe('a b | c');
  });
});

describe('in the editor', () => {
  const makeStack = () =>
    makeTrip(shot('a', '1.jpg'), bare('b', '1_small.jpg', SMALL), photo('c', '1 15:00', FLORENCE));

  test('a stack can be taken apart, and Undo joins it again', () => {
    const trip = makeStack();
    const editId = trip.edit({ type: 'unstackItems', itemIds: trip.ids('a', 'b') });
    expect([trip.layout(), listStacks(trip)]).toEqual(['a c | b', []]);
    trip.edit({ type: 'undo', editId });
    expect([trip.layout(), listStacks(trip)]).toEqual(['ab c', ['ab']]);
  });

  test('a copy follows an original that is moved', () => {
    const trip = makeStack();
    trip.add([photo('d', '1 11:00', ROME)]);
    trip.edit({ type: 'moveItems', itemIds: trip.ids('a'), stop: trip.ref(1) });
    expect(trip.layout()).toBe('d abc');
  });

  test('a favorite is the one that is shown', () => {
    const trip = makeStack();
    trip.edit({ type: 'setFavorite', itemId: trip.item('b').id, isFavorite: true });
    expect([listStacks(trip), trip.route.coverItemId]).toEqual([['ba'], trip.item('b').id]);
  });

  test('whatever is done, a stop shows each of its files or the best of its stack', () => {
    afterAnyEdits(({ route: { stops, items } }) => {
      for (const { itemIds, shotIds, bestIds } of stops) {
        expect(shotIds.flatMap((id) => items[id].stackIds ?? id).sort()).toEqual(
          [...itemIds].sort(),
        );
        expect(shotIds).toEqual(expect.arrayContaining(bestIds));
      }
    });
  });
});

describe('the best photos', () => {
  const makeStay = () =>
    makeTrip(...[...'abcdefg'].map((id, hour) => photo(id, `1 1${hour}:00`, ROME)));
  const listBest = ({ route }) =>
    route.stops[0].bestIds.map((id) => route.items[id].localAssetId).join('');

  test('span the stay', () => {
    expect(listBest(makeStay()).slice(0, 3)).toBe('adg');
  });

  test('are sharp, well lit and unlike each other, as is the cover', () => {
    const trip = makeStay();
    const dark = { quality: 0.1 };
    measure(trip, {
      a: dark,
      b: { ...PRINT, quality: 0.9 },
      c: OTHER,
      d: dark,
      e: dark,
      f: NEARLY,
      g: PRINT,
    });
    expect(listBest(trip).slice(0, 2)).toBe('bc');
    expect(trip.route.coverItemId).toBe(trip.item('b').id);
  });

  test("are favorites first, and then in the user's order", () => {
    const trip = makeStay();
    trip.edit({ type: 'orderPhotos', stop: trip.ref(0), itemIds: trip.ids(...'gfedcba') });
    trip.edit({ type: 'setFavorite', itemId: trip.item('b').id, isFavorite: true });
    expect(listBest(trip)).toBe('bgfed');
  });

  test('fewer are the beginning of more, and no favorite comes after another photo', () => {
    const look = fc.record({
      fingerprint: fc.stringMatching(/^[0-9a-f]{16}$/),
      quality: fc.nat(10).map((n) => n / 10),
    });
    const any = fc.record({
      isFavorite: fc.boolean(),
      takenAt: fc.option(fc.nat()),
      look: fc.option(look),
    });
    const property = fc.property(fc.array(any), fc.nat(6), (photos, count) => {
      const all = choosePhotos(photos, Infinity);
      expect(new Set(all).size).toBe(photos.length);
      expect(choosePhotos(photos, count)).toEqual(all.slice(0, count));
      expect(all.map((each) => Number(!each.isFavorite)).join('')).toMatch(/^0*1*$/);
    });
    fc.assert(property, { seed: 1 });
  });
});
