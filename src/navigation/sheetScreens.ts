import { AccountEditorScreen } from '../screens/accounts/AccountEditorScreen';
import { AddAccountScreen } from '../screens/accounts/AddAccountScreen';
import { BudgetEditorScreen } from '../screens/budgets/BudgetEditorScreen';
import { BusinessAccountsScreen } from '../screens/business/BusinessAccountsScreen';
import { BusinessProfileScreen } from '../screens/business/BusinessProfileScreen';
import { ItemEditorScreen } from '../screens/calendar/editor/ItemEditorScreen';
import { MarkPaidScreen } from '../screens/calendar/MarkPaidScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { InvoiceEditorScreen } from '../screens/invoices/editor/InvoiceEditorScreen';
import { InvoicePaymentScreen } from '../screens/invoices/InvoicePaymentScreen';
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
  BusinessAccounts: BusinessAccountsScreen,
  BusinessProfile: BusinessProfileScreen,
  InvoiceEditor: InvoiceEditorScreen,
  InvoicePayment: InvoicePaymentScreen,
};
