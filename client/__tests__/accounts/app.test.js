import '../support/wholeApp';
import { createHash } from 'node:crypto';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { library } from '../../__mocks__/expo-media-library/library';
import { App } from '../../App';
import { pickAvatar } from '../../src/services/device/avatarPicker';
import { saveSession } from '../../src/services/savedSession';
import { useSession } from '../../src/stores/session';
import { press, pressElement, pressLabel, type } from '../support/acting';
import { backend, callsTo, refusal, unreachable, withStandInBackend } from '../support/backend';
import { itemOf, tripWith } from '../support/trips';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession() {},
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const node = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: node.randomUUID,
    getRandomValues: (array) => node.randomFillSync(array),
    digestStringAsync: async (_, text) => node.createHash('sha256').update(text).digest('base64'),
  };
});

const NEWCOMER = { id: '00000000-0000-4000-8000-000000000001', handle: null, displayName: null };
const ANA = { ...NEWCOMER, handle: 'ana', displayName: 'Ana' };
const PROVIDER = {
  name: 'Example ID',
  clientId: 'app',
  authorizationEndpoint: 'https://id.test/auth',
};

withStandInBackend();
beforeEach(() => {
  useSession.setState({ isRestored: false });
  Linking.getInitialURL.mockResolvedValue(null);
  Object.assign(backend.routes, {
    'GET /auth/provider': { provider: null },
    'GET /invites': { invites: [] },
    'GET /me': { user: ANA },
    'GET /people/ana': refusal(404),
  });
});

async function openSignedIn() {
  await saveSession({ token: 'kept', user: ANA });
  render(<App />);
}

async function openAccount() {
  await openSignedIn();
  await pressElement(await screen.findByTestId('tab-profile'));
  await pressLabel('Account');
}

test('a newcomer signs up, sets up a profile, and arrives at Trips', async () => {
  Object.assign(backend.routes, {
    'POST /auth/sign-up': { token: 'new', user: NEWCOMER },
    'PATCH /me': ({ handle }) =>
      handle === 'ana' ? { user: ANA } : refusal(409, 'handle_taken', 'Taken.')(),
  });
  render(<App />);
  await press('New here? Create an account');
  await type('Email', 'no address');
  await press('Create account');
  expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
  await type('Email', ' Ana@Example.com');
  await type('Password', 'a long way round');
  await press('Create account');

  library.choice = library.add({ width: 640, height: 40 });
  await press('Add a photo');
  await screen.findByText('Change photo');
  expect(callsTo('PATCH /me')).toEqual([]);
  await type('Name', 'Ana');
  await type('Handle', 'ben');
  await press('Continue');
  await screen.findByText('Taken.');
  await type('Handle', '@Ana');
  await press('Continue');

  await screen.findByText('Pick photos');
  expect(callsTo('POST /auth/sign-up').map(({ body }) => body.email)).toEqual(['ana@example.com']);
  expect(callsTo('PATCH /me')[1].body).toEqual({
    handle: 'ana',
    displayName: 'Ana',
    avatar: expect.any(String),
  });
  expect(JSON.parse(await getItemAsync('session'))).toEqual({ format: 1, token: 'new', user: ANA });
});

test('the phone keeps what is transparent in an avatar, for the server to put on white', async () => {
  library.choice = library.add({ width: 640, height: 40 });
  expect((await pickAvatar()).uri).toMatch(/\.png$/);
});

test('a server with closed sign-up offers no new account', async () => {
  backend.routes['GET /auth/provider'] = { provider: PROVIDER, canSignUp: false };
  render(<App />);
  await screen.findByText('Continue with Example ID');
  expect(screen.queryByText(/Create an account/)).not.toBeOnTheScreen();
});

test('a failed sign-in says why and keeps what was typed', async () => {
  backend.routes['POST /auth/sign-in'] = unreachable;
  render(<App />);
  await type('Email', 'ana@example.com');
  await type('Password', 'secret');
  await press('Sign in');
  await screen.findByText(/cannot be reached/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
  expect(screen.queryByText(/Continue with/)).not.toBeOnTheScreen();
});

test('social sign-in takes only the answer to its own request', async () => {
  backend.routes['GET /auth/provider'] = { provider: PROVIDER };
  backend.routes['POST /auth/provider'] = { token: 'social', user: ANA };
  const returning = (stateOf) => async (url, appUri) => ({
    type: 'success',
    url: `${appUri}?code=granted&state=${stateOf(new URL(url).searchParams)}`,
  });
  openAuthSessionAsync
    .mockImplementationOnce(returning(() => 'another'))
    .mockImplementationOnce(returning((asked) => asked.get('state')));
  render(<App />);

  await press('Continue with Example ID');
  await screen.findByText(/did not confirm your sign-in/);
  await press('Continue with Example ID');
  await screen.findByText('Pick photos');

  const asked = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
  expect(asked.get('redirect_uri')).toMatch(/\/api\/auth\/provider\/return$/);
  expect(callsTo('POST /auth/provider')).toMatchObject([
    {
      body: { code: 'granted', nonce: asked.get('nonce'), redirectUri: asked.get('redirect_uri') },
    },
  ]);
});

test('the app opens offline as its last user', async () => {
  backend.routes = {
    'GET /me': unreachable,
    'GET /trips': unreachable,
    'GET /invites': unreachable,
  };
  await openSignedIn();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a revoked token leads back to Sign-in', async () => {
  backend.routes['GET /me'] = refusal(401);
  await openSignedIn();
  await screen.findByTestId('sign-in');
  expect(await getItemAsync('session')).toBeNull();
});

test("a trip's link opens its page without an account", async () => {
  backend.routes['GET /trips/1234'] = refusal(404);
  Linking.getInitialURL.mockResolvedValue('triproute://trips/1234');
  render(<App />);
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('signing out warns of unsent work, and revokes the token', async () => {
  await openAccount();
  await act(() => tripWith([itemOf({})]));
  backend.calls = [];
  await press('Sign out');
  await press('Sign out anyway');
  await screen.findByTestId('sign-in');
  const tokenDigest = createHash('sha256').update('kept').digest('hex');
  await waitFor(() => expect(callsTo('POST /auth/departures')).not.toEqual([]));
  expect(callsTo('POST /auth/departures')[0].body.departures).toContainEqual({
    userId: ANA.id,
    tokenDigest,
  });
  expect(screen.queryByText('Not now')).not.toBeOnTheScreen();
});

test.each([
  ['Delete my account', 'Delete for good', 'DELETE /me'],
  ['Sign out on all devices', 'Sign out everywhere', 'POST /auth/sign-out'],
])('"%s" ends the session only once the server has done it', async (choice, confirm, route) => {
  backend.routes[route] = refusal(500, 'server_error', 'Not now.');
  await openAccount();
  await press(choice);
  await press(confirm);
  await screen.findByText('Not now.');
  expect(useSession.getState().user).toEqual(ANA);

  backend.routes[route] = null;
  await press(confirm);
  await waitFor(() => expect(useSession.getState().user).toBeNull());
});
