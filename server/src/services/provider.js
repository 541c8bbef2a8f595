// Social sign-in by OpenID Connect: the app gets a code with PKCE, and the server redeems it.
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { HttpError } from '../errors.js';

const TIMEOUT_MS = 10_000;
const BASIC = 'client_secret_basic';

export function connectProvider({ issuer, clientId, clientSecret, name }) {
  const away = (cause) =>
    new HttpError(503, 'provider_away', `${name} is not answering. Try again.`, { cause });
  const refused = (cause) =>
    new HttpError(401, 'provider_refused', `${name} did not confirm your sign-in. Try again.`, {
      cause,
    });

  async function ask(url, init) {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(url, { ...init, signal }).catch((error) =>
      Promise.reject(away(error)),
    );
    if (response.status >= 500) throw away();
    return response.ok ? response.json() : null;
  }

  let known = null;
  async function discover() {
    if (known) return known;
    const document = await ask(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`);
    if (!document) throw away();
    known = { document, keys: createRemoteJWKSet(new URL(document.jwks_uri)) };
    return known;
  }

  /** The secret goes in a header, unless the provider takes it only in the body, as Apple does. */
  function presentSecret({ token_endpoint_auth_methods_supported: methods = [BASIC] }) {
    if (!clientSecret) return {};
    if (!methods.includes(BASIC)) return { fields: { client_secret: clientSecret } };
    const pair = `${encodeURIComponent(clientId)}:${encodeURIComponent(clientSecret)}`;
    return { headers: { Authorization: `Basic ${btoa(pair)}` } };
  }

  return {
    async describe() {
      const { document } = await discover();
      return { name, clientId, authorizationEndpoint: document.authorization_endpoint };
    },

    /** Redeems a code with the provider, and gives the user's identity as "issuer subject". */
    async redeem({ code, codeVerifier, redirectUri, nonce }) {
      const { document, keys } = await discover();
      const { headers, fields } = presentSecret(document);
      const body = new URLSearchParams({
        ...fields,
        grant_type: 'authorization_code',
        client_id: clientId,
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      });
      const tokens = await ask(document.token_endpoint, { method: 'POST', headers, body });
      const expected = { issuer: document.issuer, audience: clientId, requiredClaims: ['sub'] };
      const verified = await jwtVerify(tokens?.id_token, keys, expected).catch((error) =>
        Promise.reject(refused(error)),
      );
      if (verified.payload.nonce !== nonce) throw refused();
      return `${document.issuer} ${verified.payload.sub}`;
    },
  };
}
