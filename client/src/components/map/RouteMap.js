import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { insetsShape, mapStyleShape } from '../../drawing/map/shapes';
import { MAP_STYLES } from '../../drawing/map/styles';
import { routeMapStyles as styles } from '../../styles/map';
import { FramedMap } from './FramedMap';

/** A route on a map that fills its parent. The route is fitted inside `insets`. */
export function RouteMap({ style, mapStyle = MAP_STYLES[0], insets = {}, ...rest }) {
  const [size, setSize] = useState(null);

  function measure({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // A screen that another covers measures as nothing on the web.
    if (width === 0 || height === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }

  return (
    <View
      testID="route-map"
      style={[styles.map, { backgroundColor: mapStyle.colors.water }, style]}
      onLayout={measure}
    >
      {size && <FramedMap size={size} mapStyle={mapStyle} insets={insets} {...rest} />}
    </View>
  );
}

RouteMap.propTypes = { style: PropTypes.any, mapStyle: mapStyleShape, insets: insetsShape };
