import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { POSTER_ASPECT } from '../../drawing/posters/Poster';
import { fittedPosterStyles as styles } from '../../styles/poster';
import { space } from '../../theme';

/** Calls its child with the largest width at which a poster fits the room that is left. */
export function FittedPoster({ children, testID }) {
  const [width, setWidth] = useState(0);
  const measure = ({ nativeEvent: { layout } }) =>
    setWidth(Math.floor(Math.min(layout.width, layout.height * POSTER_ASPECT) - space.lg));
  return (
    <View style={styles.room} onLayout={measure} testID={testID}>
      {width > 0 ? <View style={[styles.sheet, { width }]}>{children(width)}</View> : null}
    </View>
  );
}

FittedPoster.propTypes = { children: PropTypes.func.isRequired, testID: PropTypes.string };
