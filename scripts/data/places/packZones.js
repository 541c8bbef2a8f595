import { createRequire } from 'node:module';
import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import moment from 'moment-timezone';
import { indexNearby } from '../../../core/src/geo/index.js';
import { FIRST_NODE, cutQuarter, WORLD } from '../../../core/src/places/zones.js';
import { KM_PER_DEGREE } from './shores.js';
import { sourcePath } from './sources.js';

// Squares are looked at from this size down, and split while they hold a zone's border.
const SAMPLED_DEGREES = 0.4;
const FINEST_KM = { visited: 0.7, remote: 10 };
const VISITED_KM = 12;
const PROBES = [0.02, 0.5, 0.98];

// Phones in Xinjiang show Beijing time, although the region has a zone of its own.
const ONE_CLOCK = new Set(['CN']);

const SEASONS = [2000, 2008, 2014, 2019, 2025].flatMap((year) => [
  Date.UTC(year, 0),
  Date.UTC(year, 6),
]);
const clocksOf = (zone) => SEASONS.map((instant) => moment.tz.zone(zone).utcOffset(instant)).join();

/** The zone of most of a country's people, and all its zones if their clocks ever differ. */
function listZones(code, towns) {
  const listed = moment.tz.zonesForCountry(code) ?? [];
  const zoned = towns.filter((town) => town.countryCode === code && town.timeZone);
  const main = maxBy(zoned, 'population')?.timeZone ?? listed[0] ?? 'Etc/UTC';
  const isMixed = uniq([main, ...listed].map(clocksOf)).length > 1 && !ONE_CLOCK.has(code);
  return { main, all: isMixed ? listed : [] };
}

/** Null (any answer will do), a zone's name, or four trees. */
function buildTree(square, survey) {
  if (!survey.touches(square)) return null;
  if (square.size <= SAMPLED_DEGREES) {
    const zones = survey.zonesIn(square);
    if (zones.length < 2 || survey.isFinest(square)) return zones[0] ?? null;
  }
  const quarters = [0, 1, 2, 3].map((quarter) => buildTree(cutQuarter(square, quarter), survey));
  const answers = uniq(quarters.filter(Boolean));
  return answers.length > 1 || Array.isArray(answers[0]) ? quarters : (answers[0] ?? null);
}

/** The columns that `openZones` reads: for each country, a quadtree of its zones. */
export function zoneColumns(shapes, towns, visitedPlaces) {
  const { find } = createRequire(sourcePath('geo-tz/package.json'))('geo-tz/all');
  const visitedNear = indexNearby(visitedPlaces);
  const pointIn = ({ west, south, size }, x, y) => ({
    lon: west + x * size,
    lat: south + y * size,
  });

  function surveyRings(rings, zones) {
    const boxes = rings.map((ring) => [0, 1].map((axis) => ring.map((point) => point[axis])));
    const spans = boxes.map((axes) => axes.map((all) => [Math.min(...all), Math.max(...all)]));
    const zoneAt = ({ lat, lon }) =>
      Math.abs(lat) < 90 && find(lat, lon).find((zone) => zones.includes(zone));
    return {
      touches: ({ west, south, size }) =>
        spans.some(
          ([[w, e], [s, n]]) => west < e && west + size > w && south < n && south + size > s,
        ),
      zonesIn(square) {
        const points = PROBES.flatMap((x) => PROBES.map((y) => pointIn(square, x, y)));
        return uniq([points[4], ...points].map(zoneAt).filter(Boolean));
      },
      isFinest(square) {
        const isVisited = visitedNear(pointIn(square, 0.5, 0.5), VISITED_KM, 1).length > 0;
        return square.size * KM_PER_DEGREE <= FINEST_KM[isVisited ? 'visited' : 'remote'];
      },
    };
  }

  const zoneNames = [];
  const nodes = new Map();
  const firstZoneOf = (tree) => [tree].flat(Infinity).find(Boolean);
  function stored(tree) {
    if (!Array.isArray(tree)) {
      if (!zoneNames.includes(tree)) zoneNames.push(tree);
      return zoneNames.indexOf(tree);
    }
    const node = tree.map((quarter) => stored(quarter ?? firstZoneOf(tree))).join();
    if (!nodes.has(node)) nodes.set(node, FIRST_NODE + nodes.size);
    return nodes.get(node);
  }

  const roots = shapes.map(({ code, rings }) => {
    const { main, all } = listZones(code, towns);
    return [code, stored((all.length > 0 && buildTree(WORLD, surveyRings(rings, all))) || main)];
  });
  if (FIRST_NODE + nodes.size > 2 ** 16) throw new Error(`Too many zone squares: ${nodes.size}.`);
  const zoneNodes = Uint16Array.from([...nodes.keys()].flatMap((node) => node.split(',')));
  return { zoneNames, zoneRoots: Object.fromEntries(roots), zoneNodes };
}
