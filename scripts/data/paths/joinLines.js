// Natural Earth's lines are drawn for a map: they cross without a shared point, and stop just short
// of each other. This makes a network of them.
import Flatbush from 'flatbush';
import range from 'lodash/range.js';
import simplify from 'simplify-js';
import { distanceKm, indexNearby } from '#core/geo';
import { UNITS_PER_DEGREE } from '../../../server/src/services/paths/network.js';

const TOLERANCE_DEGREES = 0.002;
// A path joins and leaves the network at its nodes, so no stretch is without one for longer.
const LONGEST_STEP_KM = 4;
const WIDEST_GAP_KM = 5;
// A dead end is joined to a node unless the network leads there within this many times the gap.
const ROUNDABOUT = 3;

function createGraph() {
  const nodes = new Map();
  const lines = [];
  return {
    nodes,
    lines,
    findNode(lon, lat) {
      const [x, y] = [lon, lat].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
      const key = x * 360 * UNITS_PER_DEGREE + y;
      if (!nodes.has(key)) {
        nodes.set(key, { x, y, lon: x / UNITS_PER_DEGREE, lat: y / UNITS_PER_DEGREE, next: [] });
      }
      return nodes.get(key);
    },
  };
}

function link(from, to) {
  if (from === to || from.next.includes(to)) return;
  from.next.push(to);
  to.next.push(from);
}

/** A line's points without needless detail, and with no long step. */
function respace(points) {
  const plain = points.map(([x, y]) => ({ x, y }));
  const kept = simplify(plain, TOLERANCE_DEGREES, true).map(({ x, y }) => ({ lon: x, lat: y }));
  const filled = kept.slice(1).flatMap((to, at) => {
    const from = kept[at];
    const steps = Math.ceil(distanceKm(from, to) / LONGEST_STEP_KM);
    return range(1, steps + 1).map((step) => [
      from.lon + ((to.lon - from.lon) * step) / steps,
      from.lat + ((to.lat - from.lat) * step) / steps,
    ]);
  });
  return [points[0], ...filled];
}

/** How far along each of two steps they cross, or null. */
function findCrossing({ from: a, to: b }, { from: c, to: d }) {
  const turn = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const first = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / turn;
  const second = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / turn;
  return first >= 0 && first <= 1 && second >= 0 && second <= 1 ? [first, second] : null;
}

/** Gives lines that cross a node in common. */
function addCrossings({ lines, findNode }) {
  const stepsByLine = lines.map(({ nodes }) =>
    nodes.slice(1).map((to, at) => ({ from: nodes[at], to, cuts: [] })),
  );
  const steps = stepsByLine.flat();
  const measureBox = ({ from, to }) =>
    [Math.min, Math.max].flatMap((pick) => [pick(from.x, to.x), pick(from.y, to.y)]);
  const index = new Flatbush(steps.length);
  for (const step of steps) index.add(...measureBox(step));
  index.finish();
  steps.forEach((step, at) => {
    for (const other of index.search(...measureBox(step), (found) => found > at)) {
      const shares = findCrossing(step, steps[other]);
      if (!shares) continue;
      const mix = (axis) => step.from[axis] + (step.to[axis] - step.from[axis]) * shares[0];
      const node = findNode(mix('lon'), mix('lat'));
      step.cuts.push({ node, share: shares[0] });
      steps[other].cuts.push({ node, share: shares[1] });
    }
  });
  lines.forEach((line, at) => {
    const nodes = stepsByLine[at].flatMap(({ to, cuts }) => [
      ...cuts.sort((a, b) => a.share - b.share).map(({ node }) => node),
      to,
    ]);
    line.nodes = [line.nodes[0], ...nodes].filter((node, step, all) => node !== all[step - 1]);
  });
}

function leadsWithin(from, to, mostKm) {
  const best = new Map([[from, 0]]);
  const waiting = [from];
  for (const node of waiting) {
    for (const next of node.next) {
      const km = best.get(node) + distanceKm(node, next);
      if (km > mostKm || km >= (best.get(next) ?? Infinity)) continue;
      if (next === to) return true;
      best.set(next, km);
      waiting.push(next);
    }
  }
  return false;
}

/** Joins the end of each line to what lies near it, where the network goes the long way round. */
function closeGaps({ nodes, lines }, cost) {
  const findNear = indexNearby([...nodes.values()]);
  const ends = new Set(lines.flatMap((line) => [line.nodes[0], line.nodes.at(-1)]));
  for (const end of ends) {
    // An end that meets other lines may still miss one that passes, by less than a step.
    const reachKm = end.next.length <= 1 ? WIDEST_GAP_KM : LONGEST_STEP_KM / 2;
    for (const node of findNear(end, reachKm)) {
      const mostKm = ROUNDABOUT * distanceKm(end, node) + LONGEST_STEP_KM;
      if (node === end || leadsWithin(end, node, mostKm)) continue;
      link(end, node);
      lines.push({ cost, nodes: [end, node] });
    }
  }
}

/**
 * Lines of `{ cost, points }` as lines of `{ cost, nodes }` that share a node wherever they meet.
 * The links that close gaps get `gapCost`.
 */
export function joinLines(lines, gapCost) {
  const graph = createGraph();
  for (const { cost, points } of lines) {
    graph.lines.push({ cost, nodes: respace(points).map((point) => graph.findNode(...point)) });
  }
  addCrossings(graph);
  for (const { nodes } of graph.lines) nodes.slice(1).forEach((to, at) => link(nodes[at], to));
  closeGaps(graph, gapCost);
  return graph.lines.filter(({ nodes }) => nodes.length > 1);
}
