import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { useNetwork } from '../../stores/network';
import { isRefusal } from '../../stores/remote';

const WATCH_MS = 4000;

/**
 * Reads a remote query again when its screen comes back into view, and every few seconds while it
 * is: a trip can grow or go private at any time. A sheet, which has no screen, is always in view.
 */
export function useWatch({ data, error, refetch }) {
  const navigation = useContext(NavigationContext);
  const isOnline = useNetwork((state) => state.isOnline);
  // Every page of a list is read again, so a long list is read less often.
  const everyMs = WATCH_MS * (data?.pages?.length ?? 1);
  // What never loaded says so, and waits for Try again or for the connection.
  const hasFailed = !data && Boolean(error) && !isRefusal(error);

  useEffect(() => {
    const read = () => void refetch({ cancelRefetch: false });
    const isInView = () =>
      navigation?.isFocused() !== false && AppState.currentState !== 'background';
    const timer = isOnline && !hasFailed && setInterval(() => isInView() && read(), everyMs);
    const stopListening = navigation?.addListener('focus', read);
    return () => {
      clearInterval(timer);
      stopListening?.();
    };
  }, [navigation, refetch, isOnline, hasFailed, everyMs]);
}
