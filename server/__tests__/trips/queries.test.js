import mapValues from 'lodash/mapValues.js';
import { writePictures } from '../../src/services/mediaFiles.js';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  edit,
  itemsAt,
  mediaPath,
  newTrip,
  ROME,
  sendEdits,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
// Lookups, measuring and the hourly round, which are no part of a request.
const BACKGROUND = /lookup_due_at|is_measured|from .trips. (limit|where not)/;

/** The queries behind each kind of request, for a trip of `count` photos. */
async function queriesFor(user, count) {
  const { id, items } = await newTrip(user, { items: itemsAt(ROME, count) });
  const edits = items.slice(0, 40).map((item) => edit('setCover', { itemId: item.id }));
  const requests = {
    list: () => user.get('/api/trips'),
    read: () => user.get(`/api/trips/${id}`),
    edit: () => sendEdits(user, id, edits),
    slot: () => user.post(`${mediaPath(id, items[0].id)}/slot`),
    picture: () => user.get(mediaPath(id, items[0].id)),
  };
  // Marked by hand, since a real upload sets off work that would be counted too.
  await writePictures(server.context, id, items[0].id, { full: 'A picture', thumb: 'Smaller' });
  await server
    .db('media')
    .where({ trip_id: id })
    .update({ state: 'uploaded', lookup_due_at: null, is_measured: 1 });

  const queries = {};
  for (const [name, request] of Object.entries(requests)) {
    queries[name] = [];
    const isOwn = ({ method, sql }) => method && !BACKGROUND.test(sql);
    const note = (query) => isOwn(query) && queries[name].push(query);
    server.db.on('query', note);
    await request().expect(200);
    server.db.removeListener('query', note);
  }
  return queries;
}

test('a request costs the same few queries, however many trips and photos there are', async () => {
  const ana = await server.newUser();
  const few = mapValues(await queriesFor(ana, 4), 'length');
  for (let count = 0; count < 10; count += 1) await newTrip(ana);
  expect(mapValues(await queriesFor(ana, 600), 'length')).toEqual(few);
  expect(few).toEqual({ list: 3, read: 5, edit: 14, slot: 3, picture: 3 });
});

// PostgreSQL plans by the size of its tables, which here are tiny.
const onSqlite = process.env.TEST_DATABASE_URL ? test.skip : test;

onSqlite('every query finds its rows by a trip, a user or a session', async () => {
  const queries = Object.values(await queriesFor(await server.newUser(), 4)).flat();
  const explain = ({ sql, bindings }) => server.db.raw(`explain query plan ${sql}`, bindings);
  const steps = (await Promise.all(queries.map(explain))).flat().map((step) => step.detail);
  const searches = steps.filter((step) => /^(SCAN|SEARCH) (?!.*CONSTANT)/.test(step));
  expect(searches.length).toBeGreaterThan(20);
  expect(searches.filter((step) => !/\((\w+_id|id|token_digest)=\?/.test(step))).toEqual([]);
});
