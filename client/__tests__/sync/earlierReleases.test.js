// The fixture is a phone's storage as release 0.1.0 left it, offline and with work unsent. It must
// open in every later release, so it is never written again.
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { readText, writeBytes, writeText } from '../../src/services/device/files';
import device from '../fixtures/0.1.0/device.json';
import { call, launch, network, sentLike, unreachable, until, withBackend } from './harness';

withBackend({ data: path.join(__dirname, '../../../server/__tests__/fixtures/0.1.0') });

const ITALY = '8000cac4-1f07-45d6-ba05-d8eb60692c44';

beforeEach(async () => {
  await setItemAsync('session', device.secureStore.session);
  await AsyncStorage.multiSet(Object.entries(device.asyncStorage));
  for (const [key, content] of Object.entries(device.files)) {
    await writeBytes(
      key,
      content.base64 ? Buffer.from(content.base64, 'base64') : Buffer.from(content),
    );
  }
  network.fault = unreachable;
});

test('a phone’s storage from 0.1.0 opens offline, with its unsent work', async () => {
  const app = await launch();
  expect(app.titles()).toEqual(['Naples', 'Italy in May']);
  const [naples, italy] = app.useWorkspace.getState().summaries;
  expect(app.shown(italy.id).route).toMatchObject({
    ...{ status: 'published', visibility: 'public', trayItemIds: [expect.any(String)] },
    ...{ stops: [{ name: 'Colosseo' }, { name: 'Florence' }], legs: [{ mode: 'train' }] },
  });
  expect(await app.remotePictureUri(italy.id, italy.cover.id, 'thumb')).toMatch('/9j/');
  expect(app.uploadStates(naples.id)).toEqual(['local', 'local']);
  expect(await require('../../src/services/device/deviceId').loadDeviceId()).toBe(
    italy.cover.deviceId,
  );
});

test('its unsent work reaches a server that 0.1.0 wrote', async () => {
  const credentials = { email: 'ana@example.com', password: 'a long way round' };
  const ana = await call({}, 'POST', '/auth/sign-in', credentials);
  const app = await launch(ana);
  expect(app.hasUnsentWork()).toBe(true);
  app.reconnect();
  await until(() => expect(app.hasUnsentWork()).toBe(false));
  const { trips } = await call(ana, 'GET', '/trips');
  expect(trips.map((trip) => trip.title).sort()).toEqual(['Italy in May', 'Naples']);
});

const findKey = (pattern) =>
  Object.keys(device.files).find((key) => pattern.test(`${key} ${device.files[key]}`));

test.each([
  ['damaged', () => '{"format":1,"at', 'A change to “Italy in May” is damaged'],
  ['of a later format', (text) => text.replace('"format":1', '"format":2'), 'Update the app'],
])('an edit that is %s is reported, and left as it is', async (_, spoil, words) => {
  const key = findKey(/setTitle/);
  await writeText(key, spoil(device.files[key]));
  const app = await launch();
  expect(app.notice()).toMatch(words);
  await app.syncTrip(ITALY);
  expect(app.shown(ITALY).route.title).toBe('Rome and Florence');
  expect(await readText(key)).toBe(spoil(device.files[key]));
});

test('a trip that a later release stored is reported, and neither shown nor synced', async () => {
  const key = findKey(/snapshot/);
  const text = device.files[key].replace('"trip":{"format":1', '"trip":{"format":99');
  await writeText(key, text);
  const app = await launch();
  await app.syncTrip(ITALY);
  expect([app.notice(), app.shown(ITALY).state]).toEqual([
    expect.stringMatching('Update the app'),
    'unavailable',
  ]);
  expect([sentLike(new RegExp(ITALY)), await readText(key)]).toEqual([[], text]);
});
