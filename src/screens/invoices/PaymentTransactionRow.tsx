import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { SelectRow } from '../../components/pickers/SelectRow';
import type { IssuedInvoice } from '../../domain/business/invoice';
import { listPaymentCandidates } from '../../domain/business/paymentCandidates';
import type { Transaction } from '../../domain/transactions/transaction';
import { useCandidateQuery } from '../../hooks/business/useCandidateQuery';
import { useFormat } from '../../hooks/useFormat';

interface PaymentTransactionRowProps {
  invoice: IssuedInvoice;
  /** A transaction id. */
  value: string;
  onChange: (transaction: Transaction) => void;
  error?: string;
}

/** Picks the income that paid the invoice. */
export function PaymentTransactionRow({
  invoice,
  value,
  onChange,
  error,
}: PaymentTransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCandidateQuery(invoice);
  const candidates = useMemo(() => listPaymentCandidates(query), [query]);
  if (candidates.length === 0)
    return (
      <Banner tone={error ? 'negative' : 'neutral'} message={t('business.payment.noCandidates')} />
    );

  function selectTransaction(transactionId: string): void {
    const transaction = candidates.find(({ id }) => id === transactionId);
    if (transaction) onChange(transaction);
  }

  return (
    <ListGroup>
      <SelectRow
        icon="link-outline"
        label={t('business.payment.transaction')}
        placeholder={t('business.payment.chooseTransaction')}
        options={candidates.map(({ id, amountMinor, currency, date, description }) => ({
          value: id,
          label: format.formatMoney(amountMinor, currency, { isAlwaysVisible: true }),
          description: [format.formatDay(date, 'short'), description].filter(Boolean).join(' · '),
        }))}
        value={value}
        onChange={selectTransaction}
        error={error}
      />
    </ListGroup>
  );
}
