import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { distanceKm } from '#core/geo';
import {
  FLORENCE,
  FLORENCE_ON_FOOT,
  INSETS,
  pinIds,
  press,
  ROME,
  routeThrough,
  settle,
  showMap,
  SIZE,
  VATICAN,
  VENICE,
} from './support';

jest.mock('../../src/services/tripPictures', () => ({
  tripPictureUri: async (_, { id }) => `file:///${id}.jpg`,
}));

beforeEach(() => {
  jest.useFakeTimers();
  // Few frames to a flight, since each one renders.
  global.requestAnimationFrame = (step) => setTimeout(step, 350);
  global.cancelAnimationFrame = clearTimeout;
});

const ITALY = routeThrough(ROME, { ...FLORENCE, leg: { mode: 'train' } }, VENICE);

/** Where a marker is on the screen: the sum of the moves of the views around it. */
function placeOf(testID) {
  const place = { x: 0, y: 0 };
  for (let node = screen.getByTestId(testID); node; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    for (const move of StyleSheet.flatten(node.props.style)?.transform ?? []) {
      place.x += move.translateX ?? 0;
      place.y += move.translateY ?? 0;
    }
  }
  return place;
}

function pinGap() {
  const [a, b] = ['pin-0', 'pin-1'].map(placeOf);
  return Math.hypot(a.x - b.x, a.y - b.y);
}

const near = ({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
const labels = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.textAnchor && !props.stroke).map(
    ({ props }) => props.children,
  );

async function gesture(name, ...events) {
  act(() => fireGestureHandler(getByGestureTestId(name), events));
  await settle();
}

const tap = (name, at) =>
  gesture(name, ...[State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...at, state })));

const drag = (x, y, velocityX = 0) =>
  gesture(
    'map-pan',
    ...[0, 0, 0.5, 1]
      .map((share) => ({ translationX: x * share, translationY: y * share }))
      .map((event, at) => ({ ...event, state: at === 0 ? State.BEGAN : State.ACTIVE })),
    { state: State.END, velocityX, velocityY: 0 },
  );

test('fits the route inside the insets, on a map with towns', async () => {
  await showMap({ route: ITALY });
  expect(pinIds()).toEqual(['pin-0', 'pin-1', 'pin-2']);
  for (const { x, y } of pinIds().map(placeOf)) {
    expect(x).toBeGreaterThan(0);
    expect(x).toBeLessThan(SIZE.width);
    expect(y).toBeGreaterThan(INSETS.top);
    expect(y).toBeLessThan(SIZE.height - INSETS.bottom);
  }
  expect(labels()).toEqual(expect.arrayContaining(['Rome', 'Bologna']));
  expect(screen.getByLabelText('Stop 2, Florence')).toBeOnTheScreen();
});

test('a pin reports its stop, and a leg’s icon its leg', async () => {
  const [onStopPress, onLegPress] = [jest.fn(), jest.fn()];
  await showMap({ route: ITALY, onStopPress, onLegPress });
  await press('pin-2');
  await press('map-leg-train');
  expect(onStopPress.mock.calls).toEqual([['s2']]);
  expect(onLegPress.mock.calls).toEqual([[ITALY.legs[0]]]);
  expect(
    screen.getByRole('button', { name: /^Train from Rome to Florence, 23\d km$/ }),
  ).toBeTruthy();
});

test('a walk is dashed and a drive is not', async () => {
  await showMap({ route: routeThrough(ROME, { ...FLORENCE, leg: { mode: 'walking' } }, VENICE) });
  expect(screen.getByTestId('map-line-walking').props.strokeDasharray).toHaveLength(2);
  expect(screen.getByTestId('map-line-car').props.strokeDasharray).toBeFalsy();
});

test('a cluster zooms in until it comes apart', async () => {
  const onStopPress = jest.fn();
  await showMap({ route: routeThrough(ROME, VATICAN, VENICE), onStopPress });
  expect(screen.getByTestId('pin-0')).toHaveAccessibleName('Stop 1, Rome, and 1 more stop');
  await press('pin-0');
  expect(pinIds()).toEqual(['pin-0', 'pin-1']);
  expect(onStopPress).not.toHaveBeenCalled();
});

