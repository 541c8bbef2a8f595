import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { drawerStyles as styles } from '../../styles/editor';

// How far a flick carries on, in seconds of its speed.
const FLING_S = 0.15;

function slide(height, toValue) {
  Animated.timing(height, { toValue, duration: 180, useNativeDriver: false }).start();
}

/** The sheet over the map. Dragged by its `head`, it comes to rest at one of `heights`. */
export function Drawer({ heights, level, onLevelChange, head, children }) {
  const resting = heights[level];
  const [height] = useState(() => new Animated.Value(resting));
  useEffect(() => slide(height, resting), [height, resting]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .withTestId('drawer')
    .onUpdate((event) =>
      height.setValue(clamp(resting - event.translationY, heights.low, heights.high)),
    )
    .onEnd((event) => {
      const aim = resting - event.translationY - event.velocityY * FLING_S;
      const nearest = minBy(Object.keys(heights), (each) => Math.abs(heights[each] - aim));
      slide(height, heights[nearest]);
      onLevelChange(nearest);
    });

  return (
    <Animated.View style={[styles.drawer, { height }]} testID="drawer">
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.head}>
          <View style={styles.grip} />
          {head}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

Drawer.propTypes = {
  heights: PropTypes.objectOf(PropTypes.number).isRequired,
  level: PropTypes.oneOf(['low', 'middle', 'high']).isRequired,
  onLevelChange: PropTypes.func.isRequired,
  head: PropTypes.node,
  children: PropTypes.node,
};
