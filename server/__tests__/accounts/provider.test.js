import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { hashText } from '../../src/services/digest.js';
import { startProvider } from '../../../test-support/server/provider.js';
import { callerOf, startTestServer } from '../../../test-support/server/server.js';

const redirectUri = 'http://127.0.0.1/signed-in';
let provider;
let server;

beforeAll(async () => {
  provider = await startProvider([redirectUri]);
  server = await startTestServer({ env: provider.env });
});
afterAll(() => Promise.all([server.stop(), provider.stop()]));

/** What the app holds after the user has logged in at the provider. */
async function grantFor(username, { visitor } = server, { env } = provider) {
  const { body } = await visitor.get('/api/auth/provider').expect(200);
  const [codeVerifier, nonce] = [randomUUID() + randomUUID(), randomUUID()];
  const browser = supertest.agent(env.OIDC_ISSUER);
  const visit = async (address, query = {}) => {
    const { pathname } = new URL(address, env.OIDC_ISSUER);
    return (await browser.get(pathname).query(query).expect(303)).headers.location;
  };
  const loginPage = await visit(body.provider.authorizationEndpoint, {
    client_id: body.provider.clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    scope: 'openid',
    code_challenge: hashText(codeVerifier),
    code_challenge_method: 'S256',
    nonce,
  });
  const back = await visit(await visit(loginPage, { as: username }));
  return { code: new URL(back).searchParams.get('code'), codeVerifier, redirectUri, nonce };
}

const redeem = (grant) => server.visitor.post('/api/auth/provider').send(grant);

test('one identity is one account, however often it signs in', async () => {
  const first = await redeem(await grantFor('ana')).expect(200);
  const again = await redeem(await grantFor('ana')).expect(200);
  const other = await redeem(await grantFor('ben')).expect(200);

  const me = await callerOf(server.url, again.body.token).get('/api/me').expect(200);
  expect(me.body.user.id).toBe(first.body.user.id);
  expect(other.body.user.id).not.toBe(first.body.user.id);
});

test('an identity never opens the password account of the same address', async () => {
  const account = { email: 'cy@example.com', password: 'correct horse' };
  const made = await server.visitor.post('/api/auth/sign-up').send(account).expect(201);
  const social = await redeem(await grantFor(account.email)).expect(200);
  expect(social.body.user.id).not.toBe(made.body.user.id);
});

test.each(['code', 'codeVerifier', 'nonce', 'redirectUri'])(
  'a wrong %s is refused',
  async (field) => {
    const grant = await grantFor('ana');
    const answer = await redeem({ ...grant, [field]: `${grant[field]}x` }).expect(401);
    expect(answer.body.error.code).toBe('provider_refused');
  },
);

test('a provider that takes the secret only in the body, as Apple does, gets it there', async () => {
  const apple = await startProvider([redirectUri], 'client_secret_post');
  const other = await startTestServer({ env: apple.env });
  const grant = await grantFor('ana', other, apple);
  const { status } = await other.visitor.post('/api/auth/provider').send(grant);
  await Promise.all([other.stop(), apple.stop()]);
  expect(status).toBe(200);
});

test('a code serves once', async () => {
  const grant = await grantFor('ana');
  await redeem(grant).expect(200);
  expect((await redeem(grant)).status).toBe(401);
});

test('the app learns of the provider, and not its secret', async () => {
  const { body } = await server.visitor.get('/api/auth/provider');
  expect(body.provider).toEqual({
    name: 'Example ID',
    clientId: 'trip-route',
    authorizationEndpoint: `${provider.env.OIDC_ISSUER}/auth`,
  });
});

test("the phone's browser is sent back to the app, and nowhere else", async () => {
  const answer = await server.visitor.get('/api/auth/provider/return?code=a%26b&state=s&to=else');
  expect(answer.headers.location).toBe('triproute://signed-in?code=a%26b&state=s');
});

test('without a provider there is none to offer, and one that is down is named', async () => {
  const gone = await startProvider([redirectUri]);
  await gone.stop();
  const servers = [await startTestServer(), await startTestServer({ env: gone.env })];
  const [none, down] = await Promise.all(servers.map((s) => s.visitor.get('/api/auth/provider')));
  await Promise.all(servers.map((one) => one.stop()));

  expect(none.body).toEqual({ provider: null, canSignUp: true });
  expect(down.body.error.message).toBe('Example ID is not answering. Try again.');
});
