import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { Providers } from './src/components/common/Providers';
import { useOfflinePacks } from './src/components/map/useOfflinePacks';
import { prepareForOffline } from './src/components/video/VideoStage';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LoadingScreen } from './src/screens/LoadingScreen';
import { prepareDecoder } from './src/services/device/pictures';
import { preloadDevicePlaces } from './src/services/places';
import { watchNetwork } from './src/stores/network';
import { restoreSession, useSession, watchSession } from './src/stores/session';
import { fontFiles } from './src/theme/fontFiles';

/** Fetches what offline use needs, which any earlier would compete with the first screen's fonts. */
function ReadyApp() {
  useOfflinePacks();
  useEffect(() => {
    prepareForOffline();
    prepareDecoder();
    preloadDevicePlaces();
  }, []);
  return <RootNavigator />;
}

export function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isRestored = useSession((state) => state.isRestored);

  useEffect(() => {
    restoreSession();
    return watchNetwork();
  }, []);
  useEffect(watchSession, []);

  const isReady = isRestored && (hasFonts || fontError);
  return <Providers>{isReady ? <ReadyApp /> : <LoadingScreen />}</Providers>;
}
