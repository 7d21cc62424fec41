import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { useAppSelector } from './hooks/useAppStore';
import { useDayRollover } from './hooks/useDayRollover';
import { ServicesContext } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { createI18n } from './i18n/createI18n';
import { getDeviceLanguage } from './i18n/deviceLocale';
import { resolveLanguage } from './i18n/languages';
import { RootNavigator } from './navigation/RootNavigator';
import { AppLock } from './screens/lock/AppLock';
import { StartupErrorScreen } from './screens/startup/StartupErrorScreen';
import type { Services } from './services/Services';
import { fontAssets } from './theme/fontAssets';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  services: Services;
}

void preventAutoHideAsync();

function JournalRoot(): ReactNode {
  const language = useAppSelector((state) => resolveLanguage(state.settings.language));
  const i18n = useMemo(() => createI18n(language), [language]);
  useDayRollover();

  return (
    <I18nextProvider i18n={i18n}>
      <AppLock>
        <RootNavigator />
        <ToastHost />
      </AppLock>
    </I18nextProvider>
  );
}

/** Keeps the splash screen up until the fonts and the journal have loaded or failed. */
function StartupGate(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { state, retryStartup } = useStartup();
  const isLoading = state.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'failed') {
    return (
      <I18nextProvider i18n={createI18n(getDeviceLanguage())}>
        <StartupErrorScreen error={state.error} onRetry={retryStartup} />
      </I18nextProvider>
    );
  }
  return (
    <StoreProvider store={state.store}>
      <JournalRoot />
    </StoreProvider>
  );
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ServicesContext value={services}>
              <StatusBar style="auto" />
              <StartupGate />
            </ServicesContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
