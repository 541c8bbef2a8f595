// The pictures of confirmed assets. Each has up to three parts, under the key [id, part]: the
// `original` file, until the `full` copy made from it takes its place, and the `thumb`. All are
// blobs, but for the original of a small JPEG, which is bytes and stays.
import { createStore, getMany, promisifyRequest } from 'idb-keyval';
import { explainFullDisk } from './quota';

const FORMAT = 1;
const store = createStore(`trip-route-pictures-${FORMAT}`, 'pictures');

const partsOf = (id) => IDBKeyRange.bound([id], [id, []]);

const change = (work) =>
  store('readwrite', (pictures) => {
    work(pictures);
    return promisifyRequest(pictures.transaction);
  }).catch(explainFullDisk);

export const readParts = (id, parts) =>
  getMany(
    parts.map((part) => [id, part]),
    store,
  );

export async function keptAssetIds() {
  const keys = await store('readonly', (pictures) => promisifyRequest(pictures.getAllKeys()));
  return [...new Set(keys.map(([id]) => id))];
}

/** Starts keeping assets, each given as `{ id, part, content }`. */
export const keepFirstParts = (parts) =>
  change((pictures) => parts.forEach(({ id, part, content }) => pictures.put(content, [id, part])));

/** Adds a copy to an asset that is being kept. For any other asset it stores nothing. */
export const keepPart = (id, part, blob) =>
  change((pictures) => {
    pictures.getKey(partsOf(id)).onsuccess = ({ target }) => {
      if (!target.result) return;
      pictures.put(blob, [id, part]);
      if (part === 'full') pictures.delete([id, 'original']);
    };
  });

export const forgetAssets = (localAssetIds) =>
  change((pictures) => localAssetIds.forEach((id) => pictures.delete(partsOf(id))));
