import { askChoice } from '../../components/feedback/dialog';
import { showToast } from '../../components/feedback/toast';
import type { CategoryId } from '../../domain/categories/categoryIds';
import { indexCategoryRules } from '../../domain/categories/categoryRule';
import { getMerchantKey, getMerchantName } from '../../domain/categories/getMerchantKey';
import { listMerchantTransactions } from '../../domain/transactions/recategorize';
import { i18n } from '../../i18n/i18n';
import { rememberMerchant } from '../../state/categories/categoryActions';
import { useDataStore } from '../../state/dataStore';

/** Call after a transaction's category was changed. Asks nothing when there is nothing to learn. */
export async function offerToRememberMerchant(
  description: string,
  category: CategoryId,
): Promise<void> {
  const data = useDataStore.getState();
  const merchantKey = getMerchantKey(description);
  const rememberedCategory = indexCategoryRules(Object.values(data.categoryRules)).get(merchantKey);
  if (merchantKey === '' || rememberedCategory === category) return;

  const pastTransactions = listMerchantTransactions(data, merchantKey, category);
  const count = pastTransactions.length;
  const futureChoice = { value: 'future', label: i18n.t('categories.remember.future') } as const;
  const pastChoice = {
    value: 'past',
    label: i18n.t('categories.remember.past', { count }),
  } as const;
  const choice = await askChoice({
    icon: 'pricetags-outline',
    title: i18n.t('categories.remember.title', {
      merchant: getMerchantName(merchantKey),
      category: i18n.t(`categories.names.${category}`),
    }),
    choices: count > 0 ? [pastChoice, { ...futureChoice, variant: 'secondary' }] : [futureChoice],
    cancelLabel: i18n.t('categories.remember.once'),
  });
  if (choice === null) return;
  await rememberMerchant(merchantKey, category, choice === 'past' ? pastTransactions : []);
  showToast(i18n.t('categories.remember.done'));
}
