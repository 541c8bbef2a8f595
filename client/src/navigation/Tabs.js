import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { colors, fonts } from '../theme';
import { TABS } from './screens';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 56;

const toTabOptions = ({ name, icon }) => ({
  tabBarButtonTestID: `tab-${name.toLowerCase()}`,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

export function Tabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 11, fontWeight: 'normal' },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={toTabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
}
