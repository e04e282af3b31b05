import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ThemeProvider } from './components/ThemeProvider';
import { ToastHost } from './components/ToastHost';
import { ServicesContext, useServices } from './hooks/useServices';
import { RootNavigator } from './routes/RootNavigator';
import { FatalErrorScreen } from './screens/FatalError/FatalErrorScreen';
import { RestoreGate } from './screens/Restore/RestoreGate';
import { WorkspaceMovePrompt } from './screens/WorkspaceMove/WorkspaceMovePrompt';
import { getServices, startServices } from './services/createServices';
import type { Adapters } from './types/adapters';

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <adapters.views.FlattenHost />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            fallbackRender={renderFatalError}
            onError={() => adapters.system.hideSplash()}
          >
            <LoadedApp adapters={adapters} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function renderFatalError({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return <FatalErrorScreen error={error} onRestart={resetErrorBoundary} />;
}

function LoadedApp({ adapters }: AppProps): ReactElement {
  const services = getServices(adapters);
  const appearance = useStore(
    services.stores.settings,
    settings => settings.appearance,
  );
  useEffect(
    () => adapters.system.setAppearance(appearance),
    [adapters, appearance],
  );
  return (
    <ServicesContext value={services}>
      <ThemeProvider appearance={appearance}>
        <RestoreGate>
          <RunningApp />
        </RestoreGate>
        <ToastHost />
      </ThemeProvider>
    </ServicesContext>
  );
}

function RunningApp(): ReactElement {
  const services = useServices();
  useEffect(() => startServices(services), [services]);
  return (
    <WorkspaceMovePrompt>
      <RootNavigator />
    </WorkspaceMovePrompt>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
