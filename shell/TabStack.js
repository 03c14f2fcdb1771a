import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from 'react-error-boundary';
import { type } from '../ui/theme';
import BrokenScreen from './BrokenScreen';

const Stack = createNativeStackNavigator();

const OPTIONS = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: type.section[0], fontWeight: '800' },
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
};

const guarded = ({ children }) => (
  <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
);

export default function TabStack({ screens }) {
  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={guarded}>
      {Object.entries(screens).map(([name, { load, title }]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={() => load().default}
          options={{ title, headerShown: Boolean(title) }}
        />
      ))}
    </Stack.Navigator>
  );
}
