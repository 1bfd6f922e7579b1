import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '../../components/feedback/toast';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import type { InvoicePayment, IssuedInvoice } from '../../domain/business/invoice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { selectHasBusinessPlan } from '../../state/business/businessSelectors';
import { getTransaction } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { confirmAndRemovePayment } from './invoiceCommands';

export function InvoicePayments({ invoice }: { invoice: IssuedInvoice }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('business.payment.title')}>
      <ListGroup>
        {invoice.payments.map((payment) => (
          <PaymentRow key={payment.id} invoice={invoice} payment={payment} />
        ))}
      </ListGroup>
    </Section>
  );
}

function PaymentRow({
  invoice,
  payment,
}: {
  invoice: IssuedInvoice;
  payment: InvoicePayment;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const hasBusinessPlan = useDataStore(selectHasBusinessPlan);
  const isOnline = useDeviceStore((state) => state.isOnline);
  const transaction = useDataStore(() => getTransaction(payment.transactionId ?? ''));
  const accountName = useDataStore((state) => state.accounts[transaction?.accountId ?? '']?.name);
  const { run, isRunning } = useAsyncAction();
  const isConverted = transaction !== undefined && transaction.currency !== invoice.currency;

  return (
    <ListRow
      testID="payment-row"
      title={format.formatDay(payment.date, 'withYear')}
      subtitle={accountName}
      value={format.formatMoney(payment.amountMinor, invoice.currency)}
      valueColor="positive"
      secondaryValue={
        isConverted ? format.formatMoney(transaction.amountMinor, transaction.currency) : undefined
      }
      onPress={
        transaction &&
        (() => navigation.navigate('TransactionEditor', { transactionId: transaction.id }))
      }
      trailingControl={
        hasBusinessPlan && (
          <IconButton
            icon="close"
            variant="plain"
            color="textSecondary"
            label={t('business.payment.remove')}
            isDisabled={!isOnline || isRunning}
            onPress={() => run(() => confirmAndRemovePayment(invoice, payment).catch(showError))}
          />
        )
      }
    />
  );
}
