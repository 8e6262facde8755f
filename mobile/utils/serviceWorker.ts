/** An APK holds its own files. */
export function registerServiceWorker(): void {}
