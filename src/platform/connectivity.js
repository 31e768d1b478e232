import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS. The API's own responses already show whether it is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

// NetInfo also emits when signal strength changes or reachability is lost, which must not end retry delays.
function hasConnectionChanged(previousState, { type, isConnected, isInternetReachable }) {
  const hasRegainedInternet = isConnected && isInternetReachable && !previousState.isInternetReachable;
  return type !== previousState.type || isConnected !== previousState.isConnected || hasRegainedInternet;
}

export default {
  subscribe(listener) {
    let previousState = {};
    return NetInfo.addEventListener((state) => {
      if (hasConnectionChanged(previousState, state)) listener(state.isConnected !== false);
      previousState = state;
    });
  },
};
