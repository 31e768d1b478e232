import { useEffect } from 'react';
import { Provider } from 'react-redux';
import useAdapters from '../hooks/useAdapters';
import { useDeviceSelector } from '../hooks/useDevice';
import useRuntime from '../hooks/useRuntime';
import { lockedRoutes, requiredPinRoutes, signedOutRoutes } from '../screens/auth/routes';
import StorageFailureScreen from '../screens/failure/StorageFailureScreen';
import { selectActiveAccountHasPin, selectIsPinRequired } from '../state/device/slice';
import RouteStack from './RouteStack';
import SessionNavigator from './SessionNavigator';

/** Starts the runtime, then shows the active account's screens, the lock screen or the sign-in. */
export default function RootNavigator() {
  const runtime = useRuntime();
  const { system, crashReporter } = useAdapters();
  const startStatus = useDeviceSelector((state) => state.startStatus);
  const session = useDeviceSelector((state) => runtime.sessions.get(state.activeUserId));
  const hasAccounts = useDeviceSelector((state) => state.accounts.length > 0);
  const needsPin = useDeviceSelector((state) => selectIsPinRequired(state) && !selectActiveAccountHasPin(state));

  useEffect(() => {
    runtime.start().then(system.hideSplashScreen).catch(crashReporter.recordError);
  }, [runtime, system, crashReporter]);

  if (startStatus === 'starting') return null;
  if (startStatus === 'failed') return <StorageFailureScreen onRetry={runtime.start} />;
  if (!hasAccounts) return <RouteStack key="signedOut" routes={signedOutRoutes} />;
  if (!session) return <RouteStack key="locked" routes={lockedRoutes} />;
  return (
    <Provider key={session.services.userId} store={session.reduxStore}>
      {needsPin ? <RouteStack routes={requiredPinRoutes} /> : <SessionNavigator />}
    </Provider>
  );
}
