import type { IconName } from '../components/Icon';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { FinanceScreen } from '../screens/finance/FinanceScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import type { ScreenList } from './screenList';

export type TabName = 'Home' | 'Calendar' | 'Finance' | 'Assistant' | 'Menu';

export const TAB_ICONS: Record<TabName, { icon: IconName; activeIcon: IconName }> = {
  Home: { icon: 'home-outline', activeIcon: 'home' },
  Calendar: { icon: 'calendar-outline', activeIcon: 'calendar' },
  Finance: { icon: 'wallet-outline', activeIcon: 'wallet' },
  Assistant: { icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  Menu: { icon: 'menu-outline', activeIcon: 'menu' },
};

/** The root screen of each tab, in the order of the tab bar. */
export const TAB_SCREENS: ScreenList = {
  Home: HomeScreen,
  Calendar: CalendarScreen,
  Finance: FinanceScreen,
  Assistant: AssistantScreen,
  Menu: MenuScreen,
};

export const TAB_NAMES = Object.keys(TAB_SCREENS) as TabName[];

/** A tab's route needs a name that differs from that of its root screen. */
export function getTabRouteName(tabName: string): string {
  return `${tabName}Tab`;
}
