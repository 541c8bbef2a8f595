import KDBush from 'kdbush';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { searchKey } from '../../../core/src/places/spelling.js';
import { keysOfNames, MATCH_BITS } from '../../../core/src/places/townNames.js';
import { TOWN_KINDS } from '../../../core/src/places/towns.js';
import { listAliases, weighPlace } from './names.js';
import { textColumns } from './packColumns.js';

const INDEX_NODE_SIZE = 32;

/** Sorts the towns as the index does, so that the index's coordinates serve as theirs. */
function indexed(towns) {
  const index = new KDBush(towns.length, INDEX_NODE_SIZE, Float32Array);
  for (const { lat, lon } of towns) index.add(lon, lat);
  index.finish();
  const rows = Array.from(index.ids, (at) => towns[at]);
  index.ids.set([...rows.keys()]);
  return { rows, spatialIndex: new Uint8Array(index.data) };
}

function listKeys(town, row) {
  const keys = keysOfNames(town.name, town.aliases ?? listAliases(town));
  return keys.map(([key, match]) => ({ key, target: (row << MATCH_BITS) + match }));
}

/** A town's country, its region, and what a search may call that region: "texas", "tx". */
function nameArea({ countryCode, region, admin: [code] }) {
  const keys = [region, /^[A-Z]+$/.test(code) ? code : ''].filter(Boolean).map(searchKey);
  return JSON.stringify([countryCode, region, keys]);
}

/** The columns that `openTowns` and `openTownNames` read. */
export function townColumns(towns) {
  const { rows, spatialIndex } = indexed(towns);
  const rowOf = new Map(rows.map((town, row) => [town, row]));
  const areas = uniq(rows.map(nameArea));
  const areaRowOf = new Map(areas.map((area, row) => [area, row]));
  const [names, nameStarts] = textColumns(rows.map(({ name }) => name));
  const entries = sortBy(rows.flatMap(listKeys), 'key');
  const [keys, keyStarts] = textColumns(entries.map(({ key }) => key));
  return {
    spatialIndex,
    names,
    nameStarts,
    ids: Uint32Array.from(rows, ({ id }) => id),
    kinds: Uint8Array.from(rows, ({ kind }) => TOWN_KINDS.indexOf(kind)),
    weights: Uint32Array.from(rows, weighPlace),
    radii: Uint16Array.from(rows, ({ radiusKm = 0 }) => radiusKm),
    populations: Uint32Array.from(rows, ({ population }) => population),
    cityRows: Uint32Array.from(rows, (town) => rowOf.get(town.city ?? town)),
    areas: areas.map((area) => JSON.parse(area)),
    areaRows: Uint16Array.from(rows, (town) => areaRowOf.get(nameArea(town))),
    keys,
    keyStarts,
    keyTargets: Uint32Array.from(entries, ({ target }) => target),
  };
}
