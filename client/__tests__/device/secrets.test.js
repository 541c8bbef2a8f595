import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { disk } from '../../__mocks__/expo-file-system/disk';
import { loadSavedSession, saveSession } from '../../src/services/savedSession';
import { restoreSession, useSession } from '../../src/stores/session';

const SESSION = { token: 'a-secret-token', user: { id: 'ana', handle: 'ana' } };

beforeEach(() => saveSession(SESSION));
afterEach(() => (SecureStore.keychain.isLocked = false));

test('the token is kept in secure storage alone, and never goes to another phone', async () => {
  const elsewhere = [await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), ...disk.files];
  expect(elsewhere.join()).not.toContain(SESSION.token);
  expect(SecureStore.keychain.items.get('session')).toMatchObject({
    value: expect.stringContaining(SESSION.token),
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('the session can be read while the phone is locked', async () => {
  SecureStore.keychain.isLocked = true;
  expect(await loadSavedSession()).toMatchObject(SESSION);
});

test('storage that cannot be decrypted leads to Sign-in', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ isRestored: true, user: null });
});
