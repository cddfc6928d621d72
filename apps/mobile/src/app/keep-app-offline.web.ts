const AFTER_FIRST_SCREEN_MS = 2000;

/** Browsers allow a service worker only over HTTPS or on this machine. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const register = (): unknown =>
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  setTimeout(register, AFTER_FIRST_SCREEN_MS);
}
