import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { RouteName } from '../screens/routes';
import { PUSHED_SCREENS } from './pushedScreens';
import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import { TabBar } from './TabBar';
import { getTabRouteName, TAB_NAMES, TAB_SCREENS, type TabName } from './tabs';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TAB_NAMES.map((tabName) => (
        <Tabs.Screen key={tabName} name={getTabRouteName(tabName)}>
          {() => <TabStack tabName={tabName} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function TabStack({ tabName }: { tabName: TabName }): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {renderScreens({ [tabName]: TAB_SCREENS[tabName as RouteName], ...PUSHED_SCREENS })}
    </Stack.Navigator>
  );
}
