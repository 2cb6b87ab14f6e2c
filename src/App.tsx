import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ErrorBoundary } from './components/ErrorBoundary';
import { createRuntime } from './createRuntime';
import { FavouritesSync } from './features/favourites/FavouritesSync';
import { useLanguage } from './hooks/app/useLanguage';
import { useQueryLifecycle } from './hooks/app/useQueryLifecycle';
import { useRealtimeLifecycle } from './hooks/realtime/useRealtimeLifecycle';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, useServices } from './services/context';
import type { Adapters } from './services/device/adapters';
import { ThemeProvider } from './theme';
import { useAppFonts } from './theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

/** Mounts once the stored state has been read. */
function AppContent(): ReactElement | null {
  const { queryCache } = useServices();
  const language = useLanguage();
  const isReady = useAppFonts();
  useQueryLifecycle();
  useRealtimeLifecycle();

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    // Corrupt cached data would crash the same screen again, so a reset discards the cache.
    <ErrorBoundary onReset={() => queryCache.removeQueries()}>
      <OverlayProvider>
        <ToastProvider>
          <RootNavigator />
          <FavouritesSync />
        </ToastProvider>
      </OverlayProvider>
    </ErrorBoundary>
  );
}

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
}

export function App({ apiUrl, adapters }: AppProps): ReactElement {
  const [{ services, store, persistor }] = useState(() => createRuntime(apiUrl, adapters));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryCache.client}>
            <StoreProvider store={store}>
              <PersistGate persistor={persistor}>
                <ThemeProvider>
                  <AppContent />
                </ThemeProvider>
              </PersistGate>
            </StoreProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
