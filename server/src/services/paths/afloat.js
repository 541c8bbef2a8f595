import { distanceKm } from '#core/geo';
import { drawChart, SIDE } from './chart.js';
import { findCheapestChain } from './search.js';

// What a cell costs, where open water costs 1. A cell that is partly land stays passable, at a
// price: it may hold a strait.
const COSTS = { nearShore: 0.5, shore: 40, ashore: 12 };
const OFFING_CELLS = 3;
const DRY = 0.995;
const STEPS = [-1, 0, 1]
  .flatMap((east) => [-1, 0, 1].map((south) => ({ east, south })))
  .filter(({ east, south }) => east || south);

const toSpot = (cell) => ({ x: (cell % SIDE) + 0.5, y: Math.floor(cell / SIDE) + 0.5 });
const measureGap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function forEachBeside(cell, visit) {
  const [x, y] = [cell % SIDE, Math.floor(cell / SIDE)];
  for (const { east, south } of STEPS) {
    const isOnChart = x + east >= 0 && x + east < SIDE && y + south >= 0 && y + south < SIDE;
    if (isOnChart) visit(cell + east + south * SIDE, east && south ? Math.SQRT2 : 1);
  }
}

/** What it costs to sail through each cell. A boat keeps off the shore where it has room. */
function priceCells(land) {
  const costs = new Float32Array(land.length);
  let ring = [];
  for (let cell = 0; cell < land.length; cell++) {
    costs[cell] = land[cell] >= DRY ? Infinity : 1 + COSTS.shore * land[cell];
    if (land[cell] > 0 && land[cell] < DRY) ring.push(cell);
  }
  for (let offing = 1; offing <= OFFING_CELLS; offing++) {
    const next = [];
    for (const cell of ring) {
      forEachBeside(cell, (beside) => {
        if (costs[beside] > 1) return;
        costs[beside] += COSTS.nearShore / offing;
        next.push(beside);
      });
    }
    ring = next;
  }
  return costs;
}

/** The cells of water within reach of a stop, each with the cost of getting there. */
function listLandings(costs, spot, reach) {
  const landings = new Map();
  const clip = (at) => Math.max(0, Math.min(SIDE - 1, Math.floor(at)));
  for (let y = clip(spot.y - reach); y <= clip(spot.y + reach); y++) {
    for (
      let cell = y * SIDE + clip(spot.x - reach);
      cell <= y * SIDE + clip(spot.x + reach);
      cell++
    ) {
      const gap = measureGap(spot, toSpot(cell));
      if (costs[cell] < Infinity && gap <= reach) landings.set(cell, COSTS.ashore * gap);
    }
  }
  return landings;
}

function priceLine(costs, from, to) {
  const gap = measureGap(from, to);
  const steps = Math.ceil(gap * 2);
  let sum = 0;
  for (let step = 0.5; step < steps; step++) {
    const x = Math.floor(from.x + ((to.x - from.x) * step) / steps);
    const y = Math.floor(from.y + ((to.y - from.y) * step) / steps);
    sum += costs[y * SIDE + x];
  }
  return (sum * gap) / steps;
}

/** Replaces the staircase of cells by straight lines, wherever they cost no more. */
function pullTaut(costs, spots) {
  const paid = [0];
  spots.slice(1).forEach((to, at) => paid.push(paid[at] + priceLine(costs, spots[at], to)));
  const kept = [spots[0]];
  for (let from = 0, to; from < spots.length - 1; from = to) {
    to = spots.length - 1;
    const isDearer = () => priceLine(costs, spots[from], spots[to]) > paid[to] - paid[from] + 1e-3;
    while (to > from + 1 && isDearer()) to--;
    kept.push(spots[to]);
  }
  return kept;
}

/** The positions over sea or lake between two others, or null. It lands within `reachKm` of them. */
export function sailRoundLand(shores, from, to, { reachKm }) {
  const { land, locate, ends } = drawChart(shores, from, to);
  const costs = priceCells(land);
  const reach = (reachKm / distanceKm(from, to)) * measureGap(...ends);
  const [entries, exits] = ends.map((spot) => listLandings(costs, spot, Math.max(2, reach)));
  if (entries.size === 0 || exits.size === 0) return null;
  const chain = findCheapestChain({
    entries,
    exits,
    estimate: (cell) => measureGap(toSpot(cell), ends[1]),
    forEachLink: (cell, visit) =>
      forEachBeside(cell, (next, length) => {
        if (costs[next] < Infinity) visit(next, (length * (costs[cell] + costs[next])) / 2);
      }),
  });
  return chain && pullTaut(costs, chain.map(toSpot)).map(locate);
}
