import maxBy from 'lodash/maxBy.js';

const SAMPLE_SIZE = 5;

/**
 * How an edit names a stop: by a few of its items. A stop's id and its place in the list change as
 * photos come and go on other devices; most of its items stay.
 */
export function makeStopRef({ moments }) {
  const size = Math.min(SAMPLE_SIZE, moments.length);
  const pick = (_, at) => moments[Math.floor((at * moments.length) / size)].item.id;
  return Array.from({ length: size }, pick);
}

const indexes = new WeakMap();

/** Each item's stop, by its place in the layout. A merge asks for up to a thousand. */
function ordersByItem(layout) {
  if (!indexes.has(layout)) {
    const orders = new Map();
    layout.stops.forEach(({ moments }, order) =>
      moments.forEach(({ item }) => orders.set(item.id, order)),
    );
    indexes.set(layout, orders);
  }
  return indexes.get(layout);
}

/** The stop of the layout that holds most of the items in `ref`, if any does; the first on a tie. */
export function findStop(layout, ref) {
  const orders = ordersByItem(layout);
  const votes = [...new Set(ref)]
    .filter((id) => orders.has(id))
    .map((id) => orders.get(id))
    .sort((a, b) => a - b);
  return layout.stops[maxBy(votes, (order) => votes.filter((vote) => vote === order).length)];
}
