import type { ScreenList } from './screenList';

/** Presented above the tabs. Each component renders a `RouteSheet`. */
export const SHEET_SCREENS: ScreenList = {};
