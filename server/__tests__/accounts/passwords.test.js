import { callerOf, serveForTests } from '../../../test-support/server/server.js';

const server = serveForTests();
const PASSWORD = 'correct horse';
const post = (route, body) => server.visitor.post(`/api/auth/${route}`).send(body);
const signUp = (email, password = PASSWORD) => post('sign-up', { email, password });
const signIn = (email, password = PASSWORD) => post('sign-in', { email, password });
const callerFrom = ({ body }) => callerOf(server.url, body.token);

test("an address's case and stray spaces do not matter", async () => {
  const made = await signUp(' Ana@Example.com ').expect(201);
  expect(made.body.user).toMatchObject({ email: 'ana@example.com', handle: null });

  const again = await signIn('ANA@example.COM\n').expect(200);
  const me = await callerFrom(again).get('/api/me').expect(200);
  expect(me.body.user).toEqual(made.body.user);
  expect((await signUp('ana@EXAMPLE.com').expect(409)).body.error.code).toBe('email_taken');
});

test('an address and a password match however a keyboard composes their accents', async () => {
  await signUp('ren\u00e9@example.com', 'caf\u00e9 au lait').expect(201);
  expect((await signIn('rene\u0301@example.com', 'cafe\u0301 au lait')).status).toBe(200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  await signUp('ben@example.com').expect(201);
  const wrong = await signIn('ben@example.com', 'not this one').expect(401);
  const unknown = await signIn('nobody@example.com').expect(401);
  expect(wrong.body).toEqual(unknown.body);
});

test.each([
  [{ email: 'no address', password: PASSWORD }, 'email: Enter a valid email address.'],
  [{ email: 'a\u0000@example.com', password: PASSWORD }, 'email: Enter a valid email address.'],
  [{ email: 'cy@example.com', password: 'short' }, 'password: Use at least 8 characters.'],
  [{ email: 'cy@example.com' }, 'password: Enter your password.'],
])('signing up with %j names the cause', async (body, message) => {
  const answer = await post('sign-up', body).expect(400);
  expect(answer.body).toEqual({ error: { code: 'invalid_request', message } });
});

test('neither a password nor a token is stored', async () => {
  const { body } = await signUp('di@example.com').expect(201);
  const stored = JSON.stringify([await server.db('users'), await server.db('sessions')]);
  expect(stored).toContain(body.user.id);
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(body.token);
});

test('signing out revokes one token, or all of them', async () => {
  const phone = callerFrom(await signUp('eli@example.com'));
  const tablet = callerFrom(await signIn('eli@example.com'));
  const laptop = callerFrom(await signIn('eli@example.com'));
  const statuses = () =>
    Promise.all([phone, tablet, laptop].map(async (one) => (await one.get('/api/me')).status));

  await phone.post('/api/auth/sign-out').expect(204);
  expect(await statuses()).toEqual([401, 200, 200]);
  await tablet.post('/api/auth/sign-out').send({ everywhere: true }).expect(204);
  expect(await statuses()).toEqual([401, 401, 401]);
});

test('a session lasts while it is used, and ends after half a year without use', async () => {
  const user = await server.newUser();
  const session = () => server.db('sessions').where({ user_id: user.id });
  const age = (days) => session().decrement('used_at', days * 86_400_000);

  for (const days of [170, 170]) {
    await age(days);
    await user.get('/api/me').expect(200);
  }
  await age(181);
  expect((await user.get('/api/me')).status).toBe(401);
});
