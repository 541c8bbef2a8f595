import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { Providers } from './src/components/common/Providers';
import { useOfflinePacks } from './src/map/useOfflinePacks';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LoadingScreen } from './src/screens/LoadingScreen';
import { preloadDevicePlaces } from './src/services/places';
import { watchNetwork } from './src/stores/network';
import { restoreSession, useSession } from './src/stores/session';
import { fontFiles } from './src/theme/fontFiles';
import { prepareForOffline } from './src/video/VideoStage';

export function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isRestored = useSession((state) => state.isRestored);

  useOfflinePacks();
  useEffect(() => {
    restoreSession();
    prepareForOffline();
    preloadDevicePlaces();
    return watchNetwork();
  }, []);

  const isReady = isRestored && (hasFonts || fontError);
  return <Providers>{isReady ? <RootNavigator /> : <LoadingScreen />}</Providers>;
}
