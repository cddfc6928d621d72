import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { SERVER_ORIGIN } from './server-address';

const PROBE_EVERY_MS = 2000;

/** Online means that our server answers. The device's own view of the network only prompts a check. */
export const useConnectivity = create(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnectivity((state) => state.online);
}

export function setOnline(online: boolean): void {
  if (useConnectivity.getState().online === online) return;
  useConnectivity.setState({ online });
  onlineManager.setOnline(online);
}

export async function probeServer(): Promise<void> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), 5000);
  const answer = await fetch(`${SERVER_ORIGIN}/api/health`, { signal: abort.signal }).catch(() => null);
  clearTimeout(timer);
  setOnline(answer?.ok ?? false);
}

export function watchConnectivity(): () => void {
  onlineManager.setEventListener(() => undefined);
  // NetInfo would otherwise test the connection against an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const probeIfOffline = (): void => void (useConnectivity.getState().online || probeServer());
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? setOnline(false) : probeIfOffline(),
  );
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
