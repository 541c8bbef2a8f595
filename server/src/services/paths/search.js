import { aStar } from 'ngraph.path';

const [START, END] = [{ id: -1 }, { id: -2 }];

/**
 * The cheapest chain of nodes from any of the `entries` to any of the `exits`, or null. Both map a
 * node to what it costs to get on or off there. The graph is never built: `forEachLink(node, visit)`
 * calls `visit(next, cost)`, and `estimate(node)` guesses the cost that is still to come.
 */
export function findCheapestChain({ entries, exits, forEachLink, estimate }) {
  // Every chain pays this much to get off. Left in, it would send the search all round the end.
  const leastExit = [...exits.values()].reduce((least, cost) => Math.min(least, cost), Infinity);
  const graph = {
    getNode: (id) => (id === START.id ? START : END),
    forEachLinkedNode(id, visit) {
      if (id === START.id) {
        entries.forEach((cost, node) => visit({ id: node }, cost));
        return;
      }
      forEachLink(id, (next, cost) => visit({ id: next }, cost));
      if (exits.has(id)) visit(END, exits.get(id) - leastExit);
    },
  };
  const chain = aStar(graph, {
    distance: (_from, _to, cost) => cost,
    heuristic: ({ id }) => (id < 0 ? 0 : estimate(id)),
  }).find(START.id, END.id);
  return chain.length === 0
    ? null
    : chain
        .slice(1, -1)
        .map(({ id }) => id)
        .reverse();
}
