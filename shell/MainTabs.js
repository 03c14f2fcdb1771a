import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../ui/components/Icon';
import { darkTheme, size, type } from '../ui/theme';
import { TABS } from './screens';
import TabStack from './TabStack';

const Tabs = createBottomTabNavigator();

function tabOptions({ title, icon, screens }, route) {
  const inFront = screens[getFocusedRouteNameFromRoute(route)];
  return {
    ...(inFront?.hidesTabs && { tabBarStyle: { display: 'none' } }),
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={color} />
    ),
  };
}

export default function MainTabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height: size.tabBar + bottom },
        tabBarLabelStyle: { fontSize: type.caption[0] },
        tabBarActiveTintColor: darkTheme.text,
        tabBarInactiveTintColor: darkTheme.muted,
      }}
    >
      {Object.entries(TABS).map(([name, tab]) => (
        <Tabs.Screen key={name} name={name} options={({ route }) => tabOptions(tab, route)}>
          {() => <TabStack screens={tab.screens} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
