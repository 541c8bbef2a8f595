// Work on a whole library is a generator that yields between slices. The app lets the screen draw
// at those points, and anything else runs straight through with `finish`.
const SLICE = 1000;

/**
 * @param {Array} list
 * @param {Function} visit Gets each of the list, and its index.
 */
export function* eachInSlices(list, visit) {
  for (let start = 0; start < list.length; start += SLICE) {
    list.slice(start, start + SLICE).forEach((each, at) => visit(each, start + at));
    yield;
  }
}

/** @param {Generator} work */
export function finish(work) {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
