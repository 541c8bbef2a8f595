// A trip's latest changes, as the text of `[{ from: version, changes }]`, oldest first. They spare a
// device that is a few edits behind from fetching the whole trip.
import takeRightWhile from 'lodash/takeRightWhile.js';

const MAX_LENGTH = 64_000;

export const NO_CHANGES = '[]';

export function withRecentChange(text, from, changes) {
  let length = 0;
  const steps = [...JSON.parse(text), { from, changes }].map((step) => JSON.stringify(step));
  return `[${takeRightWhile(steps, (step) => (length += step.length) <= MAX_LENGTH)}]`;
}

/** The changes from the version `known` up to `version`, or null where they are not all kept. */
export function changesSince(known, { version, recent_changes: text }) {
  if (known === version) return [];
  const steps = JSON.parse(text);
  const start = steps.findIndex((step) => step.from === known);
  return start < 0 ? null : steps.slice(start).map((step) => step.changes);
}
