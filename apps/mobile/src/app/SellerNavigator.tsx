import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Column, Row } from '@/components';
import { CrashBoundary } from '@/features/accounts/CrashBoundary';
import HomeScreen from '@/features/home/HomeScreen';
import { useLayout } from '@/hooks/useLayout';
import type { Routes } from '@/lib/routes';
import { isTab } from '@/services/navigation';
import { AfterFirstScreen } from './AfterFirstScreen';
import { deferred } from './deferred';
import { SCREENS } from './screens';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const bare = { headerShown: false };

function Home(): ReactElement {
  return (
    <CrashBoundary>
      <HomeScreen />
    </CrashBoundary>
  );
}

const screens = (Object.keys(SCREENS) as Exclude<keyof Routes, 'Tabs'>[]).map(
  (name): { name: string; component: ComponentType } => ({
    name,
    component: name === 'Home' ? Home : deferred(name),
  }),
);

function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={bare} backBehavior="fullHistory" tabBar={(props) => <TabBar {...props} />}>
      {screens.map((screen) => isTab(screen.name) && <Tabs.Screen key={screen.name} {...screen} />)}
    </Tabs.Navigator>
  );
}

export function SellerNavigator(): ReactElement {
  const { wide } = useLayout();
  return (
    <Row gap="none" align="stretch" grow>
      {wide && <Sidebar />}
      <Column role="main" gap="none" grow>
        <Stack.Navigator screenOptions={bare}>
          <Stack.Screen name="Tabs" component={TabScreens} />
          {screens.map((screen) => !isTab(screen.name) && <Stack.Screen key={screen.name} {...screen} />)}
        </Stack.Navigator>
      </Column>
      <AfterFirstScreen />
    </Row>
  );
}
