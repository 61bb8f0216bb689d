import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTimerAlerts } from '@presentation/app/cook/timers/use-timer-alerts';
import { KitchenScreen } from '@presentation/app/kitchen';
import { MealsScreen } from '@presentation/app/meals';
import { PlanScreen } from '@presentation/app/plan';
import { SavedScreen } from '@presentation/app/saved';
import { ShoppingScreen } from '@presentation/app/shopping';
import { useLayout } from '@presentation/base/hooks/use-layout';
import type { TabParams } from './routes';
import { renderScreenBoundary } from './screen-boundary';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { isWide } = useLayout();
  useTimerAlerts();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Kitchen" component={KitchenScreen} />
      <Tab.Screen name="Meals" getComponent={() => MealsScreen} />
      <Tab.Screen name="Plan" getComponent={() => PlanScreen} />
      <Tab.Screen name="Shopping" getComponent={() => ShoppingScreen} />
      <Tab.Screen name="Saved" getComponent={() => SavedScreen} />
    </Tab.Navigator>
  );
}
