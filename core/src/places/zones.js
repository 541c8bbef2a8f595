/** In a zone tree, a lower number names a zone, and one from here on a square split in four. */
export const FIRST_NODE = 512;
export const WORLD = { west: -180, south: -180, size: 360 };

export function cutQuarter({ west, south, size }, quarter) {
  const half = size / 2;
  return { west: west + (quarter % 2) * half, south: south + (quarter >> 1) * half, size: half };
}

/** A ship's zone. The signs of these names are the reverse of their offsets. */
function nauticalZone(lon) {
  const hours = Math.round(lon / 15);
  return hours === 0 ? 'Etc/GMT' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

/** Finds a position's time zone: its country's, or where that has several, by the country's tree. */
export function openZones({ zoneNames, zoneRoots, zoneNodes }, countryAt) {
  return function zoneAt(position) {
    const country = countryAt(position);
    if (!country) return nauticalZone(position.lon);

    let entry = zoneRoots[country.code];
    let square = WORLD;
    while (entry >= FIRST_NODE) {
      const isEast = position.lon >= square.west + square.size / 2;
      const isNorth = position.lat >= square.south + square.size / 2;
      const quarter = Number(isEast) + 2 * Number(isNorth);
      entry = zoneNodes[4 * (entry - FIRST_NODE) + quarter];
      square = cutQuarter(square, quarter);
    }
    return zoneNames[entry];
  };
}
