import { readFile } from 'node:fs/promises';
import once from 'lodash/once.js';
import { openGazetteer } from '#core/places';

const read = (file) => readFile(new URL(`../../../${file}.bin`, import.meta.url));

/** The full gazetteer, with villages and landmasses, loaded on first use. */
export const loadGazetteer = once(async () => {
  const [countries, towns, landmasses] = await Promise.all(
    ['core/data/countries', 'server/data/towns', 'server/data/landmasses'].map(read),
  );
  return openGazetteer({ countries, towns, landmasses });
});
