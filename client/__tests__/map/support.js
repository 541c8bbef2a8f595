import { act, fireEvent, screen } from '@testing-library/react-native';
import { distanceKm } from '#core/geo';
import { RouteMap } from '../../src/components/map/RouteMap';
import { renderInApp } from '../support/render';

export const SIZE = { width: 390, height: 800 };
export const INSETS = { top: 60, bottom: 200 };

export const ROME = { name: 'Rome', lat: 41.9, lon: 12.48 };
export const VATICAN = { name: 'Vatican', lat: 41.902, lon: 12.454 };
export const FLORENCE = { name: 'Florence', lat: 43.77, lon: 11.26 };
export const VENICE = { name: 'Venice', lat: 45.434, lon: 12.339 };

/** Florence with six photos, taken 200 m apart on a zigzag from west to east. */
export const FLORENCE_ON_FOOT = {
  ...FLORENCE,
  photos: [-3, -2, -1, 1, 2, 3].map((step) => ({
    lat: FLORENCE.lat + (step % 2) * 0.001,
    lon: FLORENCE.lon + step * 0.002,
  })),
};

/**
 * A route through places. A place's `leg` holds the fields of the leg that reaches it, and its
 * `photos` are positions.
 */
export function routeThrough(...places) {
  const items = {};
  const stops = places.map(({ leg: _, photos = [], ...place }, order) => {
    const shotIds = photos.map((position, at) => {
      const id = `p${order}.${at}`;
      items[id] = { id, placement: 'gps', takenAt: at, ...position };
      return id;
    });
    return { ...place, id: `s${order}`, order, shotIds, bestIds: shotIds.slice(0, 1) };
  });
  const legs = stops.slice(1).map((to, order) => ({
    id: `s${order}>${to.id}`,
    fromStopId: stops[order].id,
    toStopId: to.id,
    mode: 'car',
    distanceKm: distanceKm(stops[order], to),
    isOvernight: false,
    ...places[order + 1].leg,
  }));
  return { id: 'trip', stops, legs, items };
}

/** Lets flights end and tiles load. The test must use fake timers. */
export async function settle() {
  for (let turn = 0; turn < 4; turn++) await act(() => jest.advanceTimersByTimeAsync(700));
}

/** Renders and lays out a map. Resolves to a function that changes its props. */
export async function showMap(props) {
  const element = (changes) => <RouteMap insets={INSETS} {...props} {...changes} />;
  renderInApp(element());
  fireEvent(screen.getByTestId('route-map'), 'layout', { nativeEvent: { layout: SIZE } });
  await settle();
  return (changes) => {
    screen.rerender(element(changes));
    return settle();
  };
}

export async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

export const pinIds = () => screen.queryAllByTestId(/^pin-/).map(({ props }) => props.testID);
