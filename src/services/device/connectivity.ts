import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createPhoneConnectivity(): Connectivity {
  // NetInfo's reachability check polls a third-party URL. A failed sync reveals a dead link instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block a request.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
