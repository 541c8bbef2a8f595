// The app's own files, by key: a relative path such as "trips/1234.json".
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { explainFullDisk } from './web/quota';

const store = createStore('trip-route', 'files');

const read = async (key) => (await get(key, store)) ?? null;
const write = (key, content) => set(key, content, store).catch(explainFullDisk);

export const writeText = write;
export const writeBytes = write;
export const readText = read;
export const readBytes = read;

export const removeFile = (key) => del(key, store);

const inFolder = (key) => IDBKeyRange.bound(`${key}/`, `${key}/\uffff`);

export const removeFolder = (key) =>
  store('readwrite', (files) => {
    files.delete(inFolder(key));
    return promisifyRequest(files.transaction);
  });

/** The keys of all the files in a folder, at any depth. */
export const listFiles = (key) =>
  store('readonly', (files) => promisifyRequest(files.getAllKeys(inFolder(key))));
