import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import styled, { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { ServicesContext } from '../services/ServicesContext';
import NoticeToast from '../ui/components/NoticeToast';
import Spinner from '../ui/components/Spinner';
import { darkTheme } from '../ui/theme';
import MainTabs from './MainTabs';

const { accent, page, bar, text, border } = darkTheme;
const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: accent, background: page, card: bar, text, border },
};

/** The whole app, on the services of an entry point. */
export default function Shell({ services }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const isErasing = useStore(services.eraser.store, (state) => state.isErasing);

  useEffect(() => {
    services.storage.statesLoaded().then(() => setIsLoaded(true));
  }, [services]);

  return (
    <Root>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queries}>
            <ThemeProvider theme={darkTheme}>
              <StatusBar style="light" />
              {isErasing && <MiddleSpinner />}
              {isLoaded && !isErasing && (
                <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                  <MainTabs />
                </NavigationContainer>
              )}
              <NoticeToast />
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </Root>
  );
}

const Root = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${page};
`;

const MiddleSpinner = styled(Spinner)`
  flex: 1;
`;
