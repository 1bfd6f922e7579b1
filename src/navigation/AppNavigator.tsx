import {
  CommonActions,
  DarkTheme,
  DefaultTheme,
  type NavigationAction,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { OverlayProvider } from '../components/sheets/OverlayProvider';
import { resumeBankConsent } from '../screens/banks/resumeBankConsent';
import { useFailedOperationToast } from '../screens/sync/useFailedOperationToast';
import { navigationRef } from '../state/navigationRef';
import { getServices } from '../state/serviceRegistry';
import { useTheme } from '../theme/theme';
import { PUSHED_SCREENS } from './pushedScreens';
import { SHEET_SCREENS } from './sheetScreens';
import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { getTabRouteName, TAB_SCREENS } from './tabs';

const TABS_ROUTE_NAME = 'Tabs';

/** A tab root is registered only in its own stack, so navigating to it from elsewhere ends here. */
function handleUnhandledAction(action: NavigationAction): void {
  const { name = '', params } = (action.payload ?? {}) as { name?: string; params?: object };
  if (!Object.hasOwn(TAB_SCREENS, name)) {
    getServices().logger.logError(
      new Error(`No navigator handled ${action.type} for route "${name}"`),
    );
    return;
  }
  const tabParams = { screen: getTabRouteName(name), params: { screen: name, params, pop: true } };
  navigationRef.dispatch(CommonActions.navigate(TABS_ROUTE_NAME, tabParams, { pop: true }));
}

/** `data.route` names the route that a notification opens; the other fields are its parameters. */
function subscribeToNotificationTaps(): () => void {
  return getServices().notifications.subscribeToTaps(({ route, ...params }) => {
    if (route) navigationRef.dispatch(CommonActions.navigate(route, params));
  });
}

export function AppNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);

  useFailedOperationToast();
  useEffect(() => (isReady ? subscribeToNotificationTaps() : undefined), [isReady]);
  useEffect(() => {
    if (isReady) void resumeBankConsent();
  }, [isReady]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onUnhandledAction={handleUnhandledAction}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
          {renderScreens(PUSHED_SCREENS)}
          <Stack.Group screenOptions={{ presentation: 'transparentModal', gestureEnabled: false }}>
            {renderScreens(SHEET_SCREENS, { isKeyedByParams: true })}
          </Stack.Group>
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
