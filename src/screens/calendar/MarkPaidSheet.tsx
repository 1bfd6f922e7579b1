import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../../components/accounts/AccountPicker';
import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { AmountField } from '../../components/fields/AmountField';
import { DateRow } from '../../components/fields/DateRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { Text } from '../../components/Text';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { useLinkCandidates } from '../../hooks/calendar/useLinkCandidates';
import { usePaymentForm } from '../../hooks/calendar/usePaymentForm';
import { useFormat } from '../../hooks/useFormat';
import { linkPayment, markPaid, recordPayment } from '../../state/calendar/calendarActions';
import type { UndoableChange } from '../../state/dataActions';
import { showPaidToast } from './useTogglePaid';

/** Marks `occurrence` paid by linking a transaction, by recording one, or with neither. */
export function MarkPaidSheet({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const candidates = useLinkCandidates(occurrence);
  const form = usePaymentForm(occurrence);
  const [isSaving, setIsSaving] = useState(false);
  const { title, kind } = occurrence.content;

  async function savePayment(commit: () => Promise<UndoableChange>): Promise<void> {
    if (isSaving) return;
    setIsSaving(true);
    try {
      showPaidToast(occurrence, await commit());
      navigation.goBack();
    } catch (error) {
      setIsSaving(false);
      showError(error);
    }
  }

  function recordTransaction(): void {
    const record = form.validate();
    if (record) void savePayment(() => recordPayment(occurrence, record));
  }

  return (
    <RouteSheet
      title={t(kind === 'payday' ? 'calendar.payment.markReceived' : 'calendar.payment.markPaid')}
      footer={
        <>
          <Button
            variant={candidates.length > 0 ? 'secondary' : 'primary'}
            label={t('calendar.payment.record')}
            isDisabled={form.account === undefined}
            onPress={recordTransaction}
          />
          <Button
            variant="text"
            label={t('calendar.payment.skip')}
            onPress={() => savePayment(() => markPaid(occurrence))}
          />
        </>
      }
    >
      <Text color="textSecondary">{`${title} · ${format.formatDay(occurrence.day)}`}</Text>
      {candidates.length > 0 && (
        <>
          <SectionHeader title={t('calendar.payment.linkTitle')} />
          <ListGroup>
            {candidates.map((transaction) => (
              <TransactionRow
                key={transaction.id}
                transaction={transaction}
                onPress={() => savePayment(() => linkPayment(occurrence, transaction))}
              />
            ))}
          </ListGroup>
          <SectionHeader title={t('calendar.payment.recordTitle')} />
        </>
      )}
      {form.account && (
        <AmountField
          label={t('common.amount.label')}
          currency={form.account.currency}
          value={form.amountText}
          error={form.isAmountInvalid ? t('calendar.issues.amountInvalid') : undefined}
          onChangeText={form.setAmountText}
        />
      )}
      <ListGroup>
        <AccountPicker value={form.account?.id} onChange={form.setAccountId} />
        <DateRow label={t('calendar.editor.date')} value={form.date} onChange={form.setDate} />
      </ListGroup>
    </RouteSheet>
  );
}
