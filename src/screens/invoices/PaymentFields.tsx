import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../../components/accounts/AccountPicker';
import { AmountField } from '../../components/fields/AmountField';
import { DateRow } from '../../components/fields/DateRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { IssuedInvoice } from '../../domain/business/invoice';
import { getRemainderMinor } from '../../domain/business/invoiceTotals';
import {
  type PaymentDraft,
  type PaymentFormValues,
  TRANSACTION_MODES,
} from '../../domain/business/paymentForm';
import type { Transaction } from '../../domain/transactions/transaction';
import { useFormat } from '../../hooks/useFormat';
import { useFormValues } from '../../hooks/useFormValues';
import { useDataStore } from '../../state/dataStore';
import { DuplicateIncomeBanner } from './DuplicateIncomeBanner';
import { PaymentTransactionRow } from './PaymentTransactionRow';

interface PaymentFieldsProps {
  form: UseFormReturn<PaymentFormValues, unknown, PaymentDraft>;
  invoice: IssuedInvoice;
}

export function PaymentFields({ form, invoice }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, errors, setField } = useFormValues(form);
  const { currency } = invoice;
  const accountCurrency = useDataStore(
    (state) => state.accounts[values.accountId]?.currency ?? currency,
  );
  const depositText = accountCurrency === currency ? values.amountText : values.receivedText;
  const remainderMinor = getRemainderMinor(invoice);
  const amount = format.formatMoney(remainderMinor, currency, { isAlwaysVisible: true });

  function linkTransaction(transaction: Transaction): void {
    setField('mode', 'link');
    setField('transactionId', transaction.id);
    setField('date', transaction.date);
    // In another currency, only the user knows how much of the invoice the transaction settles.
    if (transaction.currency !== currency) return;
    setField(
      'amountText',
      format.formatAmountInput(Math.min(transaction.amountMinor, remainderMinor), currency),
    );
  }

  return (
    <>
      <AmountField
        label={t('common.amount.label')}
        currency={currency}
        value={values.amountText}
        onChangeText={(text) => setField('amountText', text)}
        hint={t('business.payment.amountHint', { amount })}
        error={errors.amountText && t('business.payment.amountError', { amount })}
      />
      <ListGroup>
        <DateRow
          label={t('business.payment.date')}
          value={values.date}
          onChange={(date) => setField('date', date)}
          error={errors.date && t('business.payment.dateError')}
        />
      </ListGroup>
      <Section title={t('business.payment.transaction')}>
        <SegmentedControl
          label={t('business.payment.transaction')}
          options={TRANSACTION_MODES.map((value) => ({
            value,
            label: t(`business.payment.modes.${value}`),
          }))}
          value={values.mode}
          onChange={(mode) => setField('mode', mode)}
        />
        <Text variant="secondary">{t(`business.payment.modeHints.${values.mode}`)}</Text>
        {values.mode === 'link' && (
          <PaymentTransactionRow
            invoice={invoice}
            value={values.transactionId}
            onChange={linkTransaction}
            error={errors.transactionId && t('business.payment.chooseTransaction')}
          />
        )}
        {values.mode === 'record' && (
          <ListGroup>
            <AccountPicker
              value={values.accountId}
              onChange={(accountId) => setField('accountId', accountId)}
              error={errors.accountId && t('accounts.choose')}
            />
          </ListGroup>
        )}
        {values.mode === 'record' && accountCurrency !== currency && (
          <AmountField
            size="regular"
            label={t('business.payment.received', { currency: accountCurrency })}
            currency={accountCurrency}
            value={values.receivedText}
            onChangeText={(text) => setField('receivedText', text)}
            error={errors.receivedText && t('business.payment.receivedError')}
          />
        )}
        {values.mode === 'record' && (
          <DuplicateIncomeBanner
            invoice={invoice}
            accountId={values.accountId}
            amountMinor={format.parseAmount(depositText, accountCurrency)}
            onLink={linkTransaction}
          />
        )}
      </Section>
    </>
  );
}
