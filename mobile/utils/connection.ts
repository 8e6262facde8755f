import NetInfo from "@react-native-community/netinfo";

// By default NetInfo tests the internet against a host of Google's. The app talks to its own server alone.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Returns a function that unsubscribes. */
export function onConnectionChange(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
