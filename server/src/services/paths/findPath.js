// The server runs this in a worker thread, and the route command runs it directly.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import clamp from 'lodash/clamp.js';
import once from 'lodash/once.js';
import sum from 'lodash/sum.js';
import { distanceKm } from '#core/geo';
import { encodePath } from '../../../../core/src/paths/line.js';
import { readPathKey } from '../../../../core/src/paths/table.js';
import { openColumns } from '../../../../core/src/places/columns.js';
import { openOutlines } from '../../../../core/src/places/outlines.js';
import { sailRoundLand } from './afloat.js';
import { openNetwork } from './network.js';
import { followNetwork } from './overland.js';
import { smoothLine } from './smooth.js';

const read = (file) => readFileSync(new URL(`../../../data/${file}`, import.meta.url));
const unpack = (name) => openColumns(gunzipSync(read(`${name}.bin.gz`)));

// Over land, a short leg with a long way round more likely took a small road that the data lacks.
const OVERLAND = {
  find: followNetwork,
  findMostKm: (km) => Math.min(km * (1.5 + km / 30), 4 * km, 1.8 * km + 300),
  findGrain: (km) => ({ detailKm: clamp(km / 400, 0.4, 4), cornerKm: clamp(km / 100, 2, 12) }),
};

/** Each is opened on first use. `reachKm` is how far from it a stop may lie. */
const NETWORKS = {
  road: { ...OVERLAND, reachKm: 60, open: once(() => openNetwork(unpack('roads'))) },
  rail: { ...OVERLAND, reachKm: 30, open: once(() => openNetwork(unpack('railways'))) },
  water: {
    find: sailRoundLand,
    findMostKm: (km) => 4 * km + 10,
    findGrain: (km) => ({ detailKm: km / 1000, cornerKm: km / 40 }),
    reachKm: 70,
    open: once(() => ({
      lands: openOutlines(openColumns(read('landmasses.bin'))),
      lakes: openOutlines(unpack('lakes')),
    })),
  },
};

// At most this share of a leg may lie between either stop and the network.
const OFF_NETWORK_SHARE = 0.35;

const measureKm = (line) => sum(line.slice(1).map((to, at) => distanceKm(line[at], to)));

/** The row for a key of a trip's `paths`: an encoded polyline, or '' if none is believable. */
export default function findPath(key) {
  const { network, from, to } = readPathKey(key);
  const { open, find, findMostKm, findGrain, reachKm } = NETWORKS[network];
  const km = distanceKm(from, to);
  const limits = { reachKm: Math.min(reachKm, OFF_NETWORK_SHARE * km), mostKm: findMostKm(km) };
  const way = find(open(), from, to, limits);
  if (!way) return '';
  const line = smoothLine([from, ...way, to], findGrain(km));
  return measureKm(line) <= limits.mostKm ? encodePath(line) : '';
}
