const items = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = jest.fn(async (key) => items.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void items.set(key, value));
export const deleteItemAsync = jest.fn(async (key) => void items.delete(key));
