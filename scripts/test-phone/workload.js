// Takes made-up trips through core's rules. Runs unchanged in Node and, bundled by Metro, on Hermes.
import base64 from 'base64-js';
import mapValues from 'lodash/mapValues.js';
import { createEntry, dividePick, findCandidates, preselect } from '#core/finder';
import { traceRoute } from '#core/map';
import { openSidecars, readMedia } from '#core/media';
import { encodePath, listMissingPaths, readPathKey, writeGpx } from '#core/paths';
import { openGazetteer } from '#core/places';
import { findLikelyStops, groupTray } from '#core/placing';
import { joinTrips, splitTrip } from '#core/reshaping';
import { applyEdit, buildRoute, createItem, withLooks, withPlaces } from '#core/route';
import { buildOutsiderRoute, listMagnets } from '#core/sharing';
import { acceptingEdits, findLikelyModes, openTerrain, suggest } from '#core/suggestions';
import { changesBetween, withChanges } from '#core/sync';
import { finish } from '#core/slices';
import { buildTimeline } from '#core/video';

const OWNER = 'owner';
const NOW = Date.UTC(2100, 0, 1);

/** Gives every leg a path with one bend, as the backend's answer would. */
function withBentPaths(trip) {
  const rows = listMissingPaths(trip).map((key) => {
    const { from, to } = readPathKey(key);
    return [key, encodePath([from, { lat: from.lat, lon: to.lon }, to])];
  });
  return { ...trip, paths: Object.fromEntries(rows) };
}

function buildTrip(readings, { zoneAt, describe }) {
  const context = { deviceId: 'phone', now: NOW, zoneAt };
  const items = readings.map((each, at) => createItem(each, { ...context, id: `i${at}` }));
  const empty = applyEdit(null, { type: 'createTrip', tripId: 'trip', status: 'draft' }, OWNER);
  const trip = applyEdit(empty, { type: 'addItems', items }, OWNER);
  const looks = items.map(({ id }, at) => [id, readings[at].look]);
  return withBentPaths(withPlaces(withLooks(trip, looks), describe));
}

function followTrip(readings, { gazetteer, terrain, track }) {
  const trip = buildTrip(readings, gazetteer);
  const route = buildRoute(trip);
  const suggestions = suggest(trip, terrain);
  const edits = acceptingEdits(suggestions).map((edit, at) => ({ ...edit, id: `e${at}` }));
  const accepted = applyEdit(trip, { type: 'batch', id: 'all', undoable: true, edits }, OWNER);
  const { kept, added } = splitTrip(trip, route.stops[1].ref, 'later');
  const changes = changesBetween(trip, accepted);
  return {
    route,
    suggestions,
    likelyModes: findLikelyModes(trip, terrain),
    accepted: buildRoute(changes ? withChanges(trip, changes) : trip),
    undone: buildRoute(applyEdit(accepted, { type: 'undo', editId: 'all' }, OWNER)),
    rejoined: buildRoute(joinTrips(kept, added)),
    tray: groupTray(trip, route).map(({ itemIds }) => findLikelyStops(trip, route, itemIds)),
    outsiders: buildOutsiderRoute(route),
    magnets: listMagnets(route, { uploadedIds: Object.keys(trip.items), memberIds: [OWNER] }),
    trace: traceRoute(route),
    gpx: writeGpx(route),
    timeline: buildTimeline(route, { pace: 'normal', photosPerStop: 3, track }),
  };
}

function findTrips(readings, { zoneAt }) {
  const entries = readings.map((reading) => createEntry(reading, { savedAt: null, zoneAt }));
  const listIds = (some) => some.map(({ id }) => id);
  return {
    chosen: findCandidates(entries).map((candidate) => listIds(preselect(candidate).chosen)),
    divided: finish(dividePick(entries)).trips.map((trip) => listIds(trip.entries)),
  };
}

function readFiles(files, sidecars) {
  const { complete } = openSidecars(sidecars, async ({ text }) => text);
  const readFile = async ([name, bytes]) => {
    const read = async (offset, length) => bytes.subarray(offset, offset + length);
    return complete(name, await readMedia({ name, size: bytes.length, read }));
  };
  return Promise.all(Object.entries(files).map(readFile));
}

/** `data` and `files` hold bytes as base64, by name. */
export async function applyRules({ data, files, sidecars, trips, track, queries }) {
  const { terrain, ...places } = mapValues(data, (text) => base64.toByteArray(text));
  const gazetteer = openGazetteer(places);
  const tools = { gazetteer, terrain: openTerrain(terrain), track };
  return {
    trips: trips.map((readings) => followTrip(readings, tools)),
    finder: findTrips(trips.flat(), gazetteer),
    searches: queries.map((query) => gazetteer.search(query)),
    readings: await readFiles(
      mapValues(files, (text) => base64.toByteArray(text)),
      sidecars,
    ),
  };
}
