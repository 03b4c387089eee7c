import { useEffect, useMemo, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastHost } from './components/feedback/ToastHost';
import { ToastProvider } from './components/feedback/ToastProvider';
import { I18nProvider } from './i18n/I18nProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';
import { StartupScreen } from './screens/startup/StartupScreen';
import { PlatformContext, useServices, type PlatformDependencies } from './services/platformContext';
import { useAppSelector } from './store/hooks';
import { selectSettings } from './store/settingsSlice';
import { createStore } from './store/store';
import { darkTheme, lightTheme } from './theme/theme';

export function App({ services, nativeComponents }: PlatformDependencies) {
  const dependencies = useMemo(() => ({ services, nativeComponents }), [services, nativeComponents]);
  const [store, setStore] = useState(() => createStore(services));
  const { SafeAreaProvider } = nativeComponents;
  return (
    <PlatformContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            <I18nProvider languageTag={services.locale.languageTag}>
              <StoreProvider store={store}>
                <ThemedApp onResetStore={() => setStore(createStore(services))} />
              </StoreProvider>
            </I18nProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

function ThemedApp({ onResetStore }: { onResetStore: () => void }) {
  const { crashReporter, systemAppearance } = useServices();
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [systemAppearance, appearance]);

  function renderCrashScreen(resetError: () => void) {
    // A new store repeats startup, which offers to continue an unfinished draft.
    function restartApp() {
      onResetStore();
      resetError();
    }
    return <CrashScreen onRetry={restartApp} />;
  }

  return (
    <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary onError={crashReporter.reportError} renderFallback={renderCrashScreen}>
        <ToastProvider>
          <StartupScreen>
            <RootNavigator />
          </StartupScreen>
          <ToastHost />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
