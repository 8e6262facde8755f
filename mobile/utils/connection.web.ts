import type { NetworkState } from "./connection";

/** In Chromium, NetInfo listens only for a change in the kind of connection, and so misses reconnects. */
export function onConnectionChange(listener: (connection: NetworkState) => void): () => void {
  const subscription = new AbortController();
  const report = (): void => listener({ online: navigator.onLine, improved: false });
  for (const event of ["online", "offline"]) addEventListener(event, report, { signal: subscription.signal });
  report();
  return () => subscription.abort();
}
