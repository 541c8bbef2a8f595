import { distanceKm } from '#core/geo';
import { findCheapestChain } from './search.js';

// A kilometre between a stop and the network costs this many on it.
const OFF_NETWORK_COST = 3;
// Lines this much further away than the nearest are tried too, since the nearest may lead nowhere.
const SPARE_KM = 4;
// Guessing a little high finds nearly the same way, after a far smaller search.
const HASTE = 1.15;

function listEntries(network, position, reachKm) {
  const measure = (node) => distanceKm(position, network.locate(node));
  const [nearest] = network.findNear(position, reachKm, 1);
  if (nearest === undefined) return new Map();
  const nodes = network.findNear(position, Math.min(reachKm, 1.25 * measure(nearest) + SPARE_KM));
  return new Map(nodes.map((node) => [node, OFF_NETWORK_COST * measure(node)]));
}

/**
 * The positions along roads or railways between two others, or null. It gets on and off within
 * `reachKm` of them, and does not look where no way of `mostKm` could lead.
 */
export function followNetwork(network, from, to, { reachKm, mostKm }) {
  const [entries, exits] = [from, to].map((end) => listEntries(network, end, reachKm));
  if (entries.size === 0 || exits.size === 0) return null;
  const { locate } = network;
  const chain = findCheapestChain({
    entries,
    exits,
    estimate: (node) => HASTE * distanceKm(locate(node), to),
    forEachLink(node, visit) {
      const here = locate(node);
      if (distanceKm(from, here) + distanceKm(here, to) > mostKm) return;
      network.forEachLink(node, (next, costPerKm) =>
        visit(next, costPerKm * distanceKm(here, locate(next))),
      );
    },
  });
  return chain?.map(locate) ?? null;
}
