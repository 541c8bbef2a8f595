import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';
import { listenToApi, probeBackend } from '../services/api/request';

const PROBE_MS = 3000;

/** `isOnline` is false while the device is offline or the backend is away. */
export const useNetwork = create(() => ({ isOnline: true }));

/** How often the connection has come back. */
export const useReconnections = create(() => 0);
useNetwork.subscribe(({ isOnline }, before) => {
  if (isOnline && !before.isOnline) useReconnections.setState((count) => count + 1);
});

function setOnline(isOnline) {
  if (useNetwork.getState().isOnline !== isOnline) useNetwork.setState({ isOnline });
}

listenToApi({ onReach: setOnline });

/** Keeps `isOnline` up to date between requests. Returns a function that stops it. */
export function watchNetwork() {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) probeBackend();
    else setOnline(false);
  });
  const timer = setInterval(() => useNetwork.getState().isOnline || probeBackend(), PROBE_MS);
  return () => {
    subscription.remove();
    clearInterval(timer);
  };
}
