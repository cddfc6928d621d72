import { useEffect } from 'react';
import { create } from 'zustand';

const RETRY_MS = 3000;

export type LaterCode = typeof import('./later-code');

export const useDownload = create<{ code?: LaterCode; error: Error | null }>(() => ({ error: null }));

export function downloadLaterCode(): void {
  import('./later-code').then(
    (code) => useDownload.setState({ code, error: null }),
    (error: Error) => useDownload.setState({ error }),
  );
}

/** Fetches the rest of the app once it is `wanted`, and keeps trying, because live updates come with it. */
export function useLaterCode(wanted: boolean): LaterCode | undefined {
  const code = useDownload((state) => state.code);
  useEffect(() => {
    if (!wanted || code) return;
    downloadLaterCode();
    const timer = setInterval(downloadLaterCode, RETRY_MS);
    return () => clearInterval(timer);
  }, [wanted, code]);
  return code;
}
