// A stop's photos, as white-edged prints that land on a pile above its pin.
import clamp from 'lodash/clamp';
import { easeOut, mix, mixPoints, ramp } from '#core/video';
import { colors } from '../../../../theme';
import { createLayer, findMiddle } from './ink';

const BORDER = 5;
const SHADOW = 14;
const TILTS = [-0.02, 0.025, -0.035, 0.015, -0.008];
/** A photo loses up to this share of a side to fill its box. */
const MOST_CROP = 0.2;
/** Panoramas and tall strips are cropped further, to these shapes. */
const SHAPES = { widest: 1.6, tallest: 0.62 };
const LANDING_SEC = 0.25;

/** The size at which a picture shows in a box, inside its white edge. */
export function sizePrint(image, { left, top, right, bottom }) {
  const [roomWidth, roomHeight] = [right - left - 2 * BORDER, bottom - top - 2 * BORDER];
  const own = image.width / image.height;
  const nearest = clamp(roomWidth / roomHeight, own * (1 - MOST_CROP), own / (1 - MOST_CROP));
  const shape = clamp(nearest, SHAPES.tallest, SHAPES.widest);
  const width = Math.min(roomWidth, roomHeight * shape);
  return { width, height: width / shape, shape };
}

/** Draws a print once, at the size and tilt at which it lies, so that a frame only copies it. */
export function createPrint(image, turn, box, scale) {
  const { width, height, shape } = sizePrint(image, box);
  const tilt = TILTS[turn];
  const margin = 2 * (BORDER + SHADOW) + Math.abs(tilt) * Math.max(width, height);
  const ctx = createLayer(
    Math.ceil((width + margin) * scale),
    Math.ceil((height + margin) * scale),
  );
  ctx.setTransform(scale, 0, 0, scale, ctx.canvas.width / 2, ctx.canvas.height / 2);
  ctx.rotate(tilt);

  ctx.save();
  Object.assign(ctx, {
    shadowColor: colors.scrim,
    shadowBlur: 9 * scale,
    shadowOffsetY: 3 * scale,
  });
  ctx.fillStyle = colors.surface;
  ctx.roundRect(
    -width / 2 - BORDER,
    -height / 2 - BORDER,
    width + 2 * BORDER,
    height + 2 * BORDER,
    5,
  );
  ctx.fill();
  ctx.restore();

  const cropWidth = Math.min(image.width, image.height * shape);
  const cropHeight = cropWidth / shape;
  const crop = [
    (image.width - cropWidth) / 2,
    (image.height - cropHeight) / 2,
    cropWidth,
    cropHeight,
  ];
  ctx.imageSmoothingQuality = 'high';
  ctx.drawImage(image, ...crop, -width / 2, -height / 2, width, height);
  return ctx;
}

/** At its full size a print goes pixel for pixel, which is sharp and quick. */
export function drawPrint(ctx, { canvas }, centre, size = 1) {
  const { x, y } = ctx.getTransform().transformPoint(centre);
  const [width, height] = [canvas.width * size, canvas.height * size];
  const snap = size === 1 ? Math.round : Number;
  ctx.save();
  ctx.resetTransform();
  ctx.drawImage(canvas, snap(x - width / 2), snap(y - height / 2), width, height);
  ctx.restore();
}

/** The newest print is there on the beat, and then settles: the first from its pin, the rest from above. */
export function drawLanding(ctx, print, { scene, elapsedSec }, { photos, focus }) {
  const landed = easeOut(ramp(elapsedSec, 0, LANDING_SEC));
  const pile = findMiddle(photos);
  if (scene.turn > 0) drawPrint(ctx, print, pile, mix(1.1, 1, landed));
  else drawPrint(ctx, print, mixPoints(focus, pile, mix(0.7, 1, landed)), mix(0.7, 1, landed));
}
