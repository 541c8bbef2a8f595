import { disk } from '../../__mocks__/expo-file-system/disk';
import {
  BUNDLED_TRACK,
  keptTracks,
  readTrack,
  refreshTracks,
} from '../../src/services/video/music';

const WALTZ = { id: 'waltz', bpm: 90, audioUrl: '/api/music/waltz.m4a' };

function serve(tracks, sound) {
  global.fetch = jest.fn(async (url) => {
    if (url.endsWith('/api/music')) return Response.json({ tracks });
    return sound ? new Response(sound) : new Response('{}', { status: 404 });
  });
}

const downloads = () => fetch.mock.calls.filter(([url]) => url.endsWith('.m4a')).length;
const soundOf = async (track) => Buffer.from(await readTrack(track)).toString();

beforeEach(() => disk.reset());

test('has one track before it was ever online', async () => {
  expect(await keptTracks()).toEqual([BUNDLED_TRACK]);
});

test('fetches a track once, and again only when it changes', async () => {
  serve([BUNDLED_TRACK, WALTZ], 'oom-pah');
  await refreshTracks();
  await refreshTracks();
  expect(downloads()).toBe(1);
  expect(await keptTracks()).toEqual([BUNDLED_TRACK, WALTZ]);
  expect(await soundOf(WALTZ)).toBe('oom-pah');

  serve([{ ...WALTZ, bpm: 96 }], 'quicker');
  await refreshTracks();
  expect(await soundOf(WALTZ)).toBe('quicker');
});

test('lists no track whose sound did not arrive', async () => {
  serve([WALTZ], null);
  await expect(refreshTracks()).rejects.toMatchObject({ status: 404 });
  expect(await keptTracks()).toEqual([BUNDLED_TRACK]);
});
