import { readFile } from 'node:fs/promises';
import once from 'lodash/once.js';
import { openGazetteer } from '#core/places';

const read = (file) => readFile(new URL(`../../../${file}.bin`, import.meta.url));

/** The worldwide gazetteer, loaded on first use. */
export const loadGazetteer = once(async () => {
  const [towns, countries] = await Promise.all(
    ['core/data/towns', 'core/data/countries'].map(read),
  );
  return openGazetteer({ towns, countries });
});
