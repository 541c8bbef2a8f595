// Each of these is read on first use.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import once from 'lodash/once.js';
import { openColumns } from '../../../../core/src/places/columns.js';
import { openOutlines } from '../../../../core/src/places/outlines.js';
import { openNetwork } from './network.js';

const read = (file) => readFileSync(new URL(`../../../data/${file}`, import.meta.url));
const unpack = (name) => openColumns(gunzipSync(read(`${name}.bin.gz`)));

export const loadRoads = once(() => openNetwork(unpack('roads')));
export const loadRailways = once(() => openNetwork(unpack('railways')));
export const loadShores = once(() => ({
  lands: openOutlines(openColumns(read('landmasses.bin'))),
  lakes: openOutlines(unpack('lakes')),
}));
