import { readFile } from 'node:fs/promises';
import path from 'node:path';
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import shapefile from 'shapefile';

// Natural Earth spells its columns in either case and pads text with NUL.
const tidy = (properties) =>
  mapValues(
    mapKeys(properties, (_, name) => name.toLowerCase()),
    (value) => (typeof value === 'string' ? value.replaceAll('\0', '') : value),
  );

/** Readers of GeoJSON features, for the two data sets under `folder`. */
export function shapefilesIn(folder) {
  async function read(name) {
    const [shapes, table] = await Promise.all(
      ['shp', 'dbf'].map((ending) => readFile(path.join(folder, `${name}.${ending}`))),
    );
    const { features } = await shapefile.read(shapes, table, { encoding: 'utf8' });
    return features
      .filter(({ geometry }) => geometry)
      .map((feature) => ({ ...feature, properties: tidy(feature.properties) }));
  }
  return {
    cultural: (name) => read(`natural_earth/cultural/ne_10m_${name}`),
    physical: (name) => read(`natural_earth/physical/ne_10m_${name}`),
    shore: (resolution, level) => read(`gshhs/${resolution}/GSHHS_${resolution}_L${level}`),
  };
}

export const listPolygons = ({ geometry: { type, coordinates } }) =>
  type === 'Polygon' ? [coordinates] : coordinates;
