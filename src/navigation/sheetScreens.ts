import { AccountEditorScreen } from '../screens/accounts/AccountEditorScreen';
import { AddAccountScreen } from '../screens/accounts/AddAccountScreen';
import { BudgetEditorScreen } from '../screens/budgets/BudgetEditorScreen';
import { ItemEditorScreen } from '../screens/calendar/editor/ItemEditorScreen';
import { MarkPaidScreen } from '../screens/calendar/MarkPaidScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { TransactionEditorScreen } from '../screens/transactions/editor/TransactionEditorScreen';
import { VoiceCaptureScreen } from '../screens/voice/VoiceCaptureScreen';
import type { ScreenList } from './screenList';

/** Presented above the tabs. Each component renders a `RouteSheet`. */
export const SHEET_SCREENS: ScreenList = {
  AddAccount: AddAccountScreen,
  AccountEditor: AccountEditorScreen,
  BudgetEditor: BudgetEditorScreen,
  GoalEditor: GoalEditorScreen,
  ItemEditor: ItemEditorScreen,
  MarkPaid: MarkPaidScreen,
  TransactionEditor: TransactionEditorScreen,
  VoiceCapture: VoiceCaptureScreen,
};
