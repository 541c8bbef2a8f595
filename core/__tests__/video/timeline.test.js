import fc from 'fast-check';
import { momentAt, PACES, buildTimeline } from '../../src/video/index.js';
import { anyRoute, anyTrack, routeThrough, steadyTrack } from './routes.js';

const OPTIONS = { pace: 'normal', photosPerStop: 5, track: steadyTrack(120) };
const line = (count, place) =>
  Array.from({ length: count }, (_, at) => ({ lat: 40, lon: at / 4, ...place }));
const timeline = (places, options) =>
  buildTimeline(routeThrough(places), { ...OPTIONS, ...options });
const scenesOf = ({ scenes }, kind) => scenes.filter((scene) => scene.kind === kind);
const shown = (video) => scenesOf(video, 'stop').map(({ itemIds, turn }) => itemIds[turn]);
const pausesOf = (video) => [...new Set(scenesOf(video, 'stop').map(({ order }) => order))];

describe('any route, pace and track', () => {
  const anyOptions = fc.record({
    pace: fc.constantFrom(...Object.keys(PACES)),
    photosPerStop: fc.integer({ min: 1, max: 5 }),
    track: anyTrack,
  });
  const always = (check) => () =>
    fc.assert(
      fc.property(anyRoute(120), anyOptions, (route, options) => {
        check(buildTimeline(route, options), route, options);
      }),
      { seed: 7, numRuns: 60 },
    );

  test(
    'lasts 15 to 90 s, from the dive to the finale, without a gap',
    always(({ scenes, durationSec }) => {
      expect(durationSec).toBeGreaterThanOrEqual(15);
      expect(durationSec).toBeLessThanOrEqual(90);
      expect([scenes[0].kind, scenes.at(-1).kind]).toEqual(['dive', 'finale']);
      expect([...scenes.map((scene) => scene.startSec), durationSec]).toEqual([
        0,
        ...scenes.map((scene) => scene.endSec),
      ]);
    }),
  );

  test(
    'is at least a fifth longer at each slower pace',
    always((_video, route, options) => {
      const lengths = Object.keys(PACES).map(
        (pace) => buildTimeline(route, { ...options, pace }).durationSec,
      );
      lengths.slice(1).forEach((length, at) => expect(lengths[at] / length).toBeGreaterThan(1.2));
    }),
  );

  test(
    'cuts on a beat of the looped track',
    always(({ scenes }, _route, { track }) => {
      const isOnBeat = (time) =>
        track.beatTimesSec.some((beat) => Math.abs((time % track.durationSec) - beat) < 1e-6);
      expect(scenes.filter((scene) => !isOnBeat(scene.endSec))).toEqual([]);
    }),
  );

  test(
    'travels every leg of any length once, in order',
    always((video, route) => {
      const travelled = scenesOf(video, 'travel').flatMap(({ from, to }) =>
        route.legs.slice(from, to),
      );
      const isLong = (leg) => leg.distanceKm > 1;
      expect(travelled.filter(isLong)).toEqual(route.legs.filter(isLong));
    }),
  );

  test(
    'shows no more photos than asked, and no other before a favorite',
    always((video, route, { photosPerStop }) => {
      for (const { order, itemIds } of scenesOf(video, 'stop')) {
        const isFavorite = (id) => route.items[id].isFavorite;
        const favorites = route.stops[order].itemIds.filter(isFavorite).slice(0, itemIds.length);
        expect(itemIds.length).toBeLessThanOrEqual(photosPerStop);
        expect(itemIds.slice(0, favorites.length)).toEqual(favorites);
      }
    }),
  );
});

test('shows 5 of 8 photos, favorites first', () => {
  const video = timeline(line(1, { photos: 8, favorites: [6, 3] }));
  expect(shown(video)).toEqual(['0.3', '0.6', '0.0', '0.1', '0.2']);
});

test('replaces a deleted photo with the next, and still names a stop that has none left', () => {
  const missingIds = new Set(['0.0', '1.0', '1.1']);
  const video = timeline(line(2, { photos: 2 }), { photosPerStop: 1, missingIds });
  expect(scenesOf(video, 'stop').map((scene) => scene.itemIds)).toEqual([['0.1'], []]);
});

test('does not fly an overnight leg', () => {
  const video = timeline([...line(2), { lat: 40.01, lon: 0.25, isOvernight: true }]);
  expect(scenesOf(video, 'travel')).toMatchObject([{ from: 0, to: 1 }]);
  expect(pausesOf(video)).toEqual([0, 1, 2]);
});

test.each([
  [1, [30, 24, 19, 15]],
  [4, [50, 38, 27.5, 19]],
  [30, [90, 72, 57.5, 46]],
])('a trip of %i stops gets shorter with each quicker pace', (count, lengths) => {
  const lengthAt = (pace) => timeline(line(count, { photos: 4 }), { pace }).durationSec;
  expect(Object.keys(PACES).map(lengthAt)).toEqual(lengths);
});

test('announces a name once for stops in a row that share it', () => {
  const names = ['Paris', 'Paris', 'Paris', 'Lyon', 'Paris'];
  const video = timeline(line(5).map((place, at) => ({ ...place, name: names[at] })));
  const announced = scenesOf(video, 'stop').filter((scene) => scene.isNewName);
  expect(announced.map(({ order }) => order)).toEqual([0, 3, 4]);
  expect(shown(video)).toHaveLength(5);
});

test('gives up holds, then photos, then pauses', () => {
  const fit = (count) => timeline(line(count, { photos: 5 }), { pace: 'relaxed' });
  expect(fit(12)).toMatchObject({ photosPerStop: 5, pausedStopCount: 12 });
  expect(fit(20)).toMatchObject({ photosPerStop: 2, pausedStopCount: 20 });
  expect(fit(200)).toMatchObject({ photosPerStop: 1, pausedStopCount: 33 });
});

test('pauses at the ends, the rich stops and each city, and all along the rest', () => {
  const places = line(200, { photos: 2 });
  places[77].photos = 30;
  places[78] = { ...places[78], photos: 1, cityId: 'bern' };
  const pauses = pausesOf(timeline(places));
  expect(pauses).toEqual(expect.arrayContaining([0, 77, 78, 199]));
  expect(Math.max(...pauses.slice(1).map((order, at) => order - pauses[at]))).toBeLessThan(15);
});

test('refuses a route without stops and a track without beats', () => {
  expect(() => timeline([])).toThrow('at least one stop');
  const track = { durationSec: 30, beatTimesSec: [] };
  expect(() => timeline(line(2), { track })).toThrow('too few beats');
});

test('a cut belongs to the scene that it begins, and times past the ends are held', () => {
  const video = timeline(line(2, { photos: 3 }));
  expect(momentAt(video, video.scenes[0].endSec)).toMatchObject({ index: 1, elapsedSec: 0 });
  expect(momentAt(video, -1)).toMatchObject({ index: 0, progress: 0 });
  expect(momentAt(video, 500)).toMatchObject({ scene: { kind: 'finale' }, progress: 1 });
});
