import NetInfo from "@react-native-community/netinfo";

export function createConnectivity(apiUrl) {
  // The default probe calls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  return {
    /** Calls `listener(isReachable)` now and on each change. An unknown state (null) counts as reachable. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
