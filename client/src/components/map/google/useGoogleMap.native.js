import Constants from 'expo-constants';
import { useNetwork } from '../../../stores/network';
import { GoogleMap } from './GoogleMap';

/** The Google map, or null without a key (which would crash Android) or without a connection. */
export function useGoogleMap() {
  const isOnline = useNetwork((network) => network.isOnline);
  return isOnline && Constants.expoConfig?.extra?.hasGoogleMaps ? GoogleMap : null;
}
