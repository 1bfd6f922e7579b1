import { useNavigation } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import type { ScreenList } from './screenList';

export const Stack = createStackNavigator();

export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/**
 * With `isKeyedByParams`, navigating to an open route with other parameters opens a new instance,
 * so that an editor never shows the form state of one document with the id of another.
 */
export function renderScreens(
  screens: ScreenList,
  options = { isKeyedByParams: false },
): ReactElement[] {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component as ComponentType}
      getId={options.isKeyedByParams ? ({ params }) => JSON.stringify(params ?? {}) : undefined}
      layout={renderScreenLayout}
    />
  ));
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** Confines a rendering error to its screen, so that the rest of the app stays usable. */
function ScreenErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backAction = { label: t('common.back'), onPress: navigation.goBack };

  return (
    <ErrorBoundary secondaryAction={navigation.canGoBack() ? backAction : undefined}>
      {children}
    </ErrorBoundary>
  );
}
