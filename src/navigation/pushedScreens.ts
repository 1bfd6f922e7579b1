import { AccountDetailScreen } from '../screens/accounts/AccountDetailScreen';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { BankAccountsScreen } from '../screens/banks/BankAccountsScreen';
import { BankConnectionsScreen } from '../screens/banks/BankConnectionsScreen';
import { BankConsentScreen } from '../screens/banks/BankConsentScreen';
import { ConnectBankScreen } from '../screens/banks/ConnectBankScreen';
import { BudgetsScreen } from '../screens/budgets/BudgetsScreen';
import { BillDetailScreen } from '../screens/bills/BillDetailScreen';
import { BillsScreen } from '../screens/bills/BillsScreen';
import { BusinessScreen } from '../screens/business/BusinessScreen';
import { ForecastScreen } from '../screens/business/ForecastScreen';
import { RememberedMerchantsScreen } from '../screens/categories/RememberedMerchantsScreen';
import { ConverterScreen } from '../screens/converter/ConverterScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { InvoiceDetailScreen } from '../screens/invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { NetWorthScreen } from '../screens/netWorth/NetWorthScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { DataUseScreen } from '../screens/settings/DataUseScreen';
import { DeleteUserScreen } from '../screens/settings/DeleteUserScreen';
import { ExportDataScreen } from '../screens/settings/ExportDataScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { LeftToSpendScreen } from '../screens/projection/LeftToSpendScreen';
import { ProjectionScreen } from '../screens/projection/ProjectionScreen';
import { SpendingScreen } from '../screens/spending/SpendingScreen';
import { StatementReviewScreen } from '../screens/statements/StatementReviewScreen';
import { StatementsScreen } from '../screens/statements/StatementsScreen';
import { StatementUploadScreen } from '../screens/statements/StatementUploadScreen';
import { NotSavedScreen } from '../screens/sync/NotSavedScreen';
import { TransactionsScreen } from '../screens/transactions/TransactionsScreen';
import type { ScreenList } from './screenList';

/** Registered in every tab's stack, and in the root stack so that a sheet can open them too. */
export const PUSHED_SCREENS: ScreenList = {
  NotSaved: NotSavedScreen,
  Settings: SettingsScreen,
  DataUse: DataUseScreen,
  ExportData: ExportDataScreen,
  DeleteUser: DeleteUserScreen,
  Statements: StatementsScreen,
  StatementUpload: StatementUploadScreen,
  StatementReview: StatementReviewScreen,
  Accounts: AccountsScreen,
  AccountDetail: AccountDetailScreen,
  Transactions: TransactionsScreen,
  RememberedMerchants: RememberedMerchantsScreen,
  Spending: SpendingScreen,
  NetWorth: NetWorthScreen,
  Converter: ConverterScreen,
  Budgets: BudgetsScreen,
  Goals: GoalsScreen,
  Alerts: AlertsScreen,
  LeftToSpend: LeftToSpendScreen,
  Projection: ProjectionScreen,
  Bills: BillsScreen,
  BillDetail: BillDetailScreen,
  ConnectBank: ConnectBankScreen,
  BankConsent: BankConsentScreen,
  BankAccounts: BankAccountsScreen,
  BankConnections: BankConnectionsScreen,
  Plans: PlansScreen,
  Business: BusinessScreen,
  Forecast: ForecastScreen,
  Invoices: InvoicesScreen,
  InvoiceDetail: InvoiceDetailScreen,
};
