import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { showError, showToast } from '../../../components/feedback/toast';
import { RouteSheet } from '../../../components/sheets/RouteSheet';
import type { DraftInvoice, InvoiceContent } from '../../../domain/business/invoice';
import { copyContent, createBlankContent } from '../../../domain/business/invoiceDefaults';
import {
  createInvoiceFormSchema,
  getInvoiceFormValues,
} from '../../../domain/business/invoiceForm';
import { AppError } from '../../../domain/errors/AppError';
import { useFormat } from '../../../hooks/useFormat';
import { useFormValues } from '../../../hooks/useFormValues';
import { saveDraftInvoice } from '../../../state/business/businessActions';
import { selectBusinessProfile } from '../../../state/business/businessSelectors';
import { useDataStore } from '../../../state/dataStore';
import { useDeviceStore } from '../../../state/deviceStore';
import { openRoute } from '../../../state/navigationRef';
import { getServices } from '../../../state/serviceRegistry';
import type { RouteParams, ScreenProps } from '../../routes';
import { ClientFields } from './ClientFields';
import { LineFields } from './LineFields';
import { TermFields } from './TermFields';

function readInitialState({
  invoiceId = '',
  copiedInvoiceId = '',
}: RouteParams['InvoiceEditor'] = {}): { content: InvoiceContent; draft?: DraftInvoice } {
  const data = useDataStore.getState();
  const { today } = useDeviceStore.getState();
  const invoice = data.invoices[invoiceId];
  if (invoice?.status === 'draft') return { content: invoice, draft: invoice };
  const copiedInvoice = data.invoices[copiedInvoiceId];
  if (copiedInvoice) return { content: copyContent(copiedInvoice, today) };
  if (!data.user) throw new AppError('common/unauthenticated');
  return { content: createBlankContent(data.user, selectBusinessProfile(data), today) };
}

export function InvoiceEditorScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceEditor'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  // Read once, so that saving patches only what the user changed here.
  const [{ content, draft }] = useState(() => readInitialState(route.params));
  const form = useForm({
    resolver: zodResolver(createInvoiceFormSchema(locale)),
    defaultValues: getInvoiceFormValues(content, locale),
  });
  const fieldProps = useFormValues(form);

  async function saveDraft(newContent: InvoiceContent): Promise<void> {
    const invoiceId = await saveDraftInvoice(newContent, draft);
    getServices().haptics.play('success');
    navigation.goBack();
    if (invoiceId !== draft?.id) openRoute('InvoiceDetail', { invoiceId });
  }

  // The form is taller than the screen, so the field with the error may be out of view.
  const submitForm = form.handleSubmit(saveDraft, () =>
    showToast(t('business.editor.checkFields'), { tone: 'error' }),
  );

  return (
    <RouteSheet
      title={t(draft ? 'business.editor.editTitle' : 'business.invoices.new')}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t('business.editor.saveDraft')}
          isLoading={form.formState.isSubmitting}
          onPress={() => submitForm().catch(showError)}
        />
      }
    >
      <ClientFields {...fieldProps} />
      <LineFields {...fieldProps} />
      <TermFields {...fieldProps} />
    </RouteSheet>
  );
}
