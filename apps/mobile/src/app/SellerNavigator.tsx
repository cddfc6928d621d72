import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { Column, Row } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { isTab, TAB_NAMES } from '@/services/navigation';
import { connectLive } from '@/services/socket';
import { deferred, type Deferred } from './deferred';
import { SCREENS } from './screens';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const PRELOAD_AFTER_MS = 1500;

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const bare = { headerShown: false };

const components = new Map(Object.entries(SCREENS).map(([name, { load }]) => [name, deferred(load)]));
const ReplySender = deferred(() => import('@/features/inbox/ReplySender'), { unseen: true });
const AlertListener = deferred(() => import('@/features/notifications/AlertListener'), { unseen: true });

function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={bare} backBehavior="fullHistory" tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={components.get(name) as Deferred} />
      ))}
    </Tabs.Navigator>
  );
}

/** Once the first screen is up, the others are fetched one by one, so that a tap never waits for code. */
function preloadScreens(): () => void {
  const waiting = [...components.values()];
  const next = (): void =>
    void waiting
      .shift()
      ?.preload()
      .then(
        () => setTimeout(next),
        () => undefined,
      );
  const timer = setTimeout(next, PRELOAD_AFTER_MS);
  return () => {
    clearTimeout(timer);
    waiting.length = 0;
  };
}

export function SellerNavigator(): ReactElement {
  const { wide } = useLayout();
  useEffect(connectLive, []);
  useEffect(preloadScreens, []);
  return (
    <Row gap="none" align="stretch" grow>
      {wide && <Sidebar />}
      <Column role="main" gap="none" grow>
        <Stack.Navigator screenOptions={bare}>
          <Stack.Screen name="Tabs" component={TabScreens} />
          {[...components]
            .filter(([name]) => !isTab(name))
            .map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Navigator>
      </Column>
      <ReplySender />
      <AlertListener />
    </Row>
  );
}
