import fc from 'fast-check';
import { kmPerPixel, toScreen } from '../../src/map/index.js';
import { createCamera, layOutFrame, buildTimeline, VIDEO_FORMATS } from '../../src/video/index.js';
import { anyRoute, routeThrough, steadyTrack } from './routes.js';

const OPTIONS = { pace: 'normal', photosPerStop: 2, track: steadyTrack(120) };

function filmed(route, aspect = '9:16') {
  const timeline = buildTimeline(route, OPTIONS);
  const frame = layOutFrame(aspect);
  const camera = createCamera(route, timeline, frame);
  const { scenes } = timeline;
  const pose = (index, progress) => camera.poseAt({ index, scene: scenes[index], progress });
  return { scenes, frame, camera, pose };
}

const liesWithin = ({ x, y }, { left = 0, top = 0, right, bottom }) =>
  x > left - 0.01 && x < right + 0.01 && y > top - 0.01 && y < bottom + 0.01;

describe('any route in any format', () => {
  const always = (check) => () =>
    fc.assert(
      fc.property(anyRoute(50), fc.constantFrom(...Object.keys(VIDEO_FORMATS)), (route, aspect) => {
        check(filmed(route, aspect));
      }),
      { seed: 11, numRuns: 40 },
    );

  test(
    'never jumps from one scene to the next',
    always(({ scenes, pose }) => {
      for (let index = 1; index < scenes.length; index += 1) {
        const [before, after] = [pose(index - 1, 1).view, pose(index, 0).view];
        const { x, y } = toScreen(before, after);
        expect(Math.hypot(x - before.width / 2, y - before.height / 2)).toBeLessThan(2);
        expect(after.zoom).toBeCloseTo(before.zoom, 3);
      }
    }),
  );

  test(
    'keeps the head of the line in the frame, and never draws backwards',
    always(({ scenes, frame, pose }) => {
      const poses = scenes.flatMap((_, index) => [0, 0.2, 0.5, 0.8, 1].map((p) => pose(index, p)));
      const box = { right: frame.width, bottom: frame.height };
      const isLost = ({ head, view }) => head && !liesWithin(toScreen(view, head.point), box);
      expect(poses.filter(isLost)).toEqual([]);
      expect(poses.filter(({ done }, at) => done < poses[at - 1]?.done)).toEqual([]);
    }),
  );

  test(
    'ends on the whole route, clear of the figures',
    always(({ scenes, frame, camera, pose }) => {
      const { view, done } = pose(scenes.length - 1, 1);
      const pixels = camera.trace.points.map((point) => toScreen(view, point));
      expect(done).toBe(camera.trace.legs.length);
      expect(frame.overviews.some((box) => pixels.every((it) => liesWithin(it, box)))).toBe(true);
      expect(pixels.filter((pixel) => liesWithin(pixel, frame.figures))).toEqual([]);
    }),
  );
});

test('opens under a horizon, and dives to the first stop', () => {
  const { frame, camera, pose } = filmed(routeThrough([{ lat: 41.9, lon: 12.5 }]));
  const [start, end] = [pose(0, 0), pose(0, 1)];
  expect(start.globe.opacity).toBe(1);
  expect(start.globe.horizon).toBeGreaterThan(frame.height / 3);
  expect(end.globe.opacity).toBe(0);
  expect(kmPerPixel(end.view) * frame.width).toBeCloseTo(60, 0);
  expect(toScreen(end.view, camera.pauses[0]).y).toBeCloseTo(frame.focus.y);
});

test('flies over the date line the short way', () => {
  const fiji = { lat: -17.8, lon: 177.4 };
  const samoa = { lat: -13.8, lon: -171.8 };
  const { scenes, frame, pose } = filmed(routeThrough([fiji, samoa]));
  const { view, head } = pose(
    scenes.findIndex(({ kind }) => kind === 'travel'),
    0.5,
  );
  expect(Math.cos(head.heading)).toBeGreaterThan(0.8);
  expect(kmPerPixel(view) * frame.width).toBeLessThan(2000);
});
