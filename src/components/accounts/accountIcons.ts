import type { AccountType } from '../../domain/accounts/account';
import type { IconName } from '../Icon';

export const ACCOUNT_TYPE_ICONS: Record<AccountType, IconName> = {
  checking: 'business-outline',
  savings: 'shield-checkmark-outline',
  card: 'card-outline',
  cash: 'wallet-outline',
  investment: 'trending-up-outline',
  loan: 'document-text-outline',
};
