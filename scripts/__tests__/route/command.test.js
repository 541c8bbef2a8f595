import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import {
  photoBytes,
  SYDNEY_EXIF,
  takeoutJson,
  videoBytes,
} from '../../../test-support/mediaFiles.js';
import { routeCommand } from '../../route/command.js';

const ROME = { localTime: '2024-05-01T10:00:00', lat: 41.9022, lon: 12.4765 };
const FLORENCE = { localTime: '2024-05-02T10:00:00', lat: 43.7739, lon: 11.2608 };

let root;
let photo;
beforeAll(async () => {
  photo = await photoBytes({ exif: SYDNEY_EXIF });
});
beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'route-'));
});
afterEach(() => fs.rmSync(root, { recursive: true }));

function put(name, content) {
  const file = path.join(root, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, content);
  return file;
}
const list = (items) => put('list.json', JSON.stringify({ items }));

/** What the command printed: its JSON, or else its error. */
async function run(...args) {
  const printed = {};
  const code = await routeCommand(args, {
    log: (text) => Object.assign(printed, JSON.parse(text)),
    error: (error) => Object.assign(printed, { error }),
  });
  expect(code).toBe(printed.error ? 1 : 0);
  return printed;
}
const idsOf = ({ items }) => items.map((item) => item.id ?? item.localAssetId);

test('a list becomes named stops, a leg and placed items', async () => {
  const late = { id: 'c', localTime: '2024-05-02T11:00:00' };
  const route = await run(
    list([{ id: 'b', ...FLORENCE }, { id: 'a', ...ROME }, late, { id: 'd' }]),
  );
  const [rome, florence] = route.stops;
  expect(route.trip).toMatchObject({ stopCount: 2, countryCount: 1, dayCount: 2 });
  expect(rome).toMatchObject({ city: 'Rome', arriveAt: '2024-05-01T08:00:00Z', dayIndex: 1 });
  expect(route.legs).toEqual([
    {
      fromStopId: rome.id,
      toStopId: florence.id,
      mode: 'car',
      likelyMode: 'car',
      distanceKm: expect.closeTo(231, 0),
    },
  ]);
  expect(route.items.map(({ placement, stopId }) => [placement, stopId])).toEqual([
    ['gps', rome.id],
    ['gps', florence.id],
    ['timeNearest', florence.id],
    ['unplaced', null],
  ]);
});

test('a folder is searched to any depth, and a broken file stops nothing', async () => {
  put('day 1/café.JPG', photo);
  put('day 1/._café.JPG', 'resource fork');
  put('.thumbnails/a.jpg', photo);
  put('notes.json', '{');
  put('broken.jpg', photo.subarray(0, 50));
  fs.symlinkSync(root, path.join(root, 'day 1/loop'));
  fs.symlinkSync('nowhere', path.join(root, 'gone.jpg'));
  const printed = await run('--read', root);
  expect(idsOf(printed)).toEqual(['day 1/café.JPG']);
  expect(printed.skipped).toEqual([
    { file: 'gone.jpg', reason: 'There is no such file or folder.' },
    { file: 'broken.jpg', reason: 'The file is cut short.' },
  ]);
});

test('what --read prints gives the same route as the files', async () => {
  put('photos/a.jpg', photo);
  put('photos/b.mp4', videoBytes({ created: '2024-05-05T21:30:00Z' }));
  const folder = path.join(root, 'photos');
  const { items } = await run('--read', folder);
  expect(await run(list(items))).toEqual(await run(folder));
});

test('a file named twice, a copy and a Live Photo each count once', async () => {
  const file = put('IMG_1.jpg', photo);
  put('IMG_1.MOV', videoBytes({ created: '2024-05-05T21:08:08Z' }));
  put('backup/IMG_1.jpg', photo);
  const route = await run(root, file, root);
  expect(idsOf(route)).toEqual(['IMG_1.jpg']);
  expect(route.skipped).toEqual([
    { file: 'backup/IMG_1.jpg', reason: 'It is a copy of IMG_1.jpg.' },
  ]);
});

test('two photos of one name and time, in two folders given, both count', async () => {
  const other = await photoBytes({ exif: SYDNEY_EXIF, background: 'red' });
  const files = [put('a/IMG_1.jpg', photo), put('b/IMG_1.jpg', other)];
  expect(idsOf(await run(...files.map(path.dirname)))).toEqual(files);
});

