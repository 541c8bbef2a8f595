import { around } from 'geokdbush';
import KDBush from 'kdbush';
import clamp from 'lodash/clamp.js';
import maxBy from 'lodash/maxBy.js';
import polylabel from 'polylabel';
import { distanceKm } from '#core/geo';
import { project, zoomForKm } from '#core/map';
import { readGeoNames } from '../places/geonames.js';
import { readSights } from '../places/sights.js';
import { listPolygons } from './shapefiles.js';

const CITY_PEOPLE = 250_000;
const SPACING_PX = 64;
const DISTRICTS_FROM_ZOOM = 10;
// Natural Earth counts zoom in tiles of 512 px, and packs its labels tighter than a phone can.
const ZOOM_SHIFT = 0.5;
const ZOOM_BY_RANK = { 1: 8.5, 2: 9.5, 3: 10.5, 4: 11.5 };
// A wide sight is named sooner: once it spans this many pixels, times its rank.
const SIGHT_PX = 14;
const SIGHTS_FROM_ZOOM = 5.5;
const FOREIGN_LAKE = /^(Lac|Lago|Lagoa|Laguna|Ozero|Danau|Represa|Embalse|Réservoir)\b|see$/;
// Natural Earth's English for these is "Washington", "Federal" and "Jewish".
const MISTRANSLATED = new Set(['District of Columbia', 'Distrito Federal', 'Yevrey']);

const label = (kind, text, position, minZoom) => ({ kind, text, minZoom, ...project(position) });

/**
 * A town appears once the nearest bigger one is a label's width away, so that a desert shows its
 * hamlets where a plain shows only its cities.
 */
function townLabels() {
  const weight = (town) => town.population * (town.feature === 'PPLC' ? 3 : 1);
  const towns = readGeoNames().sort((a, b) => weight(b) - weight(a));
  const index = new KDBush(towns.length);
  for (const { lat, lon } of towns) index.add(lon, lat);
  index.finish();

  return towns.flatMap((town, rank) => {
    const [bigger] = around(index, town.lon, town.lat, 1, 2000, (other) => other < rank);
    const km = bigger === undefined ? 2000 : Math.max(0.05, distanceKm(town, towns[bigger]));
    const roomyZoom = zoomForKm(km, SPACING_PX, project(town).y);
    const notableZoom = 3.5 + 1.4 * Math.log10(5e6 / Math.max(weight(town), 200));
    const minZoom = Math.max(roomyZoom, notableZoom, 3);
    if (town.feature === 'PPLX') {
      return label('district', town.name, town, Math.max(minZoom, DISTRICTS_FROM_ZOOM));
    }
    const isLostInCrowd = town.population < 3000 && km < 8 && !/^PPLA[23]?$/.test(town.feature);
    if (isLostInCrowd) return [];
    return label(weight(town) >= CITY_PEOPLE ? 'city' : 'town', town.name, town, minZoom);
  });
}

/** The better known a sight is, the sooner it is named. A canyon is named before a fountain. */
function sightLabel(sight) {
  const wideZoom = zoomForKm(2 * sight.radiusKm, SIGHT_PX * sight.rank, project(sight).y);
  const minZoom = clamp(wideZoom, SIGHTS_FROM_ZOOM, ZOOM_BY_RANK[sight.rank]);
  return { ...label('landmark', sight.name, sight, minZoom), sightKind: sight.kind };
}

const englishName = ({ name_en: english }) => english;

/** Natural Earth's English for a lake leaves out the word, so it serves only for a foreign name. */
function lakeName({ name, name_en: english }) {
  if (!english || !FOREIGN_LAKE.test(name)) return name;
  return /Lake|Reservoir|Lagoon|Sea/.test(english) ? english : `Lake ${english}`;
}

/** Labels in the roomiest part of each area. */
function areaLabels(kind, features, findName) {
  return features
    .filter(({ properties }) => findName(properties) && properties.min_label)
    .map((feature) => {
      const { min_label: minZoom } = feature.properties;
      const poles = listPolygons(feature).map((polygon) => polylabel(polygon, 0.02));
      const [lon, lat] = maxBy(poles, 'distance');
      return label(kind, findName(feature.properties), { lat, lon }, minZoom + ZOOM_SHIFT);
    });
}

/** Every label of the map: `{ kind, text, minZoom, x, y }`. */
export async function readLabels(read) {
  const countries = await read.cultural('admin_0_countries');
  const regions = await read.cultural('admin_1_states_provinces_lakes');
  const terrain = await read.physical('geography_regions_polys');
  const isNamed = ({ properties }) => /^(Desert|Range|Island$)/.test(properties.featurecla);
  return [
    ...countries
      .map(({ properties }) => properties)
      .filter(({ type }) => !['Indeterminate', 'Lease'].includes(type))
      .map((it) => {
        const text = it.name.includes('.') ? it.name_en : it.name.replace(/ of America$/, '');
        return label(
          'country',
          text,
          { lat: it.label_y, lon: it.label_x },
          it.min_label - ZOOM_SHIFT,
        );
      }),
    ...regions
      .map(({ properties }) => properties)
      .filter((it) => it.name_en && it.min_label <= 5 && !MISTRANSLATED.has(it.name))
      .map((it) =>
        label(
          'region',
          it.name_en,
          { lat: it.latitude, lon: it.longitude },
          it.min_label + ZOOM_SHIFT,
        ),
      ),
    ...areaLabels('region', terrain.filter(isNamed), englishName).map((it) => ({
      ...it,
      minZoom: Math.max(it.minZoom, 5),
    })),
    ...areaLabels('water', await read.physical('geography_marine_polys'), englishName),
    ...areaLabels('water', await read.physical('lakes'), lakeName),
    ...townLabels(),
    ...readSights().map(sightLabel),
  ];
}
