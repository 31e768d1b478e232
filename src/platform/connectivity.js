import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS. The API's own responses already show whether it is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

// NetInfo also emits when signal strength changes or reachability is lost, which must not end retry delays.
function hasConnectionChanged(previousState, { type, isConnected, isInternetReachable }) {
  const hasRegainedInternet = isConnected && isInternetReachable && !previousState.isInternetReachable;
  return type !== previousState.type || isConnected !== previousState.isConnected || hasRegainedInternet;
}

const hasIpv4Address = (details) =>
  /^[1-9]\d*(\.\d+){3}$/.test(details?.ipAddress) && details.subnet?.startsWith('255.');

export default {
  async getLocalNetwork() {
    // On Android the default network can be cellular while a Wi-Fi network without internet is connected.
    const states = [await NetInfo.fetch(), await NetInfo.fetch('wifi')];
    const details = states.map((state) => state.details).find(hasIpv4Address);
    return details ? { ipAddress: details.ipAddress, subnetMask: details.subnet } : null;
  },

  subscribe(listener) {
    let previousState = {};
    return NetInfo.addEventListener((state) => {
      if (hasConnectionChanged(previousState, state)) listener(state.isConnected !== false);
      previousState = state;
    });
  },
};
