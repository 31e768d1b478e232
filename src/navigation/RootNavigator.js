import { useEffect } from 'react';
import { Provider } from 'react-redux';
import LoadingState from '../components/LoadingState';
import ScreenFrame from '../components/ScreenFrame';
import useAdapters from '../hooks/useAdapters';
import { useDeviceSelector } from '../hooks/useDevice';
import useRuntime from '../hooks/useRuntime';
import { signedOutRoutes } from '../screens/auth/routes';
import RouteStack from './RouteStack';
import SessionNavigator from './SessionNavigator';

/** Starts the runtime, then shows the active account's screens or the signed-out ones. */
export default function RootNavigator() {
  const runtime = useRuntime();
  const { system, crashReporter } = useAdapters();
  const startStatus = useDeviceSelector((state) => state.startStatus);
  const session = useDeviceSelector((state) => runtime.sessions.get(state.activeUserId));

  useEffect(() => {
    runtime.start().then(system.hideSplashScreen).catch(crashReporter.recordError);
  }, [runtime, system, crashReporter]);

  if (startStatus === 'starting') return null;
  if (startStatus === 'failed') {
    return (
      <ScreenFrame>
        <LoadingState error={{ code: 'storage_failed' }} onRetry={runtime.start} />
      </ScreenFrame>
    );
  }
  if (!session) return <RouteStack routes={signedOutRoutes} />;
  return (
    <Provider key={session.services.userId} store={session.reduxStore}>
      <SessionNavigator />
    </Provider>
  );
}
