import { createEmitter } from './emitter.js';

/** Returns the `http` and `connectivity` adapters, on top of a real `fetch`. */
export function createFakeNetwork({ fetch, FormData }) {
  const emitter = createEmitter();
  let isOnline = true;
  let interceptor = null;

  return {
    http: {
      createFormData: () => new FormData(),
      async fetch(url, init) {
        if (!isOnline) throw new TypeError('Network request failed');
        return interceptor ? interceptor(url, init, () => fetch(url, init)) : fetch(url, init);
      },
      /** Routes requests through `callback(url, init, sendRequest)`, or directly again for null. */
      setInterceptor(callback) {
        interceptor = callback;
      },
    },
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return emitter.subscribe(listener);
      },
      isOnline: () => isOnline,
      // 192.0.2.0/24 is reserved for documentation.
      getLocalNetwork: async () => (isOnline ? { ipAddress: '192.0.2.10', subnetMask: '255.255.255.0' } : null),
      /** Switches airplane mode. */
      setOnline(value) {
        isOnline = value;
        emitter.emit(value);
      },
      /** Emits a NetInfo event without changing whether requests get through. */
      reportConnected: emitter.emit,
    },
  };
}
