import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import difference from 'lodash/difference';
import { useMemo } from 'react';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { API_URL } from '../config';
import { LoadingScreen } from '../screens/LoadingScreen';
import { useSession } from '../stores/session';
import { navigationTheme } from '../theme/libraryThemes';
import { goBack } from '../utils/goBack';
import { SCREENS, TABS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Trip Route' };

const STACK = [{ name: 'Tabs', component: Tabs }, ...difference(SCREENS, TABS)];

const listPaths = (screens) =>
  Object.fromEntries(
    screens.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path]])),
  );

/** The addresses that open a screen, on the web and through the app's scheme on the phone. */
const createLinking = (initialRouteName) => ({
  prefixes: [createURL('/'), API_URL],
  // The provider's return belongs to the sign-in that is waiting for it.
  filter: (url) => !url.includes('://signed-in'),
  config: {
    initialRouteName,
    screens: { Tabs: { screens: listPaths(TABS) }, ...listPaths(STACK) },
  },
});

const guardScreen = ({ navigation, children }) => (
  <ErrorBoundary label="Go back" onLeave={() => goBack(navigation)}>
    {children}
  </ErrorBoundary>
);

function findRole({ user }) {
  if (!user) return 'visitor';
  return user.handle ? 'traveller' : 'newcomer';
}

export function RootNavigator() {
  const role = useSession(findRole);
  const screens = STACK.filter(({ openTo = ['traveller'] }) => openTo.includes(role));
  const firstScreen = screens[0].name;
  // A public page stays open through a sign-in, but not through the end of a session.
  const sessionKey = useSession((state) => String(state.endedCount));
  const linking = useMemo(() => createLinking(firstScreen), [firstScreen]);
  const navigation = useNavigationContainerRef();

  /** A newcomer's set-up lies over the public page that they came from, and leaves them on it. */
  function coverWithSetup() {
    if (role === 'newcomer' && navigation.getCurrentRoute().name !== 'ProfileSetup') {
      navigation.navigate('ProfileSetup');
    }
  }

  return (
    <NavigationContainer
      ref={navigation}
      onReady={coverWithSetup}
      onStateChange={coverWithSetup}
      theme={navigationTheme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      fallback={<LoadingScreen />}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} navigationKey={sessionKey} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
