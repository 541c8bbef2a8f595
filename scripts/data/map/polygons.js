import Clipper from 'clipper-lib';
import sumBy from 'lodash/sumBy.js';
import simplify from 'simplify-js';

// Operations on lists of rings of whole `[x, y]`, where a hole runs against its outline.

const { ClipType, PolyFillType, PolyType } = Clipper;
const { pftEvenOdd: EVEN_ODD, pftNonZero: NON_ZERO } = PolyFillType;

const toClipper = (shapes) => shapes.map((shape) => shape.map(([X, Y]) => ({ X, Y })));
const fromClipper = (shapes) => shapes.map((shape) => shape.map(({ X, Y }) => [X, Y]));

function combine(operation, subject, other, { isClosed = true, fill = NON_ZERO } = {}) {
  const clipper = new Clipper.Clipper();
  clipper.AddPaths(toClipper(subject), PolyType.ptSubject, isClosed);
  clipper.AddPaths(toClipper(other), PolyType.ptClip, true);
  const tree = new Clipper.PolyTree();
  if (subject.length > 0) clipper.Execute(operation, tree, fill, NON_ZERO);
  return tree;
}

const shapesIn = (tree) => fromClipper(Clipper.Clipper.PolyTreeToPaths(tree));

export const without = (rings, other) => shapesIn(combine(ClipType.ctDifference, rings, other));
export const within = (rings, other) => shapesIn(combine(ClipType.ctIntersection, rings, other));

export const linesWithin = (lines, rings) =>
  shapesIn(combine(ClipType.ctIntersection, lines, rings, { isClosed: false }));

/** Turns every ring that lies in another into its hole. */
export const nested = (rings) => shapesIn(combine(ClipType.ctUnion, rings, [], { fill: EVEN_ODD }));

/** Each outline with its own holes. */
export const splitPieces = (rings) =>
  Clipper.JS.PolyTreeToExPolygons(combine(ClipType.ctUnion, rings, [])).map(({ outer, holes }) =>
    fromClipper([outer, ...holes]),
  );

export function grown(rings, by) {
  const offset = new Clipper.ClipperOffset(2, by / 8);
  offset.AddPaths(toClipper(rings), Clipper.JoinType.jtRound, Clipper.EndType.etClosedPolygon);
  const result = [];
  offset.Execute(result, by);
  return fromClipper(result);
}

export const measureArea = (rings) => Math.abs(sumBy(toClipper(rings), Clipper.Clipper.Area));

/** The shapes with no point moved by more than `tolerance`, less rings under `leastArea`. */
export function thinned(shapes, tolerance, leastArea = 0) {
  const asPoints = (shape) => shape.map(([x, y]) => ({ x, y }));
  return shapes
    .filter((shape) => leastArea === 0 || measureArea([shape]) >= leastArea)
    .map((shape) => simplify(asPoints(shape), tolerance, true).map(({ x, y }) => [x, y]));
}
