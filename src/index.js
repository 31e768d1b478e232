import { registerRootComponent } from 'expo';
import App from './App';
import createAdapters from './platform/createAdapters';
import { keepSplashScreenVisible } from './platform/system';
import runBackgroundSync from './state/runBackgroundSync';

keepSplashScreenVisible();

// A background launch evaluates this module and mounts no component, so the task is defined at module scope.
const adapters = createAdapters({ onBackgroundTask: () => runBackgroundSync(adapters) });

registerRootComponent(function Root() {
  return <App adapters={adapters} />;
});
