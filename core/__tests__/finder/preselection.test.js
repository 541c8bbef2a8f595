import fc from 'fast-check';
import { findCandidates, preselect, findRivals, measureLook } from '#core/finder';
import { date, entry } from './fixtures.js';

const at = (seconds, reading) =>
  entry(0, { time: new Date(36e6 + seconds * 1000).toISOString().slice(11, 23), ...reading });
const candidateOf = (entries) =>
  findCandidates(entries, { range: { startDate: date(0), endDate: date(0) } })[0];
const reasonsOf = ({ leftOut }) => leftOut.map(({ reason }) => reason);

const SIDE = 32;
const draw = (shadeAt) => ({
  pixels: Uint8Array.from({ length: SIDE * SIDE }, (_, n) =>
    shadeAt(n % SIDE, Math.floor(n / SIDE)),
  ),
  width: SIDE,
  height: SIDE,
});
const SKY = measureLook(draw((_x, y) => (y < 16 ? 200 : 60)));
const SKY_TILTED = measureLook(draw((x, y) => (y + x / 16 < 16 ? 220 : 75)));
const WALL = measureLook(draw((x) => (x < 16 ? 200 : 60)));
const alike = (entries, sharpest) =>
  new Map(entries.map((each) => [each.id, { ...SKY, sharpness: each === sharpest ? 9 : 1 }]));

test('favorites come first; screenshots stay out even as favorites, and so do saved pictures', () => {
  const [plain, favorite] = [at(0), at(10, { isFavorite: true })];
  const screenshot = at(20, { isScreenshot: true, isFavorite: true });
  const saved = at(0, { localTime: null, savedAt: Date.parse(`${date(0)}T15:00Z`) });
  const result = preselect(candidateOf([plain, favorite, screenshot, saved]));
  expect([result.chosen, reasonsOf(result)]).toEqual([
    [favorite, plain],
    ['screenshot', 'undated'],
  ]);
});

test('a burst chains by gaps of at most 2 s, and its sharpest frame stays', () => {
  const [frames, later] = [[0, 2, 4, 6, 8].map((seconds) => at(seconds)), at(10.001)];
  const candidate = candidateOf([...frames, later]);
  expect(findRivals(candidate)).toEqual(frames);
  const result = preselect(candidate, alike(frames, frames[3]));
  expect([result.chosen, reasonsOf(result)]).toEqual([[frames[3], later], Array(4).fill('burst')]);
});

test('of near-duplicates the favorite stays', () => {
  const [sharp, favorite] = [at(0), at(1, { isFavorite: true })];
  const candidate = candidateOf([sharp, favorite]);
  const result = preselect(candidate, alike([sharp, favorite], sharp));
  expect([result.chosen, reasonsOf(result)]).toEqual([[favorite], ['duplicate']]);
});

test('pictures 2 s apart repeat each other only if they are seen to look alike', () => {
  const entries = [at(0), at(2), at(4)];
  const choose = (...looks) =>
    preselect(candidateOf(entries), new Map(looks.map((look, n) => [entries[n].id, look]))).chosen;
  expect(choose(SKY, WALL, SKY)).toEqual(entries);
  expect(choose()).toEqual(entries);
  expect(choose(WALL, SKY, SKY_TILTED)).toHaveLength(2);
});

test('a quick burst keeps one frame however it moves, and its favorite needs no measuring', () => {
  const entries = [at(0), at(0.3, { isFavorite: true }), at(0.6)];
  const candidate = candidateOf(entries);
  expect([preselect(candidate).chosen, findRivals(candidate)]).toEqual([[entries[1]], []]);
});

test("a video, and another camera's photo, repeat nothing", () => {
  const entries = [at(0), at(1, { kind: 'video' }), at(1.5, { camera: 'Other' })];
  expect(preselect(candidateOf(entries)).chosen).toEqual(entries);
});

test('every entry is chosen or left out, and no two alike that are chosen are within 2 s', () => {
  const flags = fc.record({ isFavorite: fc.boolean(), isScreenshot: fc.boolean() });
  const property = fc.property(fc.array(fc.tuple(fc.nat(30), flags), { minLength: 1 }), (rows) => {
    const entries = rows.map((row) => at(...row));
    const { chosen, leftOut } = preselect(candidateOf(entries), alike(entries));
    const ids = (list) => list.map(({ id }) => id).sort();
    expect(ids([...chosen, ...leftOut.map((each) => each.entry)])).toEqual(ids(entries));
    const times = chosen.map(({ wallClock }) => wallClock).sort();
    expect(times.filter((time, n) => time - times[n - 1] <= 2000)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('blurring any picture lowers its sharpness', () => {
  const side = 16;
  const pictures = fc.uint8Array({ minLength: side * side, maxLength: side * side });
  const property = fc.property(pictures, (pixels) => {
    const shaken = pixels.map((value, n) => (value + (pixels[n + 1] ?? value)) / 2);
    const measure = (values) =>
      measureLook({ pixels: values, width: side, height: side }).sharpness;
    expect(measure(shaken)).toBeLessThan(measure(pixels));
  });
  fc.assert(property, { seed: 1 });
});
