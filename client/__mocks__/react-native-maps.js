import { Component } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const Marker = (props) => <View nativeID="marker" {...props} />;
export const Polyline = (props) => <View nativeID="polyline" {...props} />;

/**
 * For a rendered marker, in points: the width of its `view`, of the widest thing `drawn` in it, and
 * of what is `copied` to the map. As in the library on the New Architecture, Android copies 100 of
 * the screen's pixels, whatever the view's size.
 */
export function measureMarker(marker) {
  const styles = marker
    .findAll(({ type }) => type === 'View')
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {});
  const [view, ...inner] = styles.map(({ width }) => width).filter(Number.isFinite);
  const scale = styles.find(({ transform }) => transform)?.transform[0].scale ?? 1;
  const copied = Platform.OS === 'android' ? 100 / PixelRatio.get() : view;
  return { view, drawn: Math.max(...inner) * scale, copied };
}

const rowOf = (latitude) => Math.asinh(Math.tan((latitude * Math.PI) / 180));
const latitudeOf = (row) => (Math.atan(Math.sinh(row)) * 180) / Math.PI;

/**
 * As in the library: Android takes no children and no commands before the map is ready, and a
 * region is the box inside the padding, centred halfway between its latitudes.
 */
export default class MapView extends Component {
  /** Every map that has been mounted, and the size that they lay out to. */
  static mounted = [];
  static size = { width: 390, height: 800 };

  state = { isReady: Platform.OS === 'ios' };
  camera = this.props.initialCamera;

  componentDidMount() {
    MapView.mounted.push(this);
    Promise.resolve().then(() => this.setState({ isReady: true }, this.props.onMapReady));
  }

  animateCamera(camera) {
    if (this.state.isReady) Promise.resolve().then(() => this.restAt(camera, { isGesture: false }));
  }

  restAt(camera, details) {
    this.camera = { ...this.camera, ...camera };
    const { center, zoom } = this.camera;
    const { top, bottom } = this.props.mapPadding;
    const world = 256 * 2 ** zoom;
    const reach = (Math.PI * (MapView.size.height - top - bottom)) / world;
    const [north, south] = [reach, -reach].map((by) => latitudeOf(rowOf(center.latitude) + by));
    const region = {
      latitude: (north + south) / 2,
      longitude: center.longitude,
      latitudeDelta: north - south,
      longitudeDelta: Math.min(360, (360 * MapView.size.width) / world),
    };
    this.props.onRegionChangeComplete(region, details);
  }

  render() {
    return this.state.isReady ? <View {...this.props} /> : <View style={this.props.style} />;
  }
}
