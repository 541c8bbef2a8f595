import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked in a pocket, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, text) => SecureStore.setItemAsync(key, text, OPTIONS);
export const removeSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
