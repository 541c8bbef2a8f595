// Packs the own map into client/assets/map. See docs/map.md for where the shapefiles come from.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import groupBy from 'lodash/groupBy.js';
import { DATA_LEVELS, encodePack, findPack, tileKey } from '#core/map';
import { readLabels } from './map/labels.js';
import { readLayers } from './map/layers.js';
import { shapefilesIn } from './map/shapefiles.js';
import { cutTiles } from './map/tiles.js';
import { fetchSources } from './places/sources.js';

const OUTPUT = new URL('../../client/assets/map/', import.meta.url);

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run data:map -- <folder that holds natural_earth/ and gshhs/>');
  process.exit(2);
}

fetchSources();
const read = shapefilesIn(folder);
const labels = await readLabels(read);
const packs = new Map();
for (const level of DATA_LEVELS) {
  const tiles = cutTiles(level, await readLayers(read, level.z), labels);
  let total = 0;
  for (const [name, own] of Object.entries(groupBy(tiles, ({ address }) => findPack(address)))) {
    packs.set(name, encodePack(own.map((tile) => [tileKey(tile.address), tile])));
    total += packs.get(name).length;
  }
  console.log(`Level ${level.z}: ${tiles.length} tiles, ${Math.round(total / 1000)} kB`);
}

await rm(OUTPUT, { recursive: true, force: true });
await mkdir(OUTPUT, { recursive: true });
// Android drops the hyphens from an asset's name, which would make 8-1-13 and 8-11-3 one file.
const fileOf = (name) => `./${name.replaceAll('-', '_')}.bin`;
for (const [name, bytes] of packs) await writeFile(new URL(fileOf(name), OUTPUT), bytes);
const entries = [...packs.keys()].map((name) => `  '${name}': () => require('${fileOf(name)}'),\n`);
await writeFile(
  new URL('index.js', OUTPUT),
  `// Written by scripts/data/map.js.\nexport const MAP_PACKS = {\n${entries.join('')}};\n`,
);
