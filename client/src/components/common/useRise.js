import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const RISE_PX = 48;
// Lasts as long as the gap between the two taps of a double tap.
const RISE_MS = 300;

/** The `style` that lifts a new sheet into place, and whether it is still on its way. */
export function useRise() {
  const [translateY] = useState(() => new Animated.Value(RISE_PX));
  const [isRising, setRising] = useState(true);
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE_MS,
      easing: Easing.out(Easing.exp),
      useNativeDriver: false,
    });
    rise.start(() => setRising(false));
    return () => rise.stop();
  }, [translateY]);
  return { style: { transform: [{ translateY }] }, isRising };
}
