import { registerRootComponent } from 'expo';
import * as indexedDb from 'idb-keyval';
import App from '../../src/App';
import { preferencesChanged } from '../../src/state/device/slice';
import getRuntime from '../../src/state/runtime';
import createPreviewAdapters from './createPreviewAdapters';
import DevPanel from './DevPanel';

const parameters = new URLSearchParams(window.location.search);

createPreviewAdapters(parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL).then((adapters) => {
  // Browser tests control the fakes through this global.
  window.adapters = adapters;
  // The gallery changes the language without leaving the open screen.
  window.setLanguage = (language) => getRuntime(adapters).deviceStore.dispatch(preferencesChanged({ language }));
  // IndexedDB runs this read after the pending writes, which a reload would abort.
  window.waitForStorage = () => indexedDb.keys();
  registerRootComponent(function Preview() {
    return (
      <>
        <App adapters={adapters} />
        {parameters.get('panel') !== 'off' && <DevPanel adapters={adapters} />}
      </>
    );
  });
});
