import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { Column, Missing } from '@/components';
import { CrashBoundary } from '@/features/accounts/CrashBoundary';
import { useOnline } from '@/services/connectivity';

export type LaterCode = typeof import('./later-code');

const useDownload = create<{ code?: LaterCode; error: Error | null }>(() => ({ error: null }));

function download(): void {
  import('./later-code').then(
    (code) => useDownload.setState({ code, error: null }),
    (error: Error) => useDownload.setState({ error }),
  );
}

/** Fetches the rest of the app once it is `wanted`. A failed download is tried again on reconnecting. */
export function useLaterCode(wanted: boolean): LaterCode | undefined {
  const online = useOnline();
  const code = useDownload((state) => state.code);
  useEffect(() => void (wanted && !code && download()), [wanted, code, online]);
  return code;
}

function DownloadFailure(): ReactElement | null {
  const error = useDownload((state) => state.error);
  if (!error) return null;
  return (
    <Column grow justify="center">
      <Missing query={{ data: undefined, error, refetch: download }} />
    </Column>
  );
}

/** A screen from the later code. Unlike React.lazy, it shows at once when that is here, and can try again. */
export function deferred(name: keyof LaterCode): ComponentType {
  return function DeferredScreen(): ReactElement {
    const Screen = useLaterCode(true)?.[name];
    if (!Screen) return <DownloadFailure />;
    return (
      <CrashBoundary>
        <Screen />
      </CrashBoundary>
    );
  };
}
