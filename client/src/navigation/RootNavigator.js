import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { navigationTheme } from '../theme/libraryThemes';
import { finderScreens } from './finderScreens';
import { pickingScreens } from './pickingScreens';
import { posterScreens } from './posterScreens';
import { socialScreens } from './socialScreens';
import { studioScreens } from './studioScreens';
import { Tabs } from './Tabs';
import { tripScreens } from './tripScreens';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs,
  ...tripScreens,
  ...pickingScreens,
  ...finderScreens,
  ...studioScreens,
  ...posterScreens,
  ...socialScreens,
};

export function RootNavigator() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
