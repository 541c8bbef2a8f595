// Follows SecureStoreModule.swift: by default an item cannot be read while the phone is locked.
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED = 5;

export const keychain = { items: new Map(), isLocked: false };

export const getItemAsync = jest.fn(async (key) => {
  const item = keychain.items.get(key);
  if (keychain.isLocked && item?.keychainAccessible === WHEN_UNLOCKED) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
});

export const setItemAsync = jest.fn(async (key, value, options) => {
  keychain.items.set(key, { value, keychainAccessible: WHEN_UNLOCKED, ...options });
});

export const deleteItemAsync = jest.fn(async (key) => void keychain.items.delete(key));
