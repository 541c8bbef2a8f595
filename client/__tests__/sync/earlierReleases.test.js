// Each fixture is a phone's storage as a release left it, offline and with work unsent. It must
// open in every later release, so it is never written again.
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { readText, writeBytes, writeText } from '../../src/services/device/files';
import { call, launch, network, sentLike, unreachable, until, withBackend } from './harness';

describe.each([
  ['0.1.0', 'Florence'],
  ['0.2.0', 'Florence Cathedral'],
])('a phone’s storage from %s', (release, lookedUpName) => {
  const device = require(`../fixtures/${release}/device.json`);
  const findKey = (pattern) =>
    Object.keys(device.files).find((key) => pattern.test(`${key} ${device.files[key]}`));
  const [, , italyId] = findKey(/snapshot/).split('/');

  withBackend({ data: path.join(__dirname, '../../../server/__tests__/fixtures', release) });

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

  test('opens offline, with its unsent work', async () => {
    const app = await launch();
    expect(app.titles()).toEqual(['Naples', 'Italy in May']);
    const [naples, italy] = app.useWorkspace.getState().summaries;
    expect(app.shown(italy.id).route).toMatchObject({
      ...{ status: 'published', visibility: 'public', trayItemIds: [expect.any(String)] },
      ...{ stops: [{ name: 'Colosseo' }, { name: lookedUpName }], legs: [{ mode: 'train' }] },
    });
    expect(await app.remotePictureUri(italy.id, italy.cover.id, 'thumb')).toMatch('/9j/');
    expect(app.uploadStates(naples.id)).toEqual(['local', 'local']);
    expect(await require('../../src/services/device/deviceId').loadDeviceId()).toBe(
      italy.cover.deviceId,
    );
  });

  test('sends that work to a server with the same release’s data', async () => {
    const credentials = { email: 'ana@example.com', password: 'a long way round' };
    const ana = await call({}, 'POST', '/auth/sign-in', credentials);
    const app = await launch(ana);
    expect(app.hasUnsentWork()).toBe(true);
    app.reconnect();
    await until(() => expect(app.hasUnsentWork()).toBe(false));
    const { trips } = await call(ana, 'GET', '/trips');
    expect(trips.map((trip) => trip.title).sort()).toEqual(['Italy in May', 'Naples']);
  });

  test.each([
    ['damaged', () => '{"format":1,"at', 'A change to “Italy in May” is damaged'],
    ['of a later format', (text) => text.replace('"format":1', '"format":2'), 'Update the app'],
  ])('an edit that is %s is reported, and left as it is', async (_, spoil, words) => {
    const key = findKey(/setTitle/);
    await writeText(key, spoil(device.files[key]));
    const app = await launch();
    expect(app.notice()).toMatch(words);
    await app.syncTrip(italyId);
    expect(app.shown(italyId).route.title).toBe('Rome and Florence');
    expect(await readText(key)).toBe(spoil(device.files[key]));
  });

  test('a trip that a later release stored is reported, and neither shown nor synced', async () => {
    const key = findKey(/snapshot/);
    const text = device.files[key].replace(/"trip":{"format":\d+/, '"trip":{"format":99');
    await writeText(key, text);
    const app = await launch();
    await app.syncTrip(italyId);
    expect([app.notice(), app.shown(italyId).state]).toEqual([
      expect.stringMatching('Update the app'),
      'unavailable',
    ]);
    expect([sentLike(new RegExp(italyId)), await readText(key)]).toEqual([[], text]);
  });
});
