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

export const removeFolder = (key) =>
  store('readwrite', (files) => {
    files.delete(IDBKeyRange.bound(`${key}/`, `${key}/\uffff`));
    return promisifyRequest(files.transaction);
  });
