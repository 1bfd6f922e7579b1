import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError, showUndoToast } from '../../components/feedback/toast';
import { Section } from '../../components/lists/Section';
import { SuggestionCard } from '../../components/lists/SuggestionCard';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { getMatchDismissalId } from '../../domain/bills/dismissalIds';
import type { PaymentMatch } from '../../domain/bills/matchPayments';
import { useDoubtfulMatches } from '../../hooks/bills/useBillSuggestions';
import { linkPayment } from '../../state/calendar/calendarActions';
import { dismissSuggestion } from '../../state/dismissalActions';
import { showPaidToast } from '../calendar/useTogglePaid';
import { OccurrenceSummaryRow } from './OccurrenceSummaryRow';

/** The next questions appear as these are answered. */
const VISIBLE_MATCH_COUNT = 3;

export function DoubtfulMatches(): ReactElement | null {
  const { t } = useTranslation();
  const matches = useDoubtfulMatches();
  if (matches.length === 0) return null;

  async function confirmMatch({ occurrence, transaction }: PaymentMatch): Promise<void> {
    showPaidToast(occurrence, await linkPayment(occurrence, transaction));
  }

  async function refuseMatch({ occurrence, transaction }: PaymentMatch): Promise<void> {
    const dismissalId = getMatchDismissalId(occurrence.item, transaction.id);
    const { undo } = await dismissSuggestion(occurrence.content.title, dismissalId);
    showUndoToast(t('projection.matches.refused'), undo);
  }

  return (
    <Section title={t('projection.matches.doubtfulTitle')} detail={String(matches.length)}>
      {matches.slice(0, VISIBLE_MATCH_COUNT).map((match) => (
        <SuggestionCard
          key={match.occurrence.key}
          dismissAction={{
            label: t('projection.matches.refuse'),
            onPress: () => refuseMatch(match).catch(showError),
          }}
          acceptAction={{
            label: t('projection.matches.confirm'),
            onPress: () => confirmMatch(match).catch(showError),
          }}
        >
          <OccurrenceSummaryRow occurrence={match.occurrence} />
          <TransactionRow transaction={match.transaction} />
        </SuggestionCard>
      ))}
    </Section>
  );
}
