import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ShelfBar from './components/ShelfBar';
import ShelfScreen from './ShelfScreen';

const Tabs = createBottomTabNavigator();
const renderBar = (props) => <ShelfBar {...props} />;

export default function LibraryScreen() {
  return (
    <Tabs.Navigator
      tabBar={renderBar}
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tabs.Screen name="Routes" component={ShelfScreen} initialParams={{ kind: 'routes' }} />
      <Tabs.Screen name="Tracks" component={ShelfScreen} initialParams={{ kind: 'tracks' }} />
    </Tabs.Navigator>
  );
}
