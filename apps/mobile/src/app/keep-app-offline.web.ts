import { afterStart } from './after-start';

/** Browsers allow a service worker only over HTTPS or on this machine. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  afterStart()
    .then(() => navigator.serviceWorker.register('/service-worker.js'))
    .catch(() => undefined);
}
