import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { showError, showToast } from '../../components/feedback/toast';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { listCashAccounts } from '../../domain/business/businessCash';
import type { IssuedInvoice } from '../../domain/business/invoice';
import { isOpenInvoice } from '../../domain/business/invoiceStatus';
import { getRemainderMinor } from '../../domain/business/invoiceTotals';
import {
  createPaymentFormSchema,
  type PaymentDraft,
  type PaymentFormValues,
} from '../../domain/business/paymentForm';
import { useFormat } from '../../hooks/useFormat';
import { recordInvoicePayment } from '../../state/business/businessActions';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { getServices } from '../../state/serviceRegistry';
import type { ScreenProps } from '../routes';
import { PaymentFields } from './PaymentFields';

export function InvoicePaymentScreen({
  route,
  navigation,
}: ScreenProps<'InvoicePayment'>): ReactElement {
  const { t } = useTranslation();
  // Read once, so that the sheet does not change while it closes on a settled invoice.
  const [invoice] = useState(() => useDataStore.getState().invoices[route.params.invoiceId]);
  if (invoice && isOpenInvoice(invoice))
    return <PaymentSheet invoice={invoice} onSaved={navigation.goBack} />;

  return (
    <RouteSheet title={t('business.payment.record')}>
      <EmptyState icon="document-text-outline" title={t('business.errors.not-open')} />
    </RouteSheet>
  );
}

function PaymentSheet({
  invoice,
  onSaved,
}: {
  invoice: IssuedInvoice;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = useDataStore((state) => state.accounts);
  const today = useDeviceStore((state) => state.today);
  // One id for the sheet's lifetime, so that saving again after a lost response pays once.
  const [paymentId] = useState(() => getServices().createId());
  const defaultAccount = listCashAccounts(accounts).find(
    ({ currency, type }) => currency === invoice.currency && type !== 'card',
  );
  const form = useForm<PaymentFormValues, unknown, PaymentDraft>({
    resolver: zodResolver(createPaymentFormSchema(invoice, accounts, format.locale, today)),
    defaultValues: {
      amountText: format.formatAmountInput(getRemainderMinor(invoice), invoice.currency),
      date: today,
      mode: 'none',
      transactionId: '',
      accountId: defaultAccount?.id ?? '',
      receivedText: '',
    },
  });

  async function savePayment({ payment, deposit }: PaymentDraft): Promise<void> {
    await recordInvoicePayment({
      invoiceId: invoice.id,
      payment: { ...payment, id: paymentId },
      ...(deposit && { deposit }),
    });
    getServices().haptics.play('success');
    showToast(t('business.payment.recorded'));
    onSaved();
  }

  return (
    <RouteSheet
      title={t('business.payment.record')}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(savePayment)().catch(showError)}
        />
      }
    >
      <PaymentFields form={form} invoice={invoice} />
    </RouteSheet>
  );
}
