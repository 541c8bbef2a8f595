import { toScreen } from '#core/map';
import { createCamera, easeOut, FRAMES_PER_SEC, layOutFrame, momentAt, ramp } from '#core/video';
import { createLabeller } from './labels';
import { drawBasemap, drawLabels } from './parts/basemap';
import { drawCredit, drawFigures, drawLegChip, drawOpening, drawStopName } from './parts/captions';
import { createGlobe, WHOLE_WORLD } from './parts/globe';
import { createLayer, findMiddle, loadFonts, releaseLayer, withOpacity } from './parts/ink';
import { drawLanding, drawPrint } from './parts/prints';
import { drawLines, drawPin, drawPins, drawVehicle, parkedVehicles } from './parts/route';
import { createPhotoShelf } from './photos';

const PULSE_SEC = 0.4;
const FIGURES = { fromSec: 0.5, toSec: 1.5 };

/** Whether all of a scene's movement is over. */
const hasSettled = ({ scene, elapsedSec }, { isOverview }) =>
  scene.kind === 'stop' ? elapsedSec >= PULSE_SEC : isOverview && elapsedSec >= FIGURES.toSec;

/**
 * Draws any moment of a storyboard on a canvas of the storyboard's shape, for the preview and the export
 * alike. `readPhoto(id)` resolves to a JPEG's bytes, or to null.
 */
export async function createRenderer(canvas, storyboard, { atlas, readPhoto }) {
  const { timeline, style } = storyboard;
  const frame = layOutFrame(storyboard.aspect);
  const scale = canvas.width / frame.width;
  const camera = createCamera(storyboard, timeline, frame);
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
  const copySpare = () => drawPrint(screen, spare, { x: frame.width / 2, y: frame.height / 2 });
  /** What the spare layer holds, while the camera is still. */
  let held = null;
  /** The scene of the last frame, if nothing moves in it any more. */
  let settled = null;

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

  async function dive(moment, pose) {
    const { opacity, pixel, horizon } = pose.globe;
    if (opacity < 1) await drawMap(screen, moment, pose);
    if (opacity === 1) drawGlobe(screen, frame, pose.globe);
    else if (opacity > 0) {
      held = null;
      drawGlobe(spare, frame, pose.globe);
      withOpacity(screen, opacity, copySpare);
    }
    drawBeacon(pixel, moment.elapsedSec % 1);
    withOpacity(screen, 1 - ramp(moment.progress, 0.36, 0.46), () =>
      drawOpening(screen, storyboard, frame, horizon),
    );
  }

  async function travel(moment, pose) {
    const { head, view } = pose;
    const { scene, progress } = moment;
    const shown = 1 - ramp(Math.abs(progress - 0.5), 0.42, 0.5);
    const leg = legs[head.order];
    await drawMap(screen, moment, pose);
    drawVehicle(screen, { ...head, mode: leg.mode, radius: 6 + 11 * shown }, { view, style });
    if (scene.to - scene.from === 1)
      withOpacity(screen, shown, () => drawLegChip(screen, leg, frame));
  }

  async function stop(moment, pose, pile) {
    const pin = toScreen(pose.view, camera.rests[moment.index].stop);
    await drawStill(moment.scene, async (ctx) => {
      await drawMap(ctx, moment, pose);
      for (const print of pile.slice(0, -1))
        if (print) drawPrint(ctx, print, findMiddle(frame.photos));
    });
    drawBeacon(pin, moment.elapsedSec);
    const { name, detail } = stops[moment.scene.order];
    drawStopName(screen, { name: moment.scene.isNewName ? name : '', detail }, pin, frame);
    if (pile.at(-1)) drawLanding(screen, pile.at(-1), moment, frame);
  }

  async function finale(moment, pose) {
    const paint = async (ctx) => {
      await drawMap(ctx, moment, pose);
      withOpacity(ctx, ramp(moment.progress, 0.33, 0.45), () =>
        vehicles.forEach((vehicle) => drawVehicle(ctx, vehicle, { view: pose.view, style })),
      );
    };
    await (pose.isOverview ? drawStill(moment.scene, paint) : paint(screen));
    const progress = ramp(moment.elapsedSec, FIGURES.fromSec, FIGURES.toSec);
    const risen = easeOut(ramp(progress, 0, 0.4));
    withOpacity(screen, risen, () => {
      screen.translate(0, 30 * (1 - risen));
      drawFigures(screen, storyboard, frame.figures, easeOut(progress));
    });
  }

  const painters = { dive, travel, stop, finale };
  return {
    /**
     * Waits for the tiles and photos that the frame needs, so draw one frame at a time. A frame
     * that equals the last one is not drawn: then it resolves to false.
     */
    async drawFrame(number) {
      // A frame shows the middle of its time, so a cut falls on the frame nearest to its beat.
      const moment = momentAt(timeline, (number + 0.5) / FRAMES_PER_SEC);
      const pose = camera.poseAt(moment);
      const before = settled;
      settled = hasSettled(moment, pose) ? moment.scene : null;
      if (settled && settled === before) return false;
      const pile = await shelf.pileIn(moment.index);
      await painters[moment.scene.kind](moment, pose, pile);
      return true;
    },
    release() {
      shelf.clear();
      releaseLayer(spare);
    },
  };
}
