import { once } from 'node:events';
import http from 'node:http';
import { jest } from '@jest/globals';
import sharp from 'sharp';
import { editSchema } from '#core/route';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  edit,
  itemsAt,
  mediaPath,
  newTrip,
  plainImage,
  putPicture,
  ROME,
  upload,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
let ana;
beforeAll(async () => {
  ana = await server.newUser();
});
afterEach(() => jest.restoreAllMocks());

const send = (text, type = 'json') => ana.patch('/api/me').type(type).send(text);

test.each([
  ['deep', '['.repeat(2e6) + ']'.repeat(2e6), 'nested 32 levels'],
  ['made of many objects', `[${'{},'.repeat(60_000)}{}]`, 'too many parts'],
  ['made of many values', `[${'0,'.repeat(600_000)}0]`, 'too many parts'],
])('JSON that is %s is refused unparsed', async (_, text, words) => {
  const { body } = await send(text).expect(413);
  expect(body.error.message).toMatch(words);
});

test('brackets in a text are no nesting, and no other encoding hides any', async () => {
  await send({ displayName: `\\"${'['.repeat(40)}` }).expect(200);
  await send('{}', 'application/json; charset=utf-16le').expect(415);
});

test('a long list is checked no further than its first fault', () => {
  const items = [...itemsAt(ROME, 1), ...Array(1000).fill({})];
  const { issues } = editSchema.safeParse(edit('addItems', { items })).error;
  expect(issues).toMatchObject([{ path: ['items', 1, 'id'] }]);
});

test('the largest edit is let through', async () => {
  const [item] = itemsAt(ROME, 1);
  const items = Array(20_000).fill({ ...item, localAssetId: 'a' });
  await send({ edits: [edit('addItems', { items })] }).expect(200);
});

test('a picture that would be held whole is refused past 25 megapixels', async () => {
  const { id, items } = await newTrip(ana);
  await ana.post(`${mediaPath(id, items[0].id)}/slot`);
  const bytes = await plainImage().jpeg({ progressive: true }).toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc2]));
  bytes.writeUInt16BE(5001, frame + 5);
  bytes.writeUInt16BE(5000, frame + 7);
  const { body } = await putPicture(ana, id, items[0].id, bytes).expect(413);
  expect(body.error.message).toMatch('25 otherwise');
});

test('no decoded picture is kept, whatever another library has set', async () => {
  const { id, items } = await newTrip(ana);
  sharp.cache(true);
  await upload(ana, id, items[0].id);
  expect(sharp.cache().items.max).toBe(0);
});

test("one user's large bodies take turns, hold up nobody else, and free a turn when cut off", async () => {
  const ben = await server.newUser();
  const large = JSON.stringify({ padding: 'x'.repeat(3e6) });
  const headers = {
    Authorization: `Bearer ${ana.token}`,
    'Content-Type': 'application/json',
    'Content-Length': large.length,
    Expect: '100-continue',
  };
  async function stall() {
    const request = http.request(`${server.url}/api/me`, { method: 'PATCH', headers });
    await once(
      request.on('error', () => {}),
      'continue',
    );
    await ana.get('/api/me').expect(200);
    return request;
  }
  const stalled = [await stall(), await stall()];
  const answered = jest.fn();
  const waiting = send(large).then(answered);
  await ben.patch('/api/me').type('json').send(large).expect(200);
  await send({}).expect(200);
  expect(answered).not.toHaveBeenCalled();

  stalled.forEach((request) => request.destroy());
  await waiting;
  expect(answered.mock.lastCall[0].status).toBe(200);
});
