/** The trip with entries of one table set, or deleted where the value is undefined. */
export function write(trip, table, entries) {
  if (entries.length === 0) return trip;
  const rows = { ...trip[table] };
  for (const [key, value] of entries) {
    if (value === undefined) delete rows[key];
    else rows[key] = value;
  }
  return { ...trip, [table]: rows };
}

export const put = (trip, table, key, value) => write(trip, table, [[key, value]]);

/** `[key, before, after]` for each row of a table that differs, with null for one that is absent. */
export function differences(before, after) {
  if (before === after) return [];
  const added = Object.keys(after).filter((key) => !(key in before));
  return [...Object.keys(before).filter((key) => before[key] !== after[key]), ...added].map(
    (key) => [key, before[key] ?? null, after[key] ?? null],
  );
}

export function erase(trip, table, keys) {
  const present = keys.filter((key) => key in trip[table]);
  return write(
    trip,
    table,
    present.map((key) => [key, undefined]),
  );
}
