import { useDownload } from './useLaterCode';

/** Once the rest of the app is here. A fixed delay would end too soon on the slow devices that need it most. */
export function afterStart(): Promise<void> {
  return new Promise((resolve) => useDownload.subscribe(({ code }) => code && resolve()));
}
