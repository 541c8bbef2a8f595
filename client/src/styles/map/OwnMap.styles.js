import { Platform, StyleSheet } from 'react-native';
import { card, radius, space, text, TOUCH_SIZE } from '../../theme';

const CALLOUT_ROOM = 220;

export const styles = StyleSheet.create({
  fill: StyleSheet.absoluteFillObject,
  layer: {
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    // Or the browser paints every shape again on each frame of a move.
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
  markers: { pointerEvents: 'box-none' },
  marker: { left: -TOUCH_SIZE / 2, position: 'absolute', top: -TOUCH_SIZE / 2 },
  onTop: { zIndex: 1 },
  draft: { pointerEvents: 'none', top: 2 - TOUCH_SIZE, zIndex: 2 },
  calloutRoom: {
    alignItems: 'center',
    bottom: TOUCH_SIZE,
    left: (TOUCH_SIZE - CALLOUT_ROOM) / 2,
    pointerEvents: 'none',
    position: 'absolute',
    width: CALLOUT_ROOM,
  },
  callout: {
    ...card,
    borderRadius: radius.chip,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  calloutText: text.label,
});
