import maxBy from 'lodash/maxBy.js';

const SAMPLE_SIZE = 5;

/**
 * How an edit refers to a stop: by the ids of a few of its items. A stop's id and order can change
 * when another device adds or removes photos, but most of its items stay.
 */
export function makeStopRef({ moments }) {
  const size = Math.min(SAMPLE_SIZE, moments.length);
  const pick = (_, at) => moments[Math.floor((at * moments.length) / size)].item.id;
  return Array.from({ length: size }, pick);
}

const indexes = new WeakMap();

/** Maps each item id to its stop's order. Cached, since one merge can look up a thousand stops. */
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

/** The stop that has most of the items in `ref`, if any has one; the first on a tie. */
export function findStop(layout, ref) {
  const orders = ordersByItem(layout);
  const votes = [...new Set(ref)]
    .filter((id) => orders.has(id))
    .map((id) => orders.get(id))
    .sort((a, b) => a - b);
  return layout.stops[maxBy(votes, (order) => votes.filter((vote) => vote === order).length)];
}
