import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { useFormat } from '../../hooks/useFormat';
import { getTransaction } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { OccurrenceSummaryRow } from './OccurrenceSummaryRow';

const INITIAL_PAYMENT_COUNT = 12;

export function PaymentHistory({ history }: { history: readonly Occurrence[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleHistory = isExpanded ? history : history.slice(0, INITIAL_PAYMENT_COUNT);

  return (
    <Section title={t('projection.bills.history')}>
      <ListGroup>
        {visibleHistory.map((occurrence) => (
          <PaymentRow key={occurrence.key} occurrence={occurrence} />
        ))}
        {history.length === 0 && (
          <ListRow icon="time-outline" title={t('projection.bills.noHistory')} />
        )}
      </ListGroup>
      {visibleHistory.length < history.length && (
        <Button variant="text" label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}

/** Opens the payment's transaction, or the occurrence when it has none. */
function PaymentRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { itemId, originalDay, day, payment } = occurrence;
  const transactionId = payment?.transactionId;
  const transaction = useDataStore(() => getTransaction(transactionId ?? ''));

  return (
    <OccurrenceSummaryRow
      testID="payment-row"
      occurrence={occurrence}
      icon="checkmark"
      iconColor="positive"
      title={format.formatDay(transaction?.date ?? day, 'withYear')}
      subtitle={transactionId ? transaction?.description : t('projection.bills.noTransaction')}
      subtitleLineCount={1}
      onPress={() =>
        transaction
          ? navigation.navigate('TransactionEditor', { transactionId })
          : navigation.navigate('ItemEditor', { itemId, originalDay })
      }
    />
  );
}
