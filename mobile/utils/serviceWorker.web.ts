let outdated = false;

/** Whether a newer release has taken over since this page loaded. Files that it has yet to load may be gone. */
export const pageIsOutdated = (): boolean => outdated;

/** The worker that scripts/offline.js writes. At each load the browser also looks for a newer one. */
export function registerServiceWorker(): void {
  const workers = navigator.serviceWorker;
  // Metro's development server has no worker, and a plain-HTTP page may not have one.
  if (__DEV__ || !workers) return;
  let controlled = workers.controller !== null;
  workers.addEventListener("controllerchange", () => {
    outdated = controlled;
    controlled = true;
  });
  // If this fails, as with no connection, the next load tries again.
  workers.register("/sw.js").catch(() => undefined);
}
