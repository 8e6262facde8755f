import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

// By default NetInfo tests the internet against a host of Google's. The app talks to its own server alone.
NetInfo.configure({ reachabilityShouldRun: () => false });

export interface NetworkState {
  online: boolean;
  /** A sync that just failed may now get through. Android stays "connected" on dead Wi-Fi, and during a 2G call. */
  improved: boolean;
}

/** Returns a function that unsubscribes. */
export function onConnectionChange(listener: (connection: NetworkState) => void): () => void {
  let last: NetInfoState | undefined;
  return NetInfo.addEventListener((state) => {
    const before = last ?? state;
    last = state;
    const online = state.isConnected !== false;
    const nowReachable = state.isInternetReachable === true && !before.isInternetReachable;
    listener({ online, improved: online && (nowReachable || state.type !== before.type) });
  });
}
