import { useEffect } from 'react';
import { Platform } from 'react-native';
import { keepTypefaces } from '../../posters/prepare';
import { useNetwork } from '../../stores/network';

/** Lets a browser make posters offline. A phone has the typefaces already. */
export function useOfflineTypefaces() {
  const isOnline = useNetwork((network) => network.isOnline);
  useEffect(() => {
    // What fails now is tried again when the connection returns.
    if (Platform.OS === 'web' && isOnline) keepTypefaces().catch(() => {});
  }, [isOnline]);
}
