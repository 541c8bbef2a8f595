import PropTypes from 'prop-types';
import { useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { draggableRowStyles as styles } from '../../styles/editor';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';

const STEPS = { decrement: -1, increment: 1 };
const STEP_ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

/**
 * A row with a handle that drags it up or down. `onDrag` and `onDrop` get the number of rows moved;
 * `shift` moves this row aside by a row while another one passes.
 */
export function DraggableRow({
  height,
  place,
  count,
  shift,
  isLifted,
  onDrag,
  onDrop,
  children,
  testID,
}) {
  const [dragged] = useState(() => new Animated.Value(0));
  const rowsMoved = (event) => Math.round(event.translationY / height);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .withTestId(testID)
    .onUpdate((event) => {
      dragged.setValue(event.translationY);
      onDrag(rowsMoved(event));
    })
    .onEnd((event, wasReleased) => {
      dragged.setValue(0);
      onDrop(wasReleased ? rowsMoved(event) : 0);
    });

  return (
    <Animated.View
      style={[
        styles.row,
        isLifted && styles.lifted,
        { transform: [{ translateY: dragged }, { translateY: shift * height }] },
      ]}
    >
      {children}
      <GestureDetector gesture={drag}>
        <View
          accessible
          // VoiceOver does not take `role="slider"` for something to swipe up and down.
          accessibilityRole="adjustable"
          aria-label={`Reorder photo ${place}`}
          aria-valuemin={1}
          aria-valuemax={count}
          aria-valuenow={place}
          aria-valuetext={`${place} of ${count}`}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={(event) => onDrop(STEPS[event.nativeEvent.actionName])}
          collapsable={false}
          style={styles.handle}
          testID={testID}
        >
          <Icon name="reorder-three" size={26} color={colors.secondary} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

DraggableRow.propTypes = {
  height: PropTypes.number.isRequired,
  place: PropTypes.number.isRequired,
  count: PropTypes.number.isRequired,
  shift: PropTypes.number.isRequired,
  isLifted: PropTypes.bool,
  onDrag: PropTypes.func.isRequired,
  onDrop: PropTypes.func.isRequired,
  children: PropTypes.node,
  testID: PropTypes.string,
};