test('an overnight is one pin, which goes through its two stops', async () => {
  const onStopPress = jest.fn();
  const morning = { ...ROME, lat: 41.903, leg: { isOvernight: true } };
  const update = await showMap({ route: routeThrough(ROME, morning), onStopPress });
  expect(screen.getByTestId('pin-0')).toHaveAccessibleName('Stop 1, Rome, overnight');
  for (const selectedStopId of [undefined, 's0', 's1']) {
    await update({ selectedStopId });
    await press('pin-0');
  }
  expect(pinIds()).toEqual(['pin-0']);
  expect(onStopPress.mock.calls.flat()).toEqual(['s0', 's1', 's0']);
});

test('flies to the selected stop, out of its cluster', async () => {
  const update = await showMap({ route: routeThrough(ROME, VATICAN, VENICE) });
  await update({ selectedStopId: 's1' });
  expect(screen.getByTestId('pin-1')).toBeSelected();
  expect(Math.abs(placeOf('pin-1').x - SIZE.width / 2)).toBeLessThan(30);
  expect(Math.abs(placeOf('pin-1').y - 330)).toBeLessThan(30);
});

test('keeps the selected stop above a sheet that rises', async () => {
  const update = await showMap({ route: ITALY, selectedStopId: 's0' });
  await update({ insets: { top: 60, bottom: 600 } });
  expect(placeOf('pin-0').y).toBeLessThan(200);
});

test('names each stop once, and a cluster by its city', async () => {
  const inRome = [{ ...ROME, name: 'Trevi' }, VATICAN].map((stop) => ({ ...stop, city: 'Rome' }));
  await showMap({ route: routeThrough(...inRome, { ...VENICE, name: 'Our hotel' }) });
  expect(
    labels()
      .filter((text) => /Rome|Trevi|hotel/.test(text))
      .sort(),
  ).toEqual(['Our hotel', 'Rome']);
});

test('a drag moves the map, a fling moves it farther, and the button brings it back', async () => {
  await showMap({ route: ITALY });
  const start = placeOf('pin-1');
  await drag(30, -20);
  expect(placeOf('pin-1')).toEqual(near({ x: start.x + 30, y: start.y - 20 }));
  await drag(10, 0, 600);
  expect(placeOf('pin-1').x).toBeGreaterThan(start.x + 100);
  await press('map-fit');
  expect(placeOf('pin-1')).toEqual(near(start));
});

test('a pinch, a double tap and the buttons zoom', async () => {
  await showMap({ route: ITALY });
  const start = pinGap();
  const { x, y } = placeOf('pin-0');
  const fingers = [1, 1, 0.5].map((scale) => ({ scale, focalX: x, focalY: y }));
  await gesture('map-pinch', ...fingers);
  expect(pinGap()).toBeCloseTo(start / 2);
  expect(placeOf('pin-0')).toEqual(near({ x, y }));
  await tap('map-double-tap', { x, y });
  expect(pinGap()).toBeCloseTo(start);
  await press('map-zoom-out');
  expect(pinGap()).toBeCloseTo(start / 2);
  await press('map-zoom-in');
  expect(pinGap()).toBeCloseTo(start);
});

test('keeps a growing route in view, until the user has moved the map', async () => {
  const update = await showMap({ route: routeThrough(ROME) });
  await update({ route: routeThrough(ROME, FLORENCE) });
  expect(pinIds()).toEqual(['pin-0', 'pin-1']);
  await drag(20, 0);
  const moved = placeOf('pin-0');
  await update({ route: ITALY });
  expect(placeOf('pin-0')).toEqual(near(moved));
});

test('a tap gives the position under it', async () => {
  const onMapPress = jest.fn();
  await showMap({ route: ITALY, onMapPress });
  await tap('map-tap', placeOf('pin-1'));
  expect(distanceKm(onMapPress.mock.calls[0][0], FLORENCE)).toBeLessThan(0.01);
});

test('without stops it shows the world, and flies to a draft pin out of sight', async () => {
  const update = await showMap({ route: routeThrough() });
  expect(labels()).toContain('Atlantic Ocean');
  await update({ draftPin: { lat: -33.86, lon: 151.2 } });
  expect(Math.abs(placeOf('draft-pin').x - SIZE.width / 2)).toBeLessThan(30);
});

test('a route over the date line runs from left to right', async () => {
  await showMap({ route: routeThrough({ lat: -17.8, lon: 177.4 }, { lat: -13.8, lon: -171.8 }) });
  expect(placeOf('pin-1').x).toBeGreaterThan(placeOf('pin-0').x);
  expect(screen.getByLabelText('Scale: 200 km')).toBeOnTheScreen();
});

