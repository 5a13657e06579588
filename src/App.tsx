import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext, useActions, useStoreState, type AppDependencies } from './context/AppContext';
import { FormatsProvider } from './context/FormatsContext';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/failure/FailureScreen';
import { fontAssets } from './theme/fonts';
import { ThemeContext } from './theme/ThemeContext';

const AppContent = (): ReactNode => {
  const { activate } = useActions();
  const loadStatus = useStoreState((state) => state.loadStatus);
  const themePreference = useStoreState((state) => state.settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);
  useAppLifecycle();

  // The keyboard and the system pickers follow the chosen theme too.
  useEffect(
    () => Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference),
    [themePreference],
  );

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeContext value={themePreference === 'system' ? systemTheme : themePreference}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen cause="crash" onRetry={async () => resetErrorBoundary()} />
        )}
      >
        {loadStatus === 'failed' ? (
          <FailureScreen cause="load" onRetry={activate} />
        ) : (
          <FormatsProvider>
            <RootNavigator />
          </FormatsProvider>
        )}
      </ErrorBoundary>
    </ThemeContext>
  );
};

export const App = ({ store, services }: AppDependencies): ReactNode => {
  const dependencies = useMemo(() => ({ store, services }), [store, services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppContext value={dependencies}>
              <AppContent />
            </AppContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
