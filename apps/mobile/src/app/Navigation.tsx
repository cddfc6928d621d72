import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import type { Account } from '@seller-console/domain/accounts';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmHost } from '@/components/Confirm';
import { useApi } from '@/hooks/useApi';
import { useTheme } from '@/hooks/useTheme';
import type { StackRoutes } from '@/lib/routes';
import { firstApi } from '@/services/first-api';
import { isTab, navigationRef } from '@/services/navigation';
import { keepAccount } from '@/services/session';
import { screenNamed } from './screenNamed';
import { SCREENS } from './screens';
import { SellerNavigator } from './SellerNavigator';
import { SheetLayer } from './SheetLayer';

const SignIn = screenNamed('SignIn');
const Registration = screenNamed('Registration');

function pathsOf(tabs: boolean): Record<string, string> {
  const screens = Object.entries(SCREENS).filter(([name]) => isTab(name) === tabs);
  return Object.fromEntries(screens.map(([name, { path }]) => [name, path]));
}

const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['sellerconsole://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(true) }, ...pathsOf(false) } },
};

/** Follows approval, suspension and changes of profile or role. */
function useFreshAccount(signedIn: boolean): void {
  const { data, isFetchedAfterMount } = useApi(firstApi.account, {}, { enabled: signedIn });
  useEffect(() => void (data && isFetchedAfterMount && keepAccount(data)), [data, isFetchedAfterMount]);
}

/** Signing in leaves the address alone, so a link to an order opens that order afterwards. */
export function Navigation({ account }: { account: Account | null }): ReactElement {
  const { t } = useTranslation();
  const { dark, page, card, strong, border } = useTheme();
  useFreshAccount(account !== null);
  const appName = t('common.appName');
  return (
    <NavigationContainer
      key={account?.seller?.id}
      ref={navigationRef}
      linking={account?.seller ? linking : undefined}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: page, card, text: strong, border },
      }}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${appName}` : appName) }}
    >
      <SheetLayer>
        {account?.seller ? <SellerNavigator /> : account ? <Registration /> : <SignIn />}
        <ConfirmHost />
      </SheetLayer>
    </NavigationContainer>
  );
}
