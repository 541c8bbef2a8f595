import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { POSTER_ASPECT } from '../../posters/Poster';
import { styles } from '../../styles/poster/Easel.styles';
import { space } from '../../theme';

/** Calls its child with the largest width at which a poster fits the room that is left. */
export function Easel({ children, testID }) {
  const [width, setWidth] = useState(0);
  const measure = ({ nativeEvent: { layout } }) =>
    setWidth(Math.floor(Math.min(layout.width, layout.height * POSTER_ASPECT) - space.lg));
  return (
    <View style={styles.easel} onLayout={measure} testID={testID}>
      {width > 0 ? <View style={[styles.sheet, { width }]}>{children(width)}</View> : null}
    </View>
  );
}

Easel.propTypes = { children: PropTypes.func.isRequired, testID: PropTypes.string };
