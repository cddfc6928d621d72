import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { VisitedContext } from '@/hooks/useApi';
import { TAB_NAMES } from '@/services/navigation';
import { screenLayout } from './covering';
import { screenNamed } from './screenNamed';
import { TabBar } from './TabBar';
import { useLaterCode } from './useLaterCode';

const DRAW_AHEAD_EVERY_MS = 700;

const Tabs = createBottomTabNavigator();

function quietUntilVisited(Screen: ComponentType): ComponentType {
  const screen = <Screen />;
  return function Tab(): ReactElement {
    const focused = useIsFocused();
    const [openedOnIt] = useState(focused);
    const visited = useAfterPaint(focused) || openedOnIt;
    return <VisitedContext value={visited}>{screen}</VisitedContext>;
  };
}

const tabs = TAB_NAMES.map((name) => ({ name, component: quietUntilVisited(screenNamed(name)) }));

/** How many tabs to draw ahead of their first tap. It grows by one at a time, to keep each pause short. */
function useTabsDrawn(): number {
  const code = useLaterCode(false);
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    if (!code || drawn === tabs.length) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(drawn + 1)), DRAW_AHEAD_EVERY_MS);
    return () => clearTimeout(timer);
  }, [code, drawn]);
  return drawn;
}

export function TabScreens(): ReactElement {
  const drawn = useTabsDrawn();
  return (
    <Tabs.Navigator
      screenLayout={screenLayout}
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map((tab, index) => (
        <Tabs.Screen key={tab.name} {...tab} options={{ headerShown: false, lazy: index >= drawn }} />
      ))}
    </Tabs.Navigator>
  );
}
