import { toScreen } from '#core/map';
import { createCamera, easeOut, frameOf, FRAMES_PER_SEC, momentAt, ramp } from '#core/video';
import { drawBasemap, drawLabels } from './draw/basemap';
import { drawCredit, drawFigures, drawLegChip, drawOpening, drawStopName } from './draw/captions';
import { createGlobe, WHOLE_WORLD } from './draw/globe';
import { createLayer, loadFonts, middleOf, releaseLayer, withOpacity } from './draw/ink';
import { drawLanding, drawPrint } from './draw/prints';
import { drawLines, drawPin, drawPins, drawVehicle, parkedVehicles } from './draw/route';
import { createLabeller } from './labels';
import { createPhotoShelf } from './photos';

const PULSE_SEC = 0.6;
const FIGURES_AFTER_SEC = 0.5;

/**
 * Draws any moment of a film on a canvas of the film's shape, for the preview and the export
 * alike. `readPhoto(id)` resolves to a JPEG's bytes, or to null.
 */
export async function createRenderer(canvas, film, { atlas, readPhoto }) {
  const { timeline, style } = film;
  const frame = frameOf(film.aspect);
  const scale = canvas.width / frame.width;
  const camera = createCamera(film, timeline, frame);
  const { stops, legs } = camera.trace;
  const vehicles = parkedVehicles(camera.trace, camera.overview);
  const labelsAt = createLabeller({ atlas, camera, frame, vehicles });
  const shelf = createPhotoShelf(timeline, { readPhoto, box: frame.photos, scale });

  await Promise.all([loadFonts(), atlas.load(WHOLE_WORLD)]);
  const drawGlobe = createGlobe(atlas.tilesIn(WHOLE_WORLD), stops[0], style);
  const screen = canvas.getContext('2d', { alpha: false });
  const spare = createLayer(canvas.width, canvas.height, { alpha: false });
  for (const ctx of [screen, spare])
    ctx.setTransform(scale, 0, 0, canvas.height / frame.height, 0, 0);
  const copySpare = () => screen.drawImage(spare.canvas, 0, 0, frame.width, frame.height);
  /** What the spare layer holds, while the camera is still. */
  let held = null;

  async function drawMap(ctx, moment, { view, done, head }) {
    const [labelSets] = await Promise.all([labelsAt(moment), atlas.load(view)]);
    const map = { view, style, tiles: atlas.tilesIn(view) };
    const drawing = head ? [{ ...legs[done], points: head.line }] : [];
    const lastOrder = head ? moment.scene.to : done;
    drawBasemap(ctx, map);
    drawLines(ctx, [...legs.slice(0, done), ...drawing], map);
    drawPins(
      ctx,
      camera.pauses.filter(({ order }) => order <= lastOrder),
      map,
    );
    for (const set of labelSets) withOpacity(ctx, set.opacity, () => drawLabels(ctx, set, map));
    drawCredit(ctx, frame, style);
  }

  async function drawStill(key, paint) {
    if (held !== key) await paint(spare);
    held = key;
    copySpare();
  }

  function drawBeacon(pixel, sinceSec) {
    const spread = ramp(sinceSec, 0, PULSE_SEC);
    withOpacity(screen, 0.5 * (1 - spread), () =>
      drawPin(screen, pixel, 6 + 12 * easeOut(spread), style),
    );
    drawPin(screen, pixel, 6, style);
  }

  async function dive(moment, shot) {
    const { opacity, pixel, horizon } = shot.globe;
    if (opacity < 1) await drawMap(screen, moment, shot);
    if (opacity === 1) drawGlobe(screen, frame, shot.globe);
    else if (opacity > 0) {
      held = null;
      drawGlobe(spare, frame, shot.globe);
      withOpacity(screen, opacity, copySpare);
    }
    drawBeacon(pixel, moment.elapsedSec % 1);
    withOpacity(screen, 1 - ramp(moment.progress, 0.36, 0.46), () =>
      drawOpening(screen, film, frame, horizon),
    );
  }

  async function travel(moment, shot) {
    const { head, view } = shot;
    const { scene, progress } = moment;
    const shown = 1 - ramp(Math.abs(progress - 0.5), 0.42, 0.5);
    const leg = legs[head.order];
    await drawMap(screen, moment, shot);
    drawVehicle(screen, { ...head, mode: leg.mode, radius: 6 + 11 * shown }, { view, style });
    if (scene.to - scene.from === 1)
      withOpacity(screen, shown, () => drawLegChip(screen, leg, frame));
  }

  async function stop(moment, shot, pile) {
    const pin = toScreen(shot.view, camera.rests[moment.index].stop);
    await drawStill(moment.scene, async (ctx) => {
      await drawMap(ctx, moment, shot);
      for (const print of pile.slice(0, -1))
        if (print) drawPrint(ctx, print, middleOf(frame.photos));
    });
    drawBeacon(pin, moment.elapsedSec);
    drawStopName(screen, stops[moment.scene.order], pin, frame);
    if (pile.at(-1)) drawLanding(screen, pile.at(-1), moment, frame);
  }

  async function finale(moment, shot) {
    const paint = async (ctx) => {
      await drawMap(ctx, moment, shot);
      withOpacity(ctx, ramp(moment.progress, 0.33, 0.45), () =>
        vehicles.forEach((vehicle) => drawVehicle(ctx, vehicle, { view: shot.view, style })),
      );
    };
    await (shot.isOverview ? drawStill(moment.scene, paint) : paint(screen));
    const sinceSec = moment.elapsedSec - FIGURES_AFTER_SEC;
    const risen = easeOut(ramp(sinceSec, 0, 0.4));
    withOpacity(screen, risen, () => {
      screen.translate(0, 30 * (1 - risen));
      drawFigures(screen, film, frame.figures, sinceSec);
    });
  }

  const painters = { dive, travel, stop, finale };
  return {
    /** Waits for the tiles and photos that the frame needs. Draw one frame at a time. */
    async drawFrame(number) {
      // A frame shows the middle of its time, so a cut falls on the frame nearest to its beat.
      const moment = momentAt(timeline, (number + 0.5) / FRAMES_PER_SEC);
      const pile = await shelf.pileIn(moment.index);
      await painters[moment.scene.kind](moment, camera.shotAt(moment), pile);
    },
    release() {
      shelf.clear();
      releaseLayer(spare);
    },
  };
}
