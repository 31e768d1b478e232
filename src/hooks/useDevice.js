import { createContext } from 'react';
import { createDispatchHook, createSelectorHook } from 'react-redux';

// react-redux's own hooks use the active account's store. These use the store that all accounts share.
export const DeviceStoreContext = createContext(null);
export const useDeviceSelector = createSelectorHook(DeviceStoreContext);
export const useDeviceDispatch = createDispatchHook(DeviceStoreContext);
