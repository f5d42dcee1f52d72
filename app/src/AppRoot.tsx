import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { InertView } from './components/InertView';
import { ErrorScreen } from './components/screen/ErrorScreen';
import { EmergencyOverlay } from './features/emergency/components/EmergencyOverlay';
import { useEmergencyStore } from './features/emergency/store/emergencyStore';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { AppThemeProvider } from './theme/AppThemeProvider';

/** Holds the screens and their dialogs, which keep their state while the emergency overlay covers them. */
function ScreenLayer({ children }: { children: ReactElement }): ReactElement {
  const isEmergencyOpen = useEmergencyStore((state) => state.isOpen);
  return (
    <InertView isInert={isEmergencyOpen} style={styles.fill}>
      <ErrorBoundary FallbackComponent={ErrorScreen}>
        <Portal.Host>{children}</Portal.Host>
      </ErrorBoundary>
    </InertView>
  );
}

export function AppRoot(): ReactElement | null {
  const { isFinished, failure, retryStartup } = useStartup();
  if (!isFinished) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <AppThemeProvider>
          <ScreenLayer>
            {failure ? (
              <ErrorScreen error={failure.error} resetErrorBoundary={retryStartup} />
            ) : (
              <RootNavigator />
            )}
          </ScreenLayer>
          <EmergencyOverlay />
        </AppThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
