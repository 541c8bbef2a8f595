import { clusterPins, legsWithRoom, linePath, stopsUpClose, toScreen } from '#core/map';
import { TRANSPORT_MODES } from '../../../../data/transportModes';
import { drawDot, drawIcon } from './ink';

/** The editor's lines are made for fingers; a video wants them finer. */
const LINE_SCALE = 0.7;
const CASING = 2.5;

export function drawLines(ctx, legs, { view, style }) {
  const lines = legs.map(({ mode, points }) => ({
    ...TRANSPORT_MODES[mode].line,
    shape: new Path2D(linePath(view, points)),
  }));
  const strokeAll = (strokeStyle, extraWidth) => {
    for (const { shape, width, dash } of lines) {
      Object.assign(ctx, { strokeStyle, lineWidth: width * LINE_SCALE + extraWidth });
      ctx.setLineDash(dash ?? []);
      ctx.stroke(shape);
    }
  };
  Object.assign(ctx, { lineJoin: 'round', lineCap: 'round' });
  strokeAll(style.colors.routeCasing, CASING);
  strokeAll(style.colors.route, 0);
  ctx.setLineDash([]);
}

export function drawPin(ctx, pixel, radius, { colors }) {
  drawDot(ctx, pixel, radius * 1.4, colors.routeCasing);
  drawDot(ctx, pixel, radius, colors.pin);
}

/** The stops' pins, and from close by their trails, with a dot for each photo. */
export function drawPins(ctx, stops, { view, style }) {
  for (const { trail } of stopsUpClose(view, stops)) {
    drawLines(ctx, [{ mode: 'walking', points: trail }], { view, style });
    for (const photo of trail) drawDot(ctx, toScreen(view, photo), 2.6, style.colors.route);
  }
  for (const stop of stops) drawPin(ctx, toScreen(view, stop), 4, style);
}

/** A leg's icon on a disc. A plane, which its glyph shows from above, points where it flies. */
export function drawVehicle(ctx, { mode, point, heading = 0, radius }, { view, style }) {
  const pixel = toScreen(view, point);
  drawDot(ctx, pixel, radius * 1.14, style.colors.routeCasing);
  drawDot(ctx, pixel, radius, style.colors.pin);
  ctx.save();
  ctx.translate(pixel.x, pixel.y);
  if (mode === 'plane') ctx.rotate(heading);
  const place = { x: 0, y: 0, color: style.colors.pinText };
  drawIcon(ctx, TRANSPORT_MODES[mode].icon, radius * 1.25, place);
  ctx.restore();
}

/** The icons that stay on the legs in the closing view. */
export function parkedVehicles({ stops, legs }, view) {
  return legsWithRoom(view, legs, clusterPins(view, stops)).map(({ mode, middle, points }) => {
    const [from, to] = [points[0], points[points.length - 1]];
    return { mode, point: middle, heading: Math.atan2(to.y - from.y, to.x - from.x), radius: 10 };
  });
}
