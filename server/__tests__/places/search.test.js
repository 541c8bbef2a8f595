import { serveForTests } from '../../../test-support/server/server.js';

const server = serveForTests();

test('finds a village that is too small for the device’s table', async () => {
  const user = await server.newUser();
  const { body } = await user.get('/api/places').query({ q: 'SCHRÖCKEN, austria' }).expect(200);
  expect(body.places).toMatchObject([
    { type: 'city', name: 'Schröcken', countryCode: 'AT', timeZone: 'Europe/Vienna' },
  ]);
});

test('answers only someone who is signed in', async () => {
  await server.visitor.get('/api/places?q=rome').expect(401);
});

test.each([
  ['', 'Give the name of a place'],
  ['?q=rome&q=paris', 'Give the name of a place'],
  [`?q=${'a'.repeat(101)}`, 'at most 100 characters'],
])('says what is wrong with the query "%s"', async (query, cause) => {
  const user = await server.newUser();
  const { body } = await user.get(`/api/places${query}`).expect(400);
  expect(body.error.message).toContain(cause);
});
