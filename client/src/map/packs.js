import { MAP_PACKS } from '../../assets/map';
import { readAsset } from '../services/device/assets';

/** The bytes of a pack of tiles, or null where the world has only sea. */
export const readMapPack = async (name) => (MAP_PACKS[name] ? readAsset(MAP_PACKS[name]()) : null);
