// The fixture is a phone's storage as release 0.1.0 left it, offline and with work unsent. It must
// open in every later release, so it is never written again.
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { readText, writeBytes, writeText } from '../../src/services/device/files';
import device from '../fixtures/0.1.0/device.json';
import { call, launch, network, unreachable, until, withBackend } from './harness';

withBackend({ data: path.join(__dirname, '../../../server/__tests__/fixtures/0.1.0') });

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

test('a record that is damaged, or of a later format, is passed over and left as it is', async () => {
  const [key] = Object.keys(device.files).filter((each) => /setTitle/.test(device.files[each]));
  for (const text of ['{"format":1,"at', device.files[key].replace('"format":1', '"format":2')]) {
    await writeText(key, text);
    const app = await launch();
    const { id } = app.useWorkspace.getState().summaries.find((trip) => trip.stopCount === 2);
    await app.syncTrip(id);
    expect(app.shown(id).route.title).toBe('Rome and Florence');
    expect(await readText(key)).toBe(text);
    app.quit();
  }
});
