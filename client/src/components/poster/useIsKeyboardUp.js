import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useIsKeyboardUp() {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}
