// The one place that decides what someone outside a trip gets of it.
import { withLegPaths } from '#core/paths';
import { buildRoute } from '#core/route';
import { buildOutsiderRoute, summarize } from '#core/sharing';
import { toAccess } from './tripAccess.js';

const views = new WeakMap();

/** The `route` of the trip's page, the `summary` for lists, and whether an item's picture shows. */
export function viewFromOutside(trip) {
  if (!views.has(trip)) {
    // Their paths are those between the stops as they see them, and never the members' paths.
    const route = withLegPaths(buildOutsiderRoute(buildRoute(trip)), trip.paths);
    const showsItem = (itemId) => itemId in route.items;
    views.set(trip, { route, summary: summarize(route), showsItem });
  }
  return views.get(trip);
}

export const SUMMARY_COLUMNS = ['summary', 'outsider_summary'];

/** The summary that a viewer may see, or null. The row needs the summary and access columns. */
export function readSummary(row) {
  const text = { member: row.summary, outsider: row.outsider_summary }[toAccess(row)];
  return text ? JSON.parse(text) : null;
}
