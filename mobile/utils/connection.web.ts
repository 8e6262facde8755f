/** In Chromium, NetInfo listens only for a change in the kind of connection, and so misses reconnects. */
export function onConnectionChange(listener: (online: boolean) => void): () => void {
  const subscription = new AbortController();
  const report = (): void => listener(navigator.onLine);
  for (const event of ["online", "offline"]) addEventListener(event, report, { signal: subscription.signal });
  report();
  return () => subscription.abort();
}
