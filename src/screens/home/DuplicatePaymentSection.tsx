import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showError, showUndoToast } from '../../components/feedback/toast';
import { Section } from '../../components/lists/Section';
import { Text } from '../../components/Text';
import { TransactionPairCard } from '../../components/transactions/TransactionPairCard';
import {
  type DuplicatePayment,
  getDuplicateDismissalId,
} from '../../domain/calendar/duplicatePayments';
import { useDuplicatePayments } from '../../hooks/calendar/useDuplicatePayments';
import { mergeDuplicatePayment } from '../../state/calendar/calendarActions';
import { dismissSuggestion } from '../../state/dismissalActions';
import { SPACING } from '../../theme/metrics';

/** Asks about one possible duplicate at a time. */
export function DuplicatePaymentSection(): ReactElement | null {
  const { t } = useTranslation();
  const [duplicate] = useDuplicatePayments();
  if (!duplicate) return null;

  async function mergePayment(payment: DuplicatePayment): Promise<void> {
    const { undo } = await mergeDuplicatePayment(payment);
    showUndoToast(t('calendar.duplicate.merged'), undo);
  }

  async function keepTransactions({ recorded }: DuplicatePayment): Promise<void> {
    const dismissalId = getDuplicateDismissalId(recorded);
    const { undo } = await dismissSuggestion(recorded.description, dismissalId);
    showUndoToast(t('calendar.duplicate.kept'), undo);
  }

  return (
    <Section title={t('calendar.duplicate.title')}>
      <View style={styles.content}>
        <Text variant="secondary">{t('calendar.duplicate.explanation')}</Text>
        <TransactionPairCard
          transactions={[duplicate.recorded, duplicate.bankRow]}
          dismissAction={{
            label: t('calendar.duplicate.keep'),
            onPress: () => keepTransactions(duplicate).catch(showError),
          }}
          acceptAction={{
            label: t('calendar.duplicate.merge'),
            onPress: () => mergePayment(duplicate).catch(showError),
          }}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
