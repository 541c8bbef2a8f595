import { createPrivateKey, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import Provider from 'oidc-provider';
import MemoryAdapter from 'oidc-provider/lib/adapters/memory_adapter.js';

const CLIENT = { client_id: 'trip-route', client_secret: 'a secret: with +/ signs' };
const LIFETIMES = { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 };
const LOGIN_PAGE = '<form><input name="as" aria-label="Username"><button>Log in</button></form>';

function configuration(redirectUris, authMethod) {
  // By way of PEM: Node can deadlock while it exports a key that it has just generated.
  const privateKeyEncoding = { type: 'pkcs8', format: 'pem' };
  const pair = generateKeyPairSync('rsa', { modulusLength: 2048, privateKeyEncoding });
  const privateKey = createPrivateKey(pair.privateKey);
  return {
    // Chosen outright, so that the provider does not warn of falling back to it.
    adapter: class extends MemoryAdapter {},
    clients: [{ ...CLIENT, redirect_uris: redirectUris, token_endpoint_auth_method: authMethod }],
    clientAuthMethods: [authMethod],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    ttl: LIFETIMES,
  };
}

/** The provider's own page, which believes whatever name it is given. */
async function logIn(provider, request, response) {
  const accountId = new URL(request.url, provider.issuer).searchParams.get('as');
  if (!accountId) return response.setHeader('Content-Type', 'text/html').end(LOGIN_PAGE);
  const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
  grant.addOIDCScope('openid');
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
}

/** A real OpenID Connect provider on a free port, and the settings that point the server at it. */
export async function startProvider(redirectUris, authMethod = 'client_secret_basic') {
  const server = http.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const provider = new Provider(issuer, configuration(redirectUris, authMethod));
  // oidc-provider takes a secret in either place, but Apple overlooks the header.
  provider.use((context, next) => {
    if (authMethod === 'client_secret_post') delete context.req.headers.authorization;
    return next();
  });
  const serve = provider.callback();
  server.on('request', (request, response) =>
    request.url.startsWith('/interaction/')
      ? logIn(provider, request, response)
      : serve(request, response),
  );
  return {
    env: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT.client_id,
      OIDC_CLIENT_SECRET: CLIENT.client_secret,
      OIDC_NAME: 'Example ID',
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
