// Labels are placed only for the views at which the camera rests or turns, and fade from one set
// to the next. Placing them anew in each frame would make them flicker.
import uniqBy from 'lodash/uniqBy';
import { placeLabels, toScreen } from '#core/map';
import { ramp } from '#core/video';
import { findChipBox, findNameBox } from './parts/captions';
import { boxAround } from './parts/ink';

const PIN_ROOM = 16;
const ICON_ROOM = 26;

export function createLabeller({ atlas, camera, frame, vehicles }) {
  const sets = new Map();
  const boxesAt = (view, points, side) => points.map((it) => boxAround(toScreen(view, it), side));

  async function setFor(key, view, { hidden, named = [], said = named }) {
    if (!sets.has(key)) {
      await atlas.load(view);
      const pins = boxesAt(view, camera.pauses, PIN_ROOM);
      const names = new Set(said.map(({ text }) => text));
      const tiles = atlas
        .tilesIn(view)
        .map(({ copy, labels }) => ({ copy, labels: labels.filter((it) => !names.has(it.text)) }));
      const labels = placeLabels(view, [{ copy: 0, labels: named }, ...tiles], {
        avoid: pins,
        hidden,
      });
      sets.set(key, { view, labels });
    }
    return sets.get(key);
  }

  function atRest(index) {
    const rest = camera.rests[index];
    return setFor(rest, rest.view, {
      hidden: [findNameBox(frame), frame.photos],
      said: [{ text: rest.stop.name }],
    });
  }

  /** The closing view names the trip's own stops before any town. */
  function inOverview() {
    const { overview, pauses } = camera;
    const named = uniqBy(pauses, 'label').map(({ label, x, y }) => ({
      kind: 'city',
      minZoom: -Infinity,
      text: label,
      x,
      y,
    }));
    const points = vehicles.map(({ point }) => point);
    const hidden = [frame.figures, ...boxesAt(overview, points, ICON_ROOM)];
    return setFor('overview', overview, { hidden, named });
  }

  function inFlight(moment) {
    const { view } = camera.poseAt({ ...moment, progress: 0.5 });
    return setFor(moment.scene, view, { hidden: [findChipBox(frame)] });
  }

  const fades = {
    dive: ({ progress }) => [[() => atRest(0), ramp(progress, 0.9, 1)]],
    stop: ({ index }) => [[() => atRest(index), 1]],
    travel: (moment) => [
      [() => atRest(moment.index - 1), 1 - ramp(moment.progress, 0.08, 0.22)],
      [() => inFlight(moment), 1 - ramp(Math.abs(moment.progress - 0.5), 0.16, 0.28)],
      [() => atRest(moment.index), ramp(moment.progress, 0.78, 0.92)],
    ],
    finale: ({ index, progress }) => [
      [() => atRest(index), 1 - ramp(progress, 0.03, 0.1)],
      [inOverview, ramp(progress, 0.33, 0.45)],
    ],
  };

  /** The `{ view, labels, opacity }` sets that show at a moment. */
  return (moment) =>
    Promise.all(
      fades[moment.scene.kind](moment)
        .filter(([, opacity]) => opacity > 0)
        .map(async ([load, opacity]) => ({ ...(await load()), opacity })),
    );
}
