import { useTranslation } from 'react-i18next';

import type { ChatMessage } from '../../domain/assistant/chatMessage';
import { useDataStore } from '../../state/dataStore';

/** Returns questions that the user's data can answer, those not asked yet first. */
export function useSuggestions(messages: readonly ChatMessage[]): string[] {
  const { t } = useTranslation();
  const hasTransactions = useDataStore((state) =>
    Object.values(state.transactionsByMonth).some((transactions) => transactions.length > 0),
  );
  const hasItems = useDataStore((state) => Object.keys(state.calendarItems).length > 0);
  const hasBudgets = useDataStore((state) => Object.keys(state.budgets).length > 0);
  const hasGoals = useDataStore((state) => Object.keys(state.goals).length > 0);
  const hasAccounts = useDataStore((state) => Object.keys(state.accounts).length > 0);

  const suggestions = [
    hasTransactions && t('assistant.suggestions.topCategories'),
    hasItems && t('assistant.suggestions.bills'),
    hasTransactions && t('assistant.suggestions.usual'),
    hasBudgets && t('assistant.suggestions.budgets'),
    hasGoals && t('assistant.suggestions.goals'),
    hasTransactions && t('assistant.suggestions.lastMonth'),
    hasAccounts && t('assistant.suggestions.netWorth'),
    t('assistant.suggestions.emergencyFund'),
    t('assistant.suggestions.compoundInterest'),
  ].filter((suggestion) => suggestion !== false);
  const askedTexts = new Set(messages.map(({ text }) => text));
  return suggestions.sort((a, b) => Number(askedTexts.has(a)) - Number(askedTexts.has(b)));
}
