import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { serveForTests } from '../../../test-support/server/server.js';
import { uploadAll } from '../../../test-support/server/sharing.js';
import { edit, newTrip, sendEdits, setSharing } from '../../../test-support/server/trips.js';

const PAGE = '<head><title>app</title></head>';
const webDir = fs.mkdtempSync(path.join(os.tmpdir(), 'trip-route-web-'));
fs.writeFileSync(path.join(webDir, 'index.html'), PAGE);
afterAll(() => fs.rmSync(webDir, { recursive: true }));

const server = serveForTests({ config: { webDir } });

const readPage = async (id) => (await server.visitor.get(`/trips/${id}`).expect(200)).text;
const readTags = async (id) =>
  Object.fromEntries(
    Array.from(
      (await readPage(id)).matchAll(/<meta property="og:(\w+)" content="([^"<>]*)" \/>/g),
      (match) => match.slice(1),
    ),
  );

let ana, trip;
beforeEach(async () => {
  ana = await server.newUser();
  trip = await newTrip(ana);
  await setSharing(server, trip.id, { status: 'published', visibility: 'public' });
});

test("a public trip's link has the title and figures that visitors see, and a picture that loads", async () => {
  const { route } = (await server.visitor.get(`/api/trips/${trip.id}`)).body;
  expect(await readTags(trip.id)).toEqual({
    ...{ type: 'website', site_name: 'Trip Route', title: 'Rome and Florence' },
    description: `${ana.displayName} · ${route.distanceKm} km · 2 stops · 1 country · 2 days`,
    url: `${server.url}/trips/${trip.id}`,
  });
  await uploadAll(ana, trip);
  await sendEdits(ana, trip.id, [edit('setCover', { itemId: trip.items[2].id })]);
  const { image } = await readTags(trip.id);
  expect(image).toMatch(trip.items[2].id);
  await server.visitor
    .get(image.replace(server.url, ''))
    .expect(200)
    .expect('Content-Type', /jpeg/);
});

test('a title stays text', async () => {
  await sendEdits(ana, trip.id, [edit('setTitle', { title: `"><b>Tom & $& $' Jerry</head>` })]);
  expect((await readTags(trip.id)).title).toBe(
    '&quot;&gt;&lt;b&gt;Tom &amp; $&amp; $&#39; Jerry&lt;/head&gt;',
  );
});

test('a hidden trip gets the same bare page as a missing one', async () => {
  for (const fields of [
    { visibility: 'private' },
    { visibility: 'followers' },
    { status: 'draft', visibility: 'public' },
  ]) {
    await setSharing(server, trip.id, fields);
    expect(await readPage(trip.id)).toBe(PAGE);
  }
  for (const id of [randomUUID(), 'no%00such']) expect(await readPage(id)).toBe(PAGE);
});
