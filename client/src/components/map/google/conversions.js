import { PixelRatio, Platform } from 'react-native';
import {
  centreView,
  kmPerPixel,
  nearestCopy,
  project,
  toWorld,
  unproject,
  zoomForWorldPixels,
} from '#core/map';
import { findMapMiddle } from '../framing';

// Google's camera and region both describe the part of the map inside its padding.

const MOST_DASHES = 500;

export function toCoordinate(point) {
  const { lat, lon } = unproject(point);
  return { latitude: lat, longitude: lon };
}

export function toGoogleCamera(view, insets) {
  const middle = toWorld(view, findMapMiddle(view, insets));
  return { center: toCoordinate(middle), zoom: view.zoom, heading: 0, pitch: 0 };
}

/** The view that a region shows. Its height gives the zoom, since its width stops at 360°. */
export function viewOfRegion({ latitude, longitude, latitudeDelta }, before, insets) {
  const [north, south] = [1, -1].map((side) =>
    project({ lat: latitude + (side * latitudeDelta) / 2, lon: longitude }),
  );
  const zoom = zoomForWorldPixels(
    (before.height - insets.top - insets.bottom) / (south.y - north.y),
  );
  const middle = { x: nearestCopy(north.x, before.x), y: (north.y + south.y) / 2 };
  return centreView({ ...before, zoom }, middle, insets);
}

/**
 * Android measures dashes in the screen's pixels. iOS measures them in metres and makes an object
 * of each, so there a long leg gets longer dashes.
 */
export function toDashPattern(dash, view, leg) {
  if (Platform.OS === 'android') return dash.map((length) => length * PixelRatio.get());
  const km = Math.max(kmPerPixel(view), leg.distanceKm / MOST_DASHES / dash[0]);
  return dash.map((length) => length * km * 1000);
}
