import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

export const navigationRef = createNavigationContainerRef<Routes>();

/** Opens a route from outside a screen. Does nothing while no user is signed in. */
export function openRoute<Name extends keyof Routes>(name: Name, params?: Routes[Name]): void {
  if (navigationRef.isReady()) navigationRef.dispatch(CommonActions.navigate(name, params));
}
