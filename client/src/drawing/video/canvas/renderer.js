import { toScreen } from '#core/map';
import { createCamera, easeOut, FRAMES_PER_SEC, layOutFrame, momentAt, ramp } from '#core/video';
import { createLabeller } from './labels';
import { createMovingMap } from './movingMap';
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
 * Draws any moment of a storyboard at a size in pixels, for the preview and the export alike.
 * `readPhoto(id)` resolves to a JPEG's bytes, or to null.
 */
export async function createRenderer({ width, height }, storyboard, { atlas, readPhoto }) {
  const { timeline, style } = storyboard;
  const frame = layOutFrame(storyboard.aspect);
  const scale = width / frame.width;
  const camera = createCamera(storyboard, timeline, frame);
  const { stops, legs } = camera.trace;
  const vehicles = parkedVehicles(camera.trace, camera.overview);
  const labelsAt = createLabeller({ atlas, camera, frame, vehicles });
  const shelf = createPhotoShelf(timeline, { readPhoto, box: frame.photos, scale });

  await Promise.all([loadFonts(), atlas.load(WHOLE_WORLD)]);
  const drawGlobe = createGlobe(atlas.tilesIn(WHOLE_WORLD), stops[0], style);
  const movingMap = createMovingMap({ atlas, style, frame, scale, viewsFrom });
  const toPoints = (ctx) => ctx.setTransform(scale, 0, 0, height / frame.height, 0, 0);
  const spare = createLayer(width, height, { alpha: false });
  toPoints(spare);
  const copySpare = (screen) =>
    drawPrint(screen, spare, { x: frame.width / 2, y: frame.height / 2 });
  /** What the spare layer holds, while the camera is still. */
  let held = null;
  /** The scene of the last frame, if nothing moves in it any more. */
  let settled = null;

  // A frame shows the middle of its time, so a cut falls on the frame nearest to its beat.
  const momentIn = (number) => ({ number, ...momentAt(timeline, (number + 0.5) / FRAMES_PER_SEC) });

  function* viewsFrom(first) {
    const end = momentIn(first).scene.endSec * FRAMES_PER_SEC;
    let number = first;
    do yield camera.poseAt(momentIn(number)).view;
    while (++number < end);
  }

  async function drawMap(ctx, moment, { view, done, head }) {
    const [labelSets] = await Promise.all([
      labelsAt(moment),
      ctx === spare
        ? drawBasemap(ctx, view, atlas, style)
        : movingMap.draw(ctx, view, moment.number),
    ]);
    const map = { view, style };
    const drawing = head ? [{ ...legs[done], points: head.line }] : [];
    const lastOrder = head ? moment.scene.to : done;
    drawLines(ctx, [...legs.slice(0, done), ...drawing], map);
    drawPins(
      ctx,
      camera.pauses.filter(({ order }) => order <= lastOrder),
      map,
    );
    for (const set of labelSets) withOpacity(ctx, set.opacity, () => drawLabels(ctx, set, map));
    drawCredit(ctx, frame, style);
  }

  async function drawStill(screen, key, paint) {
    if (held !== key) await paint(spare);
    held = key;
    copySpare(screen);
  }

  function drawBeacon(screen, pixel, sinceSec) {
    const spread = ramp(sinceSec, 0, PULSE_SEC);
    withOpacity(screen, 0.5 * (1 - spread), () =>
      drawPin(screen, pixel, 6 + 12 * easeOut(spread), style),
    );
    drawPin(screen, pixel, 6, style);
  }

  async function dive(screen, moment, pose) {
    const { opacity, pixel, horizon } = pose.globe;
    if (opacity < 1) await drawMap(screen, moment, pose);
    if (opacity === 1) drawGlobe(screen, frame, pose.globe);
    else if (opacity > 0) {
      held = null;
      drawGlobe(spare, frame, pose.globe);
      withOpacity(screen, opacity, () => copySpare(screen));
    }
    drawBeacon(screen, pixel, moment.elapsedSec % 1);
    withOpacity(screen, 1 - ramp(moment.progress, 0.36, 0.46), () =>
      drawOpening(screen, storyboard, frame, horizon),
    );
  }

  async function travel(screen, moment, pose) {
    const { head, view } = pose;
    const { scene, progress } = moment;
    const shown = 1 - ramp(Math.abs(progress - 0.5), 0.42, 0.5);
    const leg = legs[head.order];
    await drawMap(screen, moment, pose);
    drawVehicle(screen, { ...head, mode: leg.mode, radius: 6 + 11 * shown }, { view, style });
    if (scene.to - scene.from === 1)
      withOpacity(screen, shown, () => drawLegChip(screen, leg, frame));
  }

  async function stop(screen, moment, pose, pile) {
    const pin = toScreen(pose.view, camera.rests[moment.index].stop);
    await drawStill(screen, moment.scene, async (ctx) => {
      const isNextPhoto = moment.scene.turn > 0 && held === timeline.scenes[moment.index - 1];
      if (!isNextPhoto) await drawMap(ctx, moment, pose);
      for (const print of pile.slice(isNextPhoto ? -2 : 0, -1))
        if (print) drawPrint(ctx, print, findMiddle(frame.photos));
    });
    drawBeacon(screen, pin, moment.elapsedSec);
    const { name, detail } = stops[moment.scene.order];
    drawStopName(screen, { name: moment.scene.isNewName ? name : '', detail }, pin, frame);
    if (pile.at(-1)) drawLanding(screen, pile.at(-1), moment, frame);
  }

  async function finale(screen, moment, pose) {
    const paint = async (ctx) => {
      await drawMap(ctx, moment, pose);
      withOpacity(ctx, ramp(moment.progress, 0.33, 0.45), () =>
        vehicles.forEach((vehicle) => drawVehicle(ctx, vehicle, { view: pose.view, style })),
      );
    };
    await (pose.isOverview ? drawStill(screen, moment.scene, paint) : paint(screen));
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
    async drawFrame(screen, number) {
      const moment = momentIn(number);
      const pose = camera.poseAt(moment);
      const before = settled;
      settled = hasSettled(moment, pose) ? moment.scene : null;
      if (settled && settled === before) return false;
      const pile = await shelf.pileIn(moment.index);
      toPoints(screen);
      await painters[moment.scene.kind](screen, moment, pose, pile);
      return true;
    },
    release() {
      shelf.clear();
      movingMap.release();
      releaseLayer(spare);
    },
  };
}
