import { createAtlas } from '#core/map';
import { readMapPack } from './packs';

export const atlas = createAtlas(readMapPack);
