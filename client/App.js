import { useFonts } from 'expo-font';
import { Providers } from './src/components/common/Providers';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LoadingScreen } from './src/screens/LoadingScreen';
import { fontFiles } from './src/theme/fontFiles';

export function App() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  return <Providers>{hasFonts || fontError ? <RootNavigator /> : <LoadingScreen />}</Providers>;
}
