import Constants from 'expo-constants';
import { Platform } from 'react-native';

const BACKEND_PORT = 3000;

/** In development the backend runs on the machine that serves the app's code. */
function developmentUrl() {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${BACKEND_PORT}`;
}

function findApiUrl() {
  // The built web app is served by the backend itself.
  if (Platform.OS === 'web' && !__DEV__) return globalThis.location.origin;
  return Constants.expoConfig?.extra?.apiUrl?.replace(/\/+$/, '') || developmentUrl();
}

export const API_URL = findApiUrl();
