import { findCandidates } from '#core/finder';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { library } from '../../__mocks__/expo-media-library/library';
import { writeText } from '../../src/services/device/files';
import { readAssets } from '../../src/services/device/library';
import { scanLibrary } from '../../src/services/finder/scan';
import { MUNICH, ROME, takePhoto, takePhotos } from './camera';

jest.mock('../../src/services/places', () => require('../support/devicePlaces'));
jest.mock('../../src/services/device/library', () => {
  const actual = jest.requireActual('../../src/services/device/library');
  return { ...actual, readAssets: jest.fn(actual.readAssets) };
});

const MAY = { startDate: '2025-05-01', endDate: '2025-05-09' };

beforeEach(() => {
  library.reset();
  disk.reset();
});

async function scan(options) {
  readAssets.mockClear();
  const reports = [];
  const onFound = (found) => reports.push(found);
  const error = await scanLibrary({ onProgress() {}, onFound, ...options }).catch((e) => e);
  const readIds = readAssets.mock.calls.flatMap(([assets]) => assets.map((a) => a.localAssetId));
  return { reports, last: reports.at(-1), readIds, error };
}

test('a second scan reads only what is new or changed, and forgets what is deleted', async () => {
  const [, changed, deleted] = [1, 2, 3].map((day) => takePhoto(`2025-05-0${day}T10:00:00`, ROME));
  const first = await scan();
  expect((await scan()).last.entries).toEqual(first.last.entries);

  const added = takePhoto('2025-05-04T10:00:00', ROME);
  library.assets.get(changed).modificationTime = Date.now();
  library.remove(deleted);
  expect((await scan()).readIds).toEqual([added, changed]);
  expect([...disk.files.values()].join()).not.toContain(`"${deleted}"`);
});

test('positions are cached where no backup reaches them', async () => {
  takePhoto('2025-05-01T10:00:00', ROME);
  await scan();
  const written = [...disk.files.keys()].filter((path) => path.startsWith('/app/'));
  expect(written).toEqual(['/app/cache/cache/finder.json']);
});

test('a date range reads only a month around it, and takes home from earlier scans', async () => {
  takePhotos('2025-01-01', MUNICH, { days: 240, everyDays: 7, perDay: 1 });
  takePhotos('2025-05-03', ROME, { days: 2 });
  expect((await scan({ range: MAY })).readIds).toHaveLength(14);

  await scan();
  const [trip] = findCandidates((await scan({ range: MAY })).last.entries, { range: MAY });
  expect(trip).toMatchObject({ startDate: '2025-05-03', endDate: '2025-05-04' });
});

test('results come page by page, and what a cancelled scan has read is kept', async () => {
  takePhotos('2024-01-01', MUNICH, { days: 225 });
  const controller = new AbortController();
  const onProgress = ({ done, total }) => done > 250 && total === 450 && controller.abort();
  const cancelled = await scan({ signal: controller.signal, onProgress });
  expect(cancelled.error.name).toBe('AbortError');
  expect(cancelled.last).toMatchObject({ readBackTo: Date.parse('2024-05-05T08:00Z') });

  const resumed = await scan();
  expect(resumed.readIds).toHaveLength(250);
  expect(resumed.reports.map(({ entries }) => entries.length)).toEqual([200, 400, 450]);
  expect(resumed.last.readBackTo).toBeNull();
});

test.each([
  ['of another format', () => writeText('cache/finder.json', '{"format":0}\n[1]')],
  ['that is damaged', () => writeText('cache/finder.json', '{"form\n[')],
  ['that cannot be saved', () => Object.assign(disk, { capacity: 1 })],
])('a cache %s only costs time', async (_, spoil) => {
  takePhotos('2025-05-03', ROME);
  await spoil();
  const { last, error } = await scan();
  expect([last.entries.length, error]).toEqual([2, undefined]);
});

test('what an earlier scan cached is not shown once access is limited', async () => {
  const [shared] = [1, 2].map((day) => takePhoto(`2025-05-0${day}T10:00:00`, ROME));
  await scan();
  library.access = 'limited';
  library.assets.get(shared).isShared = true;

  const { last, readIds } = await scan();
  expect([last.entries.map(({ id }) => id), readIds]).toEqual([[shared], []]);
});
