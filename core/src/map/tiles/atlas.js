import QuickLRU from 'quick-lru';
import { cutTile, PATH_EXTENT } from './cut.js';
import { findPack, listSources, tileKey, tilesCovering } from './grid.js';
import { openPack } from './pack.js';

// Zero bytes decode as empty lists. Tiles of open sea are not stored.
const OPEN_SEA = new Uint8Array(32);

function remember(cache, key, make) {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key);
}

/**
 * The world's tiles, loaded as views need them. The next `load` retries a pack that failed.
 * @param {Function} readPack Takes a pack's name and resolves to its bytes, or to null for open
 *   sea.
 */
export function createAtlas(readPack) {
  const packs = new Map();
  const requests = new Map();
  const cut = new QuickLRU({ maxSize: 96 });

  async function requestPack(name) {
    const bytes = await readPack(name);
    packs.set(name, bytes ? openPack(bytes) : new Map());
  }

  function loadPack(name) {
    return remember(requests, name, () =>
      requestPack(name).then(
        () => true,
        () => {
          requests.delete(name);
          return false;
        },
      ),
    );
  }

  async function loadFinest(address) {
    const sources = listSources(address);
    for (const source of sources) {
      if (await loadPack(findPack(source))) return source === sources[0];
    }
    return false;
  }

  /** The tile for one of `tilesCovering`, from the finest data loaded, or null without any. */
  function tileFor(address) {
    const source = listSources(address).find((it) => packs.has(findPack(it)));
    if (!source) return null;
    const bytes = packs.get(findPack(source)).get(tileKey(source)) ?? OPEN_SEA;
    const name = `${tileKey(address)}/${source.z}`;
    const { copy, left, top, size } = address;
    return {
      ...remember(cut, name, () => cutTile(address, source, bytes)),
      id: `${name}/${copy}`,
      copy,
      left,
      top,
      scale: size / PATH_EXTENT,
    };
  }

  return {
    /** Resolves to whether the view has its full detail, rather than coarser data or none. */
    load: async (view) => (await Promise.all(tilesCovering(view).map(loadFinest))).every(Boolean),
    tileFor,
    tilesIn: (view) => tilesCovering(view).map(tileFor).filter(Boolean),
  };
}
