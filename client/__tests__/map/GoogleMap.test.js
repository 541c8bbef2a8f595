import { act, fireEvent, screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { PixelRatio, Platform } from 'react-native';
import MapView, { measureMarker } from 'react-native-maps';
import { MAP_STYLES } from '../../src/drawing/map/styles';
import { useNetwork } from '../../src/stores/network';
import {
  FLORENCE,
  FLORENCE_ON_FOOT,
  pinIds,
  press,
  ROME,
  routeThrough,
  settle,
  showMap,
  VATICAN,
  VENICE,
} from './support';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

jest.mock('../../src/services/tripPictures', () => ({
  tripPictureUri: async (_, { id }) => `file:///${id}.jpg`,
}));

beforeEach(() => {
  jest.useFakeTimers();
  MapView.mounted = [];
  Constants.expoConfig.extra.hasGoogleMaps = true;
  useNetwork.setState({ isOnline: true });
});

const ROUTE = routeThrough(ROME, VATICAN, VENICE);
const map = () => MapView.mounted.at(-1);
const markers = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.nativeID === 'marker');

async function moveByHand(camera) {
  act(() => map().restAt(camera, { isGesture: true }));
  await settle();
}

test('without a key Google is never mounted', async () => {
  Constants.expoConfig.extra.hasGoogleMaps = false;
  await showMap({ route: ROUTE });
  expect(MapView.mounted).toEqual([]);
  expect(screen.getByTestId('own-map')).toBeOnTheScreen();
});

test('opens on the route, in the colours of the style', async () => {
  const mapStyle = MAP_STYLES[1];
  await showMap({ route: ROUTE, mapStyle });
  expect(map().camera.center.latitude).toBeCloseTo(43.6, 0);
  expect(map().props.provider).toBe('google');
  expect(map().props.customMapStyle).toContainEqual({
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: mapStyle.colors.water }],
  });
  expect(screen.getAllByTestId('map-line-car')[1].props).toMatchObject({
    geodesic: true,
    strokeColor: mapStyle.colors.route,
  });
});

test('a cluster comes apart without a marker coming or going', async () => {
  await showMap({ route: ROUTE });
  const count = markers().length;
  expect(pinIds()).toEqual(['pin-0', 'pin-2']);
  await press('pin-0');
  expect(pinIds()).toEqual(['pin-0', 'pin-1', 'pin-2']);
  expect(markers()).toHaveLength(count);
  expect(markers().filter(({ props }) => props.tracksViewChanges)).toEqual([]);
  expect(MapView.mounted).toHaveLength(1);
});

test('reports presses on pins, legs and the ground', async () => {
  const handlers = { onStopPress: jest.fn(), onLegPress: jest.fn(), onMapPress: jest.fn() };
  await showMap({ route: ROUTE, ...handlers });
  await press('pin-2');
  await press('map-leg-car');
  const coordinate = { latitude: 44, longitude: 11 };
  fireEvent.press(screen.getByTestId('google-map'), { nativeEvent: { coordinate } });
  expect(handlers.onStopPress.mock.calls).toEqual([['s2']]);
  expect(handlers.onLegPress.mock.calls).toEqual([[ROUTE.legs[1]]]);
  expect(handlers.onMapPress.mock.calls).toEqual([[{ lat: 44, lon: 11 }]]);
});

test('the zoom buttons start from where the user left the map', async () => {
  await showMap({ route: ROUTE });
  await moveByHand({ center: { latitude: 60, longitude: 10 }, zoom: 5 });
  await press('map-zoom-in');
  expect(map().camera).toMatchObject({
    center: { latitude: expect.closeTo(60), longitude: expect.closeTo(10) },
    zoom: expect.closeTo(6),
  });
});

test('a new stop mounts the map anew where it was, and a draft pin does not', async () => {
  const update = await showMap({ route: ROUTE });
  await moveByHand({ zoom: 5 });
  await update({ draftPin: FLORENCE });
  expect(MapView.mounted).toHaveLength(1);
  await update({ route: routeThrough(ROME, VATICAN, FLORENCE, VENICE) });
  expect(MapView.mounted).toHaveLength(2);
  expect(map().camera.zoom).toBeCloseTo(5);
});

test('dashes a walk in each system’s own unit', async () => {
  await showMap({ route: routeThrough(ROME, { ...VATICAN, leg: { mode: 'walking' } }) });
  const [dash] = screen.getByTestId('map-line-walking').props.lineDashPattern;
  const metresPerPoint =
    (40_030_000 * Math.cos((41.9 * Math.PI) / 180)) / 2 ** (map().camera.zoom + 8);
  expect(dash).toBeCloseTo(6 * (Platform.OS === 'ios' ? metresPerPoint : PixelRatio.get()), 1);
});

test('offline, the own map takes over at the same view', async () => {
  await showMap({ route: ROUTE });
  await press('pin-0');
  act(() => useNetwork.setState({ isOnline: false }));
  await settle();
  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(pinIds()).toEqual(['pin-0', 'pin-1']);
});

test('a trail gets its pictures without a marker coming or going', async () => {
  const onPhotoPress = jest.fn();
  const update = await showMap({ route: routeThrough(ROME, FLORENCE_ON_FOOT), onPhotoPress });
  const count = markers().length;
  expect(screen.getByTestId('map-trail').props.coordinates).toHaveLength(6);
  expect(screen.queryByTestId('map-photo')).toBeNull();
  await update({ selectedStopId: 's1' });
  expect(screen.getAllByTestId('map-photo')).toHaveLength(6);
  expect(markers()).toHaveLength(count);
  fireEvent.press(screen.getByLabelText('Photo 3 of 6 at Florence'));
  expect(onPhotoPress.mock.calls).toEqual([['p1.2']]);
});

test('a marker is copied again when its picture arrives late', async () => {
  await showMap({ route: routeThrough(FLORENCE_ON_FOOT) });
  const pin = () => screen.getByTestId('pin-0');
  expect(pin().props.tracksViewChanges).toBe(false);
  fireEvent(within(pin()).getByTestId('photo-picture'), 'display');
  expect(pin().props.tracksViewChanges).toBe(true);
});

test.each([2, 2.625, 3.5])('markers are whole and centred at %s pixels a point', async (ratio) => {
  const density = jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
  await showMap({ route: routeThrough(FLORENCE_ON_FOOT) });
  for (const marker of [screen.getByTestId('pin-0'), screen.getAllByTestId('map-photo')[0]]) {
    const { copied, view, drawn } = measureMarker(marker);
    expect(view).toBeCloseTo(copied);
    expect(drawn).toBeLessThanOrEqual(copied + 1e-9);
    expect(drawn).toBeGreaterThanOrEqual(Math.min(44, copied) - 1e-9);
  }
  density.mockRestore();
});
