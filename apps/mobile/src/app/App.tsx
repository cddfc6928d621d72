import '@/services/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/toast/ToastHost';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { watchConnectivity } from '@/services/connectivity';
import { startCrashReports } from '@/services/crash-reports';
import { persistenceFor, queryClient } from '@/services/query-cache';
import { SellerContext, useSession } from '@/services/session-store';
import { afterStart } from './after-start';
import { Appearance } from './Appearance';
import { keepAppOffline } from './keep-app-offline';
import { Navigation } from './Navigation';
import { useFontsReady } from './useFontsReady';

startCrashReports(afterStart());
keepAppOffline();

function Cache({ userId, children }: { userId?: string; children: ReactNode }): ReactElement {
  const persistence = useMemo(() => userId && persistenceFor(userId), [userId]);
  return persistence ? (
    <PersistQueryClientProvider key={userId} client={queryClient} persistOptions={persistence}>
      {children}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

function Shell(): ReactElement {
  const { ready, account } = useSession();
  const fontsReady = useFontsReady();
  const { wide } = useLayout();
  const backgroundColor = useTheme().page;
  useEffect(watchConnectivity, []);

  return (
    <SafeAreaProvider>
      <StatusBar style={wide && account?.seller ? 'auto' : 'light'} />
      <View style={{ flex: 1, backgroundColor }}>
        {ready && fontsReady && (
          <Cache userId={account?.userId}>
            <SellerContext value={account?.seller ?? null}>
              <Navigation account={account} />
            </SellerContext>
          </Cache>
        )}
      </View>
      <ToastHost />
    </SafeAreaProvider>
  );
}

export function App(): ReactElement {
  return (
    <Appearance>
      <Shell />
    </Appearance>
  );
}
