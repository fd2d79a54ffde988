import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AccountMergeSheet } from './components/account/AccountMergeSheet';
import { SheetProvider } from './components/SheetProvider';
import { IsCompactContext } from './hooks/useIsCompact';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/Recovery/CrashScreen';
import { LoadFailureScreen } from './screens/Recovery/LoadFailureScreen';
import type { Services } from './services/Services';
import { createAppStore } from './stores/appStore';
import { colors, COMPACT_WIDTH } from './theme';
import { fontAssets } from './theme/fontAssets';

function AppContent({ services }: { services: Services }) {
  const [appStore] = useState(() => createAppStore(services));
  const appState = useStore(appStore.state);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    void appStore.start();
    return appStore.stop;
  }, [appStore]);

  if (appState.status === 'loading' || (!areFontsLoaded && fontError === null)) {
    return null;
  }
  if (appState.status === 'failed') {
    return <LoadFailureScreen onRetry={() => void appStore.start()} />;
  }
  // The stores live above the boundary, so a running race keeps its clock through a render error.
  return (
    <StoresContext key={appState.startCount} value={appState.stores}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <SheetProvider>
          <RootNavigator />
          <AccountMergeSheet />
        </SheetProvider>
      </ErrorBoundary>
    </StoresContext>
  );
}

export function App({ services }: { services: Services }) {
  const { width } = useWindowDimensions();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <IsCompactContext value={width < COMPACT_WIDTH}>
              <ServicesContext value={services}>
                <AppContent services={services} />
              </ServicesContext>
            </IsCompactContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
