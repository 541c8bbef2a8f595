import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import once from 'lodash/once.js';
import { openGazetteer } from '#core/places';

const read = (file) => readFile(new URL(`../../../${file}`, import.meta.url));

/** Differs with the data, and with the release, since the rules for names may have changed too. */
async function findVersion(files) {
  const { version } = JSON.parse(await read('package.json'));
  const hash = files.reduce((each, file) => each.update(file), createHash('sha256'));
  return `${version}/${hash.digest('hex').slice(0, 16)}`;
}

/** The full gazetteer, with villages and landmasses, and its `version`. Loaded on first use. */
export const loadGazetteer = once(async () => {
  const files = await Promise.all(
    ['core/data/countries.bin', 'server/data/towns.bin', 'server/data/landmasses.bin'].map(read),
  );
  const [countries, towns, landmasses] = files;
  return { ...openGazetteer({ countries, towns, landmasses }), version: await findVersion(files) };
});
