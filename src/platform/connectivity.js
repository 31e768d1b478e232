import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS. The API's own responses already show whether it is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  subscribe(listener) {
    let previousStateKey = null;
    return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
      // Android also emits on each change of signal strength, which must not end the upload queue's retry delays.
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === previousStateKey) return;
      previousStateKey = stateKey;
      listener(isConnected !== false);
    });
  },
};
