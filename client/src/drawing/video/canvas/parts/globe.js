// The Earth from orbit, drawn from the same tiles as the flat map.
import { RADIANS } from '#core/geo';
import { findBounds, listPaints, parsePathData, unproject } from '#core/map';
import { drawDot } from './ink';

export const WHOLE_WORLD = { x: 0.5, y: 0.5, zoom: 3, width: 2048, height: 2048 };

const PAINT_IDS = ['coast', 'land', 'desert', 'highland', 'glacier', 'border'];
/** A longer edge would cut through the sphere, and not follow it. */
const LONGEST_EDGE = 16;
/** The shortest step of a line in points, on this side of the horizon and behind it. */
const STEPS = { near: 1.2, behind: 6 };
const SPACE = '#060a1c';
const STAR = '#ffffff';
const air = (opacity) => `rgba(132, 190, 255, ${opacity})`;
const AIR_DEPTH = 0.2;
const STAR_COUNT = 170;

/**
 * The lines of a tile's path data on the sphere, in short steps. Each is east, north and up in turn
 * for its points, as seen from straight above `target`.
 */
function projectLines({ paths, left, top, scale }, { layer, fill }, target) {
  const [sinTarget, cosTarget] = [Math.sin(target.lat * RADIANS), Math.cos(target.lat * RADIANS)];

  function addPixel(line, x, y) {
    const { lat: mapLat, lon } = unproject({ x: x / WHOLE_WORLD.width, y: y / WHOLE_WORLD.height });
    // The flat map stops short of the pole, which would leave a hole in Antarctica.
    const lat = (y >= WHOLE_WORLD.height - 1 ? -90 : mapLat) * RADIANS;
    const east = (lon - target.lon) * RADIANS;
    const near = Math.cos(lat) * Math.cos(east);
    const north = Math.sin(lat) * cosTarget - near * sinTarget;
    line.push(Math.cos(lat) * Math.sin(east), north, Math.sin(lat) * sinTarget + near * cosTarget);
  }

  return parsePathData(paths[layer], Boolean(fill)).map((corners) => {
    const line = [];
    for (let at = 0; at < corners.length; at += 2) {
      const across = ((corners[at + 2] ?? corners[at]) - corners[at]) * scale;
      const down = ((corners[at + 3] ?? corners[at + 1]) - corners[at + 1]) * scale;
      const steps = Math.ceil(Math.hypot(across, down) / LONGEST_EDGE) || 1;
      for (let step = 0; step < steps; step += 1) {
        const x = left + corners[at] * scale + (across * step) / steps;
        addPixel(line, x, top + corners[at + 1] * scale + (down * step) / steps);
      }
    }
    return line;
  });
}

/**
 * What lies behind the horizon is drawn on it, which keeps an area's visible part whole. There, and
 * outside the box that the frame shows, a line takes longer steps.
 */
function buildShape(lines, { tilt, radius }, { left, top, right, bottom }) {
  const [sin, cos] = [Math.sin(tilt), Math.cos(tilt)];
  const longestEdge = (2 * Math.PI * radius * LONGEST_EDGE) / WHOLE_WORLD.width;
  const shape = new Path2D();
  for (const line of lines) {
    const points = [];
    let [lastX, lastY, step, isSeen] = [Infinity, Infinity, 0, false];
    for (let at = 0; at < line.length; at += 3) {
      const down = -(line[at + 1] * cos + line[at + 2] * sin);
      const isNear = line[at + 2] * cos - line[at + 1] * sin > 0;
      const scale = isNear ? radius : radius / Math.sqrt(line[at] ** 2 + down ** 2);
      const x = line[at] * scale;
      const y = down * scale;
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < step) continue;
      const outside = Math.max(left - x, x - right, top - y, y - bottom);
      step = Math.max(isNear ? STEPS.near : STEPS.behind, outside - longestEdge);
      isSeen ||= isNear;
      points.push((lastX = x), (lastY = y));
    }
    if (!isSeen || points.length < 4) continue;
    shape.moveTo(points[0], points[1]);
    for (let at = 2; at < points.length; at += 2) shape.lineTo(points[at], points[at + 1]);
  }
  return shape;
}

/** The box round a canvas, in the units of its present transform. */
function findCanvasBox(ctx) {
  const { width, height } = ctx.canvas;
  const inverse = ctx.getTransform().inverse();
  return findBounds(
    [0, width].flatMap((x) => [0, height].map((y) => inverse.transformPoint({ x, y }))),
  );
}

function drawSpace(ctx, { width, height }, { tilt }) {
  ctx.fillStyle = SPACE;
  ctx.fillRect(0, 0, width, height);
  const scatter = (star, seed) => Math.abs(Math.sin(star * seed) * 1e4) % 1;
  for (let star = 1; star <= STAR_COUNT; star += 1) {
    const y = (scatter(star, 78.233) * height + tilt * 120) % height;
    drawDot(ctx, { x: scatter(star, 12.9898) * width, y }, 0.25 + scatter(star, 3.7) ** 4, STAR);
  }
}

/** The glow above the horizon, and the haze below it. */
function drawAir(ctx, radius) {
  const [inner, outer] = [radius * (1 - AIR_DEPTH), radius * (1 + AIR_DEPTH)];
  const glow = ctx.createRadialGradient(0, 0, inner, 0, 0, outer);
  const stops = { 0: 0, 0.35: 0.14, 0.47: 0.5, 0.5: 0.95, 0.54: 0.5, 0.68: 0.16, 1: 0 };
  for (const [at, opacity] of Object.entries(stops)) glow.addColorStop(Number(at), air(opacity));
  Object.assign(ctx, { strokeStyle: glow, lineWidth: outer - inner });
  ctx.beginPath();
  ctx.arc(0, 0, radius, 0, 2 * Math.PI);
  ctx.stroke();
}

/** Returns a function that draws the globe of a dive towards `target`. */
export function createGlobe(tiles, target, style) {
  const paints = listPaints(style, WHOLE_WORLD.zoom)
    .filter(({ id }) => PAINT_IDS.includes(id))
    .map((paint) => ({
      ...paint,
      lines: tiles.flatMap((tile) => projectLines(tile, paint, target)),
    }));

  return (ctx, frame, globe) => {
    const { radius, pixel, tilt, roll } = globe;
    // A line under a pixel wide is drawn ten times as fast as any wider one.
    const hairline = 0.9 / ctx.getTransform().a;
    drawSpace(ctx, frame, globe);
    ctx.save();
    ctx.translate(pixel.x, pixel.y);
    ctx.rotate(roll);
    ctx.translate(0, radius * Math.sin(tilt));
    drawDot(ctx, { x: 0, y: 0 }, radius, style.colors.water);
    for (const { lines, fill, stroke } of paints) {
      Object.assign(ctx, { fillStyle: fill, strokeStyle: stroke, lineWidth: hairline });
      ctx[fill ? 'fill' : 'stroke'](buildShape(lines, globe, findCanvasBox(ctx)));
    }
    drawAir(ctx, radius);
    ctx.restore();
  };
}
