import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import { showUpgradePrompt } from '../../components/feedback/showUpgradePrompt';
import type { BankConnection } from '../../domain/banks/bankConnection';
import { canAddConnection } from '../../domain/banks/connectionRules';
import { useDataStore } from '../../state/dataStore';
import { openRoute } from '../../state/navigationRef';
import type { RouteName } from '../routes';

const FLOW_ROUTE_NAMES: string[] = [
  'AddAccount',
  'ConnectBank',
  'BankConsent',
  'BankAccounts',
] satisfies RouteName[];

/** Returns whether the plan allows one more connection, and shows the upgrade prompt if it does not. */
export function checkConnectionLimit(): boolean {
  const { bankConnections, user } = useDataStore.getState();
  const isAllowed = canAddConnection(Object.values(bankConnections), user?.plan ?? 'free');
  if (!isAllowed) void showUpgradePrompt('connections');
  return isAllowed;
}

export function openReconnect({
  id,
  institutionId,
  institutionName,
  country,
}: BankConnection): void {
  openRoute('BankConsent', {
    institution: { id: institutionId, name: institutionName, country },
    connectionId: id,
  });
}

/** Replaces the finished steps of the connection flow with `route`, so that Back skips them. */
export function replaceFlowSteps(route: {
  name: RouteName;
  params?: object;
}): (state: NavigationState) => NavigationAction {
  return (state) => {
    const earlierRoutes = state.routes.filter(({ name }) => !FLOW_ROUTE_NAMES.includes(name));
    const routes =
      earlierRoutes.at(-1)?.name === route.name ? earlierRoutes : [...earlierRoutes, route];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 } as NavigationState);
  };
}
