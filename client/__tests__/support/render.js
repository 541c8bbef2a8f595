import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Providers } from '../../src/components/common/Providers';

const Stack = createNativeStackNavigator();

function Destination({ route }) {
  return <Text testID="destination">{JSON.stringify([route.name, route.params ?? null])}</Text>;
}

export const renderInApp = (element) => render(element, { wrapper: Providers });

/** Renders one screen in a navigator. Each name in `leadsTo` shows where the screen went. */
export function renderScreen(Screen, { params, leadsTo = [] } = {}) {
  return renderInApp(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="UnderTest" component={Screen} initialParams={params} />
        {leadsTo.map((name) => (
          <Stack.Screen key={name} name={name} component={Destination} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
}
