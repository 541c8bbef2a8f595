import uniq from 'lodash/uniq.js';
import { distanceKm } from '#core/geo';
import { openColumns } from '../../../core/src/places/columns.js';
import { keysOfNames, listTails, MATCH } from '../../../core/src/places/nameKeys.js';
import { reachKm } from '../../../core/src/places/reach.js';
import { SIGHT_KINDS } from '../../../core/src/places/sights.js';
import { plainWords, searchKey } from '../../../core/src/places/spelling.js';
import { openTowns } from '../../../core/src/places/towns.js';
import { indexRows, keyColumns, textColumns } from './packColumns.js';
import { findCity } from './sights.js';
import { ownTable } from './tables.js';

const WILD_KINDS = ['peak', 'pass', 'glacier', 'lake', 'valley', 'desert', 'park'];

/** A mountain or a lake beyond the reach of its town is in the wild. */
function chooseCity(sight, towns) {
  const city = sight.town && findCity(sight, towns);
  const isWild = city && WILD_KINDS.includes(sight.kind) && distanceKm(city, sight) > reachKm(city);
  return isWild ? undefined : city;
}

/** A sight is found by the later words of its other names too: "Dom" finds Kölner Dom. */
function listKeys({ name, otherNames }) {
  const tails = otherNames.flatMap((other) => listTails(plainWords(other)));
  return keysOfNames(name, [...otherNames, ...tails]);
}

function toRegion({ country, alias, ...region }) {
  const aliases = (alias?.split('|') ?? []).map((other) => [searchKey(other), MATCH.name]);
  const id = `region-${country}-${searchKey(region.name)}`;
  return { ...region, id, countryCode: country, keys: [...keysOfNames(region.name), ...aliases] };
}

/**
 * The columns that `openSights` reads. Each sight carries its city, from the bytes of the server's
 * towns, so that the device names it alike.
 */
export function sightColumns(sights, packedTowns) {
  const towns = openTowns(openColumns(packedTowns));
  const { rows, spatialIndex } = indexRows(sights);
  const cities = rows.map((sight) => chooseCity(sight, towns));
  const countryCodes = uniq(rows.map(({ countryCode }) => countryCode));
  const [names, nameStarts] = textColumns(rows.map(({ name }) => name));
  const [cityNames, cityNameStarts] = textColumns(cities.map((city) => city?.name ?? ''));
  return {
    spatialIndex,
    names,
    nameStarts,
    kinds: Uint8Array.from(rows, ({ kind }) => SIGHT_KINDS.indexOf(kind)),
    ranks: Uint8Array.from(rows, ({ rank }) => rank),
    radiiM: Uint16Array.from(rows, ({ radiusKm }) => Math.round(radiusKm * 1000)),
    countryCodes,
    countryRows: Uint8Array.from(rows, ({ countryCode }) => countryCodes.indexOf(countryCode)),
    cityNames,
    cityNameStarts,
    cityIds: Uint32Array.from(cities, (city) => city?.id ?? 0),
    cityPopulations: Uint32Array.from(cities, (city) => city?.population ?? 0),
    ...keyColumns(rows.map(listKeys)),
    regions: ownTable('holidayRegions').map(toRegion),
  };
}
