// The Earth from orbit, drawn from the same tiles as the flat map.
import { RADIANS } from '#core/geo';
import { listPaints, toWorld, unproject } from '#core/map';
import { drawDot } from './ink';

export const WHOLE_WORLD = { x: 0.5, y: 0.5, zoom: 3, width: 2048, height: 2048 };

const PAINT_IDS = ['coast', 'land', 'desert', 'highland', 'glacier', 'border'];
/** A longer edge would cut through the sphere, and not follow it. */
const LONGEST_EDGE = 16;
const SHORTEST_STEP = 1.2;
const SPACE = '#060a1c';
const STAR = '#ffffff';
const air = (opacity) => `rgba(132, 190, 255, ${opacity})`;
const AIR_DEPTH = 0.2;
const STAR_COUNT = 170;

/** The lines of a tile's path data, as pixels of the whole world, in short steps. */
function projectLines({ paths, left, top, scale }, { layer, fill }) {
  return (paths[layer]?.split('M').slice(1) ?? []).map((line) => {
    const corners = line.split('L').map((pair) => pair.split(' ').map((n) => n * scale));
    if (fill) corners.push(corners[0]);
    return corners.flatMap(([x, y], at) => {
      const [toX, toY] = corners[at + 1] ?? [x, y];
      const length = Math.ceil(Math.hypot(toX - x, toY - y) / LONGEST_EDGE) || 1;
      return Array.from({ length }, (_, step) => ({
        x: left + x + ((toX - x) * step) / length,
        y: top + y + ((toY - y) * step) / length,
      }));
    });
  });
}

/** East, north and up in turn for each pixel, as seen from straight above `target`. */
function onSphere(pixels, target) {
  const [sinTarget, cosTarget] = [Math.sin(target.lat * RADIANS), Math.cos(target.lat * RADIANS)];
  return Float32Array.from(
    pixels.flatMap((pixel) => {
      const { lat: mapLat, lon } = unproject(toWorld(WHOLE_WORLD, pixel));
      // The flat map stops short of the pole, which would leave a hole in Antarctica.
      const lat = pixel.y >= WHOLE_WORLD.height - 1 ? -90 : mapLat;
      const [ring, height] = [Math.cos(lat * RADIANS), Math.sin(lat * RADIANS)];
      const east = (lon - target.lon) * RADIANS;
      const near = ring * Math.cos(east);
      const north = height * cosTarget - near * sinTarget;
      return [ring * Math.sin(east), north, height * sinTarget + near * cosTarget];
    }),
  );
}

/** What lies behind the horizon is drawn on it, which keeps an area's visible part whole. */
function buildShape(lines, tilt, radius) {
  const [sin, cos] = [Math.sin(tilt), Math.cos(tilt)];
  const isNear = (line, at) => line[at + 2] * cos - line[at + 1] * sin > 0;
  const shape = new Path2D();
  for (const line of lines) {
    if (!line.some((_, at) => at % 3 === 0 && isNear(line, at))) continue;
    let [lastX, lastY] = [Infinity, Infinity];
    for (let at = 0; at < line.length; at += 3) {
      const x = line[at];
      const y = -(line[at + 1] * cos + line[at + 2] * sin);
      const scale = isNear(line, at) ? radius : radius / Math.hypot(x, y);
      if (Math.abs(x * scale - lastX) + Math.abs(y * scale - lastY) < SHORTEST_STEP) continue;
      lastX = x * scale;
      lastY = y * scale;
      if (at === 0) shape.moveTo(lastX, lastY);
      else shape.lineTo(lastX, lastY);
    }
  }
  return shape;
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
      lines: tiles.flatMap((tile) => projectLines(tile, paint)).map((l) => onSphere(l, target)),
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
      ctx[fill ? 'fill' : 'stroke'](buildShape(lines, tilt, radius));
    }
    drawAir(ctx, radius);
    ctx.restore();
  };
}
