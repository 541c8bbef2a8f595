import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { LoadingScreen } from '../screens/LoadingScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { useSession } from '../stores/session';
import { navigationTheme } from '../theme/libraryThemes';
import { finderScreens } from './finderScreens';
import { linkingFrom } from './linking';
import { pickingScreens } from './pickingScreens';
import { posterScreens } from './posterScreens';
import { publicScreens, socialScreens } from './socialScreens';
import { studioScreens } from './studioScreens';
import { Tabs } from './Tabs';
import { tripScreens } from './tripScreens';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Trip Route' };

const VISITOR_SCREENS = { SignIn: SignInScreen, ...publicScreens };
const NEWCOMER_SCREENS = { ProfileSetup: ProfileSetupScreen };
const TRAVELLER_SCREENS = {
  Tabs,
  ...tripScreens,
  ...pickingScreens,
  ...finderScreens,
  ...studioScreens,
  ...posterScreens,
  ...socialScreens,
  ...publicScreens,
};

function screensFor({ user }) {
  if (!user) return VISITOR_SCREENS;
  return user.handle ? TRAVELLER_SCREENS : NEWCOMER_SCREENS;
}

export function RootNavigator() {
  const screens = useSession(screensFor);
  // A public page stays open through a sign-in, but not through the end of a session.
  const sessionKey = useSession((state) => String(state.endedCount));
  const linking = useMemo(() => linkingFrom(Object.keys(screens)[0]), [screens]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      fallback={<LoadingScreen />}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} navigationKey={sessionKey} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
