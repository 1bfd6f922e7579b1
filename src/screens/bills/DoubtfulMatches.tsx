import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { showError, showUndoToast } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { getMatchDismissalId } from '../../domain/bills/dismissalIds';
import type { PaymentMatch } from '../../domain/bills/matchPayments';
import { useDoubtfulMatches } from '../../hooks/bills/useBillSuggestions';
import { linkPayment } from '../../state/calendar/calendarActions';
import { dismissSuggestion } from '../../state/dismissalActions';
import { SPACING } from '../../theme/metrics';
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
        <ListGroup key={match.occurrence.key}>
          <OccurrenceSummaryRow occurrence={match.occurrence} />
          <TransactionRow transaction={match.transaction} />
          <View style={styles.actions}>
            <Button
              size="small"
              variant="secondary"
              label={t('projection.matches.refuse')}
              onPress={() => refuseMatch(match).catch(showError)}
            />
            <Button
              size="small"
              label={t('projection.matches.confirm')}
              onPress={() => confirmMatch(match).catch(showError)}
            />
          </View>
        </ListGroup>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
