import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { PROVIDER_RETURN_URL, signInWithCode } from './api/accounts';

// On the web the provider returns to a pop-up that loads this app, which hands the answer over.
maybeCompleteAuthSession();

function returnAddresses() {
  if (Platform.OS !== 'web') {
    return { redirectUri: PROVIDER_RETURN_URL, appUri: 'triproute://signed-in' };
  }
  const appUri = `${globalThis.location.origin}/signed-in`;
  return { redirectUri: appUri, appUri };
}

/** Signs in through the provider's own page. Returns the session, or null if the user backs out. */
export async function sessionFromProvider({ name, clientId, authorizationEndpoint }) {
  const { redirectUri, appUri } = returnAddresses();
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid'],
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const visit = await openAuthSessionAsync(url, appUri);
  if (visit.type !== 'success') return null;

  const { error, params } = request.parseReturnUrl(visit.url);
  if (error?.code === 'access_denied') return null;
  if (error) throw new Error(`${name} did not confirm your sign-in. Try again.`);
  const body = { code: params.code, codeVerifier: request.codeVerifier, redirectUri, nonce };
  return signInWithCode(body);
}
