// What a trip's row repeats of it, so that lists need not open it.
import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import {
  buildRoute,
  findCoverId,
  findTitle,
  layOutTrip,
  TRIP_FORMAT,
  undoableItemIds,
} from '#core/route';
import { findOutsiderTitle, summarize } from '#core/sharing';
import { viewFromOutside } from './outsiders.js';
import { loadGazetteer } from './places.js';

/** What a trip's names and summaries are made with. Those of another edition are made again. */
export const findEdition = async () => `${TRIP_FORMAT}/${(await loadGazetteer()).version}`;

/**
 * A version is a random name and no count, so that a database restored from a backup never takes a
 * device's newer version for one of its own.
 */
export function toVersionColumns(trip) {
  const now = Date.now();
  const undoableSince = trip.undoLog.length > 0 ? now : null;
  return { version: randomUUID(), updated_at: now, undoable_since: undoableSince };
}

/** A trip's place in Explore: when it was first published or, while it is live, made public. */
export function findPublishedAt(row, { status, visibility }) {
  if (status === 'draft') return null;
  const isOut = status === 'published' || visibility === 'public';
  return row.published_at ?? (isOut ? Date.now() : null);
}

export function toSummaryColumns(trip, edition) {
  const route = buildRoute(trip);
  return {
    edition,
    status: trip.status,
    visibility: trip.visibility,
    start_date: route.startDate,
    summary: JSON.stringify(summarize(route)),
    outsider_summary: JSON.stringify(viewFromOutside(trip).summary),
  };
}

// Where the layout stays, these bear on nothing that the server derives but the title and the cover.
const SMALL_PARTS = ['details', 'favorites', 'holds', 'keptStops', 'legModes', 'paths', 'undoLog'];

const isSmallChange = ({ trip: before, layout }, trip) =>
  Object.keys(trip).every((part) => trip[part] === before[part] || SMALL_PARTS.includes(part)) &&
  isEqual(undoableItemIds(before), undoableItemIds(trip)) &&
  layOutTrip(trip) === layout;

const isOnRoute = (trip, itemId) =>
  layOutTrip(trip).moments.some(({ item, stopId }) => item.id === itemId && stopId);

/**
 * The summary columns that differ after a change that moved nothing, such as a name or a favorite.
 * Null after any other, which needs the whole route. `before` is `{ row, trip, layout }`.
 */
export function patchSummaryColumns(before, trip) {
  if (!isSmallChange(before, trip)) return null;
  const isRenamed = ['details', 'keptStops'].some((table) => trip[table] !== before.trip[table]);
  const coverId = findCoverId(trip);
  const hasNewCover = coverId !== (JSON.parse(before.row.summary).cover?.id ?? null);
  // In place of a cover from the tray, outsiders get another.
  if (hasNewCover && !isOnRoute(trip, coverId)) return null;

  function patch(text, findItsTitle) {
    const summary = JSON.parse(text);
    if (isRenamed) summary.title = findItsTitle(trip);
    if (hasNewCover) summary.cover = mapValues(summary.cover, (_, key) => trip.items[coverId][key]);
    return JSON.stringify(summary);
  }
  return {
    summary: patch(before.row.summary, findTitle),
    outsider_summary: patch(before.row.outsider_summary, findOutsiderTitle),
  };
}
