import { BackHandler } from 'react-native';

/** Calls `goBack` for Android's back button, until the returned function is called. */
export function listenForBack(goBack) {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => listener.remove();
}
