import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { toScreen } from '#core/map';
import { viewShape } from '../../../drawing/map/shapes';
import { ownMapStyles as styles } from '../../../styles/map';

/** Keeps what was drawn for one view in place under the moving camera, by a transform alone. */
export function Following({ camera, drawn, isScaled = true, style, children }) {
  const view = useStore(camera, (state) => state.view);
  const { width, height } = drawn;
  const { x, y } = toScreen(view, drawn);
  const transform = [
    { translateX: x - width / 2 },
    { translateY: y - height / 2 },
    { scale: isScaled ? 2 ** (view.zoom - drawn.zoom) : 1 },
  ];
  return <View style={[styles.layer, style, { width, height, transform }]}>{children}</View>;
}

Following.propTypes = {
  camera: PropTypes.object.isRequired,
  drawn: viewShape.isRequired,
  isScaled: PropTypes.bool,
  style: PropTypes.any,
  children: PropTypes.node,
};
