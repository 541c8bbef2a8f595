import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const RISE_PX = 48;
const RISE_MS = 300;

/** The style that lifts a new sheet into place. */
export function useRise() {
  const [translateY] = useState(() => new Animated.Value(RISE_PX));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE_MS,
      easing: Easing.out(Easing.exp),
      useNativeDriver: false,
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return { transform: [{ translateY }] };
}
