import { kmPerPixel } from '#core/map';
import { applyEdit, buildRoute } from '#core/route';
import { createCamera, layOutFrame, momentAt } from '#core/video';
import { gatherFacts } from '../../src/drawing/posters/facts';
import { frameMap } from '../../src/drawing/posters/parts/framing';
import { buildStoryboard } from '../../src/drawing/video/storyboard';
import { itemOf } from '../support/trips';

const ROME = { lat: 41.9, lon: 12.48 };
const FLORENCE = { lat: 43.77, lon: 11.26 };
const VENICE = { lat: 45.434, lon: 12.339 };
const TRACK = { durationSec: 2, beatTimesSec: [0, 0.5, 1, 1.5] };
const OPTIONS = { aspect: '9:16', mapStyle: 1, pace: 'normal', photosPerStop: 2 };

/** A day in each place, with `count` photos that lie 160 m apart. */
function walkThrough(places, count = 5) {
  const items = places.flatMap(({ lat, lon }, day) =>
    Array.from({ length: count }, (_, step) => {
      const utcTime = new Date(Date.UTC(2025, 0, 1 + day, 10, 10 * step)).toISOString();
      return itemOf({ utcTime, lat, lon: lon + step * 0.002 });
    }),
  );
  const trip = applyEdit(null, { type: 'createTrip', tripId: 'trip', status: 'draft' }, 'ana');
  return buildRoute(applyEdit(trip, { type: 'addItems', items }, 'ana'));
}

/** How many km the video's frame spans at the first stop and at the end, and a poster's map. */
function measureViews(route) {
  const storyboard = buildStoryboard(route, OPTIONS, TRACK);
  const { rests, overview } = createCamera(storyboard, storyboard.timeline, layOutFrame('9:16'));
  const poster = frameMap(gatherFacts(route).trace, [0, 0, 600, 600], {});
  return [rests[0].view, overview, poster.view].map((view) => kmPerPixel(view) * view.width);
}

test('neither a video nor a poster gets the trail or the position of the first and last place', () => {
  const route = walkThrough([ROME, FLORENCE, VENICE]);
  for (const { stops } of [buildStoryboard(route, OPTIONS, TRACK), gatherFacts(route).trace]) {
    expect(stops.map(({ trail }) => trail.length)).toEqual([0, 5, 0]);
    expect([stops[0], stops[2]]).toMatchObject([
      { lat: 41.9, lon: 12.5 },
      { lat: 45.4, lon: 12.3 },
    ]);
  }
});

test('a walk through one town fills the frame, and two photos show the country around', () => {
  const walk = measureViews(walkThrough([FLORENCE]));
  expect(Math.min(...walk)).toBeGreaterThan(0.64);
  expect(Math.max(...walk)).toBeLessThan(1.2);
  expect(Math.min(...measureViews(walkThrough([FLORENCE], 2)))).toBeGreaterThan(25);
});

test('two homes that are shown at one spot still frame a video and a poster', () => {
  const route = walkThrough([ROME, { ...ROME, lat: 41.93 }], 1);
  expect(Math.min(...measureViews(route))).toBeGreaterThan(5);
  const { timeline, ...storyboard } = buildStoryboard(route, OPTIONS, TRACK);
  const { poseAt } = createCamera(storyboard, timeline, layOutFrame('9:16'));
  for (let sec = 0; sec < timeline.durationSec; sec += 0.25) {
    const { x, y, zoom } = poseAt(momentAt(timeline, sec)).view;
    expect(x + y + zoom).not.toBeNaN();
  }
});
