import { ConverterScreen } from '../screens/converter/ConverterScreen';
import { NetWorthScreen } from '../screens/netWorth/NetWorthScreen';
import { SpendingScreen } from '../screens/spending/SpendingScreen';
import { NotSavedScreen } from '../screens/sync/NotSavedScreen';
import type { ScreenList } from './screenList';

/** Registered in every tab's stack, and in the root stack so that a sheet can open them too. */
export const PUSHED_SCREENS: ScreenList = {
  NotSaved: NotSavedScreen,
  Spending: SpendingScreen,
  NetWorth: NetWorthScreen,
  Converter: ConverterScreen,
};