test('a route that keeps circling the globe has one pin for each place, and a true scale', async () => {
  const lap = [ROME, { lat: 35.7, lon: 139.7 }, { lat: 37.8, lon: -122.4 }];
  await showMap({ route: routeThrough(...lap, ...lap, ...lap), insets: { top: 60, bottom: 500 } });
  expect(pinIds()).toEqual(['pin-0', 'pin-1', 'pin-2']);
  expect(screen.getByLabelText(/^Scale: (5|10),000 km/)).toBeOnTheScreen();
});

test('inside one city, landmarks carry the map', async () => {
  await showMap({ route: routeThrough(ROME, VATICAN) });
  expect(labels()).toContain('Piazza Navona');
});

test('the map fits the route again when the selected stop is removed', async () => {
  const shorter = { ...ITALY, stops: ITALY.stops.slice(0, 2), legs: ITALY.legs.slice(0, 1) };
  const change = await showMap({ route: shorter });
  const fitted = placeOf('pin-0');
  await change({ route: ITALY, selectedStopId: 's2' });
  await change({ route: shorter });
  expect(placeOf('pin-0')).toEqual(near(fitted));
});

test('a stop goes by its city from afar, and by its sight from close by', async () => {
  const uffizi = { ...FLORENCE_ON_FOOT, name: 'Our gallery', area: 'Our town', city: 'Our town' };
  await showMap({ route: routeThrough(uffizi) });
  expect(labels()).toContain('Our gallery');
  for (let step = 0; step < 7; step++) await press('map-zoom-out');
  expect(labels()).toContain('Our town');
  expect(labels()).not.toContain('Our gallery');
});

test('selecting a stop frames its trail, and a tapped picture reports its photo', async () => {
  const onPhotoPress = jest.fn();
  const update = await showMap({ route: routeThrough(ROME, FLORENCE_ON_FOOT), onPhotoPress });
  expect(screen.queryByTestId('map-trail')).toBeNull();
  expect(screen.queryByTestId('map-photo')).toBeNull();

  await update({ selectedStopId: 's1' });
  expect(screen.getByTestId('map-trail').props.d.match(/[ML]/g)).toHaveLength(6);
  expect(screen.getAllByTestId('map-photo')).toHaveLength(6);
  fireEvent.press(screen.getByLabelText('Photo 3 of 6 at Florence'));
  expect(onPhotoPress.mock.calls).toEqual([['p1.2']]);

  await update({ selectedStopId: 's0' });
  expect(screen.getByLabelText('Scale: 5 km')).toBeOnTheScreen();
});

test('a pin shows its best photo only where it has room', async () => {
  const [rome, vatican] = [ROME, VATICAN].map((place) => ({ ...place, photos: [place] }));
  const pictureIn = (testID) => within(screen.getByTestId(testID)).queryByTestId('photo-picture');
  await showMap({ route: routeThrough(rome, vatican) });
  expect(pictureIn('pin-1').props.source.uri).toBe('file:///p1.0.jpg');
  while (pinGap() > 100) await press('map-zoom-out');
  await gesture('map-pinch', ...[1, 1, 48 / pinGap()].map((scale) => ({ scale })));
  expect(['pin-0', 'pin-1'].map(pictureIn)).toEqual([null, null]);
});

test('nothing is drawn again while a finger holds the map, however far or slowly it moves', async () => {
  await showMap({ route: ITALY });
  const line = () => screen.getByTestId('map-line-car').props.d;
  const before = line();
  // `fireGestureHandler` always ends its gesture, so these events are sent one by one.
  const { handlerTag } = getByGestureTestId('map-pan');
  async function send(name, event) {
    const still = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
    act(() => DeviceEventEmitter.emit(name, { handlerTag, ...still, ...event }));
    await settle();
  }
  const change = (oldState, state) => send('onGestureHandlerStateChange', { oldState, state });

  await change(State.UNDETERMINED, State.BEGAN);
  await change(State.BEGAN, State.ACTIVE);
  const start = placeOf('pin-1');
  for (const translationY of [20, 150]) {
    await send('onGestureHandlerEvent', { state: State.ACTIVE, translationY });
  }
  expect(placeOf('pin-1').y).toBeCloseTo(start.y + 150);
  expect(line()).toBe(before);
  await change(State.ACTIVE, State.END);
  expect(line()).not.toBe(before);
});
