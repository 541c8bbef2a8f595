import { createAtlas } from '#core/map';
import { MAP_PACKS } from '../../assets/map';
import { readAsset } from './device/assets';

/** The bytes of a pack of tiles, or null where the world has only sea. */
export const readMapPack = async (name) => (MAP_PACKS[name] ? readAsset(MAP_PACKS[name]()) : null);

export const atlas = createAtlas(readMapPack);
