import { readFile } from 'node:fs/promises';
import once from 'lodash/once.js';
import { openGazetteer } from '#core/places';

const read = (file) => readFile(new URL(`../../../${file}`, import.meta.url));

/**
 * The full gazetteer, with villages and landmasses, loaded on first use. Its `version` differs with
 * the data, and with the release, since the rules for names may have changed too.
 */
export const loadGazetteer = once(async () => {
  const [countries, sights, towns, landmasses, manifest] = await Promise.all([
    read('core/data/countries.bin'),
    read('core/data/sights.bin'),
    read('server/data/towns.bin'),
    read('server/data/landmasses.bin'),
    read('package.json'),
  ]);
  const gazetteer = openGazetteer({ countries, sights, towns, landmasses });
  return { ...gazetteer, version: `${JSON.parse(manifest).version}/${gazetteer.checksum}` };
});
