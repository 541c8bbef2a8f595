import { readFileSync } from 'node:fs';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { readAsset } from '../../src/services/device/assets';
import * as files from '../../src/services/device/files';

const KEY = 'trips/a b#1%.json';

beforeEach(() => disk.reset());

test('text and bytes come back as written, and a missing file is null', async () => {
  await files.writeText(KEY, 'Kyōto');
  await files.writeBytes('pictures/1', Uint8Array.of(0, 255));

  expect(await files.readText(KEY)).toBe('Kyōto');
  expect(await files.readBytes('pictures/1')).toEqual(Uint8Array.of(0, 255));
  expect(await files.readText('trips/other.json')).toBeNull();
  expect(disk.files.size).toBe(2);
});

test('of writes that overlap, the last stands', async () => {
  await Promise.all(['one', 'two', 'three'].map((text) => files.writeText(KEY, text)));
  expect(await files.readText(KEY)).toBe('three');
});

test.each([null, 'the old text'])('a crash at any step leaves %j or the new text', async (old) => {
  const found = new Set();
  for (let steps = 0; steps < 8; steps += 1) {
    disk.reset();
    if (old) await files.writeText(KEY, old);
    disk.changesLeft = steps;
    await files.writeText(KEY, 'the new text').catch(() => {});
    disk.changesLeft = Infinity;
    found.add(await files.readText(KEY));

    await files.removeFile(KEY);
    expect(disk.files.size).toBe(0);
  }
  expect([...found]).toEqual([old, 'the new text']);
});

test('a full disk is named, and the old file stays', async () => {
  await files.writeText(KEY, 'old');
  disk.capacity = 10;

  await expect(files.writeText(KEY, 'far too long to fit')).rejects.toThrow('no storage left');
  expect(await files.readText(KEY)).toBe('old');
  expect(disk.files.size).toBe(1);
});

test('removing a folder spares its neighbours, and what is missing is no error', async () => {
  await files.writeText('user/1/trip', 'a');
  await files.writeText('user/12/trip', 'b');
  await files.removeFolder('user/1');
  await files.removeFolder('user/1');
  await files.removeFile('user/1/trip');

  expect(await files.readText('user/1/trip')).toBeNull();
  expect(await files.readText('user/12/trip')).toBe('b');
});

test('a file that ships in the app is read whole', async () => {
  expect(Buffer.from(await readAsset(__filename))).toEqual(readFileSync(__filename));
});
