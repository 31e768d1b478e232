import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import FeedbackProvider from './components/FeedbackProvider';
import { AdaptersContext } from './hooks/useAdapters';
import { DeviceStoreContext } from './hooks/useDevice';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/failure/CrashScreen';
import MissingApiUrlScreen from './screens/failure/MissingApiUrlScreen';
import getRuntime from './state/runtime';
import ThemeProvider from './theme/ThemeProvider';

export default function App({ adapters }) {
  const { deviceStore, i18n } = getRuntime(adapters);
  return (
    <AdaptersContext value={adapters}>
      <Provider store={deviceStore} context={DeviceStoreContext}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={adapters.config.initialSafeAreaMetrics}>
              <ThemeProvider>
                <StatusBar style="light" />
                <FeedbackProvider>
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={(error) => adapters.crashReporter.recordError(error)}
                  >
                    {adapters.config.apiUrl ? <RootNavigator /> : <MissingApiUrlScreen />}
                  </ErrorBoundary>
                </FeedbackProvider>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </AdaptersContext>
  );
}
