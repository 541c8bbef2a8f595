/** The runs of neighbours in a list that pass a test, and that `belongTogether` pair by pair. */
export function findRuns(list, passes, belongTogether = () => true) {
  const runs = [];
  let run = null;
  for (const entry of list) {
    if (!passes(entry)) run = null;
    else if (run && belongTogether(run[run.length - 1], entry, run)) run.push(entry);
    else runs.push((run = [entry]));
  }
  return runs;
}

/** At most `count` entries of a list, evenly spread. */
export function spread(list, count) {
  const size = Math.min(count, list.length);
  return Array.from({ length: size }, (_, at) => list[Math.floor((at * list.length) / size)]);
}
