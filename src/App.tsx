import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { FormatterContext } from './components/FormatterContext';
import { NativeViewsContext, type NativeViews } from './components/NativeViewsContext';
import { ThemeProvider } from './components/theme/ThemeProvider';
import { useAppFonts } from './components/theme/useAppFonts';
import { useTheme } from './components/theme/useTheme';
import { createRuntime, type Runtime } from './createRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppDispatch, useAppSelector } from './redux/hooks';
import { selectUnitSystem } from './redux/preferences';
import { loadStoredRecords } from './redux/store';
import type { DeviceAdapters } from './services/deviceAdapters';
import { ServicesContext, useServices } from './services/ServicesContext';
import { createFormatter } from './utils/format/formatter';

function AppContent() {
  const dispatch = useAppDispatch();
  const { clock } = useServices().adapters;
  const { isDark } = useTheme();
  const areFontsLoaded = useAppFonts();
  const unitSystem = useAppSelector(selectUnitSystem);
  const formatter = useMemo(() => createFormatter(unitSystem, clock), [unitSystem, clock]);
  const [loadResult, setLoadResult] = useState<{ error?: unknown } | null>(null);

  useEffect(() => {
    dispatch(loadStoredRecords()).then(
      () => setLoadResult({}),
      (error: unknown) => setLoadResult({ error }),
    );
  }, [dispatch]);

  // Running on without the records could overwrite them. The error boundary offers a restart.
  if (loadResult?.error) throw loadResult.error;
  if (!loadResult || !areFontsLoaded) return null;
  return (
    <FormatterContext value={formatter}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RootNavigator />
    </FormatterContext>
  );
}

interface AppProps {
  runtime: Runtime;
  nativeViews: NativeViews;
  /** The window's insets, where no native view reports them. */
  initialMetrics?: Metrics;
}

export function App({ runtime, nativeViews, initialMetrics }: AppProps) {
  const { services, queryClient, store } = runtime;

  function resetSession() {
    void services.session.disconnect();
    queryClient.clear();
  }

  return (
    <nativeViews.RootProvider>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <NativeViewsContext value={nativeViews}>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StoreProvider store={store}>
                <ThemeProvider>
                  <ErrorBoundary onRestart={resetSession}>
                    <AppContent />
                  </ErrorBoundary>
                </ThemeProvider>
              </StoreProvider>
            </QueryClientProvider>
          </ServicesContext>
        </NativeViewsContext>
      </SafeAreaProvider>
    </nativeViews.RootProvider>
  );
}

/** The root component for an entry point's adapters and views. */
export function createApp(deviceAdapters: DeviceAdapters, nativeViews: NativeViews) {
  const runtime = createRuntime(deviceAdapters);
  return function Hoistline() {
    return <App runtime={runtime} nativeViews={nativeViews} />;
  };
}
