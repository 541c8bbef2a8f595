/** In a zone tree, numbers below this are time zones. The others are squares split in four. */
export const FIRST_NODE = 512;
export const WORLD = { west: -180, south: -180, size: 360 };

export function cutQuarter({ west, south, size }, quarter) {
  const half = size / 2;
  return { west: west + (quarter % 2) * half, south: south + (quarter >> 1) * half, size: half };
}

/** The time zone at sea. These names have their sign reversed: "Etc/GMT-2" is UTC+2. */
function nauticalZone(lon) {
  const hours = Math.round(lon / 15);
  return hours === 0 ? 'Etc/GMT' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

/** Finds a position's time zone from its country, with a quadtree if the country has several. */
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
