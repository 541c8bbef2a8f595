import { Gesture } from 'react-native-gesture-handler';
import { toWorld, unproject } from '#core/map';

// After release, the map glides as far as it would travel in this time.
const GLIDE_SECONDS = 0.16;
const LEAST_GLIDE_SPEED = 250;
const REST_MS = 100;
const DOUBLE_TAP_MS = 220;
const TAP_SLOP_PX = 10;
const CLICK_AFTER_DRAG_MS = 60;

const shifted = (view, dx, dy) => ({
  ...view,
  ...toWorld(view, { x: view.width / 2 - dx, y: view.height / 2 - dy }),
});

/**
 * `moves` (drag, pinch) covers the whole map and `taps` only the ground under the markers.
 * `wasDragged` tells a press from the click that a browser sends when a drag on a marker ends.
 */
export function createGestures(camera, onMapPress) {
  const { moveTo, zoomBy, flyCloser, glideTo } = camera.getState();
  const view = () => camera.getState().view;
  let draggedAt = -Infinity;
  let movedAt = -Infinity;
  let hasPinched = false;
  const holders = new Set();

  /** The map is held from the start of a drag or a pinch until both have ended. */
  const holding = (gesture) =>
    gesture
      .onStart(() => {
        holders.add(gesture);
        camera.setState({ isHeld: true });
      })
      .onFinalize(() => {
        if (holders.delete(gesture)) camera.setState({ isHeld: holders.size > 0 });
      });

  const pan = holding(Gesture.Pan())
    .withTestId('map-pan')
    .runOnJS(true)
    .minDistance(4)
    .averageTouches(true)
    .onBegin(() => {
      hasPinched = false;
    })
    .onChange(({ changeX, changeY }) => {
      movedAt = Date.now();
      moveTo(shifted(view(), changeX, changeY));
    })
    .onEnd(({ velocityX, velocityY }) => {
      draggedAt = Date.now();
      // On the web a finger that rests before it lifts still reports its last speed.
      const hasRested = draggedAt - movedAt > REST_MS;
      if (hasPinched || hasRested || Math.hypot(velocityX, velocityY) < LEAST_GLIDE_SPEED) return;
      glideTo(shifted(view(), velocityX * GLIDE_SECONDS, velocityY * GLIDE_SECONDS));
    });

  const pinch = holding(Gesture.Pinch())
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      hasPinched = true;
      zoomBy(Math.log2(scaleChange), { x: focalX, y: focalY });
    });

  const tapping = (name) => Gesture.Tap().withTestId(name).runOnJS(true).maxDistance(TAP_SLOP_PX);
  const doubleTap = tapping('map-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .onStart(({ x, y }) => flyCloser(1, { x, y }));
  const tap = tapping('map-tap').onStart(({ x, y }) =>
    onMapPress(unproject(toWorld(view(), { x, y }))),
  );

  return {
    moves: Gesture.Simultaneous(pan, pinch),
    taps: Gesture.Exclusive(doubleTap, tap),
    wasDragged: () => Date.now() - draggedAt < CLICK_AFTER_DRAG_MS,
  };
}
