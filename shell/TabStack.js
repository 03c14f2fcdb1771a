import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type } from '../ui/theme';

const Stack = createNativeStackNavigator();

const OPTIONS = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: type.section[0], fontWeight: '800' },
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
};

export default function TabStack({ screens }) {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {Object.entries(screens).map(([name, { component, title }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, headerShown: Boolean(title) }}
        />
      ))}
    </Stack.Navigator>
  );
}
