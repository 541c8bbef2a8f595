import { around } from 'geokdbush';
import KDBush from 'kdbush';

export const UNITS_PER_DEGREE = 2000;

function addUp(differences) {
  const numbers = Int32Array.from(differences);
  for (let at = 1; at < numbers.length; at++) numbers[at] += numbers[at - 1];
  return numbers;
}

/** Each node's links, back to back: those of node `n` begin at `starts[n]`. */
function listLinks(nodeCount, { lineNodes, lineStarts, lineCosts }) {
  const nodes = addUp(lineNodes);
  const forEachLink = (visit) =>
    lineCosts.forEach((cost, line) => {
      for (let at = lineStarts[line] + 1; at < lineStarts[line + 1]; at++) {
        visit(nodes[at - 1], nodes[at], cost);
        visit(nodes[at], nodes[at - 1], cost);
      }
    });
  const counts = new Int32Array(nodeCount + 1);
  forEachLink((from) => (counts[from + 1] += 1));
  const starts = addUp(counts);
  const free = Int32Array.from(starts);
  const targets = new Int32Array(starts[nodeCount]);
  const costs = new Uint8Array(starts[nodeCount]);
  forEachLink((from, to, cost) => {
    targets[free[from]] = to;
    costs[free[from]++] = cost;
  });
  return { starts, targets, costs };
}

/**
 * Opens packed roads or railways. Nodes are numbers, and stay in typed arrays: a million of them as
 * objects would take seconds to make and hundreds of megabytes to hold.
 */
export function openNetwork(columns) {
  const [xs, ys] = [columns.xs, columns.ys].map(addUp);
  const { starts, targets, costs } = listLinks(xs.length, columns);
  const index = new KDBush(xs.length, 64, Float32Array);
  xs.forEach((x, node) => index.add(x / UNITS_PER_DEGREE, ys[node] / UNITS_PER_DEGREE));
  index.finish();
  return {
    locate: (node) => ({ lat: ys[node] / UNITS_PER_DEGREE, lon: xs[node] / UNITS_PER_DEGREE }),
    /** The nodes within reach, nearest first. */
    findNear: ({ lat, lon }, withinKm, most = Infinity) => around(index, lon, lat, most, withinKm),
    /** Calls `visit(next, costPerKm)`. The cost is 1 on the fastest lines, and more on others. */
    forEachLink(node, visit) {
      for (let at = starts[node]; at < starts[node + 1]; at++) visit(targets[at], costs[at] / 10);
    },
  };
}
