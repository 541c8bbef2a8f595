import uniq from 'lodash/uniq.js';
import { searchKey } from '../../../core/src/places/spelling.js';
import { keysOfNames } from '../../../core/src/places/nameKeys.js';
import { TOWN_KINDS } from '../../../core/src/places/towns.js';
import { listAliases, weighPlace } from './names.js';
import { indexRows, keyColumns, textColumns } from './packColumns.js';

const listKeys = (town) => keysOfNames(town.name, town.aliases ?? listAliases(town));

/** A town's country, its region, and what a search may call that region: "texas", "tx". */
function nameArea({ countryCode, region, admin: [code] }) {
  const keys = [region, /^[A-Z]+$/.test(code) ? code : ''].filter(Boolean).map(searchKey);
  return JSON.stringify([countryCode, region, keys]);
}

/** The columns that `openTowns` and `openNameKeys` read. */
export function townColumns(towns) {
  const { rows, spatialIndex } = indexRows(towns);
  const rowOf = new Map(rows.map((town, row) => [town, row]));
  const areas = uniq(rows.map(nameArea));
  const areaRowOf = new Map(areas.map((area, row) => [area, row]));
  const [names, nameStarts] = textColumns(rows.map(({ name }) => name));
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
    ...keyColumns(rows.map(listKeys)),
  };
}
