import range from 'lodash/range.js';
import { nearestCopy, project, unproject } from '#core/map';

// Cells along each side. The longer the leg, the larger they are.
export const SIDE = 400;
// Each row of cells is measured along this many lines, so that a narrow strait leaves a trace.
const SOUNDINGS = 4;
// The chart spans this many times the leg, which leaves room to sail round a peninsula.
const ROOM = 2.6;
// About 25 km, or a short hop could not get round its island.
const LEAST_SPAN = 0.0008;

/** Adds to each cell of a row the share of it that lies between `west` and `east`. */
function addSpan(row, west, east) {
  for (let cell = Math.max(0, Math.floor(west)); cell < Math.min(SIDE, east); cell++) {
    row[cell] += Math.min(east, cell + 1) - Math.max(west, cell);
  }
}

/**
 * A square of the map around a leg, cut into cells. `land` has each cell's share of land, row by
 * row. A spot is `{ x, y }` in cells, from the north-west corner.
 */
export function drawChart({ lands, lakes }, from, to) {
  const [start, end] = [from, to].map(project);
  end.x = nearestCopy(end.x, start.x);
  const span = Math.max(LEAST_SPAN, ROOM * Math.hypot(end.x - start.x, end.y - start.y));
  const size = Math.min(1, span) / SIDE;
  const [left, top] = ['x', 'y'].map((axis) => (start[axis] + end[axis] - size * SIDE) / 2);
  const locate = ({ x, y }) => unproject({ x: left + x * size, y: top + y * size });

  const toCells = (lon, world) => (lon / 360 + 0.5 + world - left) / size;
  // The chart may reach over the date line, into the next copy of the world.
  const worlds = range(Math.floor(left), left + size * SIDE);

  function measureCover(row, outlines, lat) {
    row.fill(0);
    for (const [west, east] of outlines.listSpans(lat)) {
      for (const world of worlds) addSpan(row, toCells(west, world), toCells(east, world));
    }
  }

  const land = new Float32Array(SIDE * SIDE);
  const [dry, wet] = [new Float32Array(SIDE), new Float32Array(SIDE)];
  for (let line = 0; line < SIDE * SOUNDINGS; line++) {
    const { lat } = locate({ x: 0, y: (line + 0.5) / SOUNDINGS });
    measureCover(dry, lands, lat);
    measureCover(wet, lakes, lat);
    const first = Math.floor(line / SOUNDINGS) * SIDE;
    for (let x = 0; x < SIDE; x++) {
      land[first + x] += Math.max(0, Math.min(1, dry[x]) - wet[x]) / SOUNDINGS;
    }
  }
  const toSpot = ({ x, y }) => ({ x: (x - left) / size, y: (y - top) / size });
  return { land, locate, ends: [start, end].map(toSpot) };
}
