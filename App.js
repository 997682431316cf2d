import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CountdownMonitor } from './components/activities/CountdownMonitor';
import { LaunchError } from './components/backups/LaunchError';
import { ErrorState } from './components/ui/ErrorState';
import { LoadingState } from './components/ui/LoadingState';
import { ToastHost } from './components/ui/ToastHost';
import { RuntimeProvider } from './contexts/RuntimeContext';
import { useLaunch } from './hooks/useLaunch';
import { RootNavigator } from './navigation/RootNavigator';
import { sharedStyles } from './theme';
import { logError } from './utils/logError';

function renderErrorFallback({ error, resetErrorBoundary }) {
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

/** The whole app. `adapters` is its only access to the device; see docs/adapters.md. */
export function App({ adapters }) {
  const { runtime, draftCardId, initialUrl, error, retryLaunch, recoverData, clearLaunchRoute } =
    useLaunch(adapters);
  return (
    <GestureHandlerRootView style={sharedStyles.screen}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        {!runtime &&
          (error ? (
            <LaunchError error={error} onRetry={retryLaunch} onRecover={recoverData} />
          ) : (
            <LoadingState />
          ))}
        {runtime && (
          <RuntimeProvider runtime={runtime}>
            <CountdownMonitor />
            <ErrorBoundary
              fallbackRender={renderErrorFallback}
              onError={logError}
              onReset={clearLaunchRoute}
            >
              <RootNavigator draftCardId={draftCardId} initialUrl={initialUrl} />
            </ErrorBoundary>
          </RuntimeProvider>
        )}
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
