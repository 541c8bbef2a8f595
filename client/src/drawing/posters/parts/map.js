import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { CLOSEST_VIEW_KM, listPaints, placeLabels, stopsUpClose } from '#core/map';
import { MAP_STYLES } from '../../map/styles';
import { boxAround, circle, findMiddle, inset, rect } from '../outlines';
import { fill, group, placed, stroke } from './basics';
import { frameMap, holds } from './framing';
import { routeDrawing } from './route';

// How far names may reach into a map's margins.
const NAME_BLEED = 42;
const MOST_TOWNS = 22;

/** One of the app's map styles by name, with some of its colours changed. */
export function styled(name, colors) {
  const style = MAP_STYLES.find((it) => it.name === name);
  return { ...style, colors: { ...style.colors, ...colors } };
}

export async function loadTiles({ view }, atlas) {
  await atlas.load(view);
  const tiles = atlas.tilesIn(view);
  if (tiles.length === 0) throw new Error('Its map is not on this device yet. Connect and retry.');
  return tiles;
}

/** The land in a frame. */
export function terrain({ box: [x, y], view, coarseness }, tiles, style, washes = []) {
  const thinner = clamp(view.zoom / 5, 0.3, 1);
  const paints = [
    ...washes.map((wash) => ({ ...wash, width: wash.width * thinner })),
    ...listPaints(style, view.zoom),
  ];
  return placed(x, y, coarseness, { type: 'terrain', tiles, paints });
}

/** The base map's labels inside `bounds`, except those that the route repeats or covers. */
function townNames({ box: [x, y], view }, tiles, style, { taken, names }, bounds) {
  const avoid = taken.map(([left, top, w, h]) => ({
    left: left - x,
    top: top - y,
    right: left - x + w,
    bottom: top - y + h,
  }));
  const said = names.map((name) => name.toUpperCase());
  const labels = placeLabels(view, tiles, { avoid })
    .filter(({ text }) => !said.includes(text.toUpperCase()))
    .filter((it) =>
      holds(bounds, boxAround(x + it.x, y + it.y, 0.55 * it.size * it.text.length, it.size)),
    )
    .slice(0, MOST_TOWNS)
    .map((label) => ({ ...label, size: Math.min(9, 0.85 * label.size), isBold: false }));
  const quiet = { ...style.colors, label: style.colors.minorLabel };
  return placed(x, y, 1, { type: 'labels', labels, mapStyle: { ...style, colors: quiet } });
}

/** The route in a style's colours. `names` is false, or changes to how stops' names are set. */
export function routeOn(trace, frame, { colors }, { names, weight = 3.6, ...look }) {
  return routeDrawing(trace, frame.at, {
    trails: stopsUpClose(frame.view, trace.stops).map(({ trail }) => trail),
    line: colors.route,
    casing: colors.routeCasing,
    pin: colors.pin,
    weight,
    names: names !== false && {
      font: 'strong',
      size: 13,
      color: colors.label,
      halo: colors.halo,
      ...names,
    },
    bounds: findBounds(frame),
    ...look,
  });
}

function findBounds({ box, inner }) {
  const [[ax, ay, aw, ah], [bx, by, bw, bh]] = [inset(box, 8), inset(inner, -NAME_BLEED)];
  const [x, y] = [Math.max(ax, bx), Math.max(ay, by)];
  return [x, y, Math.min(ax + aw, bx + bw) - x, Math.min(ay + ah, by + bh) - y];
}

/**
 * The route on a map, cut to `outline`. With `stop` it is a close-up of that stop. `decorate`
 * draws between the land and the route, and `washes` are paints under the land.
 */
export const map = (box, style, options = {}) =>
  async function drawMap({ trace, coarseness, atlas }) {
    const {
      outline = rect(box),
      margins,
      minKm,
      stop,
      hasTowns = true,
      washes,
      decorate,
      ...look
    } = options;
    const shown = stop ? { stops: [stop], legs: [], points: [stop, ...stop.trail] } : trace;
    const frame = frameMap(shown, box, { margins, minKm, coarseness });
    const tiles = await loadTiles(frame, atlas);
    const route = routeOn(shown, frame, style, look);
    const hasLabels = hasTowns && look.names !== false && coarseness === 1;
    return group(
      { clip: outline },
      fill(rect(box), style.colors.water),
      terrain(frame, tiles, style, washes),
      decorate?.(frame, tiles, route.taken),
      hasLabels && townNames(frame, tiles, style, route, findBounds(frame)),
      route.parts,
    );
  };

/** The route alone, as large as its box allows. A lone stop gets rings to fill the room. */
export const routeLine =
  (box, colors, { margins, ...look }) =>
  ({ trace }) => {
    const frame = frameMap(trace, box, { margins, minKm: CLOSEST_VIEW_KM });
    const reach = Math.min(...frame.inner.slice(2)) / 2;
    const rings = range(3, 9).map((ring) => circle(...findMiddle(frame.inner), (reach * ring) / 8));
    return [
      trace.points.length === 1 && stroke(rings.join(''), colors.route, look.weight / 3),
      routeOn(trace, frame, { colors }, look).parts,
    ];
  };
