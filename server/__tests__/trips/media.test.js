import fs from 'node:fs/promises';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { jest } from '@jest/globals';
import sharp from 'sharp';
import { storePicture } from '../../src/services/uploads.js';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  addBuddy,
  mediaFiles,
  mediaPath,
  newTrip,
  plainImage,
  putPicture,
  upload,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
let ana, id, itemId, path;
beforeEach(async () => {
  ana = await server.newUser();
  ({
    id,
    items: [{ id: itemId }],
  } = await newTrip(ana));
  path = mediaPath(id, itemId);
});
afterEach(() => jest.restoreAllMocks());

const jpeg = (...size) =>
  plainImage(...size)
    .jpeg()
    .toBuffer();
const served = async (size) => sharp((await ana.get(`${path}?size=${size}`)).body).metadata();

test('a picture is stored upright, resized, with a thumbnail and without metadata', async () => {
  const tagged = plainImage(3000, 1500)
    .withExif({ IFD0: { Model: 'Wanderer 5' }, IFD3: { GPSLatitude: '41/1 53/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Wanderer 5</x:xmpmeta>')
    .withMetadata({ orientation: 6 });
  const bytes = Buffer.concat([await tagged.jpeg().toBuffer(), Buffer.from('Wanderer 5')]);
  await upload(ana, id, itemId, bytes);

  expect(await served('thumb')).toMatchObject({ width: 240, height: 480 });
  const full = await served('full');
  expect(full).toMatchObject({ format: 'jpeg', width: 1024, height: 2048 });
  expect([full.exif, full.xmp, full.icc, full.iptc].filter(Boolean)).toEqual([]);
  const { body, headers } = await ana.get(path);
  expect(body.includes('Wanderer')).toBe(false);
  expect(headers['cache-control']).toBe('no-store');
});

test.each(['srgb', 'p3'])('a picture with the %s profile keeps its colours', async (profile) => {
  const background = { r: 200, g: 60, b: 40 };
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background } });
  await upload(ana, id, itemId, await image.withIccProfile(profile).jpeg().toBuffer());
  const { body } = await ana.get(path);
  const pixels = await sharp(body).raw().toBuffer();
  const errors = Object.values(background).map((value, at) => Math.abs(pixels[at] - value));
  expect(Math.max(...errors)).toBeLessThan(4);
});

test.each(['png', 'webp'])('a %s is taken, and stored as a JPEG', async (format) => {
  await upload(ana, id, itemId, await plainImage().toFormat(format).toBuffer());
  expect(await served('full')).toMatchObject({ format: 'jpeg', width: 64 });
});

test('the steps come in order, and each can be repeated', async () => {
  await putPicture(ana, id, itemId, await jpeg()).expect(409);
  await ana.post(`${path}/slot`).expect(200, { isUploaded: false });
  await ana.post(`${path}/uploaded`).expect(409);
  await putPicture(ana, id, itemId, await jpeg()).expect(204);
  await ana.get(path).expect(404);
  await upload(ana, id, itemId);

  await ana.post(`${path}/slot`).expect(200, { isUploaded: true });
  await upload(ana, id, itemId, await jpeg(10, 10));
  expect(await served('full')).toMatchObject({ width: 64 });
  expect(await mediaFiles(server, id)).toEqual([`${itemId}/full.jpg`, `${itemId}/thumb.jpg`]);
  expect((await ana.get(`/api/trips/${id}`)).body.uploadedCount).toBe(1);
});

test('only who added a photo uploads it', async () => {
  const ben = await server.newUser();
  await ben.post(`${path}/slot`).expect(404);
  await addBuddy(server, id, ben);
  await ana.post(`${path}/slot`).expect(200);
  await putPicture(ben, id, itemId, await jpeg()).expect(403);
  await server.visitor.post(`${path}/slot`).expect(401);
  await ana.post(`${mediaPath(id, '..%2F..')}/slot`).expect(404);
});

test.each([
  ['text', async () => Buffer.from('not a picture')],
  ['nothing', async () => Buffer.alloc(0)],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['half a JPEG', async () => (await jpeg(900, 900)).subarray(0, 2000)],
])('%s is refused, and nothing is stored', async (_, bytes) => {
  await ana.post(`${path}/slot`);
  const { body } = await putPicture(ana, id, itemId, await bytes()).expect(415);
  expect(body.error.code).toBe('not_an_image');
  expect(await mediaFiles(server, id)).toEqual([]);
});

test('over 100 megapixels is refused by the header alone', async () => {
  const bytes = await jpeg();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(10_001, frame + 5);
  bytes.writeUInt16BE(10_000, frame + 7);
  await ana.post(`${path}/slot`);
  const { body } = await putPicture(ana, id, itemId, bytes).expect(413);
  expect(body.error.message).toMatch('100 megapixels');
});

test('over 20 MB is refused before the body has arrived', async () => {
  await ana.post(`${path}/slot`);
  const headers = { Authorization: `Bearer ${ana.token}`, 'Content-Length': 20 * 2 ** 20 + 1 };
  const request = http.request(server.url + path, { method: 'PUT', headers });
  const response = await new Promise((resolve) => request.on('response', resolve).flushHeaders());
  expect([response.statusCode, await text(response)]).toEqual([
    413,
    expect.stringMatching('20 MB'),
  ]);
  request.destroy();
});

test('a full disk is named, leaves no part of a file, and the next try works', async () => {
  const writeFile = fs.writeFile;
  jest.spyOn(fs, 'writeFile').mockImplementationOnce(async (file) => {
    await writeFile(file, 'half');
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  });
  await ana.post(`${path}/slot`);
  const { body } = await putPicture(ana, id, itemId, await jpeg()).expect(507);
  expect(body.error.code).toBe('storage_full');
  expect(await mediaFiles(server, id)).toEqual([]);
  await upload(ana, id, itemId);
  await ana.get(path).expect(200);
});

test('a slot is refused while the disk is full', async () => {
  const statfs = jest.spyOn(fs, 'statfs');
  statfs.mockResolvedValue({ bsize: 2 ** 20, blocks: 100, bavail: 9 });
  expect((await ana.post(`${path}/slot`).expect(507)).body.error.code).toBe('storage_full');
  statfs.mockRestore();
  await ana.post(`${path}/slot`).expect(200);
});

test('a picture that arrives after its trip was deleted leaves no file', async () => {
  await ana.delete(`/api/trips/${id}`).expect(204);
  const storing = storePicture(server.context, { tripId: id, itemId }, await jpeg(), ana.id);
  await expect(storing).rejects.toMatchObject({ status: 404 });
  expect(await mediaFiles(server, id)).toEqual([]);
});