test('a Takeout folder is placed by its sidecars, however they were saved or named', async () => {
  const json = takeoutJson('2024-05-01T08:00:00Z', { lat: ROME.lat, lon: ROME.lon });
  const bare = await photoBytes();
  put('Album/IMG_1(1).jpg', bare);
  const files = [
    put('Photos/IMG_1(1).jpg', bare),
    put('Photos/IMG_1.jpg.supplemental-metadata(1).json', Buffer.from(`\ufeff${json}`, 'utf16le')),
  ];
  put('Photos/IMG_1-edited(1).jpg', await photoBytes({ background: 'red' }));
  put('Photos/MVI_2.AVI', 'RIFF0000AVI LIST');
  const route = await run(root);
  expect(route.items.map((item) => [item.localAssetId, item.placement, item.sameShotAs])).toEqual([
    ['Photos/IMG_1(1).jpg', 'gps', 'Photos/IMG_1-edited(1).jpg'],
    ['Photos/IMG_1-edited(1).jpg', 'gps', undefined],
  ]);
  expect(route.skipped.map(({ file }) => file)).toEqual(['Photos/MVI_2.AVI', 'Album/IMG_1(1).jpg']);
  expect((await run(...files)).items).toMatchObject([{ takenAt: '2024-05-01T08:00:00Z' }]);
});

test('ids and members can be any text', async () => {
  const ids = ['10', '9', '__proto__', 'a>b', 'constructor'];
  const route = await run(list(ids.map((id) => ({ id, addedBy: id, ...ROME }))));
  expect(idsOf(route)).toEqual(ids);
});

test('an item that is listed twice counts once, and is named', async () => {
  const route = await run(list(Array(2).fill({ id: 'a', ...ROME })));
  expect([idsOf(route), route.skipped]).toEqual([
    ['a'],
    [{ file: 'a', reason: 'It is listed twice.' }],
  ]);
});

test.each(['utf8', 'utf16le'])(
  'other spellings, in %s with a BOM, change nothing',
  async (encoding) => {
    const item = { ID: 1, Kind: 'Photo ', local_time: '2024:05:01 10:00:00', camera: '', extra: 1 };
    const text = JSON.stringify([{ ...item, lat: ' 41.9022', lon: '12,4765' }]);
    const file = put('other.JSON', Buffer.from(`\ufeff${text}`, encoding));
    expect(await run(file)).toEqual(await run(list([{ id: '1', ...ROME }])));
  },
);

test.each([
  ['{"items": [', 'It is not JSON'],
  ['{"photos": []}', 'It must be a list of items'],
  ['[7]', 'Item 1 must be an object, but is 7.'],
  ['[{}]', '"id" of item 1 must be some text, but is missing.'],
  [
    '[{"id": "a", "lat": "north"}]',
    '"lat" of item 1 must be a number, such as 35.0116, but is "north".',
  ],
  ['[{"id": "a", "localTime": "01/02/2024 10:00"}]', '"localTime" of item 1 must be a date and'],
])('the list %s is refused with its cause', async (text, cause) => {
  expect((await run(put('bad.json', text))).error).toContain(`bad.json: ${cause}`);
});

test('a missing path, no path and an unknown option are refused', async () => {
  expect((await run('no/such')).error).toBe('no/such: There is no such file or folder.');
  expect((await run()).error).toContain('Name at least one path.');
  expect((await run('--raed', root)).error).toContain("Unknown option '--raed'");
});

test('more items than a trip holds are refused', async () => {
  const items = Array.from({ length: 20_001 }, (_, id) => ({ id }));
  expect((await run(list(items))).error).toBe(
    'A trip holds up to 20000 photos and videos, not 20001.',
  );
});

test('the script sends a large answer whole through a pipe', async () => {
  const script = fileURLToPath(new URL('../../route.js', import.meta.url));
  const file = list(Array.from({ length: 5000 }, (_, id) => ({ id, ...ROME })));
  const { stdout } = await promisify(execFile)(process.execPath, [script, file], {
    maxBuffer: 1e8,
  });
  expect(JSON.parse(stdout).items).toHaveLength(5000);
});
