// Work on a whole library or a large trip is a generator that yields between slices. The app lets the
// screen draw at those points, and anything else runs straight through with `finish`.
const SLICE = 1000;
/** For stops and legs, each of which costs as much as many photos. */
export const SHORT_SLICE = 50;

/**
 * @param {Array} list
 * @param {Function} visit Gets each of the list, and its index.
 * @param {number} [size]
 */
export function* eachInSlices(list, visit, size = SLICE) {
  for (let start = 0; start < list.length; start += size) {
    list.slice(start, start + size).forEach((each, at) => visit(each, start + at));
    yield;
  }
}

/** As `eachInSlices`, and returns what `make` gave for each. */
export function* mapInSlices(list, make, size) {
  const made = [];
  yield* eachInSlices(list, (each, at) => made.push(make(each, at)), size);
  return made;
}

/** @param {Generator} work */
export function finish(work) {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
