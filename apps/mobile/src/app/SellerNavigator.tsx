import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { isTab } from '@/services/navigation';
import { AfterFirstScreen } from './AfterFirstScreen';
import { screenLayout, stackOptions } from './covering';
import { screenNamed, type ScreenName } from './screenNamed';
import { SCREENS } from './screens';
import { Sidebar } from './Sidebar';
import { TabScreens } from './TabScreens';

const Stack = createNativeStackNavigator();

const stacked = (Object.keys(SCREENS) as ScreenName[])
  .filter((name) => !isTab(name))
  .map((name) => ({ name, component: screenNamed(name) }));

export function SellerNavigator(): ReactElement {
  const { wide } = useLayout();
  return (
    <Row gap="none" align="stretch" grow>
      {wide && <Sidebar />}
      <Column role="main" gap="none" grow>
        <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
          <Stack.Screen name="Tabs" component={TabScreens} />
          {stacked.map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Navigator>
      </Column>
      <AfterFirstScreen />
    </Row>
  );
}
