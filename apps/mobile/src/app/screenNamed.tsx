import type { ComponentType, ReactElement } from 'react';
import { Column, Missing } from '@/components';
import { CrashBoundary } from '@/features/accounts/CrashBoundary';
import HomeScreen from '@/features/home/HomeScreen';
import { space } from '@/constants/theme';
import type { Routes } from '@/lib/routes';
import { downloadLaterCode, useDownload, useLaterCode } from './useLaterCode';

export type ScreenName = Exclude<keyof Routes, 'Tabs'> | 'SignIn' | 'Registration';

function AwaitingCode(): ReactElement {
  const error = useDownload((state) => state.error);
  return (
    <Column grow justify={error ? 'center' : undefined} style={{ padding: space.lg }}>
      <Missing query={{ data: undefined, error, refetch: downloadLaterCode }} />
    </Column>
  );
}

/** Unlike React.lazy, a screen from the later code shows at once when that is here, and can try again. */
export function screenNamed(name: ScreenName): ComponentType {
  return function NamedScreen(): ReactElement {
    const code = useLaterCode(name !== 'Home');
    const Screen = name === 'Home' ? HomeScreen : code?.[name];
    if (!Screen) return <AwaitingCode />;
    return (
      <CrashBoundary>
        <Screen />
      </CrashBoundary>
    );
  };
}
