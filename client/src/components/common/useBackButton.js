import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the caller is mounted. The last one mounted wins. */
export function useBackButton(onBack) {
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current();
      return true;
    });
    return () => listener.remove();
  }, []);
}
