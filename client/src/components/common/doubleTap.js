// The second tap of a double tap must do nothing: neither repeat the first, nor press what has just
// come under the finger. Every button guards its presses here.
import { View } from 'react-native';
import { create } from 'zustand';
import { doubleTapStyles as styles } from '../../styles/common';

const DOUBLE_TAP_MS = 350;
const REACH = styles.shield.width / 2;

const useFirstTap = create(() => ({ tap: null, isShielded: false, timer: null }));

/** Where and when a finger or a mouse pressed. A keyboard or a screen reader gives no place. */
function readTap(event) {
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return x ? { x, y, at: timestamp ?? timeStamp } : null;
}

// Goes by the taps' own times, since a phone delivers the second one late while it is busy.
const isSecondTap = (tap, first) =>
  first !== null &&
  tap.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(tap.x - first.x, tap.y - first.y) < REACH;

function shield(tap) {
  clearTimeout(useFirstTap.getState().timer);
  const timer = setTimeout(() => useFirstTap.setState({ isShielded: false }), DOUBLE_TAP_MS);
  useFirstTap.setState({ tap, isShielded: true, timer });
}

/** `onPress`, deaf to a double tap's second half. One that `repeats` takes quick taps of its own. */
export function guardPress(onPress, repeats) {
  if (!onPress) return undefined;
  return (event) => {
    const tap = readTap(event);
    if (tap && isSecondTap(tap, useFirstTap.getState().tap)) return undefined;
    if (tap && !repeats) shield(tap);
    return onPress(event);
  };
}

/** Covers the place of the last tap for a moment, for the sake of what is no button: the map. */
export function DoubleTapShield() {
  const { tap, isShielded } = useFirstTap();
  if (!isShielded) return null;
  const place = { left: tap.x - REACH, top: tap.y - REACH };
  return <View collapsable={false} style={[styles.shield, place]} />;
}
