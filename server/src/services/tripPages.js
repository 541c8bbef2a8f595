// A trip is stored in pages, so that a change writes only those that it touches. The first is
// `{ position: 0, outline }`: the trip with its tables empty, and its undo log as a list of ids.
// Each other is `{ position, table, rows }`. A row stays on its page, so the tables keep their order.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import isPlainObject from 'lodash/isPlainObject.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import sortBy from 'lodash/sortBy.js';
import xor from 'lodash/xor.js';

// One step of Undo can hold any number of rows.
const countRowsPerPage = (table) => (table === 'undoLog' ? 1 : 50);

const hasJust = ({ rows }, keys, table) =>
  keys.length === Object.keys(rows).length && keys.every((key) => rows[key] === table[key]);

/** The keys for each of a table's `pages`, and then for any further ones. New rows go last. */
function spreadKeys(rows, pages, rowsPerPage) {
  const kept = pages.map((page) => Object.keys(page.rows).filter((key) => key in rows));
  const known = new Set(kept.flat());
  const added = Object.keys(rows).filter((key) => !known.has(key));
  return [...kept.slice(0, -1), ...chunk([...(kept.at(-1) ?? []), ...added], rowsPerPage)];
}

/** A trip's pages. Those that are as they were in the `earlier` `{ trip, pages }` are those objects. */
export function cutIntoPages(trip, earlier = { trip: {}, pages: [] }) {
  const tables = { ...pickBy(trip, isPlainObject), undoLog: keyBy(trip.undoLog, 'editId') };
  const pagesByTable = groupBy(earlier.pages, 'table');
  let lastPosition = earlier.pages.at(-1)?.position ?? 0;

  function cut([table, rows]) {
    const pages = pagesByTable[table] ?? [];
    if (pages.length > 0 && rows === earlier.trip[table]) return pages;
    return spreadKeys(rows, pages, countRowsPerPage(table)).flatMap((keys, at) => {
      if (keys.length === 0) return [];
      if (pages[at] && hasJust(pages[at], keys, rows)) return pages[at];
      const position = pages[at]?.position ?? (lastPosition += 1);
      return { position, table, rows: Object.fromEntries(keys.map((key) => [key, rows[key]])) };
    });
  }

  const undoLog = trip.undoLog.map((step) => step.editId);
  const outline = { ...trip, ...mapValues(tables, () => ({})), undoLog };
  return [{ position: 0, outline }, ...sortBy(Object.entries(tables).flatMap(cut), 'position')];
}

/**
 * The trip that pages hold. A table whose pages are those of the `earlier` `{ trip, pages }` is that
 * trip's own object, so what was worked out from it still counts.
 */
export function joinPages([{ outline }, ...pages], earlier) {
  const known = groupBy(earlier?.pages, 'table');
  const { undoLog: stepPages = [], ...pagesByTable } = groupBy(pages, 'table');
  const join = (some) => Object.assign({}, ...some.map((page) => page.rows));
  const tables = mapValues(pagesByTable, (some, table) =>
    xor(some, known[table] ?? []).length === 0 ? earlier.trip[table] : join(some),
  );
  const steps = join(stepPages);
  return { ...outline, ...tables, undoLog: outline.undoLog.map((step) => steps[step] ?? step) };
}
