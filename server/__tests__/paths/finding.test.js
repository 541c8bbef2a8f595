import polyline from '@mapbox/polyline';
import range from 'lodash/range.js';
import { distanceKm } from '#core/geo';
import { pathKey } from '#core/paths';
import findPath from '../../src/services/paths/findPath.js';

const PLACES = {
  Aswan: [24.09, 32.9],
  Bellagio: [45.99, 9.26],
  'Cape Sounion': [37.62, 24.03],
  Cameron: [35.87, -111.41],
  Chicago: [41.88, -87.63],
  Como: [45.81, 9.08],
  Finse: [60.6, 7.5],
  Genoa: [44.41, 8.93],
  'Grand Canyon': [36.06, -112.14],
  'Grand Rapids': [42.96, -85.67],
  Bergen: [60.39, 5.33],
  Luxor: [25.7, 32.64],
  Messina: [38.22, 15.6],
  'Michigan City': [41.68, -86.89],
  Mykonos: [37.45, 25.33],
  Naples: [40.84, 14.25],
  Naxos: [37.11, 25.38],
  Nice: [43.7, 7.27],
  'off Argegno': [45.94, 9.14],
  'off north Paros': [37.16, 25.25],
  'off south Taveuni': [-17.03, 179.93],
  Oslo: [59.91, 10.75],
  Parikia: [37.09, 25.15],
  Piraeus: [37.94, 23.64],
  Pisa: [43.72, 10.4],
  Reykjavik: [64.15, -21.94],
  Savusavu: [-16.78, 179.33],
  Lavena: [-16.87, -179.88],
  Sydney: [-33.87, 151.2],
  Auckland: [-36.85, 174.76],
  Venice: [45.43, 12.34],
  Vik: [63.42, -19.0],
  Zion: [37.2, -112.99],
};

const toPosition = ([lat, lon]) => ({ lat, lon });
const find = (mode, from, to) =>
  polyline.decode(findPath(pathKey(mode, toPosition(PLACES[from]), toPosition(PLACES[to]))));

/** How near a line comes to a place, tried at 50 points of each step. */
function measureMiss(line, place) {
  const tried = line.slice(1).flatMap(([lat, lon], at) => {
    const [fromLat, fromLon] = line[at];
    const east = lon - fromLon - 360 * Math.round((lon - fromLon) / 360);
    return range(0, 1, 0.02).map((it) => [fromLat + (lat - fromLat) * it, fromLon + east * it]);
  });
  return Math.min(...tried.map((point) => distanceKm(toPosition(point), toPosition(place))));
}

test.each([
  ['car', 'Nice', 'Pisa', 'Genoa', 8],
  ['bus', 'Chicago', 'Grand Rapids', 'Michigan City', 8],
  ['bike', 'Grand Canyon', 'Zion', 'Cameron', 5],
  ['train', 'Oslo', 'Bergen', 'Finse', 5],
  ['boat', 'Piraeus', 'Mykonos', 'Cape Sounion', 8],
  ['boat', 'Parikia', 'Naxos', 'off north Paros', 2],
  ['boat', 'Venice', 'Naples', 'Messina', 10],
  ['boat', 'Como', 'Bellagio', 'off Argegno', 1],
  ['boat', 'Savusavu', 'Lavena', 'off south Taveuni', 3],
])('by %s from %s to %s goes by %s', (mode, from, to, via, withinKm) => {
  const line = find(mode, from, to);
  expect([line[0], line.at(-1)]).toEqual([PLACES[from], PLACES[to]]);
  expect(measureMiss(line, PLACES[via])).toBeLessThan(withinKm);
});

test.each([
  ['train', 'Reykjavik', 'Vik', 'there is no railway'],
  ['boat', 'Luxor', 'Aswan', 'rivers are not charted'],
  ['car', 'Sydney', 'Auckland', 'no road joins them'],
  ['boat', 'Genoa', 'Venice', 'the way round Italy is too long'],
])('by %s from %s to %s there is no path, since %s', (mode, from, to) => {
  expect(find(mode, from, to)).toEqual([]);
});
