import { listStarts } from '../places/packColumns.js';

/** Each number as its difference from the one before, which compresses far better. */
const toDifferences = (numbers) =>
  Int32Array.from(numbers, (number, at) => number - (numbers[at - 1] ?? 0));

/** The columns that `openNetwork` reads, from the lines that `joinLines` gives. */
export function networkColumns(lines) {
  const visits = lines.flatMap(({ nodes }) => nodes);
  const nodes = [...new Set(visits)];
  const ids = new Map(nodes.map((node, id) => [node, id]));
  return {
    xs: toDifferences(nodes.map(({ x }) => x)),
    ys: toDifferences(nodes.map(({ y }) => y)),
    lineNodes: toDifferences(visits.map((node) => ids.get(node))),
    lineStarts: listStarts(lines.map((line) => line.nodes)),
    lineCosts: Uint8Array.from(lines, ({ cost }) => cost),
  };
}
