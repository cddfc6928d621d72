import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { Column, Missing } from '@/components';
import { CrashBoundary } from '@/features/accounts/CrashBoundary';
import HomeScreen from '@/features/home/HomeScreen';
import type { Routes } from '@/lib/routes';
import { useOnline } from '@/services/connectivity';

export type LaterCode = typeof import('./later-code');
export type ScreenName = Exclude<keyof Routes, 'Tabs'> | 'SignIn' | 'Registration';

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

/** Unlike React.lazy, a screen from the later code shows at once when that is here, and can try again. */
export function screenNamed(name: ScreenName): ComponentType {
  return function NamedScreen(): ReactElement {
    const code = useLaterCode(name !== 'Home');
    const Screen = name === 'Home' ? HomeScreen : code?.[name];
    if (!Screen) return <DownloadFailure />;
    return (
      <CrashBoundary>
        <Screen />
      </CrashBoundary>
    );
  };
}
